import pytest


def open_conversation(member, conversation):
    socket = member.connect_socket()
    socket.join("conversation", conversation.id)
    return socket


def test_member_receives_a_message_as_rest_returns_it(team, chat):
    socket = team.manager.connect_socket()

    message = chat.send()

    assert socket.get_payloads("message.created") == [chat.get_message(message)]


def test_viewer_who_does_not_follow_receives_messages_in_the_open_thread(team, thread):
    socket = open_conversation(team.other_executor, thread)

    thread.send()

    assert len(socket.get_payloads("message.created")) == 1


def test_viewer_who_does_not_follow_receives_no_message_elsewhere(team, thread):
    socket = team.other_executor.connect_socket()

    thread.send()

    assert socket.get_payloads("message.created") == []


@pytest.mark.parametrize("member_name", ["other_client", "outsider"])
def test_member_without_access_receives_nothing(team, thread, member_name):
    socket = open_conversation(getattr(team, member_name), thread)

    path = f"/messages/{thread.send()['id']}"
    team.executor.put(f"{path}/reactions/👍")
    team.executor.patch(path, json={"text": "Edited"})
    team.executor.delete(path)

    assert socket.get_events() == []


def test_unassigned_client_receives_nothing_in_a_room_joined_earlier(team, client_task, thread):
    socket = open_conversation(team.client, thread)
    team.manager.patch(f"/tasks/{client_task['id']}", json={"assigneeIds": []})
    socket.clear()

    thread.send("@Carla hello")

    assert socket.get_events() == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_change_is_published(team, chat, method):
    message = chat.send()
    socket = team.manager.connect_socket()

    team.executor.request(method, f"/messages/{message['id']}", json={"text": "Edited"})

    assert socket.get_payloads("message.updated") == [chat.get_message(message)]


def test_reply_publishes_its_parent(team, chat):
    parent = chat.send()
    socket = team.manager.connect_socket()

    chat.send(parentId=parent["id"])

    assert socket.get_payloads("message.updated") == [chat.get_message(parent)]


def test_reaction_change_carries_all_reactions(team, chat):
    message = chat.send()
    socket = team.manager.connect_socket()

    response = team.owner.put(f"/messages/{message['id']}/reactions/👍")

    [change] = socket.get_payloads("reaction.changed")
    assert change["reactions"] == response.json()["reactions"]


def test_typing_reaches_the_others_in_the_open_conversation(team, chat):
    typist, reader = open_conversation(team.executor, chat), open_conversation(team.manager, chat)

    typist.call("typing.start", {"conversationId": chat.id})

    expected = {"conversationId": chat.id, "parentId": None, "userId": team.executor.id}
    assert reader.get_payloads("typing.started") == [expected]
    assert typist.get_payloads("typing.started") == []


def test_typing_of_an_outsider_is_refused(team, chat):
    reader = open_conversation(team.manager, chat)

    result = team.outsider.connect_socket().call("typing.start", {"conversationId": chat.id})

    assert result == {"ok": False}
    assert reader.get_events() == []
