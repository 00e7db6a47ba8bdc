from datetime import timedelta

import pytest
import time_machine

from crewline.core.clock import get_current_time
from crewline.tasks.jobs import purge_deleted_tasks
from tests.tasks.task_requests import list_inbox_task_ids, list_titles


@pytest.fixture
def deleted_task(team):
    task = team.create_task(assigneeIds=[team.executor.id])
    team.send_message(team.executor, task["conversationId"])
    team.manager.delete(f"/tasks/{task['id']}").raise_for_status()
    return task


@pytest.mark.parametrize("path", ["/tasks/{id}", "/conversations/{conversationId}/messages"])
def test_deleted_task_is_not_found(team, deleted_task, path):
    assert team.owner.get(path.format(**deleted_task)).status_code == 404


@pytest.mark.usefixtures("deleted_task")
def test_deleted_task_leaves_the_list(team):
    assert list_titles(team.owner) == []


def test_restored_task_has_its_comments(team, deleted_task):
    assert team.manager.post(f"/tasks/{deleted_task['id']}/restore").json()["commentCount"] == 1


def test_restored_task_returns_to_the_inbox_of_its_followers(team, deleted_task):
    team.manager.post(f"/tasks/{deleted_task['id']}/restore")

    assert list_inbox_task_ids(team.executor) == [deleted_task["id"]]


def test_executor_cannot_restore(team, deleted_task):
    assert team.executor.post(f"/tasks/{deleted_task['id']}/restore").status_code == 404


@pytest.mark.parametrize(("elapsed_days", "expected_status_code"), [(6, 200), (8, 404)])
def test_deleted_task_is_purged_after_a_week(
    team, deleted_task, elapsed_days, expected_status_code
):
    with time_machine.travel(get_current_time() + timedelta(days=elapsed_days)):
        purge_deleted_tasks()

    response = team.manager.post(f"/tasks/{deleted_task['id']}/restore")

    assert response.status_code == expected_status_code
