from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.core.pagination import Page
from crewline.tasks import checklist_service, deletion_service, follow_service, queries, service
from crewline.tasks.schemas import (
    ChecklistItemCreate,
    ChecklistItemUpdate,
    TaskCreate,
    TaskFilters,
    TaskListQuery,
    TaskRead,
    TaskTags,
    TaskTotals,
    TaskUpdate,
)

router = APIRouter(prefix="/tasks", tags=["tasks"])


@router.get("")
def list_tasks(token: SessionToken, query: Annotated[TaskListQuery, Query()]) -> Page[TaskRead]:
    with begin_member_transaction(token) as (session, actor):
        return queries.list_tasks(session, actor, query)


@router.post("", status_code=HTTPStatus.CREATED)
def create_task(token: SessionToken, body: TaskCreate) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return service.create_task(session, actor, body)


@router.get("/totals")
def get_task_totals(token: SessionToken, filters: Annotated[TaskFilters, Query()]) -> TaskTotals:
    with begin_member_transaction(token) as (session, actor):
        return queries.get_totals(session, actor, filters)


@router.get("/tags")
def list_task_tags(
    token: SessionToken, project_id: Annotated[UUID, Query(alias="projectId")]
) -> TaskTags:
    with begin_member_transaction(token) as (session, actor):
        return queries.list_tags(session, actor, project_id)


@router.get("/{task_id}")
def get_task(token: SessionToken, task_id: UUID) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return queries.get_task(session, actor, task_id)


@router.patch("/{task_id}")
def update_task(token: SessionToken, task_id: UUID, body: TaskUpdate) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return service.update_task(session, actor, task_id, body)


@router.delete("/{task_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_task(token: SessionToken, task_id: UUID) -> None:
    with begin_member_transaction(token) as (session, actor):
        deletion_service.delete_task(session, actor, task_id)


@router.post("/{task_id}/restore")
def restore_task(token: SessionToken, task_id: UUID) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return deletion_service.restore_task(session, actor, task_id)


@router.put("/{task_id}/follow")
def follow_task(token: SessionToken, task_id: UUID) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return follow_service.set_following(session, actor, task_id, is_following=True)


@router.delete("/{task_id}/follow")
def unfollow_task(token: SessionToken, task_id: UUID) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return follow_service.set_following(session, actor, task_id, is_following=False)


@router.post("/{task_id}/checklist", status_code=HTTPStatus.CREATED)
def add_checklist_item(token: SessionToken, task_id: UUID, body: ChecklistItemCreate) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return checklist_service.add_item(session, actor, task_id, body)


@router.patch("/{task_id}/checklist/{item_id}")
def update_checklist_item(
    token: SessionToken, task_id: UUID, item_id: UUID, body: ChecklistItemUpdate
) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return checklist_service.update_item(session, actor, task_id, item_id, body)


@router.delete("/{task_id}/checklist/{item_id}")
def delete_checklist_item(token: SessionToken, task_id: UUID, item_id: UUID) -> TaskRead:
    with begin_member_transaction(token) as (session, actor):
        return checklist_service.delete_item(session, actor, task_id, item_id)
