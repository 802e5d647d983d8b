"""Replacements for Celery and Redis, so that development needs only MySQL."""

from contextlib import AbstractAsyncContextManager, nullcontext
from datetime import timedelta
from textwrap import indent

from app.clock import Clock, get_utc_now
from app.database import SessionFactory
from app.notifications.broadcaster import Event, SubscriptionRegistry
from app.notifications.mailer import Email
from app.notifications.outbox import deliver_due_emails


class ConsoleMailer:
    """Prints each email and keeps the last one for each recipient."""

    def __init__(self, session_factory: SessionFactory, get_now: Clock = get_utc_now) -> None:
        self.last_emails: dict[str, Email] = {}
        self._session_factory = session_factory
        self._get_now = get_now

    def send_email(self, email: Email, *, expires_in: timedelta) -> None:
        self._print_email(email)

    def flush_outbox(self) -> None:
        deliver_due_emails(self._session_factory, self._print_email, self._get_now)

    def _print_email(self, email: Email) -> None:
        self.last_emails[email.recipient] = email
        print(f"Mail to {email.recipient}: {email.subject}\n{indent(email.body, '  ')}", flush=True)


class InProcessBroadcaster:
    def __init__(self) -> None:
        self.registry = SubscriptionRegistry()

    def connect(self) -> AbstractAsyncContextManager[None]:
        return nullcontext()

    async def publish_event(self, event: Event) -> None:
        self.registry.dispatch_event(event)
