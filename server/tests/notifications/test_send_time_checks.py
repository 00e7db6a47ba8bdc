"""What changes between the event and its delivery decides whether it is sent."""

from datetime import UTC, datetime, timedelta

import pytest

from tests.notifications.steps import (
    NO_DELIVERIES,
    ONE_PER_CHANNEL,
    Recipient,
    enable_topic,
    send_mention,
    update_prefs,
    update_task,
)


def test_recipient_who_left_the_project_gets_nothing(team, lena, run_deliveries):
    send_mention(team, lena)

    team.owner.delete(f"/projects/{team.project_id}/members/{lena.id}").raise_for_status()
    run_deliveries()

    assert lena.count_deliveries() == NO_DELIVERIES


def test_removed_member_gets_no_email(team, lena, run_deliveries):
    send_mention(team, lena)

    team.owner.delete(f"/members/{lena.id}").raise_for_status()
    run_deliveries()

    assert lena.list_emails() == []


def test_unassigned_client_gets_nothing(team, smtp_server, telegram, run_deliveries):
    client = Recipient(team.client, smtp_server, telegram)
    task = team.create_task(assigneeIds=[client.id])
    send_mention(team, client, conversation_id=task["conversationId"])

    update_task(team.manager, task, assigneeIds=[])
    run_deliveries()

    assert client.count_deliveries() == NO_DELIVERIES


def test_withdrawn_assignment_is_not_sent(team, lena, run_deliveries):
    task = team.create_task(assigneeIds=[lena.id])

    update_task(team.manager, task, assigneeIds=[])
    run_deliveries()

    assert lena.count_deliveries() == NO_DELIVERIES


def test_deleted_message_is_not_sent(team, lena, run_deliveries):
    message = send_mention(team, lena)

    team.manager.delete(f"/messages/{message['id']}").raise_for_status()
    run_deliveries()

    assert lena.count_deliveries() == NO_DELIVERIES


def test_mention_that_an_edit_removed_is_not_sent(team, lena, run_deliveries):
    message = send_mention(team, lena)

    team.manager.patch(f"/messages/{message['id']}", json={"text": "Never mind"})
    run_deliveries()

    assert lena.count_deliveries() == NO_DELIVERIES


def test_channel_switched_off_after_the_event_is_skipped(team, lena, run_deliveries):
    send_mention(team, lena)

    update_prefs(lena.user, channels={"email": False})
    run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL | {"email": 0}


def test_conversation_muted_after_the_event_is_skipped(team, lena, run_deliveries):
    team.send_message(team.manager, team.project_chat_id)

    lena.user.patch(f"/conversations/{team.project_chat_id}/settings", json={"isMuted": True})
    run_deliveries()

    assert lena.count_deliveries() == NO_DELIVERIES


@pytest.mark.parametrize(
    ("time_zone", "start", "end", "event_time", "end_time"),
    [
        ("Europe/Kyiv", "22:00", "07:00", "2027-06-14 19:00Z", "2027-06-15 04:00Z"),
        ("Europe/Kyiv", "22:00", "07:00", "2027-06-15 03:00Z", "2027-06-15 04:00Z"),
        ("America/Mexico_City", "13:00", "14:30", "2027-06-14 19:10Z", "2027-06-14 20:30Z"),
        ("Europe/Berlin", "22:00", "07:00", "2027-03-27 22:00Z", "2027-03-28 05:00Z"),
        ("Europe/Berlin", "22:00", "02:30", "2027-10-31 01:10Z", "2027-10-31 01:30Z"),
    ],
)
def test_quiet_hours_hold_deliveries_until_they_end(
    team, lena, clock, run_deliveries, time_zone, start, end, event_time, end_time
):
    lena.user.patch("/me", json={"timeZone": time_zone}).raise_for_status()
    update_prefs(lena.user, quietHours={"enabled": True, "start": start, "end": end})
    clock.move_to(datetime.fromisoformat(event_time))
    send_mention(team, lena)
    run_deliveries()

    clock.move_to(datetime.fromisoformat(end_time) - timedelta(minutes=1))
    run_deliveries()
    counts_before_end = lena.count_deliveries()
    clock.shift(timedelta(minutes=1))
    run_deliveries()

    assert (counts_before_end, lena.count_deliveries()) == (NO_DELIVERIES, ONE_PER_CHANNEL)


def test_event_outside_quiet_hours_is_sent_at_once(team, lena, clock, run_deliveries):
    update_prefs(lena.user, quietHours={"enabled": True})

    send_mention(team, lena)
    run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL


def test_switching_quiet_hours_off_releases_held_deliveries(team, lena, clock, run_deliveries):
    clock.move_to(datetime(2027, 6, 14, 23, tzinfo=UTC))
    update_prefs(lena.user, quietHours={"enabled": True})
    send_mention(team, lena)
    run_deliveries()

    update_prefs(lena.user, quietHours={"enabled": False})
    run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL


def test_message_read_during_quiet_hours_is_not_sent_to_telegram(team, lena, clock, run_deliveries):
    enable_topic(lena.user, "message", ["telegram"])
    update_prefs(lena.user, quietHours={"enabled": True, "start": "11:00", "end": "13:00"})
    team.send_message(team.manager, team.project_chat_id)
    run_deliveries()

    lena.user.put(f"/conversations/{team.project_chat_id}/read-state", json={"sequenceNumber": 1})
    clock.shift(timedelta(hours=1))
    run_deliveries()

    assert lena.list_telegram_texts() == []
