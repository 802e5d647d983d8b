"""Reads of an organization's submissions by one of its reviewers."""

from datetime import UTC, date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import exists, func, select, tuple_
from sqlalchemy.orm import Session, contains_eager, selectinload

from app.accounts.models import Account, Role
from app.auth.caller import Membership
from app.errors import ApiError, ErrorCode
from app.pagination import PageQuery, decode_cursor, split_page
from app.reviews.schemas import QueuePage, QueueTotals, ReviewPage, ReviewSubmissionResponse
from app.submissions.models import Submission, SubmissionStatus
from app.submissions.schemas import serialize_submission

# Bounded, because converting an extreme time to UTC overflows.
CursorTime = Annotated[
    AwareDatetime, Field(gt=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]
HISTORY_CURSOR = TypeAdapter(tuple[CursorTime, int])
QUEUE_CURSOR = TypeAdapter(tuple[UUID, date])


def is_blocked_self_review(session: Session, reviewer: Membership, submission: Submission) -> bool:
    """Reviewers may decide their own submissions only while no other reviewer exists."""
    if submission.account_id != reviewer.account_id:
        return False
    has_other_reviewer = exists().where(
        Account.organization_id == reviewer.organization_id,
        Account.role == Role.REVIEWER,
        Account.id != reviewer.account_id,
    )
    return session.scalars(select(has_other_reviewer)).one()


def serialize_for_reviewer(
    session: Session, reviewer: Membership, submission: Submission
) -> ReviewSubmissionResponse:
    is_pending = submission.status is SubmissionStatus.PENDING
    return ReviewSubmissionResponse(
        **dict(serialize_submission(submission)),
        member_name=submission.account.name_or_email,
        member_email=submission.account.email,
        reviewer_name=submission.reviewer.name_or_email if submission.reviewer else None,
        can_decide=is_pending and not is_blocked_self_review(session, reviewer, submission),
    )


def get_submission(session: Session, reviewer: Membership, submission_id: UUID) -> Submission:
    submission = session.scalar(
        select(Submission)
        .filter_by(id=submission_id, organization_id=reviewer.organization_id)
        .execution_options(populate_existing=True)
    )
    if submission is None:
        raise ApiError(ErrorCode.SUBMISSION_NOT_FOUND)
    return submission


def get_queue(session: Session, reviewer: Membership, page: PageQuery) -> QueuePage:
    is_queued = (
        Submission.organization_id == reviewer.organization_id,
        Submission.status == SubmissionStatus.PENDING,
    )
    # Unique, because a member's pending periods never overlap.
    sort_key = (Account.display_name, Account.id, Submission.period_start)
    query = (
        select(Submission)
        .join(Submission.account)
        .where(*is_queued)
        .order_by(*sort_key)
        .limit(page.limit + 1)
        .options(contains_eager(Submission.account))
    )
    if page.cursor:
        # The cursor omits the name, because URLs end up in access logs.
        account_id, period_start = decode_cursor(page.cursor, QUEUE_CURSOR)
        display_name = session.scalar(
            select(Account.display_name).filter_by(
                id=account_id, organization_id=reviewer.organization_id
            )
        )
        query = query.where(tuple_(*sort_key) > (display_name or "", account_id, period_start))
    rows, next_cursor = split_page(
        session.scalars(query).all(), page.limit, lambda row: (row.account_id, row.period_start)
    )
    totals = session.execute(
        select(
            func.count().label("pending_count"),
            func.count(Submission.account_id.distinct()).label("member_count"),
            func.coalesce(func.sum(Submission.total_minutes), 0).label("total_minutes"),
        ).where(*is_queued)
    ).one()
    return QueuePage(
        items=[serialize_for_reviewer(session, reviewer, row) for row in rows],
        next_cursor=next_cursor,
        totals=QueueTotals.model_validate(totals, from_attributes=True),
    )


def get_history(session: Session, reviewer: Membership, page: PageQuery) -> ReviewPage:
    query = (
        select(Submission)
        .where(
            Submission.organization_id == reviewer.organization_id,
            Submission.decided_at.is_not(None),
        )
        .order_by(Submission.decided_at.desc(), Submission.row_id.desc())
        .limit(page.limit + 1)
        .options(selectinload(Submission.account))
    )
    if page.cursor:
        decided_at, row_id = decode_cursor(page.cursor, HISTORY_CURSOR)
        query = query.where(
            Submission.decided_at <= decided_at,
            (Submission.decided_at < decided_at) | (Submission.row_id < row_id),
        )
    rows, next_cursor = split_page(
        session.scalars(query).all(), page.limit, lambda row: (row.decided_at, row.row_id)
    )
    return ReviewPage(
        items=[serialize_for_reviewer(session, reviewer, row) for row in rows],
        next_cursor=next_cursor,
    )
