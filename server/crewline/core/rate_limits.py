"""Rate limits. Attempt counters are shared through Redis; the request rate is per process."""

from functools import cache

from limits import RateLimitItem, RateLimitItemPerMinute, aio
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import RedisError

from crewline.core.errors import RateLimitError
from crewline.core.redis import build_redis_key, get_redis
from crewline.settings import get_settings

request_limiter = aio.strategies.FixedWindowRateLimiter(aio.storage.MemoryStorage())
# Keeps sign-in both available and limited during a Redis outage.
outage_limiter = FixedWindowRateLimiter(MemoryStorage())


@cache
def get_shared_limiter() -> FixedWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=build_redis_key("limits"),
    )
    return FixedWindowRateLimiter(storage)


async def count_request(key: str) -> None:
    limit = RateLimitItemPerMinute(get_settings().requests_per_minute)
    if not await request_limiter.hit(limit, key):
        raise RateLimitError(str(limit))


def count_attempt(limit: RateLimitItem, *key_parts: str) -> None:
    try:
        is_within_limit = get_shared_limiter().hit(limit, *key_parts)
    except RedisError:
        is_within_limit = outage_limiter.hit(limit, *key_parts)
    if not is_within_limit:
        raise RateLimitError(str(limit))


def check_attempts(limit: RateLimitItem, *key_parts: str) -> None:
    """Refuse when `limit` is used up, without counting an attempt."""
    try:
        has_attempts_left = get_shared_limiter().test(limit, *key_parts)
    except RedisError:
        has_attempts_left = outage_limiter.test(limit, *key_parts)
    if not has_attempts_left:
        raise RateLimitError(str(limit))


def clear_attempts(limit: RateLimitItem, *key_parts: str) -> None:
    try:
        get_shared_limiter().clear(limit, *key_parts)
    except RedisError:
        outage_limiter.clear(limit, *key_parts)
