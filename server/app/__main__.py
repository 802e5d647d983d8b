"""Entry point of the production API: `python -m app`."""

import uvicorn

from app.asgi import UVICORN_OPTIONS
from app.config import ApiSettings, load_settings

if __name__ == "__main__":
    settings = load_settings(ApiSettings)
    uvicorn.run(
        "app.asgi:create_production_app",
        factory=True,
        host=settings.server_host,
        port=settings.server_port,
        workers=settings.worker_count,
        **UVICORN_OPTIONS,
    )
