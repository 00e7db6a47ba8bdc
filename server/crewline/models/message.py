from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, SearchTokens, Timestamp


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence_number"),
        Index(
            "ix_messages_unread",
            "conversation_id",
            "sequence_number",
            postgresql_include=["author_id"],
            postgresql_where=text("deleted_at IS NULL AND activity IS NULL"),
        ),
        Index(None, "author_id", "conversation_id"),
        Index(None, "parent_id", "sequence_number", postgresql_where=text("parent_id IS NOT NULL")),
        Index(None, "mentions", postgresql_using="gin"),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence_number: Mapped[int]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("messages.id", ondelete="CASCADE"))
    original_text: Mapped[str]
    original_language: Mapped[str]
    # The copy in the project's language; the original until it is translated.
    stored_text: Mapped[str]
    mentions: Mapped[list[UUID]] = mapped_column(default=list)
    attachment_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Set on an activity entry, which records a change of the thread's task and has no text.
    activity: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Summaries of the replies that are not deleted, so that a history page needs no aggregate.
    reply_count: Mapped[int] = mapped_column(default=0)
    reply_author_ids: Mapped[list[UUID]] = mapped_column(default=list)
    last_reply_sequence_number: Mapped[int | None]
    has_reactions: Mapped[bool] = mapped_column(default=False)
    search_tokens: Mapped[SearchTokens]
    created_at: Mapped[Timestamp] = mapped_column(index=True)
    updated_at: Mapped[Timestamp]
    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
