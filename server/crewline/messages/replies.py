"""Validates a reply's parent and keeps the parent's reply summary."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from crewline.core.clock import get_current_time
from crewline.core.errors import InvalidFieldError
from crewline.models.message import Message

MAX_REPLY_AUTHOR_COUNT = 3


def load_parent(session: Session, conversation_id: UUID, parent_id: UUID) -> Message:
    parent = session.get(Message, parent_id)
    if parent is None or parent.conversation_id != conversation_id or parent.activity:
        message = "parentId is not a message of this conversation"
        raise InvalidFieldError("parentId", "invalid_parent", message)
    if parent.parent_id:
        message = "parentId is a reply; replies are one level deep"
        raise InvalidFieldError("parentId", "nested_reply", message)
    return parent


def update_reply_summary(session: Session, parent: Message) -> None:
    last_sequence_number = func.max(Message.sequence_number).label("last_sequence_number")
    authors = session.execute(
        select(Message.author_id, func.count().label("reply_count"), last_sequence_number)
        .where(Message.parent_id == parent.id, Message.deleted_at.is_(None))
        .group_by(Message.author_id)
        .order_by(last_sequence_number.desc())
    ).all()
    parent.reply_count = sum(author.reply_count for author in authors)
    parent.reply_author_ids = [author.author_id for author in authors[:MAX_REPLY_AUTHOR_COUNT]]
    parent.last_reply_sequence_number = authors[0].last_sequence_number if authors else None
    parent.updated_at = get_current_time()
