from datetime import datetime

from sqlalchemy import delete

from app.auth.models import AuthSession, SignInCode
from app.database import SessionFactory
from app.rate_limits.models import RateLimitCounter


def delete_expired_rows(session_factory: SessionFactory, now: datetime) -> None:
    for model in (SignInCode, AuthSession, RateLimitCounter):
        with session_factory.begin() as session:
            session.execute(delete(model).where(model.expires_at <= now))
