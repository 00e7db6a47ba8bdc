from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError
from crewline.messages.events import publish_reaction_change
from crewline.messages.guards import lock_message, require_content
from crewline.messages.queries import build_message, get_reactions
from crewline.messages.schemas import MessageRead, ReactionChange
from crewline.models.message import Message
from crewline.models.reaction import Reaction

MAX_DISTINCT_EMOJI_COUNT = 30


def add_reaction(session: Session, actor: Actor, message_id: UUID, emoji: str) -> MessageRead:
    message, _ = lock_message(session, actor, message_id)
    require_content(message)
    if session.get(Reaction, (message_id, actor.user_id, emoji)) is None:
        session.add(Reaction(message_id=message_id, user_id=actor.user_id, emoji=emoji))
        record_change(session, actor, message, emoji, is_added=True)
    return build_message(session, actor, message)


def remove_reaction(session: Session, actor: Actor, message_id: UUID, emoji: str) -> MessageRead:
    message, _ = lock_message(session, actor, message_id)
    if reaction := session.get(Reaction, (message_id, actor.user_id, emoji)):
        session.delete(reaction)
        record_change(session, actor, message, emoji, is_added=False)
    return build_message(session, actor, message)


def record_change(
    session: Session, actor: Actor, message: Message, emoji: str, *, is_added: bool
) -> None:
    reactions = get_reactions(session, [message.id]).get(message.id, [])
    if len(reactions) > MAX_DISTINCT_EMOJI_COUNT:
        raise ConflictError(
            "too_many_reactions", f"A message takes at most {MAX_DISTINCT_EMOJI_COUNT} emoji"
        )
    message.has_reactions = bool(reactions)
    message.updated_at = get_current_time()
    change = ReactionChange(
        message_id=message.id,
        conversation_id=message.conversation_id,
        parent_id=message.parent_id,
        user_id=actor.user_id,
        emoji=emoji,
        is_added=is_added,
        reactions=reactions,
        updated_at=message.updated_at,
    )
    publish_reaction_change(session, change)
