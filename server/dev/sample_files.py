"""Generates files for the tests and the benchmarks."""

import zipfile
from io import BytesIO

from PIL import Image
from pillow_heif import register_heif_opener

register_heif_opener()

PDF_HEADER = b"%PDF-1.4\n"
PDF_TRAILER = b"\n%%EOF\n"


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    content = BytesIO()
    image.save(content, image_format, **options)
    return content.getvalue()


def generate_pdf(size_bytes: int = 1024) -> bytes:
    return PDF_HEADER + bytes(size_bytes - len(PDF_HEADER + PDF_TRAILER)) + PDF_TRAILER


def generate_zip(member_name: str) -> bytes:
    content = BytesIO()
    with zipfile.ZipFile(content, "w") as archive:
        archive.writestr(member_name, "<content/>")
    return content.getvalue()
