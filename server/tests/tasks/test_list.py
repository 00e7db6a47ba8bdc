import pytest

from tests.tasks.task_requests import list_titles, patch_task


@pytest.fixture
def board(team):
    team.create_task(
        title="Fix login",
        priority="high",
        tags=["bug"],
        dueDate="2027-06-15",
        estimateHours=2,
        assigneeIds=[team.executor.id],
    )
    team.create_task(
        title="Оновити Логотип",
        status="review",
        tags=["design", "bug"],
        dueDate="2027-06-10",
        estimateHours=0.5,
        assigneeIds=[team.client.id],
    )
    team.create_task(team.executor, title="Order paper", estimateHours=1.25)
    team.create_task(title="Set up analytics", status="done", tags=["ops"], dueDate="2027-06-20")


@pytest.mark.usefixtures("board")
@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({}, ["Set up analytics", "Order paper", "Оновити Логотип", "Fix login"]),
        ({"sort": "dueDate"}, ["Оновити Логотип", "Fix login", "Set up analytics", "Order paper"]),
        ({"status": "review"}, ["Оновити Логотип"]),
        ({"priority": "high"}, ["Fix login"]),
        ({"tag": "#Bug"}, ["Оновити Логотип", "Fix login"]),
        ({"tag": "bug", "status": "todo"}, ["Fix login"]),
        ({"dueFrom": "2027-06-15", "dueTo": "2027-06-15"}, ["Fix login"]),
        ({"isUndated": True}, ["Order paper"]),
        ({"isUnassigned": True}, ["Set up analytics", "Order paper"]),
        ({"isOpen": True}, ["Order paper", "Оновити Логотип", "Fix login"]),
        ({"canClose": True}, ["Order paper"]),
        ({"q": "логот"}, ["Оновити Логотип"]),
        ({"q": "%' & !"}, []),
    ],
)
def test_filters_and_order(team, filters, expected_titles):
    assert list_titles(team.executor, projectId=team.project_id, **filters) == expected_titles


@pytest.mark.usefixtures("board")
def test_assignee_filter(team):
    assert list_titles(team.manager, assigneeId=team.executor.id) == ["Fix login"]


@pytest.mark.usefixtures("board")
@pytest.mark.parametrize("sort", ["newest", "dueDate"])
def test_pages_hold_each_task_once(team, sort):
    team.create_task(title="Second undated task")
    first_page = team.manager.get("/tasks", params={"sort": sort, "limit": 4}).json()

    remaining_titles = list_titles(team.manager, sort=sort, cursor=first_page["nextCursor"])

    first_titles = [task["title"] for task in first_page["items"]]
    assert first_titles + remaining_titles == list_titles(team.manager, sort=sort)


@pytest.mark.usefixtures("board")
def test_client_lists_only_own_tasks(team):
    team.create_task(team.client, title="Change the address")

    assert list_titles(team.client) == ["Change the address", "Оновити Логотип"]


@pytest.mark.usefixtures("board")
def test_executor_lists_no_task_of_another_project(team):
    assert list_titles(team.outsider) == []


@pytest.mark.usefixtures("board")
def test_other_workspace_lists_no_task(other_team):
    assert list_titles(other_team.owner) == []


def test_hidden_project_is_not_found(team):
    assert team.outsider.get("/tasks", params={"projectId": team.project_id}).status_code == 404


@pytest.mark.usefixtures("board")
def test_open_tasks_exclude_archived_projects(team, archive_project):
    archive_project()

    assert list_titles(team.manager, isOpen=True) == []


def test_search_text_follows_an_edit(team):
    patch_task(team.manager, team.create_task(), title="Diseño")

    assert list_titles(team.manager, q="diseno") == ["Diseño"]


@pytest.mark.parametrize("parameter_name", ["tag", "q", "cursor"])
def test_nul_in_a_parameter_is_refused(team, parameter_name):
    assert team.manager.get("/tasks", params={parameter_name: "a\x00"}).status_code == 422


@pytest.mark.usefixtures("board")
@pytest.mark.parametrize(
    ("member_name", "filters", "expected_totals"),
    [
        ("manager", {}, [(2, 3.25), (0, 0), (1, 0.5), (1, 0)]),
        ("manager", {"tag": "bug"}, [(1, 2), (0, 0), (1, 0.5), (0, 0)]),
        ("client", {}, [(0, 0), (0, 0), (1, 0.5), (0, 0)]),
    ],
)
def test_totals_count_matching_visible_tasks_by_status(team, member_name, filters, expected_totals):
    member = getattr(team, member_name)

    totals = member.get_items("/tasks/totals", projectId=team.project_id, **filters)

    assert [(total["taskCount"], total["estimateHours"]) for total in totals] == expected_totals


@pytest.mark.usefixtures("board")
@pytest.mark.parametrize(
    ("member_name", "expected_tags"),
    [("manager", ["bug", "design", "ops"]), ("client", ["bug", "design"]), ("outsider", [])],
)
def test_tags_come_from_visible_tasks_most_used_first(team, member_name, expected_tags):
    member = getattr(team, member_name)

    assert member.get_items("/tasks/tags", projectId=team.project_id) == expected_tags


@pytest.mark.usefixtures("board")
def test_list_runs_three_queries(team, record_queries):
    with record_queries() as statements:
        list_titles(team.executor, projectId=team.project_id)

    assert len(statements) == 3
