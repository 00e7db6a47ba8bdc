import random
from urllib.parse import quote

import pytest

from dev.sample_files import encode_image, generate_pdf, generate_zip
from tests.attachments.uploads import (
    download_file,
    draw_image,
    get_error,
    list_stored_files,
    post_file,
    upload_document,
    upload_file,
)

OPEN_XML = "application/vnd.openxmlformats-officedocument"
OPEN_DOCUMENT = "application/vnd.oasis.opendocument"
DOCX = generate_zip("word/document.xml")
COMPOUND_FILE = bytes.fromhex("d0cf11e0a1b11ae1") + bytes(1016)
RTF = rb"{\rtf1\ansi Hello}"
RANDOM_BYTES = random.Random(0).randbytes(4096)
LINEARIZED_PDF_START = b"%PDF-1.6\n1 0 obj <</Linearized 1/L 90000>> endobj\nstartxref\n0\n%%EOF\n"

ACCEPTED_FILES = {
    "report.pdf": (generate_pdf(), "application/pdf"),
    "padded.pdf": (generate_pdf() + bytes(600_000), "application/pdf"),
    "scan": (generate_pdf(), "application/pdf"),
    "offer.docx": (DOCX, f"{OPEN_XML}.wordprocessingml.document"),
    "encrypted.docx": (COMPOUND_FILE, f"{OPEN_XML}.wordprocessingml.document"),
    "budget.xlsx": (generate_zip("xl/workbook.xml"), f"{OPEN_XML}.spreadsheetml.sheet"),
    "pitch.pptx": (generate_zip("ppt/presentation.xml"), f"{OPEN_XML}.presentationml.presentation"),
    "offer.doc": (COMPOUND_FILE, "application/msword"),
    "budget.xls": (COMPOUND_FILE, "application/vnd.ms-excel"),
    "pitch.ppt": (COMPOUND_FILE, "application/vnd.ms-powerpoint"),
    "offer.odt": (generate_zip("content.xml"), f"{OPEN_DOCUMENT}.text"),
    "budget.ods": (generate_zip("content.xml"), f"{OPEN_DOCUMENT}.spreadsheet"),
    "pitch.odp": (generate_zip("content.xml"), f"{OPEN_DOCUMENT}.presentation"),
    "letter.rtf": (RTF, "application/rtf"),
    "exported.doc": (RTF, "application/rtf"),
    "assets.zip": (generate_zip("logo.svg"), "application/zip"),
    "notes.txt": (b"Notes", "text/plain"),
    "cars.csv": (b"BMW,2019\r\nMZ,1987\r\n", "text/csv"),
}

REFUSED_FILES = {
    "empty.txt": (b"", (422, "empty_file")),
    "setup.exe": (b"MZ" + bytes(200), (415, "unsupported_file_type")),
    "page.html": (b"<html></html>", (415, "unsupported_file_type")),
    "app.apk": (generate_zip("classes.dex"), (415, "unsupported_file_type")),
    "animation.gif": (encode_image(draw_image(), "GIF"), (415, "unsupported_file_type")),
    "photo.jpg": (b"Plain text", (415, "file_type_mismatch")),
    "program.pdf": (b"MZ" + bytes(200), (415, "file_type_mismatch")),
    "binary.txt": (RANDOM_BYTES, (415, "file_type_mismatch")),
    "truncated.pdf": (generate_pdf()[:500], (422, "damaged_file")),
    "linearized.pdf": (LINEARIZED_PDF_START, (422, "damaged_file")),
    "truncated.docx": (DOCX[:60], (422, "damaged_file")),
}


@pytest.mark.parametrize("file_name", ACCEPTED_FILES)
def test_document_declared_as_octet_stream_gets_its_type(team, file_name):
    content, expected_mime_type = ACCEPTED_FILES[file_name]

    attachment = upload_file(team.executor, file_name, content)

    assert (attachment["kind"], attachment["mimeType"]) == ("document", expected_mime_type)


@pytest.mark.parametrize("file_name", REFUSED_FILES)
def test_bad_file_is_refused_with_its_cause_and_not_stored(team, file_name):
    content, expected_error = REFUSED_FILES[file_name]

    response = post_file(team.executor, file_name, content)

    assert (get_error(response), list_stored_files()) == (expected_error, [])


def test_declared_type_is_ignored(team):
    response = post_file(team.executor, "notes.txt", b"<script></script>", "text/html")

    assert response.json()["mimeType"] == "text/plain"


@pytest.mark.parametrize(
    "encoding",
    ["utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "utf-32", "cp1251", "koi8-u"],
)
def test_text_in_any_encoding_keeps_its_bytes(team, encoding):
    content = ("Назва;Сума\r\nЗвіт;50\r\n" * 1000).encode(encoding)

    attachment = upload_file(team.executor, "table.csv", content)

    assert download_file(team.executor, attachment["id"]).content == content


def test_text_download_declares_no_encoding(team):
    attachment = upload_file(team.executor, "notes.txt", "Größe".encode("cp1252"))

    assert download_file(team.executor, attachment["id"]).headers["content-type"] == "text/plain"


def test_document_is_served_as_an_uncached_download(team):
    headers = download_file(team.executor, upload_document(team.executor)).headers

    assert headers["content-disposition"] == 'attachment; filename="report.pdf"'
    assert headers["x-content-type-options"] == "nosniff"
    assert headers["cache-control"] == "private, no-store"


def test_document_has_no_thumbnail(team):
    response = download_file(team.executor, upload_document(team.executor), "thumbnail")

    assert response.status_code == 404


@pytest.mark.parametrize("file_name", ["Звіт Größe 50%.pdf", "SCAN.PDF", "a%20b.pdf"])
def test_name_is_unchanged_on_a_task(team, file_name):
    attachment = upload_file(team.manager, file_name, generate_pdf())

    task = team.create_task(attachmentIds=[attachment["id"]])

    assert task["attachments"][0]["fileName"] == file_name


@pytest.mark.parametrize(
    ("file_name", "expected_parameter"),
    [
        ("Звіт Größe 50%.pdf", "filename*=utf-8''" + quote("Звіт Größe 50%.pdf")),
        ("SCAN.PDF", 'filename="SCAN.PDF"'),
    ],
)
def test_name_is_unchanged_on_download(team, file_name, expected_parameter):
    attachment = upload_file(team.executor, file_name, generate_pdf())

    response = download_file(team.executor, attachment["id"])

    assert response.headers["content-disposition"] == f"attachment; {expected_parameter}"


def test_file_name_field_takes_precedence_over_the_encoded_part_name(team):
    file_name = "Звіт Größe 50%.pdf"

    attachment = upload_file(team.executor, quote(file_name), generate_pdf(), fileName=file_name)

    assert attachment["fileName"] == file_name


@pytest.mark.parametrize(
    ("file_name", "expected_name"),
    [
        ("../../report.pdf", "report.pdf"),
        ("C:\\Users\\Lena\\report.pdf", "report.pdf"),
        ("re\r\nport\x00.pdf", "report.pdf"),
        ("\u202ereport.pdf", "report.pdf"),
        ("..", "file"),
        pytest.param("a" * 300 + ".pdf", "a" * 251 + ".pdf", id="304 characters"),
    ],
)
def test_unsafe_name_is_sanitized(team, file_name, expected_name):
    attachment = upload_file(team.executor, "report.pdf", generate_pdf(), fileName=file_name)

    assert attachment["fileName"] == expected_name
