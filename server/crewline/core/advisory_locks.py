from zlib import crc32

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def try_advisory_lock(session: Session, lock_name: str) -> bool:
    """Return whether the lock was free. It is held until the transaction or the process ends."""
    return bool(session.scalar(select(func.pg_try_advisory_xact_lock(crc32(lock_name.encode())))))
