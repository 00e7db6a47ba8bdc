from http import HTTPStatus
from uuid import UUID

from limits import RateLimitItemPerMinute
from sqlalchemy import ColumnElement, delete
from sqlalchemy.orm import Session

from crewline.accounts.events import publish_current_user
from crewline.accounts.queries import find_active_user, get_current_user
from crewline.accounts.schemas import CurrentUser, ProfileUpdate, SignInRequest, SignInResult
from crewline.core.errors import ApiError
from crewline.core.passwords import verify_password
from crewline.core.rate_limits import clear_attempts, count_attempt
from crewline.core.tokens import TokenClaims, encode_session_token
from crewline.models.account import AuthSession, User
from crewline.realtime.publisher import close_sockets
from crewline.workspaces.events import publish_member

SIGN_IN_LIMIT = RateLimitItemPerMinute(10, 15, namespace="sign_in")


def start_session(session: Session, user: User) -> str:
    auth_session = AuthSession(user_id=user.id)
    session.add(auth_session)
    session.flush()
    return encode_session_token(TokenClaims(user.auth_id, auth_session.id))


def end_sessions(session: Session, condition: ColumnElement[bool]) -> None:
    """Revoke the sessions that match `condition`, with their sockets and device tokens."""
    statement = delete(AuthSession).where(condition).returning(AuthSession.socket_ids)
    for socket_ids in session.scalars(statement):
        close_sockets(session, socket_ids)


def sign_in(session: Session, request: SignInRequest) -> SignInResult:
    count_attempt(SIGN_IN_LIMIT, request.email)
    user = find_active_user(session, request.email)
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        raise ApiError(HTTPStatus.UNAUTHORIZED, "wrong_credentials", "Wrong e-mail or password")
    clear_attempts(SIGN_IN_LIMIT, request.email)
    return SignInResult(token=start_session(session, user), user=get_current_user(session, user))


def sign_out(session: Session, auth_session_id: UUID) -> None:
    end_sessions(session, AuthSession.id == auth_session_id)


def update_profile(session: Session, user: User, update: ProfileUpdate) -> CurrentUser:
    for field_name, value in update.model_dump(exclude_none=True, by_alias=False).items():
        setattr(user, field_name, value)
    publish_current_user(session, user)
    if update.display_name is not None:
        publish_member(session, user.id)
    return get_current_user(session, user)
