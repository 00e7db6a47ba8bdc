"""English to Spanish through a real APy. Debian packages: apertium-apy, apertium-eng-spa."""

from pathlib import Path

import psutil
import pytest

from dev.loopback import find_free_port, wait_until
from dev.processes import run_process

pytestmark = pytest.mark.integration

LAUNCHER_PATH = Path(__file__).with_name("apertium_on_loopback.py")
SYSTEM_PYTHON_PATH = "/usr/bin/python3"
MODES_DIRECTORY = "/usr/share/apertium/modes"


def list_listening_addresses(process):
    assert process.poll() is None, "APy exited; install apertium-apy and apertium-eng-spa"
    connections = psutil.Process(process.pid).net_connections()
    return [connection.laddr for connection in connections if connection.status == "LISTEN"]


@pytest.fixture(scope="module")
def apertium_url(tmp_path_factory):
    port = find_free_port()
    command = [SYSTEM_PYTHON_PATH, "-I", str(LAUNCHER_PATH), "--port", str(port), MODES_DIRECTORY]
    log_path = tmp_path_factory.mktemp("apertium") / "apy.log"
    with run_process(command, {"LC_ALL": "C.UTF-8"}, log_path) as process:
        assert wait_until(lambda: list_listening_addresses(process)) == [("127.0.0.1", port)]
        yield f"http://127.0.0.1:{port}"


@pytest.fixture(autouse=True)
def use_apertium(apertium_url, override_settings):
    override_settings(translation_engine="apertium", translation_url=apertium_url)


@pytest.fixture
def reader(team):
    return team.add_member("manager", "Sara Soto", read_language="es")


def test_message_is_translated_with_mention_url_and_code_intact(chat, run_jobs):
    url = "https://example.com/house?a=1&b=2"

    chat.send(f"@Sara The house is red. The dog reads `make house` and {url}")
    run_jobs()

    expected = f"<@{chat.reader.id}> La casa es roja. El perro lee `make house` y {url}"
    assert chat.list_displays() == [(expected, "translated")]


def test_special_characters_and_unknown_words_are_kept(chat, run_jobs):
    chat.send("The child & Crewline < 5 € ^ $ / \\")
    run_jobs()

    assert chat.list_displays() == [("El niño & Crewline < 5 € ^ $ / \\", "translated")]


def test_page_keeps_its_markdown(team, reader, run_jobs):
    body = (
        "## The house\n\n- The dog is **red**\n- [The book](https://example.com)\n\n```\nhouse\n```"
    )
    page = team.owner.post("/wiki", json={"title": "The house", "body": body}).json()

    reader.get(f"/wiki/{page['id']}")
    run_jobs()

    assert reader.get(f"/wiki/{page['id']}").json()["displayBody"] == (
        "## La casa\n\n- El perro es **rojo**\n- [El libro](https://example.com)\n\n```\nhouse\n```"
    )


def test_missing_pair_leaves_the_original(chat, run_jobs):
    chat.reader.patch("/me", json={"readLanguage": "ja"}).raise_for_status()

    chat.send("The house is red")
    run_jobs()

    assert chat.list_displays() == [("The house is red", "unavailable")]
