import pytest

from tests.attachments.uploads import upload_document
from tests.conversations.chats import (
    create_direct_chat,
    create_group,
    get_conversation,
    get_inbox_ids,
    update_settings,
)


@pytest.fixture
def conversation_ids(team):
    """One conversation of each kind for the executor, from the oldest to the newest."""
    return {
        "project": team.project_chat_id,
        "task": team.create_task(assigneeIds=[team.executor.id])["conversationId"],
        "group": create_group(team.manager, team.executor),
        "direct": create_direct_chat(team.manager, team.executor),
    }


@pytest.mark.parametrize(
    ("inbox_filter", "expected_kinds"),
    [
        ("all", ["direct", "group", "task", "project"]),
        ("tasks", ["task"]),
        ("chats", ["direct", "group", "project"]),
    ],
)
@pytest.mark.usefixtures("conversation_ids")
def test_filter_selects_kinds(team, inbox_filter, expected_kinds):
    items = team.executor.get_items("/conversations", filter=inbox_filter)

    assert [item["kind"] for item in items] == expected_kinds


@pytest.mark.parametrize(
    ("kind", "expected_title"),
    [
        ("project", "Website"),
        ("task", "Fix login"),
        ("group", "Design crew"),
        ("direct", "Mark Mayer"),
    ],
)
def test_title_depends_on_the_kind(team, conversation_ids, kind, expected_title):
    assert get_conversation(team.executor, conversation_ids[kind])["title"] == expected_title


def test_message_moves_its_conversation_to_the_top(team, conversation_ids):
    team.send_message(team.manager, conversation_ids["project"])

    assert get_inbox_ids(team.executor)[0] == conversation_ids["project"]


def test_status_change_moves_the_thread_to_the_top(team, conversation_ids):
    task_id = get_conversation(team.manager, conversation_ids["task"])["taskId"]

    team.manager.patch(f"/tasks/{task_id}", json={"status": "in_progress"})

    assert get_inbox_ids(team.executor)[0] == conversation_ids["task"]


def test_pinned_conversation_stays_above_newer_ones(team, conversation_ids):
    update_settings(team.executor, conversation_ids["project"], isPinned=True)

    team.send_message(team.manager, conversation_ids["group"])

    assert get_inbox_ids(team.executor)[0] == conversation_ids["project"]


def test_pages_continue_from_pinned_to_other_conversations(team, conversation_ids):
    update_settings(team.executor, conversation_ids["project"], isPinned=True)
    first_page = team.executor.get("/conversations", params={"limit": 1}).json()

    next_ids = get_inbox_ids(team.executor, cursor=first_page["nextCursor"])

    assert next_ids == [conversation_ids[kind] for kind in ("direct", "group", "task")]


def test_settings_apply_only_to_the_caller(team):
    update_settings(team.executor, team.project_chat_id, isPinned=True, isMuted=True)

    conversation = get_conversation(team.manager, team.project_chat_id)

    assert (conversation["isPinned"], conversation["isMuted"]) == (False, False)


def test_muting_keeps_the_pin(team):
    update_settings(team.executor, team.project_chat_id, isPinned=True)

    conversation = update_settings(team.executor, team.project_chat_id, isMuted=True).json()

    assert (conversation["isPinned"], conversation["isMuted"]) == (True, True)


def test_settings_of_an_unfollowed_thread_are_refused(team):
    response = update_settings(team.executor, team.create_task()["conversationId"], isMuted=True)

    assert (response.status_code, response.json()["code"]) == (409, "not_following")


def test_preview_is_the_last_message(team):
    team.send_message(team.manager, team.project_chat_id, "First")
    team.send_message(team.owner, team.project_chat_id, "Second")

    [item] = team.executor.get_items("/conversations")

    assert item["lastMessage"]["displayText"] == "Second"


def test_preview_holds_the_files_of_the_last_message(team):
    attachment_id = upload_document(team.manager)
    path = f"/conversations/{team.project_chat_id}/messages"
    team.manager.post(path, json={"text": "", "attachmentIds": [attachment_id]})

    [item] = team.executor.get_items("/conversations")

    assert [file["id"] for file in item["lastMessage"]["attachments"]] == [attachment_id]


def test_preview_of_a_reply_names_its_parent(team):
    parent = team.send_message(team.manager, team.project_chat_id, "Ready?")
    path = f"/conversations/{team.project_chat_id}/messages"
    team.owner.post(path, json={"text": "Yes", "parentId": parent["id"]})

    [item] = team.executor.get_items("/conversations")

    assert item["lastMessage"]["parentId"] == parent["id"]


def test_preview_of_a_deleted_message_has_no_text(team):
    message = team.send_message(team.manager, team.project_chat_id, "Secret")
    team.manager.delete(f"/messages/{message['id']}")

    [item] = team.executor.get_items("/conversations")

    assert item["lastMessage"]["displayText"] == ""


def test_unfollowed_thread_is_not_in_the_inbox(team):
    assert team.create_task()["conversationId"] not in get_inbox_ids(team.executor)


def test_unfollowed_thread_is_readable(team):
    thread_id = team.create_task()["conversationId"]

    assert get_conversation(team.executor, thread_id)["isMember"] is False


def test_deleted_task_leaves_the_inbox(team):
    task = team.create_task()

    team.manager.delete(f"/tasks/{task['id']}")

    assert task["conversationId"] not in get_inbox_ids(team.manager)


def test_conversation_of_another_workspace_is_not_found(team, other_team):
    assert other_team.owner.get(f"/conversations/{team.project_chat_id}").status_code == 404


def test_query_count_does_not_grow_with_the_inbox(team, record_queries):
    with record_queries() as short_inbox_statements:
        team.manager.get_items("/conversations")
    for _ in range(3):
        team.send_message(team.executor, team.create_task()["conversationId"])
        team.send_message(team.executor, create_group(team.manager, team.executor))

    with record_queries() as long_inbox_statements:
        team.manager.get_items("/conversations")

    assert len(long_inbox_statements) == len(short_inbox_statements) == 2
