"""Settings read from the environment, grouped so that each process requires only its own."""

from pathlib import Path
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    BeforeValidator,
    Field,
    IPvAnyNetwork,
    NameEmail,
    RedisDsn,
    SecretStr,
    ValidationError,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

ItemT = TypeVar("ItemT")


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip() for item in value.split(",") if item.strip()]
    return value


def normalize_database_url(value: str) -> str:
    """Select the PyMySQL driver, so that a hosting provider's `mysql://` URL works as given."""
    message = "expected mysql://USER:PASSWORD@HOST:PORT/DATABASE"
    try:
        url = make_url(value)
    except (ArgumentError, ValueError):
        raise ValueError(message) from None
    if url.get_backend_name() not in ("mysql", "mariadb") or not url.database:
        raise ValueError(message)
    return url.set(drivername="mysql+pymysql").render_as_string(hide_password=False)


CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(split_commas)]
DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url)]
Port = Annotated[int, Field(ge=1, le=65535)]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY / ".env", env_ignore_empty=True, extra="ignore"
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: DatabaseUrl


class RedisSettings(EnvironmentSettings):
    redis_url: RedisDsn
    redis_key_prefix: str = "jobsite:"


class SmtpSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: NameEmail


class WorkerSettings(DatabaseSettings, RedisSettings, SmtpSettings):
    pass


class ApiSettings(WorkerSettings):
    token_secret: Annotated[SecretStr, Field(min_length=32)]
    upload_directory: Path
    server_host: str = "127.0.0.1"
    server_port: Port = 8000
    worker_count: Annotated[int, Field(ge=1)] = 2
    allowed_origins: CommaSeparated[str] = Field(default_factory=list)
    trusted_proxies: CommaSeparated[IPvAnyNetwork] = Field(default_factory=list)


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class`, or exit naming each invalid variable but never its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
