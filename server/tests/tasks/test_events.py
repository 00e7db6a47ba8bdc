import pytest

from tests.tasks.task_requests import get_task, patch_task


def open_board(team, member):
    socket = member.connect_socket()
    socket.join("project", team.project_id)
    return socket


def use_task(team, task):
    patch_task(team.manager, task, title="Fix sign-in", status="in_progress").raise_for_status()
    team.send_message(team.manager, task["conversationId"])
    team.manager.delete(f"/tasks/{task['id']}").raise_for_status()


@pytest.mark.parametrize("member_name", ["owner", "executor", "other_executor", "client"])
def test_new_task_reaches_an_open_board_as_rest_returns_it(team, member_name):
    member = getattr(team, member_name)
    socket = open_board(team, member)

    task = team.create_task(assigneeIds=[team.executor.id, team.client.id])

    assert socket.get_payloads("task.updated") == [get_task(member, task)]


def test_change_reaches_an_open_task(team):
    task = team.create_task()
    socket = team.executor.connect_socket()
    socket.join("conversation", task["conversationId"])

    patch_task(team.manager, task, priority="urgent")

    assert [row["priority"] for row in socket.get_payloads("task.updated")] == ["urgent"]


def test_unassignment_reaches_an_executor_who_neither_follows_nor_joined_a_room(team):
    task = team.create_task(assigneeIds=[team.executor.id])
    team.executor.delete(f"/tasks/{task['id']}/follow")
    socket = team.executor.connect_socket()

    patch_task(team.manager, task, assigneeIds=[])

    assert socket.get_payloads("task.updated")[-1]["assigneeIds"] == []


@pytest.mark.parametrize("member_name", ["other_client", "outsider"])
def test_member_receives_nothing_about_a_hidden_task(team, member_name):
    socket = open_board(team, getattr(team, member_name))

    use_task(team, team.create_task(assigneeIds=[team.client.id]))

    assert socket.get_events() == []


def test_other_workspace_receives_nothing(team, other_team):
    socket = open_board(team, other_team.owner)

    use_task(team, team.create_task())

    assert socket.get_events() == []


def test_unassigned_client_receives_one_removal_and_then_nothing(team):
    task = team.create_task(assigneeIds=[team.client.id])
    socket = open_board(team, team.client)
    socket.join("conversation", task["conversationId"])
    socket.clear()

    patch_task(team.manager, task, assigneeIds=[])
    use_task(team, task)

    removal = {name: task[name] for name in ("id", "conversationId", "projectId")}
    assert socket.get_events() == [("task.removed", removal)]


def test_deletion_reaches_every_viewer(team):
    task = team.create_task()
    socket = team.executor.connect_socket()

    team.manager.delete(f"/tasks/{task['id']}")

    assert [row["id"] for row in socket.get_payloads("task.removed")] == [task["id"]]


def test_comment_count_reaches_an_open_board(team):
    task = team.create_task()
    socket = open_board(team, team.executor)

    team.send_message(team.manager, task["conversationId"])

    assert socket.get_payloads("task.thread_updated") == [
        {"id": task["id"], "commentCount": 1, "isFollowing": False}
    ]


def test_query_count_does_not_grow_with_the_viewers(team, record_queries):
    def count_queries():
        task = team.create_task(assigneeIds=[team.executor.id])
        with record_queries() as statements:
            patch_task(team.manager, task, status="in_progress")
        return len(statements)

    expected_count = count_queries()
    for index in range(5):
        team.add_member("manager", f"Manager {index}")

    assert count_queries() == expected_count


def test_source_message_reaches_only_its_readers(team):
    body = {"kind": "direct", "memberIds": [team.executor.id]}
    chat = team.manager.post("/conversations", json=body).json()
    message = team.send_message(team.manager, chat["id"])
    sockets = [open_board(team, member) for member in (team.executor, team.other_executor)]

    team.create_task(sourceMessageId=message["id"])

    source_messages = [
        socket.get_payloads("task.updated")[0]["sourceMessage"] for socket in sockets
    ]
    assert source_messages == [{"id": message["id"], "conversationId": chat["id"]}, None]
