"""Entry point of `celery -A app.worker worker` and `celery -A app.worker beat`."""

from app.config import WorkerSettings, load_settings
from app.database import create_database_engine, create_session_factory
from app.tasks import create_celery, register_tasks

settings = load_settings(WorkerSettings)
celery = create_celery(str(settings.redis_url), settings.redis_key_prefix)
# The engine connects on first use, so forked workers do not share a connection.
engine = create_database_engine(settings.database_url)
register_tasks(celery, create_session_factory(engine), settings)
