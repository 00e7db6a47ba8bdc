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
from crewline.translation.sources import SourceText, lock_source_row
from crewline.translation.work_queue import QueuedTranslation, match_keys
from crewline.wiki.markdown import extract_plain_text


def get_project_language(session: Session, message: Message) -> str | None:
    return session.scalar(
        select(Project.language)
        .join(Conversation, Conversation.project_id == Project.id)
        .where(Conversation.id == message.conversation_id)
    )


def build_result_values(source: SourceText, text: str) -> dict[str, object]:
    """A translation that equals its source is cached with the status "none"."""
    cached_text = "" if text == source.text else text
    extract_text = extract_plain_text if source.field is SourceField.BODY else remove_mentions
    return {
        "source_hash": source.compute_hash(),
        "status": TranslationStatus.TRANSLATED if cached_text else TranslationStatus.NONE,
        "text": cached_text,
        "search_tokens": build_search_tokens(extract_text(cached_text)),
        "next_attempt_at": None,
    }


def store_translation(session: Session, item: QueuedTranslation, text: str) -> None:
    """Discard `text` if its source changed while the engine worked."""
    row = lock_source_row(session, item.source)
    if row is None:
        return
    values = build_result_values(item.source, text)
    session.execute(update(Translation).where(match_keys([item.key])).values(values))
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
