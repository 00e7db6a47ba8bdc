"""Stores the outcome of one queued translation."""

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from crewline.core.backoff import get_retry_delay
from crewline.core.clock import get_current_time
from crewline.core.search_tokens import build_search_tokens
from crewline.messages.mentions import remove_mentions
from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.project import Project
from crewline.models.translation import SourceField, Translation, TranslationStatus
from crewline.translation.sources import lock_source_row
from crewline.translation.work_queue import QueuedTranslation, match_keys
from crewline.wiki.markdown import extract_plain_text


def get_project_language(session: Session, message: Message) -> str | None:
    return session.scalar(
        select(Project.language)
        .join(Conversation, Conversation.project_id == Project.id)
        .where(Conversation.id == message.conversation_id)
    )


def build_translation_tokens(field: SourceField, text: str) -> list[str]:
    return build_search_tokens(
        extract_plain_text(text) if field is SourceField.BODY else remove_mentions(text)
    )


def store_translation(session: Session, item: QueuedTranslation, text: str) -> None:
    """Discard `text` if its source changed while the engine worked."""
    row = lock_source_row(session, item.source)
    if row is None:
        return
    is_changed = text != item.source.text
    session.execute(
        update(Translation)
        .where(match_keys([item.key]))
        .values(
            source_hash=item.source.compute_hash(),
            status=TranslationStatus.TRANSLATED if is_changed else TranslationStatus.NONE,
            text=text if is_changed else "",
            search_tokens=build_translation_tokens(item.source.field, text) if is_changed else [],
            next_attempt_at=None,
        )
    )
    if isinstance(row, Message) and item.language == get_project_language(session, row):
        row.stored_text = text


def store_failure(session: Session, item: QueuedTranslation) -> None:
    if lock_source_row(session, item.source) is None:
        return
    attempt_count = item.attempt_count + 1
    session.execute(
        update(Translation)
        .where(match_keys([item.key]))
        .values(
            source_hash=item.source.compute_hash(),
            status=TranslationStatus.UNAVAILABLE,
            attempt_count=attempt_count,
            next_attempt_at=get_current_time() + get_retry_delay(attempt_count),
        )
    )
