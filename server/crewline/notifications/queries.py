from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.core.pagination import Page, PageRequest, apply_keyset, build_page
from crewline.models.account import User
from crewline.models.notification import (
    DEFAULT_QUIET_HOURS_END,
    DEFAULT_QUIET_HOURS_START,
    Delivery,
    NotificationChannel,
    NotificationPref,
    NotificationSettings,
    NotificationTopic,
)
from crewline.notifications.content import Content, build_contents
from crewline.notifications.delivery_rows import VISIBLE_DELIVERY_ROWS, DeliveryRow
from crewline.notifications.links import build_app_url
from crewline.notifications.preferences import is_enabled_by_default, list_available_channels
from crewline.notifications.schemas import (
    ChannelSwitches,
    NotificationPreferences,
    NotificationRead,
    QuietHours,
    TopicChannel,
    TopicSwitches,
)

DEFAULT_SETTINGS = {
    "disabled_channels": [],
    "disabled_topics": [],
    "has_quiet_hours": False,
    "quiet_hours_start": DEFAULT_QUIET_HOURS_START,
    "quiet_hours_end": DEFAULT_QUIET_HOURS_END,
}


def list_topic_channels(session: Session, user_id: UUID) -> list[TopicChannel]:
    prefs = session.scalars(select(NotificationPref).where(NotificationPref.user_id == user_id))
    overrides = {(pref.channel, pref.topic): pref.enabled for pref in prefs}
    return [
        TopicChannel(
            channel=channel,
            topic=topic,
            enabled=overrides.get((channel, topic), is_enabled_by_default(channel, topic)),
        )
        for topic in NotificationTopic
        for channel in NotificationChannel
    ]


def get_preferences(session: Session, user_id: UUID) -> NotificationPreferences:
    settings = session.get(NotificationSettings, user_id) or NotificationSettings(
        **DEFAULT_SETTINGS
    )
    return NotificationPreferences(
        channels=ChannelSwitches.model_validate(
            {channel: channel not in settings.disabled_channels for channel in NotificationChannel}
        ),
        topics=TopicSwitches.model_validate(
            {topic: topic not in settings.disabled_topics for topic in NotificationTopic}
        ),
        topic_channels=list_topic_channels(session, user_id),
        quiet_hours=QuietHours(
            enabled=settings.has_quiet_hours,
            start=settings.quiet_hours_start.isoformat("minutes"),
            end=settings.quiet_hours_end.isoformat("minutes"),
        ),
        available_channels=list_available_channels(),
        is_telegram_connected=session.get_one(User, user_id).telegram_chat_id is not None,
    )


def build_notification(content: Content) -> NotificationRead:
    row, delivery = content.row, content.row.delivery
    return NotificationRead(
        id=delivery.id,
        topic=delivery.topic,
        title=content.title,
        body=content.body,
        url=build_app_url(row.conversation, row.message),
        task_id=row.conversation.task_id,
        conversation_id=delivery.conversation_id,
        message_id=delivery.message_id,
        is_read=row.is_read,
        created_at=delivery.created_at,
        sent_at=delivery.sent_at,
    )


def list_notifications(
    session: Session, actor: Actor, sent_after: datetime, page: PageRequest
) -> Page[NotificationRead]:
    statement = VISIBLE_DELIVERY_ROWS.where(
        Delivery.user_id == actor.user_id,
        Delivery.channel == NotificationChannel.PUSH,
        Delivery.sent_at > sent_after,
    )
    statement = apply_keyset(statement, [Delivery.sent_at, Delivery.id], page, descending=True)
    rows = [DeliveryRow(*row) for row in session.execute(statement)]
    notifications = [build_notification(content) for content in build_contents(session, rows)]
    return build_page(notifications, page, lambda item: (item.sent_at, item.id))


def find_app_url(session: Session, delivery_id: UUID) -> str | None:
    statement = VISIBLE_DELIVERY_ROWS.where(Delivery.id == delivery_id)
    row = session.execute(statement).one_or_none()
    return build_app_url(row.Conversation, row.Message) if row else None
