"""Reads cached translations for responses and events. It never writes or calls the engine."""

from collections.abc import Collection, Iterable
from typing import NamedTuple

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from crewline.core.clock import get_current_time
from crewline.models.translation import Translation, TranslationStatus
from crewline.settings import get_settings
from crewline.translation.placeholders import has_translatable_text
from crewline.translation.scheduling import TranslationKey, enqueue_translation
from crewline.translation.sources import SourceText

CACHED_TRANSLATIONS_STATEMENT = select(
    Translation.row_id,
    Translation.field,
    Translation.language,
    Translation.source_hash,
    Translation.status,
    Translation.text,
    Translation.next_attempt_at,
).where(
    Translation.row_id == any_(bindparam("row_ids")),
    Translation.language == any_(bindparam("languages")),
)

STATUS_PRECEDENCE = (
    TranslationStatus.TRANSLATED,
    TranslationStatus.PENDING,
    TranslationStatus.UNAVAILABLE,
    TranslationStatus.NONE,
)


class LocalizedText(NamedTuple):
    """`text` is the original unless `status` is "translated"."""

    text: str
    status: TranslationStatus


def localize_texts(
    session: Session, sources: Iterable[SourceText], languages: Collection[str]
) -> dict[TranslationKey, LocalizedText]:
    """Return every source in every language, and enqueue the translations that are missing."""
    has_engine = get_settings().translation_url is not None
    texts: dict[TranslationKey, LocalizedText] = {}
    foreign_sources: dict[TranslationKey, SourceText] = {}
    for source in sources:
        for language in languages:
            key = (source.row_id, source.field, language)
            texts[key] = LocalizedText(source.text, TranslationStatus.NONE)
            if has_engine and language != source.language and has_translatable_text(source.text):
                foreign_sources[key] = source
    if foreign_sources:
        texts.update(read_cached_texts(session, foreign_sources))
    return texts


def read_cached_texts(
    session: Session, sources: dict[TranslationKey, SourceText]
) -> dict[TranslationKey, LocalizedText]:
    parameters = {
        "row_ids": list({row_id for row_id, _, _ in sources}),
        "languages": list({language for _, _, language in sources}),
    }
    cached_rows = {
        (row.row_id, row.field, row.language): row
        for row in session.execute(CACHED_TRANSLATIONS_STATEMENT, parameters)
    }
    texts = {}
    for key, source in sources.items():
        cached = cached_rows.get(key)
        if cached is None or cached.source_hash != source.compute_hash():
            texts[key] = LocalizedText(source.text, TranslationStatus.PENDING)
            enqueue_translation(session, source.kind, [key])
        elif cached.status is TranslationStatus.TRANSLATED:
            texts[key] = LocalizedText(cached.text, cached.status)
        else:
            texts[key] = LocalizedText(source.text, cached.status)
            is_retry_due = cached.next_attempt_at and cached.next_attempt_at <= get_current_time()
            if cached.status is TranslationStatus.UNAVAILABLE and is_retry_due:
                enqueue_translation(session, source.kind, [key])
    return texts


def combine_statuses(*texts: LocalizedText) -> TranslationStatus:
    """The status of a row with several fields: "translated" as soon as one of them is."""
    return min((text.status for text in texts), key=STATUS_PRECEDENCE.index)
