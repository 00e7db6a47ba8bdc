import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from crewline.core.database import begin_transaction
from crewline.core.schemas import EmptyPayload
from crewline.realtime.event_types import RESYNC_REQUIRED
from crewline.realtime.publisher import publish_event
from crewline.realtime.rooms import get_user_room


@pytest.mark.parametrize("token", ["not-a-token", None, 5])
def test_handshake_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(SocketConnectionError):
        connect_socket(token)


def test_handshake_with_a_revoked_token_is_refused(team):
    team.manager.post("/auth/logout")

    with pytest.raises(SocketConnectionError):
        team.manager.connect_socket()


@pytest.mark.parametrize(
    ("member_name", "expected"),
    [("owner", True), ("executor", True), ("client", True), ("outsider", False)],
)
def test_project_room_admits_project_members(team, member_name, expected):
    socket = getattr(team, member_name).connect_socket()

    assert socket.join("project", team.project_id) == {"ok": expected}


@pytest.mark.parametrize(
    ("member_name", "expected"),
    [("owner", True), ("executor", True), ("client", False), ("outsider", False)],
)
def test_project_chat_room_admits_project_staff(team, member_name, expected):
    socket = getattr(team, member_name).connect_socket()

    assert socket.join("conversation", team.project_chat_id) == {"ok": expected}


def test_room_of_another_workspace_is_refused(team, other_team):
    assert other_team.owner.connect_socket().join("project", team.project_id) == {"ok": False}


def test_malformed_room_request_is_refused(team):
    assert team.owner.connect_socket().join("project", "not-a-uuid") == {"ok": False}


def test_event_without_recipients_reaches_nobody(team):
    socket = team.owner.connect_socket()

    with begin_transaction() as session:
        publish_event(session, RESYNC_REQUIRED, EmptyPayload(), [])

    assert socket.get_events() == []


def test_rollback_discards_events(team):
    socket = team.owner.connect_socket()

    def publish_and_fail():
        with begin_transaction() as session:
            publish_event(session, RESYNC_REQUIRED, EmptyPayload(), [get_user_room(team.owner.id)])
            raise RuntimeError("rollback")

    with pytest.raises(RuntimeError):
        publish_and_fail()

    assert socket.get_events() == []
