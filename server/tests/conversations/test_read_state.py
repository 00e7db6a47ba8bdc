import pytest

from tests.conversations.chats import create_group, get_conversation, mark_read, update_settings


@pytest.fixture
def chat_id(team):
    """The project chat, with three messages that the executor has not read."""
    for _ in range(3):
        team.send_message(team.manager, team.project_chat_id)
    return team.project_chat_id


def get_unread_count(user, conversation_id):
    return get_conversation(user, conversation_id)["unreadCount"]


def get_unread_ids(user):
    return user.get("/conversations/unread").json()["conversationIds"]


def test_messages_of_others_are_unread(team, chat_id):
    assert get_unread_count(team.executor, chat_id) == 3


def test_own_messages_are_not_unread(team, chat_id):
    assert get_unread_count(team.manager, chat_id) == 0


def test_replies_are_unread(team):
    parent = team.send_message(team.executor, team.project_chat_id)

    team.send_message(team.manager, team.project_chat_id, parentId=parent["id"])

    assert get_unread_count(team.executor, team.project_chat_id) == 1


def test_replies_deleted_before_reading_are_not_unread(team):
    parent = team.send_message(team.executor, team.project_chat_id)
    for _ in range(2):
        reply = team.send_message(team.manager, team.project_chat_id, parentId=parent["id"])
        team.manager.delete(f"/messages/{reply['id']}")

    assert get_unread_count(team.executor, team.project_chat_id) == 0


def test_activity_entries_are_not_unread(team):
    task = team.create_task(assigneeIds=[team.executor.id])

    team.manager.patch(f"/tasks/{task['id']}", json={"status": "in_progress"})

    assert get_unread_count(team.executor, task["conversationId"]) == 0


def test_count_stops_at_100(team):
    for _ in range(101):
        team.send_message(team.manager, team.project_chat_id)

    assert get_unread_count(team.executor, team.project_chat_id) == 100


def test_reading_leaves_the_later_messages_unread(team, chat_id):
    assert mark_read(team.executor, chat_id, 2).json()["unreadCount"] == 1


def test_position_never_moves_back(team, chat_id):
    mark_read(team.executor, chat_id, 3)

    assert mark_read(team.executor, chat_id, 1).json()["lastReadSequenceNumber"] == 3


def test_position_never_passes_the_last_message(team, chat_id):
    assert mark_read(team.executor, chat_id, 999).json()["lastReadSequenceNumber"] == 3


@pytest.mark.parametrize("sequence_number", [-1, 2**31, "last"])
def test_invalid_position_is_refused(team, sequence_number):
    assert mark_read(team.executor, team.project_chat_id, sequence_number).status_code == 422


def test_position_starts_at_joining(team):
    group_id = create_group(team.manager, team.owner)
    team.send_message(team.manager, group_id)

    team.manager.post(f"/conversations/{group_id}/members", json={"memberIds": [team.executor.id]})

    assert get_unread_count(team.executor, group_id) == 0


def test_reading_a_thread_does_not_follow_it(team):
    thread_id = team.create_task()["conversationId"]
    team.send_message(team.manager, thread_id)

    assert mark_read(team.executor, thread_id, 1).json()["isMember"] is False


def test_reading_reaches_the_users_other_devices(team, chat_id):
    socket = team.executor.connect_socket()

    mark_read(team.executor, chat_id, 3)

    assert [row["unreadCount"] for row in socket.get_payloads("conversation.updated")] == [0]


def test_reading_sends_no_event_to_other_members(team, chat_id):
    socket = team.manager.connect_socket()

    mark_read(team.executor, chat_id, 3)

    assert socket.get_events() == []


def test_unread_list_names_a_conversation_with_unread_messages(team, chat_id):
    assert get_unread_ids(team.executor) == [chat_id]


def test_unread_list_omits_a_read_conversation(team, chat_id):
    mark_read(team.executor, chat_id, 3)

    assert get_unread_ids(team.executor) == []


def test_unread_list_omits_a_muted_conversation(team, chat_id):
    update_settings(team.executor, chat_id, isMuted=True)

    assert get_unread_ids(team.executor) == []
