from uuid import UUID

from sqlalchemy.orm import Session

from crewline.notifications.content import Content
from crewline.notifications.queries import build_notification, get_preferences
from crewline.notifications.schemas import NotificationPreferences, NotificationRead
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_event
from crewline.realtime.rooms import get_user_room

NOTIFICATION_CREATED = define_server_event("notification.created", NotificationRead)
PREFS_UPDATED = define_server_event("prefs.updated", NotificationPreferences)


def publish_notification(session: Session, content: Content) -> None:
    rooms = [get_user_room(content.row.recipient.id)]
    publish_event(session, NOTIFICATION_CREATED, build_notification(content), rooms)


def publish_preferences(session: Session, user_id: UUID) -> NotificationPreferences:
    preferences = get_preferences(session, user_id)
    publish_event(session, PREFS_UPDATED, preferences, [get_user_room(user_id)])
    return preferences
