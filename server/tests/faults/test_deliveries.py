import pytest

from dev.loopback import wait_until
from tests.faults.cluster import kill_process

pytestmark = pytest.mark.integration

TITLES = [f"Delivery {index:02}" for index in range(30)]
# Covers the periodic scan for pending deliveries on a slow machine.
RECOVERY_TIMEOUT_SECONDS = 180


def assign_tasks(team):
    for title in TITLES:
        team.create_task(title=title, assigneeIds=[team.executor.id])


def list_emailed_titles(smtp_server):
    return sorted(title for email in smtp_server.emails for title in TITLES if title in email.text)


def wait_for_every_email(smtp_server):
    wait_until(
        lambda: set(list_emailed_titles(smtp_server)) == set(TITLES), RECOVERY_TIMEOUT_SECONDS
    )


def test_killed_worker_loses_no_email_and_doubles_no_push(cluster, team, smtp_server):
    assign_tasks(team)
    cluster.start_beat()
    worker = cluster.start_worker()
    wait_until(lambda: smtp_server.emails, RECOVERY_TIMEOUT_SECONDS)

    kill_process(worker)
    cluster.start_worker()

    wait_for_every_email(smtp_server)
    assert len(team.executor.get_items("/notifications")) == len(TITLES)


def test_emails_caused_during_a_redis_outage_arrive_after_it(cluster, team, smtp_server):
    cluster.start_beat()
    cluster.start_worker()
    kill_process(cluster.redis)
    assign_tasks(team)

    cluster.start_redis()

    wait_for_every_email(smtp_server)
    assert list_emailed_titles(smtp_server) == TITLES


def test_two_workers_send_each_email_once(cluster, team, smtp_server):
    assign_tasks(team)

    cluster.start_worker()
    cluster.start_worker()

    wait_for_every_email(smtp_server)
    assert list_emailed_titles(smtp_server) == TITLES
