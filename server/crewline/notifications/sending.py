"""Sends the deliveries that are due. A row stays pending until its transaction commits."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import any_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from crewline.core.advisory_locks import try_advisory_lock
from crewline.core.backoff import get_retry_delay
from crewline.core.celery_app import enqueue_job
from crewline.core.clock import get_current_time
from crewline.mail.smtp import EmailDeliveryError
from crewline.models.notification import Delivery, NotificationChannel, NotificationTopic
from crewline.notifications import channels
from crewline.notifications.content import Content, build_contents
from crewline.notifications.delivery_rows import IS_SENDABLE, VISIBLE_DELIVERY_ROWS, DeliveryRow
from crewline.notifications.events import publish_notification
from crewline.notifications.outbox import SEND_JOB_NAME
from crewline.notifications.preferences import list_available_channels
from crewline.notifications.quiet_hours import find_quiet_hours_end
from crewline.notifications.telegram.client import TelegramError
from crewline.notifications.telegram.linking import disconnect_chat

logger = structlog.get_logger(__name__)

PUSH_BATCH_SIZE = 200
TRANSLATION_TIMEOUT = timedelta(seconds=5)
TRANSLATION_POLL_INTERVAL = timedelta(milliseconds=300)
RETENTION_PERIOD = timedelta(days=30)

SENDABLE_ROWS_STATEMENT = VISIBLE_DELIVERY_ROWS.where(
    Delivery.id == any_(bindparam("delivery_ids")), IS_SENDABLE
).order_by(Delivery.created_at)


def list_due_channels(session: Session) -> list[NotificationChannel]:
    statement = select(Delivery.channel).where(Delivery.next_attempt_at <= get_current_time())
    return list(session.scalars(statement.distinct()))


def try_lock_channel(session: Session, channel: NotificationChannel) -> bool:
    """One sender per channel keeps the order, and an outage then blocks only one worker slot."""
    return try_advisory_lock(session, f"notifications:{channel}")


def list_batch_ids(session: Session, channel: NotificationChannel) -> list[UUID]:
    """A batch is many pushes, one Telegram message, or the deliveries of one e-mail."""
    deliveries = session.scalars(
        select(Delivery)
        .where(Delivery.channel == channel, Delivery.next_attempt_at <= get_current_time())
        .order_by(Delivery.next_attempt_at, Delivery.created_at)
        .limit(PUSH_BATCH_SIZE if channel is NotificationChannel.PUSH else 1)
    ).all()
    if channel is NotificationChannel.EMAIL and deliveries:
        deliveries = list_email_deliveries(session, deliveries[0])
    return [delivery.id for delivery in deliveries]


def list_email_deliveries(session: Session, delivery: Delivery) -> Sequence[Delivery]:
    if delivery.topic is not NotificationTopic.MESSAGE:
        return [delivery]
    statement = select(Delivery).where(
        Delivery.channel == NotificationChannel.EMAIL,
        Delivery.topic == NotificationTopic.MESSAGE,
        Delivery.user_id == delivery.user_id,
        Delivery.conversation_id == delivery.conversation_id,
        Delivery.next_attempt_at.is_not(None),
    )
    return session.scalars(statement).all()


def load_sendable_rows(session: Session, channel: NotificationChannel) -> list[DeliveryRow]:
    """Load the next batch, and delete those of its deliveries that must no longer be sent."""
    delivery_ids = list_batch_ids(session, channel)
    rows = []
    if delivery_ids and channel in list_available_channels():
        result = session.execute(SENDABLE_ROWS_STATEMENT, {"delivery_ids": delivery_ids})
        rows = [DeliveryRow(*row) for row in result]
    if obsolete_ids := set(delivery_ids) - {row.delivery.id for row in rows}:
        session.execute(delete(Delivery).where(Delivery.id.in_(obsolete_ids)))
    return rows


def hold_for_quiet_hours(rows: Sequence[DeliveryRow]) -> list[DeliveryRow]:
    """Return the rows that are not held."""
    ready_rows = []
    for row in rows:
        end_time = find_quiet_hours_end(row.settings, row.recipient.time_zone, get_current_time())
        if end_time:
            row.delivery.next_attempt_at = end_time
        else:
            ready_rows.append(row)
    return ready_rows


def is_awaiting_translation(content: Content, current_time: datetime) -> bool:
    deadline = content.row.delivery.translation_deadline
    return content.is_translation_pending and (deadline is None or current_time < deadline)


def hold_for_translations(
    session: Session, channel: NotificationChannel, contents: Sequence[Content]
) -> list[Content]:
    """Return the contents that are not held. A recipient's are held together, to keep the order."""
    current_time = get_current_time()
    waiting_user_ids = {
        content.row.recipient.id
        for content in contents
        if is_awaiting_translation(content, current_time)
    }
    ready_contents = []
    for content in contents:
        delivery = content.row.delivery
        if delivery.user_id in waiting_user_ids:
            delivery.next_attempt_at = current_time + TRANSLATION_POLL_INTERVAL
            delivery.translation_deadline = (
                delivery.translation_deadline or current_time + TRANSLATION_TIMEOUT
            )
        else:
            ready_contents.append(content)
    if waiting_user_ids:
        delay_seconds = TRANSLATION_POLL_INTERVAL.total_seconds()
        enqueue_job(session, SEND_JOB_NAME, channel, delay_seconds=delay_seconds)
    return ready_contents


