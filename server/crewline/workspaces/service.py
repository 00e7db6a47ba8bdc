from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from crewline.accounts.credentials import VerifiedAccount, lock_user, lock_verified_user
from crewline.accounts.events import publish_current_user
from crewline.accounts.queries import get_current_user
from crewline.accounts.schemas import CurrentUser, WorkspaceSummary
from crewline.accounts.service import anonymize_account, deactivate_account
from crewline.authorization.actor import Actor, find_actor, require_permission
from crewline.authorization.people import list_person_viewers
from crewline.authorization.workspaces import load_colleague, lock_actor
from crewline.conversations.service import close_direct_chats
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError
from crewline.models.account import User
from crewline.models.link import Invitation
from crewline.models.project import ProjectMember
from crewline.models.workspace import Membership, Role, Workspace
from crewline.projects.events import publish_projects
from crewline.projects.queries import list_project_ids
from crewline.projects.service import apply_access_change
from crewline.realtime.resync import publish_resync
from crewline.workspaces.events import publish_member
from crewline.workspaces.invitation_service import match_invitee, revoke_invitations
from crewline.workspaces.queries import get_member, list_member_ids
from crewline.workspaces.schemas import Member, WorkspaceInput


def create_workspace(session: Session, user_id: UUID, request: WorkspaceInput) -> CurrentUser:
    user = lock_user(session, user_id)
    if session.get(Membership, user_id) is not None:
        raise ConflictError("already_in_workspace", f"User {user_id} already has a workspace")
    workspace = Workspace(name=request.name, owner_id=user_id)
    session.add(workspace)
    session.flush()
    session.add(Membership(user_id=user_id, workspace_id=workspace.id, role=Role.OWNER))
    publish_current_user(session, user)
    return get_current_user(session, user)


def rename_workspace(session: Session, actor: Actor, request: WorkspaceInput) -> WorkspaceSummary:
    require_permission(lock_actor(session, actor).is_owner)
    workspace = session.get_one(Workspace, actor.workspace_id)
    workspace.name = request.name
    publish_resync(session, list_member_ids(session, workspace.id))
    return WorkspaceSummary.model_validate(workspace)


def release_ownership(session: Session, owner: Actor) -> None:
    """Prepare for `owner` to lose the role. The caller must hold the workspace lock."""
    other_owner_ids = list_member_ids(session, owner.workspace_id, Role.OWNER)
    other_owner_ids.remove(owner.user_id)
    if not other_owner_ids:
        raise ConflictError("last_owner", f"User {owner.user_id} is the workspace's only owner")
    workspace = session.get_one(Workspace, owner.workspace_id)
    if workspace.owner_id == owner.user_id:
        workspace.owner_id = other_owner_ids[0]
    revoke_invitations(session, Invitation.inviter_id == owner.user_id)


def load_member_to_manage(session: Session, actor: Actor, user_id: UUID) -> Actor:
    actor = lock_actor(session, actor)
    require_permission(actor.is_owner)
    return load_colleague(session, actor, user_id)


def change_role(session: Session, actor: Actor, user_id: UUID, role: Role) -> Member:
    member = load_member_to_manage(session, actor, user_id)
    if member.role is role:
        return get_member(session, actor, user_id)
    if member.is_owner:
        release_ownership(session, member)
    previous_project_ids = list_project_ids(session, user_id)
    previous_viewers = list_person_viewers(session, user_id)
    session.get_one(Membership, user_id).role = role

    publish_current_user(session, session.get_one(User, user_id))
    apply_access_change(
        session, actor, user_id, previous_project_ids, leave_groups=role is Role.CLIENT
    )
    publish_member(session, user_id)
    publish_projects(session, previous_project_ids | list_project_ids(session, user_id))
    # A client may no longer see the changed person, and then receives no `member.updated`.
    publish_resync(session, [viewer.user_id for viewer in previous_viewers if viewer.is_client])
    return get_member(session, actor, user_id)


def end_membership(session: Session, actor: Actor, member: Actor) -> None:
    if member.is_owner:
        release_ownership(session, member)
    previous_project_ids = list_project_ids(session, member.user_id)
    previous_viewers = list_person_viewers(session, member.user_id)
    session.get_one(Membership, member.user_id).removed_at = get_current_time()
    session.execute(delete(ProjectMember).filter_by(user_id=member.user_id))

    apply_access_change(session, actor, member.user_id, previous_project_ids, leave_groups=True)
    close_direct_chats(session, member.user_id)
    publish_projects(session, previous_project_ids)
    publish_resync(session, [viewer.user_id for viewer in previous_viewers])


def remove_member(session: Session, actor: Actor, user_id: UUID) -> None:
    member = load_member_to_manage(session, actor, user_id)
    deactivate_account(session, lock_user(session, user_id))
    end_membership(session, actor, member)
    publish_member(session, user_id)


def delete_account(session: Session, account: VerifiedAccount) -> None:
    actor = find_actor(session, account.user_id)
    if actor is None:
        anonymize_account(session, lock_verified_user(session, account))
        return
    actor = lock_actor(session, actor)
    user = lock_verified_user(session, account)
    end_membership(session, actor, actor)
    # The accepted invitations are the only other rows that hold the address.
    session.execute(delete(Invitation).where(match_invitee(actor, str(user.email))))
    # Last in lock order: clearing the unique `email` blocks every insert that refers to the user.
    anonymize_account(session, user)
    publish_member(session, user.id)
