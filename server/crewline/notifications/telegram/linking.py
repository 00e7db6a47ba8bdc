"""Connects an account to a private Telegram chat through a one-time code."""

import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, find_actor
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError
from crewline.models.account import User
from crewline.models.notification import NotificationChannel, TelegramLinkCode
from crewline.notifications.events import publish_preferences
from crewline.notifications.preferences import list_available_channels
from crewline.notifications.schemas import TelegramLink
from crewline.settings import get_settings

# Without 0, 1, I and O, which people confuse when they type the code.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=10)


def create_link_code(session: Session, actor: Actor) -> TelegramLink:
    """The new code replaces the user's previous one."""
    if NotificationChannel.TELEGRAM not in list_available_channels():
        raise ConflictError("telegram_unavailable", "This server has no Telegram bot")
    code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
    values = {"code": code, "expires_at": get_current_time() + CODE_LIFETIME}
    session.execute(
        insert(TelegramLinkCode)
        .values(user_id=actor.user_id, **values)
        .on_conflict_do_update(index_elements=[TelegramLinkCode.user_id], set_=values)
    )
    bot_username = get_settings().telegram_bot_username
    return TelegramLink(
        link_code=code,
        bot_username=bot_username,
        bot_url=f"https://t.me/{bot_username}?start={code}",
        expires_in_seconds=CODE_LIFETIME.seconds,
    )


def connect_chat(session: Session, chat_id: str, code: str) -> User | None:
    """Consume `code` and return its user; None if it is unknown, expired or used."""
    user_id = session.scalar(
        delete(TelegramLinkCode)
        .where(TelegramLinkCode.code == code, TelegramLinkCode.expires_at > get_current_time())
        .returning(TelegramLinkCode.user_id)
    )
    if user_id is None or find_actor(session, user_id) is None:
        return None
    disconnect_chat(session, chat_id)
    user = session.get_one(User, user_id)
    user.telegram_chat_id = chat_id
    publish_preferences(session, user.id)
    return user


def disconnect_users(session: Session, condition: ColumnElement[bool]) -> None:
    statement = update(User).where(condition).values(telegram_chat_id=None).returning(User.id)
    for user_id in session.scalars(statement).all():
        publish_preferences(session, user_id)


def disconnect_chat(session: Session, chat_id: str) -> None:
    disconnect_users(session, User.telegram_chat_id == chat_id)


def disconnect_user(session: Session, user_id: UUID) -> None:
    disconnect_users(session, User.id == user_id)
