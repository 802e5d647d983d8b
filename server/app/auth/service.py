import hmac
import string
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from passlib.context import CryptContext
from sqlalchemy import delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from app.auth.models import AuthSession, SignInCode
from app.auth.schemas import CODE_LENGTH
from app.codes import generate_code
from app.context import AppContext
from app.errors import ApiError, ErrorCode

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5
SESSION_LIFETIME = timedelta(days=90)

# No round count protects six digits; `apply_pepper` does. More rounds would only cost CPU.
CODE_HASHER = CryptContext(schemes=["pbkdf2_sha256"], pbkdf2_sha256__rounds=10_000)


def apply_pepper(code: str, secret: str) -> str:
    """Key `code` with the server's secret, so that a database leak does not reveal it."""
    return hmac.new(secret.encode(), f"sign_in_code:{code}".encode(), "sha256").hexdigest()


def issue_code(context: AppContext, email: str) -> str:
    """Store a new code for `email`, replacing any earlier one, and return it."""
    code = generate_code(string.digits, CODE_LENGTH)
    values = {
        "code_hash": CODE_HASHER.hash(apply_pepper(code, context.token_secret)),
        "attempt_count": 0,
        "expires_at": context.get_now() + CODE_LIFETIME,
    }
    with context.session_factory.begin() as session:
        session.execute(
            insert(SignInCode).values(email=email, **values).on_duplicate_key_update(values)
        )
    return code


def consume_code(context: AppContext, email: str, code: str) -> None:
    """Check `code` under a row lock, which holds the attempt limit for parallel requests."""
    with context.session_factory.begin() as session:
        stored = session.get(SignInCode, email, with_for_update=True)
        if (
            stored is None
            or stored.expires_at <= context.get_now()
            or stored.attempt_count >= MAX_CODE_ATTEMPTS
        ):
            raise ApiError(ErrorCode.CODE_EXPIRED)
        if CODE_HASHER.verify(apply_pepper(code, context.token_secret), stored.code_hash):
            session.delete(stored)
            return
        stored.attempt_count += 1
    # Raised after the commit, because a rollback would forget the failed attempt.
    raise ApiError(ErrorCode.INVALID_CODE)


def create_auth_session(session: Session, account_id: UUID, now: datetime) -> AuthSession:
    auth_session = AuthSession(id=uuid4(), account_id=account_id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    return auth_session


def revoke_auth_session(session: Session, session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == session_id))
