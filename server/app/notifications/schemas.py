"""WebSocket messages."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.schemas import ApiModel
from app.submissions.models import SubmissionStatus


class AuthenticateMessage(ApiModel):
    """The client's first and only message."""

    type: Literal["authenticate"]
    token: str


class ReadyMessage(ApiModel):
    """The subscription is live. Earlier events may have been missed, so the client refetches."""

    type: Literal["ready"] = "ready"


class AccountChangedMessage(ApiModel):
    """The membership, role or plan may have changed, so the client refetches `/me`."""

    type: Literal["accountChanged"] = "accountChanged"


class SubmissionCreatedMessage(ApiModel):
    """Sent to the organization's reviewers."""

    type: Literal["submissionCreated"] = "submissionCreated"
    submission_id: UUID
    user_id: UUID


class SubmissionWithdrawnMessage(ApiModel):
    """Sent to the member and the reviewers when a pending submission is withdrawn or removed."""

    type: Literal["submissionWithdrawn"] = "submissionWithdrawn"
    submission_id: UUID
    user_id: UUID


class SubmissionDecidedMessage(ApiModel):
    """Sent to the member and the reviewers."""

    type: Literal["submissionDecided"] = "submissionDecided"
    submission_id: UUID
    user_id: UUID
    status: SubmissionStatus
    period_start: date
    period_end: date


ServerMessage = Annotated[
    ReadyMessage
    | AccountChangedMessage
    | SubmissionCreatedMessage
    | SubmissionWithdrawnMessage
    | SubmissionDecidedMessage,
    Field(discriminator="type"),
]
