"""Entry point of the development server: `python -m dev`."""

import shutil
import socket
from contextlib import suppress
from typing import Annotated

import typer
import uvicorn

from app.asgi import UVICORN_OPTIONS
from app.config import SERVER_DIRECTORY, load_settings
from app.context import AppContext
from app.database import create_database_engine, create_session_factory
from app.main import create_app
from dev.config import DevSettings, create_rate_limits
from dev.database import DatabaseSetupError, create_database, drop_database
from dev.notifications import ConsoleMailer, InProcessBroadcaster
from dev.router import router
from dev.seed import MEMBER_EMAIL, REVIEWER_EMAIL, TOKEN_SECRET, seed_database

LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"


def bind_listener(host: str, port: int) -> socket.socket:
    try:
        return socket.create_server((host, port))
    except OSError as error:
        raise SystemExit(
            f"Cannot listen on {host}:{port}: {error.strerror}\n"
            "Stop the process that uses the port, or change SERVER_HOST or SERVER_PORT."
        ) from None


def run_server(
    reset: Annotated[bool, typer.Option("--reset", help="Drop the database first.")] = False,
) -> None:
    """Run the API with a seeded database, printing emails instead of sending them."""
    settings = load_settings(DevSettings)
    # Bound first, so that a second instance cannot reset the database of a running one.
    listener = bind_listener(settings.server_host, settings.server_port)
    database_url = settings.get_database_url()
    upload_directory = SERVER_DIRECTORY / "uploads" / f"database-{database_url.database}"
    try:
        if reset:
            drop_database(database_url)
            shutil.rmtree(upload_directory, ignore_errors=True)
        create_database(database_url)
    except DatabaseSetupError as error:
        raise SystemExit(str(error)) from None

    session_factory = create_session_factory(create_database_engine(database_url))
    with session_factory.begin() as session:
        organization = seed_database(session)
    context = AppContext(
        session_factory=session_factory,
        mailer=ConsoleMailer(session_factory),
        broadcaster=InProcessBroadcaster(),
        token_secret=TOKEN_SECRET,
        upload_directory=upload_directory,
        rate_limits=create_rate_limits(),
    )
    app = create_app(
        context,
        allowed_origins=settings.allowed_origins,
        allowed_origin_pattern=LOCALHOST_ORIGIN_PATTERN,
    )
    app.include_router(router)
    typer.echo(
        f"Crew server: http://{settings.server_host}:{settings.server_port}\n"
        f"  Organization: {organization.name}\n"
        f"  Join code:    {organization.formatted_join_code}\n"
        f"  Member:       {MEMBER_EMAIL}\n"
        f"  Reviewer:     {REVIEWER_EMAIL}\n"
        "Each sign-in code is printed here when the app asks for it."
    )
    with suppress(KeyboardInterrupt):
        uvicorn.Server(uvicorn.Config(app, log_level="warning", **UVICORN_OPTIONS)).run([listener])


if __name__ == "__main__":
    typer.run(run_server)
