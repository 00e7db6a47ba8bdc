from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from crewline.attachments.schemas import AttachmentRead
from crewline.models.attachment import Attachment

ATTACHMENTS_STATEMENT = select(
    Attachment.id,
    Attachment.owner_id,
    Attachment.kind,
    Attachment.file_name,
    Attachment.mime_type,
    Attachment.size_bytes,
    Attachment.width,
    Attachment.height,
).where(Attachment.id == any_(bindparam("attachment_ids")))


def get_attachments(
    session: Session, attachment_ids: Collection[UUID]
) -> dict[UUID, AttachmentRead]:
    """The caller has authorized the tasks or messages that hold `attachment_ids`."""
    if not attachment_ids:
        return {}
    rows = session.execute(ATTACHMENTS_STATEMENT, {"attachment_ids": list(attachment_ids)})
    return {row.id: AttachmentRead.model_validate(row) for row in rows}
