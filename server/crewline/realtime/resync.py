from collections.abc import Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.core.schemas import EmptyPayload
from crewline.realtime.event_types import RESYNC_REQUIRED
from crewline.realtime.publisher import publish_event
from crewline.realtime.rooms import get_user_room


def publish_resync(session: Session, user_ids: Iterable[UUID]) -> None:
    """Make the users' apps refetch everything, after a change that affects many of their rows."""
    rooms = [get_user_room(user_id) for user_id in user_ids]
    publish_event(session, RESYNC_REQUIRED, EmptyPayload(), rooms)
