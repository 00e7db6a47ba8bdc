from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from tests.tasks.task_requests import get_task


@pytest.fixture
def task(team):
    return team.create_task(assigneeIds=[team.executor.id])


def add_item(member, task, text, **fields):
    return member.post(f"/tasks/{task['id']}/checklist", json={"text": text, **fields})


def add_item_path(member, task, text):
    item = add_item(member, task, text).json()["checklist"][-1]
    return f"/tasks/{task['id']}/checklist/{item['id']}"


def list_items(member, task):
    return [(item["text"], item["isDone"]) for item in get_task(member, task)["checklist"]]


def test_items_keep_their_order(team, task):
    add_item(team.manager, task, "Reproduce")
    add_item(team.executor, task, "Fix")

    assert list_items(team.manager, task) == [("Reproduce", False), ("Fix", False)]


def test_concurrent_ticks_of_different_items_all_survive(team, task):
    paths = [add_item_path(team.manager, task, f"Step {index}") for index in range(6)]

    with ThreadPoolExecutor(len(paths)) as executor:
        for member, path in zip([team.manager, team.executor] * 3, paths, strict=True):
            executor.submit(member.patch, path, json={"isDone": True})

    assert [is_done for _, is_done in list_items(team.manager, task)] == [True] * 6


def test_renaming_keeps_the_tick(team, task):
    path = add_item_path(team.manager, task, "Reproduce")
    team.executor.patch(path, json={"isDone": True})

    team.manager.patch(path, json={"text": "Reproduce on Android"})

    assert list_items(team.manager, task) == [("Reproduce on Android", True)]


def test_deleted_item_is_gone(team, task):
    team.manager.delete(add_item_path(team.manager, task, "Reproduce"))

    assert list_items(team.manager, task) == []


def test_ticking_a_deleted_item_is_not_found(team, task):
    path = add_item_path(team.manager, task, "Reproduce")
    team.manager.delete(path)

    assert team.executor.patch(path, json={"isDone": True}).status_code == 404


def test_repeated_request_adds_one_item(team, task):
    item_id = str(uuid4())

    add_item(team.manager, task, "Reproduce", id=item_id)
    add_item(team.manager, task, "Reproduce", id=item_id)

    assert list_items(team.manager, task) == [("Reproduce", False)]


def test_blank_item_is_refused(team, task):
    assert add_item(team.manager, task, "  ").status_code == 422


def test_item_over_the_limit_is_refused(team, task):
    for index in range(100):
        add_item(team.manager, task, f"Step {index}").raise_for_status()

    assert add_item(team.manager, task, "One more").json()["code"] == "checklist_full"
