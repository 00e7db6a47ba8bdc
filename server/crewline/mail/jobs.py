from collections.abc import Callable

from sqlalchemy.orm import Session

from crewline.accounts.emails import build_reset_email
from crewline.core.celery_app import celery_app
from crewline.core.database import begin_transaction
from crewline.mail.layout import AddressedEmail
from crewline.mail.service import SEND_LINK_EMAILS_JOB, claim_due_link, record_attempt
from crewline.mail.smtp import EmailDeliveryError, is_email_configured, send_email
from crewline.models.link import Invitation, LinkT, PasswordReset
from crewline.workspaces.emails import build_invitation_email
from crewline.workspaces.events import publish_invitation

SCAN_INTERVAL_SECONDS = 15


def attempt_delivery(email: AddressedEmail) -> EmailDeliveryError | None:
    try:
        send_email(*email)
    except EmailDeliveryError as error:
        return error
    return None


def send_due_emails(
    model: type[LinkT],
    build_email: Callable[[Session, LinkT], AddressedEmail],
    publish_link: Callable[[Session, LinkT], None] | None = None,
) -> None:
    while True:
        with begin_transaction() as session:
            link = claim_due_link(session, model)
            if link is None:
                return
            email = build_email(session, link)
        error = attempt_delivery(email)
        with begin_transaction() as session:
            link = record_attempt(session, link, error)
            if publish_link is not None:
                publish_link(session, link)
        if error is not None and not error.is_permanent:
            # The SMTP server is unavailable; the next scan continues with the other links.
            return


@celery_app.task(name=SEND_LINK_EMAILS_JOB)
def send_link_emails() -> None:
    if is_email_configured():
        send_due_emails(PasswordReset, build_reset_email)
        send_due_emails(Invitation, build_invitation_email, publish_invitation)


celery_app.add_periodic_task(SCAN_INTERVAL_SECONDS, send_link_emails.s())
