from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.core.pagination import Page, PageQuery
from crewline.projects import queries, service
from crewline.projects.schemas import ProjectCreate, ProjectRead, ProjectTaskCounts, ProjectUpdate

router = APIRouter(tags=["projects"])


@router.get("/projects")
def list_projects(token: SessionToken, page: PageQuery) -> Page[ProjectRead]:
    with begin_member_transaction(token) as (session, actor):
        return queries.list_projects(session, actor, page)


@router.post("/projects", status_code=HTTPStatus.CREATED)
def create_project(token: SessionToken, request: ProjectCreate) -> ProjectRead:
    with begin_member_transaction(token) as (session, actor):
        return service.create_project(session, actor, request)


@router.get("/project-task-counts")
def list_project_task_counts(token: SessionToken, page: PageQuery) -> Page[ProjectTaskCounts]:
    with begin_member_transaction(token) as (session, actor):
        return queries.list_task_counts(session, actor, page)


@router.get("/projects/{project_id}")
def get_project(token: SessionToken, project_id: UUID) -> ProjectRead:
    with begin_member_transaction(token) as (session, actor):
        return queries.get_project(session, actor, project_id)


@router.patch("/projects/{project_id}")
def update_project(token: SessionToken, project_id: UUID, update: ProjectUpdate) -> ProjectRead:
    with begin_member_transaction(token) as (session, actor):
        return service.update_project(session, actor, project_id, update)


@router.put("/projects/{project_id}/members/{user_id}")
def add_project_member(token: SessionToken, project_id: UUID, user_id: UUID) -> ProjectRead:
    with begin_member_transaction(token) as (session, actor):
        return service.add_project_member(session, actor, project_id, user_id)


@router.delete("/projects/{project_id}/members/{user_id}")
def remove_project_member(token: SessionToken, project_id: UUID, user_id: UUID) -> ProjectRead:
    with begin_member_transaction(token) as (session, actor):
        return service.remove_project_member(session, actor, project_id, user_id)
