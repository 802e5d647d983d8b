from collections.abc import Iterable
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends

from app.context import Context
from app.notifications.broadcaster import (
    Broadcaster,
    Event,
    get_account_topic,
    get_reviewer_topic,
)
from app.notifications.schemas import (
    AccountChangedMessage,
    ServerMessage,
    SubmissionCreatedMessage,
    SubmissionDecidedMessage,
    SubmissionWithdrawnMessage,
)
from app.submissions.models import Submission
from app.submissions.schemas import SubmissionResponse


class EventPublisher:
    """Publishes a request's events after its response, so that Redis never delays a write."""

    def __init__(self, broadcaster: Broadcaster, background_tasks: BackgroundTasks) -> None:
        self._broadcaster = broadcaster
        self._background_tasks = background_tasks

    def publish_account_change(self, account_id: UUID) -> None:
        self._schedule_event(AccountChangedMessage(), get_account_topic(account_id))

    def publish_submission(self, submission: SubmissionResponse) -> None:
        message = SubmissionCreatedMessage(submission_id=submission.id, user_id=submission.user_id)
        self._schedule_event(message, get_reviewer_topic(submission.org_id))

    def publish_withdrawals(self, submissions: Iterable[Submission]) -> None:
        for submission in submissions:
            account_id = submission.account_id
            self._schedule_event(
                SubmissionWithdrawnMessage(submission_id=submission.id, user_id=account_id),
                get_account_topic(account_id),
                get_reviewer_topic(submission.organization_id),
            )

    def publish_decision(self, submission: SubmissionResponse) -> None:
        message = SubmissionDecidedMessage(
            submission_id=submission.id,
            user_id=submission.user_id,
            status=submission.status,
            period_start=submission.period_start,
            period_end=submission.period_end,
        )
        self._schedule_event(
            message, get_account_topic(submission.user_id), get_reviewer_topic(submission.org_id)
        )

    def _schedule_event(self, message: ServerMessage, *topics: str) -> None:
        event = Event(topics=set(topics), message=message)
        self._background_tasks.add_task(self._broadcaster.publish_event, event)


async def get_publisher(context: Context, background_tasks: BackgroundTasks) -> EventPublisher:
    return EventPublisher(context.broadcaster, background_tasks)


Publisher = Annotated[EventPublisher, Depends(get_publisher)]
