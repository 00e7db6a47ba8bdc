"""Receives the multipart body of an upload.

A declared `UploadFile` parameter is not used, because FastAPI reads the whole body for it before
it runs any dependency, authentication included.
"""

import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import PurePosixPath
from typing import BinaryIO

from starlette.datastructures import FormData, UploadFile
from starlette.exceptions import HTTPException
from starlette.formparsers import MultiPartException, MultiPartParser
from starlette.requests import ClientDisconnect, Request

from crewline.attachments.errors import EmptyFileError, FileTooLargeError, InvalidUploadError
from crewline.attachments.limits import MAX_FILE_BYTES

MAX_FIELD_COUNT = 8
MAX_FIELD_BYTES = 4096
MAX_FILE_NAME_LENGTH = 255
MAX_EXTENSION_LENGTH = 16
DEFAULT_FILE_NAME = "file"
# Control characters, and the bidirectional overrides that can disguise an extension.
UNSAFE_CHARACTER_PATTERN = re.compile("[\x00-\x1f\x7f\u202a-\u202e\u2066-\u2069]")

UPLOAD_REQUEST_BODY = {
    "required": True,
    "content": {
        "multipart/form-data": {
            "schema": {
                "type": "object",
                "required": ["file"],
                "properties": {
                    "file": {"type": "string", "format": "binary"},
                    "fileName": {
                        "type": "string",
                        "description": "Takes precedence over the name of the `file` part.",
                    },
                },
            }
        }
    },
}


@dataclass(frozen=True)
class ReceivedFile:
    name: str
    size_bytes: int
    content: BinaryIO

    @property
    def extension(self) -> str:
        return PurePosixPath(self.name).suffix.lower()


class UploadParser(MultiPartParser):
    """Records the closing boundary, whose absence the base class ignores."""

    is_complete = False

    def on_end(self) -> None:
        self.is_complete = True


def sanitize_file_name(file_name: str) -> str:
    base_name = re.split(r"[/\\]", UNSAFE_CHARACTER_PATTERN.sub("", file_name))[-1].strip()
    if len(base_name) > MAX_FILE_NAME_LENGTH:
        extension = PurePosixPath(base_name).suffix[:MAX_EXTENSION_LENGTH]
        return base_name[: MAX_FILE_NAME_LENGTH - len(extension)] + extension
    return base_name if base_name.strip(".") else DEFAULT_FILE_NAME


async def parse_form(request: Request) -> FormData:
    if not request.headers.get("content-type", "").lower().startswith("multipart/form-data"):
        raise InvalidUploadError("Content-Type must be multipart/form-data")
    parser = UploadParser(
        request.headers,
        request.stream(),
        max_files=1,
        max_fields=MAX_FIELD_COUNT,
        max_part_size=MAX_FIELD_BYTES,
    )
    try:
        form = await parser.parse()
    except HTTPException as error:
        # Raised by BodyLimitMiddleware.
        raise FileTooLargeError from error
    except MultiPartException as error:
        raise InvalidUploadError(error.message) from error
    except ClientDisconnect as error:
        raise InvalidUploadError("The client closed the connection") from error
    if not parser.is_complete:
        await form.close()
        raise InvalidUploadError("The body ends before its closing boundary")
    return form


def read_file_field(form: FormData) -> ReceivedFile:
    upload = form.get("file")
    if not isinstance(upload, UploadFile):
        raise InvalidUploadError("The form has no file in the field `file`")
    if not upload.size:
        raise EmptyFileError
    if upload.size > MAX_FILE_BYTES:
        raise FileTooLargeError
    # React Native percent-encodes the part's name, so the app repeats it in `fileName`.
    file_name = str(form.get("fileName") or upload.filename)
    return ReceivedFile(sanitize_file_name(file_name), upload.size, upload.file)


@asynccontextmanager
async def receive_file(request: Request) -> AsyncIterator[ReceivedFile]:
    """Stream the body to a temporary file, which is deleted on exit."""
    form = await parse_form(request)
    try:
        yield read_file_field(form)
    finally:
        await form.close()
