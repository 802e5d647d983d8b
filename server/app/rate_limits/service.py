"""Fixed-window rate limits, counted in MySQL so that all workers share them."""

import hmac
import math

from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert

from app.context import AppContext
from app.errors import ApiError, ErrorCode
from app.rate_limits.models import RateLimitCounter
from app.rate_limits.policy import RateLimit


def hash_key(context: AppContext, limit: RateLimit, subject: str) -> str:
    """Keep email and client addresses out of the table."""
    key = f"{limit.name}:{subject}".encode()
    return hmac.new(context.token_secret.encode(), key, "sha256").hexdigest()


def enforce_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    """Count a request by `subject` in its own transaction, so that a failed request counts too."""
    key_hash = hash_key(context, limit, subject)
    now = context.get_now()
    with context.session_factory.begin() as session:
        # The upsert locks the row whether or not it existed.
        session.execute(
            insert(RateLimitCounter)
            .values(key_hash=key_hash, request_count=0, expires_at=now + limit.window)
            .on_duplicate_key_update(key_hash=key_hash)
        )
        counter = session.get_one(RateLimitCounter, key_hash)
        if counter.expires_at <= now:
            counter.request_count = 0
            counter.expires_at = now + limit.window
        if counter.request_count >= limit.max_count:
            retry_seconds = math.ceil((counter.expires_at - now).total_seconds())
            raise ApiError(ErrorCode.RATE_LIMITED, headers={"Retry-After": str(retry_seconds)})
        counter.request_count += 1


def reset_rate_limit(context: AppContext, limit: RateLimit, subject: str) -> None:
    key_hash = hash_key(context, limit, subject)
    with context.session_factory.begin() as session:
        session.execute(delete(RateLimitCounter).where(RateLimitCounter.key_hash == key_hash))
