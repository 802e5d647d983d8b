"""Topic-based delivery of events to the WebSockets of every worker."""

import asyncio
from contextlib import AbstractAsyncContextManager
from typing import Protocol
from uuid import UUID

from pydantic import BaseModel

from app.notifications.schemas import ReadyMessage, ServerMessage

MAX_QUEUED_EVENTS = 100


def get_account_topic(account_id: UUID) -> str:
    return f"account:{account_id}"


def get_reviewer_topic(organization_id: UUID) -> str:
    return f"reviewers:{organization_id}"


class Event(BaseModel):
    topics: set[str]
    message: ServerMessage


class Subscription:
    """The events that are waiting for one WebSocket."""

    def __init__(self) -> None:
        self.topics: set[str] = set()
        self.events: asyncio.Queue[Event] = asyncio.Queue(MAX_QUEUED_EVENTS)

    def enqueue_event(self, event: Event) -> None:
        if self.events.full():
            self.request_refetch()
        else:
            self.events.put_nowait(event)

    def request_refetch(self) -> None:
        """Replace the backlog with `ready`, on which the client reloads its state."""
        while not self.events.empty():
            self.events.get_nowait()
        self.events.put_nowait(Event(topics=self.topics, message=ReadyMessage()))


class SubscriptionRegistry:
    """The subscriptions of one process, by topic. Used only from its event loop."""

    def __init__(self) -> None:
        self._subscriptions: dict[str, set[Subscription]] = {}

    def set_topics(self, subscription: Subscription, topics: set[str]) -> None:
        for topic in subscription.topics - topics:
            self._subscriptions[topic].remove(subscription)
            if not self._subscriptions[topic]:
                del self._subscriptions[topic]
        for topic in topics:
            self._subscriptions.setdefault(topic, set()).add(subscription)
        subscription.topics = topics

    def dispatch_event(self, event: Event) -> None:
        for subscription in self._find_subscriptions(event.topics):
            subscription.enqueue_event(event)

    def request_refetch(self) -> None:
        for subscription in self._find_subscriptions(set(self._subscriptions)):
            subscription.request_refetch()

    def _find_subscriptions(self, topics: set[str]) -> set[Subscription]:
        return {item for topic in topics for item in self._subscriptions.get(topic, ())}


class Broadcaster(Protocol):
    registry: SubscriptionRegistry

    def connect(self) -> AbstractAsyncContextManager[None]:
        """Dispatch published events to `registry` while the context is open."""

    async def publish_event(self, event: Event) -> None:
        """Deliver `event` to every process, at most once. A transport failure is not raised."""
