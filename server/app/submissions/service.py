"""Accepts submissions, exactly once for each id."""

from datetime import datetime, timedelta

from sqlalchemy import Exists, bindparam, exists, insert, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from app.accounts.models import Account
from app.auth.caller import Caller
from app.errors import ApiError, ErrorCode
from app.submissions.models import (
    Submission,
    SubmissionDay,
    SubmissionStatus,
    SubmissionTombstone,
)
from app.submissions.queries import find_own_submission
from app.submissions.schemas import (
    MAX_PERIOD_DAYS,
    SubmissionCreate,
    SubmissionResponse,
    serialize_submission,
)


def build_overlap_check(status: SubmissionStatus) -> Exists:
    return exists().where(
        Submission.account_id == bindparam("account_id"),
        Submission.period_end.between(bindparam("period_start"), bindparam("max_period_end")),
        Submission.period_start <= bindparam("period_end"),
        Submission.organization_id == bindparam("organization_id"),
        Submission.status == status,
    )


# Statements are prebuilt and the checks share one, because this route takes the peak load.
ACCOUNT_LOCK_QUERY = (
    select(Account.id, Account.organization_id)
    .where(Account.id == bindparam("account_id"))
    .with_for_update()
)
SUBMISSION_INSERT = insert(Submission)
DAY_INSERT = insert(SubmissionDay)
CHECKS_QUERY = select(
    exists().where(Submission.id == bindparam("id")).label("is_stored"),
    exists()
    .where(
        SubmissionTombstone.account_id == bindparam("account_id"),
        SubmissionTombstone.submission_id == bindparam("id"),
    )
    .label("is_withdrawn"),
    build_overlap_check(SubmissionStatus.PENDING).label("overlaps_pending"),
    build_overlap_check(SubmissionStatus.APPROVED).label("overlaps_approved"),
)


def submit_period(
    session: Session, caller: Caller, body: SubmissionCreate, now: datetime
) -> tuple[SubmissionResponse, bool]:
    """Store `body` unless it is a replay. Return the submission and whether it is new."""
    connection = session.connection()
    account = connection.execute(ACCOUNT_LOCK_QUERY, {"account_id": caller.account_id}).first()
    if account is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    parameters = {
        "id": body.id,
        "account_id": account.id,
        "organization_id": account.organization_id,
        "period_start": body.period_start,
        "period_end": body.period_end,
        # No overlapping period ends later, so this bounds the index range.
        "max_period_end": body.period_end + timedelta(days=MAX_PERIOD_DAYS),
    }
    checks = connection.execute(CHECKS_QUERY, parameters).one()

    # A replay precedes the permission checks: refusing it would make the client unlock hours
    # that the server holds.
    if checks.is_stored:
        return get_replayed_submission(session, caller, body), False
    if checks.is_withdrawn:
        raise ApiError(ErrorCode.SUBMISSION_WITHDRAWN)
    membership = caller.require_membership()
    organization_id = membership.organization_id
    if account.organization_id != organization_id or body.org_id not in (None, organization_id):
        raise ApiError(ErrorCode.ORGANIZATION_CHANGED)
    membership.require_active_plan()
    if checks.overlaps_pending:
        raise ApiError(ErrorCode.PERIOD_OVERLAP)

    submission = SubmissionResponse(
        id=body.id,
        org_id=organization_id,
        org_name=membership.organization_name,
        user_id=account.id,
        period_start=body.period_start,
        period_end=body.period_end,
        days=body.days,
        total_minutes=body.total_minutes,
        status=SubmissionStatus.PENDING,
        comment=None,
        is_additional=checks.overlaps_approved,
        submitted_at=now,
        decided_at=None,
    )
    insert_submission(session, submission)
    return submission, True


def get_replayed_submission(
    session: Session, caller: Caller, body: SubmissionCreate
) -> SubmissionResponse:
    submission = find_own_submission(session, caller.account_id, body.id)
    if submission is None:
        raise ApiError(ErrorCode.SUBMISSION_ID_CONFLICT)
    stored = serialize_submission(submission)
    if (
        body.org_id not in (None, stored.org_id)
        or (body.period_start, body.period_end) != (stored.period_start, stored.period_end)
        or body.days != stored.days
    ):
        raise ApiError(ErrorCode.SUBMISSION_ID_CONFLICT)
    return stored


def insert_submission(session: Session, submission: SubmissionResponse) -> None:
    """Insert through Core, which avoids the cost of tracking an ORM object for each day."""
    connection = session.connection()
    values = {
        "id": submission.id,
        "organization_id": submission.org_id,
        "account_id": submission.user_id,
        "period_start": submission.period_start,
        "period_end": submission.period_end,
        "total_minutes": submission.total_minutes,
        "is_additional": submission.is_additional,
        "status": submission.status,
        "submitted_at": submission.submitted_at,
    }
    try:
        row_id = connection.execute(SUBMISSION_INSERT, values).lastrowid
    except IntegrityError:
        # The account lock does not exclude another account that inserts the same id.
        raise ApiError(ErrorCode.SUBMISSION_ID_CONFLICT) from None
    connection.execute(
        DAY_INSERT, [{"submission_row_id": row_id, **day} for day in submission.days]
    )
