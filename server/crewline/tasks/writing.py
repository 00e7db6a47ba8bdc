"""The steps that start and end every write to an existing task."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import Viewers
from crewline.authorization.projects import require_active_project
from crewline.core.errors import NotFoundError
from crewline.models.conversation import Conversation
from crewline.models.project import Project
from crewline.models.task import Task
from crewline.tasks.builder import TaskRow
from crewline.tasks.events import publish_task_row
from crewline.tasks.schemas import TaskRead

LOCKED_THREAD_STATEMENT = (
    select(Conversation, Project)
    .join(Project, Project.id == Conversation.project_id)
    .where(Conversation.task_id == bindparam("task_id"))
    .with_for_update(of=Conversation, key_share=True)
)


def lock_thread(session: Session, task: Task) -> tuple[Conversation, Project]:
    """The caller holds the lock of `task`, which precedes the conversation's in lock order."""
    thread, project = session.execute(LOCKED_THREAD_STATEMENT, {"task_id": task.id}).one()
    return thread, project


def lock_writable_thread(session: Session, task: Task) -> Conversation:
    thread, project = lock_thread(session, task)
    require_active_project(project)
    return thread


def publish_change(
    session: Session,
    actor: Actor,
    task: Task,
    thread: Conversation,
    viewers: Viewers,
    previous_assignee_ids: Collection[UUID] = (),
) -> TaskRead:
    """Send `task` to `viewers`, and return it as `actor` reads it."""
    row = TaskRow(task, thread.id, thread.message_count, is_archived=False)
    payloads = publish_task_row(session, row, viewers, previous_assignee_ids)
    if actor.user_id not in payloads:
        # `actor` was removed from the project during this transaction.
        raise NotFoundError("Task")
    return payloads[actor.user_id]
