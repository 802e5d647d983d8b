"""The collaborators that an entry point passes to `create_app`."""

from dataclasses import dataclass, field
from pathlib import Path
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection

from app.clock import Clock, get_utc_now
from app.database import SessionFactory
from app.notifications.broadcaster import Broadcaster
from app.notifications.mailer import Mailer
from app.rate_limits.policy import RateLimits


@dataclass(frozen=True)
class AppContext:
    # Routes open sessions in a `with` block. A `yield` dependency would hold its connection
    # while waiting for a thread, which deadlocks both pools under load.
    session_factory: SessionFactory
    mailer: Mailer
    broadcaster: Broadcaster
    token_secret: str = field(repr=False)
    upload_directory: Path
    rate_limits: RateLimits = field(default_factory=RateLimits)
    get_now: Clock = get_utc_now


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
