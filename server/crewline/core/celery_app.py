"""The Celery application. Services enqueue jobs by name and never import them."""

from concurrent.futures import ThreadPoolExecutor

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy.orm import Session

from crewline.core.database import run_after_commit

logger = structlog.get_logger(__name__)


celery_app = Celery("crewline")
celery_app.config_from_object("crewline.core.celery_config")

# Sending a job takes about a millisecond, which the response need not wait for.
job_sender = ThreadPoolExecutor(max_workers=1, thread_name_prefix="job-sender")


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
        except Exception:
            # Nothing reads the executor's future, which would hide the error.
            logger.exception("job_not_enqueued", job_name=job_name)

    run_after_commit(session, lambda: job_sender.submit(send_job))
