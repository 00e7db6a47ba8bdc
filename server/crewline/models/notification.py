from datetime import date, datetime, time
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, Timestamp
from crewline.models.task import TaskStatus

DEFAULT_QUIET_HOURS_START = time(22)
DEFAULT_QUIET_HOURS_END = time(7)


class NotificationChannel(StrEnum):
    PUSH = "push"
    EMAIL = "email"
    TELEGRAM = "telegram"


class NotificationTopic(StrEnum):
    MENTION = "mention"
    ASSIGNMENT = "assignment"
    STATUS = "status"
    DUE_SOON = "due_soon"
    MESSAGE = "message"


class NotificationSettings(Base):
    """A user's channel switches, topic switches and quiet hours. Created on the first change."""

    __tablename__ = "notification_settings"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    disabled_channels: Mapped[list[str]] = mapped_column(default=list)
    disabled_topics: Mapped[list[str]] = mapped_column(default=list)
    has_quiet_hours: Mapped[bool] = mapped_column(default=False)
    # In the user's time zone.
    quiet_hours_start: Mapped[time] = mapped_column(default=DEFAULT_QUIET_HOURS_START)
    quiet_hours_end: Mapped[time] = mapped_column(default=DEFAULT_QUIET_HOURS_END)


class NotificationPref(Base):
    """Overrides the default of one channel for one topic."""

    __tablename__ = "notification_prefs"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    channel: Mapped[NotificationChannel] = mapped_column(primary_key=True)
    topic: Mapped[NotificationTopic] = mapped_column(primary_key=True)
    enabled: Mapped[bool]


class Delivery(Base):
    """One event for one recipient on one channel.

    The row holds references and no text, so a deletion or a loss of access needs no change here.
    """

    __tablename__ = "notification_deliveries"
    __table_args__ = (
        Index(
            None, "channel", "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")
        ),
        Index(None, "user_id", "sent_at", "id", postgresql_where=text("sent_at IS NOT NULL")),
        Index(
            "uq_notification_deliveries_due_soon",
            "conversation_id",
            "user_id",
            "due_date",
            "channel",
            unique=True,
            postgresql_where=text("due_date IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    channel: Mapped[NotificationChannel]
    topic: Mapped[NotificationTopic]
    # The message's conversation, or the thread of the task.
    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE"), index=True
    )
    # `message_id` and `actor_id` have no foreign key, which sending a message would check once per
    # recipient. A message row is deleted only with its conversation, and a user row never.
    message_id: Mapped[UUID | None]
    # Who caused the event. Null for a due-soon notice.
    actor_id: Mapped[UUID | None]
    # An assignment notification that tells an owner or manager about a client's new task.
    is_client_task: Mapped[bool] = mapped_column(default=False)
    task_status: Mapped[TaskStatus | None]
    due_date: Mapped[date | None]
    created_at: Mapped[Timestamp]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # Set when a translation is first found missing. After this time the original is sent.
    translation_deadline: Mapped[datetime | None]
    # Null once the delivery is sent or abandoned.
    next_attempt_at: Mapped[datetime | None]
    sent_at: Mapped[datetime | None]


class DeviceToken(Base):
    """An installation of the app that receives push. It ends with its sign-in."""

    __tablename__ = "device_tokens"

    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    token: Mapped[str]
    platform: Mapped[str]
    endpoint_id: Mapped[str]
    created_at: Mapped[Timestamp]


class TelegramLinkCode(Base):
    """A user's latest link code. Using the code deletes the row."""

    __tablename__ = "telegram_link_codes"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    code: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime]
