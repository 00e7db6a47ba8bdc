"""Fills the cache from the phrase table, so that the demo opens already translated."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from crewline.models.translation import SourceKind, TextChange
from crewline.translation.results import store_translation
from crewline.translation.segments import SegmentedText
from crewline.translation.sources import SOURCE_MODELS, SourceText, load_source_texts
from crewline.translation.work_queue import QueuedTranslation, add_translations, needs_translation
from dev.seed.workspace import DemoWorkspace
from dev.stand_ins.phrase_table import LANGUAGES, PhraseTable


def list_stored_texts(session: Session, kind: SourceKind) -> list[SourceText]:
    row_ids = session.scalars(select(SOURCE_MODELS[kind].id)).all()
    return list(load_source_texts(session, kind, row_ids).values())


def translate_from_table(phrase_table: PhraseTable, item: QueuedTranslation) -> str | None:
    text = SegmentedText(item.source)
    translations = {}
    for segment in text.list_segment_texts():
        translation = phrase_table.find_translation(segment, item.source.language, item.language)
        if translation is None:
            return None
        translations[segment] = translation
    return text.assemble(translations)


def seed_translations(session: Session, demo: DemoWorkspace) -> None:
    phrase_table = PhraseTable()
    for kind in SourceKind:
        items = [
            QueuedTranslation(source, language, attempt_count=0)
            for source in list_stored_texts(session, kind)
            for language in LANGUAGES
            if needs_translation(source, language)
        ]
        add_translations(session, kind, [item.key for item in items])
        for item in items:
            if text := translate_from_table(phrase_table, item):
                store_translation(session, item, text)
    session.execute(delete(TextChange))
