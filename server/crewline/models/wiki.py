from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, SearchTokens, Timestamp


class WikiPage(Base):
    __tablename__ = "wiki_pages"
    __table_args__ = (Index(None, "search_tokens", postgresql_using="gin"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    original_language: Mapped[str]
    search_tokens: Mapped[SearchTokens]
    updated_at: Mapped[Timestamp]
