from crewline.core.celery_app import celery_app, enqueue_job
from crewline.core.database import begin_transaction
from crewline.models.notification import NotificationChannel
from crewline.notifications import due_soon, sending
from crewline.notifications.outbox import DISPATCH_JOB_NAME, SEND_JOB_NAME


@celery_app.task(name=DISPATCH_JOB_NAME)
def dispatch_deliveries() -> None:
    """Runs after each event, and periodically for retries, held rows and lost jobs."""
    with begin_transaction() as session:
        channels = sending.list_due_channels(session)
        for channel in channels:
            if channel is not NotificationChannel.PUSH:
                enqueue_job(session, SEND_JOB_NAME, channel)
    if NotificationChannel.PUSH in channels:
        send_deliveries(NotificationChannel.PUSH)


@celery_app.task(name=SEND_JOB_NAME)
def send_deliveries(channel_name: str) -> None:
    channel = NotificationChannel(channel_name)
    has_due_deliveries = True
    while has_due_deliveries:
        with begin_transaction() as session:
            if not sending.try_lock_channel(session, channel):
                return
            sending.send_batch(session, channel)
        # Checked after the lock is released, for the rows of a job that failed to acquire it.
        with begin_transaction() as session:
            has_due_deliveries = channel in sending.list_due_channels(session)


@celery_app.task(name="notifications.scan_due_tasks")
def scan_due_tasks() -> None:
    with begin_transaction() as session:
        due_soon.add_due_soon_deliveries(session)


@celery_app.task(name="notifications.delete_expired_deliveries")
def delete_expired_deliveries() -> None:
    with begin_transaction() as session:
        sending.delete_expired_deliveries(session)


# Intervals are in seconds. A job that no worker starts in time expires, so none pile up.
celery_app.add_periodic_task(10, dispatch_deliveries.s(), expires=10)
celery_app.add_periodic_task(60, scan_due_tasks.s(), expires=60)
celery_app.add_periodic_task(3600, delete_expired_deliveries.s(), expires=3600)
