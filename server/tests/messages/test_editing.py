import pytest


@pytest.fixture
def message(chat):
    return chat.send("Hello @Mark")


@pytest.fixture
def path(message):
    return f"/messages/{message['id']}"


def test_author_edits_a_message(team, chat, message, path):
    team.executor.patch(path, json={"text": "Goodbye"})

    edited = chat.get_message(message)
    assert (edited["displayText"], edited["mentions"]) == ("Goodbye", [])
    assert edited["editedAt"] is not None


def test_unchanged_text_is_not_marked_as_edited(team, message, path):
    response = team.executor.patch(path, json={"text": message["originalText"]})

    assert response.json()["editedAt"] is None


def test_edit_to_empty_text_is_refused(team, path):
    assert team.executor.patch(path, json={"text": " "}).json()["code"] == "empty_message"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize(
    ("member_name", "expected_status"), [("owner", 403), ("other_executor", 403), ("client", 404)]
)
def test_only_the_author_changes_a_message(team, path, method, member_name, expected_status):
    response = getattr(team, member_name).request(method, path, json={"text": "Changed"})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("PUT", "/reactions/👍")]
)
def test_archived_project_refuses_changes(team, chat, path, method, suffix):
    chat.archive_project()

    response = team.executor.request(method, path + suffix, json={"text": "Changed"})

    assert response.json()["code"] == "project_archived"


def test_deletion_removes_all_content(team, chat, message, path):
    team.manager.put(f"{path}/reactions/👍")

    team.executor.delete(path)

    deleted = chat.get_message(message)
    assert deleted["deletedAt"] is not None
    assert deleted["originalText"] == deleted["storedText"] == deleted["displayText"] == ""
    assert deleted["mentions"] == deleted["reactions"] == []


def test_repeated_deletion_changes_nothing(team, path):
    assert team.executor.delete(path).json() == team.executor.delete(path).json()


def test_deleted_message_cannot_be_edited(team, path):
    team.executor.delete(path)

    assert team.executor.patch(path, json={"text": "Back"}).json()["code"] == "message_deleted"


@pytest.mark.parametrize(
    ("method", "suffix"), [("PATCH", ""), ("DELETE", ""), ("PUT", "/reactions/👍")]
)
def test_activity_entry_cannot_be_changed(team, client_task, thread, method, suffix):
    team.manager.patch(f"/tasks/{client_task['id']}", json={"status": "in_progress"})
    entry = thread.get_page()["items"][0]

    response = team.manager.request(method, f"/messages/{entry['id']}{suffix}", json={"text": "Hi"})

    assert response.status_code == 403
