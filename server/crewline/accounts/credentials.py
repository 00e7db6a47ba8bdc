"""Password checks. bcrypt is slow by design, so it runs between two short transactions."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from limits import RateLimitItemPerMinute
from sqlalchemy.orm import Session

from crewline.accounts.queries import find_active_user
from crewline.accounts.schemas import SignInRequest
from crewline.authorization.actor import begin_account_transaction
from crewline.core.database import begin_transaction
from crewline.core.errors import ApiError, InvalidFieldError, UnauthorizedError
from crewline.core.passwords import verify_password
from crewline.core.rate_limits import check_attempts, clear_attempts, count_attempt
from crewline.core.tokens import TokenClaims
from crewline.models.account import User

SIGN_IN_LIMIT_PER_EMAIL = RateLimitItemPerMinute(10, 15, namespace="sign_in")
# Counts failures only, since a whole office can share one address.
SIGN_IN_LIMIT_PER_CLIENT = RateLimitItemPerMinute(50, 15, namespace="sign_in_client")
CURRENT_PASSWORD_LIMIT = RateLimitItemPerMinute(10, 15, namespace="current_password")


@dataclass(frozen=True)
class VerifiedAccount:
    user_id: UUID
    password_hash: str | None


async def read_client_address(request: Request) -> str:
    """Behind a proxy, Uvicorn takes the address from the X-Forwarded-For header."""
    return request.client.host if request.client else "unknown"


ClientAddress = Annotated[str, Depends(read_client_address)]


def verify_credentials(request: SignInRequest, client_address: str) -> VerifiedAccount:
    check_attempts(SIGN_IN_LIMIT_PER_CLIENT, client_address)
    count_attempt(SIGN_IN_LIMIT_PER_EMAIL, request.email)
    with begin_transaction() as session:
        user = find_active_user(session, request.email)
    is_password_correct = verify_password(request.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
        count_attempt(SIGN_IN_LIMIT_PER_CLIENT, client_address)
        raise ApiError(HTTPStatus.UNAUTHORIZED, "wrong_credentials", "Wrong e-mail or password")
    clear_attempts(SIGN_IN_LIMIT_PER_EMAIL, request.email)
    return VerifiedAccount(user.id, user.password_hash)


def verify_current_password(token: TokenClaims, password: str) -> VerifiedAccount:
    """A wrong `password` is a field error, since the app signs out on any 401."""
    with begin_account_transaction(token) as (_, user):
        account = VerifiedAccount(user.id, user.password_hash)
    count_attempt(CURRENT_PASSWORD_LIMIT, token.auth_id)
    if not verify_password(password, account.password_hash):
        raise InvalidFieldError("currentPassword", "wrong_password", "currentPassword is wrong")
    clear_attempts(CURRENT_PASSWORD_LIMIT, token.auth_id)
    return account


def lock_user(session: Session, user_id: UUID) -> User:
    return session.get_one(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )


def lock_verified_user(session: Session, account: VerifiedAccount) -> User:
    """Refuse an account whose password was replaced or cleared after it was verified."""
    user = lock_user(session, account.user_id)
    if user.password_hash != account.password_hash:
        raise UnauthorizedError
    return user
