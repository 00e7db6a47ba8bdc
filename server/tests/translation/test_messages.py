import pytest
from pydantic import SecretStr

from tests.translation.helpers import (
    LONG_ENGLISH_TEXT,
    LONG_GERMAN_TEXT,
    Chat,
    count_translations,
    get_display,
    hold_translation_job,
    list_sent_texts,
    load_stored_message,
)


def test_reader_receives_the_original_and_then_the_translation(engine, chat, run_jobs):
    socket = chat.reader.connect_socket()

    chat.send("Good morning")
    run_jobs()

    events = [(name, get_display(row)) for name, row in socket.get_events() if "message." in name]
    assert events == [
        ("message.created", ("Good morning", "pending")),
        ("message.updated", ("Guten Morgen", "translated")),
    ]


def test_sending_does_not_call_the_engine(engine, chat):
    chat.send(LONG_ENGLISH_TEXT)

    assert engine.translate_requests == engine.detect_requests == []


def test_author_sees_the_original(engine, chat, run_jobs):
    chat.send(LONG_ENGLISH_TEXT, author=chat.reader)
    run_jobs()

    assert chat.list_displays() == [(LONG_ENGLISH_TEXT, "none")]


def test_reader_of_the_same_language_sees_no_label(engine, chat, team, run_jobs):
    chat.send("Good morning")
    run_jobs()

    assert chat.list_displays(team.owner) == [("Good morning", "none")]


def test_server_without_an_engine_shows_no_label(chat):
    chat.send("Good morning")

    assert chat.list_displays() == [("Good morning", "none")]


def test_translation_equal_to_the_original_has_no_label(engine, chat, run_jobs):
    chat.send("OK")
    run_jobs()

    assert chat.list_displays() == [("OK", "none")]


@pytest.mark.parametrize(
    "text", ["👍🎉", "https://example.com/docs?page=1", "@Greta", "`npm test`", "14:30"]
)
def test_message_without_prose_has_no_engine_call_and_no_label(engine, chat, run_jobs, text):
    message = chat.send(text)
    run_jobs()

    assert chat.list_displays() == [(message["originalText"], "none")]
    assert engine.translate_requests == engine.detect_requests == []


def test_mention_code_and_url_pass_through_as_placeholders(engine, chat, run_jobs):
    chat.send("@Greta run `make test` on https://example.com/a?b=1&c=2")
    run_jobs()

    expected = f"<@{chat.reader.id}> führe auf https://example.com/a?b=1&c=2 `make test` aus"
    assert chat.list_displays() == [(expected, "translated")]
    assert list_sent_texts(engine) == ["<x0></x0> run <x1></x1> on <x2></x2>"]


def test_html_characters_are_escaped_for_the_engine_only(engine, chat, run_jobs):
    chat.send("Q&A if a < b")
    run_jobs()

    assert list_sent_texts(engine) == ["Q&amp;A if a &lt; b"]
    assert chat.list_displays() == [("F&A falls a < b", "translated")]


def test_api_key_is_sent_to_the_engine(engine, chat, run_jobs, override_settings):
    override_settings(translation_api_key=SecretStr("engine-key"))

    chat.send(LONG_ENGLISH_TEXT)
    run_jobs()

    requests = [*engine.detect_requests, *engine.translate_requests]
    assert [request.api_key for request in requests] == ["engine-key", "engine-key"]


def test_stored_text_is_in_the_project_language(engine, team, run_jobs):
    _, conversation_id = team.add_project("Tienda", language="es")

    message = team.send_message(team.owner, conversation_id, "Good morning")
    run_jobs()

    assert load_stored_message(message).stored_text == "Buenos días"


def test_stored_text_of_a_direct_chat_is_the_original(engine, team, reader, run_jobs):
    body = {"kind": "direct", "memberIds": [reader.id]}
    conversation = team.owner.post("/conversations", json=body).json()

    message = team.send_message(team.owner, conversation["id"], "Good morning")
    run_jobs()

    assert load_stored_message(message).stored_text == "Good morning"


def test_reader_translation_is_made_from_the_original(engine, team, reader, run_jobs):
    _, conversation_id = team.add_project("Tienda", language="es")

    team.send_message(team.owner, conversation_id, "Good morning")
    run_jobs()

    pairs = {(request.source, request.target) for request in engine.translate_requests}
    assert pairs == {("en", "es"), ("en", "de")}


def test_long_text_in_another_language_is_detected(engine, chat, team, run_jobs):
    chat.send(LONG_GERMAN_TEXT)
    run_jobs()

    assert chat.list_displays(team.owner) == [(LONG_ENGLISH_TEXT, "translated")]
    assert chat.list_displays(chat.reader) == [(LONG_GERMAN_TEXT, "none")]


