import pytest

from tests.translation.helpers import (
    LONG_ENGLISH_TEXT,
    LONG_GERMAN_TEXT,
    count_translations,
    hold_translation_job,
    list_sent_texts,
)


def create_page(author, body):
    return author.post("/wiki", json={"title": "Handbook", "body": body}).raise_for_status().json()


@pytest.fixture
def read_translated(reader, run_jobs):
    def read(path, user=reader):
        user.get(path).raise_for_status()
        run_jobs()
        return user.get(path).json()

    return read


def test_task_has_translated_and_original_fields(engine, team, read_translated):
    task = team.create_task(title="Fix login", description="Good morning\n- Step 1")

    row = read_translated(f"/tasks/{task['id']}")

    assert row["translationStatus"] == "translated"
    assert (row["displayTitle"], row["title"]) == ("Anmeldung reparieren", "Fix login")
    assert (row["displayDescription"], row["description"]) == (
        "Guten Morgen\n- Schritt 1",
        "Good morning\n- Step 1",
    )


def test_task_translation_is_published(engine, team, reader, run_jobs):
    socket = reader.connect_socket()

    team.create_task(title="Fix login")
    run_jobs()

    assert socket.get_payloads("task.updated")[-1]["displayTitle"] == "Anmeldung reparieren"


def test_translation_does_not_change_the_task(engine, team, read_translated):
    task = team.create_task(title="Fix login")

    assert read_translated(f"/tasks/{task['id']}")["updatedAt"] == task["updatedAt"]


def test_editing_the_title_keeps_the_translated_description(engine, team, read_translated):
    path = f"/tasks/{team.create_task(title='Fix login', description='Good morning')['id']}"
    read_translated(path)
    engine.translate_requests.clear()

    team.manager.patch(path, json={"title": "Deploy"}).raise_for_status()

    assert read_translated(path)["displayTitle"] == "Bereitstellen"
    assert list_sent_texts(engine) == ["Deploy"]


def test_save_by_a_reader_of_the_translation_keeps_the_original(
    engine, team, reader, read_translated
):
    path = f"/tasks/{team.create_task(title='Fix login')['id']}"
    read_translated(path)

    reader.patch(path, json={"priority": "high"}).raise_for_status()

    row = read_translated(path)
    assert (row["title"], row["displayTitle"]) == ("Fix login", "Anmeldung reparieren")


def test_description_edited_in_another_language_keeps_the_title_translated(
    engine, team, reader, read_translated
):
    path = f"/tasks/{team.create_task(title='Fix login')['id']}"

    reader.patch(path, json={"description": "Gute Nacht"}).raise_for_status()

    assert read_translated(path)["displayTitle"] == "Anmeldung reparieren"


def test_title_translation_that_finishes_after_an_edit_is_discarded(
    engine, team, reader, run_jobs, read_translated
):
    path = f"/tasks/{team.create_task(title='Fix login')['id']}"

    with hold_translation_job(engine, run_jobs):
        team.manager.patch(path, json={"title": "Deploy"}).raise_for_status()

    assert read_translated(path)["displayTitle"] == "Bereitstellen"


def test_task_language_is_detected(engine, team, read_translated):
    task = team.create_task(title=LONG_GERMAN_TEXT)

    row = read_translated(f"/tasks/{task['id']}", team.owner)

    assert row["displayTitle"] == LONG_ENGLISH_TEXT


def test_detection_of_a_page_receives_only_its_prose(engine, team, run_jobs):
    create_page(team.owner, f"**{LONG_GERMAN_TEXT}**\n\n    export TOKEN=secret")
    run_jobs()

    assert [request.q for request in engine.detect_requests] == [f"Handbook {LONG_GERMAN_TEXT}"]


def test_page_has_translated_and_original_fields(engine, team, read_translated):
    page = create_page(team.owner, "## Deploy\n\nGood morning")

    row = read_translated(f"/wiki/{page['id']}")

    assert (row["displayTitle"], row["title"]) == ("Handbuch", "Handbook")
    assert (row["displayBody"], row["body"]) == (
        "## Bereitstellen\n\nGuten Morgen",
        "## Deploy\n\nGood morning",
    )


def test_heading_slugs_survive_translation(engine, team, read_translated):
    page = create_page(team.owner, "## Deploy\n\n## Deploy")

    headings = read_translated(f"/wiki/{page['id']}")["headings"]

    assert [heading["slug"] for heading in headings] == ["deploy", "deploy-1"]


def test_task_link_survives_and_its_label_is_not_sent(engine, team, read_translated):
    link = f"[Secret plan](crewline://tasks/{team.create_task()['id']})"
    page = create_page(team.owner, f"See {link}")

    row = read_translated(f"/wiki/{page['id']}")

    assert row["displayBody"] == f"Siehe {link}"
    assert not any("Secret" in text for text in list_sent_texts(engine))


def test_private_task_link_is_masked_in_the_translation(engine, team, read_translated):
    outsider = team.add_member("executor", "Otto Ott", read_language="de")
    page = create_page(team.owner, f"See [Secret](crewline://tasks/{team.create_task()['id']})")

    row = read_translated(f"/wiki/{page['id']}", outsider)

    assert row["displayBody"] == "Siehe [Private task](crewline://tasks/private)"


def test_edited_page_is_not_found_by_its_old_translation(engine, team, reader, read_translated):
    page = create_page(team.owner, "Good morning")
    read_translated(f"/wiki/{page['id']}")
    assert len(reader.get_items("/search", q="morgen")) == 1

    changes = {"body": "Good night", "revisionNumber": page["revisionNumber"]}
    team.owner.patch(f"/wiki/{page['id']}", json=changes).raise_for_status()

    assert reader.get_items("/search", q="morgen") == []


def test_deleting_a_page_deletes_its_translations(engine, team, read_translated):
    page = create_page(team.owner, "Good morning")
    assert read_translated(f"/wiki/{page['id']}")["translationStatus"] == "translated"

    team.owner.delete(f"/wiki/{page['id']}").raise_for_status()

    assert count_translations() == 0
