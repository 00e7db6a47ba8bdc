"""Who sees a task, and who may change it."""

from uuid import UUID

from sqlalchemy import and_, any_, bindparam, or_, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import ACTORS_STATEMENT, Actor
from crewline.authorization.projects import (
    IS_ACTIVE_MEMBER,
    IS_OWNER_OR_MANAGER,
    IS_STAFF,
    match_project_member,
)
from crewline.core.errors import NotFoundError
from crewline.models.task import Task, TaskStatus
from crewline.models.workspace import Membership

TASK_ACCESS = and_(
    Membership.workspace_id == Task.workspace_id,
    IS_ACTIVE_MEMBER,
    Task.deleted_at.is_(None),
    or_(
        IS_STAFF,
        Membership.user_id == Task.creator_id,
        Membership.user_id == any_(Task.assignee_ids),
    ),
    match_project_member(Task.project_id),
)
# The SQL form of `can_close_task`.
CAN_CLOSE_TASK = or_(IS_OWNER_OR_MANAGER, Membership.user_id == Task.creator_id)

VISIBLE_TASK_STATEMENT = (
    select(Task)
    .join(Membership, TASK_ACCESS)
    .where(Membership.user_id == bindparam("user_id"), Task.id == bindparam("task_id"))
)
LOCKED_TASK_STATEMENT = VISIBLE_TASK_STATEMENT.with_for_update(of=Task, key_share=True)
TASK_VIEWERS_STATEMENT = ACTORS_STATEMENT.join(Task, TASK_ACCESS).where(
    Task.id == bindparam("task_id")
)


def load_task(session: Session, actor: Actor, task_id: UUID, *, lock: bool = False) -> Task:
    statement = LOCKED_TASK_STATEMENT if lock else VISIBLE_TASK_STATEMENT
    task = session.scalar(statement, {"user_id": actor.user_id, "task_id": task_id})
    if task is None:
        raise NotFoundError("Task")
    return task


def load_restorable_task(session: Session, actor: Actor, task_id: UUID) -> Task:
    """Load and lock a task, which may be a deleted one if `actor` may delete tasks."""
    if not can_delete_tasks(actor):
        return load_task(session, actor, task_id, lock=True)
    task = session.scalar(
        select(Task)
        .where(Task.id == task_id, Task.workspace_id == actor.workspace_id)
        .with_for_update(key_share=True)
    )
    if task is None:
        raise NotFoundError("Task")
    return task


def list_task_viewers(session: Session, task_id: UUID) -> list[Actor]:
    return [Actor(*row) for row in session.execute(TASK_VIEWERS_STATEMENT, {"task_id": task_id})]


def can_close_task(actor: Actor, task: Task) -> bool:
    return actor.is_owner_or_manager or task.creator_id == actor.user_id


def can_edit_task(actor: Actor, task: Task) -> bool:
    is_assigned_executor = not actor.is_client and actor.user_id in task.assignee_ids
    return can_close_task(actor, task) or is_assigned_executor


def can_set_task_status(actor: Actor, task: Task, status: TaskStatus) -> bool:
    return can_close_task(actor, task) if status is TaskStatus.DONE else can_edit_task(actor, task)


def can_assign_task(actor: Actor, task: Task) -> bool:
    """Covers `assigneeIds` and `wikiLinks`, which a client never sets."""
    return not actor.is_client and can_edit_task(actor, task)


def can_assign_clients(actor: Actor) -> bool:
    return actor.is_owner_or_manager


def can_delete_tasks(actor: Actor) -> bool:
    return actor.is_owner_or_manager