def test_detection_clears_the_pending_label_of_a_native_reader(engine, chat, run_jobs):
    socket = chat.reader.connect_socket()

    chat.send(LONG_GERMAN_TEXT)
    run_jobs()

    assert get_display(socket.get_payloads("message.updated")[-1]) == (LONG_GERMAN_TEXT, "none")


@pytest.mark.parametrize("text", ["ok", "Fix login"])
def test_short_text_is_not_detected(engine, chat, run_jobs, text):
    chat.send(text)
    run_jobs()

    assert engine.detect_requests == []


def test_uncertain_detection_keeps_the_author_language(engine, chat, run_jobs):
    message = chat.send("Dieser lange Satz steht nicht in der Tabelle des Übersetzers", chat.reader)
    run_jobs()

    assert len(engine.detect_requests) == 1
    assert load_stored_message(message).original_language == "de"


def test_history_is_translated_by_page_in_one_request_for_all_readers(engine, team, run_jobs):
    for number in range(30):
        team.send_message(team.owner, team.project_chat_id, f"Step {number}")
    run_jobs()
    readers = [team.add_member("manager", name, read_language="de") for name in ("Anna", "Ben")]
    chat = Chat(team, team.project_chat_id, author=team.owner, reader=readers[0])

    for reader in readers:
        chat.list_displays(reader, limit=10)
    run_jobs()

    assert [sorted(request.q) for request in engine.translate_requests] == [
        [f"Step {number}" for number in range(20, 30)]
    ]
    assert chat.list_displays(limit=1) == [("Schritt 29", "translated")]


def test_cached_translation_enqueues_no_job(engine, chat, run_jobs):
    chat.send("Good morning")
    run_jobs()

    chat.list_displays()

    assert run_jobs() == []


def test_translations_add_one_query_to_a_page(
    engine, chat, run_jobs, record_queries, override_settings
):
    for number in range(5):
        chat.send(f"Step {number}")
    run_jobs()
    with record_queries() as statements_with_engine:
        chat.list_displays()
    override_settings(translation_url=None)

    with record_queries() as statements_without_engine:
        chat.list_displays()

    assert len(statements_with_engine) == len(statements_without_engine) + 1


def test_edit_is_translated_again(engine, chat, run_jobs):
    message = chat.send("Good morning")
    run_jobs()

    chat.edit(message, "Good night")
    run_jobs()

    assert chat.list_displays() == [("Gute Nacht", "translated")]


def test_translation_that_finishes_after_an_edit_is_discarded(engine, chat, run_jobs):
    socket = chat.reader.connect_socket()
    message = chat.send("Good morning")

    with hold_translation_job(engine, run_jobs):
        chat.edit(message, "Good night")
        run_jobs()

    updates = socket.get_payloads("message.updated")
    assert "Guten Morgen" not in [update["displayText"] for update in updates]
    assert (updates[-1]["displayText"], updates[-1]["originalText"]) == ("Gute Nacht", "Good night")


def test_translation_that_finishes_after_a_deletion_is_discarded(engine, chat, run_jobs):
    message = chat.send("Good morning")

    with hold_translation_job(engine, run_jobs):
        chat.author.delete(f"/messages/{message['id']}").raise_for_status()

    assert count_translations() == 0


def test_deleting_a_message_deletes_its_translations(engine, chat, run_jobs):
    message = chat.send("Good morning")
    run_jobs()

    chat.author.delete(f"/messages/{message['id']}").raise_for_status()

    assert count_translations() == 0


def test_inbox_preview_is_translated(engine, chat, run_jobs):
    chat.send("Good morning")
    run_jobs()

    conversation = next(
        row for row in chat.reader.get_items("/conversations") if row["id"] == chat.id
    )

    assert conversation["lastMessage"]["displayText"] == "Guten Morgen"


def test_mention_list_is_translated(engine, chat, run_jobs):
    chat.send("Ask @Greta")
    run_jobs()

    [mention] = chat.reader.get_items("/mentions")

    assert mention["displayText"] == f"<@{chat.reader.id}> fragen"


def test_search_finds_a_message_by_its_translation(engine, chat, run_jobs):
    message = chat.send("Good morning")
    run_jobs()

    results = chat.reader.get_items("/search", q="morgen")

    assert [result["id"] for result in results] == [message["id"]]


def test_new_reading_language_applies_to_the_history(engine, chat, run_jobs):
    chat.send("Good morning")
    run_jobs()

    chat.reader.patch("/me", json={"readLanguage": "es"}).raise_for_status()
    chat.list_displays()
    run_jobs()

    assert chat.list_displays() == [("Buenos días", "translated")]
