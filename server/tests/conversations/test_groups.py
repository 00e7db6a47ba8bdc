import pytest

from tests.conversations.chats import create_group, get_conversation, get_inbox_ids, request_group

MANAGEMENT_STATUSES = [
    ("executor", 200),
    ("manager", 200),
    ("other_executor", 403),
    ("owner", 404),
]


@pytest.fixture
def group_id(team):
    """Created by the executor. The owner is not in it."""
    return create_group(team.executor, team.manager, team.other_executor)


def add_member(user, group_id, member):
    return user.post(f"/conversations/{group_id}/members", json={"memberIds": [member.id]})


def remove_member(user, group_id, member):
    return user.delete(f"/conversations/{group_id}/members/{member.id}")


def test_group_holds_its_creator_and_the_chosen_members(team, group_id):
    member_ids = get_conversation(team.manager, group_id)["memberIds"]

    assert set(member_ids) == {team.executor.id, team.manager.id, team.other_executor.id}


@pytest.mark.parametrize("name", [None, "", "   ", "x" * 61, "a\x00b"])
def test_invalid_name_is_a_field_error(team, name):
    assert "name" in request_group(team.manager, team.executor, name=name).json()["fields"]


def test_name_holds_60_characters(team):
    assert request_group(team.manager, team.executor, name="ж" * 60).json()["name"] == "ж" * 60


def test_group_needs_another_member(team):
    response = request_group(team.manager, team.manager)

    assert response.json()["fields"] == {"memberIds": "one_member_required"}


def test_removed_member_cannot_be_added(team, group_id):
    team.owner.delete(f"/members/{team.outsider.id}").raise_for_status()

    response = add_member(team.manager, group_id, team.outsider)

    assert response.json()["code"] == "unknown_chat_member"


@pytest.mark.parametrize(("member_name", "expected_status"), MANAGEMENT_STATUSES)
def test_who_may_rename(team, group_id, member_name, expected_status):
    user = getattr(team, member_name)

    response = user.patch(f"/conversations/{group_id}", json={"name": "Launch"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("member_name", "expected_status"), MANAGEMENT_STATUSES)
def test_who_may_add_a_member(team, group_id, member_name, expected_status):
    response = add_member(getattr(team, member_name), group_id, team.outsider)

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("member_name", "expected_status"),
    [("executor", 204), ("manager", 204), ("other_executor", 403), ("owner", 404)],
)
def test_who_may_remove_a_member(team, group_id, member_name, expected_status):
    add_member(team.manager, group_id, team.outsider)

    response = remove_member(getattr(team, member_name), group_id, team.outsider)

    assert response.status_code == expected_status


def test_project_chat_cannot_be_renamed(team):
    response = team.owner.patch(f"/conversations/{team.project_chat_id}", json={"name": "Launch"})

    assert response.status_code == 403


def test_members_receive_the_new_name(team, group_id):
    socket = team.other_executor.connect_socket()

    team.executor.patch(f"/conversations/{group_id}", json={"name": "Launch"})

    assert [row["title"] for row in socket.get_payloads("conversation.updated")] == ["Launch"]


def test_non_member_receives_no_event(team, group_id):
    socket = team.owner.connect_socket()

    team.executor.patch(f"/conversations/{group_id}", json={"name": "Launch"})

    assert socket.get_events() == []


def test_adding_a_member_again_keeps_their_unread_messages(team, group_id):
    team.send_message(team.manager, group_id)

    add_member(team.manager, group_id, team.other_executor)

    assert get_conversation(team.other_executor, group_id)["unreadCount"] == 1


def test_any_member_may_leave(team, group_id):
    remove_member(team.other_executor, group_id, team.other_executor)

    assert group_id not in get_inbox_ids(team.other_executor)


def test_removed_member_receives_only_the_removal(team, group_id):
    socket = team.other_executor.connect_socket()
    socket.join("conversation", group_id)

    remove_member(team.executor, group_id, team.other_executor)
    team.send_message(team.executor, group_id)

    assert socket.get_events() == [("conversation.removed", {"id": group_id})]


def test_query_count_of_an_event_does_not_grow_with_the_members(team, group_id, record_queries):
    with record_queries() as small_group_statements:
        team.executor.patch(f"/conversations/{group_id}", json={"name": "Small"})
    add_member(team.executor, group_id, team.outsider)
    add_member(team.executor, group_id, team.owner)

    with record_queries() as large_group_statements:
        team.executor.patch(f"/conversations/{group_id}", json={"name": "Large"})

    assert len(large_group_statements) == len(small_group_statements)
