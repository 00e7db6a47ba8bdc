import pytest

from tests.conversations.chats import create_group
from tests.search.searches import create_page, search, search_ids


def search_kinds(user, text):
    return [result["kind"] for result in search(user, text)]


@pytest.mark.parametrize(
    ("member_name", "expected_kinds"),
    [
        ("owner", ["task", "message"]),
        ("executor", ["task", "message"]),
        ("client", ["task", "message"]),
        ("other_client", []),
        ("outsider", []),
    ],
)
def test_task_and_thread_are_found_by_their_viewers(team, member_name, expected_kinds):
    task = team.create_task(title="Invoice", assigneeIds=[team.client.id])
    team.send_message(team.manager, task["conversationId"], "Invoice")

    assert search_kinds(getattr(team, member_name), "invoice") == expected_kinds


@pytest.mark.parametrize(
    ("member_name", "expected_kinds"), [("executor", ["conversation", "message"]), ("owner", [])]
)
def test_group_is_found_by_its_members(team, member_name, expected_kinds):
    group_id = create_group(team.manager, team.executor, name="Invoice")
    team.send_message(team.manager, group_id, "Invoice")

    assert search_kinds(getattr(team, member_name), "invoice") == expected_kinds


def test_client_does_not_find_the_project_chat(team):
    team.send_message(team.manager, team.project_chat_id, "Website")

    assert search(team.client, "website") == []


@pytest.mark.parametrize(
    ("member_name", "expected_kinds"), [("client", ["wiki_page"]), ("other_client", [])]
)
def test_client_finds_a_page_only_through_their_task(team, member_name, expected_kinds):
    page = create_page(team.manager, "Invoice")
    team.create_task(assigneeIds=[team.client.id], wikiLinks=[{"pageId": page["id"]}])

    assert search_kinds(getattr(team, member_name), "invoice") == expected_kinds


def test_label_of_a_private_task_link_is_not_searchable(team):
    task = team.create_task()
    create_page(team.manager, body=f"See [merger](crewline://tasks/{task['id']})")

    assert search(team.outsider, "merger") == []


def test_snippet_omits_the_label_of_a_private_task_link(team):
    task = team.create_task()
    create_page(team.manager, body=f"Invoice [merger](crewline://tasks/{task['id']})")

    assert "merger" not in search(team.outsider, "invoice")[0]["snippet"]


def test_deleted_message_is_not_found(team):
    message = team.send_message(team.manager, team.project_chat_id, "Invoice")
    team.manager.delete(f"/messages/{message['id']}")

    assert search(team.manager, "invoice") == []


def test_deleted_task_and_its_thread_are_not_found(team):
    task = team.create_task(title="Invoice")
    team.send_message(team.manager, task["conversationId"], "Invoice")
    team.manager.delete(f"/tasks/{task['id']}")

    assert search(team.manager, "invoice") == []


def test_another_workspace_finds_nothing(team, other_team):
    team.create_task(title="Invoice")
    create_page(team.manager, "Invoice")
    team.send_message(team.manager, team.project_chat_id, "Invoice")

    assert search(other_team.owner, "invoice") == []


def test_full_page_of_recent_messages_holds_no_hidden_one(team):
    thread_id = team.create_task(team.client)["conversationId"]
    visible_message = team.send_message(team.manager, thread_id, "Invoice")
    team.send_message(team.manager, team.project_chat_id, "Invoice")

    assert search_ids(team.client, "invoice", limitPerKind=1) == [visible_message["id"]]


def test_client_finds_a_message_of_a_thread_that_they_do_not_follow(team):
    task = team.create_task(team.client)
    team.client.delete(f"/tasks/{task['id']}/follow").raise_for_status()
    team.send_message(team.manager, task["conversationId"], "Invoice")

    assert search_kinds(team.client, "invoice") == ["message"]
