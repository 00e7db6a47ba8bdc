import json
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.tasks.task_requests import get_task, list_titles, post_task


def test_task_keeps_every_field(team):
    fields = {
        "title": "Fix login",
        "description": "The button stays disabled.",
        "status": "in_progress",
        "priority": "high",
        "dueDate": "2027-06-15",
        "estimateHours": 1.5,
        "tags": ["bug"],
        "assigneeIds": [team.executor.id],
    }

    task = team.create_task(**fields)

    assert get_task(team.executor, task).items() >= fields.items()


def test_response_equals_a_later_read(team):
    task = team.create_task(estimateHours=2, assigneeIds=[team.executor.id])

    assert get_task(team.manager, task) == task


def test_task_needs_only_a_project_and_a_title(team):
    task = team.create_task()

    assert (task["status"], task["priority"], task["dueDate"]) == ("todo", "normal", None)


def test_task_created_as_done_is_closed_by_its_creator(team):
    assert team.create_task(team.executor, status="done")["closedBy"] == team.executor.id


def test_tags_are_normalized(team):
    assert team.create_task(tags=[" Bug", "bug", "#bug", "#"])["tags"] == ["bug"]


def test_repeated_assignee_is_stored_once(team):
    assert team.create_task(assigneeIds=[team.executor.id] * 2)["assigneeIds"] == [team.executor.id]


@pytest.mark.parametrize("estimate_hours", [0, 0.25, 999])
def test_estimate_at_a_limit_is_accepted(team, estimate_hours):
    assert team.create_task(estimateHours=estimate_hours)["estimateHours"] == estimate_hours


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "   "),
        pytest.param("title", "x" * 201, id="long-title"),
        ("title", "a\x00b"),
        pytest.param("title", "a\ud800b", id="lone-surrogate"),
        pytest.param("description", "x" * 10_001, id="long-description"),
        ("description", "a\x00b"),
        ("status", "blocked"),
        ("priority", "highest"),
        ("dueDate", "2027-02-30"),
        ("dueDate", "0001-01-01"),
        ("estimateHours", -0.25),
        ("estimateHours", 1.3),
        ("estimateHours", 999.25),
        ("estimateHours", float("nan")),
        ("tags", ["a\x00b"]),
        ("tags", ["x" * 41]),
        ("tags", [str(index) for index in range(21)]),
    ],
)
def test_invalid_field_is_named(team, field_name, value):
    body = json.dumps({"projectId": team.project_id, "title": "Fix login", field_name: value})

    response = team.manager.post(
        "/tasks", content=body, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


def test_assignee_from_outside_the_project_is_refused(team):
    response = post_task(team, assigneeIds=[team.outsider.id])

    assert response.json()["fields"] == {"assigneeIds": "assignee_not_in_project"}
    assert list_titles(team.manager) == []


def test_executor_cannot_assign_a_client(team):
    assert post_task(team, team.executor, assigneeIds=[team.client.id]).status_code == 403


def test_client_cannot_set_assignees(team):
    assert post_task(team, team.client, assigneeIds=[team.manager.id]).status_code == 403


def test_client_cannot_set_wiki_links(team):
    assert post_task(team, team.client, wikiLinks=[{"pageId": str(uuid4())}]).status_code == 403


def test_hidden_project_is_not_found(team):
    assert post_task(team, team.outsider).status_code == 404


def test_repeated_request_returns_the_same_task(team):
    task = team.create_task(id=str(uuid4()))

    assert team.create_task(id=task["id"]) == task


def test_concurrent_repeats_create_one_task(team):
    task_id = str(uuid4())

    with ThreadPoolExecutor() as executor:
        tasks = list(executor.map(lambda _: team.create_task(id=task_id), range(4)))

    assert len({task["conversationId"] for task in tasks}) == 1
    assert list_titles(team.manager) == ["Fix login"]


def test_id_of_a_colleagues_task_is_a_conflict_without_data(team):
    task = team.create_task(title="Confidential")

    response = post_task(team, team.executor, id=task["id"])

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")
    assert "Confidential" not in response.text


def test_id_from_another_workspace_is_a_conflict(team, other_team):
    assert post_task(team, id=other_team.create_task()["id"]).status_code == 409


def test_task_links_back_to_its_source_message(team):
    message = team.send_message(team.executor, team.project_chat_id)

    task = team.create_task(sourceMessageId=message["id"])

    assert task["sourceMessage"] == {"id": message["id"], "conversationId": team.project_chat_id}


def test_source_message_is_hidden_from_those_who_cannot_read_it(team):
    message = team.send_message(team.executor, team.project_chat_id)

    task = team.create_task(sourceMessageId=message["id"], assigneeIds=[team.client.id])

    assert get_task(team.client, task)["sourceMessage"] is None


def test_unreadable_source_message_is_refused(team):
    message = team.send_message(team.executor, team.project_chat_id)

    response = post_task(team, team.client, sourceMessageId=message["id"])

    assert response.json()["code"] == "source_message_unavailable"
