"""Selects the engine from the settings, and pauses all requests to it after a failure."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime
from functools import cache
from ssl import SSLContext
from typing import cast

import httpx

from crewline.core.backoff import get_retry_delay
from crewline.core.clock import get_current_time
from crewline.core.redis import build_redis_key, get_redis
from crewline.settings import get_settings
from crewline.translation.engines.apertium import ApertiumEngine
from crewline.translation.engines.base import TranslationEngine
from crewline.translation.engines.libretranslate import LibreTranslateEngine

PAUSE_KEY_NAME = "translation:pause"
# The pause stops growing at 2 minutes, so that translation resumes soon after a long outage.
MAX_COUNTED_FAILURES = 4


@cache
def get_ssl_context() -> SSLContext:
    """Loading the certificates takes longer than a request to a local engine."""
    return httpx.create_ssl_context()


@contextmanager
def connect_engine(url: str) -> Iterator[TranslationEngine]:
    settings = get_settings()
    timeout = settings.translation_timeout_seconds
    # `trust_env` is off, so that no proxy variable sends the workspace's text elsewhere.
    with httpx.Client(
        base_url=url, timeout=timeout, verify=get_ssl_context(), trust_env=False
    ) as client:
        if settings.translation_engine == "apertium":
            yield ApertiumEngine(client)
        else:
            api_key = settings.translation_api_key
            yield LibreTranslateEngine(client, api_key.get_secret_value() if api_key else None)


def get_pause_end() -> datetime | None:
    """Return the time until which no worker may call the engine, if that is in the future."""
    value = cast(bytes | None, get_redis().hget(build_redis_key(PAUSE_KEY_NAME), "end"))
    pause_end = datetime.fromisoformat(value.decode()) if value else None
    return pause_end if pause_end and pause_end > get_current_time() else None


def record_engine_failure() -> None:
    key = build_redis_key(PAUSE_KEY_NAME)
    failure_count = cast(int, get_redis().hincrby(key, "failure_count"))
    pause_end = get_current_time() + get_retry_delay(min(failure_count, MAX_COUNTED_FAILURES))
    get_redis().hset(key, "end", pause_end.isoformat())


def record_engine_success() -> None:
    get_redis().hdel(build_redis_key(PAUSE_KEY_NAME), "failure_count")
