from collections.abc import Sequence
from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, func, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import IS_CONVERSATION_MEMBER
from crewline.authorization.projects import load_project
from crewline.authorization.tasks import CAN_CLOSE_TASK, TASK_ACCESS
from crewline.core.errors import NotFoundError
from crewline.core.pagination import MAX_PAGE_SIZE, Page, PageRequest, apply_keyset, build_page
from crewline.core.search_query import match_search_text
from crewline.models.conversation import Conversation
from crewline.models.project import Project
from crewline.models.task import Task, TaskStatus
from crewline.models.workspace import Membership
from crewline.tasks.builder import TaskBuilder, TaskRow
from crewline.tasks.schemas import (
    StatusTotal,
    TaskFilters,
    TaskListQuery,
    TaskRead,
    TaskTags,
    TaskTotals,
)

TASK_ROWS_STATEMENT = (
    select(Task, Conversation.id, Conversation.message_count, Project.archived)
    .select_from(Task)
    .join(Conversation, Conversation.task_id == Task.id)
    .join(Project, Project.id == Task.project_id)
)
VISIBLE_ROWS_STATEMENT = (
    TASK_ROWS_STATEMENT.add_columns(IS_CONVERSATION_MEMBER)
    .join(Membership, TASK_ACCESS)
    .where(Membership.user_id == bindparam("user_id"))
)
VISIBLE_ROW_STATEMENT = VISIBLE_ROWS_STATEMENT.where(Task.id == bindparam("task_id"))
TOTALS_STATEMENT = (
    select(
        Task.status,
        func.count().label("task_count"),
        func.coalesce(func.sum(Task.estimate_hours), 0).label("estimate_hours"),
    )
    .select_from(Task)
    .join(Project, Project.id == Task.project_id)
    .join(Membership, TASK_ACCESS)
    .where(Membership.user_id == bindparam("user_id"))
    .group_by(Task.status)
)

# Tasks without a due date sort last.
DUE_DATE_SORT_COLUMNS = (func.coalesce(Task.due_date, date.max), Task.id)
CREATION_SORT_COLUMNS = (Task.created_at, Task.id)


def build_conditions(actor: Actor, filters: TaskFilters) -> list[ColumnElement[bool]]:
    # TASK_ACCESS implies the workspace; as a constant it lets the planner use an ordered index.
    conditions = [
        Task.project_id == filters.project_id
        if filters.project_id
        else Task.workspace_id == actor.workspace_id
    ]
    if filters.status:
        conditions.append(Task.status == filters.status)
    if filters.assignee_id:
        conditions.append(Task.assignee_ids.contains([filters.assignee_id]))
    if filters.tag:
        conditions.append(Task.tags.contains([filters.tag]))
    if filters.priority:
        conditions.append(Task.priority == filters.priority)
    if filters.due_from:
        conditions.append(Task.due_date >= filters.due_from)
    if filters.due_to:
        conditions.append(Task.due_date <= filters.due_to)
    if filters.is_unassigned:
        conditions.append(func.cardinality(Task.assignee_ids) == 0)
    if filters.is_undated:
        conditions.append(Task.due_date.is_(None))
    if filters.is_open:
        conditions += [Task.status != TaskStatus.DONE, ~Project.archived]
    if filters.can_close:
        conditions.append(CAN_CLOSE_TASK)
    if filters.q:
        conditions.append(match_search_text(Task.search_tokens, filters.q))
    return conditions


def list_tasks(session: Session, actor: Actor, query: TaskListQuery) -> Page[TaskRead]:
    page = PageRequest(query.cursor, query.limit)
    statement = VISIBLE_ROWS_STATEMENT.where(*build_conditions(actor, query))
    if query.sort == "dueDate":
        statement = apply_keyset(statement, DUE_DATE_SORT_COLUMNS, page)
    else:
        statement = apply_keyset(statement, CREATION_SORT_COLUMNS, page, descending=True)
    rows = session.execute(statement, {"user_id": actor.user_id}).all()
    if not rows and query.project_id:
        # A hidden project is a 404. A visible task already proves access to its project.
        load_project(session, actor, query.project_id)

    def get_sort_key(task: TaskRead) -> tuple[date, UUID]:
        return (task.due_date or date.max) if query.sort == "dueDate" else task.created_at, task.id

    return build_page(build_tasks(session, actor, rows), page, get_sort_key)


def get_task(session: Session, actor: Actor, task_id: UUID) -> TaskRead:
    parameters = {"user_id": actor.user_id, "task_id": task_id}
    rows = session.execute(VISIBLE_ROW_STATEMENT, parameters).all()
    if not rows:
        raise NotFoundError("Task")
    return build_tasks(session, actor, rows)[0]


def build_tasks(
    session: Session, actor: Actor, rows: Sequence[Row[Task, UUID, int, bool, bool]]
) -> list[TaskRead]:
    builder = TaskBuilder(session, [row.Task for row in rows], [actor])
    return [builder.build(TaskRow(*row[:-1]), actor, is_following=row[-1]) for row in rows]


def get_totals(session: Session, actor: Actor, filters: TaskFilters) -> TaskTotals:
    statement = TOTALS_STATEMENT.where(*build_conditions(actor, filters))
    rows = session.execute(statement, {"user_id": actor.user_id})
    totals = {row.status: StatusTotal.model_validate(row) for row in rows}
    return TaskTotals(
        items=[
            totals.get(status) or StatusTotal(status=status, task_count=0, estimate_hours=0)
            for status in TaskStatus
        ]
    )


def list_tags(session: Session, actor: Actor, project_id: UUID) -> TaskTags:
    """Return the most used tags of the project's tasks that `actor` sees."""
    tags = (
        select(func.unnest(Task.tags).label("name"))
        .select_from(Task)
        .join(Membership, TASK_ACCESS)
        .where(Membership.user_id == actor.user_id, Task.project_id == project_id)
        .subquery()
    )
    statement = (
        select(tags.c.name)
        .group_by(tags.c.name)
        .order_by(func.count().desc(), tags.c.name)
        .limit(MAX_PAGE_SIZE)
    )
    return TaskTags(items=list(session.scalars(statement)))
