"""The queue of translations. It consists of rows, so a lost job only delays its work."""

from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, delete, exists, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from crewline.core.advisory_locks import try_advisory_lock
from crewline.core.clock import get_current_time
from crewline.core.database import begin_transaction
from crewline.models.translation import SourceKind, TextChange, Translation, TranslationStatus
from crewline.translation.placeholders import has_translatable_text
from crewline.translation.scheduling import TranslationKey
from crewline.translation.sources import SourceText, load_source_texts

BATCH_SIZES = {SourceKind.MESSAGE: 50, SourceKind.TASK: 50, SourceKind.WIKI_PAGE: 6}
# From this count on a text is sent alone, so that one which the engine rejects blocks no other.
ISOLATION_ATTEMPT_COUNT = 3
# After this count a text is tried again only when someone reads it.
MAX_ATTEMPT_COUNT = 8

KEY_COLUMNS = (Translation.row_id, Translation.field, Translation.language)


class QueuedTranslation(NamedTuple):
    source: SourceText
    language: str
    attempt_count: int

    @property
    def key(self) -> TranslationKey:
        return (self.source.row_id, self.source.field, self.language)


def match_keys(keys: Collection[TranslationKey]) -> ColumnElement[bool]:
    return tuple_(*KEY_COLUMNS).in_(keys)


def match_due_translations(kind: SourceKind) -> ColumnElement[bool]:
    return and_(
        Translation.kind == kind,
        Translation.attempt_count < MAX_ATTEMPT_COUNT,
        Translation.next_attempt_at <= get_current_time(),
    )


def needs_translation(source: SourceText | None, language: str) -> bool:
    return source is not None and source.language != language and has_translatable_text(source.text)


@contextmanager
def try_lock_queue(kind: SourceKind) -> Iterator[bool]:
    """Yield whether this worker holds the queue. PostgreSQL releases it if the worker dies."""
    with begin_transaction() as session:
        yield try_advisory_lock(session, f"translation:{kind}")


def has_due_work(session: Session, kind: SourceKind) -> bool:
    has_translation = exists().where(match_due_translations(kind))
    return bool(session.scalar(select(has_translation | exists().where(TextChange.kind == kind))))


def add_translations(session: Session, kind: SourceKind, keys: Collection[TranslationKey]) -> None:
    """Queue each key that has no row for the current text. A queued or cached key is kept."""
    sources = load_source_texts(session, kind, {row_id for row_id, _, _ in keys})
    rows = [
        {
            "row_id": row_id,
            "field": field,
            "language": language,
            "kind": kind,
            "source_hash": sources[row_id, field].compute_hash(),
            "status": TranslationStatus.PENDING,
            "next_attempt_at": get_current_time(),
        }
        # Sorted, so that concurrent jobs lock rows in the same order.
        for row_id, field, language in sorted(set(keys))
        if needs_translation(sources.get((row_id, field)), language)
    ]
    if not rows:
        return
    statement = insert(Translation)
    reset_columns = (
        "source_hash",
        "status",
        "text",
        "search_tokens",
        "attempt_count",
        "next_attempt_at",
    )
    statement = statement.on_conflict_do_update(
        index_elements=KEY_COLUMNS,
        set_={name: statement.excluded[name] for name in reset_columns},
        where=Translation.source_hash != statement.excluded.source_hash,
    )
    session.execute(statement, rows)
    session.execute(
        update(Translation)
        .where(match_keys(keys), Translation.attempt_count >= MAX_ATTEMPT_COUNT)
        .values(attempt_count=MAX_ATTEMPT_COUNT - 1)
    )


def take_due_batch(session: Session, kind: SourceKind) -> list[QueuedTranslation]:
    """Return the next translations with their current sources, and drop the obsolete ones."""
    is_language_undetected = exists().where(TextChange.row_id == Translation.row_id)
    rows = session.execute(
        select(*KEY_COLUMNS, Translation.attempt_count)
        .where(match_due_translations(kind), ~is_language_undetected)
        .order_by(Translation.attempt_count, Translation.next_attempt_at)
        .limit(BATCH_SIZES[kind])
    ).all()
    rows = [row for row in rows if row.attempt_count < ISOLATION_ATTEMPT_COUNT] or rows[:1]
    sources = load_source_texts(session, kind, {row.row_id for row in rows})
    batch, obsolete_keys = [], []
    for row_id, field, language, attempt_count in rows:
        if needs_translation(sources.get((row_id, field)), language):
            batch.append(QueuedTranslation(sources[row_id, field], language, attempt_count))
        else:
            obsolete_keys.append((row_id, field, language))
    if obsolete_keys:
        session.execute(delete(Translation).where(match_keys(obsolete_keys)))
    return batch


def postpone_pending_translations(
    session: Session, kind: SourceKind, until: datetime
) -> list[TranslationKey]:
    """Mark pending translations as unavailable, to be tried at `until`, and return their keys."""
    pending_keys = (
        select(*KEY_COLUMNS)
        .where(match_due_translations(kind), Translation.status == TranslationStatus.PENDING)
        .with_for_update(skip_locked=True)
    )
    rows = session.execute(
        update(Translation)
        .where(tuple_(*KEY_COLUMNS).in_(pending_keys))
        .values(status=TranslationStatus.UNAVAILABLE, next_attempt_at=until)
        .returning(*KEY_COLUMNS)
    )
    return [(row_id, field, language) for row_id, field, language in rows]
