from contextlib import contextmanager

import pytest

from app.accounts.models import Role
from app.notifications import router
from app.notifications.broadcaster import MAX_QUEUED_EVENTS, Event, Subscription
from app.notifications.schemas import AccountChangedMessage
from tests.builders import build_submission
from tests.helpers import disconnect_database


@contextmanager
def connect_websocket(user):
    with user.client.websocket_connect("/ws") as websocket:
        websocket.send_json({"type": "authenticate", "token": user.token})
        assert websocket.receive_json() == {"type": "ready"}
        yield websocket


def assert_closed(websocket, expected_code):
    frame = websocket.receive()
    assert frame.get("code") == expected_code, frame


def assert_no_message(user, websocket):
    """Events arrive in order, so a marker event that arrives first proves that none preceded."""
    marker = user.submit_week(100)
    user.withdraw_submission(marker)
    assert websocket.receive_json()["submissionId"] == marker["id"]


def test_reviewer_receives_a_new_submission(member, reviewer):
    with connect_websocket(reviewer) as websocket:
        submission = member.submit_week()

        assert websocket.receive_json() == {
            "type": "submissionCreated",
            "submissionId": submission["id"],
            "userId": member.id,
        }


def test_member_and_reviewer_receive_a_decision(member, reviewer):
    submission = member.submit_week()
    expected = {
        "type": "submissionDecided",
        "submissionId": submission["id"],
        "userId": member.id,
        "status": "rejected",
        "periodStart": "2027-01-04",
        "periodEnd": "2027-01-10",
    }
    with connect_websocket(member) as member_socket, connect_websocket(reviewer) as reviewer_socket:
        reviewer.reject_submission(submission)

        assert member_socket.receive_json() == reviewer_socket.receive_json() == expected


@pytest.mark.parametrize(
    ("method", "path"), [("DELETE", "/submissions/{id}"), ("POST", "/org/leave"), ("DELETE", "/me")]
)
def test_reviewer_receives_the_removal_of_a_submission(member, reviewer, method, path):
    submission = member.submit_week()
    with connect_websocket(reviewer) as websocket:
        member.request(method, path.format_map(submission))

        assert websocket.receive_json()["type"] == "submissionWithdrawn"


def test_replay_publishes_no_event(member, reviewer):
    body = build_submission()
    member.post("/submissions", body)
    with connect_websocket(reviewer) as websocket:
        member.post("/submissions", body)

        assert_no_message(reviewer, websocket)


def test_self_review_is_delivered_once(reviewer):
    submission = reviewer.submit_week()
    with connect_websocket(reviewer) as websocket:
        reviewer.approve_submission(submission)

        assert websocket.receive_json()["type"] == "submissionDecided"
        assert_no_message(reviewer, websocket)


@pytest.mark.parametrize(
    ("fixture_name", "role"), [("organization", Role.MEMBER), ("other_organization", Role.REVIEWER)]
)
def test_unrelated_account_receives_no_event(
    request, builder, member, reviewer, fixture_name, role
):
    user = builder.create_user(request.getfixturevalue(fixture_name), role)
    with connect_websocket(user) as websocket:
        reviewer.approve_submission(member.submit_week())

        assert_no_message(user, websocket)


def test_revoked_reviewer_receives_an_account_change_instead_of_events(builder, member, reviewer):
    with connect_websocket(reviewer) as websocket:
        builder.set_role(reviewer, Role.MEMBER)
        member.submit_week()

        assert websocket.receive_json() == {"type": "accountChanged"}
        assert_no_message(reviewer, websocket)


def test_granted_role_applies_to_an_open_socket(builder, member, reviewer, monkeypatch):
    monkeypatch.setattr(router, "REAUTHENTICATION_INTERVAL_SECONDS", 0.02)
    with connect_websocket(member) as websocket:
        builder.set_role(member, Role.REVIEWER)
        assert websocket.receive_json() == {"type": "accountChanged"}

        reviewer.submit_week()
        assert websocket.receive_json()["type"] == "submissionCreated"


def test_joining_sends_an_account_change(builder, organization):
    user = builder.create_user()
    with connect_websocket(user) as websocket:
        user.join_organization(organization.join_code)

        assert websocket.receive_json() == {"type": "accountChanged"}


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/sign-out"), ("DELETE", "/me")])
def test_revoking_the_token_closes_the_socket(member, method, path):
    with connect_websocket(member) as websocket:
        member.request(method, path)

        assert_closed(websocket, 4401)


def test_invalid_token_closes_the_socket(client):
    with client.websocket_connect("/ws") as websocket:
        websocket.send_json({"type": "authenticate", "token": "not.a.tokén"})

        assert_closed(websocket, 4401)


@pytest.mark.parametrize("frame", [{"text": "{"}, {"text": '{"type": "x"}'}, {"bytes": b"\xff"}])
def test_malformed_first_message_closes_the_socket(client, frame):
    with client.websocket_connect("/ws") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert_closed(websocket, 4400)


def test_token_in_the_url_does_not_authenticate(client, member, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0.02)
    with client.websocket_connect(f"/ws?token={member.token}") as websocket:
        assert_closed(websocket, 4408)


def test_database_outage_closes_with_a_retryable_code(app, client, member):
    disconnect_database(app)
    with client.websocket_connect("/ws") as websocket:
        websocket.send_json({"type": "authenticate", "token": member.token})

        assert_closed(websocket, 1013)


def test_queue_overflow_is_replaced_by_a_ready_message():
    subscription = Subscription()

    for _ in range(MAX_QUEUED_EVENTS + 1):
        subscription.enqueue_event(Event(topics=set(), message=AccountChangedMessage()))

    assert subscription.events.get_nowait().message.type == "ready"
    assert subscription.events.empty()
