"""Session tokens: signed references to rows of `auth_sessions`."""

from uuid import UUID

from jose import JOSEError, jwt
from sqlalchemy import bindparam, select

from app.accounts.models import Account
from app.auth.caller import Caller, Membership
from app.auth.models import AuthSession
from app.context import AppContext
from app.organizations.models import Organization

ALGORITHM = "HS256"

# Built once, because every request runs it.
CALLER_QUERY = (
    select(
        AuthSession.account_id,
        Organization.id,
        Organization.name,
        Account.role,
        Organization.plan_status,
    )
    .join_from(AuthSession, Account)
    .outerjoin(Account.organization)
    .where(AuthSession.id == bindparam("session_id"), AuthSession.expires_at > bindparam("now"))
)


def encode_token(auth_session: AuthSession, secret: str) -> str:
    claims = {"jti": str(auth_session.id), "exp": auth_session.expires_at}
    return jwt.encode(claims, secret, ALGORITHM)


def authenticate_token(context: AppContext, token: str) -> Caller | None:
    """Return None if `token` is malformed, forged, expired or revoked."""
    try:
        session_id = UUID(jwt.decode(token, context.token_secret, [ALGORITHM])["jti"])
    # The token's header is parsed as JSON before the signature is checked.
    except (JOSEError, RecursionError):
        return None
    with context.session_factory() as session:
        parameters = {"session_id": session_id, "now": context.get_now()}
        row = session.connection().execute(CALLER_QUERY, parameters).one_or_none()
    if row is None:
        return None
    account_id, organization_id, organization_name, role, plan_status = row
    if role is None:
        return Caller(session_id, account_id, membership=None)
    membership = Membership(account_id, organization_id, organization_name, role, plan_status)
    return Caller(session_id, account_id, membership)
