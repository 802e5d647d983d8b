from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple


class RateLimit(NamedTuple):
    name: str
    max_count: int
    window: timedelta


@dataclass(frozen=True)
class RateLimits:
    """Per-address limits are high because a whole crew can share one address."""

    codes_per_email: RateLimit = RateLimit("codes_per_email", 5, timedelta(minutes=15))
    daily_codes_per_email: RateLimit = RateLimit("daily_codes_per_email", 20, timedelta(days=1))
    codes_per_address: RateLimit = RateLimit("codes_per_address", 100, timedelta(hours=1))
    sign_ins_per_address: RateLimit = RateLimit("sign_ins_per_address", 300, timedelta(hours=1))
    joins_per_account: RateLimit = RateLimit("joins_per_account", 10, timedelta(minutes=15))
    joins_per_address: RateLimit = RateLimit("joins_per_address", 200, timedelta(hours=1))
    withdrawals_per_account: RateLimit = RateLimit(
        "withdrawals_per_account", 100, timedelta(hours=1)
    )
    logos_per_account: RateLimit = RateLimit("logos_per_account", 30, timedelta(hours=1))
