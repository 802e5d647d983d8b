"""A transactional outbox: an email commits with its decision and is deleted once delivered."""

import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from app.clock import Clock
from app.database import SessionFactory
from app.notifications.mailer import DeliveryError, Email
from app.notifications.models import OutboxEmail

logger = logging.getLogger(__name__)

MAX_RETRY_DELAY_MINUTES = 60
# About a week at the maximum delay.
MAX_DELIVERY_ATTEMPTS = 170


def enqueue_email(session: Session, account_id: UUID, email: Email, now: datetime) -> None:
    session.add(
        OutboxEmail(
            account_id=account_id,
            recipient=email.recipient,
            subject=email.subject,
            body=email.body,
            next_attempt_at=now,
        )
    )


def claim_due_email(session_factory: SessionFactory, now: datetime) -> OutboxEmail | None:
    """Schedule a due email's retry before its delivery.

    That hides it from other workers without holding a lock during SMTP, and covers a crash.
    """
    with session_factory.begin() as session:
        row = session.scalar(
            select(OutboxEmail)
            .where(OutboxEmail.next_attempt_at <= now)
            .order_by(OutboxEmail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if row is not None:
            row.attempt_count += 1
            delay_minutes = min(2**row.attempt_count, MAX_RETRY_DELAY_MINUTES)
            row.next_attempt_at = now + timedelta(minutes=delay_minutes)
        return row


def deliver_due_emails(
    session_factory: SessionFactory, deliver_email: Callable[[Email], None], get_now: Clock
) -> None:
    while row := claim_due_email(session_factory, get_now()):
        try:
            deliver_email(Email(row.recipient, row.subject, row.body))
        except DeliveryError as error:
            logger.warning("Outbox email %d, attempt %d: %s", row.id, row.attempt_count, error)
            if row.attempt_count < MAX_DELIVERY_ATTEMPTS:
                continue
            logger.error("Discarding outbox email %d after its last attempt", row.id)
        with session_factory.begin() as session:
            session.execute(delete(OutboxEmail).where(OutboxEmail.id == row.id))
