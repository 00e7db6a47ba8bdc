"""Receives the bot's messages by long polling, and answers them."""

import re
import time
from typing import NoReturn

import structlog
from limits import RateLimitItemPerMinute
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from crewline.core.database import begin_transaction
from crewline.core.errors import RateLimitError
from crewline.core.rate_limits import count_attempt
from crewline.notifications.telegram import client
from crewline.notifications.telegram.client import ChatMessage, TelegramError
from crewline.notifications.telegram.linking import CODE_LENGTH, connect_chat, disconnect_chat
from crewline.notifications.texts import NOTIFICATION_TEXTS

logger = structlog.get_logger(__name__)

POLL_TIMEOUT_SECONDS = 30
POLL_RETRY_DELAY_SECONDS = 2
CODE_ATTEMPT_LIMIT = RateLimitItemPerMinute(10, 10, namespace="telegram_code")
CODE_PATTERN = re.compile(f"[0-9A-Z]{{{CODE_LENGTH}}}")


def answer_message(session: Session, message: ChatMessage) -> str:
    """Act on a private message and return the reply."""
    chat_id, language = str(message.chat.id), message.sender.language_code.partition("-")[0]
    if message.text.strip() == "/stop":
        disconnect_chat(session, chat_id)
        return NOTIFICATION_TEXTS.get_text(language, "bot_disconnected")
    # The "Open Telegram" link sends "/start <code>"; a user may also type the code alone.
    code = "".join(message.text.removeprefix("/start").split()).upper()
    if not code:
        return NOTIFICATION_TEXTS.get_text(language, "bot_help")
    try:
        count_attempt(CODE_ATTEMPT_LIMIT, chat_id)
    except RateLimitError:
        return NOTIFICATION_TEXTS.get_text(language, "bot_rate_limited")
    user = connect_chat(session, chat_id, code) if CODE_PATTERN.fullmatch(code) else None
    if user is None:
        return NOTIFICATION_TEXTS.get_text(language, "bot_invalid_code")
    return NOTIFICATION_TEXTS.get_text(user.read_language, "bot_connected", name=user.display_name)


def handle_message(message: ChatMessage) -> None:
    with begin_transaction() as session:
        reply = answer_message(session, message)
    try:
        client.send_message(str(message.chat.id), reply)
    except TelegramError as error:
        logger.warning("telegram_reply_failed", reason=str(error))


def poll_updates(offset: int | None, timeout_seconds: int = POLL_TIMEOUT_SECONDS) -> int | None:
    """Handle the waiting updates and return the offset for the next call."""
    updates = client.get_updates(offset, timeout_seconds)
    for update in updates:
        if update.message and update.message.chat.type == "private":
            handle_message(update.message)
    # After a week without updates Telegram picks a random id, which an old offset could exceed.
    return updates[-1].update_id + 1 if updates else None


def run_poller() -> NoReturn:
    offset = None
    while True:
        try:
            offset = poll_updates(offset)
        except TelegramError as error:
            logger.warning("telegram_poll_failed", reason=str(error))
            time.sleep(error.retry_after_seconds or POLL_RETRY_DELAY_SECONDS)
        except SQLAlchemyError as error:
            logger.warning("telegram_poll_failed", reason=type(error).__name__)
            time.sleep(POLL_RETRY_DELAY_SECONDS)
