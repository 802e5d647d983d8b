"""Races between real threads and connections. Each runs several rounds to vary the order."""

from functools import partial

import pytest

from app.accounts.models import Role
from app.models import Submission, SubmissionDay
from tests.builders import build_submission
from tests.helpers import count_rows, get_sorted_statuses, run_concurrently

pytestmark = pytest.mark.usefixtures("round_index")


@pytest.fixture(params=range(4))
def round_index(request):
    return request.param


def create_submit_call(user, body):
    return partial(user.post, "/submissions", body)


def test_concurrent_retries_store_one_submission(member, session_factory):
    responses = run_concurrently(*[create_submit_call(member, build_submission())] * 6)

    assert get_sorted_statuses(responses) == [200] * 5 + [201]
    assert count_rows(session_factory, SubmissionDay) == 2


def test_concurrent_overlapping_periods_store_one_submission(member):
    calls = [create_submit_call(member, build_submission()) for _ in range(6)]

    assert get_sorted_statuses(run_concurrently(*calls)) == [201] + [409] * 5


def test_concurrent_accounts_cannot_share_an_id(builder, organization):
    body = build_submission()
    calls = [create_submit_call(builder.create_user(organization), body) for _ in range(4)]

    assert get_sorted_statuses(run_concurrently(*calls)) == [201] + [409] * 3


def test_one_of_two_concurrent_decisions_succeeds(builder, organization, member, reviewer):
    other_reviewer = builder.create_user(organization, Role.REVIEWER)
    submission = member.submit_week()

    approval, rejection = run_concurrently(
        partial(reviewer.approve_submission, submission),
        partial(other_reviewer.reject_submission, submission),
    )

    assert get_sorted_statuses([approval, rejection]) == [200, 409]
    expected_status = "approved" if approval.is_success else "rejected"
    assert member.look_up_statuses(submission) == [expected_status]


def test_decision_and_withdrawal_exclude_each_other(member, reviewer):
    submission = member.submit_week()

    approval, withdrawal = run_concurrently(
        partial(reviewer.approve_submission, submission),
        partial(member.withdraw_submission, submission),
    )

    outcome = (approval.status_code, withdrawal.status_code, *member.look_up_statuses(submission))
    assert outcome in [(200, 409, "approved"), (404, 204, "withdrawn")]


def test_leaving_never_removes_an_acknowledged_approval(member, reviewer):
    submission = member.submit_week()

    approval, _ = run_concurrently(
        partial(reviewer.approve_submission, submission), partial(member.post, "/org/leave")
    )

    outcome = (approval.status_code, *member.look_up_statuses(submission))
    assert outcome in [(200, "approved"), (404, "removed")]


def test_mutual_reviews_do_not_deadlock(builder, organization, reviewer):
    other_reviewer = builder.create_user(organization, Role.REVIEWER)

    responses = run_concurrently(
        partial(reviewer.approve_submission, other_reviewer.submit_week()),
        partial(other_reviewer.approve_submission, reviewer.submit_week()),
    )

    assert get_sorted_statuses(responses) == [200, 200]


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/submissions/{id}"), ("POST", "/org/leave"), ("DELETE", "/me")]
)
def test_no_submission_remains_after_a_concurrent_removal(member, session_factory, method, path):
    body = build_submission()

    creation, removal = run_concurrently(
        create_submit_call(member, body), partial(member.request, method, path.format_map(body))
    )

    assert creation.status_code < 500
    assert removal.is_success
    assert count_rows(session_factory, Submission) == 0


def test_concurrent_joins_create_one_membership(builder, organization, other_organization):
    user = builder.create_user()

    responses = run_concurrently(
        partial(user.join_organization, organization.join_code),
        partial(user.join_organization, other_organization.join_code),
    )

    assert get_sorted_statuses(responses) == [200, 409]
