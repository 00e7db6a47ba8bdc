"""Two clients in one project, on different tasks, learn nothing of each other."""

import pytest

from tests.attachments.uploads import upload_document
from tests.conversations.chats import create_direct_chat


@pytest.fixture
def own_task(team, run_jobs):
    """The task of `team.client`. Both tasks have the same staff, search words and wiki page."""
    other_task = team.create_task(team.other_client, title="Logo for Dmitri", tags=["dmitri"])
    body = f"Logo [Dmitri](crewline://tasks/{other_task['id']})"
    page = team.manager.post("/wiki", json={"title": "Logo", "body": body}).json()
    task = team.create_task(team.client, title="Logo")
    changes = {"assigneeIds": [team.executor.id], "wikiLinks": [{"pageId": page["id"]}]}
    team.manager.patch(f"/tasks/{task['id']}", json=changes).raise_for_status()
    team.manager.patch(f"/tasks/{other_task['id']}", json=changes).raise_for_status()

    file_ids = [upload_document(team.other_client)]
    team.send_message(team.other_client, other_task["conversationId"], attachmentIds=file_ids)
    team.send_message(team.executor, other_task["conversationId"], f"Logo <@{team.client.id}>")
    team.send_message(team.manager, create_direct_chat(team.manager, team.other_client), "Logo")
    team.send_message(team.executor, task["conversationId"], "Logo, @Carla")
    run_jobs()
    return {**task, "pageId": page["id"]}


@pytest.mark.parametrize(
    "path",
    [
        "/members?includeInactive=true",
        "/projects",
        "/tasks",
        "/tasks/tags?projectId={projectId}",
        "/conversations",
        "/conversations/{conversationId}/messages",
        "/conversations/{conversationId}/mention-candidates",
        "/mentions",
        "/notifications",
        "/wiki/{pageId}",
        "/search?q=logo",
        "/search?q=dmitri",
    ],
)
def test_response_holds_neither_name_nor_id_of_the_other_client(team, own_task, path):
    body = team.client.get(path.format_map(own_task)).raise_for_status().text

    assert "dmitri" not in body.lower()
    assert team.other_client.id not in body
