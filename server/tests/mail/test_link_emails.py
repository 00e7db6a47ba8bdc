from concurrent.futures import ThreadPoolExecutor

import pytest

from crewline.core.database import begin_transaction
from crewline.mail.jobs import send_link_emails
from crewline.mail.service import claim_due_link
from crewline.models.link import Invitation
from dev.loopback import find_free_port
from tests.workspaces.steps import INVITEE_EMAIL, create_invitation, move_to_past


def get_email_status(team):
    return team.owner.get_items("/invitations")[0]["emailStatus"]


@pytest.fixture
def delayed_invitation(team, smtp_server, override_settings, run_jobs):
    """An invitation whose first attempt met an SMTP outage that is now over."""
    override_settings(smtp_port=find_free_port())
    invitation = create_invitation(team.owner)
    run_jobs()
    override_settings(smtp_port=smtp_server.port)
    return invitation


def test_invitee_receives_the_link(team, smtp_server, run_jobs):
    invitation = create_invitation(team.owner)

    run_jobs()

    [email] = smtp_server.emails
    assert (email.recipients, email.links) == ([INVITEE_EMAIL], [invitation["acceptUrl"]])


def test_email_is_in_the_language_of_the_invitation(team, smtp_server, run_jobs):
    create_invitation(team.owner, language="de")

    run_jobs()

    assert smtp_server.emails[0].subject == "Olivia Owens lädt dich zu Studio in Crewline ein"


def test_workspace_name_adds_no_header_or_markup(team, smtp_server, run_jobs):
    team.owner.patch("/workspaces/current", json={"name": "<b>Studio\nBcc: eve@example.com"})
    create_invitation(team.owner)

    run_jobs()

    [message] = smtp_server.messages
    assert message["Bcc"] is None
    assert "&lt;b&gt;Studio" in message.get_body(("html",)).get_content()


def test_owner_sees_that_the_email_was_sent(team, smtp_server, run_jobs):
    create_invitation(team.owner)
    socket = team.owner.connect_socket()

    run_jobs()

    assert [item["emailStatus"] for item in socket.get_payloads("invitation.updated")] == ["sent"]


def test_server_without_smtp_still_creates_the_link(team):
    assert create_invitation(team.owner)["emailStatus"] == "unavailable"


def test_resending_sends_a_second_email(team, smtp_server, run_jobs):
    invitation = create_invitation(team.owner)
    run_jobs()

    team.owner.post(f"/invitations/{invitation['id']}/resend")
    run_jobs()

    assert len(smtp_server.emails) == 2


def test_revoked_invitation_is_not_sent(team, smtp_server, run_jobs):
    team.owner.delete(f"/invitations/{create_invitation(team.owner)['id']}")

    run_jobs()

    assert smtp_server.emails == []


def test_concurrent_scans_send_one_email_without_the_queued_job(team, smtp_server):
    create_invitation(team.owner)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(lambda _: send_link_emails.run(), range(4)))

    assert len(smtp_server.emails) == 1


def test_failed_attempt_is_not_repeated_before_its_backoff(team, smtp_server, delayed_invitation):
    send_link_emails()

    assert (smtp_server.emails, get_email_status(team)) == ([], "delayed")


def test_email_arrives_after_an_smtp_outage(smtp_server, delayed_invitation):
    move_to_past(Invitation.email_due_at)

    send_link_emails()

    assert smtp_server.emails[0].links == [delayed_invitation["acceptUrl"]]


def test_email_claimed_by_a_dead_worker_is_sent_later(team, smtp_server):
    create_invitation(team.owner)
    with begin_transaction() as session:
        claim_due_link(session, Invitation)
    move_to_past(Invitation.email_due_at)

    send_link_emails()

    assert len(smtp_server.emails) == 1
