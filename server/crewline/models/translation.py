from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, MappedColumn, mapped_column

from crewline.models.base import Base, PrimaryKey, SearchTokens, Timestamp


class SourceKind(StrEnum):
    MESSAGE = "message"
    TASK = "task"
    WIKI_PAGE = "wiki_page"


class SourceField(StrEnum):
    TEXT = "text"
    TITLE = "title"
    DESCRIPTION = "description"
    BODY = "body"


class TranslationStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    TRANSLATED = "translated"
    UNAVAILABLE = "unavailable"


def build_source_reference(kind: SourceKind, column_name: str) -> MappedColumn[Any]:
    """Repeat `row_id` for one kind as a foreign key, so that the cache is deleted with its row."""
    return mapped_column(
        Computed(f"CASE WHEN kind = '{kind}' THEN row_id END", persisted=True),
        ForeignKey(column_name, ondelete="CASCADE"),
        index=True,
    )


class Translation(Base):
    """One field of one row in one language. A row with `next_attempt_at` is also queued work."""

    __tablename__ = "translations"
    __table_args__ = (
        Index(
            None,
            "kind",
            "attempt_count",
            "next_attempt_at",
            postgresql_where=text("next_attempt_at IS NOT NULL"),
        ),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    row_id: Mapped[UUID] = mapped_column(primary_key=True)
    field: Mapped[SourceField] = mapped_column(primary_key=True)
    language: Mapped[str] = mapped_column(primary_key=True)
    kind: Mapped[SourceKind]
    # Of the source's language and text. The row applies only while the hash matches.
    source_hash: Mapped[str]
    status: Mapped[TranslationStatus]
    # Empty, like `search_tokens`, unless the status is "translated".
    text: Mapped[str] = mapped_column(default="")
    search_tokens: Mapped[SearchTokens]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None]
    message_id: Mapped[UUID | None] = build_source_reference(SourceKind.MESSAGE, "messages.id")
    task_id: Mapped[UUID | None] = build_source_reference(SourceKind.TASK, "tasks.id")
    wiki_page_id: Mapped[UUID | None] = build_source_reference(
        SourceKind.WIKI_PAGE, "wiki_pages.id"
    )


class TextChange(Base):
    """New or edited text that waits for language detection and its project-language copy."""

    __tablename__ = "text_changes"

    id: Mapped[PrimaryKey]
    kind: Mapped[SourceKind]
    row_id: Mapped[UUID] = mapped_column(index=True)
    created_at: Mapped[Timestamp]
