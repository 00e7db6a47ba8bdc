"""Builds messages as a viewer reads them."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from crewline.attachments.queries import get_attachments
from crewline.authorization.actor import Actor
from crewline.authorization.conversations import load_message
from crewline.messages.previews import DisplayTexts, MessageRow
from crewline.messages.schemas import MessageRead, ReactionRead
from crewline.models.message import Message
from crewline.models.reaction import Reaction

MESSAGE_COLUMNS = [column for column in Message.__table__.c if column.key != "search_tokens"]
REACTIONS_STATEMENT = (
    select(Reaction.message_id, Reaction.emoji, Reaction.user_id)
    .where(Reaction.message_id.in_(bindparam("message_ids", expanding=True)))
    .order_by(Reaction.created_at)
)


def get_reactions(session: Session, message_ids: Sequence[UUID]) -> dict[UUID, list[ReactionRead]]:
    """Group each message's reactions by emoji, in the order of first use."""
    if not message_ids:
        return {}
    user_ids: dict[tuple[UUID, str], list[UUID]] = defaultdict(list)
    for row in session.execute(REACTIONS_STATEMENT, {"message_ids": message_ids}):
        user_ids[row.message_id, row.emoji].append(row.user_id)
    reactions: dict[UUID, list[ReactionRead]] = defaultdict(list)
    for (message_id, emoji), ids in user_ids.items():
        reactions[message_id].append(ReactionRead(emoji=emoji, count=len(ids), user_ids=ids))
    return reactions


class MessageBuilder:
    """Loads translations, attachments and reactions with at most one query each."""

    def __init__(
        self, session: Session, messages: Sequence[MessageRow], viewers: Collection[Actor]
    ) -> None:
        self.display_texts = DisplayTexts(session, messages, viewers)
        self.attachments = get_attachments(
            session, [attachment_id for row in messages for attachment_id in row.attachment_ids]
        )
        self.reactions = get_reactions(session, [row.id for row in messages if row.has_reactions])

    def build(self, message: MessageRow, viewer: Actor) -> MessageRead:
        localized_text = self.display_texts.get_text(message, viewer)
        return MessageRead(
            id=message.id,
            conversation_id=message.conversation_id,
            sequence_number=message.sequence_number,
            author_id=message.author_id,
            parent_id=message.parent_id,
            original_text=message.original_text,
            original_language=message.original_language,
            stored_text=message.stored_text,
            display_text=localized_text.text,
            translation_status=localized_text.status,
            mentions=message.mentions,
            attachment_ids=message.attachment_ids,
            attachments=[
                self.attachments[key] for key in message.attachment_ids if key in self.attachments
            ],
            activity=message.activity,
            reactions=self.reactions.get(message.id, []),
            reply_count=message.reply_count,
            reply_author_ids=message.reply_author_ids,
            last_reply_sequence_number=message.last_reply_sequence_number,
            created_at=message.created_at,
            updated_at=message.updated_at,
            edited_at=message.edited_at,
            deleted_at=message.deleted_at,
        )


def build_messages(
    session: Session, actor: Actor, messages: Sequence[MessageRow]
) -> list[MessageRead]:
    builder = MessageBuilder(session, messages, [actor])
    return [builder.build(message, actor) for message in messages]


def build_message(session: Session, actor: Actor, message: Message) -> MessageRead:
    return build_messages(session, actor, [message])[0]


def get_message(session: Session, actor: Actor, message_id: UUID) -> MessageRead:
    message, _ = load_message(session, actor, message_id)
    return build_message(session, actor, message)
