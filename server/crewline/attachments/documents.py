"""Validates a document. Its bytes are stored unchanged."""

import re
import zipfile

from crewline.attachments.errors import (
    DamagedFileError,
    FileTypeMismatchError,
    UnsupportedFileTypeError,
)
from crewline.attachments.file_formats import HEADER_BYTES, FileFormat
from crewline.attachments.images import IMAGE_EXTENSIONS
from crewline.attachments.prepared_file import PreparedFile
from crewline.attachments.schemas import FileVariant
from crewline.attachments.upload_form import ReceivedFile
from crewline.models.attachment import AttachmentKind

OPEN_XML_PREFIX = "application/vnd.openxmlformats-officedocument"
OPEN_XML_MIME_TYPES = {
    ".docx": f"{OPEN_XML_PREFIX}.wordprocessingml.document",
    ".xlsx": f"{OPEN_XML_PREFIX}.spreadsheetml.sheet",
    ".pptx": f"{OPEN_XML_PREFIX}.presentationml.presentation",
}

# The content decides the format, and the extension selects one of that format's types.
MIME_TYPES_BY_FORMAT = {
    FileFormat.PDF: {".pdf": "application/pdf", "": "application/pdf"},
    FileFormat.RTF: {".rtf": "application/rtf", ".doc": "application/rtf"},
    FileFormat.ZIP: {
        **OPEN_XML_MIME_TYPES,
        ".odt": "application/vnd.oasis.opendocument.text",
        ".ods": "application/vnd.oasis.opendocument.spreadsheet",
        ".odp": "application/vnd.oasis.opendocument.presentation",
        ".odg": "application/vnd.oasis.opendocument.graphics",
        ".zip": "application/zip",
    },
    FileFormat.COMPOUND_FILE: {
        **OPEN_XML_MIME_TYPES,
        ".doc": "application/msword",
        ".xls": "application/vnd.ms-excel",
        ".ppt": "application/vnd.ms-powerpoint",
    },
    FileFormat.TEXT: {".txt": "text/plain", ".csv": "text/csv"},
}
SUPPORTED_EXTENSIONS = IMAGE_EXTENSIONS.union(*MIME_TYPES_BY_FORMAT.values())

PDF_END_MARKER = b"%%EOF"
PDF_SEARCH_BYTES = 256 * 1024
LINEARIZED_LENGTH_PATTERN = re.compile(rb"/Linearized\b[^>]*?/L\s+(\d{1,12})")


def is_complete_pdf(file: ReceivedFile) -> bool:
    # A linearized PDF declares its length, and has an end marker near its start as well.
    file.content.seek(0)
    declared_length = LINEARIZED_LENGTH_PATTERN.search(file.content.read(HEADER_BYTES))
    if declared_length and int(declared_length[1]) > file.size_bytes:
        return False
    # Some writers pad the file after the marker, so the search continues towards the start.
    for offset in reversed(range(0, file.size_bytes, PDF_SEARCH_BYTES)):
        file.content.seek(offset)
        if PDF_END_MARKER in file.content.read(PDF_SEARCH_BYTES + len(PDF_END_MARKER)):
            return True
    return False


def is_complete_document(file: ReceivedFile, file_format: FileFormat) -> bool:
    """Only PDF and ZIP mark their end."""
    if file_format is FileFormat.PDF:
        return is_complete_pdf(file)
    if file_format is FileFormat.ZIP:
        return zipfile.is_zipfile(file.content)
    return True


def select_format(extension: str, formats: set[FileFormat]) -> FileFormat:
    for file_format, mime_types in MIME_TYPES_BY_FORMAT.items():
        if file_format in formats and extension in mime_types:
            return file_format
    if extension and extension in SUPPORTED_EXTENSIONS:
        raise FileTypeMismatchError(extension)
    raise UnsupportedFileTypeError


def prepare_document(file: ReceivedFile, formats: set[FileFormat]) -> PreparedFile:
    file_format = select_format(file.extension, formats)
    if not is_complete_document(file, file_format):
        raise DamagedFileError
    return PreparedFile(
        kind=AttachmentKind.DOCUMENT,
        file_name=file.name,
        mime_type=MIME_TYPES_BY_FORMAT[file_format][file.extension],
        size_bytes=file.size_bytes,
        contents={FileVariant.FULL: file.content},
    )
