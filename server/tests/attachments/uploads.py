from io import BytesIO

from PIL import Image

from crewline.settings import get_settings
from dev.sample_files import encode_image, generate_pdf

RED = (255, 0, 0)
BLUE = (0, 0, 255)


def draw_image():
    """A blue 400x300 image whose top left quarter is red."""
    image = Image.new("RGB", (400, 300), BLUE)
    image.paste(RED, (0, 0, 200, 150))
    return image


def post_file(user, file_name, content, mime_type="application/octet-stream", **fields):
    return user.post("/attachments", files={"file": (file_name, content, mime_type)}, data=fields)


def upload_file(user, file_name, content, **fields):
    return post_file(user, file_name, content, **fields).raise_for_status().json()


def upload_document(user):
    return upload_file(user, "report.pdf", generate_pdf())["id"]


def upload_image(user):
    return upload_file(user, "photo.jpg", encode_image(draw_image()))["id"]


def download_file(user, attachment_id, variant="full"):
    return user.get(f"/attachments/{attachment_id}", params={"variant": variant})


def download_image(user, attachment_id, variant="full"):
    response = download_file(user, attachment_id, variant).raise_for_status()
    return Image.open(BytesIO(response.content))


def get_error(response):
    return response.status_code, response.json()["code"]


def list_stored_files():
    return [path for path in get_settings().storage_directory.rglob("*") if path.is_file()]
