from collections.abc import Collection
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from crewline.attachments.service import attach_to_message, delete_attachments
from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.conversations import (
    Viewers,
    list_conversation_viewers,
    load_conversation,
)
from crewline.conversations.events import publish_conversation
from crewline.conversations.membership import add_members
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, InvalidFieldError
from crewline.core.search_tokens import build_search_tokens
from crewline.messages.activity_schemas import Activity
from crewline.messages.events import MESSAGE_CREATED, MESSAGE_UPDATED, publish_messages
from crewline.messages.guards import lock_message, require_content, require_writable
from crewline.messages.mention_queries import get_mentionable_names
from crewline.messages.mentions import find_mentioned_ids, remove_mentions, tokenize_typed_mentions
from crewline.messages.queries import build_message
from crewline.messages.replies import load_parent, update_reply_summary
from crewline.messages.schemas import MessageCreate, MessageRead, MessageUpdate
from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.reaction import Reaction
from crewline.notifications.service import notify_message, notify_new_mentions
from crewline.tasks.events import publish_comment_count
from crewline.translation.service import delete_translations, translate_new_message


class IdConflictError(ConflictError):
    def __init__(self) -> None:
        super().__init__("id_conflict", "id belongs to another message")


def send_message(
    session: Session, actor: Actor, conversation_id: UUID, body: MessageCreate
) -> MessageRead:
    conversation = load_conversation(session, actor, conversation_id, lock=True)
    text, mentions = resolve_mentions(session, actor, conversation_id, body.text)
    if body.id and (existing := session.get(Message, body.id)):
        require_repeated_request(existing, actor, conversation_id, body.parent_id, text)
        return build_message(session, actor, existing)
    require_writable(session, conversation)
    require_text_or_files(text, body.attachment_ids)
    parent = load_parent(session, conversation_id, body.parent_id) if body.parent_id else None

    viewers = list_conversation_viewers(session, conversation_id)
    # Before the append, so that the message is unread for a newly mentioned follower.
    follower_ids = add_followers(session, conversation, viewers, [actor.user_id, *mentions])
    message = Message(
        id=body.id or uuid4(),
        author_id=actor.user_id,
        parent_id=body.parent_id,
        attachment_ids=body.attachment_ids,
    )
    set_text(message, text, actor.read_language, mentions)
    conversation.message_count += 1
    append_message(session, conversation, message)
    if body.attachment_ids:
        attach_to_message(session, actor, message, body.attachment_ids)

    translate_new_message(session, message, conversation)
    builder = publish_messages(session, MESSAGE_CREATED, [message], viewers)
    if parent:
        update_reply_summary(session, parent)
        publish_messages(session, MESSAGE_UPDATED, [parent], viewers)
    if follower_ids:
        publish_conversation(session, conversation_id)
    if conversation.task_id:
        publish_comment_count(session, conversation, viewers)
    members = [viewer for viewer, is_member in viewers.items() if is_member]
    notify_message(session, actor, message, conversation, members, mentions)
    return builder.build(message, actor)


def add_activity_entry(
    session: Session, actor: Actor, conversation: Conversation, viewers: Viewers, activity: Activity
) -> None:
    """Record a change of the task in its thread. The caller holds the conversation lock."""
    message = Message(author_id=actor.user_id, activity=activity.model_dump(mode="json"))
    set_text(message, "", actor.read_language, [])
    append_message(session, conversation, message)
    publish_messages(session, MESSAGE_CREATED, [message], viewers)


def edit_message(
    session: Session, actor: Actor, message_id: UUID, body: MessageUpdate
) -> MessageRead:
    message, conversation = lock_message(session, actor, message_id)
    require_permission(message.author_id == actor.user_id)
    require_content(message)
    require_text_or_files(body.text, message.attachment_ids)
    text, mentions = resolve_mentions(session, actor, conversation.id, body.text, message.mentions)
    if text == message.original_text:
        return build_message(session, actor, message)

    new_mentions = [user_id for user_id in mentions if user_id not in message.mentions]
    set_text(message, text, actor.read_language, mentions)
    message.edited_at = message.updated_at = get_current_time()
    viewers = list_conversation_viewers(session, conversation.id)
    follower_ids = add_followers(session, conversation, viewers, new_mentions)

    translate_new_message(session, message, conversation)
    builder = publish_messages(session, MESSAGE_UPDATED, [message], viewers)
    if follower_ids:
        publish_conversation(session, conversation.id)
        publish_comment_count(session, conversation, viewers)
    notify_new_mentions(session, actor, message, new_mentions)
    return builder.build(message, actor)


