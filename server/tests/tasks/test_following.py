import pytest

from tests.tasks.task_requests import get_task, list_inbox_task_ids, patch_task


@pytest.mark.parametrize(
    ("member_name", "expected"),
    [("manager", True), ("executor", True), ("owner", False), ("other_executor", False)],
)
def test_creator_and_assignees_follow_a_new_task(team, member_name, expected):
    task = team.create_task(assigneeIds=[team.executor.id])

    assert get_task(getattr(team, member_name), task)["isFollowing"] is expected


def test_later_assignee_follows(team):
    task = team.create_task()

    patch_task(team.manager, task, assigneeIds=[team.executor.id])

    assert list_inbox_task_ids(team.executor) == [task["id"]]


def test_commenter_follows(team):
    task = team.create_task()

    team.send_message(team.executor, task["conversationId"])

    assert get_task(team.executor, task)["isFollowing"]


def test_following_puts_the_thread_in_the_inbox(team):
    task = team.create_task()

    team.executor.put(f"/tasks/{task['id']}/follow")

    assert list_inbox_task_ids(team.executor) == [task["id"]]


def test_unfollowing_takes_the_thread_out_of_the_inbox(team):
    task = team.create_task()

    team.manager.delete(f"/tasks/{task['id']}/follow")

    assert list_inbox_task_ids(team.manager) == []


def test_unassigned_client_stops_following(team):
    task = team.create_task(assigneeIds=[team.client.id])

    patch_task(team.manager, task, assigneeIds=[])

    thread = team.manager.get(f"/conversations/{task['conversationId']}").json()
    assert team.client.id not in thread["memberIds"]
