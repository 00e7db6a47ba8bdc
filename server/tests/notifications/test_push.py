from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from crewline.accounts.service import sign_out
from crewline.core.database import begin_transaction
from crewline.core.tokens import decode_session_token
from crewline.models.notification import DeviceToken
from tests.notifications.steps import list_pushes, send_mention, update_task
from tests.support.locks import wait_for_blocked_transaction
from tests.support.team_fixtures import PASSWORD

DEVICE = {"token": "token-1", "platform": "ios", "endpointId": "installation-1"}


def list_device_owner_ids():
    with begin_transaction() as session:
        return [str(user_id) for user_id in session.scalars(select(DeviceToken.user_id))]


def test_socket_event_equals_the_listed_notification(team, run_jobs):
    socket = team.executor.connect_socket()

    send_mention(team, team.executor)
    run_jobs()

    [push] = list_pushes(team.executor)
    assert socket.get_payloads("notification.created") == [push]


def test_pages_list_the_newest_first(team, run_deliveries):
    for text in ["1", "2", "3"]:
        team.send_message(team.manager, team.project_chat_id, text)
    run_deliveries()

    first_page = team.executor.get("/notifications", params={"limit": 2}).json()
    rest = team.executor.get_items("/notifications", cursor=first_page["nextCursor"])

    assert [push["body"][-1] for push in first_page["items"] + rest] == ["3", "2", "1"]


def test_sent_after_excludes_earlier_notifications(team, run_deliveries):
    send_mention(team, team.executor, "first")
    run_deliveries()
    [first] = list_pushes(team.executor)
    send_mention(team, team.executor, "second")
    run_deliveries()

    pushes = team.executor.get_items("/notifications", sentAfter=first["sentAt"])

    assert [push["body"] for push in pushes] == ["@Lena Lang second"]


def test_since_sign_in_excludes_earlier_notifications(team, api, run_deliveries):
    send_mention(team, team.executor)
    run_deliveries()
    credentials = {"email": team.executor.email, "password": PASSWORD}
    team.executor.token = api.post("/auth/login", json=credentials).json()["token"]

    assert team.executor.get_items("/notifications", sinceSignIn=True) == []


@pytest.mark.parametrize("value", ["yesterday", "2027-06-14T12:00", "0001-01-01T00:00:00+23:00"])
def test_invalid_sent_after_is_refused(team, value):
    assert team.executor.get("/notifications", params={"sentAfter": value}).status_code == 422


def test_notification_of_a_read_message_is_marked(team, run_deliveries):
    send_mention(team, team.executor)
    run_deliveries()

    path = f"/conversations/{team.project_chat_id}/read-state"
    team.executor.put(path, json={"sequenceNumber": 1})

    assert list_pushes(team.executor)[0]["isRead"] is True


def test_deleted_message_leaves_the_list(team, run_deliveries):
    message = send_mention(team, team.executor)
    run_deliveries()

    team.manager.delete(f"/messages/{message['id']}").raise_for_status()

    assert list_pushes(team.executor) == []


def test_task_that_a_client_lost_leaves_the_list(team, run_deliveries):
    task = team.create_task(assigneeIds=[team.client.id])
    run_deliveries()

    update_task(team.manager, task, assigneeIds=[])

    assert list_pushes(team.client) == []


def test_registering_again_keeps_one_device(team):
    team.executor.post("/devices", json=DEVICE).raise_for_status()

    team.executor.post("/devices", json={"token": "token-2", "platform": "ios"}).raise_for_status()

    assert list_device_owner_ids() == [team.executor.id]


def test_sign_out_deletes_the_device(team):
    team.executor.post("/devices", json=DEVICE).raise_for_status()

    team.executor.post("/auth/logout").raise_for_status()

    assert list_device_owner_ids() == []


def test_installation_belongs_to_its_latest_account(team):
    team.executor.post("/devices", json=DEVICE).raise_for_status()

    team.manager.post("/devices", json=DEVICE).raise_for_status()

    assert list_device_owner_ids() == [team.manager.id]


def test_registration_during_a_sign_out_is_unauthorized(team):
    device = {"token": "token", "platform": "ios"}

    with ThreadPoolExecutor(1) as pool, begin_transaction() as session:
        sign_out(session, decode_session_token(team.executor.token).auth_session_id)
        registration = pool.submit(team.executor.post, "/devices", json=device)
        wait_for_blocked_transaction()

    assert registration.result().status_code == 401
