import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from pydantic import ValidationError
from redis import RedisError
from redis.asyncio import BlockingConnectionPool, Redis

from app.config import RedisSettings
from app.notifications.broadcaster import Event, SubscriptionRegistry

logger = logging.getLogger(__name__)

TIMEOUT_SECONDS = 3
RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 15


class RedisBroadcaster:
    """Shares events between processes on one pub/sub channel."""

    def __init__(self, settings: RedisSettings) -> None:
        self.registry = SubscriptionRegistry()
        self._channel = f"{settings.redis_key_prefix}events"
        pool = BlockingConnectionPool.from_url(
            str(settings.redis_url),
            timeout=TIMEOUT_SECONDS,
            socket_timeout=TIMEOUT_SECONDS,
            socket_connect_timeout=TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_SECONDS,
        )
        self._redis = Redis.from_pool(pool)

    @asynccontextmanager
    async def connect(self) -> AsyncIterator[None]:
        listener = asyncio.create_task(self._maintain_subscription())
        try:
            yield
        finally:
            listener.cancel()
            await asyncio.wait([listener])
            await self._redis.aclose()

    async def publish_event(self, event: Event) -> None:
        try:
            await self._redis.publish(self._channel, event.model_dump_json())
        except RedisError as error:
            logger.warning("Dropped a %s event: %s", event.message.type, error)

    async def _maintain_subscription(self) -> None:
        while True:
            try:
                await self._receive_events()
            except (RedisError, ValidationError) as error:
                logger.warning("Resubscribing to %s after an error: %s", self._channel, error)
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_events(self) -> None:
        async with self._redis.pubsub() as pubsub:
            await pubsub.subscribe(self._channel)
            while True:
                message = await pubsub.get_message(timeout=HEALTH_CHECK_SECONDS)
                if message is None:
                    continue
                if message["type"] == "subscribe":
                    # Events that were published while unsubscribed are lost.
                    self.registry.request_refetch()
                elif message["type"] == "message":
                    self.registry.dispatch_event(Event.model_validate_json(message["data"]))
