"""Which channels a user receives a topic on."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, any_, exists, func, or_, select

from crewline.mail.smtp import is_email_configured
from crewline.models.account import User
from crewline.models.conversation import Conversation, ConversationMember
from crewline.models.notification import (
    NotificationChannel,
    NotificationPref,
    NotificationSettings,
    NotificationTopic,
)
from crewline.settings import get_settings

# By default push has every topic, and the other channels have these.
PERSONAL_TOPICS = (
    NotificationTopic.MENTION,
    NotificationTopic.ASSIGNMENT,
    NotificationTopic.DUE_SOON,
)


def list_available_channels() -> list[NotificationChannel]:
    """The channels that this server has settings for."""
    settings = get_settings()
    channels = [NotificationChannel.PUSH]
    if is_email_configured():
        channels.append(NotificationChannel.EMAIL)
    if settings.telegram_bot_token and settings.telegram_bot_username:
        channels.append(NotificationChannel.TELEGRAM)
    return channels


def is_enabled_by_default(channel: NotificationChannel, topic: NotificationTopic) -> bool:
    return channel is NotificationChannel.PUSH or topic in PERSONAL_TOPICS


def match_enabled_delivery(
    channel: SQLColumnExpression[str], topic: SQLColumnExpression[str]
) -> ColumnElement[bool]:
    """A condition on the `User` and `Conversation` of the enclosing query."""
    is_switched_off = (
        exists()
        .where(
            NotificationSettings.user_id == User.id,
            or_(
                channel == any_(NotificationSettings.disabled_channels),
                topic == any_(NotificationSettings.disabled_topics),
            ),
        )
        .correlate_except(NotificationSettings)
    )
    stored_pref = (
        select(NotificationPref.enabled)
        .where(
            NotificationPref.user_id == User.id,
            NotificationPref.channel == channel,
            NotificationPref.topic == topic,
        )
        .correlate_except(NotificationPref)
        .scalar_subquery()
    )
    default_pref = or_(channel == NotificationChannel.PUSH, topic.in_(PERSONAL_TOPICS))
    is_muted = (
        exists()
        .where(
            ConversationMember.conversation_id == Conversation.id,
            ConversationMember.user_id == User.id,
            ConversationMember.is_muted,
        )
        .correlate_except(ConversationMember)
    )
    return and_(
        func.coalesce(stored_pref, default_pref),
        ~is_switched_off,
        or_(channel != NotificationChannel.TELEGRAM, User.telegram_chat_id.is_not(None)),
        or_(topic == NotificationTopic.MENTION, ~is_muted),
    )
