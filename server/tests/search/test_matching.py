import pytest

from tests.conversations.chats import create_direct_chat, create_group
from tests.search.searches import create_page, get_highlights, search, search_ids


@pytest.mark.parametrize(
    ("query", "title", "expected_highlights"),
    [
        ("логотип", "Оновити Логотип", ["Логотип"]),
        ("diseno", "Diseño", ["Diseño"]),
        ("diseño", "Disen\u0303o final", ["Disen\u0303o"]),
        ("GRÖSSE", "Maße und Größe prüfen", ["Größe"]),
        ("lodz", "Łódź office", ["Łódź"]),
        ("log", "Fix login", ["login"]),
        ("login fix", "Fix login", ["Fix", "login"]),
        ("東京", "明日東京へ行く", ["東京"]),
        ("회의", "내일 회의실", ["회의실"]),
        ("logo", "🎉 Logo", ["Logo"]),
        ("50%", "Discount 50%", ["50"]),
        ("logo_final", "Use logo_final.svg", ["logo", "final"]),
        ("o'brien", "Call O'Brien", ["O", "Brien"]),
        ('"fix" & !login:* | (', "Fix login", ["Fix", "login"]),
    ],
)
def test_query_finds_and_highlights_a_title(team, query, title, expected_highlights):
    team.create_task(title=title)

    [result] = search(team.manager, query, kind="task")

    assert get_highlights(result["titleSegments"]) == expected_highlights


@pytest.mark.parametrize("query", ["ogin", "fix logout", "%", "_", "'", "\\", "", "  ", "\x00"])
def test_query_finds_nothing(team, query):
    team.create_task(title="Fix login")

    assert search(team.manager, query) == []


def test_overlong_query_is_refused(team):
    assert team.manager.get("/search", params={"q": "a" * 201}).status_code == 422


def test_task_is_found_by_its_description(team):
    team.create_task(description="The button does nothing")

    assert search(team.manager, "button")[0]["snippet"] == "The button does nothing"


def test_page_snippet_has_no_markdown(team):
    create_page(team.manager, body="# Deploy\n\nRun the **release** script")

    assert search(team.executor, "release")[0]["snippet"] == "Run the release script"


def test_snippet_starts_shortly_before_a_late_match(team):
    team.send_message(team.manager, team.project_chat_id, "word " * 500 + "invoice " + "end " * 99)

    snippet = search(team.manager, "invoice")[0]["snippet"]

    assert snippet.startswith("…word word word word word invoice end")
    assert len(snippet) <= 161


def test_snippet_shows_a_mention_as_a_name(team):
    team.send_message(team.manager, team.project_chat_id, f"<@{team.executor.id}> the invoice")

    assert search(team.manager, "invoice")[0]["snippet"] == "@Lena Lang the invoice"


def test_message_result_names_its_thread_and_author(team):
    task = team.create_task()
    team.send_message(team.executor, task["conversationId"], "The invoice")

    [result] = search(team.manager, "invoice")

    expected = {"title": "Fix login", "taskId": task["id"], "personId": team.executor.id}
    assert expected.items() <= result.items()


@pytest.mark.parametrize(("query", "expected_count"), [("invoice", 0), ("receipt", 1)])
def test_edited_message_is_found_by_its_new_words_only(team, query, expected_count):
    message = team.send_message(team.manager, team.project_chat_id, "The invoice")
    team.manager.patch(f"/messages/{message['id']}", json={"text": "The receipt"})

    assert len(search(team.manager, query)) == expected_count


def test_group_is_found_by_its_name(team):
    group_id = create_group(team.manager, team.executor, name="Diseño gráfico")

    assert search_ids(team.executor, "grafico dis") == [group_id]


def test_project_chat_is_found_by_the_project_name(team):
    assert search_ids(team.executor, "webs") == [team.project_chat_id]


@pytest.mark.parametrize(("query", "expected_count"), [("mayer", 1), ("lena", 0)])
def test_direct_chat_is_found_by_the_other_persons_name(team, query, expected_count):
    create_direct_chat(team.manager, team.executor)

    assert len(search(team.executor, query)) == expected_count
