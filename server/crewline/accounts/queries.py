from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.accounts.schemas import CurrentUser, Permissions, WorkspaceSummary
from crewline.models.account import User
from crewline.models.workspace import MANAGING_ROLES, Membership, Role, Workspace


def find_active_user(session: Session, email: str) -> User | None:
    return session.scalar(
        select(User)
        .outerjoin(Membership, Membership.user_id == User.id)
        .where(User.email == email, Membership.removed_at.is_(None))
    )


def build_permissions(role: Role | None) -> Permissions:
    is_owner = role is Role.OWNER
    is_owner_or_manager = role in MANAGING_ROLES
    is_staff = is_owner_or_manager or role is Role.EXECUTOR
    return Permissions(
        can_manage_members=is_owner,
        can_manage_projects=is_owner,
        can_manage_project_members=is_owner_or_manager,
        can_assign_tasks=is_staff,
        can_share_with_clients=is_owner_or_manager,
        can_create_groups=is_staff,
        can_edit_wiki=is_owner_or_manager,
    )


def get_current_user(session: Session, user: User) -> CurrentUser:
    membership = session.execute(
        select(Workspace.id, Workspace.name, Membership.role)
        .join(Membership, Membership.workspace_id == Workspace.id)
        .where(Membership.user_id == user.id)
    ).one_or_none()
    role = membership.role if membership else None
    return CurrentUser(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        read_language=user.read_language,
        time_zone=user.time_zone,
        avatar_url=user.avatar_url,
        role=role,
        workspace=WorkspaceSummary.model_validate(membership) if membership else None,
        permissions=build_permissions(role),
    )
