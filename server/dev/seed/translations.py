"""Fills the cache from the phrase table, so that the demo opens already translated."""

from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.translation import TextChange, Translation
from crewline.models.wiki import WikiPage
from crewline.translation.results import build_result_values, get_project_language
from crewline.translation.segments import SegmentedText
from crewline.translation.sources import SourceRow, SourceText, list_source_texts
from crewline.translation.work_queue import needs_translation
from dev.seed.workspace import DemoWorkspace
from dev.stand_ins.phrase_table import LANGUAGES, PhraseTable


def list_source_rows(session: Session, workspace_id: UUID) -> list[SourceRow]:
    messages = select(Message).join(Conversation).where(Conversation.workspace_id == workspace_id)
    return [
        *session.scalars(messages),
        *session.scalars(select(Task).where(Task.workspace_id == workspace_id)),
        *session.scalars(select(WikiPage).where(WikiPage.workspace_id == workspace_id)),
    ]


def translate_from_table(phrase_table: PhraseTable, source: SourceText) -> dict[str, str]:
    """Return the text in each other language, or nothing if the table lacks a segment."""
    text = SegmentedText(source)
    phrases = {
        segment: phrase_table.phrases.get((source.language, segment), {})
        for segment in text.list_segment_texts()
    }
    return {
        language: text.assemble({segment: phrase[language] for segment, phrase in phrases.items()})
        for language in LANGUAGES
        if needs_translation(source, language) and all(phrases.values())
    }


def seed_translations(session: Session, demo: DemoWorkspace) -> None:
    phrase_table = PhraseTable()
    rows = list_source_rows(session, demo.actors["nadia"].workspace_id)
    translations = []
    for row in rows:
        for source in list_source_texts(row):
            texts = translate_from_table(phrase_table, source)
            identity = {"kind": source.kind, "row_id": row.id, "field": source.field}
            translations += [
                {**identity, "language": language, **build_result_values(source, text)}
                for language, text in texts.items()
            ]
            if isinstance(row, Message) and (language := get_project_language(session, row)):
                row.stored_text = texts.get(language, source.text)
    session.execute(insert(Translation), translations)
    session.execute(delete(TextChange).where(TextChange.row_id.in_([row.id for row in rows])))
