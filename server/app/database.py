"""Engine setup and the column types that the models share."""

import enum
from datetime import UTC, datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import URL, Dialect, Engine, Enum, MetaData, TypeDecorator, Uuid, create_engine
from sqlalchemy.dialects.mysql import DATETIME
from sqlalchemy.orm import DeclarativeBase, Session, sessionmaker

# One connection for each thread of Starlette's thread pool, so that no thread waits for one.
POOL_SIZE = 40

SessionFactory = sessionmaker[Session]


class UtcDateTime(TypeDecorator[datetime]):
    """An aware datetime stored as naive UTC, because DATETIME has no time zone."""

    impl = DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: UtcDateTime,
        # CHAR(32) on MariaDB too, so that both servers get the same schema.
        UUID: Uuid(native_uuid=False),
        enum.StrEnum: Enum(
            enum.StrEnum, values_callable=lambda members: [member.value for member in members]
        ),
    }


def create_database_engine(database_url: str | URL) -> Engine:
    return create_engine(
        database_url,
        connect_args={"charset": "utf8mb4", "connect_timeout": 5},
        # A read that follows a row lock must see what the lock's previous holder committed.
        # This level also takes no gap locks, which would deadlock concurrent inserts.
        isolation_level="READ COMMITTED",
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
    )


def create_session_factory(engine: Engine) -> SessionFactory:
    return sessionmaker(engine, expire_on_commit=False)
