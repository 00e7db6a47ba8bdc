from uuid import uuid4

import pytest

from tests.notifications.steps import list_pushes, send_mention, update_prefs, update_task


def list_topics(user):
    return [push["topic"] for push in list_pushes(user)]


def mute_conversation(user, conversation_id):
    path = f"/conversations/{conversation_id}/settings"
    user.patch(path, json={"isMuted": True}).raise_for_status()


def test_author_is_not_notified_of_their_own_mention(team, run_deliveries):
    send_mention(team, team.manager)
    run_deliveries()

    assert list_topics(team.manager) == []


def test_author_is_not_notified_of_their_own_task_changes(team, run_deliveries):
    task = team.create_task(assigneeIds=[team.manager.id])
    update_task(team.manager, task, status="in_progress")
    run_deliveries()

    assert list_topics(team.manager) == []


def test_mention_outranks_a_new_message(team, run_deliveries):
    send_mention(team, team.executor)
    run_deliveries()

    assert (list_topics(team.executor), list_topics(team.owner)) == (["mention"], ["message"])


def test_mention_arrives_as_a_new_message_when_only_that_topic_is_enabled(team, run_deliveries):
    update_prefs(team.executor, topics={"mention": False})

    send_mention(team, team.executor)
    run_deliveries()

    assert list_topics(team.executor) == ["message"]


def test_muted_conversation_delivers_only_mentions(team, run_deliveries):
    mute_conversation(team.executor, team.project_chat_id)

    team.send_message(team.manager, team.project_chat_id)
    send_mention(team, team.executor)
    run_deliveries()

    assert list_topics(team.executor) == ["mention"]


def test_muted_thread_delivers_no_status_change(team, run_deliveries):
    task = team.create_task(team.executor)
    mute_conversation(team.executor, task["conversationId"])

    update_task(team.manager, task, status="in_progress")
    run_deliveries()

    assert list_topics(team.executor) == []


def test_status_change_reaches_only_followers(team, run_deliveries):
    task = team.create_task()
    team.executor.put(f"/tasks/{task['id']}/follow").raise_for_status()

    update_task(team.manager, task, status="in_progress")
    run_deliveries()

    assert (list_topics(team.executor), list_topics(team.other_executor)) == (["status"], [])


def test_only_an_added_assignee_is_notified(team, run_deliveries):
    task = team.create_task(assigneeIds=[team.executor.id])

    update_task(team.manager, task, assigneeIds=[team.executor.id, team.other_executor.id])
    run_deliveries()

    assert list_topics(team.executor) == list_topics(team.other_executor) == ["assignment"]


@pytest.mark.parametrize(
    ("member_name", "expected_topics"),
    [("owner", ["assignment"]), ("manager", ["assignment"]), ("executor", []), ("client", [])],
)
def test_client_task_notifies_owners_and_managers(
    team, run_deliveries, member_name, expected_topics
):
    team.create_task(team.client)
    run_deliveries()

    assert list_topics(getattr(team, member_name)) == expected_topics


@pytest.mark.parametrize("member_name", ["client", "outsider"])
def test_project_chat_notifies_nobody_outside_it(team, run_deliveries, member_name):
    member = getattr(team, member_name)

    team.send_message(team.manager, team.project_chat_id, f"@{member.display_name} hello")
    run_deliveries()

    assert list_topics(member) == []


def test_repeated_send_notifies_once(team, run_deliveries):
    message_id = str(uuid4())

    team.send_message(team.manager, team.project_chat_id, id=message_id)
    team.send_message(team.manager, team.project_chat_id, id=message_id)
    run_deliveries()

    assert list_topics(team.executor) == ["message"]


def test_edit_notifies_only_newly_mentioned_people(team, run_deliveries):
    message = send_mention(team, team.executor)
    run_deliveries()

    text = f"<@{team.executor.id}> <@{team.owner.id}> please check"
    team.manager.patch(f"/messages/{message['id']}", json={"text": text}).raise_for_status()
    run_deliveries()

    assert list_topics(team.executor) == ["mention"]
    assert list_topics(team.owner) == ["mention", "message"]


def test_only_the_picked_one_of_two_namesakes_is_mentioned(team, run_deliveries):
    first, second = team.add_member("manager", "Sam Lee"), team.add_member("manager", "Sam Lee")

    send_mention(team, second, conversation_id=team.create_task()["conversationId"])
    run_deliveries()

    assert (list_topics(first), list_topics(second)) == ([], ["mention"])


def test_message_adds_its_deliveries_in_one_statement(team, record_queries):
    with record_queries() as statements:
        send_mention(team, team.executor)

    assert len([text for text in statements if "notification_" in text]) == 1
