"""The database side of a socket: authentication, room access and client events."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import func, select, update

from crewline.authorization.actor import authenticate_user, begin_member_transaction
from crewline.authorization.conversations import load_conversation
from crewline.authorization.projects import load_project
from crewline.core.database import begin_transaction
from crewline.core.tokens import TokenClaims
from crewline.models.account import AuthSession
from crewline.realtime.event_types import ClientEvent, PayloadT
from crewline.realtime.schemas import RoomRequest


def register_socket(token: TokenClaims, socket_id: str) -> UUID:
    """Return the user id. The update locks the session row, so no sign-out can miss the socket."""
    with begin_transaction() as session:
        session.execute(
            update(AuthSession)
            .where(AuthSession.id == token.auth_session_id)
            .values(socket_ids=func.array_append(AuthSession.socket_ids, socket_id))
        )
        user_id, _ = authenticate_user(session, token)
        return user_id


def unregister_socket(token: TokenClaims, socket_id: str) -> None:
    with begin_transaction() as session:
        session.execute(
            update(AuthSession)
            .where(AuthSession.id == token.auth_session_id)
            .values(socket_ids=func.array_remove(AuthSession.socket_ids, socket_id))
        )


def filter_active_sessions(auth_session_ids: Collection[UUID]) -> set[UUID]:
    with begin_transaction() as session:
        statement = select(AuthSession.id).where(AuthSession.id.in_(auth_session_ids))
        return set(session.scalars(statement))


def authorize_room(token: TokenClaims, request: RoomRequest) -> None:
    with begin_member_transaction(token) as (session, actor):
        if request.kind == "project":
            load_project(session, actor, request.id)
        else:
            load_conversation(session, actor, request.id)


def run_client_event(token: TokenClaims, event: ClientEvent[PayloadT], data: object) -> None:
    payload = event.payload_schema.model_validate(data)
    with begin_member_transaction(token) as (session, actor):
        event.handler(session, actor, payload)
