"""Approved minutes by member and date, including those of members who have left."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, func, select
from sqlalchemy.orm import Session

from app.accounts.models import Account
from app.pagination import decode_cursor, split_page
from app.reviews.schemas import (
    ApprovedDay,
    ApprovedHoursPage,
    ApprovedHoursQuery,
    MemberApprovedHours,
)
from app.submissions.models import Submission, SubmissionDay, SubmissionStatus
from app.submissions.schemas import MAX_PERIOD_DAYS

MEMBER_CURSOR = TypeAdapter(UUID)


def select_approved_days(organization_id: UUID, start: date, end: date) -> Select[UUID]:
    """Select the member id of each approved day row from `start` to `end` inclusive."""
    # No overlapping period ends later, so this bounds the index range.
    max_period_end = end + timedelta(days=MAX_PERIOD_DAYS)
    return (
        select(Submission.account_id)
        .join(Submission.days)
        .where(
            Submission.organization_id == organization_id,
            Submission.status == SubmissionStatus.APPROVED,
            Submission.period_end.between(start, max_period_end),
            Submission.period_start <= end,
            SubmissionDay.date.between(start, end),
            SubmissionDay.minutes > 0,
        )
    )


def sum_days_by_member(
    session: Session, day_query: Select[UUID], member_ids: Sequence[UUID]
) -> dict[UUID, list[ApprovedDay]]:
    days_by_member: dict[UUID, list[ApprovedDay]] = {member_id: [] for member_id in member_ids}
    for member_id, day, minutes in session.execute(
        day_query.add_columns(SubmissionDay.date, func.sum(SubmissionDay.minutes))
        .where(Submission.account_id.in_(member_ids))
        .group_by(Submission.account_id, SubmissionDay.date)
        .order_by(SubmissionDay.date)
    ):
        days_by_member[member_id].append(ApprovedDay(date=day, minutes=minutes))
    return days_by_member


def list_approved_days(session: Session, submission: Submission) -> list[ApprovedDay]:
    """Return the minutes that approving `submission` would add to, or none once it is decided."""
    if submission.status is not SubmissionStatus.PENDING:
        return []
    day_query = select_approved_days(
        submission.organization_id, submission.period_start, submission.period_end
    )
    return sum_days_by_member(session, day_query, [submission.account_id])[submission.account_id]


def get_approved_hours(
    session: Session, organization_id: UUID, query: ApprovedHoursQuery
) -> ApprovedHoursPage:
    day_query = select_approved_days(organization_id, query.start, query.end)
    # Paged by id, so that a rename between two pages cannot repeat or skip a member's hours.
    if query.cursor:
        last_id = decode_cursor(query.cursor, MEMBER_CURSOR)
        day_query = day_query.where(Submission.account_id > last_id)
    page_query = day_query.distinct().order_by(Submission.account_id).limit(query.limit + 1)
    page_ids, next_cursor = split_page(session.scalars(page_query).all(), query.limit, str)

    days_by_member = sum_days_by_member(session, day_query, page_ids)
    accounts = session.scalars(select(Account).where(Account.id.in_(page_ids)).order_by(Account.id))
    items = [
        MemberApprovedHours(
            user_id=account.id,
            member_name=account.name_or_email,
            member_email=account.email,
            days=days_by_member[account.id],
            total_minutes=sum(day.minutes for day in days_by_member[account.id]),
        )
        for account in accounts
    ]
    return ApprovedHoursPage(items=items, next_cursor=next_cursor)
