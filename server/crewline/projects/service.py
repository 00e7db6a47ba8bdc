from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.projects import (
    list_project_viewers,
    load_project,
    require_active_project,
)
from crewline.authorization.workspaces import load_colleague, lock_actor
from crewline.conversations.service import create_project_chat, synchronize_user_conversations
from crewline.core.errors import ConflictError
from crewline.models.project import Project, ProjectMember
from crewline.projects.events import publish_project_removal, publish_projects
from crewline.projects.queries import get_project, list_project_ids
from crewline.projects.schemas import ProjectCreate, ProjectRead, ProjectUpdate
from crewline.realtime.resync import publish_resync
from crewline.tasks.service import clear_assignments


def create_project(session: Session, actor: Actor, request: ProjectCreate) -> ProjectRead:
    actor = lock_actor(session, actor)
    require_permission(actor.is_owner)
    project = Project(workspace_id=actor.workspace_id, name=request.name, language=request.language)
    session.add(project)
    session.flush()
    create_project_chat(session, project)
    publish_projects(session, [project.id])
    return get_project(session, actor, project.id)


def update_project(
    session: Session, actor: Actor, project_id: UUID, update: ProjectUpdate
) -> ProjectRead:
    actor = lock_actor(session, actor)
    project = load_project(session, actor, project_id)
    require_permission(actor.is_owner)
    changes = update.model_dump(exclude_none=True, by_alias=False)
    if update.archived is not False and changes.keys() - {"archived"}:
        require_active_project(project)

    was_archived = project.archived
    for field_name, value in changes.items():
        setattr(project, field_name, value)
    publish_projects(session, [project_id])
    if project.archived != was_archived:
        # The permissions of every task and conversation of the project have changed.
        viewers = list_project_viewers(session, project_id)
        publish_resync(session, [viewer.user_id for viewer in viewers])
    return get_project(session, actor, project_id)


def insert_project_members(session: Session, user_id: UUID, project_ids: Collection[UUID]) -> None:
    if project_ids:
        rows = [{"project_id": project_id, "user_id": user_id} for project_id in project_ids]
        session.execute(insert(ProjectMember).on_conflict_do_nothing(), rows)


def apply_access_change(
    session: Session,
    actor: Actor,
    user_id: UUID,
    previous_project_ids: set[UUID],
    *,
    leave_groups: bool = False,
) -> None:
    """Update assignments, conversations and open apps after a user's role or projects changed."""
    for project_id in sorted(previous_project_ids - list_project_ids(session, user_id)):
        clear_assignments(session, actor, user_id, project_id)
        publish_project_removal(session, project_id, user_id)
    synchronize_user_conversations(session, actor.workspace_id, user_id, leave_groups=leave_groups)
    publish_resync(session, [user_id])


def load_member_to_manage(session: Session, actor: Actor, project_id: UUID, user_id: UUID) -> Actor:
    actor = lock_actor(session, actor)
    project = load_project(session, actor, project_id)
    require_permission(actor.is_owner_or_manager)
    require_active_project(project)
    return load_colleague(session, actor, user_id)


def add_project_member(
    session: Session, actor: Actor, project_id: UUID, user_id: UUID
) -> ProjectRead:
    load_member_to_manage(session, actor, project_id, user_id)
    previous_project_ids = list_project_ids(session, user_id)
    if project_id not in previous_project_ids:
        insert_project_members(session, user_id, [project_id])
        apply_access_change(session, actor, user_id, previous_project_ids)
        publish_projects(session, [project_id])
    return get_project(session, actor, project_id)


def remove_project_member(
    session: Session, actor: Actor, project_id: UUID, user_id: UUID
) -> ProjectRead:
    member = load_member_to_manage(session, actor, project_id, user_id)
    if member.is_owner_or_manager:
        message = f"User {user_id} has the role {member.role}, which is in every project"
        raise ConflictError("in_every_project", message)
    previous_project_ids = list_project_ids(session, user_id)
    if project_id in previous_project_ids:
        session.execute(delete(ProjectMember).filter_by(project_id=project_id, user_id=user_id))
        apply_access_change(session, actor, user_id, previous_project_ids)
        publish_projects(session, [project_id])
    return get_project(session, actor, project_id)
