"""Deletes pending submissions. Callers hold the account's row lock."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.accounts.models import Account
from app.errors import ApiError, ErrorCode
from app.submissions.models import (
    Submission,
    SubmissionStatus,
    SubmissionTombstone,
    TombstoneReason,
)
from app.submissions.queries import find_own_submission


def add_tombstone(
    session: Session, account: Account, submission_id: UUID, reason: TombstoneReason
) -> None:
    if session.get(SubmissionTombstone, (account.id, submission_id)) is None:
        session.add(
            SubmissionTombstone(account_id=account.id, submission_id=submission_id, reason=reason)
        )


def withdraw_submission(
    session: Session, account: Account, submission_id: UUID
) -> Submission | None:
    """Return the deleted submission, if there was one.

    An unknown id gets a tombstone too, because its request may still be in transit.
    """
    submission = find_own_submission(session, account.id, submission_id)
    if submission is not None:
        if submission.status is not SubmissionStatus.PENDING:
            raise ApiError(ErrorCode.ALREADY_DECIDED)
        session.delete(submission)
    add_tombstone(session, account, submission_id, TombstoneReason.WITHDRAWN)
    return submission


def remove_pending_submissions(session: Session, account: Account) -> Sequence[Submission]:
    submissions = session.scalars(
        select(Submission).where(
            Submission.account_id == account.id, Submission.status == SubmissionStatus.PENDING
        )
    ).all()
    for submission in submissions:
        session.delete(submission)
        add_tombstone(session, account, submission.id, TombstoneReason.REMOVED)
    return submissions
