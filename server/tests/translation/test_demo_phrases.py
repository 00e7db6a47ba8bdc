import json
import re

import pytest
from sqlalchemy import select

from crewline.core.database import begin_transaction
from crewline.models.task import Task
from crewline.models.translation import SourceField, Translation
from crewline.models.workspace import Workspace
from crewline.translation.segments import SegmentedText
from crewline.translation.sources import list_source_texts
from dev.seed.demo import seed_empty_database
from dev.seed.translations import list_source_rows
from dev.stand_ins.phrase_table import LANGUAGES, PHRASES_PATH, PhraseTable

PHRASES = json.loads(PHRASES_PATH.read_text(encoding="utf-8"))


@pytest.fixture
def demo_session():
    seed_empty_database()
    with begin_transaction() as session:
        yield session


def test_table_holds_every_text_of_the_demo(demo_session):
    segments = {
        (source.language, segment)
        for row in list_source_rows(demo_session, demo_session.scalar(select(Workspace.id)))
        for source in list_source_texts(row)
        for segment in SegmentedText(source).list_segment_texts()
    }

    assert sorted(segments - PhraseTable().phrases.keys()) == []


def test_demo_starts_with_its_translations_cached(demo_session):
    task_id = demo_session.scalar(select(Task.id).where(Task.title == "Fix login"))

    translation = demo_session.get_one(Translation, (task_id, SourceField.TITLE, "de"))

    assert translation.text == "Anmeldung reparieren"


def test_each_phrase_has_all_languages():
    assert [phrase for phrase in PHRASES if tuple(sorted(phrase)) != LANGUAGES] == []


def test_each_phrase_has_the_same_placeholders_in_all_languages():
    def count_variants(phrase):
        return len({tuple(sorted(re.findall(r"\{\d+\}", text))) for text in phrase.values()})

    assert [phrase for phrase in PHRASES if count_variants(phrase) != 1] == []
