"""Migrates the database at DATABASE_URL, or at the URL that a Python caller passes."""

from alembic import context

from app.config import DatabaseSettings, load_settings
from app.database import create_database_engine
from app.models import Base

database_url = context.config.attributes.get("database_url")
engine = create_database_engine(database_url or load_settings(DatabaseSettings).database_url)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=Base.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