def record_success(contents: Sequence[Content]) -> None:
    for content in contents:
        # Read per row, so that `sent_at` keeps the order within a batch.
        content.row.delivery.sent_at = get_current_time()
        content.row.delivery.next_attempt_at = None


def record_failure(rows: Sequence[DeliveryRow], *, is_permanent: bool) -> None:
    for row in rows:
        delivery = row.delivery
        delivery.attempt_count += 1
        retry_time = get_current_time() + get_retry_delay(delivery.attempt_count)
        delivery.next_attempt_at = None if is_permanent else retry_time


def postpone_telegram_deliveries(session: Session, delay_seconds: int) -> None:
    retry_time = get_current_time() + timedelta(seconds=delay_seconds)
    session.execute(
        update(Delivery)
        .where(
            Delivery.channel == NotificationChannel.TELEGRAM, Delivery.next_attempt_at < retry_time
        )
        .values(next_attempt_at=retry_time)
    )


def handle_telegram_error(session: Session, row: DeliveryRow, error: TelegramError) -> None:
    if error.retry_after_seconds:
        postpone_telegram_deliveries(session, error.retry_after_seconds)
        return
    record_failure([row], is_permanent=error.is_permanent)
    if error.is_chat_blocked and row.recipient.telegram_chat_id:
        disconnect_chat(session, row.recipient.telegram_chat_id)


def send_rows(session: Session, channel: NotificationChannel, rows: Sequence[DeliveryRow]) -> None:
    contents = hold_for_translations(session, channel, build_contents(session, rows))
    if not contents:
        return
    match channel:
        case NotificationChannel.PUSH:
            # Sent once `GET /notifications` lists it, which an app without a socket reads.
            record_success(contents)
            for content in contents:
                publish_notification(session, content)
        case NotificationChannel.EMAIL:
            channels.send_notification_email(contents)
            record_success(contents)
        case NotificationChannel.TELEGRAM:
            channels.send_telegram_message(contents[0])
            record_success(contents)


def send_batch(session: Session, channel: NotificationChannel) -> None:
    """The caller holds the channel's lock. No delivery of the batch is still due afterwards."""
    rows = hold_for_quiet_hours(load_sendable_rows(session, channel))
    try:
        send_rows(session, channel, rows)
    except EmailDeliveryError as error:
        logger.warning("delivery_failed", channel=channel, reason=str(error))
        record_failure(rows, is_permanent=error.is_permanent)
    except TelegramError as error:
        logger.warning("delivery_failed", channel=channel, reason=str(error))
        handle_telegram_error(session, rows[0], error)
    except Exception:
        # Left due, a row that cannot be rendered would block its channel for every user.
        logger.exception("delivery_failed", channel=channel)
        record_failure(rows, is_permanent=False)


def delete_expired_deliveries(session: Session) -> None:
    oldest_time = get_current_time() - RETENTION_PERIOD
    session.execute(delete(Delivery).where(Delivery.created_at < oldest_time))
