"""Detects the language of new and edited text, and queues a message's project-language copy."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from crewline.core.database import begin_transaction
from crewline.models.message import Message
from crewline.models.translation import SourceField, SourceKind, TextChange
from crewline.translation.detection import detect_language
from crewline.translation.engines.base import (
    TranslationEngine,
)
from crewline.translation.events import publish_rows
from crewline.translation.results import get_project_language
from crewline.translation.segments import SegmentedText
from crewline.translation.service import delete_translations
from crewline.translation.sources import SourceText, load_source_texts, lock_source_row
from crewline.translation.work_queue import BATCH_SIZES, add_translations


def process_text_changes(engine: TranslationEngine, kind: SourceKind) -> None:
    with begin_transaction() as session:
        changes = session.scalars(
            select(TextChange)
            .where(TextChange.kind == kind)
            .order_by(TextChange.created_at)
            .limit(BATCH_SIZES[kind])
        ).all()
        sources = load_source_texts(session, kind, {change.row_id for change in changes})
    for change in changes:
        row_sources = [source for source in sources.values() if source.row_id == change.row_id]
        language = detect_language(engine, extract_prose(row_sources))
        with begin_transaction() as session:
            if row_sources:
                longest_source = max(row_sources, key=lambda source: len(source.text))
                apply_source_language(session, longest_source, language or longest_source.language)
            session.execute(delete(TextChange).where(TextChange.id == change.id))


def extract_prose(sources: list[SourceText]) -> str:
    return " ".join(
        segment for source in sources for segment in SegmentedText(source).list_segment_texts()
    )


def apply_source_language(session: Session, source: SourceText, language: str) -> None:
    row = lock_source_row(session, source)
    if row is None:
        return
    if language != row.original_language:
        row.original_language = language
        delete_translations(session, row.id)
        publish_rows(session, source.kind, [row.id])
    if isinstance(row, Message) and (project_language := get_project_language(session, row)):
        add_translations(session, source.kind, [(row.id, SourceField.TEXT, project_language)])
