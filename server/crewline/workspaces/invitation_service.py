from datetime import timedelta
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.orm import Session

from crewline.accounts.links import match_unused_links, revoke_unused_links
from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.projects import IS_ACTIVE_MEMBER, require_active_project
from crewline.authorization.workspaces import lock_actor
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from crewline.core.rate_limits import count_attempt
from crewline.mail.service import schedule_link_email
from crewline.models.account import User
from crewline.models.link import Invitation
from crewline.models.project import Project
from crewline.models.workspace import MANAGING_ROLES, Membership
from crewline.workspaces.events import publish_invitation
from crewline.workspaces.queries import build_invitation
from crewline.workspaces.schemas import InvitationCreate, InvitationRead

INVITATION_LIFETIME = timedelta(days=7)
EMAIL_LIMIT_PER_INVITEE = RateLimitItemPerHour(10, namespace="invitation")


def match_invitee(actor: Actor, email: str) -> ColumnElement[bool]:
    return (Invitation.workspace_id == actor.workspace_id) & (Invitation.email == email)


def check_invitee(session: Session, actor: Actor, email: str) -> None:
    """An account of another workspace passes, since a refusal would reveal that it exists."""
    is_member = exists().where(
        User.email == email,
        Membership.user_id == User.id,
        Membership.workspace_id == actor.workspace_id,
        IS_ACTIVE_MEMBER,
    )
    if session.scalar(select(is_member)):
        raise ConflictError("already_member", f"{email} is already a member of the workspace")
    is_invited = exists().where(
        match_invitee(actor, email),
        match_unused_links(Invitation),
        Invitation.expires_at > get_current_time(),
    )
    if session.scalar(select(is_invited)):
        raise ConflictError("already_invited", f"{email} already has a pending invitation")


def check_projects(session: Session, actor: Actor, project_ids: list[UUID]) -> None:
    projects = session.scalars(
        select(Project).where(
            Project.workspace_id == actor.workspace_id, Project.id.in_(project_ids)
        )
    ).all()
    if len(projects) != len(project_ids):
        message = "projectIds holds an id that is not a project of the workspace"
        raise InvalidFieldError("projectIds", "unknown_project", message)
    for project in projects:
        require_active_project(project)


def revoke_invitations(session: Session, condition: ColumnElement[bool]) -> None:
    for invitation in revoke_unused_links(session, Invitation, condition):
        publish_invitation(session, invitation)


def send_invitation(session: Session, invitation: Invitation) -> InvitationRead:
    count_attempt(EMAIL_LIMIT_PER_INVITEE, str(invitation.workspace_id), invitation.email)
    invitation.expires_at = get_current_time() + INVITATION_LIFETIME
    schedule_link_email(session, invitation)
    session.add(invitation)
    session.flush()
    publish_invitation(session, invitation)
    return build_invitation(invitation)


def create_invitation(session: Session, actor: Actor, request: InvitationCreate) -> InvitationRead:
    actor = lock_actor(session, actor)
    require_permission(actor.is_owner)
    project_ids = list(dict.fromkeys(request.project_ids))
    check_invitee(session, actor, request.email)
    check_projects(session, actor, project_ids)
    # The new invitation replaces an expired one.
    revoke_invitations(session, match_invitee(actor, request.email))
    invitation = Invitation(
        workspace_id=actor.workspace_id,
        inviter_id=actor.user_id,
        email=request.email,
        role=request.role,
        project_ids=[] if request.role in MANAGING_ROLES else project_ids,
        language=request.language or actor.read_language,
    )
    return send_invitation(session, invitation)


def lock_unused_invitation(session: Session, actor: Actor, invitation_id: UUID) -> Invitation:
    actor = lock_actor(session, actor)
    require_permission(actor.is_owner)
    invitation = session.scalar(
        select(Invitation)
        .filter_by(id=invitation_id, workspace_id=actor.workspace_id)
        .where(match_unused_links(Invitation))
        .with_for_update()
    )
    if invitation is None:
        raise NotFoundError("Invitation")
    return invitation


def resend_invitation(session: Session, actor: Actor, invitation_id: UUID) -> InvitationRead:
    """The link stays the same and is valid for another `INVITATION_LIFETIME`."""
    return send_invitation(session, lock_unused_invitation(session, actor, invitation_id))


def revoke_invitation(session: Session, actor: Actor, invitation_id: UUID) -> None:
    invitation = lock_unused_invitation(session, actor, invitation_id)
    revoke_invitations(session, Invitation.id == invitation.id)
