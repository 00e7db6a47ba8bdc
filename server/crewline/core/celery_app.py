"""The Celery application. Services enqueue jobs by name and never import them."""

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy.orm import Session

from crewline.core.database import run_after_commit

logger = structlog.get_logger(__name__)


celery_app = Celery("crewline")
celery_app.config_from_object("crewline.core.celery_config")


def enqueue_job(
    session: Session, job_name: str, *arguments: object, delay_seconds: float | None = None
) -> None:
    """Send the job after the commit. `arguments` must be JSON values or UUIDs.

    The job is lost while Redis is unreachable, so work that must happen is also stored as a row
    that a periodic job picks up.
    """

    def send_job() -> None:
        try:
            celery_app.send_task(
                job_name, args=arguments, countdown=delay_seconds, ignore_result=True
            )
        except (OperationalError, RedisError):
            logger.warning("job_not_enqueued", job_name=job_name)

    run_after_commit(session, send_job)
