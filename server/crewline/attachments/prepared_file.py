from collections.abc import Mapping
from dataclasses import dataclass
from typing import BinaryIO

from crewline.attachments.schemas import FileVariant
from crewline.models.attachment import AttachmentKind


@dataclass(frozen=True)
class PreparedFile:
    """An accepted upload, in the form in which it is stored and served."""

    kind: AttachmentKind
    file_name: str
    mime_type: str
    size_bytes: int
    contents: Mapping[FileVariant, BinaryIO]
    width: int | None = None
    height: int | None = None
