from crewline.core.celery_app import celery_app
from crewline.notifications.outbox import DISPATCH_JOB_NAME


@celery_app.task(name=DISPATCH_JOB_NAME)
def dispatch_deliveries() -> None:
    pass
