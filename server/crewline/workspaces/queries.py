from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.accounts.links import build_link_url, match_unused_links
from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.people import PERSON_ACCESS, Person
from crewline.core.clock import get_current_time
from crewline.core.pagination import Page, PageRequest, apply_keyset, build_page
from crewline.models.account import User
from crewline.models.link import Invitation
from crewline.models.workspace import Membership, Role
from crewline.workspaces.schemas import EmailStatus, InvitationRead, Member
from crewline.workspaces.texts import WORKSPACE_TEXTS


def build_member(viewer: Actor, user: User, membership: Membership) -> Member:
    display_name = user.display_name
    if user.deleted_at is not None:
        display_name = WORKSPACE_TEXTS.get_text(viewer.read_language, "former_member")
    return Member(
        id=user.id,
        display_name=display_name,
        role=membership.role,
        email=None if viewer.is_client else user.email,
        avatar_url=user.avatar_url,
        is_active=membership.removed_at is None,
    )


def list_members(
    session: Session, actor: Actor, page: PageRequest, *, include_inactive: bool
) -> Page[Member]:
    statement = (
        select(User, Person)
        .select_from(User)
        .join(Person, Person.user_id == User.id)
        .join(Membership, PERSON_ACCESS)
        .where(Membership.user_id == actor.user_id)
    )
    if not include_inactive:
        statement = statement.where(Person.removed_at.is_(None))
    rows = session.execute(apply_keyset(statement, (User.display_name, User.id), page)).all()
    stored_names = {user.id: user.display_name for user, _ in rows}
    members = [build_member(actor, user, membership) for user, membership in rows]
    return build_page(members, page, lambda member: (stored_names[member.id], member.id))


def get_member(session: Session, viewer: Actor, user_id: UUID) -> Member:
    return build_member(
        viewer, session.get_one(User, user_id), session.get_one(Membership, user_id)
    )


def list_member_ids(session: Session, workspace_id: UUID, role: Role | None = None) -> list[UUID]:
    """Return the active members, the earliest to join first."""
    statement = (
        select(Membership.user_id)
        .where(Membership.workspace_id == workspace_id, Membership.removed_at.is_(None))
        .order_by(Membership.joined_at)
    )
    if role is not None:
        statement = statement.where(Membership.role == role)
    return list(session.scalars(statement))


def get_email_status(invitation: Invitation) -> EmailStatus:
    if invitation.email_sent_at is not None:
        return "sent"
    if invitation.email_due_at is not None:
        return "delayed" if invitation.email_attempt_count else "queued"
    return "failed" if invitation.email_attempt_count else "unavailable"


def build_invitation(invitation: Invitation) -> InvitationRead:
    return InvitationRead(
        id=invitation.id,
        email=invitation.email,
        role=invitation.role,
        project_ids=invitation.project_ids,
        accept_url=build_link_url("join", invitation),
        created_at=invitation.created_at,
        expires_at=invitation.expires_at,
        is_expired=invitation.expires_at <= get_current_time(),
        email_status=get_email_status(invitation),
    )


def list_invitations(session: Session, actor: Actor, page: PageRequest) -> Page[InvitationRead]:
    require_permission(actor.is_owner)
    statement = select(Invitation).where(
        Invitation.workspace_id == actor.workspace_id, match_unused_links(Invitation)
    )
    statement = apply_keyset(
        statement, (Invitation.created_at, Invitation.id), page, descending=True
    )
    invitations = [build_invitation(invitation) for invitation in session.scalars(statement)]
    return build_page(invitations, page, lambda item: (item.created_at, item.id))
