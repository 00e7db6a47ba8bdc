from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, SearchTokens, Timestamp


class TaskStatus(StrEnum):
    TODO = "todo"
    IN_PROGRESS = "in_progress"
    REVIEW = "review"
    DONE = "done"


class TaskPriority(StrEnum):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"
    URGENT = "urgent"


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (
        Index(None, "workspace_id", "created_at", "id"),
        Index(None, "workspace_id", "status", "created_at", "id"),
        Index(None, "project_id", "created_at", "id"),
        Index(None, "project_id", "status", "created_at", "id"),
        Index(None, "assignee_ids", postgresql_using="gin"),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id"))
    project_id: Mapped[UUID] = mapped_column(ForeignKey("projects.id"))
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    original_language: Mapped[str]
    status: Mapped[TaskStatus] = mapped_column(default=TaskStatus.TODO)
    priority: Mapped[TaskPriority] = mapped_column(default=TaskPriority.NORMAL)
    due_date: Mapped[date | None] = mapped_column(index=True)
    estimate_hours: Mapped[float | None] = mapped_column(Numeric(5, 2, asdecimal=False))
    tags: Mapped[list[str]] = mapped_column(default=list)
    creator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    assignee_ids: Mapped[list[UUID]] = mapped_column(default=list)
    closed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    attachment_ids: Mapped[list[UUID]] = mapped_column(default=list)
    # Ordered `ChecklistItem` objects. Each write changes one item while it holds the row lock.
    checklist: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # Not a foreign key, since messages already refer to tasks through their conversation.
    source_message_id: Mapped[UUID | None]
    search_tokens: Mapped[SearchTokens]
    created_at: Mapped[Timestamp]
    updated_at: Mapped[Timestamp]
    # A deleted task keeps its row so that the deletion can be undone.
    deleted_at: Mapped[datetime | None]
