import json
import re

import pytest
from sqlalchemy import select

from crewline.core.database import begin_transaction
from crewline.models.translation import SourceKind, Translation, TranslationStatus
from crewline.translation.segments import SegmentedText
from dev.seed.demo import seed_empty_database
from dev.seed.translations import list_stored_texts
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
        for kind in SourceKind
        for source in list_stored_texts(demo_session, kind)
        for segment in SegmentedText(source).list_segment_texts()
    }

    assert sorted(segments - PhraseTable().phrases.keys()) == []


def test_demo_starts_with_every_translation_cached(demo_session):
    statuses = set(demo_session.scalars(select(Translation.status)))

    assert statuses - {TranslationStatus.NONE} == {TranslationStatus.TRANSLATED}


def test_each_phrase_has_all_languages():
    assert [phrase for phrase in PHRASES if tuple(sorted(phrase)) != LANGUAGES] == []


def test_each_phrase_has_the_same_placeholders_in_all_languages():
    def count_variants(phrase):
        return len({tuple(sorted(re.findall(r"\{\d+\}", text))) for text in phrase.values()})

    assert [phrase for phrase in PHRASES if count_variants(phrase) != 1] == []
