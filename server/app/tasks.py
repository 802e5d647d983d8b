"""The Celery application, its tasks and their schedule."""

from functools import partial

from celery import Celery

from app.clock import Clock, get_utc_now
from app.config import SmtpSettings
from app.database import SessionFactory
from app.maintenance import delete_expired_rows
from app.notifications.mailer import DeliveryError, Email
from app.notifications.outbox import deliver_due_emails
from app.notifications.smtp import deliver_email

SEND_EMAIL_TASK = "send_email"
DELIVER_OUTBOX_TASK = "deliver_outbox"
PURGE_DATABASE_TASK = "purge_database"
TASK_INTERVAL_SECONDS = {DELIVER_OUTBOX_TASK: 60, PURGE_DATABASE_TASK: 3600}
BROKER_TIMEOUT_SECONDS = 3


def create_celery(broker_url: str, key_prefix: str) -> Celery:
    celery = Celery("jobsite", broker=broker_url)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": key_prefix,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
        },
        # A request that enqueues a task must fail before the app's 15 s timeout.
        task_publish_retry_policy={"max_retries": 1, "interval_start": 0},
        # By default a worker exits after 100 attempts, about 50 minutes into an outage.
        broker_connection_max_retries=None,
        task_ignore_result=True,
        beat_schedule={
            name: {"task": name, "schedule": seconds, "options": {"expires": seconds}}
            for name, seconds in TASK_INTERVAL_SECONDS.items()
        },
    )
    return celery


def register_tasks(
    celery: Celery,
    session_factory: SessionFactory,
    smtp_settings: SmtpSettings,
    get_now: Clock = get_utc_now,
) -> None:
    # Retries end when the task expires, which its sender sets.
    @celery.task(
        name=SEND_EMAIL_TASK,
        shared=False,
        autoretry_for=(DeliveryError,),
        retry_backoff=True,
        retry_backoff_max=60,
        max_retries=None,
    )
    def send_email(recipient: str, subject: str, body: str) -> None:
        deliver_email(smtp_settings, Email(recipient, subject, body))

    @celery.task(name=DELIVER_OUTBOX_TASK, shared=False)
    def deliver_outbox() -> None:
        deliver_due_emails(session_factory, partial(deliver_email, smtp_settings), get_now)

    @celery.task(name=PURGE_DATABASE_TASK, shared=False)
    def purge_database() -> None:
        delete_expired_rows(session_factory, get_now())
