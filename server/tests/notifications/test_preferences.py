import pytest

from tests.notifications.steps import enable_topic, update_prefs


def list_enabled_topics(preferences, channel):
    pairs = preferences["topicChannels"]
    return [pair["topic"] for pair in pairs if pair["channel"] == channel and pair["enabled"]]


@pytest.mark.parametrize(
    ("channel", "expected_topics"),
    [
        ("push", ["mention", "assignment", "status", "due_soon", "message"]),
        ("email", ["mention", "assignment", "due_soon"]),
        ("telegram", ["mention", "assignment", "due_soon"]),
    ],
)
def test_default_topics(team, channel, expected_topics):
    assert list_enabled_topics(team.executor.get("/prefs").json(), channel) == expected_topics


def test_patch_changes_only_what_it_names(team):
    update_prefs(team.executor, channels={"email": False})

    preferences = update_prefs(team.executor, topics={"due_soon": False})

    assert preferences["channels"] == {"push": True, "email": False, "telegram": True}
    assert [topic for topic, is_on in preferences["topics"].items() if not is_on] == ["due_soon"]


def test_channel_switched_off_and_on_keeps_its_topics(team):
    enable_topic(team.executor, "status")

    update_prefs(team.executor, channels={"email": False})
    preferences = update_prefs(team.executor, channels={"email": True})

    assert "status" in list_enabled_topics(preferences, "email")


def test_quiet_hours_keep_their_times_while_off(team):
    update_prefs(team.executor, quietHours={"enabled": True, "start": "20:30"})

    preferences = update_prefs(team.executor, quietHours={"enabled": False})

    assert preferences["quietHours"] == {"enabled": False, "start": "20:30", "end": "07:00"}


def test_change_reaches_only_the_user_own_sockets(team):
    own_socket, other_socket = team.executor.connect_socket(), team.manager.connect_socket()

    preferences = update_prefs(team.executor, channels={"push": False})

    assert own_socket.get_payloads("prefs.updated") == [preferences]
    assert other_socket.get_payloads("prefs.updated") == []


def test_channel_without_server_settings_is_unavailable(team, smtp_server):
    assert team.executor.get("/prefs").json()["availableChannels"] == ["push", "email"]


@pytest.mark.parametrize(
    "changes",
    [
        {"channels": {"sms": True}},
        {"topics": {"weather": True}},
        {"topicChannels": [{"channel": "push", "topic": "mention"}]},
        {"quietHours": {"start": "24:00"}},
        {"quietHours": {"start": "07:00"}},
    ],
)
def test_invalid_change_is_refused(team, changes):
    assert team.executor.patch("/prefs", json=changes).status_code == 422
