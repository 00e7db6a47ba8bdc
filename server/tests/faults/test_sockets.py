import pytest

from dev.loopback import find_free_port, wait_until
from tests.faults.cluster import kill_process

pytestmark = pytest.mark.integration

RESYNC_EVENT = ("resync.required", {})


@pytest.fixture
def second_api_url(cluster):
    port = find_free_port()
    cluster.start_api(port)
    return f"http://127.0.0.1:{port}"


def test_socket_is_told_to_refetch_and_resumes_after_a_redis_restart(cluster, team):
    socket = team.executor.connect_socket()
    kill_process(cluster.redis)
    team.send_message(team.manager, team.project_chat_id, "During the outage")
    cluster.start_redis()
    wait_until(lambda: RESYNC_EVENT in socket.events)

    message = team.send_message(team.manager, team.project_chat_id, "After the outage")

    assert [payload["id"] for payload in socket.get_payloads("message.created")] == [message["id"]]


def test_sign_out_during_a_redis_outage_closes_the_socket_on_recovery(cluster, team):
    socket = team.executor.connect_socket()
    kill_process(cluster.redis)
    team.executor.post("/auth/logout").raise_for_status()

    cluster.start_redis()

    wait_until(lambda: not socket.is_connected)
    assert socket.events[-1] == ("session.ended", {})


def test_health_fails_during_a_redis_outage(cluster, team):
    kill_process(cluster.redis)

    assert team.api.get("/health").status_code == 503


def test_event_reaches_a_socket_of_another_api_process(team, second_api_url, connect_socket):
    socket = connect_socket(team.executor.token, second_api_url)

    message = team.send_message(team.manager, team.project_chat_id)

    assert [payload["id"] for payload in socket.get_payloads("message.created")] == [message["id"]]


def test_sign_out_closes_a_socket_of_another_api_process(team, second_api_url, connect_socket):
    socket = connect_socket(team.executor.token, second_api_url)

    team.executor.post("/auth/logout")

    wait_until(lambda: not socket.is_connected)
    assert socket.events == [("session.ended", {})]
