from tests.wiki.pages import build_link, create_page, save_page, share_page, update_task


def test_save_publishes_the_list_row(team):
    page = create_page(team)
    socket = team.outsider.connect_socket()

    save_page(team.manager, page, title="Releases").raise_for_status()

    assert socket.get_payloads("wiki_page.updated") == team.outsider.get_items("/wiki")


def test_client_receives_nothing_about_an_internal_page(team):
    socket = team.client.connect_socket()

    page = create_page(team)
    team.manager.delete(f"/wiki/{page['id']}").raise_for_status()

    assert socket.get_events() == []


def test_deletion_is_published(team):
    page = create_page(team)
    socket = team.executor.connect_socket()

    team.manager.delete(f"/wiki/{page['id']}").raise_for_status()

    assert socket.get_payloads("wiki_page.removed") == [{"id": page["id"]}]


def test_attaching_a_page_publishes_it_to_the_client(team):
    page = create_page(team)
    socket = team.client.connect_socket()

    share_page(team, page)

    assert socket.get_payloads("wiki_page.updated")[-1]["id"] == page["id"]


def test_detaching_a_page_removes_it_from_the_client(team):
    page = create_page(team)
    task = share_page(team, page)
    socket = team.client.connect_socket()

    update_task(team.manager, task, wikiLinks=[]).raise_for_status()

    assert socket.get_payloads("wiki_page.removed") == [{"id": page["id"]}]


def test_assigning_a_client_publishes_the_page_as_shared(team):
    task = team.create_task(wikiLinks=[build_link(create_page(team))])
    socket = team.executor.connect_socket()

    update_task(team.manager, task, assigneeIds=[team.client.id]).raise_for_status()

    assert socket.get_payloads("wiki_page.updated")[-1]["isSharedWithClient"]


def test_renaming_a_page_publishes_its_tasks(team):
    page = create_page(team)
    team.create_task(wikiLinks=[build_link(page)])
    socket = team.owner.connect_socket()

    save_page(team.manager, page, title="Releases").raise_for_status()

    [task] = socket.get_payloads("task.updated")
    assert task["wikiLinks"][0]["pageTitle"] == "Releases"
