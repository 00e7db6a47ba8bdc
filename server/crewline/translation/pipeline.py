"""Works through the queue of one kind of row.

One worker at a time holds a kind's queue. That translates each text once, collects waiting texts
into batches, and keeps a slow engine from occupying the workers that deliver notifications.
"""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from uuid import UUID

import structlog

from crewline.core.database import begin_transaction
from crewline.models.translation import SourceKind
from crewline.settings import get_settings
from crewline.translation import work_queue
from crewline.translation.engines import connection
from crewline.translation.engines.base import EngineError, LanguagePair, TranslationEngine
from crewline.translation.events import publish_rows
from crewline.translation.placeholders import InvalidTranslationError
from crewline.translation.results import store_failure, store_translation
from crewline.translation.scheduling import TranslationKey
from crewline.translation.segments import SegmentedText
from crewline.translation.text_changes import process_text_changes
from crewline.translation.work_queue import MAX_ATTEMPT_COUNT, QueuedTranslation

logger = structlog.get_logger(__name__)


def process_queue(kind: SourceKind) -> None:
    engine_url = get_settings().translation_url
    # The check runs without the lock, so it sees the work of a job that found the queue locked.
    while engine_url and has_due_work(kind):
        if pause_end := connection.get_pause_end():
            with begin_transaction() as session:
                keys = work_queue.postpone_pending_translations(session, kind, pause_end)
            publish_translations(kind, keys)
            return
        with work_queue.try_lock_queue(kind) as has_lock:
            if not has_lock:
                return
            process_batch(engine_url, kind)


def has_due_work(kind: SourceKind) -> bool:
    with begin_transaction() as session:
        return work_queue.has_due_work(session, kind)


def process_batch(engine_url: str, kind: SourceKind) -> None:
    try:
        with connection.connect_engine(engine_url) as engine:
            process_text_changes(engine, kind)
            for pair, items in take_batch_by_pair(kind).items():
                translate_items(engine, kind, pair, items)
    except EngineError as error:
        logger.warning("translation_engine_failed", reason=str(error))
        connection.record_engine_failure()


def take_batch_by_pair(kind: SourceKind) -> dict[LanguagePair, list[QueuedTranslation]]:
    items_by_pair = defaultdict(list)
    with begin_transaction() as session:
        for item in work_queue.take_due_batch(session, kind):
            items_by_pair[LanguagePair(item.source.language, item.language)].append(item)
    return items_by_pair


def translate_items(
    engine: TranslationEngine, kind: SourceKind, pair: LanguagePair, items: list[QueuedTranslation]
) -> None:
    engine_pair = engine.find_pair(pair)
    if engine_pair is None:
        logger.warning("language_pair_not_installed", source=pair.source, target=pair.target)
        fail_items(kind, [item._replace(attempt_count=MAX_ATTEMPT_COUNT - 1) for item in items])
        return
    texts = {item: SegmentedText(item.source) for item in items}
    segments = list(
        dict.fromkeys(segment for text in texts.values() for segment in text.list_segment_texts())
    )
    try:
        translated_segments = engine.translate_segments(segments, engine_pair)
    except EngineError:
        fail_items(kind, items)
        raise
    connection.record_engine_success()
    translations = dict(zip(segments, translated_segments, strict=True))
    for item, text in texts.items():
        complete_item(item, text, translations)
    publish_translations(kind, [item.key for item in items])


def complete_item(
    item: QueuedTranslation, text: SegmentedText, translations: Mapping[str, str]
) -> None:
    # One transaction per row: holding several row locks could deadlock with a request.
    with begin_transaction() as session:
        try:
            store_translation(session, item, text.assemble(translations))
        except InvalidTranslationError as error:
            logger.warning(
                "translation_rejected", row_id=str(item.source.row_id), reason=str(error)
            )
            store_failure(session, item)


def fail_items(kind: SourceKind, items: list[QueuedTranslation]) -> None:
    for item in items:
        with begin_transaction() as session:
            store_failure(session, item)
    publish_translations(kind, [item.key for item in items])


def publish_translations(kind: SourceKind, keys: Iterable[TranslationKey]) -> None:
    row_ids_by_language: dict[str, set[UUID]] = defaultdict(set)
    for row_id, _, language in keys:
        row_ids_by_language[language].add(row_id)
    for language, row_ids in row_ids_by_language.items():
        with begin_transaction() as session:
            publish_rows(session, kind, row_ids, language)
