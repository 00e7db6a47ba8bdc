"""What becomes of the chats of a member who is removed and invited again."""

import pytest

from tests.conversations.chats import create_direct_chat, create_group, get_conversation
from tests.workspaces.steps import get_error, join_team


def remove_executor(team):
    team.owner.delete(f"/members/{team.executor.id}").raise_for_status()


def reinvite_member(team, member):
    team.owner.delete(f"/members/{member.id}").raise_for_status()
    return join_team(team, email=member.email)


@pytest.mark.parametrize("create_chat", [create_direct_chat, create_group])
def test_returning_member_cannot_read_a_former_chat(team, create_chat):
    chat_id = create_chat(team.manager, team.executor)

    returning_member = reinvite_member(team, team.executor)

    assert returning_member.get(f"/conversations/{chat_id}/messages").status_code == 404


@pytest.mark.parametrize("path", ["/conversations", "/mentions", "/notifications", "/search?q=pay"])
def test_returning_member_lists_nothing_of_a_former_direct_chat(team, run_jobs, path):
    team.send_message(team.manager, create_direct_chat(team.manager, team.executor), "@Lena pay")
    run_jobs()
    assert "pay" in team.executor.get(path).text

    returning_member = reinvite_member(team, team.executor)

    assert returning_member.get_items(path) == []


def test_other_person_keeps_the_history(team):
    chat_id = create_direct_chat(team.manager, team.executor)
    message = team.send_message(team.manager, chat_id)

    reinvite_member(team, team.executor)

    assert team.manager.get_items(f"/conversations/{chat_id}/messages") == [message]


def test_other_person_loses_the_history_by_rejoining_too(team):
    chat_id = create_direct_chat(team.manager, team.executor)
    remove_executor(team)

    returning_manager = reinvite_member(team, team.manager)

    assert returning_manager.get(f"/conversations/{chat_id}").status_code == 404


def test_pair_starts_a_new_chat(team):
    former_chat_id = create_direct_chat(team.manager, team.executor)

    returning_member = reinvite_member(team, team.executor)

    assert create_direct_chat(team.manager, returning_member) != former_chat_id


def test_chat_with_a_removed_member_offers_no_posting(team):
    chat_id = create_direct_chat(team.manager, team.executor)

    remove_executor(team)

    assert get_conversation(team.manager, chat_id)["canPost"] is False


def test_chat_with_a_removed_member_refuses_a_message(team):
    chat_id = create_direct_chat(team.manager, team.executor)
    remove_executor(team)

    response = team.manager.post(f"/conversations/{chat_id}/messages", json={"text": "Hello"})

    assert get_error(response) == (409, "chat_closed")


def test_removal_closes_no_chat_of_other_people(team):
    chat_id = create_direct_chat(team.manager, team.other_executor)

    remove_executor(team)

    assert get_conversation(team.manager, chat_id)["canPost"] is True


def test_open_app_of_the_other_person_refetches(team):
    create_direct_chat(team.manager, team.executor)
    socket = team.manager.connect_socket()

    remove_executor(team)

    assert socket.get_payloads("resync.required") == [{}]
