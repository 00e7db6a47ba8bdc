from functools import cache

from redis import Redis

from crewline.settings import get_settings

# A request must not wait long for an unreachable Redis; its write is already committed.
REDIS_TIMEOUT_OPTIONS = {"socket_connect_timeout": 1, "socket_timeout": 2}


@cache
def get_redis() -> Redis:
    return Redis.from_url(get_settings().redis_url, **REDIS_TIMEOUT_OPTIONS)


def build_redis_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}:{name}"
