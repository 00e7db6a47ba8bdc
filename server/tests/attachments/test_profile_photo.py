import pytest

from tests.attachments.uploads import get_error, list_stored_files, upload_document, upload_image


def put_avatar(user, attachment_id):
    return user.put("/me/avatar", json={"attachmentId": attachment_id})


def set_new_avatar(user):
    return put_avatar(user, upload_image(user)).raise_for_status().json()["avatarUrl"]


@pytest.mark.parametrize(("reader", "expected_status"), [("executor", 200), ("other_client", 404)])
def test_photo_is_readable_by_those_who_see_the_person(team, reader, expected_status):
    avatar_url = set_new_avatar(team.client)

    assert getattr(team, reader).get(avatar_url).status_code == expected_status


def test_photo_is_hidden_from_another_workspace(team, other_team):
    assert other_team.owner.get(set_new_avatar(team.owner)).status_code == 404


@pytest.mark.parametrize(
    ("recipient", "event_name"), [("executor", "me.updated"), ("manager", "member.updated")]
)
def test_new_photo_is_published(team, recipient, event_name):
    socket = getattr(team, recipient).connect_socket()

    avatar_url = set_new_avatar(team.executor)

    assert [payload["avatarUrl"] for payload in socket.get_payloads(event_name)] == [avatar_url]


def test_new_photo_deletes_the_previous_one(team):
    previous_url = set_new_avatar(team.executor)

    new_url = set_new_avatar(team.executor)

    assert [team.executor.get(url).status_code for url in (previous_url, new_url)] == [404, 200]


def test_repeated_request_keeps_the_photo(team):
    attachment_id = upload_image(team.executor)
    put_avatar(team.executor, attachment_id)

    avatar_url = put_avatar(team.executor, attachment_id).json()["avatarUrl"]

    assert team.executor.get(avatar_url).status_code == 200


def test_removing_the_photo_deletes_its_files(team):
    set_new_avatar(team.executor)

    user = team.executor.delete("/me/avatar").json()

    assert (user["avatarUrl"], list_stored_files()) == (None, [])


def test_document_is_refused(team):
    response = put_avatar(team.executor, upload_document(team.executor))

    assert get_error(response) == (422, "image_required")


def test_upload_of_someone_else_is_refused(team):
    response = put_avatar(team.executor, upload_image(team.manager))

    assert get_error(response) == (422, "attachment_unavailable")
