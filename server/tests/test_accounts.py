import pytest

from app.models import (
    Account,
    AuthSession,
    OutboxEmail,
    SignInCode,
    Submission,
    SubmissionDay,
    SubmissionTombstone,
)
from tests.builders import User
from tests.helpers import assert_error, count_rows, request_code, sign_in


def update_account(user, **fields):
    return user.request("PATCH", "/me", json=fields)


def test_member_gets_the_organization_without_its_join_code(member, organization):
    assert member.get("/me").json() == {
        "userId": member.id,
        "email": member.email,
        "displayName": "Alex Rivera",
        "language": "en",
        "orgId": str(organization.id),
        "orgName": "Northside Builders",
        "role": "member",
        "planStatus": "active",
        "logoVersion": None,
        "joinCode": None,
    }


def test_reviewer_gets_the_join_code(reviewer, organization):
    assert reviewer.get("/me").json()["joinCode"] == organization.formatted_join_code


@pytest.mark.parametrize(
    ("name", "expected"),
    [
        ("  José \u00a0 Núñez\r\n", "José Núñez"),
        ("👷" * 60, "👷" * 60),
        ("O'Brien; <b>100%</b>", "O'Brien; <b>100%</b>"),
    ],
)
def test_display_name_is_stored_with_whitespace_collapsed(member, name, expected):
    update_account(member, displayName=name)

    assert member.get("/me").json()["displayName"] == expected


@pytest.mark.parametrize("name", ["", "   ", "x" * 61, "a\x00b"])
def test_invalid_display_name_is_refused(member, name):
    assert_error(update_account(member, displayName=name), 422, "invalid_request")


def test_update_keeps_omitted_fields(member):
    account = update_account(member, language="es").json()

    assert (account["displayName"], account["language"]) == ("Alex Rivera", "es")


def test_deletion_revokes_every_token(client, mailer, member):
    other_device = User(client, sign_in(client, mailer, member.email)["token"])

    assert member.delete("/me").status_code == 204
    assert_error(member.get("/me"), 401, "unauthenticated")
    assert_error(other_device.get("/me"), 401, "unauthenticated")


def test_deletion_removes_every_row_of_the_account(
    client, mailer, reviewer, session_factory, monkeypatch
):
    monkeypatch.setattr(mailer, "flush_outbox", lambda: None)
    reviewer.approve_submission(reviewer.submit_week(0))
    reviewer.withdraw_submission(reviewer.submit_week(1))
    reviewer.submit_week(2)
    request_code(client, reviewer.email)
    models = [
        Account,
        AuthSession,
        OutboxEmail,
        SignInCode,
        Submission,
        SubmissionDay,
        SubmissionTombstone,
    ]
    assert all(count_rows(session_factory, model) for model in models)

    reviewer.delete("/me")

    assert [model for model in models if count_rows(session_factory, model)] == []


def test_deleting_a_reviewer_keeps_their_decisions(member, reviewer):
    submission = member.submit_week()
    reviewer.approve_submission(submission)

    assert reviewer.delete("/me").status_code == 204
    assert member.look_up_statuses(submission) == ["approved"]


def test_sign_in_after_deletion_creates_an_empty_account(client, mailer, member):
    member.delete("/me")

    account = sign_in(client, mailer, member.email)["account"]

    assert account["userId"] != member.id
    assert account["orgId"] is None
