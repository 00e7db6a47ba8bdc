from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.people import list_person_viewers
from crewline.models.account import User
from crewline.models.workspace import Membership
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_personalized_event
from crewline.realtime.rooms import get_user_room
from crewline.workspaces.queries import build_member
from crewline.workspaces.schemas import Member

MEMBER_UPDATED = define_server_event("member.updated", Member)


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
