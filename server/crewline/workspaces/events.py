from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.people import list_person_viewers
from crewline.models.account import User
from crewline.models.link import Invitation
from crewline.models.workspace import Membership, Role
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_event, publish_personalized_event
from crewline.realtime.rooms import get_user_room
from crewline.workspaces.queries import build_invitation, build_member, list_member_ids
from crewline.workspaces.schemas import InvitationRead, InvitationRemoved, Member

MEMBER_UPDATED = define_server_event("member.updated", Member)
INVITATION_UPDATED = define_server_event("invitation.updated", InvitationRead)
INVITATION_REMOVED = define_server_event("invitation.removed", InvitationRemoved)


def publish_member(session: Session, user_id: UUID) -> None:
    membership = session.get(Membership, user_id)
    if membership is None:
        return
    user = session.get_one(User, user_id)
    deliveries = (
        (build_member(viewer, user, membership), [get_user_room(viewer.user_id)])
        for viewer in list_person_viewers(session, user_id)
    )
    publish_personalized_event(session, MEMBER_UPDATED, deliveries)


def publish_invitation(session: Session, invitation: Invitation) -> None:
    owner_ids = list_member_ids(session, invitation.workspace_id, Role.OWNER)
    rooms = [get_user_room(owner_id) for owner_id in owner_ids]
    if invitation.used_at or invitation.revoked_at:
        publish_event(session, INVITATION_REMOVED, InvitationRemoved(id=invitation.id), rooms)
    else:
        publish_event(session, INVITATION_UPDATED, build_invitation(invitation), rooms)
