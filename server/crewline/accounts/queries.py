from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.orm import Session

from crewline.accounts.schemas import CurrentUser, Permissions, WorkspaceSummary
from crewline.core.errors import UnauthorizedError
from crewline.models.account import AuthSession, User
from crewline.models.workspace import MANAGING_ROLES, Membership, Role, Workspace

DISPLAY_NAMES_STATEMENT = select(User.id, User.display_name).where(
    User.id == any_(bindparam("user_ids"))
)


def find_active_user(session: Session, email: str) -> User | None:
    return session.scalar(
        select(User)
        .outerjoin(Membership, Membership.user_id == User.id)
        .where(User.email == email, Membership.removed_at.is_(None))
    )


def get_display_names(session: Session, user_ids: Collection[UUID]) -> dict[UUID, str]:
    if not user_ids:
        return {}
    rows = session.execute(DISPLAY_NAMES_STATEMENT, {"user_ids": list(user_ids)})
    return {row.id: row.display_name for row in rows}


def lock_auth_session(session: Session, auth_session_id: UUID) -> AuthSession:
    """Block a concurrent sign-out, or refuse a session that ended after authentication."""
    for_key_share = {"read": True, "key_share": True}
    auth_session = session.get(AuthSession, auth_session_id, with_for_update=for_key_share)
    if auth_session is None:
        raise UnauthorizedError
    return auth_session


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
