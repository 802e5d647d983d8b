from datetime import timedelta
from uuid import uuid4

import pytest

from app.models import Submission, SubmissionDay
from tests.builders import FIRST_MONDAY, build_days, build_submission
from tests.helpers import assert_error, count_rows, get_ids

INVALID_FIELDS = {
    "duplicate dates": {"days": [{"date": "2027-01-04", "minutes": 60}] * 2, "totalMinutes": 120},
    "day before the period": build_days({"2027-01-05": 60, "2027-01-03": 60}),
    "day after the period": build_days({"2027-01-11": 60, "2027-01-05": 60}),
    "day above 2880 minutes": build_days({"2027-01-04": 2881}),
    "negative minutes": build_days({"2027-01-04": 60, "2027-01-05": -1}),
    "fractional minutes": build_days({"2027-01-04": 60.5}),
    "no days": build_days({}),
    "wrong total": {"totalMinutes": 944},
    "end before start": {"periodEnd": "2027-01-03"},
    "367-day period": {"periodEnd": "2028-01-05"},
    "nonexistent date": {"periodEnd": "2027-02-29"},
    "last representable date": {
        "periodStart": "9999-12-31",
        "periodEnd": "9999-12-31",
        **build_days({"9999-12-31": 60}),
    },
}


def build_period(start, end):
    return build_submission(periodStart=start, periodEnd=end, **build_days({start: 60}))


class TestCreate:
    def test_stores_the_body_as_pending(self, member):
        body = build_submission()

        created = member.post("/submissions", body).json()

        assert created == member.get(f"/submissions/{body['id']}").json()
        assert {key: created[key] for key in body} == body
        assert (created["status"], created["isAdditional"]) == ("pending", False)

    def test_keeps_only_day_totals(self, member):
        day = {"date": "2027-01-04", "minutes": 945}

        created = member.submit_week(
            days=[{**day, "site": "Maple"}], note="Tile", status="approved"
        )

        assert (created["days"], created["status"]) == ([day], "pending")
        assert "note" not in created

    @pytest.mark.parametrize("fields", INVALID_FIELDS.values(), ids=INVALID_FIELDS.keys())
    def test_refuses_an_invalid_body(self, member, fields):
        response = member.post("/submissions", build_submission(**fields))

        assert_error(response, 422, "invalid_request")

    def test_round_trips_the_largest_valid_body(self, member):
        dates = [str(FIRST_MONDAY + timedelta(days=offset)) for offset in range(366)]
        fields = build_days(dict.fromkeys(dates, 2880))

        member.submit_week(periodEnd=dates[-1], **fields)

        assert member.list_items("/submissions")[0]["days"] == fields["days"]

    def test_requires_a_membership(self, builder):
        response = builder.create_user().post("/submissions", build_submission())

        assert_error(response, 403, "membership_required")


class TestReplay:
    def test_same_body_returns_the_stored_submission(self, member, clock, session_factory):
        body = build_submission()
        created = member.post("/submissions", body).json()
        clock.advance_time(hours=1)

        response = member.post("/submissions", {**body, "days": body["days"][::-1]})

        assert (response.status_code, response.json()) == (200, created)
        assert count_rows(session_factory, Submission) == 1

    def test_returns_the_current_status(self, member, reviewer):
        body = build_submission()
        member.post("/submissions", body)
        reviewer.reject_submission(body)

        assert member.post("/submissions", body).json()["status"] == "rejected"

    @pytest.mark.parametrize(
        "changes",
        [
            {"periodStart": "2027-01-03"},
            {"periodEnd": "2027-01-11"},
            {"orgId": str(uuid4())},
            build_days({"2027-01-04": 465, "2027-01-05": 480}),
        ],
    )
    def test_different_body_is_a_conflict(self, member, changes):
        body = build_submission()
        member.post("/submissions", body)

        assert_error(member.post("/submissions", body | changes), 409, "submission_id_conflict")

    def test_different_account_is_a_conflict(self, member, reviewer):
        body = build_submission()
        member.post("/submissions", body)

        assert_error(reviewer.post("/submissions", body), 409, "submission_id_conflict")


