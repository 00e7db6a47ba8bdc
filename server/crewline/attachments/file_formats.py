"""Identifies a file's format from its first bytes."""

import codecs
import re
from enum import Enum, auto

import pillow_heif
import puremagic

from crewline.attachments.upload_form import ReceivedFile

HEADER_BYTES = 8192
# Latin-1 decodes any bytes, so it stands for UTF-8 and every other ASCII-compatible encoding.
TEXT_ENCODINGS = ("latin-1", "utf-16-le", "utf-16-be", "utf-32-le", "utf-32-be")
# The control characters that text does not use.
BINARY_CHARACTER_PATTERN = re.compile("[\x00-\x06\x10-\x19]")


class FileFormat(Enum):
    IMAGE = auto()
    PDF = auto()
    RTF = auto()
    # Also the container of Office Open XML and OpenDocument files.
    ZIP = auto()
    # The container of Office 97-2003 files, and of password-protected newer ones.
    COMPOUND_FILE = auto()
    TEXT = auto()


# puremagic names each matching signature by a typical extension.
FORMATS_BY_SIGNATURE_NAME = {
    ".jpg": FileFormat.IMAGE,
    ".jpeg": FileFormat.IMAGE,
    ".jfif": FileFormat.IMAGE,
    ".png": FileFormat.IMAGE,
    ".pdf": FileFormat.PDF,
    ".rtf": FileFormat.RTF,
    ".zip": FileFormat.ZIP,
    ".docx": FileFormat.ZIP,
    ".doc": FileFormat.COMPOUND_FILE,
}


def match_signatures(header: bytes) -> set[FileFormat]:
    try:
        matches = puremagic.magic_string(header)
    except puremagic.PureError:
        return set()
    return {
        FORMATS_BY_SIGNATURE_NAME[match.extension]
        for match in matches
        if match.offset == 0 and match.extension in FORMATS_BY_SIGNATURE_NAME
    }


def is_text_in_encoding(header: bytes, encoding: str) -> bool:
    try:
        # An incremental decoder tolerates the character that the end of `header` cuts.
        text = codecs.getincrementaldecoder(encoding)().decode(header)
    except UnicodeError:
        return False
    return bool(text) and not BINARY_CHARACTER_PATTERN.search(text)


def detect_formats(file: ReceivedFile) -> set[FileFormat]:
    """Return every format that the content fits: an RTF file, for example, is also text."""
    file.content.seek(0)
    header = file.content.read(HEADER_BYTES)
    formats = match_signatures(header)
    if pillow_heif.is_supported(header):
        formats.add(FileFormat.IMAGE)
    if any(is_text_in_encoding(header, encoding) for encoding in TEXT_ENCODINGS):
        formats.add(FileFormat.TEXT)
    return formats
