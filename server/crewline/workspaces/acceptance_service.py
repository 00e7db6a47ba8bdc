from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from crewline.accounts.links import UnusableLinkError, consume_link
from crewline.accounts.service import create_account
from crewline.authorization.workspaces import lock_workspace
from crewline.conversations.service import synchronize_user_conversations
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError
from crewline.models.account import User
from crewline.models.link import Invitation
from crewline.models.workspace import Membership, Workspace
from crewline.projects.events import publish_projects
from crewline.projects.queries import list_project_ids
from crewline.projects.service import insert_project_members
from crewline.workspaces.events import publish_invitation, publish_member
from crewline.workspaces.schemas import AcceptanceForm


def find_returning_user(session: Session, invitation: Invitation) -> User | None:
    """Return the removed member whom `invitation` reactivates. Refuse any other account."""
    user = session.scalar(select(User).where(User.email == invitation.email))
    if user is None:
        return None
    membership = session.get(Membership, user.id)
    if (
        membership is None
        or membership.workspace_id != invitation.workspace_id
        or membership.removed_at is None
    ):
        raise UnusableLinkError("account_exists")
    return user


def save_invitee(
    session: Session, invitation: Invitation, form: AcceptanceForm, password_hash: str
) -> User:
    if user := find_returning_user(session, invitation):
        user.display_name = form.display_name
        user.read_language = form.language
        user.password_hash = password_hash
        return user
    try:
        return create_account(
            session,
            email=invitation.email,
            password_hash=password_hash,
            display_name=form.display_name,
            language=form.language,
        )
    except (ConflictError, IntegrityError) as error:
        # An invitation of another workspace was accepted concurrently.
        raise UnusableLinkError("account_exists") from error


def accept_invitation(
    session: Session, invitation_id: UUID, form: AcceptanceForm, password_hash: str
) -> Workspace:
    invitation = session.get_one(Invitation, invitation_id)
    workspace = lock_workspace(session, invitation.workspace_id)
    consume_link(session, invitation)
    user = save_invitee(session, invitation, form, password_hash)
    session.merge(
        Membership(
            user_id=user.id,
            workspace_id=workspace.id,
            role=invitation.role,
            joined_at=get_current_time(),
            removed_at=None,
        )
    )
    session.flush()
    insert_project_members(session, user.id, invitation.project_ids)
    publish_member(session, user.id)
    synchronize_user_conversations(session, workspace.id, user.id)
    publish_projects(session, list_project_ids(session, user.id))
    publish_invitation(session, invitation)
    return workspace
