import pytest

from tests.workspaces.steps import get_error


def get_member_path(team, member):
    return f"/projects/{team.project_id}/members/{member.id}"


def test_manager_adds_a_member(team):
    project = team.manager.put(get_member_path(team, team.outsider)).json()

    assert team.outsider.id in project["memberIds"]


def test_added_member_gets_the_project_chat(team):
    team.manager.put(get_member_path(team, team.outsider))

    inbox = team.outsider.get_items("/conversations")
    assert [item["id"] for item in inbox] == [team.project_chat_id]


def test_added_member_receives_the_project(team):
    socket = team.outsider.connect_socket()

    team.manager.put(get_member_path(team, team.outsider))

    assert [item["id"] for item in socket.get_payloads("project.updated")] == [team.project_id]


def test_adding_a_member_again_changes_nothing(team):
    expected = team.manager.get(f"/projects/{team.project_id}").json()

    assert team.manager.put(get_member_path(team, team.executor)).json() == expected


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
@pytest.mark.parametrize(
    ("person", "expected_status"),
    [("owner", 200), ("manager", 200), ("executor", 403), ("client", 403), ("outsider", 404)],
)
def test_only_owners_and_managers_manage_members(team, method, person, expected_status):
    response = getattr(team, person).request(method, get_member_path(team, team.other_executor))

    assert response.status_code == expected_status


def test_member_of_another_workspace_cannot_be_added(team, other_team):
    assert team.owner.put(get_member_path(team, other_team.executor)).status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_archived_project_refuses_member_changes(team, method):
    team.owner.patch(f"/projects/{team.project_id}", json={"archived": True})

    response = team.owner.request(method, get_member_path(team, team.executor))

    assert get_error(response) == (409, "project_archived")


def test_manager_cannot_be_removed_from_a_project(team):
    response = team.owner.delete(get_member_path(team, team.manager))

    assert get_error(response) == (409, "in_every_project")


def test_leaving_hides_a_task_that_the_member_created(team):
    task = team.create_task(team.executor)

    team.manager.delete(get_member_path(team, team.executor))

    assert team.executor.get(f"/tasks/{task['id']}").status_code == 404


def test_leaving_clears_assignments(team):
    task = team.create_task(assigneeIds=[team.executor.id, team.other_executor.id])

    team.manager.delete(get_member_path(team, team.executor))

    assert team.manager.get(f"/tasks/{task['id']}").json()["assigneeIds"] == [
        team.other_executor.id
    ]


def test_leaving_keeps_assignments_in_other_projects(team):
    project_id, _ = team.add_project("Brand", members=[team.executor])
    task = team.create_task(projectId=project_id, assigneeIds=[team.executor.id])

    team.manager.delete(get_member_path(team, team.executor))

    assert team.manager.get(f"/tasks/{task['id']}").json()["assigneeIds"] == [team.executor.id]


def test_follows_do_not_return_after_rejoining(team):
    team.create_task(team.executor)
    team.manager.delete(get_member_path(team, team.executor))

    team.manager.put(get_member_path(team, team.executor))

    assert team.executor.get_items("/conversations", filter="tasks") == []


def test_leaving_removes_the_project_from_the_open_app(team):
    socket = team.executor.connect_socket()

    team.manager.delete(get_member_path(team, team.executor))

    assert socket.get_payloads("project.removed") == [{"id": team.project_id}]


def test_joined_room_is_silent_after_leaving(team):
    socket = team.executor.connect_socket()
    socket.join("project", team.project_id)
    team.manager.delete(get_member_path(team, team.executor))
    socket.clear()

    team.create_task()

    assert socket.get_events() == []
