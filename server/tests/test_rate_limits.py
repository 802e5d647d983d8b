from dataclasses import replace
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from app.main import create_app
from app.rate_limits.policy import RateLimits
from tests.builders import build_image, build_submission
from tests.helpers import (
    assert_error,
    get_sorted_statuses,
    request_code,
    run_concurrently,
    sign_in,
    verify_code,
)

EMAIL = "alex@example.com"


def limit_to_one_request(app, limit_name):
    limit = getattr(RateLimits(), limit_name)._replace(max_count=1)
    app.state.context = replace(app.state.context, rate_limits=RateLimits(**{limit_name: limit}))


def request_code_from(app, peer_address, forwarded_for=None):
    headers = {"X-Forwarded-For": forwarded_for} if forwarded_for else {}
    client = TestClient(app, client=(peer_address, 50000), headers=headers)
    return request_code(client, f"{uuid4().hex}@example.com").status_code


def test_sixth_code_request_for_an_email_gets_retry_after(client, clock):
    for _ in range(5):
        assert request_code(client, EMAIL).status_code == 204
    clock.advance_time(minutes=5)

    response = request_code(client, EMAIL)

    assert_error(response, 429, "rate_limited")
    assert response.headers["Retry-After"] == "600"


def test_email_gets_twenty_codes_a_day_across_windows(client, clock):
    for _ in range(20):
        assert request_code(client, EMAIL).status_code == 204
        clock.advance_time(minutes=3)

    assert_error(request_code(client, EMAIL), 429, "rate_limited")


def test_limit_holds_for_concurrent_requests(client):
    responses = run_concurrently(*[lambda: request_code(client, EMAIL)] * 12)

    assert get_sorted_statuses(responses) == [204] * 5 + [429] * 7


def test_sign_in_resets_the_email_limit(client, mailer):
    for _ in range(5):
        sign_in(client, mailer, EMAIL)

    assert request_code(client, EMAIL).status_code == 204


def test_thirty_members_can_request_codes_from_one_address(client):
    responses = [request_code(client, f"member{index}@example.com") for index in range(30)]

    assert get_sorted_statuses(responses) == [204] * 30


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("192.0.2.1", "192.0.2.1", 429),
        ("192.0.2.1", "192.0.2.2", 204),
        ("192.0.2.1", "::ffff:192.0.2.1", 429),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 204),
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 204),
    ],
)
def test_code_requests_are_limited_per_address(app, first_address, second_address, expected_status):
    limit_to_one_request(app, "codes_per_address")
    request_code_from(app, first_address)

    assert request_code_from(app, second_address) == expected_status


def test_forwarded_header_is_ignored_without_a_trusted_proxy(app):
    limit_to_one_request(app, "codes_per_address")
    request_code_from(app, "127.0.0.1", "192.0.2.1")

    assert request_code_from(app, "127.0.0.1", "192.0.2.2") == 429


def test_trusted_proxy_supplies_the_last_forwarded_address(context):
    app = create_app(context, trusted_proxies=["198.51.100.0/24"])
    limit_to_one_request(app, "codes_per_address")
    request_code_from(app, "198.51.100.7", "192.0.2.1")

    assert request_code_from(app, "198.51.100.7", "192.0.2.2") == 204
    assert request_code_from(app, "198.51.100.7", "192.0.2.3, 192.0.2.1") == 429


def test_verifications_are_limited_per_address(app, client):
    limit_to_one_request(app, "sign_ins_per_address")
    verify_code(client, "other@example.com", "000000")

    assert_error(verify_code(client, EMAIL, "000000"), 429, "rate_limited")


def test_eleventh_join_attempt_is_refused_even_with_a_valid_code(builder, organization):
    user = builder.create_user()
    for _ in range(10):
        assert user.join_organization("0000-0000").status_code == 404

    assert_error(user.join_organization(organization.join_code), 429, "rate_limited")


def test_join_attempts_are_limited_per_address(app, builder):
    limit_to_one_request(app, "joins_per_address")
    builder.create_user().join_organization("0000-0000")

    assert_error(builder.create_user().join_organization("0000-0000"), 429, "rate_limited")


def test_withdrawals_are_limited_per_account(app, member):
    limit_to_one_request(app, "withdrawals_per_account")
    member.withdraw_submission(build_submission())

    assert_error(member.withdraw_submission(build_submission()), 429, "rate_limited")


def test_logo_uploads_are_limited_per_account(app, reviewer):
    limit_to_one_request(app, "logos_per_account")
    reviewer.upload_logo(build_image())

    assert_error(reviewer.upload_logo(build_image()), 429, "rate_limited")
