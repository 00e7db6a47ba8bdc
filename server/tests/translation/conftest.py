import pytest
from fastapi import FastAPI

from dev.loopback import serve_in_thread
from dev.stand_ins.translation import FakeTranslationEngine
from tests.translation.helpers import PHRASES, Chat


@pytest.fixture
def engine(override_settings):
    fake_engine = FakeTranslationEngine()
    for phrase in PHRASES:
        fake_engine.phrase_table.add_phrase(phrase)
    app = FastAPI()
    app.include_router(fake_engine.router)
    with serve_in_thread(app) as url:
        override_settings(translation_url=url)
        yield fake_engine


@pytest.fixture
def reader(team):
    return team.add_member("manager", "Greta Graf", read_language="de")


@pytest.fixture
def chat(team, reader):
    """The chat of an English project, in which an English author writes to a German reader."""
    _, conversation_id = team.add_project("Relaunch", members=[team.executor])
    return Chat(team, conversation_id, author=team.executor, reader=reader)
