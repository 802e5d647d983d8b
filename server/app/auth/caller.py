from dataclasses import dataclass
from uuid import UUID

from app.accounts.models import Role
from app.errors import ApiError, ErrorCode
from app.organizations.models import PlanStatus


@dataclass(frozen=True)
class Membership:
    account_id: UUID
    organization_id: UUID
    organization_name: str
    role: Role
    plan_status: PlanStatus

    @property
    def can_review(self) -> bool:
        return self.role is Role.REVIEWER and self.plan_status is PlanStatus.ACTIVE

    def require_active_plan(self) -> None:
        if self.plan_status is not PlanStatus.ACTIVE:
            raise ApiError(ErrorCode.PLAN_INACTIVE)


@dataclass(frozen=True)
class Caller:
    """The identity and permissions of a token, as read when it was authenticated."""

    session_id: UUID
    account_id: UUID
    membership: Membership | None

    def require_membership(self) -> Membership:
        if self.membership is None:
            raise ApiError(ErrorCode.MEMBERSHIP_REQUIRED)
        return self.membership
