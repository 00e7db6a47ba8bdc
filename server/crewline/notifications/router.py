from datetime import UTC, datetime
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from crewline.accounts.queries import lock_auth_session
from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.core.pagination import Page, PageQuery
from crewline.notifications import queries, settings_service
from crewline.notifications.page_router import router as page_router
from crewline.notifications.schemas import (
    DeviceRead,
    DeviceRegistration,
    NotificationPreferences,
    NotificationPreferencesUpdate,
    NotificationRead,
    TelegramLink,
)
from crewline.notifications.telegram import linking

MIN_TIMESTAMP = datetime(1970, 1, 1, tzinfo=UTC)
MAX_TIMESTAMP = datetime(9000, 1, 1, tzinfo=UTC)

router = APIRouter(tags=["notifications"])
router.include_router(page_router)


@router.get("/notifications")
def list_notifications(
    token: SessionToken,
    page: PageQuery,
    sent_after: Annotated[
        AwareDatetime | None, Query(alias="sentAfter", ge=MIN_TIMESTAMP, le=MAX_TIMESTAMP)
    ] = None,
    since_sign_in: Annotated[bool, Query(alias="sinceSignIn")] = False,
) -> Page[NotificationRead]:
    """The caller's push notifications, newest first."""
    with begin_member_transaction(token) as (session, actor):
        start_time = (sent_after or MIN_TIMESTAMP).astimezone(UTC)
        if since_sign_in:
            start_time = max(
                start_time, lock_auth_session(session, token.auth_session_id).created_at
            )
        return queries.list_notifications(session, actor, start_time, page)


@router.get("/prefs")
def get_preferences(token: SessionToken) -> NotificationPreferences:
    with begin_member_transaction(token) as (session, actor):
        return queries.get_preferences(session, actor.user_id)


@router.patch("/prefs")
def update_preferences(
    token: SessionToken, changes: NotificationPreferencesUpdate
) -> NotificationPreferences:
    with begin_member_transaction(token) as (session, actor):
        return settings_service.update_preferences(session, actor, changes)


@router.post("/devices", status_code=HTTPStatus.CREATED)
def register_device(token: SessionToken, registration: DeviceRegistration) -> DeviceRead:
    with begin_member_transaction(token) as (session, actor):
        return settings_service.register_device(session, actor, token.auth_session_id, registration)


@router.post("/telegram/code", status_code=HTTPStatus.CREATED)
def create_telegram_code(token: SessionToken) -> TelegramLink:
    with begin_member_transaction(token) as (session, actor):
        return linking.create_link_code(session, actor)


@router.delete("/telegram", status_code=HTTPStatus.NO_CONTENT)
def disconnect_telegram(token: SessionToken) -> None:
    with begin_member_transaction(token) as (session, actor):
        linking.disconnect_user(session, actor.user_id)
