from concurrent.futures import ThreadPoolExecutor
from datetime import datetime, timedelta

import pytest

from crewline.notifications import jobs
from tests.notifications.steps import (
    NO_DELIVERIES,
    ONE_PER_CHANNEL,
    list_pushes,
    update_prefs,
    update_task,
)

TOMORROW = "2027-06-15"


@pytest.fixture
def run_due_scan(clock, run_deliveries):
    def scan_and_deliver():
        jobs.scan_due_tasks()
        run_deliveries()

    return scan_and_deliver


def list_notices(user):
    return [push["body"] for push in list_pushes(user, "due_soon")]


@pytest.mark.parametrize(
    ("time_zone", "due_date", "notice_time"),
    [
        ("Europe/Berlin", "2027-03-28", "2027-03-27 08:00Z"),
        ("Europe/Berlin", "2027-03-29", "2027-03-28 07:00Z"),
        ("Pacific/Kiritimati", "2027-06-15", "2027-06-13 19:00Z"),
        ("Pacific/Pago_Pago", "2027-06-15", "2027-06-14 20:00Z"),
    ],
)
def test_notice_goes_out_at_nine_the_day_before(
    team, clock, run_due_scan, time_zone, due_date, notice_time
):
    team.executor.patch("/me", json={"timeZone": time_zone}).raise_for_status()
    team.create_task(dueDate=due_date, assigneeIds=[team.executor.id])

    clock.move_to(datetime.fromisoformat(notice_time) - timedelta(minutes=1))
    run_due_scan()
    count_before = len(list_notices(team.executor))
    clock.move_to(datetime.fromisoformat(notice_time))
    run_due_scan()

    assert (count_before, len(list_notices(team.executor))) == (0, 1)


def test_two_workers_that_scan_twice_send_one_notice_per_channel(team, lena, clock, run_deliveries):
    team.create_task(lena.user, dueDate=TOMORROW)

    with ThreadPoolExecutor(2) as workers:
        for scanning in [workers.submit(jobs.scan_due_tasks) for _ in range(4)]:
            scanning.result()
    run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL


def test_notice_goes_to_the_assignees_and_not_the_creator(team, run_due_scan):
    team.create_task(dueDate=TOMORROW, assigneeIds=[team.executor.id])

    run_due_scan()

    assert (list_notices(team.executor), list_notices(team.manager)) == (["Due on June 15"], [])


def test_notice_of_an_unassigned_task_goes_to_its_creator(team, run_due_scan):
    team.create_task(dueDate=TOMORROW)

    run_due_scan()

    assert list_notices(team.manager) == ["Due on June 15"]


def test_task_that_is_already_due_gets_no_notice(team, run_due_scan):
    team.create_task(dueDate="2027-06-14")

    run_due_scan()

    assert list_notices(team.manager) == []


def test_done_task_gets_no_notice(team, run_due_scan):
    team.create_task(dueDate=TOMORROW, status="done")

    run_due_scan()

    assert list_notices(team.manager) == []


def test_deleted_task_gets_no_notice(team, lena, run_due_scan):
    task = team.create_task(lena.user, dueDate=TOMORROW)
    team.manager.delete(f"/tasks/{task['id']}").raise_for_status()

    run_due_scan()

    assert lena.count_deliveries() == NO_DELIVERIES


def test_task_of_an_archived_project_gets_no_notice(team, run_due_scan):
    team.create_task(dueDate=TOMORROW)
    team.owner.patch(f"/projects/{team.project_id}", json={"archived": True}).raise_for_status()

    run_due_scan()

    assert list_notices(team.manager) == []


def test_new_due_date_gets_a_new_notice(team, clock, run_due_scan):
    task = team.create_task(dueDate=TOMORROW)
    run_due_scan()

    update_task(team.manager, task, dueDate="2027-06-16")
    clock.shift(timedelta(days=1))
    run_due_scan()

    assert list_notices(team.manager) == ["Due on June 16", "Due on June 15"]


def test_held_notice_is_dropped_when_the_due_date_moves(team, clock, run_due_scan):
    update_prefs(team.manager, quietHours={"enabled": True, "start": "11:00", "end": "13:00"})
    task = team.create_task(dueDate=TOMORROW)
    run_due_scan()

    update_task(team.manager, task, dueDate="2027-07-01")
    clock.shift(timedelta(hours=1))
    run_due_scan()

    assert list_notices(team.manager) == []
