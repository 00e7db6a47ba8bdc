"""The checks before a write. The conversation lock orders all writes to its messages."""

from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.conversations import load_message
from crewline.authorization.projects import require_active_project
from crewline.core.errors import ConflictError
from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.project import Project


def require_writable(session: Session, conversation: Conversation) -> None:
    if conversation.closed_at:
        raise ConflictError(
            "chat_closed", f"Conversation {conversation.id} is closed and read-only"
        )
    if conversation.project_id:
        require_active_project(session.get_one(Project, conversation.project_id))


def lock_message(session: Session, actor: Actor, message_id: UUID) -> tuple[Message, Conversation]:
    message, conversation = load_message(session, actor, message_id)
    require_writable(session, conversation)
    session.refresh(conversation, with_for_update={"key_share": True})
    session.refresh(message, with_for_update={"key_share": True})
    return message, conversation


def require_content(message: Message) -> None:
    require_permission(message.activity is None)
    if message.deleted_at:
        raise ConflictError("message_deleted", f"Message {message.id} is deleted")
