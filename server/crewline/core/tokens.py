"""Session tokens: JWTs that name an account and one of its session rows."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

import jwt

from crewline.core.errors import UnauthorizedError
from crewline.settings import get_settings

SIGNATURE_ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    auth_id: str
    auth_session_id: UUID


@cache
def get_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().secret_key.get_secret_value(), SIGNATURE_ALGORITHM)


def encode_session_token(claims: TokenClaims) -> str:
    """The token has no expiry claim: it is valid while its session row exists."""
    payload = {"sub": claims.auth_id, "sid": str(claims.auth_session_id)}
    return jwt.encode(payload, get_signing_key(), SIGNATURE_ALGORITHM)


def decode_session_token(token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            get_signing_key(),
            [SIGNATURE_ALGORITHM],
            options={"require": ["sub", "sid"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError from error
    return TokenClaims(auth_id=payload["sub"], auth_session_id=UUID(payload["sid"]))
