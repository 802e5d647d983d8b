from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from app.accounts.models import Account, Role
from app.language import Language
from app.organizations.models import PlanStatus
from app.schemas import ApiModel, Name


class AccountResponse(ApiModel):
    """The organization fields are null for an account that has not joined one."""

    user_id: UUID
    email: str
    display_name: Annotated[str, Field(description="Empty until the user sets it.")]
    language: Language
    org_id: UUID | None
    org_name: str | None
    role: Role | None
    plan_status: PlanStatus | None
    logo_version: Annotated[str | None, Field(description="Changes with each logo upload.")]
    join_code: Annotated[str | None, Field(description="For reviewers only, as `K7QM-4TXD`.")]

    @classmethod
    def from_model(cls, account: Account) -> Self:
        organization = account.organization
        is_reviewer = account.role is Role.REVIEWER
        return cls(
            user_id=account.id,
            email=account.email,
            display_name=account.display_name,
            language=account.language,
            org_id=organization.id if organization else None,
            org_name=organization.name if organization else None,
            role=account.role,
            plan_status=organization.plan_status if organization else None,
            logo_version=organization.logo_version if organization else None,
            join_code=organization.formatted_join_code if organization and is_reviewer else None,
        )


class AccountUpdate(ApiModel):
    """An omitted or null field keeps its value. `language` is that of decision emails."""

    display_name: Name | None = None
    language: Language | None = None
