from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.conversations.chats import create_direct_chat, get_conversation, request_direct_chat


def test_pair_has_one_chat(team):
    chat_id = create_direct_chat(team.manager, team.executor)

    assert create_direct_chat(team.executor, team.manager) == chat_id


def test_concurrent_requests_create_one_chat(team):
    pairs = [(team.manager, team.executor), (team.executor, team.manager)] * 4

    with ThreadPoolExecutor(len(pairs)) as pool:
        chat_ids = set(pool.map(lambda pair: create_direct_chat(*pair), pairs))

    assert len(chat_ids) == 1


def test_other_person_receives_their_own_row(team):
    socket = team.executor.connect_socket()

    chat_id = create_direct_chat(team.manager, team.executor)

    assert socket.get_payloads("conversation.updated") == [get_conversation(team.executor, chat_id)]


def test_owner_cannot_see_a_chat_of_others(team):
    chat_id = create_direct_chat(team.manager, team.executor)

    assert team.owner.get(f"/conversations/{chat_id}").status_code == 404


@pytest.mark.parametrize("member_names", [[], ["manager"], ["owner", "executor"]])
def test_chat_needs_exactly_one_other_member(team, member_names):
    member_ids = [getattr(team, name).id for name in member_names]

    response = team.manager.post("/conversations", json={"kind": "direct", "memberIds": member_ids})

    assert "memberIds" in response.json()["fields"]


def test_member_of_another_workspace_is_unknown(team, other_team):
    response = request_direct_chat(team.manager, other_team.manager)

    assert response.json()["fields"] == {"memberIds": "unknown_chat_member"}


def test_chat_cannot_be_left(team):
    chat_id = create_direct_chat(team.manager, team.executor)

    response = team.manager.delete(f"/conversations/{chat_id}/members/{team.manager.id}")

    assert response.status_code == 403


def test_chat_keeps_the_name_of_a_removed_member(team):
    chat_id = create_direct_chat(team.manager, team.executor)

    team.owner.delete(f"/members/{team.executor.id}").raise_for_status()

    assert get_conversation(team.manager, chat_id)["title"] == "Lena Lang"
