import asyncio
from collections.abc import AsyncIterator, Callable

import socketio
import structlog
from redis import RedisError
from redis.asyncio import Redis

from crewline.core.redis import build_redis_key
from crewline.realtime.publisher import EVENT_CHANNEL_NAME
from crewline.settings import get_settings

logger = structlog.get_logger(__name__)

RESUBSCRIBE_DELAY_SECONDS = 1


class ResubscribingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]  # untyped base
    """Calls `on_subscribe` after each subscription; events published before it are lost."""

    def __init__(self, on_subscribe: Callable[[], object]) -> None:
        super().__init__(get_settings().redis_url, channel=build_redis_key(EVENT_CHANNEL_NAME))
        self.on_subscribe = on_subscribe

    async def _listen(self) -> AsyncIterator[bytes]:
        while True:
            try:
                async with (
                    Redis.from_url(self.redis_url, socket_keepalive=True) as redis,
                    redis.pubsub() as subscription,
                ):
                    await subscription.subscribe(self.channel)
                    async for message in subscription.listen():
                        if message["type"] == "subscribe":
                            self.on_subscribe()
                        else:
                            yield message["data"]
            except RedisError as error:
                logger.warning("event_subscription_lost", reason=str(error))
                await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)
