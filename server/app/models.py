"""Imports every model, so that `Base.metadata` describes the whole schema."""

from app.accounts.models import Account
from app.auth.models import AuthSession, SignInCode
from app.database import Base
from app.notifications.models import OutboxEmail
from app.organizations.models import Organization
from app.rate_limits.models import RateLimitCounter
from app.submissions.models import Submission, SubmissionDay, SubmissionTombstone

__all__ = [
    "Account",
    "AuthSession",
    "Base",
    "Organization",
    "OutboxEmail",
    "RateLimitCounter",
    "SignInCode",
    "Submission",
    "SubmissionDay",
    "SubmissionTombstone",
]