def delete_message(session: Session, actor: Actor, message_id: UUID) -> MessageRead:
    """Remove all content and keep the row, which holds the sequence number and the replies."""
    message, conversation = lock_message(session, actor, message_id)
    require_permission(message.author_id == actor.user_id and message.activity is None)
    if message.deleted_at:
        return build_message(session, actor, message)

    delete_attachments(session, message.attachment_ids)
    delete_translations(session, message.id)
    session.execute(delete(Reaction).where(Reaction.message_id == message.id))
    set_text(message, "", message.original_language, [])
    message.attachment_ids = []
    message.has_reactions = False
    message.deleted_at = message.updated_at = get_current_time()
    conversation.message_count -= 1

    changed_messages = [message]
    if message.parent_id:
        parent = session.get_one(Message, message.parent_id)
        update_reply_summary(session, parent)
        changed_messages.append(parent)
    viewers = list_conversation_viewers(session, conversation.id)
    builder = publish_messages(session, MESSAGE_UPDATED, changed_messages, viewers)
    if conversation.task_id:
        publish_comment_count(session, conversation, viewers)
    return builder.build(message, actor)


def require_text_or_files(text: str, attachment_ids: Collection[UUID]) -> None:
    if not text and not attachment_ids:
        raise InvalidFieldError("text", "empty_message", "text is empty and no file is attached")


def require_repeated_request(
    existing: Message, actor: Actor, conversation_id: UUID, parent_id: UUID | None, text: str
) -> None:
    has_changed_since = existing.edited_at is not None or existing.deleted_at is not None
    if (
        existing.author_id != actor.user_id
        or existing.conversation_id != conversation_id
        or existing.parent_id != parent_id
        or existing.activity is not None
        or (existing.original_text != text and not has_changed_since)
    ):
        raise IdConflictError


def resolve_mentions(
    session: Session,
    actor: Actor,
    conversation_id: UUID,
    text: str,
    previous_mentions: Collection[UUID] = (),
) -> tuple[str, list[UUID]]:
    """Return `text` with tokens for typed names, and the ids of those it may mention."""
    if "@" not in text:
        return text, []
    names = get_mentionable_names(session, actor, conversation_id)
    tokenized_text = tokenize_typed_mentions(text, names)
    allowed_ids = {*names, *previous_mentions}
    mentions = [user_id for user_id in find_mentioned_ids(tokenized_text) if user_id in allowed_ids]
    return tokenized_text, mentions


def set_text(message: Message, text: str, language: str, mentions: list[UUID]) -> None:
    message.original_text = message.stored_text = text
    message.original_language = language
    message.mentions = mentions
    message.search_tokens = build_search_tokens(remove_mentions(text))


def append_message(session: Session, conversation: Conversation, message: Message) -> None:
    conversation.last_sequence_number += 1
    conversation.last_message_at = message.created_at = message.updated_at = get_current_time()
    message.conversation_id = conversation.id
    message.sequence_number = conversation.last_sequence_number
    session.add(message)
    try:
        session.flush()
    except IntegrityError as error:
        # A concurrent request has used the id in another conversation.
        raise IdConflictError from error


def add_followers(
    session: Session,
    conversation: Conversation,
    viewers: dict[Actor, bool],
    user_ids: Collection[UUID],
) -> list[UUID]:
    """Make members of the viewers in `user_ids`, update `viewers`, and return the added ids."""
    followers = [
        viewer
        for viewer, is_member in viewers.items()
        if not is_member and viewer.user_id in user_ids
    ]
    viewers.update(dict.fromkeys(followers, True))
    follower_ids = [follower.user_id for follower in followers]
    add_members(session, conversation, follower_ids)
    return follower_ids
