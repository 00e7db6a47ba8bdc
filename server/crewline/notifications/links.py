"""Links that open the task or message of a notification."""

from crewline.notifications.delivery_rows import DeliveryRow
from crewline.settings import get_settings


def build_subject_path(row: DeliveryRow) -> str:
    conversation, message = row.conversation, row.message
    if message is None:
        return f"tasks/{conversation.task_id}"
    if message.parent_id:
        return f"conversations/{conversation.id}/replies/{message.parent_id}?messageId={message.id}"
    if conversation.task_id:
        return f"tasks/{conversation.task_id}?tab=thread&messageId={message.id}"
    return f"conversations/{conversation.id}?messageId={message.id}"


def build_app_url(path: str) -> str:
    return f"crewline://{path}"


def build_web_url(path: str) -> str:
    """Telegram and most mail clients link only to web addresses, so this page opens the app."""
    return f"{get_settings().public_url}/open/{path}"
