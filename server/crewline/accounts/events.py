from sqlalchemy.orm import Session

from crewline.accounts.queries import get_current_user
from crewline.accounts.schemas import CurrentUser
from crewline.models.account import User
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_event
from crewline.realtime.rooms import get_user_room

ME_UPDATED = define_server_event("me.updated", CurrentUser)


def publish_current_user(session: Session, user: User) -> None:
    publish_event(session, ME_UPDATED, get_current_user(session, user), [get_user_room(user.id)])
