import pytest

from crewline.settings import get_settings
from crewline.translation.work_queue import MAX_ATTEMPT_COUNT
from dev.loopback import find_free_port, wait_until
from dev.processes import WORKER_COMMAND, run_process
from dev.stand_ins.translation import Behavior
from tests.support.job_fixtures import delete_queued_jobs
from tests.translation.helpers import (
    LONG_ENGLISH_TEXT,
    LONG_GERMAN_TEXT,
    advance_time,
    get_display,
    hold_translation_job,
    load_stored_message,
    run_sweep,
)

REQUEST_FAULTS = ["down", "rate_limited", "server_error", "wrong_item_count"]
ALL_FAULTS = [*REQUEST_FAULTS, "lost_placeholders"]


@pytest.mark.parametrize("fault", ALL_FAULTS)
def test_fault_leaves_the_original_with_a_label(engine, chat, run_jobs, fault):
    engine.behavior = Behavior(fault=fault)
    socket = chat.reader.connect_socket()

    chat.send("See https://example.com")
    run_jobs()

    [update] = socket.get_payloads("message.updated")
    assert get_display(update) == ("See https://example.com", "unavailable")


@pytest.mark.parametrize("fault", ALL_FAULTS)
def test_failed_translation_is_retried_later(engine, chat, run_jobs, fault):
    engine.behavior = Behavior(fault=fault)
    chat.send("See https://example.com")
    run_jobs()
    engine.behavior = Behavior()

    with advance_time(minutes=1):
        run_sweep(run_jobs)

    assert chat.list_displays() == [("Siehe https://example.com", "translated")]


@pytest.mark.parametrize("fault", REQUEST_FAULTS)
def test_failed_request_pauses_all_requests(engine, chat, run_jobs, fault):
    engine.behavior = Behavior(fault=fault)

    with advance_time():
        for number in range(5):
            chat.send(f"Step {number}")
            chat.list_displays()
            run_sweep(run_jobs)

    assert len(engine.translate_requests) == 1
    assert {status for _, status in chat.list_displays()} == {"unavailable"}


def test_pause_doubles_with_each_failure(engine, chat, run_jobs):
    engine.behavior = Behavior(fault="rate_limited")
    chat.send("Good morning")
    request_counts = []

    with advance_time() as clock:
        for elapsed_seconds in (0, 14, 1, 29, 1):
            clock.shift(elapsed_seconds)
            run_sweep(run_jobs)
            request_counts.append(len(engine.translate_requests))

    assert request_counts == [1, 1, 2, 2, 3]


def test_unreachable_engine_leaves_the_original(chat, run_jobs, override_settings):
    override_settings(translation_url=f"http://127.0.0.1:{find_free_port()}")

    chat.send("Good morning")
    run_jobs()

    assert chat.list_displays() == [("Good morning", "unavailable")]


def test_engine_slower_than_the_timeout_leaves_the_original(
    engine, chat, run_jobs, override_settings
):
    override_settings(translation_timeout_seconds=0.2)
    engine.behavior = Behavior(delay_seconds=1)

    chat.send("Good morning")
    run_jobs()

    assert chat.list_displays() == [("Good morning", "unavailable")]


def test_messages_sent_during_a_slow_request_form_one_batch(engine, chat, run_jobs):
    chat.send("Good morning")

    with hold_translation_job(engine, run_jobs):
        for number in range(3):
            chat.send(f"Step {number}")
            run_jobs()

    assert [request.q for request in engine.translate_requests] == [
        ["Good morning"],
        ["Step 0", "Step 1", "Step 2"],
    ]


def test_missing_pair_leaves_the_original_without_a_request(engine, chat, run_jobs):
    chat.reader.patch("/me", json={"readLanguage": "ja"}).raise_for_status()

    chat.send("Good morning")
    run_jobs()

    assert chat.list_displays() == [("Good morning", "unavailable")]
    assert engine.translate_requests == []


def test_failed_item_does_not_fail_its_batch(engine, chat, run_jobs):
    chat.send("Not in the table")
    chat.send("Good night")
    delete_queued_jobs()

    chat.list_displays()
    run_jobs()

    assert len(engine.translate_requests) == 1
    assert chat.list_displays() == [
        ("Not in the table", "unavailable"),
        ("Gute Nacht", "translated"),
    ]


def test_repeatedly_failed_texts_are_sent_alone(engine, chat, run_jobs):
    engine.behavior = Behavior(fault="server_error")
    chat.send("Good morning")
    chat.send("Good night")

    for hours in range(5):
        with advance_time(hours=hours):
            run_sweep(run_jobs)

    assert len(engine.translate_requests[-1].q) == 1


def test_retries_end_while_nobody_reads(engine, chat, run_jobs):
    chat.send("Not in the table")

    for hours in range(MAX_ATTEMPT_COUNT + 2):
        with advance_time(hours=hours):
            run_sweep(run_jobs)

    assert len(engine.translate_requests) == MAX_ATTEMPT_COUNT


def test_reading_retries_after_the_last_attempt(engine, chat, run_jobs):
    chat.send("Added later")
    for hours in range(MAX_ATTEMPT_COUNT):
        with advance_time(hours=hours):
            run_sweep(run_jobs)
    engine.phrase_table.add_phrase({"en": "Added later", "de": "Später ergänzt"})

    with advance_time(days=1):
        chat.list_displays()
        run_jobs()

    assert chat.list_displays() == [("Später ergänzt", "translated")]


def test_detection_waits_for_the_engine_to_return(engine, chat, run_jobs):
    engine.behavior = Behavior(fault="down")
    message = chat.send(LONG_GERMAN_TEXT)
    run_jobs()
    engine.behavior = Behavior()

    with advance_time(minutes=1):
        run_sweep(run_jobs)

    assert load_stored_message(message).stored_text == LONG_ENGLISH_TEXT


def test_sweep_writes_the_stored_text_after_a_lost_job(engine, chat, run_jobs):
    message = chat.send("Guten Morgen", author=chat.reader)
    delete_queued_jobs()

    run_sweep(run_jobs)

    assert load_stored_message(message).stored_text == "Good morning"


def test_reading_recovers_a_lost_job(engine, chat, run_jobs):
    chat.send("Good morning")
    delete_queued_jobs()

    chat.list_displays()
    run_jobs()

    assert chat.list_displays() == [("Guten Morgen", "translated")]


@pytest.mark.integration
def test_sweep_resumes_the_work_of_a_killed_worker(engine, chat, run_jobs, tmp_path):
    engine.is_answering = False
    chat.send("Good morning")
    environment = {"TRANSLATION_URL": get_settings().translation_url}
    with run_process(WORKER_COMMAND, environment, tmp_path / "worker.log"):
        wait_until(lambda: engine.translate_requests, timeout_seconds=120)
    engine.is_answering = True

    def is_translated_after_sweep():
        run_sweep(run_jobs)
        return chat.list_displays() == [("Guten Morgen", "translated")]

    assert wait_until(is_translated_after_sweep)
