import pytest

from tests.wiki.pages import create_page, format_task_link, get_page, save_page, share_page

PRIVATE_LINK = "[Private task](crewline://tasks/private)"


@pytest.fixture
def task(team):
    """A task that `team.outsider` and `team.client` do not see."""
    return team.create_task(title="Confidential merger")


def test_viewer_of_a_task_reads_its_link(team, task):
    page = create_page(team, f"See {format_task_link(task)}.")

    assert get_page(team.executor, page)["body"] == page["body"]


def test_link_to_a_hidden_task_is_masked(team, task):
    page = create_page(team, f"See {format_task_link(task)}.")

    assert get_page(team.outsider, page)["body"] == f"See {PRIVATE_LINK}."


@pytest.mark.parametrize(
    "template",
    [
        "[Confidential]({url})",
        "[**Confidential** `plan`]({url})",
        "[Confidential [draft] plan]({url})",
        "[Confidential \\] plan]({url})",
        "> [Confidential\n> plan]({url})",
        '[Plan]( <{url}> "Confidential" )',
        "[Confidential]({url}?tab=thread)",
        "| a |\n| - |\n| [Confidential \\| plan]({url}) |",
        "## After [Confidential]({url})",
        "![Confidential]({url})",
        "```\n[Confidential]({url})\n```",
        "<{url}>",
        "{url}",
    ],
)
def test_no_form_of_link_reveals_a_hidden_task(team, task, template):
    page = create_page(team, template.format(url=f"crewline://tasks/{task['id']}"))

    response_text = team.outsider.get(f"/wiki/{page['id']}").text.lower()

    assert "private task" in response_text
    assert "confidential" not in response_text
    assert task["id"] not in response_text


@pytest.mark.parametrize(
    "template", ["[Confidential][1]\n\n[1]: {url}", "> [Confidential](\n> {url})"]
)
def test_link_whose_label_cannot_be_masked_is_refused(team, task, template):
    body = template.format(url=f"crewline://tasks/{task['id']}")

    response = team.manager.post("/wiki", json={"title": "Notes", "body": body})

    assert response.json()["fields"] == {"body": "wiki_task_link_invalid"}


def test_client_reads_a_shared_page_with_other_tasks_masked(team, task):
    page = create_page(team, format_task_link(task))
    own_task = share_page(team, page)

    client_page = get_page(team.client, page)

    assert client_page["body"] == PRIVATE_LINK
    assert [related["id"] for related in client_page["relatedTasks"]] == [own_task["id"]]


def test_revision_masks_a_hidden_task(team, task):
    page = create_page(team, format_task_link(task))
    save_page(team.manager, page, body="").raise_for_status()

    assert team.outsider.get(f"/wiki/{page['id']}/revisions/1").json()["body"] == PRIVATE_LINK


def test_search_does_not_match_a_link_label(team, task):
    create_page(team, format_task_link(task))

    assert team.outsider.get_items("/wiki", q="merger") == []


def test_search_snippet_omits_a_hidden_task(team, task):
    create_page(team, f"Announce {format_task_link(task)} soon")

    [result] = team.outsider.get_items("/search", q="announce")

    assert result["snippet"] == "Announce … soon"


def test_editor_keeps_the_link_to_a_deleted_task(team, task):
    page = create_page(team, format_task_link(task))

    team.manager.delete(f"/tasks/{task['id']}").raise_for_status()

    assert get_page(team.manager, page)["body"] == format_task_link(task)


def test_search_does_not_match_the_label_of_a_task_link_written_as_an_image(team, task):
    create_page(team, f"![Confidential](crewline://tasks/{task['id']})")

    assert team.outsider.get_items("/search", q="confidential") == []