class TestOverlap:
    @pytest.mark.parametrize(
        ("start", "end"),
        [
            ("2027-01-04", "2027-01-10"),
            ("2026-12-29", "2027-01-04"),
            ("2027-01-10", "2027-01-16"),
            ("2027-01-06", "2027-01-06"),
            ("2027-01-01", "2027-01-31"),
        ],
    )
    def test_overlap_with_a_pending_period_is_a_conflict(self, member, start, end):
        member.submit_week()

        assert_error(member.post("/submissions", build_period(start, end)), 409, "period_overlap")

    def test_first_day_of_the_longest_period_is_an_overlap(self, member):
        member.post("/submissions", build_period("2027-01-10", "2028-01-10"))

        assert_error(member.post("/submissions", build_submission()), 409, "period_overlap")

    @pytest.mark.parametrize("week_index", [-1, 1])
    def test_adjacent_period_is_accepted(self, member, week_index):
        member.submit_week()

        assert member.post("/submissions", build_submission(week_index)).status_code == 201

    def test_another_member_can_submit_the_same_period(self, member, reviewer):
        member.submit_week()

        assert reviewer.post("/submissions", build_submission()).status_code == 201

    def test_overlap_with_an_approved_period_is_additional(self, member, reviewer):
        reviewer.approve_submission(member.submit_week(0))
        member.submit_week(0)
        member.submit_week(1)

        queue = reviewer.list_items("/review/queue")

        assert [item["isAdditional"] for item in queue] == [True, False]

    def test_resubmission_after_rejection_is_not_additional(self, member, reviewer):
        reviewer.reject_submission(member.submit_week())

        assert member.submit_week()["isAdditional"] is False


class TestWithdraw:
    def test_deletes_the_hours(self, member, reviewer, session_factory):
        assert member.withdraw_submission(member.submit_week()).status_code == 204
        assert reviewer.list_items("/review/queue") == []
        assert count_rows(session_factory, SubmissionDay) == 0

    def test_allows_a_new_submission_for_the_period(self, member):
        member.withdraw_submission(member.submit_week())

        assert member.post("/submissions", build_submission()).status_code == 201

    def test_is_idempotent(self, member):
        submission = member.submit_week()
        member.withdraw_submission(submission)

        assert member.withdraw_submission(submission).status_code == 204

    def test_delayed_retry_is_refused(self, member):
        body = build_submission()
        member.post("/submissions", body)
        member.withdraw_submission(body)

        assert_error(member.post("/submissions", body), 409, "submission_withdrawn")

    def test_first_request_arriving_after_the_withdrawal_is_refused(self, member):
        body = build_submission()
        member.withdraw_submission(body)

        assert_error(member.post("/submissions", body), 409, "submission_withdrawn")

    def test_decided_submission_is_a_conflict(self, member, reviewer):
        submission = member.submit_week()
        reviewer.approve_submission(submission)

        assert_error(member.withdraw_submission(submission), 409, "already_decided")


class TestRead:
    @pytest.mark.parametrize("limit", [1, 2, 4, 5])
    def test_list_pages_by_latest_period_then_latest_submission(self, member, reviewer, limit):
        rejected = member.submit_week(1)
        reviewer.reject_submission(rejected)
        latest, earliest, resubmitted = (member.submit_week(index) for index in (2, 0, 1))

        items = member.list_items("/submissions", limit=limit)

        assert get_ids(items) == get_ids([latest, resubmitted, rejected, earliest])

    def test_cursor_is_valid_after_its_row_is_deleted(self, member):
        earlier, later = member.submit_week(0), member.submit_week(1)
        cursor = member.get("/submissions", limit=1).json()["nextCursor"]
        member.withdraw_submission(later)

        assert member.list_items("/submissions", cursor=cursor) == [earlier]

    def test_lookup_returns_each_status_in_request_order(self, member, reviewer):
        pending, approved, rejected, withdrawn = map(member.submit_week, range(4))
        reviewer.approve_submission(approved)
        reviewer.reject_submission(rejected)
        member.withdraw_submission(withdrawn)

        statuses = member.look_up_statuses(
            withdrawn, build_submission(), rejected, approved, pending
        )

        assert statuses == ["withdrawn", "unknown", "rejected", "approved", "pending"]
