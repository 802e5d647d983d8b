import logging
from dataclasses import asdict
from datetime import timedelta

from celery import Celery
from celery.exceptions import OperationalError

from app.errors import ApiError, ErrorCode
from app.notifications.mailer import Email
from app.tasks import DELIVER_OUTBOX_TASK, SEND_EMAIL_TASK

logger = logging.getLogger(__name__)


class CeleryMailer:
    def __init__(self, celery: Celery) -> None:
        self._celery = celery

    def send_email(self, email: Email, *, expires_in: timedelta) -> None:
        try:
            self._celery.send_task(
                SEND_EMAIL_TASK,
                kwargs=asdict(email),
                kwargsrepr="<redacted>",
                expires=expires_in.total_seconds(),
            )
        except OperationalError as error:
            logger.error("Cannot enqueue %s: %s", SEND_EMAIL_TASK, error)
            raise ApiError(ErrorCode.SERVICE_UNAVAILABLE) from error

    def flush_outbox(self) -> None:
        try:
            self._celery.send_task(DELIVER_OUTBOX_TASK)
        except OperationalError as error:
            logger.warning("Leaving %s to its periodic run: %s", DELIVER_OUTBOX_TASK, error)
