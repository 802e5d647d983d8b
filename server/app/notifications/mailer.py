from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    body: str


class DeliveryError(Exception):
    """The mail server was unreachable or refused the message."""


class Mailer(Protocol):
    def send_email(self, email: Email, *, expires_in: timedelta) -> None:
        """Send an email that must not be stored in the database, or raise `ApiError`."""

    def flush_outbox(self) -> None:
        """Start delivering the outbox. A failure is not raised, because the rows remain."""
