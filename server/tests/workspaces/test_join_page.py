from concurrent.futures import ThreadPoolExecutor
from urllib.parse import quote

import pytest

from crewline.core.database import begin_transaction
from crewline.models.link import Invitation
from dev.workspace_rows import insert_user
from tests.support.team_fixtures import PASSWORD
from tests.workspaces.steps import (
    INVITEE_EMAIL,
    accept_invitation,
    create_invitation,
    join_team,
    move_to_past,
    sign_in,
)

OTHER_PASSWORD = "another long password"


def test_invitee_gets_the_role_name_and_language(api, team):
    accept_invitation(api, create_invitation(team.owner, role="client"), language="uk")

    user = sign_in(api, INVITEE_EMAIL).json()["user"]
    assert (user["role"], user["displayName"], user["readLanguage"]) == (
        "client",
        "Nora Novak",
        "uk",
    )


def test_invitee_joins_the_chosen_projects(team):
    team.add_project("Brand")

    invitee = join_team(team, projectIds=[team.project_id])

    assert [project["id"] for project in invitee.get_items("/projects")] == [team.project_id]


def test_invitee_finds_the_project_chat_in_the_inbox(team):
    invitee = join_team(team, projectIds=[team.project_id])

    assert [item["id"] for item in invitee.get_items("/conversations")] == [team.project_chat_id]


def test_owner_sees_the_invitation_become_a_member(team):
    socket = team.owner.connect_socket()

    join_team(team)

    event_names = {name for name, _ in socket.get_events()}
    assert event_names >= {"invitation.removed", "member.updated"}


def test_address_invited_in_mixed_case_signs_in_in_lower_case(api, team):
    accept_invitation(api, create_invitation(team.owner, email="Test.User@Example.com"))

    assert sign_in(api, "test.user@example.com ").status_code == 200


def test_password_of_forty_cyrillic_letters_is_accepted(api, team):
    accept_invitation(api, create_invitation(team.owner), password="ж" * 40)

    assert sign_in(api, INVITEE_EMAIL, "ж" * 40).status_code == 200


def test_confirmation_opens_the_app_with_server_address_and_email(api, team, server_url):
    page = accept_invitation(api, create_invitation(team.owner)).text

    parameters = f"serverUrl={quote(server_url, safe='')}&amp;email=nora%40example.com"
    assert f"crewline://sign-in?{parameters}" in page


def test_opening_the_link_does_not_consume_it(api, team):
    invitation = create_invitation(team.owner)

    api.get(invitation["acceptUrl"])

    assert accept_invitation(api, invitation).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [("de", "Studio beitreten"), ("uk", "Долучайтеся"), ("ja", "Join Studio")],
)
def test_page_is_in_the_language_of_the_invitation(api, team, language, expected_text):
    invitation = create_invitation(team.owner, language=language)

    assert expected_text in api.get(invitation["acceptUrl"]).text


def test_invitee_switches_the_language_of_the_page(api, team):
    page = api.get(create_invitation(team.owner)["acceptUrl"], params={"language": "es"}).text

    assert "Únete a Studio" in page


def test_page_escapes_the_workspace_name(api, team):
    team.owner.patch("/workspaces/current", json={"name": "<b>Studio</b>"})

    assert "Join &lt;b&gt;Studio" in api.get(create_invitation(team.owner)["acceptUrl"]).text


def test_page_is_not_cached_and_sends_no_referrer(api, team):
    headers = api.get(create_invitation(team.owner)["acceptUrl"]).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


@pytest.mark.parametrize(("file_name", "expected_status"), [("pages.css", 200), ("no.css", 404)])
def test_static_files_are_served_by_name(api, file_name, expected_status):
    assert api.get(f"/static/{file_name}").status_code == expected_status


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"password": "short"}, "This password is too short"),
        ({"password": "x" * 257}, "Use up to 256"),
        ({"displayName": "  "}, "Enter a name"),
        ({"displayName": "a\x00"}, "Enter a name"),
        ({"language": "Klingon"}, "Choose a language"),
    ],
)
def test_invalid_field_shows_its_cause(api, team, fields, expected_text):
    response = accept_invitation(api, create_invitation(team.owner), **fields)

    assert (response.status_code, expected_text in response.text) == (422, True)


def test_refused_form_keeps_the_typed_name(api, team):
    assert (
        'value="Nora Novak"'
        in accept_invitation(api, create_invitation(team.owner), password="short").text
    )


def test_refused_form_leaves_the_link_usable(api, team):
    invitation = create_invitation(team.owner)

    accept_invitation(api, invitation, password="short")

    assert accept_invitation(api, invitation).status_code == 200


def test_used_link_names_the_cause_and_changes_nothing(api, team):
    invitation = create_invitation(team.owner)
    accept_invitation(api, invitation)

    response = accept_invitation(api, invitation, password=OTHER_PASSWORD)

    assert "already been used" in response.text
    assert sign_in(api, INVITEE_EMAIL, OTHER_PASSWORD).status_code == 401


def test_expired_link_names_the_cause_and_changes_nothing(api, team):
    invitation = create_invitation(team.owner)
    move_to_past(Invitation.expires_at)

    assert "has expired" in accept_invitation(api, invitation).text
    assert sign_in(api, INVITEE_EMAIL).status_code == 401


def test_revoked_link_names_the_cause_and_changes_nothing(api, team):
    invitation = create_invitation(team.owner)
    team.owner.delete(f"/invitations/{invitation['id']}")

    assert "was revoked" in accept_invitation(api, invitation).text
    assert sign_in(api, INVITEE_EMAIL).status_code == 401


def test_link_with_a_wrong_signature_is_unknown(api, team):
    row_id = create_invitation(team.owner)["id"].replace("-", "")

    assert api.get(f"/join/{row_id}{'0' * 32}").status_code == 404


def test_unknown_link_is_explained_in_the_browser_language(api):
    response = api.get("/join/truncated", headers={"Accept-Language": "fr-FR, de;q=0.8"})

    assert "Dieser Link funktioniert nicht" in response.text


def test_concurrent_submissions_use_the_link_once(api, team):
    invitation = create_invitation(team.owner)

    with ThreadPoolExecutor(4) as executor:
        responses = list(executor.map(lambda _: accept_invitation(api, invitation), range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


def test_account_of_another_workspace_is_never_changed(api, team, other_team):
    invitation = create_invitation(team.owner, email=other_team.executor.email)

    response = accept_invitation(api, invitation, password=OTHER_PASSWORD)

    assert "already has an account" in response.text
    assert sign_in(api, other_team.executor.email).status_code == 200


def test_removed_member_of_another_workspace_is_not_reactivated(api, team, other_team):
    other_team.owner.delete(f"/members/{other_team.executor.id}")

    assert (
        accept_invitation(
            api, create_invitation(team.owner, email=other_team.executor.email)
        ).status_code
        == 409
    )


def test_account_without_a_workspace_is_never_changed(api, team):
    with begin_transaction() as session:
        insert_user(session, INVITEE_EMAIL, PASSWORD, "Nora", "en")

    assert (
        accept_invitation(api, create_invitation(team.owner), password=OTHER_PASSWORD).status_code
        == 409
    )


def test_removed_member_returns_as_the_same_user(team):
    team.owner.delete(f"/members/{team.executor.id}")

    assert join_team(team, email=team.executor.email).id == team.executor.id


def test_returning_member_has_none_of_the_former_projects(team):
    team.owner.delete(f"/members/{team.executor.id}")

    assert join_team(team, email=team.executor.email).get_items("/projects") == []
