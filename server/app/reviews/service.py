from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.accounts.models import Account, Role
from app.auth.caller import Membership
from app.errors import ApiError, ErrorCode
from app.notifications.outbox import enqueue_email
from app.notifications.templates import render_decision_email
from app.reviews.queries import get_submission, is_blocked_self_review
from app.reviews.schemas import Decision, DecisionRequest
from app.submissions.models import Submission, SubmissionStatus

DECIDED_STATUSES = {
    Decision.APPROVE: SubmissionStatus.APPROVED,
    Decision.REJECT: SubmissionStatus.REJECTED,
}


def lock_submission(session: Session, reviewer: Membership, submission_id: UUID) -> Submission:
    """Take the member's account lock and return the submission as read under it."""
    member_id = get_submission(session, reviewer, submission_id).account_id
    # The `reviewer_id` foreign key needs the reviewer's row too. Locking both in id order
    # prevents a deadlock between two reviewers who decide each other's submissions.
    accounts = session.scalars(
        select(Account)
        .where(Account.id.in_([member_id, reviewer.account_id]))
        .order_by(Account.id)
        .with_for_update()
    )
    account = {row.id: row for row in accounts}.get(reviewer.account_id)
    if account is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    # `reviewer` was read before the lock, and the role may have been revoked since.
    if account.organization_id != reviewer.organization_id or account.role is not Role.REVIEWER:
        raise ApiError(ErrorCode.REVIEWER_REQUIRED)
    return get_submission(session, reviewer, submission_id)


def decide_submission(
    session: Session,
    reviewer: Membership,
    submission_id: UUID,
    body: DecisionRequest,
    now: datetime,
) -> Submission:
    """Store the decision and its email in the caller's transaction."""
    submission = lock_submission(session, reviewer, submission_id)
    if submission.status is not SubmissionStatus.PENDING:
        raise ApiError(ErrorCode.ALREADY_DECIDED)
    if is_blocked_self_review(session, reviewer, submission):
        raise ApiError(ErrorCode.SELF_REVIEW_FORBIDDEN)
    submission.status = DECIDED_STATUSES[body.decision]
    submission.comment = body.comment or None
    submission.decided_at = now
    submission.reviewer_id = reviewer.account_id
    enqueue_email(session, submission.account_id, render_decision_email(submission), now)
    return submission
