from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Query

from app.auth.dependencies import REVIEWER_ERRORS, CurrentReviewer
from app.context import Context
from app.errors import ErrorCode, describe_errors
from app.notifications.publisher import Publisher
from app.pagination import PageQuery
from app.reviews import payroll, queries, service
from app.reviews.schemas import (
    ApprovedHoursPage,
    ApprovedHoursQuery,
    DecisionRequest,
    QueuePage,
    ReviewDetailResponse,
    ReviewPage,
    ReviewSubmissionResponse,
)
from app.submissions.router import SubmissionId

router = APIRouter(prefix="/review", tags=["review"], responses=describe_errors(*REVIEWER_ERRORS))


@router.get("/queue")
def get_review_queue(
    page: Annotated[PageQuery, Query()], reviewer: CurrentReviewer, context: Context
) -> QueuePage:
    """Lists pending submissions by member name, then by period."""
    with context.session_factory() as session:
        return queries.get_queue(session, reviewer, page)


@router.get("/history")
def get_review_history(
    page: Annotated[PageQuery, Query()], reviewer: CurrentReviewer, context: Context
) -> ReviewPage:
    """Lists approved and rejected submissions, latest decision first."""
    with context.session_factory() as session:
        return queries.get_history(session, reviewer, page)


@router.get("/approved-hours")
def get_approved_hours(
    query: Annotated[ApprovedHoursQuery, Query()], reviewer: CurrentReviewer, context: Context
) -> ApprovedHoursPage:
    """Lists approved minutes by member id and date, from `start` to `end` inclusive."""
    with context.session_factory() as session:
        return payroll.get_approved_hours(session, reviewer.organization_id, query)


@router.get("/{id}", responses=describe_errors(ErrorCode.SUBMISSION_NOT_FOUND))
def get_review_submission(
    submission_id: SubmissionId, reviewer: CurrentReviewer, context: Context
) -> ReviewDetailResponse:
    with context.session_factory() as session:
        submission = queries.get_submission(session, reviewer, submission_id)
        return ReviewDetailResponse(
            **dict(queries.serialize_for_reviewer(session, reviewer, submission)),
            approved_days=payroll.list_approved_days(session, submission),
        )


@router.post(
    "/{id}/decision",
    responses=describe_errors(
        *REVIEWER_ERRORS,
        ErrorCode.SELF_REVIEW_FORBIDDEN,
        ErrorCode.SUBMISSION_NOT_FOUND,
        ErrorCode.ALREADY_DECIDED,
    ),
)
def decide_submission(
    submission_id: SubmissionId,
    body: DecisionRequest,
    reviewer: CurrentReviewer,
    context: Context,
    publisher: Publisher,
    background_tasks: BackgroundTasks,
) -> ReviewSubmissionResponse:
    """Approves or rejects a pending submission, and notifies the member."""
    now = context.get_now()
    with context.session_factory.begin() as session:
        submission = service.decide_submission(session, reviewer, submission_id, body, now)
        response = queries.serialize_for_reviewer(session, reviewer, submission)
    publisher.publish_decision(response)
    background_tasks.add_task(context.mailer.flush_outbox)
    return response
