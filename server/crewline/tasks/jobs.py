from datetime import timedelta

from crewline.core.celery_app import celery_app
from crewline.core.database import begin_transaction
from crewline.tasks import deletion_service

PURGE_INTERVAL = timedelta(hours=1)


@celery_app.task(name="tasks.purge_deleted_tasks")
def purge_deleted_tasks() -> None:
    with begin_transaction() as session:
        deletion_service.purge_deleted_tasks(session)


celery_app.add_periodic_task(PURGE_INTERVAL.total_seconds(), purge_deleted_tasks.s())
