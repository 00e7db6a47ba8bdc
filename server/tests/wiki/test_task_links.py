from uuid import uuid4

from tests.wiki.pages import (
    build_link,
    create_page,
    format_task_link,
    get_page,
    get_task_links,
    save_page,
    update_task,
)


def list_related_ids(reader, page):
    return [task["id"] for task in get_page(reader, page)["relatedTasks"]]


def test_task_shows_its_page_and_section(team):
    page = create_page(team)

    task = team.create_task(wikiLinks=[build_link(page, "deploy")])

    expected_names = {"pageTitle": "Release handbook", "headingText": "Deploy"}
    assert task["wikiLinks"] == [build_link(page, "deploy") | expected_names]


def test_links_keep_their_order_without_duplicates(team):
    page = create_page(team, "# A\n# B")

    task = team.create_task(wikiLinks=[build_link(page, slug) for slug in ("b", None, "a", "b")])

    assert [link["headingSlug"] for link in task["wikiLinks"]] == ["b", None, "a"]


def test_related_task_has_its_current_status(team):
    page = create_page(team)
    task = team.create_task(wikiLinks=[build_link(page)])

    update_task(team.manager, task, status="in_progress").raise_for_status()

    assert get_page(team.executor, page)["relatedTasks"][0]["status"] == "in_progress"


def test_task_both_attached_and_linked_in_the_text_is_related_once(team):
    task = team.create_task()
    page = create_page(team, format_task_link(task))

    update_task(team.manager, task, wikiLinks=[build_link(page)]).raise_for_status()

    assert list_related_ids(team.executor, page) == [task["id"]]


def test_removing_a_link_from_the_text_removes_the_related_task(team):
    page = create_page(team, format_task_link(team.create_task()))

    save_page(team.manager, page, body="Nothing").raise_for_status()

    assert list_related_ids(team.manager, page) == []


def test_related_tasks_omit_a_hidden_task(team):
    page = create_page(team)
    team.create_task(wikiLinks=[build_link(page)])

    assert list_related_ids(team.outsider, page) == []


def test_link_to_a_task_of_another_workspace_relates_nothing(team, other_team):
    page = create_page(team, format_task_link(other_team.create_task()))

    assert page["relatedTasks"] == []


def test_link_survives_renaming_the_page(team):
    page = create_page(team)
    task = team.create_task(wikiLinks=[build_link(page, "deploy")])

    save_page(team.manager, page, title="Releases").raise_for_status()

    [link] = get_task_links(team.executor, task)
    assert (link["pageTitle"], link["headingText"]) == ("Releases", "Deploy")


def test_renaming_the_heading_leaves_a_link_without_a_section(team):
    page = create_page(team)
    task = team.create_task(wikiLinks=[build_link(page, "deploy")])

    save_page(team.manager, page, body="## Ship").raise_for_status()

    [link] = get_task_links(team.executor, task)
    assert (link["headingSlug"], link["headingText"]) == ("deploy", None)


def test_link_to_a_removed_section_does_not_block_a_task_save(team):
    page = create_page(team)
    task = team.create_task(wikiLinks=[build_link(page, "deploy")])
    save_page(team.manager, page, body="## Ship").raise_for_status()

    links = [build_link(page, "deploy"), build_link(page, "ship")]
    response = update_task(team.manager, task, wikiLinks=links)

    assert [link["headingText"] for link in response.json()["wikiLinks"]] == [None, "Ship"]


def test_new_link_to_an_unknown_section_is_refused(team):
    links = [build_link(create_page(team), "unknown")]

    response = update_task(team.manager, team.create_task(), wikiLinks=links)

    assert response.json()["fields"] == {"wikiLinks": "wiki_section_missing"}


def test_link_to_a_page_of_another_workspace_is_refused(team, other_team):
    links = [build_link(create_page(other_team))]

    response = update_task(team.manager, team.create_task(), wikiLinks=links)

    assert response.json()["fields"] == {"wikiLinks": "wiki_page_missing"}


def test_more_than_twenty_links_are_refused(team):
    links = [{"pageId": str(uuid4())} for _ in range(21)]

    response = update_task(team.manager, team.create_task(), wikiLinks=links)

    assert response.json()["fields"] == {"wikiLinks": "too_long"}


def test_deleting_a_page_removes_its_links(team):
    page = create_page(team)
    task = team.create_task(wikiLinks=[build_link(page)])

    team.manager.delete(f"/wiki/{page['id']}").raise_for_status()

    assert get_task_links(team.manager, task) == []
