"""Assembles the production application from the environment."""

import logging
from typing import Any

from fastapi import FastAPI

from app.config import ApiSettings, load_settings
from app.context import AppContext
from app.database import create_database_engine, create_session_factory
from app.main import create_app
from app.notifications.celery_mailer import CeleryMailer
from app.notifications.redis_broadcaster import RedisBroadcaster
from app.tasks import create_celery

UVICORN_OPTIONS: dict[str, Any] = {
    # uvicorn would trust forwarded headers from loopback; `create_app` applies TRUSTED_PROXIES.
    "proxy_headers": False,
    "server_header": False,
    "ws_max_size": 4096,
    "timeout_graceful_shutdown": 15,
}


def create_production_app() -> FastAPI:
    logging.basicConfig(format="%(levelname)s: %(name)s: %(message)s")
    settings = load_settings(ApiSettings)
    context = AppContext(
        session_factory=create_session_factory(create_database_engine(settings.database_url)),
        mailer=CeleryMailer(create_celery(str(settings.redis_url), settings.redis_key_prefix)),
        broadcaster=RedisBroadcaster(settings),
        token_secret=settings.token_secret.get_secret_value(),
        upload_directory=settings.upload_directory,
    )
    return create_app(
        context,
        allowed_origins=settings.allowed_origins,
        trusted_proxies=[str(network) for network in settings.trusted_proxies],
    )
