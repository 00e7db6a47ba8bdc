import pytest

from tests.conversations.chats import (
    create_group,
    get_conversation,
    get_inbox_ids,
    request_direct_chat,
    request_group,
)


def change_role(team, member, role):
    team.owner.patch(f"/members/{member.id}", json={"role": role}).raise_for_status()


def test_client_is_not_in_the_project_chat(team):
    assert team.client.get(f"/conversations/{team.project_chat_id}").status_code == 404


def test_inbox_holds_only_the_clients_own_tasks(team):
    own_task = team.create_task(assigneeIds=[team.client.id])
    team.create_task(assigneeIds=[team.other_client.id])

    assert get_inbox_ids(team.client) == [own_task["conversationId"]]


@pytest.mark.parametrize(
    ("member_name", "expected_status"),
    [("owner", 201), ("manager", 201), ("executor", 201), ("other_executor", 422)],
)
def test_client_starts_chats_with_the_staff_they_see(team, member_name, expected_status):
    team.create_task(assigneeIds=[team.client.id, team.executor.id])

    response = request_direct_chat(team.client, getattr(team, member_name))

    assert response.status_code == expected_status


def test_client_cannot_start_a_chat_with_a_client_on_the_same_task(team):
    team.create_task(assigneeIds=[team.client.id, team.other_client.id])

    assert request_direct_chat(team.client, team.other_client).status_code == 403


def test_client_cannot_create_a_group(team):
    assert request_group(team.client, team.manager).status_code == 403


@pytest.mark.parametrize(
    ("member_name", "expected_status"), [("owner", 201), ("manager", 201), ("executor", 403)]
)
def test_who_may_create_a_group_with_a_client(team, member_name, expected_status):
    assert request_group(getattr(team, member_name), team.client).status_code == expected_status


def test_executor_cannot_add_a_client_to_their_own_group(team):
    path = f"/conversations/{create_group(team.executor, team.manager)}/members"

    assert team.executor.post(path, json={"memberIds": [team.client.id]}).status_code == 403


@pytest.mark.parametrize(("member_name", "expected"), [("client", True), ("executor", False)])
def test_staff_see_whether_a_client_reads_a_group(team, member_name, expected):
    group_id = create_group(team.manager, getattr(team, member_name))

    assert get_conversation(team.manager, group_id)["isVisibleToClient"] is expected


@pytest.mark.parametrize(("member_name", "expected"), [("client", True), ("executor", False)])
def test_staff_see_whether_a_client_reads_a_thread(team, member_name, expected):
    task = team.create_task(assigneeIds=[getattr(team, member_name).id])

    assert get_conversation(team.owner, task["conversationId"])["isVisibleToClient"] is expected


def test_thread_stays_marked_after_its_client_unfollows(team):
    task = team.create_task(team.client)

    team.client.delete(f"/tasks/{task['id']}/follow").raise_for_status()

    assert get_conversation(team.manager, task["conversationId"])["isVisibleToClient"] is True


def test_unassigned_client_loses_the_thread_and_its_badge(team):
    task = team.create_task(assigneeIds=[team.client.id])
    team.send_message(team.manager, task["conversationId"])

    team.manager.patch(f"/tasks/{task['id']}", json={"assigneeIds": []})

    assert get_inbox_ids(team.client) == []
    assert team.client.get("/conversations/unread").json() == {"conversationIds": []}


def test_member_demoted_to_client_leaves_groups_and_project_chats(team):
    create_group(team.manager, team.executor)

    change_role(team, team.executor, "client")

    assert get_inbox_ids(team.executor) == []


def test_group_learns_that_a_demoted_member_left(team):
    group_id = create_group(team.manager, team.executor)
    socket = team.manager.connect_socket()

    change_role(team, team.executor, "client")

    rows = {row["id"]: row for row in socket.get_payloads("conversation.updated")}
    assert rows[group_id]["memberIds"] == [team.manager.id]


def test_client_keeps_their_groups_after_leaving_a_project(team):
    group_id = create_group(team.manager, team.client)

    team.manager.delete(f"/projects/{team.project_id}/members/{team.client.id}").raise_for_status()

    assert get_inbox_ids(team.client) == [group_id]


def test_client_promoted_to_executor_joins_the_project_chat(team):
    change_role(team, team.client, "executor")

    assert get_inbox_ids(team.client) == [team.project_chat_id]
