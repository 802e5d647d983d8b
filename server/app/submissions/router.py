from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query, Response

from app.accounts.service import lock_account
from app.auth.dependencies import CurrentCaller
from app.context import Context
from app.errors import ApiError, ErrorCode, describe_errors
from app.notifications.publisher import Publisher
from app.pagination import PageQuery
from app.rate_limits.service import enforce_rate_limit
from app.submissions import queries, service, withdrawals
from app.submissions.schemas import (
    LookupRequest,
    LookupResponse,
    SubmissionCreate,
    SubmissionPage,
    SubmissionResponse,
    serialize_submission,
)

SubmissionId = Annotated[UUID, Path(alias="id")]

router = APIRouter(
    prefix="/submissions",
    tags=["submissions"],
    responses=describe_errors(ErrorCode.UNAUTHENTICATED),
)


@router.post(
    "",
    status_code=201,
    responses={
        200: {"model": SubmissionResponse, "description": "A replay: the stored submission"},
        **describe_errors(
            ErrorCode.MEMBERSHIP_REQUIRED,
            ErrorCode.PLAN_INACTIVE,
            ErrorCode.ORGANIZATION_CHANGED,
            ErrorCode.SUBMISSION_ID_CONFLICT,
            ErrorCode.SUBMISSION_WITHDRAWN,
            ErrorCode.PERIOD_OVERLAP,
        ),
    },
)
def create_submission(
    body: SubmissionCreate,
    response: Response,
    caller: CurrentCaller,
    context: Context,
    publisher: Publisher,
) -> SubmissionResponse:
    """Submits day totals for review. Retrying with the same id and body is safe."""
    with context.session_factory.begin() as session:
        submission, is_new = service.submit_period(session, caller, body, context.get_now())
    if is_new:
        publisher.publish_submission(submission)
    else:
        response.status_code = 200
    return submission


@router.get("")
def list_submissions(
    page: Annotated[PageQuery, Query()], caller: CurrentCaller, context: Context
) -> SubmissionPage:
    """Lists the caller's submissions, latest period first."""
    with context.session_factory() as session:
        return queries.list_submissions(session, caller.account_id, page)


@router.post("/lookup")
def look_up_submissions(
    body: LookupRequest, caller: CurrentCaller, context: Context
) -> LookupResponse:
    """Returns the status of each id, in request order."""
    with context.session_factory() as session:
        return LookupResponse(items=queries.look_up_statuses(session, caller.account_id, body.ids))


@router.get("/{id}", responses=describe_errors(ErrorCode.SUBMISSION_NOT_FOUND))
def get_submission(
    submission_id: SubmissionId, caller: CurrentCaller, context: Context
) -> SubmissionResponse:
    with context.session_factory() as session:
        submission = queries.find_own_submission(session, caller.account_id, submission_id)
        if submission is None:
            raise ApiError(ErrorCode.SUBMISSION_NOT_FOUND)
        return serialize_submission(submission)


@router.delete(
    "/{id}",
    status_code=204,
    responses=describe_errors(ErrorCode.ALREADY_DECIDED, ErrorCode.RATE_LIMITED),
)
def withdraw_submission(
    submission_id: SubmissionId, caller: CurrentCaller, context: Context, publisher: Publisher
) -> None:
    """Withdraws a pending or not yet received submission. Its id is refused from then on."""
    enforce_rate_limit(context, context.rate_limits.withdrawals_per_account, str(caller.account_id))
    with context.session_factory.begin() as session:
        account = lock_account(session, caller.account_id)
        submission = withdrawals.withdraw_submission(session, account, submission_id)
    if submission is not None:
        publisher.publish_withdrawals([submission])
