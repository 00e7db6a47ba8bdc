from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, Timestamp


class AttachmentKind(StrEnum):
    IMAGE = "image"
    DOCUMENT = "document"


class Attachment(Base):
    """An uploaded file. For an image, the columns describe its display copy."""

    __tablename__ = "attachments"
    __table_args__ = (
        Index(
            "ix_attachments_unattached",
            "created_at",
            postgresql_where=text("task_id IS NULL AND message_id IS NULL AND NOT is_avatar"),
        ),
    )

    id: Mapped[PrimaryKey]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[AttachmentKind]
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    storage_key: Mapped[str]
    width: Mapped[int | None]
    height: Mapped[int | None]
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="SET NULL"), index=True
    )
    message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("messages.id", ondelete="SET NULL"), index=True
    )
    is_avatar: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]
