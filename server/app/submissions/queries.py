"""Reads of a member's own submissions, in any organization that they have belonged to."""

from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from app.pagination import PageQuery, decode_cursor, split_page
from app.submissions.models import Submission, SubmissionTombstone
from app.submissions.schemas import LookupResult, LookupStatus, SubmissionPage, serialize_submission

LIST_CURSOR = TypeAdapter(tuple[date, int])


def find_own_submission(
    session: Session, account_id: UUID, submission_id: UUID
) -> Submission | None:
    return session.scalar(select(Submission).filter_by(id=submission_id, account_id=account_id))


def list_submissions(session: Session, account_id: UUID, page: PageQuery) -> SubmissionPage:
    query = (
        select(Submission)
        .where(Submission.account_id == account_id)
        .order_by(Submission.period_end.desc(), Submission.row_id.desc())
        .limit(page.limit + 1)
    )
    if page.cursor:
        period_end, row_id = decode_cursor(page.cursor, LIST_CURSOR)
        query = query.where(
            Submission.period_end <= period_end,
            (Submission.period_end < period_end) | (Submission.row_id < row_id),
        )
    rows, next_cursor = split_page(
        session.scalars(query).all(), page.limit, lambda row: (row.period_end, row.row_id)
    )
    return SubmissionPage(items=list(map(serialize_submission, rows)), next_cursor=next_cursor)


def look_up_statuses(session: Session, account_id: UUID, ids: list[UUID]) -> list[LookupResult]:
    stored_query = select(Submission.id, Submission.status).where(
        Submission.account_id == account_id, Submission.id.in_(ids)
    )
    tombstone_query = select(SubmissionTombstone.submission_id, SubmissionTombstone.reason).where(
        SubmissionTombstone.account_id == account_id, SubmissionTombstone.submission_id.in_(ids)
    )
    # Tombstones are read last, so an id withdrawn between the two queries is never `unknown`.
    rows = [*session.execute(stored_query), *session.execute(tombstone_query)]
    statuses = {submission_id: LookupStatus(status) for submission_id, status in rows}
    return [
        LookupResult(id=submission_id, status=statuses.get(submission_id, LookupStatus.UNKNOWN))
        for submission_id in ids
    ]
