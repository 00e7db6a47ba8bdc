import pytest

from crewline.core.database import begin_transaction
from dev.loopback import wait_until
from dev.workspace_rows import insert_user
from tests.workspaces.steps import sign_in

CYRILLIC_PASSWORD = "ж" * 40


@pytest.fixture
def cyrillic_account():
    with begin_transaction() as session:
        return insert_user(session, "olha@example.com", CYRILLIC_PASSWORD, "Ольга", "uk")


def test_sign_in_returns_a_token_for_the_user(api, team):
    token = sign_in(api, team.manager.email).json()["token"]

    response = api.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["id"] == team.manager.id


def test_email_ignores_case_and_surrounding_spaces(api, team):
    response = sign_in(api, f" {team.manager.email.upper()} ")

    assert response.json()["user"]["id"] == team.manager.id


def test_wrong_password_is_refused(api, team):
    response = sign_in(api, team.manager.email, "wrong")

    assert (response.status_code, response.json()["code"]) == (401, "wrong_credentials")


def test_unknown_email_gets_the_same_response_as_a_wrong_password(api, team):
    expected = sign_in(api, team.manager.email, "wrong").json()

    assert sign_in(api, "nobody@example.com").json() == expected


def test_long_cyrillic_password_is_accepted(api, cyrillic_account):
    assert sign_in(api, cyrillic_account.email, CYRILLIC_PASSWORD).status_code == 200


def test_last_letter_of_a_long_cyrillic_password_counts(api, cyrillic_account):
    assert sign_in(api, cyrillic_account.email, CYRILLIC_PASSWORD[:-1] + "я").status_code == 401


def test_sign_in_is_limited_after_ten_failures(api, team):
    for _ in range(10):
        sign_in(api, team.manager.email, "wrong")

    assert sign_in(api, team.manager.email).status_code == 429


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_is_unauthorized(api, headers):
    response = api.get("/me", headers=headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


def test_sign_out_revokes_the_token(team):
    team.manager.post("/auth/logout")

    assert team.manager.get("/me").status_code == 401


def test_sign_out_keeps_other_sessions(api, team):
    token = sign_in(api, team.manager.email).json()["token"]

    api.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})

    assert team.manager.get("/me").status_code == 200


def test_sign_out_closes_the_socket_of_the_session(team):
    socket = team.manager.connect_socket()

    team.manager.post("/auth/logout")

    wait_until(lambda: not socket.is_connected)
    assert socket.events == [("session.ended", {})]
