import errno
import shutil
import tracemalloc
from contextlib import closing
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest

from crewline.attachments.limits import MAX_FILE_BYTES
from crewline.core.database import get_engine
from dev.sample_files import generate_pdf
from tests.attachments.uploads import get_error, list_stored_files, post_file

MEBIBYTE = 1024 * 1024
FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FORM_START = b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\n'
FORM_END = b"\r\n--boundary--\r\n"


def generate_form(size_mebibytes):
    yield FORM_START
    for _ in range(size_mebibytes):
        yield b"a" * MEBIBYTE
    yield FORM_END


def get_status_without_sending_body(server_url, token, declared_bytes):
    with closing(HTTPConnection(urlsplit(server_url).netloc, timeout=30)) as connection:
        headers = {"Authorization": f"Bearer {token}", "Content-Length": str(declared_bytes)}
        connection.request("POST", "/attachments", headers=FORM_HEADERS | headers)
        return connection.getresponse().status


def test_file_of_exactly_25_mb_is_accepted(team):
    response = post_file(team.executor, "report.pdf", generate_pdf(MAX_FILE_BYTES))

    assert (response.status_code, response.json()["sizeBytes"]) == (201, 26_214_400)


def test_file_one_byte_over_25_mb_is_refused(team):
    response = post_file(team.executor, "report.pdf", generate_pdf(MAX_FILE_BYTES + 1))

    assert (get_error(response), list_stored_files()) == ((413, "file_too_large"), [])


def test_oversize_body_without_a_declared_length_is_refused(team):
    response = team.executor.post("/attachments", content=generate_form(26), headers=FORM_HEADERS)

    assert (get_error(response), list_stored_files()) == ((413, "file_too_large"), [])


def test_declared_oversize_body_is_refused_before_it_is_read(team, server_url):
    status = get_status_without_sending_body(server_url, team.executor.token, 30 * MEBIBYTE)

    assert status == 413


def test_revoked_token_is_refused_before_the_body_is_read(team, server_url):
    team.executor.post("/auth/logout")

    assert get_status_without_sending_body(server_url, team.executor.token, MEBIBYTE) == 401


def test_sign_out_during_the_upload_stores_nothing(team):
    def send_form():
        yield FORM_START + b"a" * 20 * MEBIBYTE
        team.executor.post("/auth/logout")
        yield FORM_END

    response = team.executor.post("/attachments", content=send_form(), headers=FORM_HEADERS)

    assert (response.status_code, list_stored_files()) == (401, [])


def test_no_database_connection_is_held_while_the_body_arrives(team):
    connection_counts = []

    def send_form():
        # This exceeds the socket buffers, so the server is reading the body once it is sent.
        yield FORM_START + b"a" * 20 * MEBIBYTE
        connection_counts.append(get_engine().pool.checkedout())
        yield FORM_END

    team.executor.post("/attachments", content=send_form(), headers=FORM_HEADERS).raise_for_status()

    assert connection_counts == [0]


def test_document_is_never_held_in_memory(team):
    tracemalloc.start()
    response = team.executor.post("/attachments", content=generate_form(24), headers=FORM_HEADERS)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 201
    assert peak_bytes < 12 * MEBIBYTE


@pytest.mark.parametrize(
    "options",
    [
        pytest.param({"content": FORM_START + b"Half", "headers": FORM_HEADERS}, id="truncated"),
        pytest.param({"content": b"Not a form", "headers": FORM_HEADERS}, id="malformed"),
        pytest.param({"json": {"file": "a.txt"}}, id="JSON"),
        pytest.param({}, id="no body"),
        pytest.param({"files": {"other": ("a.txt", b"Text")}}, id="other field"),
        pytest.param({"files": [("file", ("a.txt", b"Text"))] * 2}, id="two files"),
    ],
)
def test_invalid_form_is_refused(team, options):
    response = team.executor.post("/attachments", **options)

    assert (get_error(response), list_stored_files()) == ((422, "invalid_upload"), [])


def test_full_disk_leaves_no_partial_file(team, monkeypatch):
    def write_partially(source, destination):
        destination.write(source.read(10))
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(shutil, "copyfileobj", write_partially)
    files = {"file": ("report.pdf", generate_pdf())}

    # The server closes the connection after a 500, so the next test must not reuse it.
    response = team.executor.post("/attachments", files=files, headers={"Connection": "close"})

    assert (response.status_code, list_stored_files()) == (500, [])
