"""Steps that the tests of invitations, members and accounts share."""

from datetime import timedelta

from sqlalchemy import update

from crewline.accounts.schemas import CurrentUser
from crewline.core.clock import get_current_time
from crewline.core.database import begin_transaction
from tests.support.clients import ApiUser
from tests.support.team_fixtures import PASSWORD

INVITEE_EMAIL = "nora@example.com"


def get_error(response):
    return response.status_code, response.json()["code"]


def sign_in(api, email, password=PASSWORD):
    return api.post("/auth/login", json={"email": email, "password": password})


def request_invitation(owner, **fields):
    return owner.post("/invitations", json={"email": INVITEE_EMAIL, "role": "executor", **fields})


def create_invitation(owner, **fields):
    return request_invitation(owner, **fields).raise_for_status().json()


def accept_invitation(api, invitation, **fields):
    form = {"displayName": "Nora Novak", "password": PASSWORD, "language": "en", **fields}
    return api.post(invitation["acceptUrl"], data=form)


def start_api_session(team, email):
    result = sign_in(team.api, email).raise_for_status().json()
    user = CurrentUser.model_validate(result["user"])
    return ApiUser(team.api, user, result["token"], team.connect_socket)


def join_team(team, **invitation_fields):
    invitation = create_invitation(team.owner, **invitation_fields)
    accept_invitation(team.api, invitation).raise_for_status()
    return start_api_session(team, invitation["email"])


def set_role(owner, member, role):
    return owner.patch(f"/members/{member.id}", json={"role": role})


def move_to_past(column):
    """Set a timestamp `column` to one second ago in every row where it is not null."""
    past_time = get_current_time() - timedelta(seconds=1)
    with begin_transaction() as session:
        session.execute(
            update(column.class_).where(column.is_not(None)).values({column: past_time})
        )
