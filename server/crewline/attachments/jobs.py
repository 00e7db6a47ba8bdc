from datetime import timedelta

from crewline.attachments import service
from crewline.core.celery_app import celery_app
from crewline.core.database import begin_transaction

CLEAN_UP_INTERVAL = timedelta(minutes=15)


@celery_app.task(name="attachments.delete_expired_uploads")
def delete_expired_uploads() -> None:
    with begin_transaction() as session:
        service.delete_expired_uploads(session)


celery_app.add_periodic_task(CLEAN_UP_INTERVAL, delete_expired_uploads.s())
