import pytest


@pytest.fixture
def archive_project(team):
    def archive():
        team.owner.patch(f"/projects/{team.project_id}", json={"archived": True}).raise_for_status()

    return archive
