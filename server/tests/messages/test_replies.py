from uuid import uuid4

import pytest


@pytest.fixture
def parent(chat):
    return chat.send("Which font?")


def test_parent_summarizes_its_replies(team, chat, parent):
    chat.send(parentId=parent["id"])
    last_reply = chat.send(author=team.manager, parentId=parent["id"])

    summary = chat.get_message(parent)

    assert summary["replyCount"] == 2
    assert summary["replyAuthorIds"] == [team.manager.id, team.executor.id]
    assert summary["lastReplySequenceNumber"] == last_reply["sequenceNumber"]


def test_thread_lists_its_replies_newest_first(team, chat, parent):
    replies = chat.send_many(2, parentId=parent["id"])

    assert team.manager.get_items(f"/messages/{parent['id']}/replies") == replies[::-1]


def test_history_leaves_replies_out(chat, parent):
    chat.send(parentId=parent["id"])

    assert [message["id"] for message in chat.get_page()["items"]] == [parent["id"]]


def test_reply_to_a_reply_is_refused(team, chat, parent):
    reply = chat.send(parentId=parent["id"])

    response = team.executor.post(chat.path, json={"text": "Hello", "parentId": reply["id"]})

    assert response.json()["fields"] == {"parentId": "nested_reply"}


def test_parent_of_another_conversation_is_refused_like_a_missing_one(team, thread, parent):
    foreign = team.client.post(thread.path, json={"text": "Hello", "parentId": parent["id"]})
    missing = team.client.post(thread.path, json={"text": "Hello", "parentId": str(uuid4())})

    assert foreign.json()["fields"] == {"parentId": "invalid_parent"}
    assert foreign.json() == missing.json()


def test_deleted_parent_keeps_its_replies(team, chat, parent):
    reply = chat.send(parentId=parent["id"])

    team.executor.delete(f"/messages/{parent['id']}")

    assert chat.get_message(parent)["replyCount"] == 1
    assert team.manager.get_items(f"/messages/{parent['id']}/replies") == [reply]


def test_deleted_reply_leaves_the_summary(team, chat, parent):
    reply = chat.send(parentId=parent["id"])

    team.executor.delete(f"/messages/{reply['id']}")

    summary = chat.get_message(parent)
    assert (summary["replyCount"], summary["lastReplySequenceNumber"]) == (0, None)


def test_replies_deleted_before_being_read_are_not_unread(team, chat):
    parent = chat.send(author=team.manager)

    for reply in chat.send_many(2, parentId=parent["id"]):
        team.executor.delete(f"/messages/{reply['id']}")

    assert chat.get_row(team.manager)["unreadCount"] == 0
