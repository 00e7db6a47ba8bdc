import pytest

from crewline.accounts import credentials
from crewline.core.database import get_engine
from crewline.models.link import PasswordReset
from dev.loopback import wait_until
from tests.support.team_fixtures import PASSWORD
from tests.workspaces.steps import get_error, move_to_past, sign_in, start_api_session

NEW_PASSWORD = "a brand new password"


def change_password(user, current_password=PASSWORD, new_password=NEW_PASSWORD):
    body = {"currentPassword": current_password, "newPassword": new_password}
    return user.put("/me/password", json=body)


def request_reset(api, email):
    return api.post("/auth/password-reset", json={"email": email})


def submit_reset(api, url, password=NEW_PASSWORD):
    return api.post(url, data={"password": password})


@pytest.fixture
def reset_url(api, team, smtp_server, run_jobs):
    request_reset(api, team.executor.email)
    run_jobs()
    return smtp_server.emails[0].links[0]


def test_changed_password_signs_in(api, team):
    change_password(team.executor)

    assert sign_in(api, team.executor.email, NEW_PASSWORD).status_code == 200


def test_password_change_ends_only_the_other_sessions(team):
    other_session = start_api_session(team, team.executor.email)

    change_password(team.executor)

    assert (team.executor.get("/me").status_code, other_session.get("/me").status_code) == (
        200,
        401,
    )


def test_wrong_current_password_is_a_field_error(team):
    response = change_password(team.executor, current_password="wrong")

    assert (response.status_code, response.json()["fields"]) == (
        422,
        {"currentPassword": "wrong_password"},
    )


def test_short_new_password_is_a_field_error(team):
    response = change_password(team.executor, new_password="123456789")

    assert response.json()["fields"] == {"newPassword": "password_too_short"}


def test_current_password_attempts_are_limited(team):
    for _ in range(10):
        change_password(team.executor, current_password="wrong")

    assert change_password(team.executor).status_code == 429


def test_sign_in_holds_no_connection_while_it_verifies(api, team, monkeypatch):
    connection_counts = []

    def record_connection_count(password, password_hash):
        connection_counts.append(get_engine().pool.checkedout())
        return True

    monkeypatch.setattr(credentials, "verify_password", record_connection_count)
    wait_until(lambda: get_engine().pool.checkedout() == 0)

    sign_in(api, team.executor.email)

    assert connection_counts == [0]


def test_sign_in_failures_are_limited_per_client_address(api, team):
    for index in range(50):
        sign_in(api, f"person{index}@example.com")

    assert sign_in(api, team.executor.email).status_code == 429


def test_successful_sign_ins_do_not_count_against_the_client_address(api, team):
    statuses = {sign_in(api, team.executor.email).status_code for _ in range(51)}

    assert statuses == {200}


def test_reset_sets_the_new_password(api, team, reset_url):
    submit_reset(api, reset_url)

    assert sign_in(api, team.executor.email, NEW_PASSWORD).status_code == 200


def test_reset_ends_sessions_and_sockets(api, team, reset_url):
    socket = team.executor.connect_socket()

    submit_reset(api, reset_url)

    wait_until(lambda: not socket.is_connected)
    assert team.executor.get("/me").status_code == 401


def test_reset_lifts_the_sign_in_limit_of_the_account(api, team, reset_url):
    for _ in range(10):
        sign_in(api, team.executor.email, "wrong")

    submit_reset(api, reset_url)

    assert sign_in(api, team.executor.email, NEW_PASSWORD).status_code == 200


def test_opening_the_reset_link_does_not_consume_it(api, reset_url):
    api.get(reset_url)

    assert submit_reset(api, reset_url).status_code == 200


def test_reset_page_is_in_the_reading_language(api, team, reset_url):
    team.executor.patch("/me", json={"readLanguage": "uk"})

    assert "Новий пароль" in api.get(reset_url).text


def test_short_password_leaves_the_reset_link_usable(api, reset_url):
    assert "too short" in submit_reset(api, reset_url, "short").text
    assert submit_reset(api, reset_url).status_code == 200


def test_reset_link_works_once(api, reset_url):
    submit_reset(api, reset_url)

    assert "already been used" in submit_reset(api, reset_url, "yet another password").text


def test_expired_reset_link_changes_nothing(api, team, reset_url):
    move_to_past(PasswordReset.expires_at)

    assert "has expired" in submit_reset(api, reset_url).text
    assert sign_in(api, team.executor.email).status_code == 200


def test_password_change_revokes_the_reset_link(api, team, reset_url):
    change_password(team.executor)

    assert "no longer valid" in submit_reset(api, reset_url).text


def test_reset_email_is_not_sent_to_a_member_removed_meanwhile(api, team, smtp_server, run_jobs):
    request_reset(api, team.executor.email)
    team.owner.delete(f"/members/{team.executor.id}")

    run_jobs()

    assert smtp_server.emails == []


def test_reset_request_does_not_reveal_whether_an_account_exists(api, team, smtp_server):
    responses = [request_reset(api, email) for email in (team.owner.email, "nobody@example.com")]

    assert [response.status_code for response in responses] == [204, 204]


def test_reset_requests_are_limited_per_email(api, smtp_server):
    statuses = [request_reset(api, "nobody@example.com").status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_reset_requests_are_limited_per_client_address(api, smtp_server):
    statuses = [request_reset(api, f"p{index}@example.com").status_code for index in range(31)]

    assert statuses == [204] * 30 + [429]


def test_reset_request_without_smtp_names_the_cause(api, team):
    assert get_error(request_reset(api, team.owner.email)) == (409, "email_unavailable")
