from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from app.database import create_database_engine
from app.models import Base
from dev.database import create_alembic_config, create_temporary_database


def test_migrations_match_the_models(engine):
    with engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []


def test_enum_values_match_the_models(engine):
    for table in Base.metadata.sorted_tables:
        for column in inspect(engine).get_columns(table.name):
            model_type = table.columns[column["name"]].type

            assert getattr(column["type"], "enums", None) == getattr(model_type, "enums", None)


def test_every_table_uses_utf8mb4(engine):
    for table_name in Base.metadata.tables:
        assert (
            inspect(engine).get_table_options(table_name)["mysql_collate"] == "utf8mb4_unicode_ci"
        )


def test_downgrade_removes_every_table(server_url):
    with create_temporary_database(server_url, "test") as url:
        command.downgrade(create_alembic_config(url), "base")
        engine = create_database_engine(url)
        table_names = inspect(engine).get_table_names()
        engine.dispose()

    assert table_names == ["alembic_version"]
