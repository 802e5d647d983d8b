from fastapi import APIRouter, Response, UploadFile
from fastapi.concurrency import run_in_threadpool

from app.accounts.schemas import AccountResponse
from app.accounts.service import lock_account
from app.auth.dependencies import REVIEWER_ERRORS, CurrentCaller, CurrentReviewer
from app.context import Context
from app.errors import ErrorCode, describe_errors
from app.notifications.publisher import Publisher
from app.organizations import logos, service
from app.organizations.schemas import JoinRequest, LogoResponse
from app.rate_limits.dependencies import ClientAddress
from app.rate_limits.service import enforce_rate_limit

router = APIRouter(
    prefix="/org", tags=["organization"], responses=describe_errors(ErrorCode.UNAUTHENTICATED)
)


@router.post(
    "/join",
    responses=describe_errors(
        ErrorCode.PLAN_INACTIVE,
        ErrorCode.JOIN_CODE_NOT_FOUND,
        ErrorCode.ALREADY_IN_ORGANIZATION,
        ErrorCode.RATE_LIMITED,
    ),
)
def join_organization(
    body: JoinRequest,
    caller: CurrentCaller,
    client_address: ClientAddress,
    context: Context,
    publisher: Publisher,
) -> AccountResponse:
    """Joins as a member. Joining the caller's current organization again changes nothing."""
    enforce_rate_limit(context, context.rate_limits.joins_per_account, str(caller.account_id))
    enforce_rate_limit(context, context.rate_limits.joins_per_address, client_address)
    with context.session_factory.begin() as session:
        account = lock_account(session, caller.account_id)
        service.join_organization(session, account, body.code)
    publisher.publish_account_change(account.id)
    return AccountResponse.from_model(account)


@router.post("/leave")
def leave_organization(
    caller: CurrentCaller, context: Context, publisher: Publisher
) -> AccountResponse:
    """Ends the membership, if any. Pending submissions are removed and decided ones stay."""
    with context.session_factory.begin() as session:
        account = lock_account(session, caller.account_id)
        removed_submissions = service.end_membership(session, account)
    publisher.publish_withdrawals(removed_submissions)
    publisher.publish_account_change(account.id)
    return AccountResponse.from_model(account)


@router.get(
    "/logo",
    response_class=Response,
    responses={
        200: {"content": {"image/png": {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(ErrorCode.MEMBERSHIP_REQUIRED, ErrorCode.LOGO_NOT_FOUND),
    },
)
async def get_logo(caller: CurrentCaller, context: Context) -> Response:
    """Returns a PNG of at most 512 by 512 pixels. Clients cache it by `logoVersion`."""
    content = await logos.read_logo(context, caller.require_membership().organization_id)
    return Response(content, media_type="image/png")


@router.put(
    "/logo",
    responses=describe_errors(
        *REVIEWER_ERRORS, ErrorCode.BODY_TOO_LARGE, ErrorCode.INVALID_IMAGE, ErrorCode.RATE_LIMITED
    ),
)
async def upload_logo(
    file: UploadFile, reviewer: CurrentReviewer, context: Context
) -> LogoResponse:
    """Replaces the logo with a PNG or JPEG of at most 1 MB."""
    limit = context.rate_limits.logos_per_account
    await run_in_threadpool(enforce_rate_limit, context, limit, str(reviewer.account_id))
    version = await logos.store_logo(context, reviewer.organization_id, await file.read())
    return LogoResponse(logo_version=version)


@router.delete("/logo", status_code=204, responses=describe_errors(*REVIEWER_ERRORS))
def delete_logo(reviewer: CurrentReviewer, context: Context) -> None:
    logos.set_logo_version(context, reviewer.organization_id, None)
