from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest


def test_sent_message_is_in_the_history(chat):
    message = chat.send("  Ready for review  ")

    assert message["originalText"] == "Ready for review"
    assert chat.get_page()["items"] == [message]


def test_text_of_the_maximum_length_is_accepted(chat):
    assert len(chat.send("я" * 10_000)["originalText"]) == 10_000


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("", "empty_message"),
        (" \n ", "empty_message"),
        ("x" * 10_001, "string_too_long"),
        ("a\x00b", "invalid_characters"),
    ],
    ids=["empty", "blank", "too long", "NUL"],
)
def test_invalid_text_is_refused(team, chat, text, expected_code):
    response = team.executor.post(chat.path, json={"text": text})

    assert response.status_code == 422
    assert response.json()["fields"] == {"text": expected_code}


@pytest.mark.parametrize("member_name", ["outsider", "client"])
def test_member_without_access_cannot_send(team, chat, member_name):
    response = getattr(team, member_name).post(chat.path, json={"text": "Hello"})

    assert response.status_code == 404


def test_owner_of_another_workspace_cannot_send(other_team, chat):
    assert other_team.owner.post(chat.path, json={"text": "Hello"}).status_code == 404


def test_archived_project_refuses_a_message(team, chat):
    chat.archive_project()

    response = team.executor.post(chat.path, json={"text": "Hello"})

    assert (response.status_code, response.json()["code"]) == (409, "project_archived")


def test_repeated_request_returns_the_same_row(chat):
    first = chat.send("Hello @Mark", id=str(uuid4()))

    second = chat.send("Hello @Mark", id=first["id"])

    assert chat.get_page()["items"] == [first] == [second]


def test_repeated_request_publishes_one_event(team, chat):
    socket = team.manager.connect_socket()

    chat.send(id=chat.send()["id"])

    assert len(socket.get_payloads("message.created")) == 1


def test_concurrent_repeated_requests_create_one_row(chat):
    message_id = str(uuid4())

    with ThreadPoolExecutor(5) as executor:
        list(executor.map(lambda _: chat.send(id=message_id), range(5)))

    assert len(chat.get_page()["items"]) == 1


def test_another_author_cannot_reuse_an_id(team, chat):
    message = chat.send("Secret")

    response = team.manager.post(chat.path, json={"id": message["id"], "text": "Secret"})

    assert response.status_code == 409
    assert "Secret" not in response.text


def test_id_cannot_be_reused_for_another_text(team, chat):
    body = {"id": chat.send("First")["id"], "text": "Second"}

    assert team.executor.post(chat.path, json=body).status_code == 409


def test_id_cannot_be_reused_in_another_conversation(team, chat, thread):
    body = {"id": chat.send("Hello")["id"], "text": "Hello"}

    assert team.executor.post(thread.path, json=body).status_code == 409


def test_twenty_concurrent_senders_get_gapless_unique_sequence_numbers(team, chat):
    senders = [team.add_member("manager", f"Sender {index}") for index in range(20)]

    with ThreadPoolExecutor(20) as executor:
        messages = list(executor.map(lambda sender: chat.send(author=sender), senders * 2))

    assert sorted(message["sequenceNumber"] for message in messages) == list(range(1, 41))


def test_commenter_follows_the_task(team, thread):
    thread.send(author=team.executor)

    assert thread.get_row(team.executor)["isMember"]


def test_comment_count_excludes_deleted_messages(team, client_task, thread):
    _, deleted = thread.send_many(2)

    team.executor.delete(f"/messages/{deleted['id']}")

    assert team.manager.get(f"/tasks/{client_task['id']}").json()["commentCount"] == 1


def test_query_count_does_not_depend_on_the_member_count(team, chat, record_queries):
    with record_queries() as small_chat_statements:
        chat.send()
    for index in range(10):
        team.add_member("manager", f"Manager {index}")

    with record_queries() as large_chat_statements:
        chat.send()

    assert len(large_chat_statements) == len(small_chat_statements)
