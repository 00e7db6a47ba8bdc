from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine

from crewline.attachments.jobs import delete_expired_uploads
from crewline.core.clock import get_current_time
from tests.attachments.uploads import (
    download_file,
    get_error,
    list_stored_files,
    upload_document,
    upload_image,
)


@pytest.fixture(params=["task", "message"])
def post_with_files(request, team):
    """Creates a task or a message as the manager."""

    def post(attachment_ids):
        if request.param == "task":
            path, body = "/tasks", {"projectId": team.project_id, "title": "Fix login"}
        else:
            path, body = f"/conversations/{team.project_chat_id}/messages", {"text": "Files"}
        return team.manager.post(path, json={**body, "attachmentIds": attachment_ids})

    return post


def run_clean_up_after(delay):
    with time_machine.travel(get_current_time() + delay):
        delete_expired_uploads()


def test_ten_files_keep_their_order(team, post_with_files):
    attachment_ids = [upload_document(team.manager) for _ in range(10)][::-1]

    attachments = post_with_files(attachment_ids).json()["attachments"]

    assert [attachment["id"] for attachment in attachments] == attachment_ids


def test_eleventh_file_is_refused(team, post_with_files):
    response = post_with_files([upload_document(team.manager) for _ in range(11)])

    assert response.json()["fields"] == {"attachmentIds": "too_many_attachments"}


def test_repeated_id_is_attached_once(team, post_with_files):
    attachment_id = upload_document(team.manager)

    assert post_with_files([attachment_id] * 2).json()["attachmentIds"] == [attachment_id]


def test_upload_of_someone_else_is_refused(team, post_with_files):
    response = post_with_files([upload_document(team.executor)])

    assert get_error(response) == (422, "attachment_unavailable")


def test_attached_file_cannot_be_attached_again(team, post_with_files):
    attachment_id = upload_document(team.manager)
    team.create_task(attachmentIds=[attachment_id])

    assert get_error(post_with_files([attachment_id])) == (422, "attachment_unavailable")


def test_refusal_keeps_the_other_uploads_attachable(team, post_with_files):
    attachment_id = upload_document(team.manager)
    post_with_files([attachment_id, str(uuid4())])

    assert post_with_files([attachment_id]).json()["attachmentIds"] == [attachment_id]


def test_editor_keeps_the_files_of_others_while_adding_one(team):
    existing_id = upload_document(team.manager)
    task = team.create_task(attachmentIds=[existing_id], assigneeIds=[team.executor.id])
    attachment_ids = [existing_id, upload_document(team.executor)]

    response = team.executor.patch(f"/tasks/{task['id']}", json={"attachmentIds": attachment_ids})

    assert [attachment["id"] for attachment in response.json()["attachments"]] == attachment_ids


def test_file_removed_from_a_task_is_deleted(team):
    task = team.create_task(attachmentIds=[upload_image(team.manager)])

    team.manager.patch(f"/tasks/{task['id']}", json={"attachmentIds": []}).raise_for_status()

    assert list_stored_files() == []


def test_refused_task_update_deletes_no_file(team):
    attachment_id = upload_document(team.manager)
    task = team.create_task(attachmentIds=[attachment_id])

    team.manager.patch(f"/tasks/{task['id']}", json={"attachmentIds": [str(uuid4())]})

    assert download_file(team.manager, attachment_id).status_code == 200


def test_deleting_a_message_deletes_its_files(team):
    attachment_ids = [upload_image(team.manager)]
    message = team.send_message(team.manager, team.project_chat_id, attachmentIds=attachment_ids)

    team.manager.delete(f"/messages/{message['id']}").raise_for_status()

    assert list_stored_files() == []


def test_unattached_upload_is_deleted_after_24_hours(team):
    upload_image(team.manager)

    run_clean_up_after(timedelta(hours=24, minutes=1))

    assert list_stored_files() == []


def test_unattached_upload_is_kept_for_24_hours(team):
    attachment_id = upload_image(team.manager)

    run_clean_up_after(timedelta(hours=23, minutes=55))

    assert download_file(team.manager, attachment_id).status_code == 200


def test_attached_file_does_not_expire(team, post_with_files):
    attachment_id = upload_document(team.manager)
    post_with_files([attachment_id])

    run_clean_up_after(timedelta(days=2))

    assert download_file(team.manager, attachment_id).status_code == 200


def test_profile_photo_does_not_expire(team):
    attachment_id = upload_image(team.manager)
    team.manager.put("/me/avatar", json={"attachmentId": attachment_id})

    run_clean_up_after(timedelta(days=2))

    assert download_file(team.manager, attachment_id).status_code == 200
