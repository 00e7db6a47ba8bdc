"""Links that open the task or message of a notification."""

from uuid import UUID

from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.settings import get_settings

APP_URL_PREFIX = "crewline://"


def build_app_url(conversation: Conversation, message: Message | None) -> str:
    task_url = f"{APP_URL_PREFIX}tasks/{conversation.task_id}"
    conversation_url = f"{APP_URL_PREFIX}conversations/{conversation.id}"
    if message is None:
        return task_url
    if message.parent_id:
        return f"{conversation_url}/replies/{message.parent_id}?messageId={message.id}"
    if conversation.task_id:
        return f"{task_url}?tab=thread&messageId={message.id}"
    return f"{conversation_url}?messageId={message.id}"


def build_web_url(delivery_id: UUID) -> str:
    """Telegram and most mail clients link only to web addresses, so this page opens the app."""
    return f"{get_settings().public_url}/open/{delivery_id}"
