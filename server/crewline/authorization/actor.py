"""The signed-in user of a request. Session and role are read from the database every time."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from crewline.core.database import begin_transaction
from crewline.core.errors import NotAllowedError, UnauthorizedError
from crewline.core.rate_limits import count_request
from crewline.core.tokens import TokenClaims, decode_session_token
from crewline.models.account import AuthSession, User
from crewline.models.workspace import MANAGING_ROLES, Membership, Role

SIGNED_IN_USER_STATEMENT = (
    select(User.id, Membership.workspace_id, Membership.role, User.read_language)
    .select_from(AuthSession)
    .join(User, User.id == AuthSession.user_id)
    .outerjoin(Membership, Membership.user_id == User.id)
    .where(
        AuthSession.id == bindparam("auth_session_id"),
        User.auth_id == bindparam("auth_id"),
        Membership.removed_at.is_(None),
    )
)


@dataclass(frozen=True)
class Actor:
    """An active workspace member: the caller of a route, or the recipient of an event."""

    user_id: UUID
    workspace_id: UUID
    role: Role
    read_language: str

    @property
    def is_owner(self) -> bool:
        return self.role is Role.OWNER

    @property
    def is_owner_or_manager(self) -> bool:
        return self.role in MANAGING_ROLES

    @property
    def is_client(self) -> bool:
        return self.role is Role.CLIENT


# The base of every recipient query. Join a row to it on that row's access condition.
ACTORS_STATEMENT = (
    select(Membership.user_id, Membership.workspace_id, Membership.role, User.read_language)
    .select_from(Membership)
    .join(User, User.id == Membership.user_id)
    .where(Membership.removed_at.is_(None))
)


async def read_session_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> TokenClaims:
    if credentials is None:
        raise UnauthorizedError
    claims = decode_session_token(credentials.credentials)
    await count_request(claims.auth_id)
    return claims


SessionToken = Annotated[TokenClaims, Depends(read_session_token)]


def authenticate_user(session: Session, token: TokenClaims) -> tuple[UUID, Actor | None]:
    """Return the user id and, if the account has a workspace, its actor."""
    parameters = {"auth_session_id": token.auth_session_id, "auth_id": token.auth_id}
    row = session.execute(SIGNED_IN_USER_STATEMENT, parameters).one_or_none()
    if row is None:
        raise UnauthorizedError
    return row.id, Actor(*row) if row.workspace_id else None


def find_actor(session: Session, user_id: UUID) -> Actor | None:
    row = session.execute(ACTORS_STATEMENT.where(Membership.user_id == user_id)).one_or_none()
    return Actor(*row) if row else None


@contextmanager
def begin_member_transaction(token: TokenClaims) -> Iterator[tuple[Session, Actor]]:
    with begin_transaction() as session:
        _, actor = authenticate_user(session, token)
        if actor is None:
            raise NotAllowedError
        yield session, actor


@contextmanager
def begin_account_transaction(token: TokenClaims) -> Iterator[tuple[Session, User]]:
    """For the routes that also serve an account without a workspace."""
    with begin_transaction() as session:
        user_id, _ = authenticate_user(session, token)
        yield session, session.get_one(User, user_id)


def require_permission(is_allowed: bool) -> None:
    if not is_allowed:
        raise NotAllowedError
