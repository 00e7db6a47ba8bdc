"""Who sees a project.

Each `*_ACCESS` condition of this package relates a row to a `Membership` row. Filtered by user it
selects that user's rows; filtered by row it selects that row's users.
"""

from collections import defaultdict
from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, or_, select
from sqlalchemy.orm import QueryableAttribute, Session

from crewline.authorization.actor import ACTORS_STATEMENT, Actor
from crewline.core.errors import ConflictError, NotFoundError
from crewline.models.account import User
from crewline.models.project import Project, ProjectMember
from crewline.models.workspace import Membership, Role

IS_ACTIVE_MEMBER = Membership.removed_at.is_(None)
IS_OWNER_OR_MANAGER = or_(Membership.role == Role.OWNER, Membership.role == Role.MANAGER)
IS_STAFF = Membership.role != Role.CLIENT


def match_project_member(
    project_id: QueryableAttribute[UUID] | QueryableAttribute[UUID | None],
) -> ColumnElement[bool]:
    return or_(
        IS_OWNER_OR_MANAGER,
        exists()
        .where(ProjectMember.project_id == project_id, ProjectMember.user_id == Membership.user_id)
        .correlate_except(ProjectMember),
    )


PROJECT_ACCESS = and_(
    Membership.workspace_id == Project.workspace_id,
    IS_ACTIVE_MEMBER,
    match_project_member(Project.id),
)

VISIBLE_PROJECT_STATEMENT = (
    select(Project)
    .join(Membership, PROJECT_ACCESS)
    .where(Membership.user_id == bindparam("user_id"), Project.id == bindparam("project_id"))
)
PROJECT_VIEWERS_STATEMENT = ACTORS_STATEMENT.join(Project, PROJECT_ACCESS).where(
    Project.id == bindparam("project_id")
)
VIEWERS_BY_PROJECT_STATEMENT = (
    ACTORS_STATEMENT.add_columns(Project.id)
    .join(Project, PROJECT_ACCESS)
    .where(Project.id.in_(bindparam("project_ids")))
    .order_by(User.display_name, User.id)
)


def load_project(session: Session, actor: Actor, project_id: UUID) -> Project:
    parameters = {"user_id": actor.user_id, "project_id": project_id}
    project = session.scalar(VISIBLE_PROJECT_STATEMENT, parameters)
    if project is None:
        raise NotFoundError("Project")
    return project


def list_project_viewers(session: Session, project_id: UUID) -> list[Actor]:
    rows = session.execute(PROJECT_VIEWERS_STATEMENT, {"project_id": project_id})
    return [Actor(*row) for row in rows]


def get_viewers_by_project(
    session: Session, project_ids: Collection[UUID]
) -> dict[UUID, list[Actor]]:
    viewers_by_project = defaultdict(list)
    rows = session.execute(VIEWERS_BY_PROJECT_STATEMENT, {"project_ids": list(project_ids)})
    for *actor_values, project_id in rows:
        viewers_by_project[project_id].append(Actor(*actor_values))
    return viewers_by_project


def require_active_project(project: Project) -> None:
    if project.archived:
        raise ConflictError("project_archived", f"Project {project.id} is archived and read-only")
