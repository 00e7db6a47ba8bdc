from uuid import UUID

from crewline.core.celery_app import celery_app
from crewline.core.database import begin_transaction
from crewline.models.translation import SourceField, SourceKind
from crewline.settings import get_settings
from crewline.translation.pipeline import process_queue
from crewline.translation.scheduling import TRANSLATE_JOB_NAME, enqueue_translation
from crewline.translation.work_queue import add_translations, has_due_work

SWEEP_INTERVAL_SECONDS = 15


@celery_app.task(name=TRANSLATE_JOB_NAME)
def translate_texts(kind_name: str, requested_keys: list[tuple[UUID, str, str]]) -> None:
    kind = SourceKind(kind_name)
    keys = [(row_id, SourceField(field), language) for row_id, field, language in requested_keys]
    if keys:
        with begin_transaction() as session:
            add_translations(session, kind, keys)
    process_queue(kind)


@celery_app.task(name="translation.enqueue_due_translations")
def enqueue_due_translations() -> None:
    """Pick up retries, and the work of jobs that were lost or killed."""
    if get_settings().translation_url is None:
        return
    with begin_transaction() as session:
        for kind in SourceKind:
            if has_due_work(session, kind):
                enqueue_translation(session, kind)


celery_app.add_periodic_task(
    SWEEP_INTERVAL_SECONDS, enqueue_due_translations.s(), expires=SWEEP_INTERVAL_SECONDS
)
