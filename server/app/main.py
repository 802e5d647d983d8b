from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from app import health
from app.accounts import router as accounts
from app.auth import router as auth
from app.body_limit import MAX_BODY_BYTES, BodyLimitMiddleware
from app.cache_control import NoStoreMiddleware
from app.context import AppContext
from app.error_handlers import register_error_handlers
from app.errors import ErrorResponse
from app.notifications import router as notifications
from app.organizations import router as organizations
from app.organizations.logos import MAX_LOGO_BYTES
from app.reviews import router as reviews
from app.submissions import router as submissions


@asynccontextmanager
async def connect_broadcaster(app: FastAPI) -> AsyncIterator[None]:
    async with app.state.context.broadcaster.connect():
        yield


def create_api() -> FastAPI:
    """Build the routes alone, which is enough to generate the OpenAPI document."""
    api = FastAPI(
        title="Jobsite Timesheet API",
        version="1.0.0",
        openapi_url=None,
        redirect_slashes=False,
        lifespan=connect_broadcaster,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": ErrorResponse, "description": "Any other error"}},
    )
    for module in (auth, accounts, organizations, submissions, reviews, notifications, health):
        api.include_router(module.router)
    register_error_handlers(api)
    return api


def create_app(
    context: AppContext,
    *,
    allowed_origins: Sequence[str] = (),
    allowed_origin_pattern: str | None = None,
    trusted_proxies: Sequence[str] = (),
) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.add_middleware(
        BodyLimitMiddleware,
        limits_by_path={app.url_path_for("upload_logo"): MAX_LOGO_BYTES + MAX_BODY_BYTES},
    )
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=allowed_origins,
        allow_origin_regex=allowed_origin_pattern,
        allow_methods=["*"],
        allow_headers=["Authorization"],
        expose_headers=["Retry-After"],
    )
    app.add_middleware(ProxyHeadersMiddleware, trusted_hosts=list(trusted_proxies))
    return app
