import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictInt, model_validator
from typing_extensions import TypedDict

from app.schemas import ApiModel, CalendarDate
from app.submissions.models import Submission, SubmissionStatus

# Entries count toward the day they start, so one day can hold up to 48 hours.
MAX_DAY_MINUTES = 2880
MAX_PERIOD_DAYS = 366


def validate_period(start: dt.date, end: dt.date) -> None:
    if not 0 <= (end - start).days < MAX_PERIOD_DAYS:
        raise ValueError(f"the period {start} to {end} must span 1 to {MAX_PERIOD_DAYS} days")


# Not a model: a page holds hundreds of these, and dictionaries validate several times faster.
class DayTotal(TypedDict):
    date: dt.date
    minutes: Annotated[StrictInt, Field(ge=0, le=MAX_DAY_MINUTES)]


class SubmissionCreate(ApiModel):
    id: Annotated[UUID, Field(description="Chosen by the client and reused for every retry.")]
    org_id: Annotated[
        UUID | None,
        Field(description="The intended organization, so that queued hours cannot reach another."),
    ] = None
    period_start: CalendarDate
    period_end: CalendarDate
    days: Annotated[list[DayTotal], Field(min_length=1, max_length=MAX_PERIOD_DAYS)]
    total_minutes: Annotated[StrictInt, Field(ge=0, le=MAX_DAY_MINUTES * MAX_PERIOD_DAYS)]

    @model_validator(mode="after")
    def validate_days(self) -> Self:
        validate_period(self.period_start, self.period_end)
        self.days.sort(key=lambda day: day["date"])
        if len({day["date"] for day in self.days}) != len(self.days):
            raise ValueError("days must have unique dates")
        if self.days[0]["date"] < self.period_start or self.days[-1]["date"] > self.period_end:
            raise ValueError("days must lie between periodStart and periodEnd")
        day_minutes = sum(day["minutes"] for day in self.days)
        if day_minutes != self.total_minutes:
            raise ValueError(f"totalMinutes is {self.total_minutes} but days sum to {day_minutes}")
        return self


class SubmissionResponse(ApiModel):
    id: UUID
    org_id: UUID
    org_name: str
    user_id: UUID
    period_start: dt.date
    period_end: dt.date
    days: list[DayTotal]
    total_minutes: int
    status: SubmissionStatus
    comment: str | None
    is_additional: Annotated[
        bool, Field(description="The period overlaps an earlier approved submission.")
    ]
    submitted_at: dt.datetime
    decided_at: dt.datetime | None


def serialize_submission(submission: Submission) -> SubmissionResponse:
    return SubmissionResponse(
        id=submission.id,
        org_id=submission.organization_id,
        org_name=submission.organization.name,
        user_id=submission.account_id,
        period_start=submission.period_start,
        period_end=submission.period_end,
        days=[
            {"date": dt.date.fromisoformat(date), "minutes": minutes}
            for date, minutes in sorted(submission.minutes_by_date.items())
        ],
        total_minutes=submission.total_minutes,
        status=submission.status,
        comment=submission.comment,
        is_additional=submission.is_additional,
        submitted_at=submission.submitted_at,
        decided_at=submission.decided_at,
    )


class SubmissionPage(ApiModel):
    items: list[SubmissionResponse]
    next_cursor: str | None


class LookupStatus(StrEnum):
    """`removed`: pending when the membership ended. `unknown`: never received from this account."""

    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()
    REMOVED = auto()
    UNKNOWN = auto()


class LookupRequest(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=500)]


class LookupResult(ApiModel):
    id: UUID
    status: LookupStatus


class LookupResponse(ApiModel):
    items: list[LookupResult]
