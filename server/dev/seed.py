"""The sample organization and its test logins."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from app.accounts.models import Account, Role
from app.accounts.service import get_or_create_account
from app.auth.service import create_auth_session
from app.auth.tokens import encode_token
from app.clock import get_utc_now
from app.organizations.models import Organization, PlanStatus
from app.organizations.service import create_organization

# Constant, so that a restart does not sign the developer out.
TOKEN_SECRET = "development-only-token-secret-not-for-production"  # noqa: S105
ORGANIZATION_NAME = "Northside Builders"
MEMBER_EMAIL = "member@example.com"
MEMBER_NAME = "Alex Rivera"
REVIEWER_EMAIL = "reviewer@example.com"
REVIEWER_NAME = "Sam Carter"


def seed_account(
    session: Session, organization: Organization, email: str, name: str, role: Role
) -> Account:
    """Put `email` in `organization`, unless it already belongs to one."""
    account = get_or_create_account(session, email, get_utc_now())
    if account.organization_id is None:
        account.display_name = account.display_name or name
        account.organization_id = organization.id
        account.role = role
    return account


def issue_token(session: Session, account: Account) -> str:
    return encode_token(create_auth_session(session, account.id, get_utc_now()), TOKEN_SECRET)


def seed_database(session: Session) -> Organization:
    """Create whatever is missing, so that a deleted test login returns at the next start."""
    organization = session.scalar(select(Organization).order_by(Organization.created_at).limit(1))
    if organization is None:
        now = get_utc_now()
        organization = create_organization(session, ORGANIZATION_NAME, PlanStatus.ACTIVE, now)
    seed_account(session, organization, MEMBER_EMAIL, MEMBER_NAME, Role.MEMBER)
    seed_account(session, organization, REVIEWER_EMAIL, REVIEWER_NAME, Role.REVIEWER)
    return organization
