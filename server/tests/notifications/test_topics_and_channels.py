from datetime import timedelta

import pytest

from crewline.notifications import jobs
from tests.notifications.steps import (
    CHANNELS,
    NO_DELIVERIES,
    ONE_PER_CHANNEL,
    enable_topic,
    send_mention,
    update_prefs,
    update_task,
)


def cause_mention(team):
    group = {"kind": "group", "name": "Crew", "memberIds": [team.executor.id, team.owner.id]}
    group_id = team.manager.post("/conversations", json=group).raise_for_status().json()["id"]
    # Muted, so that no new-message notification takes the place of a disabled mention.
    team.executor.patch(f"/conversations/{group_id}/settings", json={"isMuted": True})
    send_mention(team, team.executor, conversation_id=group_id)


def cause_assignment(team):
    team.create_task(assigneeIds=[team.executor.id])


def cause_status_change(team):
    update_task(team.manager, team.create_task(team.executor), status="in_progress")


def cause_due_soon(team):
    team.create_task(team.executor, dueDate="2027-06-15")
    jobs.scan_due_tasks()


def cause_message(team):
    team.send_message(team.manager, team.project_chat_id)


EVENTS = {
    "mention": cause_mention,
    "assignment": cause_assignment,
    "status": cause_status_change,
    "due_soon": cause_due_soon,
    "message": cause_message,
}


@pytest.fixture
def deliver_event(team, clock, run_deliveries):
    def cause_and_deliver(topic):
        EVENTS[topic](team)
        clock.shift(timedelta(minutes=6))
        run_deliveries()

    return cause_and_deliver


@pytest.mark.parametrize("channel", CHANNELS)
@pytest.mark.parametrize("topic", EVENTS)
def test_topic_arrives_on_its_one_enabled_channel(lena, deliver_event, topic, channel):
    enable_topic(lena.user, topic, [channel])

    deliver_event(topic)

    assert lena.count_deliveries() == NO_DELIVERIES | {channel: 1}


@pytest.mark.parametrize("channel", CHANNELS)
@pytest.mark.parametrize("topic", EVENTS)
def test_topic_skips_its_one_disabled_channel(lena, deliver_event, topic, channel):
    enable_topic(lena.user, topic, set(CHANNELS) - {channel})

    deliver_event(topic)

    assert lena.count_deliveries() == ONE_PER_CHANNEL | {channel: 0}


@pytest.mark.parametrize("topic", EVENTS)
def test_topic_switch_silences_every_channel(lena, deliver_event, topic):
    enable_topic(lena.user, topic)
    update_prefs(lena.user, topics={topic: False})

    deliver_event(topic)

    assert lena.count_deliveries() == NO_DELIVERIES


@pytest.mark.parametrize("channel", CHANNELS)
def test_channel_switch_silences_only_its_channel(lena, deliver_event, channel):
    update_prefs(lena.user, channels={channel: False})

    deliver_event("assignment")

    assert lena.count_deliveries() == ONE_PER_CHANNEL | {channel: 0}


@pytest.mark.parametrize(
    ("topic", "expected_counts"),
    [
        ("mention", ONE_PER_CHANNEL),
        ("assignment", ONE_PER_CHANNEL),
        ("due_soon", ONE_PER_CHANNEL),
        ("status", NO_DELIVERIES | {"push": 1}),
        ("message", NO_DELIVERIES | {"push": 1}),
    ],
)
def test_default_channels(lena, deliver_event, topic, expected_counts):
    deliver_event(topic)

    assert lena.count_deliveries() == expected_counts
