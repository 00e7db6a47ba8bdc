"""A write that the client repeats until it is acknowledged is stored exactly once."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from uuid import uuid4

import httpx
import pytest

from dev.loopback import wait_until
from tests.faults.cluster import kill_process

pytestmark = pytest.mark.integration

WRITE_COUNT = 120


def kill_and_restart_api(cluster):
    kill_process(cluster.api)
    cluster.start_api()


def crash_and_restart_postgres(cluster):
    cluster.crash_postgres()
    cluster.start_postgres()


def kill_and_restart_redis(cluster):
    kill_process(cluster.redis)
    cluster.start_redis()


def write_during_fault(user, path, fields, inject_fault):
    """Return the ids of the acknowledged writes."""
    acknowledged_ids = []

    def write_until_acknowledged(row_id):
        def is_acknowledged():
            with suppress(httpx.TransportError):
                response = user.post(path, json={"id": row_id, **fields})
                return response.status_code != 503 and response.raise_for_status()

        wait_until(is_acknowledged, timeout_seconds=120)
        acknowledged_ids.append(row_id)

    with ThreadPoolExecutor(4) as executor:
        writes = executor.map(write_until_acknowledged, [str(uuid4()) for _ in range(WRITE_COUNT)])
        wait_until(lambda: len(acknowledged_ids) >= 10)
        inject_fault()
        list(writes)
    return acknowledged_ids


@pytest.mark.parametrize(
    "inject_fault", [kill_and_restart_api, crash_and_restart_postgres, kill_and_restart_redis]
)
def test_each_acknowledged_message_is_stored_once(cluster, team, inject_fault):
    path = f"/conversations/{team.project_chat_id}/messages"

    acknowledged_ids = write_during_fault(
        team.manager, path, {"text": "Hello"}, lambda: inject_fault(cluster)
    )

    stored_ids = [message["id"] for message in team.manager.get_items(path, limit=200)]
    assert sorted(stored_ids) == sorted(acknowledged_ids)


@pytest.mark.parametrize("inject_fault", [kill_and_restart_api, crash_and_restart_postgres])
def test_each_acknowledged_task_is_stored_once(cluster, team, inject_fault):
    fields = {"projectId": team.project_id, "title": "Fix login"}

    acknowledged_ids = write_during_fault(
        team.manager, "/tasks", fields, lambda: inject_fault(cluster)
    )

    stored_ids = [task["id"] for task in team.manager.get_items("/tasks", limit=200)]
    assert sorted(stored_ids) == sorted(acknowledged_ids)
