"""Single-use links that are sent by e-mail. Each row is also its e-mail's delivery record."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, Timestamp
from crewline.models.workspace import Role


class EmailedLink(Base):
    __abstract__ = True

    id: Mapped[PrimaryKey]
    created_at: Mapped[Timestamp]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    revoked_at: Mapped[datetime | None]
    # The time of the next delivery attempt; null when there is nothing to send.
    email_due_at: Mapped[datetime | None] = mapped_column(index=True)
    email_attempt_count: Mapped[int] = mapped_column(default=0)
    email_sent_at: Mapped[datetime | None]


LinkT = TypeVar("LinkT", bound=EmailedLink)


class Invitation(EmailedLink):
    __tablename__ = "invitations"

    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id"), index=True)
    inviter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    email: Mapped[str]
    role: Mapped[Role]
    project_ids: Mapped[list[UUID]]
    language: Mapped[str]


class PasswordReset(EmailedLink):
    __tablename__ = "password_resets"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
