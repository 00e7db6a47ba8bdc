from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.conversations.queries import get_conversation_by_viewer
from crewline.conversations.schemas import ConversationRead, ConversationRemoval
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_event, publish_personalized_event
from crewline.realtime.rooms import get_conversation_room, get_user_room

CONVERSATION_UPDATED = define_server_event("conversation.updated", ConversationRead)
CONVERSATION_REMOVED = define_server_event("conversation.removed", ConversationRemoval)


def publish_conversation(
    session: Session, conversation_id: UUID, user_ids: Collection[UUID] | None = None
) -> None:
    """Send each recipient their own row.

    The recipients are those of `user_ids` who see the conversation. Without `user_ids` they are
    the members, and the other viewers who have joined the conversation's room.
    """
    if user_ids is not None and not user_ids:
        return
    deliveries = []
    for user_id, row in get_conversation_by_viewer(session, conversation_id, user_ids).items():
        if row.is_member or user_ids is not None:
            deliveries.append((row, [get_user_room(user_id)]))
        else:
            deliveries.append((row, [get_conversation_room(conversation_id, user_id)]))
    publish_personalized_event(session, CONVERSATION_UPDATED, deliveries)


def publish_own_conversation(
    session: Session, user_id: UUID, conversation: ConversationRead
) -> None:
    """Send a row that is already built for `user_id` to that user's devices."""
    publish_event(session, CONVERSATION_UPDATED, conversation, [get_user_room(user_id)])


def publish_conversation_removal(session: Session, conversation_id: UUID, user_id: UUID) -> None:
    removal = ConversationRemoval(id=conversation_id)
    publish_event(session, CONVERSATION_REMOVED, removal, [get_user_room(user_id)])
