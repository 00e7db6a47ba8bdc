from datetime import datetime
from typing import Annotated
from uuid import UUID

import emoji
from pydantic import AfterValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from crewline.attachments.schemas import AttachmentIds, AttachmentRead
from crewline.core.pagination import Page
from crewline.core.schemas import InputSchema, Schema
from crewline.messages.activity_schemas import Activity
from crewline.models.conversation import ConversationKind
from crewline.models.translation import TranslationStatus

MAX_TEXT_LENGTH = 10_000
MAX_SEQUENCE_NUMBER = 2**31 - 1

MessageText = Annotated[str, StringConstraints(max_length=MAX_TEXT_LENGTH)]


def normalize_emoji(text: str) -> str:
    """Return the fully qualified form, so that `❤` and `❤️` are one reaction."""
    if not emoji.is_emoji(text):
        raise PydanticCustomError("invalid_emoji", "A reaction must be exactly one emoji")
    return emoji.emojize(emoji.demojize(text))


Emoji = Annotated[str, AfterValidator(normalize_emoji)]


class MessageCreate(InputSchema):
    id: UUID | None = None
    text: MessageText = ""
    parent_id: UUID | None = None
    attachment_ids: AttachmentIds = Field(default_factory=list)


class MessageUpdate(InputSchema):
    text: MessageText


class ReactionRead(Schema):
    emoji: str
    count: int
    user_ids: list[UUID]


class MessagePreview(Schema):
    """What a one-line summary of a message needs."""

    id: UUID
    sequence_number: int
    author_id: UUID
    parent_id: UUID | None
    display_text: str
    mentions: list[UUID]
    attachment_ids: list[UUID]
    attachments: list[AttachmentRead]
    activity: Activity | None
    created_at: datetime
    updated_at: datetime
    deleted_at: datetime | None


class MessageRead(MessagePreview):
    conversation_id: UUID
    original_text: str
    original_language: str
    stored_text: str
    translation_status: TranslationStatus
    reactions: list[ReactionRead]
    reply_count: int
    reply_author_ids: list[UUID]
    last_reply_sequence_number: int | None
    edited_at: datetime | None


class HistoryPage(Page[MessageRead]):
    """Newest first. `nextCursor` leads to older messages and `previousCursor` to newer ones."""

    previous_cursor: str | None


class MentionRead(MessageRead):
    conversation_kind: ConversationKind
    conversation_title: str
    task_id: UUID | None
    is_unread: bool


class MentionCandidate(Schema):
    id: UUID
    display_name: str


class ReactionChange(Schema):
    message_id: UUID
    conversation_id: UUID
    parent_id: UUID | None
    user_id: UUID
    emoji: str
    is_added: bool
    reactions: list[ReactionRead]
    updated_at: datetime


class TypingRequest(InputSchema):
    conversation_id: UUID
    parent_id: UUID | None = None


class TypingNotice(Schema):
    conversation_id: UUID
    parent_id: UUID | None
    user_id: UUID
