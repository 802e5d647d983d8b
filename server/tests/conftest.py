import os
import secrets

import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient
from redis import Redis
from sqlalchemy import delete

from app.accounts.models import Role
from app.config import RedisSettings, SmtpSettings, load_settings
from app.context import AppContext
from app.database import create_database_engine, create_session_factory
from app.main import create_app
from app.models import Base
from dev.config import DevSettings
from dev.database import DatabaseSetupError, create_temporary_database
from dev.notifications import ConsoleMailer, InProcessBroadcaster
from dev.processes import find_free_port
from dev.seed import TOKEN_SECRET
from tests.builders import Builder
from tests.helpers import FakeClock, SmtpInbox


@pytest.fixture(scope="session")
def server_url():
    return load_settings(DevSettings).get_database_url()


@pytest.fixture(scope="session")
def database_url(server_url):
    try:
        with create_temporary_database(server_url, "test") as url:
            yield url
    except DatabaseSetupError as error:
        pytest.exit(str(error), returncode=1)


@pytest.fixture(scope="session")
def engine(database_url):
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    # Tests commit for real, because their races need several connections.
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(delete(table))
    return create_session_factory(engine)


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer(session_factory, clock):
    return ConsoleMailer(session_factory, clock.get_now)


@pytest.fixture
def context(session_factory, mailer, clock, tmp_path):
    return AppContext(
        session_factory=session_factory,
        mailer=mailer,
        broadcaster=InProcessBroadcaster(),
        token_secret=TOKEN_SECRET,
        upload_directory=tmp_path / "uploads",
        get_now=clock.get_now,
    )


@pytest.fixture(scope="session")
def shared_app():
    """Built once, because building the routes takes longer than most tests."""
    return create_app(None)


@pytest.fixture
def app(shared_app, context):
    shared_app.state.context = context
    return shared_app


@pytest.fixture
def client(app):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def builder(client, session_factory):
    return Builder(client, session_factory)


@pytest.fixture
def organization(builder):
    return builder.create_organization("Northside Builders")


@pytest.fixture
def other_organization(builder):
    return builder.create_organization("Southside Roofing")


@pytest.fixture
def member(builder, organization):
    return builder.create_user(organization, name="Alex Rivera")


@pytest.fixture
def reviewer(builder, organization):
    return builder.create_user(organization, Role.REVIEWER, name="Sam Carter")


@pytest.fixture
def smtp_inbox():
    return SmtpInbox()


@pytest.fixture
def smtp_settings(smtp_inbox):
    controller = Controller(
        smtp_inbox,
        hostname="127.0.0.1",
        port=find_free_port(),
        server_hostname="localhost",
        ready_timeout=30,
    )
    controller.start()
    yield SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=controller.port,
        smtp_security="none",
        smtp_username=None,
        smtp_password=None,
        smtp_sender="Jobsite Timesheet <hours@example.com>",
    )
    controller.stop()


@pytest.fixture
def redis_settings():
    url = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")
    key_prefix = f"jobsite-test-{secrets.token_hex(6)}:"
    with Redis.from_url(url) as redis:
        redis.ping()
        yield RedisSettings(redis_url=url, redis_key_prefix=key_prefix)
        for key in redis.scan_iter(f"{key_prefix}*"):
            redis.delete(key)
