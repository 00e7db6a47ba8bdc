from functools import cache

from passlib.context import CryptContext

from crewline.settings import get_settings


@cache
def get_password_context() -> CryptContext:
    # Plain bcrypt ignores everything after byte 72; bcrypt_sha256 has no such limit.
    rounds = get_settings().password_hash_rounds
    return CryptContext(schemes=["bcrypt_sha256"], bcrypt_sha256__rounds=rounds)


def hash_password(password: str) -> str:
    return get_password_context().hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time when `password_hash` is None, so timing reveals no account."""
    return get_password_context().verify(password, password_hash)
