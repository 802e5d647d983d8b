from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.accounts.models import Account, Role
from app.codes import generate_code, normalize_code
from app.errors import ApiError, ErrorCode
from app.organizations.models import JOIN_CODE_LENGTH, Organization, PlanStatus
from app.submissions.models import Submission
from app.submissions.withdrawals import remove_pending_submissions

# Excludes the look-alikes 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V.
JOIN_CODE_ALPHABET = "34679ACDEFGHJKMNPQRTWXY"


def find_by_join_code(session: Session, code: str) -> Organization | None:
    query = select(Organization).where(Organization.join_code == normalize_code(code))
    return session.scalar(query)


def generate_join_code(session: Session) -> str:
    while True:
        code = generate_code(JOIN_CODE_ALPHABET, JOIN_CODE_LENGTH)
        if find_by_join_code(session, code) is None:
            return code


def create_organization(
    session: Session, name: str, plan_status: PlanStatus, now: datetime
) -> Organization:
    organization = Organization(
        name=name, plan_status=plan_status, join_code=generate_join_code(session), created_at=now
    )
    session.add(organization)
    session.flush()
    return organization


def add_member(organization: Organization, account: Account) -> None:
    """Add the locked `account` to `organization`. An existing member keeps their role."""
    if account.organization is None:
        account.organization = organization
        account.role = Role.MEMBER
    elif account.organization is not organization:
        raise ApiError(ErrorCode.ALREADY_IN_ORGANIZATION)


def add_reviewer(organization: Organization, account: Account) -> None:
    add_member(organization, account)
    account.role = Role.REVIEWER


def join_organization(session: Session, account: Account, code: str) -> None:
    organization = find_by_join_code(session, code)
    if organization is None:
        raise ApiError(ErrorCode.JOIN_CODE_NOT_FOUND)
    if organization.plan_status is not PlanStatus.ACTIVE:
        raise ApiError(ErrorCode.PLAN_INACTIVE)
    add_member(organization, account)


def end_membership(session: Session, account: Account) -> Sequence[Submission]:
    """Detach the locked `account` and return the pending submissions that this removed.

    Decided submissions stay with the organization, which needs them for payroll.
    """
    removed_submissions = remove_pending_submissions(session, account)
    account.organization = None
    account.role = None
    return removed_submissions
