"""The job processes: `celery --app crewline.worker worker` and `... beat`."""

from celery.signals import setup_logging

from crewline.core.celery_app import celery_app
from crewline.core.logging import configure_logging
from crewline.models.registry import load_metadata

load_metadata()
celery_app.autodiscover_tasks(
    [
        "crewline.attachments",
        "crewline.mail",
        "crewline.notifications",
        "crewline.tasks",
        "crewline.translation",
    ],
    related_name="jobs",
    force=True,
)


@setup_logging.connect
def configure_worker_logging(**signal_arguments: object) -> None:
    configure_logging()
