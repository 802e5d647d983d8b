"""Approved minutes by member and date, including those of members who have left."""

from collections import defaultdict
from datetime import timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select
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


def get_approved_hours(
    session: Session, organization_id: UUID, query: ApprovedHoursQuery
) -> ApprovedHoursPage:
    max_period_end = query.end + timedelta(days=MAX_PERIOD_DAYS)
    member_ids = (
        select(Submission.account_id)
        .join(Submission.days)
        .where(
            Submission.organization_id == organization_id,
            Submission.status == SubmissionStatus.APPROVED,
            Submission.period_end.between(query.start, max_period_end),
            Submission.period_start <= query.end,
            SubmissionDay.date.between(query.start, query.end),
            SubmissionDay.minutes > 0,
        )
    )
    # Paged by id, so that a rename between two pages cannot repeat or skip a member's hours.
    if query.cursor:
        last_id = decode_cursor(query.cursor, MEMBER_CURSOR)
        member_ids = member_ids.where(Submission.account_id > last_id)
    page_query = member_ids.distinct().order_by(Submission.account_id).limit(query.limit + 1)
    page_ids, next_cursor = split_page(session.scalars(page_query).all(), query.limit, str)

    days_by_member: defaultdict[UUID, list[ApprovedDay]] = defaultdict(list)
    for account_id, date, minutes in session.execute(
        member_ids.add_columns(SubmissionDay.date, func.sum(SubmissionDay.minutes))
        .where(Submission.account_id.in_(page_ids))
        .group_by(Submission.account_id, SubmissionDay.date)
        .order_by(SubmissionDay.date)
    ):
        days_by_member[account_id].append(ApprovedDay(date=date, minutes=minutes))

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
