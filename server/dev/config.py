from typing import Annotated

from pydantic import Field
from sqlalchemy import URL, make_url

from app.config import CommaSeparated, DatabaseUrl, EnvironmentSettings, Port
from app.rate_limits.policy import RateLimits

MAX_REQUESTS_PER_ADDRESS = 1_000_000


class DevSettings(EnvironmentSettings):
    database_url: DatabaseUrl = "mysql://root@127.0.0.1:3306/jobsite_dev"
    # Lets a script choose its own database while keeping the developer's host and login.
    database_name: Annotated[str, Field(pattern=r"^[\w-]{1,64}$")] | None = None
    server_host: str = "127.0.0.1"
    server_port: Port = 8000
    allowed_origins: CommaSeparated[str] = Field(default_factory=list)

    def get_database_url(self) -> URL:
        return make_url(self.database_url).set(database=self.database_name)


def create_rate_limits() -> RateLimits:
    """Raise the per-address limits, because all parallel end-to-end tests share one address."""
    limits = RateLimits()
    max_count = MAX_REQUESTS_PER_ADDRESS
    return RateLimits(
        codes_per_address=limits.codes_per_address._replace(max_count=max_count),
        sign_ins_per_address=limits.sign_ins_per_address._replace(max_count=max_count),
        joins_per_address=limits.joins_per_address._replace(max_count=max_count),
    )
