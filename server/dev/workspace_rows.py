"""Inserts accounts and projects directly, for the demo seed, the tests and the benchmarks."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.conversations.membership import add_project_chat_members
from crewline.core.passwords import hash_password
from crewline.models.account import User
from crewline.models.conversation import Conversation, ConversationKind
from crewline.models.project import Project, ProjectMember
from crewline.models.workspace import Membership, Role, Workspace


def insert_user(
    session: Session, email: str, password: str, display_name: str, read_language: str
) -> User:
    user = User(
        email=email,
        password_hash=hash_password(password),
        display_name=display_name,
        read_language=read_language,
    )
    session.add(user)
    session.flush()
    return user


def insert_workspace(session: Session, name: str, owner: User) -> Workspace:
    workspace = Workspace(name=name, owner_id=owner.id)
    session.add(workspace)
    session.flush()
    return workspace


def insert_membership(session: Session, workspace_id: UUID, user: User, role: Role) -> Actor:
    session.add(Membership(user_id=user.id, workspace_id=workspace_id, role=role))
    session.flush()
    add_project_chat_members(session, workspace_id)
    return Actor(user.id, workspace_id, role, user.read_language)


def insert_project(
    session: Session, workspace_id: UUID, name: str, language: str, member_ids: Iterable[UUID]
) -> tuple[Project, Conversation]:
    project = Project(workspace_id=workspace_id, name=name, language=language)
    session.add(project)
    session.flush()
    chat = Conversation(
        workspace_id=workspace_id, kind=ConversationKind.PROJECT, project_id=project.id
    )
    session.add(chat)
    session.add_all(ProjectMember(project_id=project.id, user_id=user_id) for user_id in member_ids)
    session.flush()
    add_project_chat_members(session, workspace_id)
    return project, chat
