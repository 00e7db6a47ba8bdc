"""Changes a user's notification preferences and devices."""

from collections.abc import Iterable, Mapping
from datetime import time
from typing import TypeVar
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from crewline.accounts.queries import lock_auth_session
from crewline.authorization.actor import Actor
from crewline.core.celery_app import enqueue_job
from crewline.core.clock import get_current_time
from crewline.core.errors import InvalidFieldError
from crewline.models.notification import (
    Delivery,
    DeviceToken,
    NotificationPref,
    NotificationSettings,
)
from crewline.notifications.events import publish_preferences
from crewline.notifications.outbox import DISPATCH_JOB_NAME
from crewline.notifications.schemas import (
    DeviceRead,
    DeviceRegistration,
    NotificationPreferences,
    NotificationPreferencesUpdate,
    QuietHoursUpdate,
)

NameT = TypeVar("NameT", bound=str)


def lock_settings(session: Session, user_id: UUID) -> NotificationSettings:
    session.execute(insert(NotificationSettings).values(user_id=user_id).on_conflict_do_nothing())
    return session.get_one(NotificationSettings, user_id, with_for_update=True)


def apply_switches(disabled_names: Iterable[str], switches: Mapping[NameT, bool]) -> list[str]:
    """Return the names that are disabled once `switches` are applied."""
    states = dict.fromkeys(disabled_names, False)
    states.update({str(name): is_enabled for name, is_enabled in switches.items()})
    return [name for name, is_enabled in states.items() if not is_enabled]


def update_quiet_hours(
    session: Session, settings: NotificationSettings, changes: QuietHoursUpdate
) -> None:
    if changes.enabled is not None:
        settings.has_quiet_hours = changes.enabled
    if changes.start is not None:
        settings.quiet_hours_start = time.fromisoformat(changes.start)
    if changes.end is not None:
        settings.quiet_hours_end = time.fromisoformat(changes.end)
    if settings.quiet_hours_start == settings.quiet_hours_end:
        message = "quietHours.start and quietHours.end must differ"
        raise InvalidFieldError("quietHours", "quiet_hours_empty", message)
    # The sender checks the held deliveries against the new hours.
    current_time = get_current_time()
    session.execute(
        update(Delivery)
        .where(Delivery.user_id == settings.user_id, Delivery.next_attempt_at > current_time)
        .values(next_attempt_at=current_time)
    )
    enqueue_job(session, DISPATCH_JOB_NAME)


def update_preferences(
    session: Session, actor: Actor, changes: NotificationPreferencesUpdate
) -> NotificationPreferences:
    settings = lock_settings(session, actor.user_id)
    settings.disabled_channels = apply_switches(settings.disabled_channels, changes.channels)
    settings.disabled_topics = apply_switches(settings.disabled_topics, changes.topics)
    for pref in changes.topic_channels:
        session.merge(NotificationPref(user_id=actor.user_id, **pref.model_dump()))
    if changes.quiet_hours:
        update_quiet_hours(session, settings, changes.quiet_hours)
    return publish_preferences(session, actor.user_id)


def register_device(
    session: Session, actor: Actor, auth_session_id: UUID, registration: DeviceRegistration
) -> DeviceRead:
    lock_auth_session(session, auth_session_id)
    endpoint_id = registration.endpoint_id or registration.token
    # A sign-out without a connection leaves the previous account's row for this installation.
    session.execute(delete(DeviceToken).where(DeviceToken.endpoint_id == endpoint_id))
    values = {
        "token": registration.token,
        "platform": registration.platform,
        "endpoint_id": endpoint_id,
    }
    session.execute(
        insert(DeviceToken)
        .values(auth_session_id=auth_session_id, user_id=actor.user_id, **values)
        .on_conflict_do_update(index_elements=[DeviceToken.auth_session_id], set_=values)
    )
    return DeviceRead(platform=registration.platform, endpoint_id=endpoint_id)
