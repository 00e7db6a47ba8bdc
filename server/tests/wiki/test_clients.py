import pytest

from tests.wiki.pages import (
    build_link,
    create_page,
    format_task_link,
    get_page,
    share_page,
    update_task,
)


def can_read(reader, page):
    return reader.get(f"/wiki/{page['id']}").status_code == 200


def test_client_lists_only_pages_attached_to_their_tasks(team):
    create_page(team, title="Internal")
    share_page(team, create_page(team, title="Shared"))

    assert [page["title"] for page in team.client.get_items("/wiki")] == ["Shared"]


def test_page_shared_with_one_client_is_hidden_from_another(team):
    page = create_page(team)
    share_page(team, page)

    assert (can_read(team.client, page), can_read(team.other_client, page)) == (True, False)


def test_task_link_in_the_text_shares_nothing(team):
    page = create_page(team, format_task_link(team.create_task(assigneeIds=[team.client.id])))

    assert not can_read(team.client, page)
    assert not page["isSharedWithClient"]


@pytest.mark.parametrize("changes", [{"wikiLinks": []}, {"assigneeIds": []}])
def test_detaching_or_unassigning_ends_the_access(team, changes):
    page = create_page(team)

    update_task(team.manager, share_page(team, page), **changes).raise_for_status()

    assert not can_read(team.client, page)


def test_deleting_the_task_ends_the_access(team):
    page = create_page(team)

    team.manager.delete(f"/tasks/{share_page(team, page)['id']}").raise_for_status()

    assert not can_read(team.client, page)


@pytest.mark.parametrize("path", ["revisions", "revisions/1"])
def test_client_cannot_read_revisions(team, path):
    page = create_page(team)
    share_page(team, page)

    assert team.client.get(f"/wiki/{page['id']}/{path}").status_code == 403


def test_staff_see_which_pages_are_shared(team):
    create_page(team, title="Internal")
    share_page(team, create_page(team, title="Shared"))

    pages = team.outsider.get_items("/wiki")

    sharing = {page["title"]: page["isSharedWithClient"] for page in pages}
    assert sharing == {"Internal": False, "Shared": True}


def test_page_attached_to_a_staff_task_is_not_shared(team):
    page = create_page(team)

    team.create_task(wikiLinks=[build_link(page)])

    assert not get_page(team.manager, page)["isSharedWithClient"]


def test_client_cannot_attach_a_page_on_create(team):
    fields = {"projectId": team.project_id, "title": "Mine"}

    response = team.client.post(
        "/tasks", json=fields | {"wikiLinks": [build_link(create_page(team))]}
    )

    assert response.status_code == 403


def test_client_cannot_attach_a_page_on_update(team):
    task = team.create_task(team.client)

    response = update_task(team.client, task, wikiLinks=[build_link(create_page(team))])

    assert response.status_code == 403


def test_executor_attaches_a_page_to_a_staff_task(team):
    task = team.create_task(team.executor, wikiLinks=[build_link(create_page(team))])

    assert len(task["wikiLinks"]) == 1


def test_executor_cannot_attach_a_page_to_a_task_that_a_client_sees(team):
    task = team.create_task(assigneeIds=[team.executor.id, team.client.id])

    response = update_task(team.executor, task, wikiLinks=[build_link(create_page(team))])

    assert (response.status_code, response.json()["message"]) == (403, "Not allowed")


def test_executor_can_detach_a_page_from_a_task_that_a_client_sees(team):
    links = [build_link(create_page(team))]
    task = team.create_task(assigneeIds=[team.executor.id, team.client.id], wikiLinks=links)

    assert update_task(team.executor, task, wikiLinks=[]).json()["wikiLinks"] == []
