from uuid import uuid4

import pytest

from tests.notifications.steps import list_pushes, mention, update_prefs, update_task


def list_topics(user):
    return [push["topic"] for push in list_pushes(user)]


def mute_conversation(user, conversation_id):
    path = f"/conversations/{conversation_id}/settings"
    user.patch(path, json={"isMuted": True}).raise_for_status()


def test_author_is_not_notified_of_their_own_mention(team, deliver):
    mention(team, team.manager)
    deliver()

    assert list_topics(team.manager) == []


def test_author_is_not_notified_of_their_own_task_changes(team, deliver):
    task = team.create_task(assigneeIds=[team.manager.id])
    update_task(team.manager, task, status="in_progress")
    deliver()

    assert list_topics(team.manager) == []


def test_mention_outranks_a_new_message(team, deliver):
    mention(team, team.executor)
    deliver()

    assert (list_topics(team.executor), list_topics(team.owner)) == (["mention"], ["message"])


def test_mention_arrives_as_a_new_message_when_only_that_topic_is_enabled(team, deliver):
    update_prefs(team.executor, topics={"mention": False})

    mention(team, team.executor)
    deliver()

    assert list_topics(team.executor) == ["message"]


def test_muted_conversation_delivers_only_mentions(team, deliver):
    mute_conversation(team.executor, team.project_chat_id)

    team.send_message(team.manager, team.project_chat_id)
    mention(team, team.executor)
    deliver()

    assert list_topics(team.executor) == ["mention"]


def test_muted_thread_delivers_no_status_change(team, deliver):
    task = team.create_task(team.executor)
    mute_conversation(team.executor, task["conversationId"])

    update_task(team.manager, task, status="in_progress")
    deliver()

    assert list_topics(team.executor) == []


def test_status_change_reaches_only_followers(team, deliver):
    task = team.create_task()
    team.executor.put(f"/tasks/{task['id']}/follow").raise_for_status()

    update_task(team.manager, task, status="in_progress")
    deliver()

    assert (list_topics(team.executor), list_topics(team.other_executor)) == (["status"], [])


def test_only_an_added_assignee_is_notified(team, deliver):
    task = team.create_task(assigneeIds=[team.executor.id])

    update_task(team.manager, task, assigneeIds=[team.executor.id, team.other_executor.id])
    deliver()

    assert list_topics(team.executor) == list_topics(team.other_executor) == ["assignment"]


@pytest.mark.parametrize(
    ("member_name", "expected_topics"),
    [("owner", ["assignment"]), ("manager", ["assignment"]), ("executor", []), ("client", [])],
)
def test_client_task_notifies_owners_and_managers(team, deliver, member_name, expected_topics):
    team.create_task(team.client)
    deliver()

    assert list_topics(getattr(team, member_name)) == expected_topics


@pytest.mark.parametrize("member_name", ["client", "outsider"])
def test_project_chat_notifies_nobody_outside_it(team, deliver, member_name):
    member = getattr(team, member_name)

    team.send_message(team.manager, team.project_chat_id, f"@{member.display_name} hello")
    deliver()

    assert list_topics(member) == []


def test_repeated_send_notifies_once(team, deliver):
    message_id = str(uuid4())

    team.send_message(team.manager, team.project_chat_id, id=message_id)
    team.send_message(team.manager, team.project_chat_id, id=message_id)
    deliver()

    assert list_topics(team.executor) == ["message"]


def test_edit_notifies_only_newly_mentioned_people(team, deliver):
    message = mention(team, team.executor)
    deliver()

    text = f"<@{team.executor.id}> <@{team.owner.id}> please check"
    team.manager.patch(f"/messages/{message['id']}", json={"text": text}).raise_for_status()
    deliver()

    assert list_topics(team.executor) == ["mention"]
    assert list_topics(team.owner) == ["mention", "message"]


def test_only_the_picked_one_of_two_namesakes_is_mentioned(team, deliver):
    first, second = team.add_member("manager", "Sam Lee"), team.add_member("manager", "Sam Lee")

    mention(team, second, conversation_id=team.create_task()["conversationId"])
    deliver()

    assert (list_topics(first), list_topics(second)) == ([], ["mention"])


def test_message_adds_its_deliveries_in_one_statement(team, record_queries):
    with record_queries() as statements:
        mention(team, team.executor)

    assert len([text for text in statements if "notification_" in text]) == 1
