from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.people import get_people_visible_to_clients
from crewline.authorization.projects import PROJECT_ACCESS, get_viewers_by_project, load_project
from crewline.authorization.tasks import TASK_ACCESS
from crewline.core.pagination import Page, PageRequest, apply_keyset, build_page
from crewline.models.conversation import Conversation, ConversationKind
from crewline.models.project import Project
from crewline.models.task import Task, TaskStatus
from crewline.models.workspace import Membership
from crewline.projects.schemas import ProjectRead, ProjectTaskCounts

IS_PROJECT_CHAT = and_(
    Conversation.project_id == Project.id, Conversation.kind == ConversationKind.PROJECT
)
PROJECTS_WITH_CHAT_STATEMENT = select(Project, Conversation.id).join(Conversation, IS_PROJECT_CHAT)

ProjectWithChatId = tuple[Project, UUID]


def build_project(
    viewer: Actor,
    row: ProjectWithChatId,
    members: Sequence[Actor],
    people_by_client: dict[UUID, set[UUID]],
) -> ProjectRead:
    project, chat_id = row
    member_ids = [
        member.user_id
        for member in members
        if not viewer.is_client or member.user_id in people_by_client[viewer.user_id]
    ]
    return ProjectRead(
        id=project.id,
        name=project.name,
        language=project.language,
        archived=project.archived,
        created_at=project.created_at,
        conversation_id=None if viewer.is_client else chat_id,
        member_ids=member_ids,
        can_edit=viewer.is_owner and not project.archived,
        can_archive=viewer.is_owner,
        can_manage_members=viewer.is_owner_or_manager and not project.archived,
        can_create_tasks=not project.archived,
    )


def build_projects(
    session: Session, actor: Actor, rows: Sequence[ProjectWithChatId]
) -> list[ProjectRead]:
    members = get_viewers_by_project(session, [project.id for project, _ in rows])
    people_by_client = get_people_visible_to_clients(session, [actor])
    return [
        build_project(actor, (project, chat_id), members[project.id], people_by_client)
        for project, chat_id in rows
    ]


def list_projects_with_chat(
    session: Session, project_ids: Collection[UUID]
) -> Sequence[ProjectWithChatId]:
    return session.execute(PROJECTS_WITH_CHAT_STATEMENT.where(Project.id.in_(project_ids))).all()


def get_project(session: Session, actor: Actor, project_id: UUID) -> ProjectRead:
    load_project(session, actor, project_id)
    return build_projects(session, actor, list_projects_with_chat(session, [project_id]))[0]


def list_projects(session: Session, actor: Actor, page: PageRequest) -> Page[ProjectRead]:
    statement = PROJECTS_WITH_CHAT_STATEMENT.join(Membership, PROJECT_ACCESS).where(
        Membership.user_id == actor.user_id
    )
    rows = session.execute(apply_keyset(statement, (Project.name, Project.id), page)).all()
    projects = build_projects(session, actor, rows)
    return build_page(projects, page, lambda project: (project.name, project.id))


def list_project_ids(session: Session, user_id: UUID) -> set[UUID]:
    statement = select(Project.id).join(Membership, PROJECT_ACCESS)
    return set(session.scalars(statement.where(Membership.user_id == user_id)))


def list_task_counts(session: Session, actor: Actor, page: PageRequest) -> Page[ProjectTaskCounts]:
    statement = (
        select(
            Task.project_id,
            func.count().filter(Task.status != TaskStatus.DONE).label("open_count"),
            func.count().filter(Task.status == TaskStatus.DONE).label("done_count"),
        )
        .join(Membership, TASK_ACCESS)
        .where(
            Membership.user_id == actor.user_id,
            # Implied by TASK_ACCESS, but lets the index skip the tasks of other projects.
            Task.project_id.in_(list_project_ids(session, actor.user_id)),
        )
        .group_by(Task.project_id)
    )
    rows = session.execute(apply_keyset(statement, (Task.project_id,), page))
    counts = [ProjectTaskCounts.model_validate(row) for row in rows]
    return build_page(counts, page, lambda item: (item.project_id,))
