from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.loopback import wait_until
from tests.workspaces.steps import get_error, set_role, sign_in


def remove_member(owner, member):
    return owner.delete(f"/members/{member.id}")


def get_assignee_ids(team, task):
    return team.owner.get(f"/tasks/{task['id']}").json()["assigneeIds"]


def create_group(team, member):
    body = {"kind": "group", "name": "Design", "memberIds": [member.id, team.manager.id]}
    return team.owner.post("/conversations", json=body).raise_for_status().json()


def test_staff_see_every_member_of_their_workspace(team, other_team):
    assert len(team.outsider.get_items("/members")) == 7


def test_client_sees_only_managing_members_and_people_on_own_tasks(team):
    team.create_task(assigneeIds=[team.client.id, team.executor.id])
    team.create_task(assigneeIds=[team.other_client.id, team.other_executor.id])

    member_ids = {member["id"] for member in team.client.get_items("/members")}

    assert member_ids == {team.owner.id, team.manager.id, team.executor.id, team.client.id}


def test_client_sees_no_email_address(team):
    assert {member["email"] for member in team.client.get_items("/members")} == {None}


def test_client_receives_nothing_about_another_client(team):
    socket = team.client.connect_socket()

    team.other_client.patch("/me", json={"displayName": "Dima Dahl"})
    remove_member(team.owner, team.other_client)

    assert team.other_client.id not in str(socket.get_events())


@pytest.mark.parametrize("person", ["manager", "executor", "client"])
@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_an_owner_manages_members(team, person, method):
    path = f"/members/{team.outsider.id}"

    assert getattr(team, person).request(method, path, json={"role": "owner"}).status_code == 403


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_member_of_another_workspace_is_not_found(team, other_team, method):
    path = f"/members/{other_team.executor.id}"

    assert team.owner.request(method, path, json={"role": "client"}).status_code == 404


def test_promotion_to_manager_opens_every_project(team):
    set_role(team.owner, team.outsider, "manager")

    assert len(team.outsider.get_items("/projects")) == 1


def test_role_change_reaches_the_open_app(team):
    socket = team.executor.connect_socket()

    set_role(team.owner, team.executor, "client")

    assert [user["role"] for user in socket.get_payloads("me.updated")] == ["client"]
    assert socket.get_payloads("resync.required") == [{}]


def test_demoted_member_hears_nothing_more_in_a_joined_room(team):
    socket = team.executor.connect_socket()
    socket.join("project", team.project_id)
    set_role(team.owner, team.executor, "client")
    socket.clear()

    team.create_task()

    assert socket.get_events() == []


def test_demotion_to_client_leaves_groups_and_project_chats(team):
    create_group(team, team.executor)

    set_role(team.owner, team.executor, "client")

    assert team.executor.get_items("/conversations") == []


def test_demoted_manager_loses_assignments_outside_own_projects(team):
    task = team.create_task(assigneeIds=[team.manager.id])

    set_role(team.owner, team.manager, "executor")

    assert get_assignee_ids(team, task) == []


def test_last_owner_cannot_be_demoted(team):
    assert get_error(set_role(team.owner, team.owner, "manager")) == (409, "last_owner")
    assert team.owner.get("/me").json()["role"] == "owner"


def test_last_owner_cannot_be_removed(team):
    assert get_error(remove_member(team.owner, team.owner)) == (409, "last_owner")
    assert team.owner.get("/me").status_code == 200


def test_owner_steps_down_after_naming_another(team):
    set_role(team.owner, team.manager, "owner")

    assert set_role(team.owner, team.owner, "executor").json()["role"] == "executor"


@pytest.mark.parametrize("is_mutual", [True, False])
def test_concurrent_demotions_keep_one_owner(team, is_mutual):
    owners = [team.owner, team.add_member("owner", "Otto Olsen")]
    targets = owners[::-1] if is_mutual else owners

    with ThreadPoolExecutor(2) as executor:
        list(executor.map(set_role, owners, targets, ["manager", "manager"]))

    roles = [member["role"] for member in team.manager.get_items("/members")]
    assert roles.count("owner") == 1


def test_removal_revokes_the_token(team):
    remove_member(team.owner, team.executor)

    assert team.executor.get("/me").status_code == 401


def test_removal_closes_the_socket(team):
    socket = team.executor.connect_socket()

    remove_member(team.owner, team.executor)

    wait_until(lambda: not socket.is_connected)
    assert ("session.ended", {}) in socket.events


def test_removed_member_cannot_sign_in(api, team):
    remove_member(team.owner, team.executor)

    assert get_error(sign_in(api, team.executor.email)) == (401, "wrong_credentials")


def test_removal_clears_assignments(team):
    task = team.create_task(assigneeIds=[team.executor.id])

    remove_member(team.owner, team.executor)

    assert get_assignee_ids(team, task) == []


def test_removal_keeps_messages(team):
    team.send_message(team.executor, team.project_chat_id, "Goodbye")

    remove_member(team.owner, team.executor)

    [message] = team.owner.get_items(f"/conversations/{team.project_chat_id}/messages")
    assert (message["authorId"], message["originalText"]) == (team.executor.id, "Goodbye")


def test_colleagues_see_the_removal_at_once(team):
    socket = team.manager.connect_socket()

    remove_member(team.owner, team.executor)

    [member] = socket.get_payloads("member.updated")
    assert (member["id"], member["isActive"]) == (team.executor.id, False)
