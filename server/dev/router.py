"""Routes for end-to-end tests. They have no authentication and exist only in development."""

import re
from dataclasses import asdict
from typing import cast
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field

from app.accounts.models import Role
from app.context import Context
from app.errors import ApiError, ErrorCode
from app.organizations import service
from app.organizations.models import Organization, PlanStatus
from app.schemas import ApiModel, EmailAddress, Name
from dev.notifications import ConsoleMailer
from dev.seed import ORGANIZATION_NAME, REVIEWER_NAME, issue_token, seed_account

SIGN_IN_CODE_PATTERN = re.compile(r".* (\d{6})\n")

router = APIRouter(prefix="/dev", include_in_schema=False)


class MailResponse(ApiModel):
    recipient: str
    subject: str
    body: str
    code: str | None


class PlanUpdate(ApiModel):
    plan_status: PlanStatus


class OrganizationCreate(ApiModel):
    name: Name = ORGANIZATION_NAME
    plan_status: PlanStatus = PlanStatus.ACTIVE
    reviewer_email: EmailAddress = Field(
        default_factory=lambda: f"reviewer-{uuid4().hex[:12]}@example.com"
    )
    reviewer_name: Name = REVIEWER_NAME


class OrganizationResponse(ApiModel):
    org_id: UUID
    org_name: str
    join_code: str
    reviewer_email: str
    reviewer_token: str


@router.get("/mail")
def get_last_mail(recipient: EmailAddress, context: Context) -> MailResponse:
    email = cast(ConsoleMailer, context.mailer).last_emails.get(recipient)
    if email is None:
        raise ApiError(ErrorCode.NOT_FOUND, detail=f"no mail was sent to {recipient}")
    match = SIGN_IN_CODE_PATTERN.match(email.body)
    return MailResponse(**asdict(email), code=match[1] if match else None)


@router.post("/organizations", status_code=201)
def create_organization(body: OrganizationCreate, context: Context) -> OrganizationResponse:
    now = context.get_now()
    with context.session_factory.begin() as session:
        organization = service.create_organization(session, body.name, body.plan_status, now)
        reviewer = seed_account(
            session, organization, body.reviewer_email, body.reviewer_name, Role.REVIEWER
        )
        if reviewer.organization_id != organization.id:
            raise ApiError(ErrorCode.ALREADY_IN_ORGANIZATION)
        return OrganizationResponse(
            org_id=organization.id,
            org_name=organization.name,
            join_code=organization.formatted_join_code,
            reviewer_email=reviewer.email,
            reviewer_token=issue_token(session, reviewer),
        )


@router.put("/organizations/{organization_id}/plan", status_code=204)
def set_plan(organization_id: UUID, body: PlanUpdate, context: Context) -> None:
    with context.session_factory.begin() as session:
        organization = session.get(Organization, organization_id)
        if organization is None:
            raise ApiError(ErrorCode.NOT_FOUND)
        organization.plan_status = body.plan_status
