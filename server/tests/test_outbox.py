import pytest

from app.models import OutboxEmail
from app.notifications import outbox
from app.notifications.mailer import DeliveryError
from tests.helpers import count_rows, run_concurrently


@pytest.fixture(autouse=True)
def disable_flush(mailer, monkeypatch):
    monkeypatch.setattr(mailer, "flush_outbox", lambda: None)


@pytest.fixture
def deliver_outbox(session_factory, clock):
    """Run one delivery pass, failing each email with `error` if given, and return the attempts."""

    def run_delivery(error=None):
        attempts = []

        def deliver_email(email):
            attempts.append(email)
            if error:
                raise error

        outbox.deliver_due_emails(session_factory, deliver_email, clock.get_now)
        return attempts

    return run_delivery


def test_rejection_email_contains_the_comment_verbatim(member, reviewer, deliver_outbox):
    reviewer.reject_submission(member.submit_week(), "Fix {hours} <b>today</b>")

    [email] = deliver_outbox()

    assert email.recipient == member.email
    assert email.subject == "Hours rejected: Jan 4, 2027 to Jan 10, 2027"
    assert "Fix {hours} <b>today</b>" in email.body


def test_decision_email_uses_the_language_of_the_member(member, reviewer, deliver_outbox):
    member.request("PATCH", "/me", json={"language": "es"})
    reviewer.approve_submission(member.submit_week())

    [email] = deliver_outbox()

    assert (
        email.body == "Northside Builders aprobó tus 15:45 horas del 4 ene 2027 al 10 ene 2027.\n"
    )


def test_refused_decision_enqueues_no_email(member, reviewer, deliver_outbox):
    submission = member.submit_week()
    reviewer.approve_submission(submission)
    reviewer.reject_submission(submission)

    assert len(deliver_outbox()) == 1


def test_delivered_email_is_deleted(member, reviewer, deliver_outbox, session_factory):
    reviewer.approve_submission(member.submit_week())

    deliver_outbox()

    assert count_rows(session_factory, OutboxEmail) == 0


def test_failed_delivery_is_retried_with_backoff(member, reviewer, clock, deliver_outbox):
    reviewer.approve_submission(member.submit_week())
    attempt_minutes = []

    for minute in range(16):
        if deliver_outbox(DeliveryError):
            attempt_minutes.append(minute)
        clock.advance_time(minutes=1)

    assert attempt_minutes == [0, 2, 6, 14]


def test_email_is_retried_after_a_worker_crash(member, reviewer, clock, deliver_outbox):
    reviewer.approve_submission(member.submit_week())
    with pytest.raises(SystemExit):
        deliver_outbox(SystemExit)
    clock.advance_time(minutes=2)

    assert len(deliver_outbox()) == 1


def test_email_is_discarded_after_its_last_attempt(
    member, reviewer, clock, deliver_outbox, monkeypatch
):
    monkeypatch.setattr(outbox, "MAX_DELIVERY_ATTEMPTS", 3)
    reviewer.approve_submission(member.submit_week())
    attempt_count = 0

    for _ in range(5):
        attempt_count += len(deliver_outbox(DeliveryError))
        clock.advance_time(hours=1)

    assert attempt_count == 3


def test_concurrent_workers_deliver_each_email_once(member, reviewer, deliver_outbox):
    for week_index in range(10):
        reviewer.approve_submission(member.submit_week(week_index))

    batches = run_concurrently(*[deliver_outbox] * 4)

    subjects = [email.subject for batch in batches for email in batch]
    assert len(subjects) == len(set(subjects)) == 10
