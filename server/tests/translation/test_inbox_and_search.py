import pytest

from tests.conversations.chats import get_conversation
from tests.search.searches import create_page, get_highlights, search


@pytest.fixture
def translate_response(engine, reader, run_jobs):
    """Read `path` as the German reader, and run the translations that this starts."""

    def read_and_run_jobs(path):
        reader.get(path).raise_for_status()
        run_jobs()

    return read_and_run_jobs


@pytest.fixture
def translated_message(chat, translate_response):
    message = chat.send("Good morning")
    translate_response("/conversations")
    return message


@pytest.fixture
def translated_task(team, reader, translate_response):
    task = team.create_task(assigneeIds=[reader.id])
    translate_response("/conversations")
    return task


@pytest.mark.usefixtures("translated_message")
def test_preview_is_in_the_readers_language(chat):
    assert get_conversation(chat.reader, chat.id)["lastMessage"]["displayText"] == "Guten Morgen"


@pytest.mark.usefixtures("engine")
def test_preview_is_the_original_while_its_translation_is_pending(chat):
    chat.send("Good morning")

    conversation = get_conversation(chat.reader, chat.id)

    assert conversation["lastMessage"]["displayText"] == "Good morning"
    assert conversation["translationStatus"] == "pending"


def test_thread_title_is_in_the_readers_language(reader, translated_task):
    thread = get_conversation(reader, translated_task["conversationId"])

    assert thread["title"] == "Anmeldung reparieren"


@pytest.mark.parametrize(
    ("query", "expected_snippet"), [("guten", "Guten Morgen"), ("good", "Good morning")]
)
@pytest.mark.usefixtures("translated_message")
def test_message_is_quoted_in_the_language_of_the_query(reader, query, expected_snippet):
    assert [result["snippet"] for result in search(reader, query)] == [expected_snippet]


@pytest.mark.usefixtures("translated_message")
def test_message_that_matches_in_both_languages_is_listed_once(reader):
    assert [result["snippet"] for result in search(reader, "mor")] == ["Guten Morgen"]


def test_edited_message_is_not_found_by_its_previous_translation(chat, translated_message):
    chat.edit(translated_message, "Good night")

    assert search(chat.reader, "morgen") == []


@pytest.mark.usefixtures("translated_message")
def test_translation_of_a_hidden_message_is_not_found(team):
    outsider = team.add_member("executor", "Otto Ott", read_language="de")

    assert search(outsider, "guten") == []


@pytest.mark.usefixtures("translated_task")
def test_task_is_found_by_its_translated_title(reader):
    [result] = search(reader, "anmeld")

    assert get_highlights(result["titleSegments"]) == ["Anmeldung"]


@pytest.fixture
def page_with_task_link(team, translate_response):
    link = f"[merger](crewline://tasks/{team.create_task()['id']})"
    page = create_page(team.manager, "Handbook", f"See {link}")
    translate_response(f"/wiki/{page['id']}")


@pytest.mark.parametrize(("query", "expected_snippets"), [("siehe", ["Siehe …"]), ("merger", [])])
@pytest.mark.usefixtures("page_with_task_link")
def test_translated_page_hides_its_task_link_labels(reader, query, expected_snippets):
    assert [result["snippet"] for result in search(reader, query)] == expected_snippets


def test_full_page_of_recent_messages_includes_translations(reader, translated_message):
    [result] = search(reader, "guten", limitPerKind=1)

    assert result["id"] == translated_message["id"]
