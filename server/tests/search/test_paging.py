import pytest

from tests.conversations.chats import create_group
from tests.search.searches import create_page, search, search_ids


def add_match_of_each_kind(team):
    return {
        "conversation": create_group(team.manager, team.executor, name="Launch"),
        "task": team.create_task(title="Launch")["id"],
        "wiki_page": create_page(team.manager, "Launch")["id"],
        "message": team.send_message(team.manager, team.project_chat_id, "Launch")["id"],
    }


@pytest.fixture
def expected_ids(team):
    """Two matches of each kind, in the order of the results."""
    older, newer = add_match_of_each_kind(team), add_match_of_each_kind(team)
    return [matches[kind] for kind in older for matches in (newer, older)]


def test_results_are_grouped_by_kind_and_newest_first(team, expected_ids):
    assert search_ids(team.manager, "launch") == expected_ids


@pytest.mark.parametrize("limit", [1, 2, 3, 7])
def test_cursor_continues_after_the_first_page(team, expected_ids, limit):
    first_page = team.manager.get("/search", params={"q": "launch", "limit": limit}).json()

    next_ids = search_ids(team.manager, "launch", cursor=first_page["nextCursor"])

    assert next_ids == expected_ids[limit:]


def test_limit_per_kind_keeps_the_newest_of_each(team, expected_ids):
    assert search_ids(team.manager, "launch", limitPerKind=1) == expected_ids[::2]


@pytest.mark.parametrize("kind", ["conversation", "task", "wiki_page", "message"])
def test_kind_excludes_the_other_kinds(team, kind):
    match_ids = add_match_of_each_kind(team)

    assert search_ids(team.manager, "launch", kind=kind) == [match_ids[kind]]


def test_invalid_cursor_is_refused(team):
    assert team.manager.get("/search", params={"q": "a", "cursor": "W10="}).status_code == 422


def test_query_count_does_not_grow_with_the_results(team, record_queries):
    add_match_of_each_kind(team)
    with record_queries() as short_list_statements:
        search(team.manager, "launch")
    add_match_of_each_kind(team)

    with record_queries() as long_list_statements:
        search(team.manager, "launch")

    assert len(long_list_statements) == len(short_list_statements)


def test_full_page_of_recent_messages_skips_the_index_query(team, record_queries):
    message_ids = [
        team.send_message(team.manager, team.project_chat_id, "Launch")["id"] for _ in range(3)
    ]

    with record_queries() as statements:
        result_ids = search_ids(team.manager, "launch", kind="message", limit=2)

    assert result_ids == [message_ids[2], message_ids[1]]
    assert sum("FROM messages" in statement for statement in statements) == 1
