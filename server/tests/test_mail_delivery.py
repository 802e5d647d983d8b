"""Mail from the API through a Celery worker to a local SMTP server."""

from dataclasses import replace
from datetime import timedelta

import pytest
from celery.contrib.testing.worker import start_worker
from celery.signals import task_revoked

from app.config import RedisSettings
from app.notifications.celery_mailer import CeleryMailer
from app.notifications.mailer import DeliveryError, Email
from app.notifications.redis_broadcaster import RedisBroadcaster
from app.notifications.smtp import deliver_email
from app.tasks import create_celery, register_tasks
from dev.processes import find_free_port, wait_until
from tests.helpers import assert_error, extract_code, request_code, verify_code

EMAIL = "alex@example.com"


@pytest.fixture
def celery(session_factory, smtp_settings, clock):
    celery = create_celery("memory://", key_prefix="")
    celery.conf.broker_transport_options = {"polling_interval": 0.02}
    register_tasks(celery, session_factory, smtp_settings, clock.get_now)
    with start_worker(celery, pool="solo", perform_ping_check=False, shutdown_timeout=60):
        yield celery


@pytest.fixture
def mailer(celery):
    return CeleryMailer(celery)


def disconnect_redis(app):
    url = f"redis://127.0.0.1:{find_free_port()}/0"
    app.state.context = replace(
        app.state.context,
        mailer=CeleryMailer(create_celery(url, key_prefix="")),
        broadcaster=RedisBroadcaster(RedisSettings(redis_url=url)),
    )


def run_periodic_tasks(celery):
    for entry in celery.conf.beat_schedule.values():
        celery.tasks[entry["task"]].delay()


def test_sign_in_code_arrives_by_smtp(client, smtp_inbox):
    request_code(client, EMAIL, language="es")

    wait_until(lambda: smtp_inbox.messages)

    [message] = smtp_inbox.messages
    assert (message["From"], message["To"]) == ("Jobsite Timesheet <hours@example.com>", EMAIL)
    assert message["Subject"] == "Tu código para entrar a Jobsite Timesheet"
    assert verify_code(client, EMAIL, extract_code(message.get_content())).status_code == 200


def test_sign_in_email_is_retried_after_an_smtp_failure(client, smtp_inbox):
    smtp_inbox.failure_count = 1
    request_code(client, EMAIL)

    wait_until(lambda: smtp_inbox.messages)

    assert smtp_inbox.recipients == [EMAIL]


def test_retries_stop_when_the_email_expires(mailer, smtp_inbox):
    smtp_inbox.failure_count = 1000
    expired_flags = []

    @task_revoked.connect
    def record_revocation(expired, **_):
        expired_flags.append(expired)

    mailer.send_email(Email(EMAIL, "Subject", "Body"), expires_in=timedelta(seconds=1))
    wait_until(lambda: expired_flags)

    assert expired_flags == [True]


def test_decision_email_arrives_after_an_smtp_outage(member, reviewer, celery, clock, smtp_inbox):
    smtp_inbox.failure_count = 1
    assert reviewer.approve_submission(member.submit_week()).status_code == 200
    wait_until(lambda: smtp_inbox.failure_count == 0)

    clock.advance_time(minutes=2)
    run_periodic_tasks(celery)
    wait_until(lambda: smtp_inbox.messages)

    assert smtp_inbox.recipients == [member.email]


def test_decision_email_arrives_after_a_redis_outage(app, member, reviewer, celery, smtp_inbox):
    submission = member.submit_week()
    disconnect_redis(app)
    assert reviewer.approve_submission(submission).status_code == 200
    assert member.look_up_statuses(submission) == ["approved"]

    run_periodic_tasks(celery)
    wait_until(lambda: smtp_inbox.messages)

    assert smtp_inbox.messages[0]["Subject"] == "Hours approved: Jan 4, 2027 to Jan 10, 2027"


def test_code_request_reports_a_redis_outage(app, client):
    disconnect_redis(app)

    assert_error(request_code(client, EMAIL), 503, "service_unavailable")


def test_starttls_is_never_downgraded_to_plain_text(smtp_settings):
    settings = smtp_settings.model_copy(update={"smtp_security": "starttls"})

    with pytest.raises(DeliveryError, match="STARTTLS"):
        deliver_email(settings, Email(EMAIL, "Subject", "Body"))


def test_unreachable_smtp_server_is_a_delivery_error(smtp_settings):
    settings = smtp_settings.model_copy(update={"smtp_port": find_free_port()})

    with pytest.raises(DeliveryError):
        deliver_email(settings, Email(EMAIL, "Subject", "Body"))


@pytest.mark.parametrize("recipient", ["josé@example.com", "o'brien+crew@example.com"])
def test_envelope_has_the_exact_recipient(smtp_settings, smtp_inbox, recipient):
    deliver_email(smtp_settings, Email(recipient, "Subject", "Bcc: other@example.com\n.\nQUIT"))

    assert smtp_inbox.recipients == [recipient]
