from fastapi import APIRouter

from app.accounts.schemas import AccountResponse
from app.accounts.service import get_or_create_account
from app.auth import service
from app.auth.dependencies import CurrentCaller
from app.auth.schemas import CodeRequest, SessionResponse, VerifyRequest
from app.auth.tokens import encode_token
from app.context import Context
from app.errors import ErrorCode, describe_errors
from app.notifications.publisher import Publisher
from app.notifications.templates import render_sign_in_email
from app.rate_limits.dependencies import ClientAddress
from app.rate_limits.service import enforce_rate_limit, reset_rate_limit

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/request-code",
    status_code=204,
    responses=describe_errors(ErrorCode.RATE_LIMITED, ErrorCode.SERVICE_UNAVAILABLE),
)
def request_code(body: CodeRequest, client_address: ClientAddress, context: Context) -> None:
    """Emails a sign-in code. The reply does not reveal whether the address has an account."""
    enforce_rate_limit(context, context.rate_limits.codes_per_address, client_address)
    enforce_rate_limit(context, context.rate_limits.codes_per_email, body.email)
    enforce_rate_limit(context, context.rate_limits.daily_codes_per_email, body.email)
    code = service.issue_code(context, body.email)
    email = render_sign_in_email(body.email, body.language, code, service.CODE_LIFETIME)
    context.mailer.send_email(email, expires_in=service.CODE_LIFETIME)


@router.post(
    "/verify",
    responses=describe_errors(
        ErrorCode.INVALID_CODE, ErrorCode.CODE_EXPIRED, ErrorCode.RATE_LIMITED
    ),
)
def verify_code(
    body: VerifyRequest, client_address: ClientAddress, context: Context
) -> SessionResponse:
    """Exchanges a sign-in code for a token, and creates the account on its first sign-in."""
    enforce_rate_limit(context, context.rate_limits.sign_ins_per_address, client_address)
    service.consume_code(context, body.email, body.code)
    # The per-email limits exist to stop strangers, and this caller reads the mailbox.
    reset_rate_limit(context, context.rate_limits.codes_per_email, body.email)
    reset_rate_limit(context, context.rate_limits.daily_codes_per_email, body.email)
    now = context.get_now()
    with context.session_factory.begin() as session:
        account = get_or_create_account(session, body.email, now)
        account.language = body.language or account.language
        auth_session = service.create_auth_session(session, account.id, now)
        return SessionResponse(
            token=encode_token(auth_session, context.token_secret),
            expires_at=auth_session.expires_at,
            account=AccountResponse.from_model(account),
        )


@router.post("/sign-out", status_code=204, responses=describe_errors(ErrorCode.UNAUTHENTICATED))
def sign_out(caller: CurrentCaller, context: Context, publisher: Publisher) -> None:
    """Revokes this token. The account's other devices stay signed in."""
    with context.session_factory.begin() as session:
        service.revoke_auth_session(session, caller.session_id)
    publisher.publish_account_change(caller.account_id)
