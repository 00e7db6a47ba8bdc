from concurrent.futures import ThreadPoolExecutor
from urllib.parse import quote

import pytest

from crewline.messages.reaction_service import MAX_DISTINCT_EMOJI_COUNT


@pytest.fixture
def message(chat):
    return chat.send()


def get_path(message, emoji="👍"):
    return f"/messages/{message['id']}/reactions/{quote(emoji)}"


def test_reactions_are_grouped_by_emoji_in_order_of_first_use(team, chat, message):
    team.manager.put(get_path(message, "🎉"))
    team.owner.put(get_path(message, "👍"))
    team.executor.put(get_path(message, "🎉"))

    assert chat.get_message(message)["reactions"] == [
        {"emoji": "🎉", "count": 2, "userIds": [team.manager.id, team.executor.id]},
        {"emoji": "👍", "count": 1, "userIds": [team.owner.id]},
    ]


def test_concurrent_repeated_reaction_counts_once(team, chat, message):
    with ThreadPoolExecutor(5) as executor:
        list(executor.map(lambda _: team.owner.put(get_path(message)).raise_for_status(), range(5)))

    assert chat.get_message(message)["reactions"][0]["count"] == 1


def test_removal_keeps_the_reactions_of_others(team, message):
    team.owner.put(get_path(message))
    team.manager.put(get_path(message))

    response = team.manager.delete(get_path(message))

    assert response.json()["reactions"][0]["userIds"] == [team.owner.id]


def test_removing_a_missing_reaction_succeeds(team, message):
    assert team.manager.delete(get_path(message)).status_code == 200


@pytest.mark.parametrize("emoji", ["👍🏽", "👨‍👩‍👧", "🇺🇦", "#️⃣", "❤️", "🏳️‍🌈"])
def test_emoji_sequence_is_one_reaction(team, message, emoji):
    assert team.manager.put(get_path(message, emoji)).json()["reactions"][0]["emoji"] == emoji


def test_unqualified_emoji_joins_its_qualified_form(team, message):
    team.owner.put(get_path(message, "\u2764\ufe0f"))

    response = team.manager.put(get_path(message, "\u2764"))

    assert [reaction["count"] for reaction in response.json()["reactions"]] == [2]


@pytest.mark.parametrize("text", ["ok", "1", "👍👍", "👍 ", ":thumbs_up:"])
def test_text_that_is_not_one_emoji_is_refused(team, message, text):
    assert team.manager.put(get_path(message, text)).json()["fields"] == {"emoji": "invalid_emoji"}


def test_emoji_count_is_limited(team, message):
    for offset in range(MAX_DISTINCT_EMOJI_COUNT):
        team.manager.put(get_path(message, chr(ord("😀") + offset))).raise_for_status()

    assert team.manager.put(get_path(message)).json()["code"] == "too_many_reactions"


def test_deleted_message_takes_no_reaction(team, message):
    team.executor.delete(f"/messages/{message['id']}")

    assert team.manager.put(get_path(message)).json()["code"] == "message_deleted"


def test_member_without_access_cannot_react(team, message):
    assert team.outsider.put(get_path(message)).status_code == 404
