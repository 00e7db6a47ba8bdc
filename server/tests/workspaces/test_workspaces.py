import pytest

from crewline.core.database import begin_transaction
from dev.workspace_rows import insert_user
from tests.support.team_fixtures import PASSWORD
from tests.workspaces.steps import get_error, start_api_session


@pytest.fixture
def founder(team):
    with begin_transaction() as session:
        insert_user(session, "fay@example.com", PASSWORD, "Fay Foster", "en")
    return start_api_session(team, "fay@example.com")


def test_creator_of_a_workspace_becomes_its_owner(founder):
    user = founder.post("/workspaces", json={"name": "Fay & Co"}).json()

    assert (user["role"], user["workspace"]["name"]) == ("owner", "Fay & Co")


def test_new_workspace_has_no_projects(founder):
    founder.post("/workspaces", json={"name": "Fay & Co"})

    assert founder.get_items("/projects") == []


def test_blank_workspace_name_is_a_field_error(founder):
    assert list(founder.post("/workspaces", json={"name": " "}).json()["fields"]) == ["name"]


def test_account_belongs_to_one_workspace(team):
    response = team.executor.post("/workspaces", json={"name": "Mine"})

    assert get_error(response) == (409, "already_in_workspace")


def test_account_without_a_workspace_can_be_deleted(founder):
    founder.post("/me/deletion", json={"currentPassword": PASSWORD})

    assert founder.get("/me").status_code == 401


def test_owner_renames_the_workspace(team):
    team.owner.patch("/workspaces/current", json={"name": "Atelier"})

    assert team.client.get("/me").json()["workspace"]["name"] == "Atelier"


def test_manager_cannot_rename_the_workspace(team):
    assert team.manager.patch("/workspaces/current", json={"name": "Atelier"}).status_code == 403
