"""The text of messages in each reader's language, and the Inbox's one-line previews."""

import re
from collections.abc import Collection, Sequence
from typing import Any

from sqlalchemy import Row
from sqlalchemy.orm import Bundle, Session

from crewline.attachments.queries import get_attachments
from crewline.authorization.actor import Actor
from crewline.messages.schemas import MessagePreview
from crewline.models.message import Message
from crewline.models.translation import SourceField, SourceKind, TranslationStatus
from crewline.translation.lookup import LocalizedText, localize_texts
from crewline.translation.sources import SourceText

MAX_PREVIEW_LENGTH = 300
TRUNCATED_TOKEN_PATTERN = re.compile(r"<(@[0-9a-f-]*)?$")

PREVIEW_BUNDLE: Bundle[Any] = Bundle(
    "last_message",
    Message.id,
    Message.sequence_number,
    Message.author_id,
    Message.parent_id,
    Message.original_text,
    Message.original_language,
    Message.mentions,
    Message.attachment_ids,
    Message.activity,
    Message.created_at,
    Message.updated_at,
    Message.deleted_at,
)

# Lists select columns, which load faster than ORM objects and have the same attribute names.
MessageRow = Message | Row[*tuple[Any, ...]]


class DisplayTexts:
    """Looks up the translations of `messages` for `viewers` with at most one query."""

    def __init__(
        self, session: Session, messages: Sequence[MessageRow], viewers: Collection[Actor]
    ) -> None:
        readers = {viewer.user_id: viewer.read_language for viewer in viewers}
        sources = [
            SourceText(
                SourceKind.MESSAGE,
                row.id,
                SourceField.TEXT,
                row.original_text,
                row.original_language,
            )
            for row in messages
            if row.original_text and readers.keys() != {row.author_id}
        ]
        self.localized_texts = localize_texts(session, sources, set(readers.values()))

    def get_text(self, message: MessageRow, viewer: Actor) -> LocalizedText:
        if message.author_id == viewer.user_id or not message.original_text:
            return LocalizedText(message.original_text, TranslationStatus.NONE)
        return self.localized_texts[message.id, SourceField.TEXT, viewer.read_language]


def truncate_text(text: str) -> str:
    if len(text) <= MAX_PREVIEW_LENGTH:
        return text
    return TRUNCATED_TOKEN_PATTERN.sub("", text[:MAX_PREVIEW_LENGTH])


class PreviewBuilder:
    def __init__(
        self, session: Session, messages: Sequence[MessageRow], viewers: Collection[Actor]
    ) -> None:
        self.display_texts = DisplayTexts(session, messages, viewers)
        self.attachments = get_attachments(
            session, [attachment_id for row in messages for attachment_id in row.attachment_ids]
        )

    def build(self, message: MessageRow, viewer: Actor) -> MessagePreview:
        return MessagePreview(
            id=message.id,
            sequence_number=message.sequence_number,
            author_id=message.author_id,
            parent_id=message.parent_id,
            display_text=truncate_text(self.display_texts.get_text(message, viewer).text),
            mentions=message.mentions,
            attachment_ids=message.attachment_ids,
            # A message deleted between the two queries has lost its files.
            attachments=[
                self.attachments[key] for key in message.attachment_ids if key in self.attachments
            ],
            activity=message.activity,
            created_at=message.created_at,
            updated_at=message.updated_at,
            deleted_at=message.deleted_at,
        )
