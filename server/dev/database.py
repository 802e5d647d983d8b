"""Creates and drops the databases of the development server, the tests and the benchmark."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from pymysql.constants import CR
from sqlalchemy import URL
from sqlalchemy.exc import OperationalError

from app.config import SERVER_DIRECTORY
from app.database import create_database_engine

CONNECTION_ERROR_CODES = {CR.CR_CONN_HOST_ERROR, CR.CR_SERVER_GONE_ERROR, CR.CR_SERVER_LOST}

CONNECTION_FIX = "Start MySQL, or set DATABASE_URL in server/.env to a server that is running."
LOGIN_FIX = r"""As a MySQL administrator, run:
  CREATE USER IF NOT EXISTS 'jobsite'@'127.0.0.1' IDENTIFIED BY 'PASSWORD';
  GRANT ALL ON `jobsite\_%`.* TO 'jobsite'@'127.0.0.1';
Then put this line in server/.env:
  DATABASE_URL=mysql://jobsite:PASSWORD@{address}/jobsite_dev"""


class DatabaseSetupError(Exception):
    """MySQL is unreachable or refuses the login. The message names the cause and the fix."""


def describe_failure(url: URL, error: OperationalError) -> str:
    address = f"{url.host}:{url.port or 3306}"
    code, cause = error.orig.args if error.orig else (None, error)
    if code in CONNECTION_ERROR_CODES:
        return f"Cannot reach MySQL at {address}: {cause}\n{CONNECTION_FIX}"
    fix = LOGIN_FIX.format(address=address)
    return f"MySQL at {address} refused the user {url.username!r}: {cause}\n{fix}"


def execute_database_statement(url: URL, template: str) -> None:
    """Run `template` with `{name}` replaced by the quoted database name of `url`."""
    engine = create_database_engine(url.set(database=""))
    name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.begin() as connection:
            connection.exec_driver_sql(template.format(name=name))
    except OperationalError as error:
        raise DatabaseSetupError(describe_failure(url, error)) from None
    finally:
        engine.dispose()


def create_alembic_config(url: URL) -> Config:
    return Config(SERVER_DIRECTORY / "alembic.ini", attributes={"database_url": url})


def create_database(url: URL) -> None:
    """Create the database if it is missing, and migrate it."""
    execute_database_statement(url, "CREATE DATABASE IF NOT EXISTS {name}")
    command.upgrade(create_alembic_config(url), "head")


def drop_database(url: URL) -> None:
    execute_database_statement(url, "DROP DATABASE IF EXISTS {name}")


@contextmanager
def create_temporary_database(server_url: URL, purpose: str) -> Iterator[URL]:
    url = server_url.set(database=f"jobsite_{purpose}_{secrets.token_hex(6)}")
    try:
        create_database(url)
        yield url
    finally:
        drop_database(url)
