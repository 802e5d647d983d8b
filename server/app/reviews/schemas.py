import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, model_validator

from app.pagination import PageQuery
from app.schemas import ApiModel, CalendarDate, reject_control_characters
from app.submissions.models import MAX_COMMENT_LENGTH
from app.submissions.schemas import SubmissionResponse, validate_period

Comment = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_COMMENT_LENGTH),
    AfterValidator(reject_control_characters),
]
MemberName = Annotated[str, Field(description="The display name, or the email if none is set.")]


class Decision(StrEnum):
    APPROVE = auto()
    REJECT = auto()


class DecisionRequest(ApiModel):
    """A rejection requires a comment."""

    decision: Decision
    comment: Comment | None = None

    @model_validator(mode="after")
    def require_rejection_comment(self) -> Self:
        if self.decision is Decision.REJECT and not self.comment:
            raise ValueError("comment is required when decision is reject")
        return self


class ReviewSubmissionResponse(SubmissionResponse):
    member_name: MemberName
    member_email: str
    reviewer_name: str | None
    can_decide: Annotated[
        bool,
        Field(description="False once decided, and for one's own while another reviewer exists."),
    ]


class ReviewPage(ApiModel):
    items: list[ReviewSubmissionResponse]
    next_cursor: str | None


class QueueTotals(ApiModel):
    """Totals of the whole queue, not of one page."""

    pending_count: int
    member_count: int
    total_minutes: int


class QueuePage(ReviewPage):
    totals: QueueTotals


class ApprovedHoursQuery(PageQuery):
    start: CalendarDate
    end: CalendarDate

    @model_validator(mode="after")
    def validate_range(self) -> Self:
        validate_period(self.start, self.end)
        return self


class ApprovedDay(ApiModel):
    """The sum over all of a member's approved submissions for one date."""

    date: dt.date
    minutes: int


class ReviewDetailResponse(ReviewSubmissionResponse):
    approved_days: Annotated[
        list[ApprovedDay],
        Field(description="The member's approved minutes in this period. Empty once decided."),
    ]


class MemberApprovedHours(ApiModel):
    user_id: UUID
    member_name: MemberName
    member_email: str
    days: list[ApprovedDay]
    total_minutes: int


class ApprovedHoursPage(ApiModel):
    items: list[MemberApprovedHours]
    next_cursor: str | None
