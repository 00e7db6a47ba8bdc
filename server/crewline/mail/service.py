"""Durable delivery of link e-mails. The row is the queue, and the job only wakes a worker."""

from datetime import timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.core.backoff import get_retry_delay
from crewline.core.celery_app import enqueue_job
from crewline.core.clock import get_current_time
from crewline.mail.smtp import EmailDeliveryError, is_email_configured
from crewline.models.link import EmailedLink, LinkT

logger = structlog.get_logger(__name__)

SEND_LINK_EMAILS_JOB = "mail.send_link_emails"
# If a worker dies while it sends, the e-mail becomes due again after this time.
CLAIM_DURATION = timedelta(minutes=3)


def schedule_link_email(session: Session, link: EmailedLink) -> None:
    link.email_attempt_count = 0
    link.email_sent_at = None
    link.email_due_at = get_current_time() if is_email_configured() else None
    if link.email_due_at is not None:
        enqueue_job(session, SEND_LINK_EMAILS_JOB)


def claim_due_link(session: Session, model: type[LinkT]) -> LinkT | None:
    """Reserve one link whose e-mail is due, so that no lock is held while it is sent."""
    current_time = get_current_time()
    link = session.scalar(
        select(model)
        .where(model.email_due_at <= current_time, model.expires_at > current_time)
        .order_by(model.email_due_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if link is not None:
        link.email_due_at = current_time + CLAIM_DURATION
    return link


def record_attempt(
    session: Session, claimed_link: LinkT, error: EmailDeliveryError | None
) -> LinkT:
    link = session.get_one(type(claimed_link), claimed_link.id, with_for_update=True)
    if link.email_due_at != claimed_link.email_due_at:
        # The link was used, revoked or sent again during the attempt.
        return link
    link.email_attempt_count += 1
    link.email_due_at = None
    if error is None:
        link.email_sent_at = get_current_time()
        return link
    logger.warning("link_email_failed", link_id=str(link.id), reason=str(error))
    retry_time = get_current_time() + get_retry_delay(link.email_attempt_count)
    if not error.is_permanent and retry_time < link.expires_at:
        link.email_due_at = retry_time
    return link
