from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator
from pydantic_core import PydanticCustomError

from crewline.attachments.limits import MAX_ATTACHMENT_COUNT
from crewline.core.schemas import InputSchema, Schema
from crewline.models.attachment import AttachmentKind


def normalize_attachment_ids(attachment_ids: list[UUID]) -> list[UUID]:
    unique_ids = list(dict.fromkeys(attachment_ids))
    if len(unique_ids) > MAX_ATTACHMENT_COUNT:
        raise PydanticCustomError(
            "too_many_attachments",
            "A task or message holds at most {limit} attachments",
            {"limit": MAX_ATTACHMENT_COUNT},
        )
    return unique_ids


AttachmentIds = Annotated[list[UUID], AfterValidator(normalize_attachment_ids)]


class FileVariant(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class AttachmentRead(Schema):
    id: UUID
    owner_id: UUID
    kind: AttachmentKind
    file_name: str
    mime_type: str
    size_bytes: int
    width: int | None
    height: int | None


class AvatarUpdate(InputSchema):
    attachment_id: UUID
