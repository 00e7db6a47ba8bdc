"""Makes an image's upright display copy and thumbnail. The original is not kept."""

import struct
from io import BytesIO
from math import sqrt
from pathlib import PurePosixPath

from PIL import ExifTags, Image
from pillow_heif import register_heif_opener

from crewline.attachments.errors import DamagedFileError, ImageTooLargeError
from crewline.attachments.limits import MAX_IMAGE_PIXELS
from crewline.attachments.prepared_file import PreparedFile
from crewline.attachments.schemas import FileVariant
from crewline.attachments.upload_form import ReceivedFile
from crewline.models.attachment import AttachmentKind

register_heif_opener()
# `decode_image` applies MAX_IMAGE_PIXELS; Pillow's own limit would warn below it.
Image.MAX_IMAGE_PIXELS = None

# Android fails to draw much larger bitmaps.
MAX_DISPLAY_PIXELS = 4096 * 4096
MAX_DISPLAY_SIDE = 8192
MAX_THUMBNAIL_SIDE = 720
THUMBNAIL_MIME_TYPE = "image/webp"
JPEG_QUALITY = 85

EXTENSIONS_BY_OUTPUT_FORMAT = {"JPEG": (".jpg", ".jpeg"), "PNG": (".png",)}
IMAGE_EXTENSIONS = frozenset({".jpg", ".jpeg", ".png", ".heic", ".heif"})

# `ImageOps.exif_transpose` also rewrites the EXIF block, which fails for malformed tags.
TRANSPOSITIONS_BY_ORIENTATION: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def calculate_bounded_size(image: Image.Image, max_side: int) -> tuple[int, int]:
    """Unlike `Image.thumbnail`, never round the short side of a narrow image to 0."""
    width, height = image.size
    scale = min(1, max_side / max(width, height), sqrt(MAX_DISPLAY_PIXELS / (width * height)))
    return max(1, round(width * scale)), max(1, round(height * scale))


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return an RGB image, or an RGBA one if `image` has transparency."""
    if image.mode == "I;16":
        # `convert` clips 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256).convert("L")
    mode = "RGBA" if image.has_transparency_data else "RGB"
    return image if image.mode == mode else image.convert(mode)


def read_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (SyntaxError, ValueError, IndexError, struct.error):
        # A malformed EXIF block does not make the pixels unusable.
        return None


def decode_image(file: ReceivedFile) -> tuple[Image.Image, str]:
    """Return the upright pixels at display size, and the format to encode them in."""
    source = Image.open(file.content, formats=("JPEG", "PNG", "HEIF"))
    if source.width * source.height > MAX_IMAGE_PIXELS:
        raise ImageTooLargeError(source.width, source.height)
    display_size = calculate_bounded_size(source, MAX_DISPLAY_SIDE)
    # Lets the JPEG decoder scale down while it reads.
    source.draft(None, display_size)
    source.load()
    orientation = read_orientation(source)

    image = convert_to_rgb(source).resize(display_size, reducing_gap=2)
    if orientation in TRANSPOSITIONS_BY_ORIENTATION:
        image = image.transpose(TRANSPOSITIONS_BY_ORIENTATION[orientation])
    # All metadata is dropped. An RGB colour profile stays, since it defines the pixels' colours.
    has_rgb_profile = source.mode in ("RGB", "RGBA", "P")
    image.info = {"icc_profile": source.info.get("icc_profile") if has_rgb_profile else None}
    return image, "PNG" if source.format == "PNG" or image.mode == "RGBA" else "JPEG"


def encode_image(image: Image.Image, output_format: str, **options: int) -> BytesIO:
    content = BytesIO()
    image.save(content, output_format, icc_profile=image.info["icc_profile"], **options)
    return content


def match_extension(file: ReceivedFile, output_format: str) -> str:
    """Return the file's name with an extension that fits the display copy."""
    extensions = EXTENSIONS_BY_OUTPUT_FORMAT[output_format]
    if file.extension in extensions:
        return file.name
    stem = PurePosixPath(file.name).stem if file.extension in IMAGE_EXTENSIONS else file.name
    return stem + extensions[0]


def prepare_image(file: ReceivedFile) -> PreparedFile:
    try:
        image, output_format = decode_image(file)
    except (OSError, SyntaxError, ValueError, EOFError, RuntimeError) as error:
        # Pillow and libheif report corrupt data with each of these.
        raise DamagedFileError from error
    display_copy = encode_image(image, output_format, quality=JPEG_QUALITY, compress_level=3)
    thumbnail_size = calculate_bounded_size(image, MAX_THUMBNAIL_SIDE)
    thumbnail = encode_image(image.resize(thumbnail_size, reducing_gap=2), "WEBP", method=2)
    return PreparedFile(
        kind=AttachmentKind.IMAGE,
        file_name=match_extension(file, output_format),
        mime_type=Image.MIME[output_format],
        size_bytes=display_copy.getbuffer().nbytes,
        contents={FileVariant.FULL: display_copy, FileVariant.THUMBNAIL: thumbnail},
        width=image.width,
        height=image.height,
    )
