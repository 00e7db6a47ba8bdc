from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, Timestamp


class ConversationKind(StrEnum):
    TASK = "task"
    GROUP = "group"
    DIRECT = "direct"
    PROJECT = "project"


class Conversation(Base):
    __tablename__ = "conversations"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id"), index=True)
    kind: Mapped[ConversationKind]
    task_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), unique=True
    )
    # Set for a project chat and for a task thread.
    project_id: Mapped[UUID | None] = mapped_column(ForeignKey("projects.id"), index=True)
    name: Mapped[str | None]
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    # The two sorted user ids of a direct chat, which makes the pair unique.
    direct_key: Mapped[str | None] = mapped_column(unique=True)
    # When a member of this direct chat left the workspace. A closed chat has no `direct_key`.
    closed_at: Mapped[datetime | None]
    last_sequence_number: Mapped[int] = mapped_column(default=0)
    last_message_at: Mapped[Timestamp]
    # Messages and replies that are not deleted, without activity entries.
    message_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[Timestamp]


class ConversationMember(Base):
    """A conversation in one user's Inbox, with the read state. In a task thread: a follower."""

    __tablename__ = "conversation_members"

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    last_read_sequence_number: Mapped[int]
    last_read_at: Mapped[Timestamp]
    is_pinned: Mapped[bool] = mapped_column(default=False)
    is_muted: Mapped[bool] = mapped_column(default=False)
