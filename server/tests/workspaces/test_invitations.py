from datetime import datetime, timedelta

import pytest

from crewline.models.link import Invitation
from tests.workspaces.steps import (
    INVITEE_EMAIL,
    accept_invitation,
    create_invitation,
    get_error,
    move_to_past,
    request_invitation,
    set_role,
)


def test_invitation_is_listed_as_pending(team):
    invitation = create_invitation(team.owner, projectIds=[team.project_id])

    assert team.owner.get_items("/invitations") == [invitation]


def test_invitation_is_valid_for_seven_days(team):
    invitation = create_invitation(team.owner)

    expiry, creation = (
        datetime.fromisoformat(invitation[key]) for key in ("expiresAt", "createdAt")
    )
    assert round((expiry - creation) / timedelta(hours=1)) == 7 * 24


@pytest.mark.parametrize("person", ["manager", "executor", "client"])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/invitations"),
        ("POST", "/invitations"),
        ("POST", "/invitations/{id}/resend"),
        ("DELETE", "/invitations/{id}"),
    ],
)
def test_only_an_owner_manages_invitations(team, person, method, path):
    invitation = create_invitation(team.owner)
    body = {"email": "other@example.com", "role": "owner"}

    response = getattr(team, person).request(method, path.format_map(invitation), json=body)

    assert response.status_code == 403


def test_invitation_of_another_workspace_is_not_found(team, other_team):
    invitation = create_invitation(team.owner)

    assert other_team.owner.delete(f"/invitations/{invitation['id']}").status_code == 404


def test_only_owners_receive_invitation_events(team):
    owner_socket, manager_socket = team.owner.connect_socket(), team.manager.connect_socket()

    invitation = create_invitation(team.owner)

    assert owner_socket.get_events() == [("invitation.updated", invitation)]
    assert manager_socket.get_events() == []


def test_duplicate_invitation_is_refused_in_any_letter_case(team):
    create_invitation(team.owner)

    response = request_invitation(team.owner, email=INVITEE_EMAIL.upper())

    assert get_error(response) == (409, "already_invited")


def test_new_invitation_replaces_an_expired_one(team):
    create_invitation(team.owner)
    move_to_past(Invitation.expires_at)

    invitation = create_invitation(team.owner)

    assert team.owner.get_items("/invitations") == [invitation]


def test_active_member_cannot_be_invited(team):
    response = request_invitation(team.owner, email=team.executor.email)

    assert get_error(response) == (409, "already_member")


def test_invitation_does_not_reveal_an_account_of_another_workspace(team, other_team):
    assert request_invitation(team.owner, email=other_team.owner.email).status_code == 201


@pytest.mark.parametrize("email", ["nora", "nora@", "a@example.com\nBcc: b@example.com"])
def test_malformed_address_is_a_field_error(team, email):
    assert list(request_invitation(team.owner, email=email).json()["fields"]) == ["email"]


@pytest.mark.parametrize("email", ["nora@studio.local", "nora@studio.test"])
def test_address_of_a_private_network_is_accepted(team, email):
    assert request_invitation(team.owner, email=email).status_code == 201


def test_project_of_another_workspace_is_refused(team, other_team):
    response = request_invitation(team.owner, projectIds=[other_team.project_id])

    assert response.json()["fields"] == {"projectIds": "unknown_project"}


def test_archived_project_is_refused(team):
    team.owner.patch(f"/projects/{team.project_id}", json={"archived": True})

    response = request_invitation(team.owner, projectIds=[team.project_id])

    assert get_error(response) == (409, "project_archived")


def test_resending_renews_an_expired_link(api, team):
    invitation = create_invitation(team.owner)
    move_to_past(Invitation.expires_at)

    team.owner.post(f"/invitations/{invitation['id']}/resend")

    assert accept_invitation(api, invitation).status_code == 200


def test_revoked_invitation_cannot_be_resent(team):
    invitation = create_invitation(team.owner)
    team.owner.delete(f"/invitations/{invitation['id']}")

    assert team.owner.post(f"/invitations/{invitation['id']}/resend").status_code == 404


def test_resending_is_rate_limited(team):
    path = f"/invitations/{create_invitation(team.owner)['id']}/resend"

    statuses = [team.owner.post(path).status_code for _ in range(10)]

    assert statuses == [200] * 9 + [429]


def test_removing_an_owner_revokes_their_invitations(api, team):
    second_owner = team.add_member("owner", "Otto Olsen")
    invitation = create_invitation(second_owner)

    team.owner.delete(f"/members/{second_owner.id}")

    assert "was revoked" in accept_invitation(api, invitation).text


def test_demoting_an_owner_revokes_their_invitations(api, team):
    second_owner = team.add_member("owner", "Otto Olsen")
    invitation = create_invitation(second_owner, role="owner")

    set_role(team.owner, second_owner, "manager")

    assert "was revoked" in accept_invitation(api, invitation).text
