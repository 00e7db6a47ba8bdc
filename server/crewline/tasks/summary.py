"""The short form of a task that other rows embed."""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.core.schemas import Schema
from crewline.models.task import Task, TaskStatus
from crewline.models.translation import SourceField, SourceKind
from crewline.translation.lookup import LocalizedText, localize_texts
from crewline.translation.scheduling import TranslationKey
from crewline.translation.sources import SourceText

LocalizedTexts = dict[TranslationKey, LocalizedText]


class TaskSummary(Schema):
    id: UUID
    project_id: UUID
    title: str
    display_title: str
    status: TaskStatus


def localize_task_titles(
    session: Session, tasks: Iterable[Task], languages: Collection[str]
) -> LocalizedTexts:
    sources = [
        SourceText(SourceKind.TASK, task.id, SourceField.TITLE, task.title, task.original_language)
        for task in tasks
    ]
    return localize_texts(session, sources, languages)


def build_task_summary(task: Task, viewer: Actor, texts: LocalizedTexts) -> TaskSummary:
    is_author = viewer.user_id == task.creator_id
    title = texts[task.id, SourceField.TITLE, viewer.read_language]
    return TaskSummary(
        id=task.id,
        project_id=task.project_id,
        title=task.title,
        display_title=task.title if is_author else title.text,
        status=task.status,
    )
