from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, Timestamp


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryKey]
    auth_id: Mapped[str] = mapped_column(unique=True, default=lambda: uuid4().hex)
    # In lower case. Null, like `password_hash`, once the account is deleted.
    email: Mapped[str | None] = mapped_column(unique=True)
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    read_language: Mapped[str] = mapped_column(default="en")
    time_zone: Mapped[str] = mapped_column(default="UTC")
    avatar_attachment_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attachments.id", ondelete="SET NULL", use_alter=True)
    )
    telegram_chat_id: Mapped[str | None]
    created_at: Mapped[Timestamp]
    deleted_at: Mapped[datetime | None]

    @property
    def avatar_url(self) -> str | None:
        """The path of the profile photo, relative to the server address."""
        if self.avatar_attachment_id is None:
            return None
        return f"/attachments/{self.avatar_attachment_id}?variant=thumbnail"


class AuthSession(Base):
    """One sign-in. Deleting the row revokes its token."""

    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Socket.IO can disconnect a socket of another process only by its id.
    socket_ids: Mapped[list[str]] = mapped_column(default=list)
    created_at: Mapped[Timestamp]
