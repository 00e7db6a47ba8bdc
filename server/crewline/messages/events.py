from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import Viewers, list_conversation_viewers
from crewline.core.errors import NotFoundError
from crewline.messages.queries import MessageBuilder
from crewline.messages.schemas import MessageRead, ReactionChange, TypingNotice, TypingRequest
from crewline.models.message import Message
from crewline.realtime.event_types import ServerEvent, define_client_event, define_server_event
from crewline.realtime.publisher import publish_event
from crewline.realtime.rooms import get_conversation_room, get_user_room

MESSAGE_CREATED = define_server_event("message.created", MessageRead)
MESSAGE_UPDATED = define_server_event("message.updated", MessageRead)
REACTION_CHANGED = define_server_event("reaction.changed", ReactionChange)
TYPING_STARTED = define_server_event("typing.started", TypingNotice)


def list_rooms(conversation_id: UUID, viewers: Viewers) -> list[str]:
    """Members receive events on every screen, other viewers only in the open conversation."""
    return [
        get_user_room(viewer.user_id)
        if is_member
        else get_conversation_room(conversation_id, viewer.user_id)
        for viewer, is_member in viewers.items()
    ]


def publish_messages(
    session: Session, event: ServerEvent[MessageRead], messages: Sequence[Message], viewers: Viewers
) -> MessageBuilder:
    """Publish one payload per language. Return the builder, which can also build the response."""
    builder = MessageBuilder(session, messages, viewers)
    for message in messages:
        audiences: dict[str, dict[Actor, bool]] = defaultdict(dict)
        for viewer, is_member in viewers.items():
            is_author = viewer.user_id == message.author_id
            language = message.original_language if is_author else viewer.read_language
            audiences[language][viewer] = is_member
        for audience in audiences.values():
            payload = builder.build(message, next(iter(audience)))
            publish_event(session, event, payload, list_rooms(message.conversation_id, audience))
    return builder


def publish_messages_updated(
    session: Session, message_ids: Collection[UUID], language: str | None = None
) -> None:
    """Publish to the viewers who read `language`, or to all viewers."""
    messages_by_conversation: dict[UUID, list[Message]] = defaultdict(list)
    for message in session.scalars(select(Message).where(Message.id.in_(message_ids))):
        messages_by_conversation[message.conversation_id].append(message)
    for conversation_id, messages in messages_by_conversation.items():
        readers = {
            viewer: is_member
            for viewer, is_member in list_conversation_viewers(session, conversation_id).items()
            if language in (None, viewer.read_language)
        }
        publish_messages(session, MESSAGE_UPDATED, messages, readers)


def publish_reaction_change(session: Session, change: ReactionChange) -> None:
    viewers = list_conversation_viewers(session, change.conversation_id)
    publish_event(session, REACTION_CHANGED, change, list_rooms(change.conversation_id, viewers))


def relay_typing(session: Session, actor: Actor, request: TypingRequest) -> None:
    viewers = list_conversation_viewers(session, request.conversation_id)
    if actor not in viewers:
        raise NotFoundError("Conversation")
    notice = TypingNotice(**dict(request), user_id=actor.user_id)
    rooms = [
        get_conversation_room(request.conversation_id, viewer.user_id)
        for viewer in viewers
        if viewer != actor
    ]
    publish_event(session, TYPING_STARTED, notice, rooms)


define_client_event("typing.start", TypingRequest, relay_typing)
