from uuid import uuid4

import pytest

from tests.attachments.uploads import download_file, upload_document, upload_image


def test_download_needs_a_token(team, api):
    assert api.get(f"/attachments/{upload_document(team.executor)}").status_code == 401


@pytest.mark.parametrize(("reader", "expected_status"), [("executor", 200), ("owner", 404)])
def test_unattached_upload_is_readable_only_by_its_uploader(team, reader, expected_status):
    attachment_id = upload_document(team.executor)

    assert download_file(getattr(team, reader), attachment_id).status_code == expected_status


@pytest.mark.parametrize("variant", ["full", "thumbnail"])
@pytest.mark.parametrize(
    ("reader", "expected_status"),
    [("executor", 200), ("client", 200), ("other_client", 404), ("outsider", 404)],
)
def test_task_file_is_readable_by_the_viewers_of_the_task(team, reader, expected_status, variant):
    attachment_id = upload_image(team.manager)
    team.create_task(attachmentIds=[attachment_id], assigneeIds=[team.client.id])

    response = download_file(getattr(team, reader), attachment_id, variant)

    assert response.status_code == expected_status


@pytest.mark.parametrize(("reader", "expected_status"), [("other_executor", 200), ("owner", 404)])
def test_direct_chat_file_is_readable_only_by_its_members(team, reader, expected_status):
    body = {"kind": "direct", "memberIds": [team.other_executor.id]}
    conversation = team.executor.post("/conversations", json=body).raise_for_status().json()
    attachment_id = upload_document(team.executor)
    team.send_message(team.executor, conversation["id"], attachmentIds=[attachment_id])

    assert download_file(getattr(team, reader), attachment_id).status_code == expected_status


def test_file_is_hidden_from_another_workspace(team, other_team):
    attachment_id = upload_document(team.manager)
    team.create_task(attachmentIds=[attachment_id])

    assert download_file(other_team.owner, attachment_id).status_code == 404


def test_unassigned_client_loses_the_thread_files_that_they_uploaded(team):
    task = team.create_task(assigneeIds=[team.client.id])
    attachment_id = upload_document(team.client)
    team.send_message(team.client, task["conversationId"], attachmentIds=[attachment_id])

    team.manager.patch(f"/tasks/{task['id']}", json={"assigneeIds": []}).raise_for_status()

    assert download_file(team.client, attachment_id).status_code == 404


def test_file_of_a_deleted_task_is_hidden(team):
    attachment_id = upload_document(team.manager)
    task = team.create_task(attachmentIds=[attachment_id])

    team.manager.delete(f"/tasks/{task['id']}").raise_for_status()

    assert download_file(team.manager, attachment_id).status_code == 404


def test_hidden_and_missing_files_give_the_same_response(team):
    hidden_response = download_file(team.owner, upload_document(team.executor))

    assert hidden_response.json() == download_file(team.owner, uuid4()).json()
