from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, SearchTokens, Timestamp


class WikiLinkSource(StrEnum):
    TASK_ATTACH = "task_attach"
    PAGE_TEXT = "page_text"


class WikiPage(Base):
    __tablename__ = "wiki_pages"
    __table_args__ = (
        Index(None, "workspace_id", "updated_at", "id"),
        Index(None, "search_tokens", postgresql_using="gin"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id"))
    title: Mapped[str]
    body: Mapped[str]
    original_language: Mapped[str]
    # These three are derived from `body` on each save, so that no read parses Markdown. They hold
    # no task link label, and are therefore the same for every viewer.
    headings: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    plain_text: Mapped[str] = mapped_column(default="", deferred=True)
    search_tokens: Mapped[SearchTokens]
    revision_number: Mapped[int] = mapped_column(default=1)
    updated_by: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    updated_at: Mapped[Timestamp]


class WikiRevision(Base):
    __tablename__ = "wiki_revisions"

    page_id: Mapped[UUID] = mapped_column(
        ForeignKey("wiki_pages.id", ondelete="CASCADE"), primary_key=True
    )
    revision_number: Mapped[int] = mapped_column(primary_key=True)
    title: Mapped[str]
    body: Mapped[str]
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    restored_revision_number: Mapped[int | None]
    created_at: Mapped[Timestamp]


class WikiTaskLink(Base):
    __tablename__ = "wiki_task_links"
    __table_args__ = (Index(None, "task_id", "source"), Index(None, "page_id", "source"))

    id: Mapped[PrimaryKey]
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    page_id: Mapped[UUID] = mapped_column(ForeignKey("wiki_pages.id", ondelete="CASCADE"))
    source: Mapped[WikiLinkSource]
    # The order among the links attached to the task.
    position: Mapped[int] = mapped_column(default=0)
    heading_slug: Mapped[str | None]
    # Null for a link to the whole page, and while the page has no heading with `heading_slug`.
    heading_text: Mapped[str | None]
