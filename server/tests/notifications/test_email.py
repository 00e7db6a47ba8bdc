from datetime import timedelta
from html import unescape
from uuid import uuid4

import pytest

from tests.notifications.steps import enable_topic, send_mention

BATCH_DELAY = timedelta(minutes=5)


@pytest.fixture
def send_messages(team, lena, clock):
    enable_topic(lena.user, "message", ["email"])

    def send(*texts, conversation_id=team.project_chat_id):
        for text in texts:
            team.send_message(team.manager, conversation_id, text)

    return send


def mark_read(user, conversation_id, sequence_number):
    path = f"/conversations/{conversation_id}/read-state"
    user.put(path, json={"sequenceNumber": sequence_number}).raise_for_status()


def test_new_message_email_waits_for_further_messages(lena, send_messages, run_deliveries):
    send_messages("First")
    run_deliveries()

    assert lena.list_emails() == []


def test_new_messages_of_a_conversation_share_one_email(lena, send_messages, clock, run_deliveries):
    send_messages("First")
    clock.shift(timedelta(minutes=4))
    send_messages("Second")

    clock.shift(timedelta(minutes=1))
    run_deliveries()

    [email] = lena.list_emails()
    assert email.subject == "2 new messages in “Website”"
    assert "Mark Mayer: First\n\nMark Mayer: Second" in email.text.replace("\r\n", "\n")


def test_each_conversation_has_its_own_email(team, lena, send_messages, clock, run_deliveries):
    direct = {"kind": "direct", "memberIds": [lena.id]}
    direct_id = team.manager.post("/conversations", json=direct).json()["id"]
    send_messages("First")
    send_messages("Second", conversation_id=direct_id)

    clock.shift(BATCH_DELAY)
    run_deliveries()

    assert [email.subject for email in lena.list_emails()] == [
        "1 new message in “Website”",
        "1 new message from Mark Mayer",
    ]


def test_read_messages_are_not_emailed(team, lena, send_messages, clock, run_deliveries):
    send_messages("First", "Second")

    mark_read(lena.user, team.project_chat_id, 2)
    clock.shift(BATCH_DELAY)
    run_deliveries()

    assert lena.list_emails() == []


def test_email_holds_only_the_unread_messages(team, lena, send_messages, clock, run_deliveries):
    send_messages("First", "Second")

    mark_read(lena.user, team.project_chat_id, 1)
    clock.shift(BATCH_DELAY)
    run_deliveries()

    [email] = lena.list_emails()
    assert ("First" in email.text, "Second" in email.text) == (False, True)


def test_markup_in_a_title_is_text_in_both_parts(team, lena, smtp_server, run_deliveries):
    team.create_task(title="logo_final <v2> *neu", assigneeIds=[lena.id])
    run_deliveries()

    [message] = smtp_server.messages
    assert "logo_final <v2> *neu" in message.get_body(("plain",)).get_content()
    assert "logo_final &lt;v2&gt; *neu" in message.get_body(("html",)).get_content()


def test_line_break_in_a_title_adds_no_header(team, lena, smtp_server, run_deliveries):
    team.create_task(title="Logo\r\nBcc: eve@example.com", assigneeIds=[lena.id])
    run_deliveries()

    [message] = smtp_server.messages
    assert message["Bcc"] is None
    assert message["Subject"].startswith("Logo Bcc: eve@example.com: ")


def test_link_leads_to_a_page_that_opens_the_message(team, lena, api, run_deliveries):
    message = send_mention(team, lena)
    run_deliveries()

    page = api.get(lena.list_emails()[0].links[0])

    app_url = f"crewline://conversations/{team.project_chat_id}?messageId={message['id']}"
    assert f'href="{app_url}"' in unescape(page.text)


def test_link_of_an_expired_delivery_opens_the_app(api):
    assert 'href="crewline://"' in api.get(f"/open/{uuid4()}").text
