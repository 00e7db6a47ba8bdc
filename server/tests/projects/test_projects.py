import pytest

from tests.workspaces.steps import get_error


def create_project(user, **fields):
    return user.post("/projects", json={"name": "Brand", "language": "de", **fields})


def update_project(team, user, **fields):
    return user.patch(f"/projects/{team.project_id}", json=fields)


def get_project(team, user):
    return user.get(f"/projects/{team.project_id}").json()


def test_owner_creates_a_project(team):
    project = create_project(team.owner, name=" Brand ").json()

    assert (project["name"], project["language"], project["archived"]) == ("Brand", "de", False)


def test_new_project_holds_only_owners_and_managers(team):
    project = create_project(team.owner).json()

    assert set(project["memberIds"]) == {team.owner.id, team.manager.id}


def test_new_project_has_a_chat_in_the_managers_inbox(team):
    project = create_project(team.owner).json()

    inbox_ids = [item["id"] for item in team.manager.get_items("/conversations")]
    assert project["conversationId"] in inbox_ids


@pytest.mark.parametrize("person", ["manager", "executor", "client"])
def test_only_an_owner_creates_a_project(team, person):
    assert create_project(getattr(team, person)).status_code == 403


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("name", "   "), ("name", "x" * 81), ("name", "a\x00"), ("language", "German")],
)
def test_invalid_field_is_named(team, field_name, value):
    response = create_project(team.owner, **{field_name: value})

    assert list(response.json()["fields"]) == [field_name]


@pytest.mark.parametrize(
    ("person", "expected_count"),
    [("owner", 1), ("manager", 1), ("executor", 1), ("client", 1), ("outsider", 0)],
)
def test_list_holds_the_projects_of_the_viewer(team, other_team, person, expected_count):
    assert len(getattr(team, person).get_items("/projects")) == expected_count


def test_list_is_paged_by_name(team):
    team.add_project("Archive")
    first_page = team.owner.get("/projects", params={"limit": 1}).json()

    second_page = team.owner.get_items("/projects", cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"] + second_page] == ["Archive", "Website"]


def test_list_uses_a_fixed_number_of_queries(team, record_queries):
    for index in range(5):
        team.add_project(f"Project {index}", members=[team.executor])

    with record_queries() as statements:
        team.executor.get_items("/projects")

    assert len(statements) == 3


def test_project_of_another_workspace_is_not_found(team, other_team):
    assert update_project(team, other_team.owner, name="Taken").status_code == 404


def test_client_gets_no_project_chat(team):
    assert get_project(team, team.client)["conversationId"] is None


def test_client_sees_only_managing_members_and_people_on_own_tasks(team):
    team.create_task(assigneeIds=[team.client.id, team.executor.id])
    team.create_task(assigneeIds=[team.other_client.id, team.other_executor.id])

    member_ids = get_project(team, team.client)["memberIds"]

    assert set(member_ids) == {team.owner.id, team.manager.id, team.executor.id, team.client.id}


def test_event_carries_the_project_as_each_viewer_reads_it(team):
    socket = team.client.connect_socket()

    update_project(team, team.owner, name="Shop")

    assert socket.get_payloads("project.updated") == [get_project(team, team.client)]


def test_outsider_receives_no_project_event(team):
    socket = team.outsider.connect_socket()

    update_project(team, team.owner, name="Shop")

    assert socket.get_events() == []


@pytest.mark.parametrize("change", [{"name": "Shop"}, {"language": "uk"}, {"archived": True}])
def test_owner_changes_one_setting(team, change):
    expected = get_project(team, team.client) | change

    update_project(team, team.owner, **change)

    project = get_project(team, team.client)
    settings = ("name", "language", "archived")
    assert [project[name] for name in settings] == [expected[name] for name in settings]


@pytest.mark.parametrize("change", [{"name": "Shop"}, {"language": "uk"}, {"archived": True}])
def test_manager_changes_no_setting(team, change):
    assert update_project(team, team.manager, **change).status_code == 403


def test_archived_project_refuses_a_new_name(team):
    update_project(team, team.owner, archived=True)

    assert get_error(update_project(team, team.owner, name="Shop")) == (409, "project_archived")


def test_restored_project_accepts_tasks_again(team):
    update_project(team, team.owner, archived=True)

    update_project(team, team.owner, archived=False)

    assert team.create_task()["projectId"] == team.project_id


def test_archiving_makes_open_apps_refetch(team):
    socket = team.executor.connect_socket()

    update_project(team, team.owner, archived=True)

    assert socket.get_payloads("resync.required") == [{}]


@pytest.mark.parametrize(("person", "expected"), [("executor", (2, 1)), ("client", (1, 0))])
def test_task_counts_follow_task_visibility(team, person, expected):
    team.create_task(assigneeIds=[team.client.id])
    team.create_task()
    team.create_task(status="done")

    [counts] = getattr(team, person).get_items("/project-task-counts")

    assert (counts["openCount"], counts["doneCount"]) == expected
