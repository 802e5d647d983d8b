import datetime as dt
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Index, SmallInteger, String, func, select
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from app.accounts.models import Account
from app.database import Base
from app.organizations.models import Organization

MAX_COMMENT_LENGTH = 1000


class SubmissionStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class TombstoneReason(StrEnum):
    WITHDRAWN = auto()
    REMOVED = auto()


class SubmissionDay(Base):
    __tablename__ = "submission_days"

    submission_row_id: Mapped[int] = mapped_column(
        BigInteger, ForeignKey("submissions.row_id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    minutes: Mapped[int] = mapped_column(SmallInteger)


class Submission(Base):
    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "account_id", "period_end"),
        Index(None, "organization_id", "status", "period_end"),
        Index(None, "organization_id", "decided_at"),
    )

    # A sequential key keeps inserts at the end of both tables; the client's `id` is random.
    row_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    id: Mapped[UUID] = mapped_column(unique=True)
    organization_id: Mapped[UUID] = mapped_column(ForeignKey(Organization.id))
    account_id: Mapped[UUID] = mapped_column(ForeignKey(Account.id, ondelete="CASCADE"))
    period_start: Mapped[dt.date]
    period_end: Mapped[dt.date]
    total_minutes: Mapped[int]
    is_additional: Mapped[bool]
    status: Mapped[SubmissionStatus]
    comment: Mapped[str | None] = mapped_column(String(MAX_COMMENT_LENGTH))
    submitted_at: Mapped[dt.datetime]
    decided_at: Mapped[dt.datetime | None]
    reviewer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Account.id, ondelete="SET NULL"), index=True
    )

    organization: Mapped[Organization] = relationship()
    account: Mapped[Account] = relationship(foreign_keys=account_id)
    reviewer: Mapped[Account | None] = relationship(foreign_keys=reviewer_id)
    days: Mapped[list[SubmissionDay]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )
    # Reads use this aggregate: loading `days` would spend most of a page's time on day objects.
    minutes_by_date: Mapped[dict[str, int]] = column_property(
        select(func.json_objectagg(SubmissionDay.date, SubmissionDay.minutes, type_=JSON))
        .where(SubmissionDay.submission_row_id == row_id)
        .correlate_except(SubmissionDay)
        .scalar_subquery(),
        expire_on_flush=False,
    )


class SubmissionTombstone(Base):
    """The id of a deleted pending submission, kept so that a delayed retry cannot restore it."""

    __tablename__ = "submission_tombstones"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    submission_id: Mapped[UUID] = mapped_column(primary_key=True)
    reason: Mapped[TombstoneReason]
