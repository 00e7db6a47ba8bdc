import pytest

from tests.wiki.pages import build_link, create_page, get_task_links, save_page


@pytest.fixture
def page(team):
    """A page at its second revision, which the owner saved."""
    first_revision = create_page(team, "## Deploy", title="Draft")
    return save_page(team.owner, first_revision, title="Final", body="## Ship").json()


def restore_revision(editor, page, revision_number):
    path = f"/wiki/{page['id']}/revisions/{revision_number}/restore"
    return editor.post(path, json={"revisionNumber": page["revisionNumber"]})


def test_history_lists_each_save_newest_first(team, page):
    revisions = team.executor.get_items(f"/wiki/{page['id']}/revisions")

    authors = [(revision["revisionNumber"], revision["authorId"]) for revision in revisions]
    assert authors == [(2, team.owner.id), (1, team.manager.id)]


def test_revision_keeps_its_text(team, page):
    revision = team.executor.get(f"/wiki/{page['id']}/revisions/1").json()

    assert (revision["title"], revision["body"]) == ("Draft", "## Deploy")


def test_restore_saves_the_old_text_as_a_new_revision(team, page):
    restored = restore_revision(team.manager, page, 1).json()

    assert (restored["title"], restored["body"]) == ("Draft", "## Deploy")
    assert restored["revisionNumber"] == 3


def test_history_names_the_restored_revision(team, page):
    restore_revision(team.manager, page, 1).raise_for_status()

    revisions = team.manager.get_items(f"/wiki/{page['id']}/revisions")

    assert [revision["restoredRevisionNumber"] for revision in revisions] == [1, None, None]


def test_restoring_a_heading_repairs_its_links(team, page):
    task = team.create_task(wikiLinks=[build_link(page, "ship")])
    page_without_section = restore_revision(team.manager, page, 1).json()

    restore_revision(team.manager, page_without_section, 2).raise_for_status()

    assert get_task_links(team.manager, task)[0]["headingText"] == "Ship"


def test_restore_over_an_unseen_save_is_refused(team, page):
    save_page(team.owner, page, body="Newer").raise_for_status()

    assert restore_revision(team.manager, page, 1).status_code == 409


def test_executor_cannot_restore(team, page):
    assert restore_revision(team.executor, page, 1).status_code == 403


def test_unknown_revision_is_not_found(team, page):
    assert restore_revision(team.manager, page, 9).status_code == 404
