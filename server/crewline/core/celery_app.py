"""The Celery application. Services enqueue jobs by name and never import them."""

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from redis import RedisError
from sqlalchemy.orm import Session

from crewline.core.database import run_after_commit
from crewline.core.redis import REDIS_TIMEOUT_OPTIONS, build_redis_key
from crewline.settings import get_settings

logger = structlog.get_logger(__name__)


def build_celery_config() -> dict[str, object]:
    return {
        "broker_url": get_settings().redis_url,
        "broker_transport_options": {
            "global_keyprefix": build_redis_key("jobs:"),
            "max_retries": 0,
            **REDIS_TIMEOUT_OPTIONS,
        },
        "broker_connection_max_retries": None,
        "broker_connection_retry_on_startup": True,
        "task_ignore_result": True,
        "task_publish_retry": False,
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("crewline")
celery_app.add_defaults(build_celery_config)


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
