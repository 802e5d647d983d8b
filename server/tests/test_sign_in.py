import pytest
from jose import jwt
from sqlalchemy import select

from app.auth.service import CODE_HASHER
from app.maintenance import delete_expired_rows
from app.models import AuthSession, RateLimitCounter, SignInCode
from tests.builders import User
from tests.helpers import (
    assert_error,
    count_rows,
    get_sorted_statuses,
    obtain_code,
    request_code,
    run_concurrently,
    sign_in,
    verify_code,
)

EMAIL = "alex@example.com"


@pytest.fixture
def code(client, mailer):
    return obtain_code(client, mailer, EMAIL)


@pytest.fixture
def wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def test_first_sign_in_creates_an_account_without_an_organization(client, code):
    session = verify_code(client, EMAIL, code).json()

    account = User(client, session["token"]).get("/me").json()
    assert account == session["account"]
    assert (account["email"], account["displayName"], account["orgId"]) == (EMAIL, "", None)


def test_email_case_and_whitespace_select_the_same_account(client, mailer):
    first = sign_in(client, mailer, EMAIL)
    second = sign_in(client, mailer, " Alex@Example.COM ")

    assert second["account"] == first["account"]


def test_emails_that_differ_by_an_accent_are_separate_accounts(client, mailer):
    plain = sign_in(client, mailer, "jose@example.com")
    accented = sign_in(client, mailer, "josé@example.com")

    assert plain["account"]["userId"] != accented["account"]["userId"]


def test_code_is_refused_for_an_email_that_differs_by_an_accent(client, mailer):
    code = obtain_code(client, mailer, "josé@example.com")

    assert_error(verify_code(client, "jose@example.com", code), 400, "code_expired")


@pytest.mark.parametrize(
    "email",
    [
        "alex",
        "alex@example",
        "alex@example.com, kim@example.com",
        "=?utf-8?q?a=0d=0abcc=3a_kim?=@example.com",
        pytest.param("a" * 250 + "@example.com", id="too long"),
    ],
)
def test_invalid_email_is_refused(client, email):
    assert_error(request_code(client, email), 422, "invalid_request")


def test_code_request_response_is_identical_for_known_and_unknown_emails(client, member):
    known, unknown = (request_code(client, email) for email in (member.email, EMAIL))

    assert known.status_code == unknown.status_code == 204
    assert (known.content, known.headers) == (unknown.content, unknown.headers)


def test_stored_hash_cannot_be_verified_without_the_server_secret(session_factory, code):
    with session_factory() as session:
        code_hash = session.scalars(select(SignInCode.code_hash)).one()

    assert CODE_HASHER.identify(code_hash) == "pbkdf2_sha256"
    assert not CODE_HASHER.verify(code, code_hash)


def test_code_is_accepted_with_separators(client, code):
    assert verify_code(client, EMAIL, f" {code[:3]} - {code[3:]}\n").status_code == 200


def test_code_is_single_use(client, code):
    verify_code(client, EMAIL, code)

    assert_error(verify_code(client, EMAIL, code), 400, "code_expired")


def test_concurrent_verifications_create_one_session(client, code, session_factory):
    responses = run_concurrently(*[lambda: verify_code(client, EMAIL, code)] * 8)

    assert get_sorted_statuses(responses) == [200] + [400] * 7
    assert count_rows(session_factory, AuthSession) == 1


@pytest.mark.parametrize(("seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_expires_after_ten_minutes(client, clock, code, seconds, expected_status):
    clock.advance_time(seconds=seconds)

    assert verify_code(client, EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(client, code, wrong_code, failure_count, expected_status):
    for _ in range(failure_count):
        assert_error(verify_code(client, EMAIL, wrong_code), 400, "invalid_code")

    assert verify_code(client, EMAIL, code).status_code == expected_status


def test_concurrent_guesses_get_five_attempts(client, wrong_code):
    responses = run_concurrently(*[lambda: verify_code(client, EMAIL, wrong_code)] * 12)

    error_codes = sorted(response.json()["code"] for response in responses)
    assert error_codes == ["code_expired"] * 7 + ["invalid_code"] * 5


def test_new_code_replaces_the_previous_code(client, monkeypatch):
    codes = iter(["000111", "000222"])
    monkeypatch.setattr("app.auth.service.generate_code", lambda *_: next(codes))
    request_code(client, EMAIL)
    request_code(client, EMAIL)

    assert_error(verify_code(client, EMAIL, "000111"), 400, "invalid_code")
    assert verify_code(client, EMAIL, "000222").status_code == 200


def test_sign_in_email_uses_the_requested_language(client, mailer):
    request_code(client, EMAIL, language="es")

    assert mailer.last_emails[EMAIL].subject == "Tu código para entrar a Jobsite Timesheet"


def test_sign_in_stores_the_language(client, mailer):
    assert sign_in(client, mailer, EMAIL, language="es")["account"]["language"] == "es"


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (90, 401)])
def test_token_expires_after_ninety_days(client, mailer, clock, days, expected_status):
    user = User(client, sign_in(client, mailer, EMAIL)["token"])
    clock.advance_time(days=days)

    assert user.get("/me").status_code == expected_status


def test_sign_out_revokes_only_its_own_token(client, mailer, member):
    other_device = User(client, sign_in(client, mailer, member.email)["token"])

    assert member.post("/auth/sign-out").status_code == 204
    assert_error(member.get("/me"), 401, "unauthenticated")
    assert other_device.get("/me").status_code == 200


def test_token_signed_with_another_secret_is_refused(client, member):
    token = jwt.encode(jwt.get_unverified_claims(member.token), "another-secret")

    assert_error(User(client, token).get("/me"), 401, "unauthenticated")


@pytest.mark.parametrize("model", [AuthSession, RateLimitCounter, SignInCode])
def test_purge_deletes_rows_only_after_they_expire(session_factory, clock, member, code, model):
    delete_expired_rows(session_factory, clock.now)
    assert count_rows(session_factory, model) > 0

    clock.advance_time(days=91)
    delete_expired_rows(session_factory, clock.now)
    assert count_rows(session_factory, model) == 0
