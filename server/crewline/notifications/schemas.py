from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from crewline.core.schemas import InputSchema, Schema
from crewline.models.notification import NotificationChannel, NotificationTopic

TimeOfDay = Annotated[str, StringConstraints(pattern="^([01][0-9]|2[0-3]):[0-5][0-9]$")]
DeviceText = Annotated[str, StringConstraints(min_length=1, max_length=512)]


class ChannelSwitches(Schema):
    push: bool
    email: bool
    telegram: bool


class TopicSwitches(Schema):
    mention: bool
    assignment: bool
    status: bool
    # The key is the topic's value, as in `topicChannels`.
    due_soon: bool = Field(alias="due_soon")
    message: bool


class TopicChannel(InputSchema):
    channel: NotificationChannel
    topic: NotificationTopic
    enabled: bool


class QuietHours(Schema):
    """`start` and `end` are in the user's time zone."""

    enabled: bool
    start: TimeOfDay
    end: TimeOfDay


class NotificationPreferences(Schema):
    channels: ChannelSwitches
    topics: TopicSwitches
    topic_channels: list[TopicChannel]
    quiet_hours: QuietHours
    available_channels: list[NotificationChannel]
    is_telegram_connected: bool


class QuietHoursUpdate(InputSchema):
    enabled: bool | None = None
    start: TimeOfDay | None = None
    end: TimeOfDay | None = None


class NotificationPreferencesUpdate(InputSchema):
    channels: dict[NotificationChannel, bool] = Field(default_factory=dict)
    topics: dict[NotificationTopic, bool] = Field(default_factory=dict)
    topic_channels: list[TopicChannel] = Field(
        default_factory=list, max_length=len(NotificationChannel) * len(NotificationTopic)
    )
    quiet_hours: QuietHoursUpdate | None = None


class NotificationRead(Schema):
    """`title` and `body` are plain text in the recipient's language."""

    id: UUID
    topic: NotificationTopic
    title: str
    body: str
    # The deep link that opens the task or the message.
    url: str
    task_id: UUID | None
    conversation_id: UUID
    message_id: UUID | None
    # True once the recipient has read the message.
    is_read: bool
    created_at: datetime
    sent_at: datetime


class DeviceRegistration(InputSchema):
    token: DeviceText
    platform: DeviceText
    # Identifies the installation across sign-ins. Defaults to `token`.
    endpoint_id: DeviceText | None = None


class DeviceRead(Schema):
    platform: str
    endpoint_id: str


class TelegramLink(Schema):
    link_code: str
    bot_username: str
    bot_url: str
    expires_in_seconds: int
