from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from crewline.authorization.actor import find_actor
from crewline.authorization.conversations import load_conversation
from crewline.core.database import begin_transaction
from crewline.messages.schemas import MessageCreate
from crewline.messages.service import send_message
from tests.support.locks import wait_for_blocked_transaction
from tests.support.team_fixtures import PASSWORD
from tests.workspaces.steps import get_error, join_team


def delete_account(user, password=PASSWORD):
    return user.post("/me/deletion", json={"currentPassword": password})


def get_member(viewer, user):
    members = viewer.get_items("/members", includeInactive=True)
    return next(member for member in members if member["id"] == user.id)


def test_deletion_revokes_the_token(team):
    delete_account(team.executor)

    assert team.executor.get("/me").status_code == 401


def test_deletion_anonymizes_the_member(team):
    delete_account(team.executor)

    member = get_member(team.owner, team.executor)
    assert (member["displayName"], member["email"]) == ("Former member", None)


def test_deleted_member_is_named_in_the_language_of_the_viewer(team):
    viewer = team.add_member("executor", "Gerda Graf", read_language="de")

    delete_account(team.executor)

    assert get_member(viewer, team.executor)["displayName"] == "Ehemaliges Mitglied"


def test_deletion_clears_assignments(team):
    task = team.create_task(assigneeIds=[team.executor.id])

    delete_account(team.executor)

    assert team.owner.get(f"/tasks/{task['id']}").json()["assigneeIds"] == []


def test_address_of_a_deleted_account_joins_as_a_new_user(team):
    delete_account(team.executor)

    assert join_team(team, email=team.executor.email).id != team.executor.id


def test_deletion_needs_the_password(team):
    response = delete_account(team.executor, "wrong")

    assert response.json()["fields"] == {"currentPassword": "wrong_password"}


def test_last_owner_cannot_delete_the_account(team):
    assert get_error(delete_account(team.owner)) == (409, "last_owner")
    assert team.owner.get("/me").json()["email"] == team.owner.email


def test_deletion_does_not_deadlock_with_a_comment_on_an_assigned_task(team):
    thread_id = UUID(team.create_task(assigneeIds=[team.executor.id])["conversationId"])

    with ThreadPoolExecutor(1) as pool, begin_transaction() as session:
        author = find_actor(session, UUID(team.manager.id))
        load_conversation(session, author, thread_id, lock=True)
        deletion = pool.submit(delete_account, team.executor)
        wait_for_blocked_transaction()
        send_message(session, author, thread_id, MessageCreate(text="Hello"))

    assert deletion.result().status_code == 204
