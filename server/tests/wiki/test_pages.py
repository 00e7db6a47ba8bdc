from concurrent.futures import ThreadPoolExecutor
from random import Random

import pytest

from tests.wiki.pages import create_page, format_task_link, get_page, save_page


def list_titles(reader, **parameters):
    return [page["title"] for page in reader.get_items("/wiki", **parameters)]


def test_staff_outside_every_project_read_a_page(team):
    page = create_page(team, "Tag the release.")

    assert get_page(team.outsider, page)["body"] == "Tag the release."


@pytest.mark.parametrize(
    ("role", "expected_status"),
    [("owner", 201), ("manager", 201), ("executor", 403), ("client", 403)],
)
def test_only_owners_and_managers_create_pages(team, role, expected_status):
    response = getattr(team, role).post("/wiki", json={"title": "Notes", "body": ""})

    assert response.status_code == expected_status


def test_executor_cannot_save_a_page(team):
    response = save_page(team.executor, create_page(team), title="Mine")

    assert (response.status_code, response.json()["message"]) == (403, "Not allowed")


def test_executor_cannot_delete_a_page(team):
    assert team.executor.delete(f"/wiki/{create_page(team)['id']}").status_code == 403


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
def test_page_of_another_workspace_is_not_found(team, other_team, method):
    path = f"/wiki/{create_page(team)['id']}"

    assert other_team.owner.request(method, path, json={"revisionNumber": 1}).status_code == 404


def test_save_changes_only_the_named_field(team):
    page = create_page(team, "Tag the release.")

    saved = save_page(team.owner, page, title="Releases").json()

    assert (saved["title"], saved["body"]) == ("Releases", "Tag the release.")


def test_save_can_empty_the_body(team):
    assert save_page(team.owner, create_page(team), body="").json()["body"] == ""


def test_save_from_a_stale_revision_is_refused(team):
    page = create_page(team)
    save_page(team.owner, page, body="First").raise_for_status()

    response = save_page(team.manager, page, body="Second")

    assert (response.status_code, response.json()["code"]) == (409, "stale_revision")
    assert get_page(team.manager, page)["body"] == "First"


def test_one_of_several_concurrent_saves_succeeds(team):
    page = create_page(team)

    with ThreadPoolExecutor() as executor:
        responses = executor.map(lambda body: save_page(team.owner, page, body=body), "abcd")

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_deleted_page_is_not_found(team):
    path = f"/wiki/{create_page(team)['id']}"

    team.manager.delete(path).raise_for_status()

    assert team.manager.get(path).status_code == 404


def test_body_of_the_maximum_length_is_stored_whole(team):
    body = "Розгортання 🚀 ".ljust(20, "x") * 10_000

    assert create_page(team, body)["body"] == body


def test_body_with_more_words_than_the_search_index_holds_is_saved(team):
    # 200,000 distinct bigrams of six bytes each; a tsvector holds 1 MB.
    body = "".join(map(chr, Random(0).choices(range(0x4E00, 0x9FFF), k=200_000)))

    assert create_page(team, body)["body"] == body


@pytest.mark.parametrize(
    ("fields", "field_name"),
    [
        ({"title": "   "}, "title"),
        ({"title": "x" * 201}, "title"),
        ({"title": "Notes", "body": "x" * 200_001}, "body"),
        ({"title": "Notes", "body": "a\x00b"}, "body"),
    ],
)
def test_invalid_text_is_refused_with_its_field(team, fields, field_name):
    response = team.manager.post("/wiki", json=fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [field_name])


def test_list_starts_with_the_last_saved_page(team):
    first = create_page(team, title="First")
    create_page(team, title="Second")

    save_page(team.manager, first, body="Edited").raise_for_status()

    assert list_titles(team.executor) == ["First", "Second"]


def test_list_continues_from_its_cursor(team):
    create_page(team, title="First")
    create_page(team, title="Second")

    cursor = team.executor.get("/wiki", params={"limit": 1}).json()["nextCursor"]

    assert list_titles(team.executor, cursor=cursor) == ["First"]


@pytest.mark.parametrize("search_text", ["логотип", "diseno", "GRÖSSE", "dis лого"])
def test_search_finds_word_prefixes_in_title_and_body(team, search_text):
    create_page(team, "Оновити **Логотип**: Größe", title="Diseño")
    create_page(team, title="Other")

    assert list_titles(team.executor, q=search_text) == ["Diseño"]


@pytest.mark.parametrize("search_text", ["%", "_", "' | '", "!x:*"])
def test_search_treats_operators_as_text(team, search_text):
    create_page(team)

    assert list_titles(team.executor, q=search_text) == []


def test_query_count_of_a_page_does_not_grow_with_its_tasks(team, record_queries):
    links = [format_task_link(team.create_task()) for _ in range(5)]
    short_page, long_page = create_page(team, links[0]), create_page(team, " ".join(links))

    with record_queries() as short_statements:
        get_page(team.executor, short_page)
    with record_queries() as long_statements:
        get_page(team.executor, long_page)

    assert len(long_statements) == len(short_statements)
