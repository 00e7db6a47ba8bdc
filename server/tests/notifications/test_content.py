from datetime import timedelta

import pytest
from fastapi import FastAPI

from crewline.notifications import jobs
from dev.loopback import serve_in_thread
from dev.stand_ins.translation import FakeTranslationEngine
from tests.notifications.steps import list_pushes, send_mention, update_task


@pytest.fixture
def engine(override_settings):
    engine = FakeTranslationEngine()
    engine.phrase_table.add_phrase({"en": "Lunch?", "de": "Mittagessen?"})
    app = FastAPI()
    app.include_router(engine.router)
    with serve_in_thread(app) as url:
        override_settings(translation_url=url)
        yield engine


def get_latest_text(user):
    push = list_pushes(user)[0]
    return push["title"], push["body"]


def set_language(user, language):
    user.patch("/me", json={"readLanguage": language}).raise_for_status()


def test_mention_names_the_author_and_the_task(team, run_deliveries):
    send_mention(team, team.executor, conversation_id=team.create_task()["conversationId"])
    run_deliveries()

    expected_text = ("Mark Mayer mentioned you in “Fix login”", "@Lena Lang please check")
    assert get_latest_text(team.executor) == expected_text


def test_chat_message_has_the_chat_as_its_title(team, run_deliveries):
    team.send_message(team.manager, team.project_chat_id, "Lunch?")
    run_deliveries()

    assert get_latest_text(team.executor) == ("Website", "Mark Mayer: Lunch?")


def test_direct_message_has_the_author_as_its_title(team, run_deliveries):
    direct = {"kind": "direct", "memberIds": [team.executor.id]}
    direct_id = team.manager.post("/conversations", json=direct).json()["id"]

    team.send_message(team.manager, direct_id, "Lunch?")
    run_deliveries()

    assert get_latest_text(team.executor) == ("Mark Mayer", "Lunch?")


def test_message_without_text_counts_its_files(team, run_deliveries):
    files = {"file": ("notes.txt", b"Notes", "text/plain")}
    attachment = team.manager.post("/attachments", files=files).raise_for_status().json()

    team.send_message(team.manager, team.project_chat_id, "", attachmentIds=[attachment["id"]])
    run_deliveries()

    assert get_latest_text(team.executor) == ("Website", "Mark Mayer: Sent a file")


@pytest.mark.parametrize(
    ("language", "expected_body"),
    [
        ("en", "Mark Mayer changed the status to “In progress”"),
        ("de", "Mark Mayer hat den Status auf „In Arbeit“ geändert"),
        ("es", "Mark Mayer ha cambiado el estado a «En curso»"),
        ("uk", "Mark Mayer: статус змінено на «У роботі»"),
        ("fr", "Mark Mayer changed the status to “In progress”"),
    ],
)
def test_text_is_in_the_recipient_language(team, run_deliveries, language, expected_body):
    set_language(team.executor, language)

    update_task(team.manager, team.create_task(team.executor), status="in_progress")
    run_deliveries()

    assert get_latest_text(team.executor) == ("Fix login", expected_body)


def test_message_text_is_translated(team, engine, clock, run_deliveries):
    set_language(team.executor, "de")

    team.send_message(team.manager, team.project_chat_id, "Lunch?")
    run_deliveries()
    clock.shift(timedelta(seconds=1))
    run_deliveries()

    assert get_latest_text(team.executor) == ("Website", "Mark Mayer: Mittagessen?")


def test_original_is_sent_when_the_translation_takes_too_long(team, engine, clock):
    set_language(team.executor, "de")
    team.send_message(team.manager, team.project_chat_id, "Lunch?")

    # The translation job stays in the queue.
    jobs.dispatch_deliveries()
    pushes_while_waiting = list_pushes(team.executor)
    clock.shift(timedelta(seconds=5))
    jobs.dispatch_deliveries()

    assert pushes_while_waiting == []
    assert get_latest_text(team.executor) == ("Website", "Mark Mayer: Lunch?")


def test_pending_translation_delays_no_other_recipient(team, engine):
    set_language(team.executor, "de")
    team.send_message(team.manager, team.project_chat_id, "Lunch?")

    jobs.dispatch_deliveries()

    assert len(list_pushes(team.owner)) == 1


def test_assignment_opens_the_task(team, run_deliveries):
    task = team.create_task(assigneeIds=[team.executor.id])
    run_deliveries()

    assert list_pushes(team.executor)[0]["url"] == f"crewline://tasks/{task['id']}"


def test_comment_opens_the_thread_at_the_message(team, run_deliveries):
    task = team.create_task(team.executor)

    message = team.send_message(team.manager, task["conversationId"])
    run_deliveries()

    expected_url = f"crewline://tasks/{task['id']}?tab=thread&messageId={message['id']}"
    assert list_pushes(team.executor)[0]["url"] == expected_url


def test_reply_opens_its_reply_thread(team, run_deliveries):
    parent = team.send_message(team.executor, team.project_chat_id)

    reply = team.send_message(team.manager, team.project_chat_id, parentId=parent["id"])
    run_deliveries()

    thread_url = f"crewline://conversations/{team.project_chat_id}/replies/{parent['id']}"
    assert list_pushes(team.executor)[0]["url"] == f"{thread_url}?messageId={reply['id']}"
