from crewline.attachments import service
from crewline.core.celery_app import celery_app
from crewline.core.database import begin_transaction

CLEAN_UP_INTERVAL_SECONDS = 15 * 60


@celery_app.task(name="attachments.delete_expired_uploads")
def delete_expired_uploads() -> None:
    with begin_transaction() as session:
        service.delete_expired_uploads(session)


celery_app.add_periodic_task(CLEAN_UP_INTERVAL_SECONDS, delete_expired_uploads.s())
