import pytest
from PIL import ExifTags, Image, ImageCms, ImageOps, PngImagePlugin

from dev.sample_files import encode_image
from tests.attachments.uploads import (
    RED,
    download_file,
    download_image,
    draw_image,
    get_error,
    list_stored_files,
    post_file,
    upload_file,
)

VARIANTS = ["full", "thumbnail"]
FORMATS = ["JPEG", "PNG", "HEIF"]
LOCATION = "Alexanderplatz"


def encode_with_orientation(image_format, orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return encode_image(draw_image(), image_format, exif=exif.tobytes())


def encode_with_location(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitude: (52.0, 31.0, 19.0),
        ExifTags.GPS.GPSMapDatum: LOCATION,
    }
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Location", LOCATION)
    xmp = f"<x:xmpmeta>{LOCATION}</x:xmpmeta>".encode()
    metadata = {"exif": exif.tobytes(), "xmp": xmp, "comment": LOCATION, "pnginfo": text_chunks}
    return encode_image(draw_image(), image_format, **metadata)


def get_red_quarter(image):
    """Return the column and row of the quarter that is closest to red."""
    quarters = image.convert("RGB").resize((2, 2), Image.Resampling.BOX)
    return max([(0, 0), (1, 0), (0, 1), (1, 1)], key=lambda point: quarters.getpixel(point)[0])


@pytest.mark.parametrize("variant", VARIANTS)
@pytest.mark.parametrize("image_format", FORMATS)
def test_rotated_image_is_served_upright(team, image_format, variant):
    attachment = upload_file(team.executor, "photo", encode_with_orientation(image_format, 6))

    image = download_image(team.executor, attachment["id"], variant)

    assert (image.size, get_red_quarter(image)) == ((300, 400), (1, 0))


def test_row_has_the_upright_dimensions(team):
    attachment = upload_file(team.executor, "photo.jpg", encode_with_orientation("JPEG", 6))

    assert (attachment["width"], attachment["height"]) == (300, 400)


@pytest.mark.parametrize("orientation", range(10))
def test_every_orientation_is_applied_as_exif_defines_it(team, orientation):
    reference_image = draw_image()
    reference_image.getexif()[ExifTags.Base.Orientation] = orientation
    expected_image = ImageOps.exif_transpose(reference_image)

    attachment = upload_file(team.executor, "a.png", encode_with_orientation("PNG", orientation))

    assert download_image(team.executor, attachment["id"]).tobytes() == expected_image.tobytes()


@pytest.mark.parametrize("variant", VARIANTS)
@pytest.mark.parametrize("image_format", FORMATS)
def test_served_copy_has_no_location(team, image_format, variant):
    attachment = upload_file(team.executor, "photo", encode_with_location(image_format))

    content = download_file(team.executor, attachment["id"], variant).content

    assert LOCATION.encode() not in content
    assert not download_image(team.executor, attachment["id"], variant).getexif()


@pytest.mark.parametrize(
    ("file_name", "image_format", "expected_name", "expected_mime_type"),
    [
        ("IMG_1.JPG", "JPEG", "IMG_1.JPG", "image/jpeg"),
        ("IMG_1.HEIC", "HEIF", "IMG_1.jpg", "image/jpeg"),
        ("screen.jpg", "PNG", "screen.png", "image/png"),
        ("Scan 12.05", "JPEG", "Scan 12.05.jpg", "image/jpeg"),
    ],
)
def test_name_and_type_describe_the_served_copy(
    team, file_name, image_format, expected_name, expected_mime_type
):
    attachment = upload_file(team.executor, file_name, encode_image(draw_image(), image_format))

    served_mime_type = download_image(team.executor, attachment["id"]).get_format_mimetype()

    assert attachment["fileName"] == expected_name
    assert attachment["mimeType"] == served_mime_type == expected_mime_type


@pytest.mark.parametrize(
    ("size", "variant", "expected_size"),
    [
        ((1600, 1200), "full", (1600, 1200)),
        ((1600, 1200), "thumbnail", (720, 540)),
        ((8192, 8192), "full", (4096, 4096)),
        ((1, 16384), "full", (1, 8192)),
        ((1, 16384), "thumbnail", (1, 720)),
    ],
)
def test_copy_is_scaled_down_to_its_bound(team, size, variant, expected_size):
    attachment = upload_file(team.executor, "photo.jpg", encode_image(Image.new("L", size)))

    assert download_image(team.executor, attachment["id"], variant).size == expected_size


@pytest.mark.parametrize(
    ("image", "image_format", "expected_pixel"),
    [
        pytest.param(Image.new("RGBA", (8, 8), (*RED, 128)), "PNG", (*RED, 128), id="alpha"),
        pytest.param(Image.new("P", (8, 8), RED), "PNG", RED, id="palette"),
        pytest.param(Image.new("I;16", (8, 8), 32768), "PNG", (128, 128, 128), id="16-bit"),
        pytest.param(Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG", RED, id="CMYK"),
    ],
)
def test_colour_survives_the_conversion(team, image, image_format, expected_pixel):
    attachment = upload_file(team.executor, "image", encode_image(image, image_format))

    pixel = download_image(team.executor, attachment["id"]).getpixel((0, 0))

    assert pixel == pytest.approx(expected_pixel, abs=3)


def test_colour_profile_is_kept(team):
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()

    attachment = upload_file(
        team.executor, "a.jpg", encode_image(draw_image(), icc_profile=profile)
    )

    assert download_image(team.executor, attachment["id"]).info["icc_profile"] == profile


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_image_with_a_malformed_exif_block_is_accepted(team, image_format):
    content = encode_image(draw_image(), image_format, exif=b"Exif\x00\x00malformed")

    assert post_file(team.executor, "photo", content).status_code == 201


def test_image_over_100_megapixels_is_refused_before_decoding(team):
    header = encode_image(Image.new("1", (10_001, 10_000)), "PNG")[:100]

    response = post_file(team.executor, "panorama.png", header)

    assert get_error(response) == (413, "image_too_large")


@pytest.mark.parametrize("image_format", FORMATS)
def test_truncated_image_is_refused_and_not_stored(team, image_format):
    content = encode_image(Image.effect_noise((200, 200), 64).convert("RGB"), image_format)

    response = post_file(team.executor, "photo", content[: len(content) // 2])

    assert (get_error(response), list_stored_files()) == ((422, "damaged_file"), [])
