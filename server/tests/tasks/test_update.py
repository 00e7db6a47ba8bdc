from concurrent.futures import ThreadPoolExecutor
from itertools import product

import pytest

from tests.tasks.task_requests import get_task, patch_task, post_task

STATUSES = ("todo", "in_progress", "review", "done")
REFUSED_MOVES = {
    ("todo", "review"),
    ("todo", "done"),
    ("in_progress", "done"),
    ("review", "in_progress"),
    ("done", "in_progress"),
    ("done", "review"),
}


def list_activities(member, task):
    messages = member.get_items(f"/conversations/{task['conversationId']}/messages")
    return [message["activity"] for message in messages]


@pytest.mark.parametrize(("status", "target_status"), list(product(STATUSES, STATUSES)))
def test_status_moves_one_step_forward_or_back_to_todo(team, status, target_status):
    response = patch_task(team.manager, team.create_task(status=status), status=target_status)

    assert response.status_code == (409 if (status, target_status) in REFUSED_MOVES else 200)


def test_forbidden_close_changes_nothing(team):
    task = team.create_task(status="review", assigneeIds=[team.executor.id])

    response = patch_task(team.executor, task, status="done", title="Closed")

    assert (response.status_code, response.json()["message"]) == (403, "Not allowed")
    assert get_task(team.manager, task) == task


def test_permission_is_checked_before_the_step(team):
    task = team.create_task(assigneeIds=[team.executor.id])

    assert patch_task(team.executor, task, status="done").status_code == 403


def test_repeating_the_status_changes_nothing(team):
    task = team.create_task(status="done")

    assert patch_task(team.manager, task, status="done").json() == task


def test_closing_records_who_closed(team):
    task = team.create_task(status="review")

    assert patch_task(team.owner, task, status="done").json()["closedBy"] == team.owner.id


def test_reopening_clears_closed_by(team):
    task = team.create_task(status="done")

    assert patch_task(team.owner, task, status="todo").json()["closedBy"] is None


def test_concurrent_saves_of_different_fields_both_survive(team):
    task = team.create_task()

    with ThreadPoolExecutor() as executor:
        executor.submit(patch_task, team.owner, task, priority="urgent")
        executor.submit(patch_task, team.manager, task, title="Fix sign-in")

    assert (
        get_task(team.owner, task).items() >= {"priority": "urgent", "title": "Fix sign-in"}.items()
    )


def test_null_clears_only_the_due_date(team):
    task = team.create_task(dueDate="2027-06-15", estimateHours=2)

    updated_task = patch_task(team.manager, task, dueDate=None).json()

    assert (updated_task["dueDate"], updated_task["estimateHours"]) == (None, 2)


@pytest.mark.parametrize("field_name", ["title", "status", "tags", "assigneeIds", "wikiLinks"])
def test_null_is_refused_for_other_fields(team, field_name):
    assert patch_task(team.manager, team.create_task(), **{field_name: None}).status_code == 422


def test_change_advances_updated_at(team):
    task = team.create_task()

    assert patch_task(team.manager, task, priority="low").json()["updatedAt"] > task["updatedAt"]


def test_assignee_from_outside_the_project_is_refused(team):
    response = patch_task(team.manager, team.create_task(), assigneeIds=[team.outsider.id])

    assert response.json()["code"] == "assignee_not_in_project"


def test_executor_cannot_add_a_client(team):
    task = team.create_task(team.executor)

    assert patch_task(team.executor, task, assigneeIds=[team.client.id]).status_code == 403


def test_executor_can_keep_an_assigned_client(team):
    task = team.create_task(assigneeIds=[team.client.id, team.executor.id])
    assignee_ids = [*task["assigneeIds"], team.other_executor.id]

    assert patch_task(team.executor, task, assigneeIds=assignee_ids).status_code == 200


@pytest.mark.parametrize(
    "changes", [{"status": "in_progress"}, {"dueDate": "2027-06-15"}], ids=["status", "dueDate"]
)
def test_change_appears_in_the_thread(team, changes):
    task = team.create_task()

    patch_task(team.manager, task, **changes)

    (activity,) = list_activities(team.manager, task)
    assert activity.items() >= changes.items()


def test_reassignment_appears_in_the_thread(team):
    task = team.create_task(assigneeIds=[team.executor.id])

    patch_task(team.manager, task, assigneeIds=[team.owner.id])

    (activity,) = list_activities(team.manager, task)
    assert (activity["addedIds"], activity["removedIds"]) == ([team.owner.id], [team.executor.id])


def test_other_changes_leave_no_activity_entry(team):
    task = team.create_task()

    patch_task(team.manager, task, title="Fix sign-in", priority="low", status="todo")

    assert list_activities(team.manager, task) == []


def test_leaving_the_project_clears_the_assignment(team):
    task = team.create_task(assigneeIds=[team.executor.id, team.owner.id])

    team.manager.delete(f"/projects/{team.project_id}/members/{team.executor.id}")

    assert get_task(team.manager, task)["assigneeIds"] == [team.owner.id]


def test_archived_project_refuses_a_new_task(team, archive_project):
    archive_project()

    assert post_task(team).json()["code"] == "project_archived"


@pytest.mark.parametrize(
    ("method", "subpath", "body"),
    [
        ("PATCH", "", {"title": "Fix sign-in"}),
        ("POST", "/checklist", {"text": "Reproduce"}),
        ("DELETE", "", None),
    ],
)
def test_archived_project_refuses_a_change(team, archive_project, method, subpath, body):
    task = team.create_task()
    archive_project()

    response = team.owner.request(method, f"/tasks/{task['id']}{subpath}", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "project_archived")


def test_task_of_an_archived_project_offers_no_action(team, archive_project):
    task = team.create_task()
    archive_project()

    row = get_task(team.owner, task)

    assert (row["canEdit"], row["canDelete"], row["allowedStatuses"]) == (False, False, [])
