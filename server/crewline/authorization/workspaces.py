"""The workspace lock, which serializes changes of roles, members, invitations and projects."""

from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, find_actor
from crewline.core.errors import NotFoundError, UnauthorizedError
from crewline.models.workspace import Workspace


def lock_workspace(session: Session, workspace_id: UUID) -> Workspace:
    # FOR NO KEY UPDATE, which does not block the insertion of rows that refer to the workspace.
    return session.get_one(Workspace, workspace_id, with_for_update={"key_share": True})


def lock_actor(session: Session, actor: Actor) -> Actor:
    """Lock the workspace and read `actor` again, since the previous lock holder may change it."""
    lock_workspace(session, actor.workspace_id)
    current_actor = find_actor(session, actor.user_id)
    if current_actor is None:
        raise UnauthorizedError
    return current_actor


def load_colleague(session: Session, actor: Actor, user_id: UUID) -> Actor:
    """Return an active member of the workspace. `actor` must be staff, who see every member."""
    colleague = find_actor(session, user_id)
    if colleague is None or colleague.workspace_id != actor.workspace_id:
        raise NotFoundError("Member")
    return colleague
