"""Enqueues the translation job, once per transaction and kind."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.core.celery_app import enqueue_job
from crewline.models.translation import SourceField, SourceKind

TRANSLATE_JOB_NAME = "translation.translate_texts"

# A row id, one of its fields and the target language.
TranslationKey = tuple[UUID, SourceField, str]


def enqueue_translation(
    session: Session, kind: SourceKind, keys: Iterable[TranslationKey] = ()
) -> None:
    info_key = (TRANSLATE_JOB_NAME, kind)
    if info_key not in session.info:
        # The job is serialized after the commit, so it includes keys that are added until then.
        session.info[info_key] = []
        enqueue_job(session, TRANSLATE_JOB_NAME, kind, session.info[info_key])
    session.info[info_key].extend(keys)
