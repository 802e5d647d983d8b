from uuid import UUID

import pytest

from app.accounts.models import Role
from app.auth.tokens import authenticate_token
from app.errors import ApiError
from app.reviews.service import lock_submission
from tests.builders import build_days
from tests.helpers import assert_error, get_ids


def list_approved_hours(reviewer, start="2027-01-04", end="2027-01-10", **params):
    return reviewer.list_items("/review/approved-hours", start=start, end=end, **params)


def list_approved_days(reviewer, submission):
    return reviewer.get(f"/review/{submission['id']}").json()["approvedDays"]


class TestQueue:
    def test_empty_queue_has_zero_totals(self, reviewer):
        totals = reviewer.get("/review/queue").json()["totals"]

        assert totals == {"pendingCount": 0, "memberCount": 0, "totalMinutes": 0}

    @pytest.mark.parametrize("limit", [1, 3, 25])
    def test_pages_by_member_name_then_period(self, builder, organization, reviewer, limit):
        for name in ("Zoe", "Álvaro", "ben"):
            user = builder.create_user(organization, name=name)
            user.submit_week(1)
            user.submit_week(0)

        items = reviewer.list_items("/review/queue", limit=limit)

        assert [(item["memberName"], item["periodStart"]) for item in items] == [
            (name, start)
            for name in ("Álvaro", "ben", "Zoe")
            for start in ("2027-01-04", "2027-01-11")
        ]

    def test_pages_through_members_with_equal_names(self, builder, organization, reviewer):
        submissions = [
            builder.create_user(organization, name="Kim").submit_week() for _ in range(4)
        ]

        items = reviewer.list_items("/review/queue", limit=1)

        assert sorted(get_ids(items)) == sorted(get_ids(submissions))

    def test_totals_cover_pending_submissions_on_every_page(self, member, reviewer):
        reviewer.approve_submission(member.submit_week(0))
        member.submit_week(1)
        member.submit_week(2)
        reviewer.submit_week(0)

        totals = reviewer.get("/review/queue", limit=1).json()["totals"]

        assert totals == {"pendingCount": 3, "memberCount": 2, "totalMinutes": 3 * 945}

    def test_member_name_falls_back_to_the_email(self, builder, organization, reviewer):
        user = builder.create_user(organization)
        user.submit_week()

        assert reviewer.list_items("/review/queue")[0]["memberName"] == user.email


class TestDecision:
    def test_approval_moves_the_submission_to_the_history(self, member, reviewer):
        decided = reviewer.approve_submission(member.submit_week()).json()

        assert (decided["status"], decided["canDecide"]) == ("approved", False)
        assert decided["reviewerName"] == "Sam Carter"
        assert reviewer.list_items("/review/queue") == []
        assert reviewer.list_items("/review/history") == [decided]

    def test_member_sees_the_rejection_and_its_comment(self, member, reviewer):
        reviewer.reject_submission(member.submit_week(), " Tuesday ended at noon.\nFix it 🙏 ")

        [item] = member.list_items("/submissions")

        assert item["status"] == "rejected"
        assert item["comment"] == "Tuesday ended at noon.\nFix it 🙏"

    @pytest.mark.parametrize("comment", [None, "", " \n", pytest.param("x" * 1001, id="too long")])
    def test_rejection_requires_a_valid_comment(self, member, reviewer, comment):
        response = reviewer.reject_submission(member.submit_week(), comment)

        assert_error(response, 422, "invalid_request")

    def test_second_decision_is_a_conflict(self, member, reviewer):
        submission = member.submit_week()
        reviewer.approve_submission(submission)

        assert_error(reviewer.reject_submission(submission), 409, "already_decided")
        assert member.look_up_statuses(submission) == ["approved"]

    def test_role_revoked_after_authentication_is_forbidden(
        self, builder, context, member, reviewer
    ):
        submission_id = UUID(member.submit_week()["id"])
        membership = authenticate_token(context, reviewer.token).membership
        builder.set_role(reviewer, Role.MEMBER)

        with (
            context.session_factory() as session,
            pytest.raises(ApiError, match="reviewer_required"),
        ):
            lock_submission(session, membership, submission_id)

    def test_only_reviewer_can_decide_their_own(
        self, builder, member, reviewer, other_organization
    ):
        builder.create_user(other_organization, Role.REVIEWER)
        submission = reviewer.submit_week()

        assert reviewer.get(f"/review/{submission['id']}").json()["canDecide"] is True
        assert reviewer.approve_submission(submission).status_code == 200

    def test_self_review_is_forbidden_with_a_second_reviewer(self, builder, organization, reviewer):
        builder.create_user(organization, Role.REVIEWER)
        submission = reviewer.submit_week()

        assert reviewer.get(f"/review/{submission['id']}").json()["canDecide"] is False
        assert_error(reviewer.approve_submission(submission), 403, "self_review_forbidden")

    @pytest.mark.parametrize("limit", [1, 25])
    def test_history_pages_by_latest_decision(self, member, reviewer, clock, limit):
        first, second, third = map(member.submit_week, range(3))
        reviewer.approve_submission(second)
        reviewer.reject_submission(third)
        clock.advance_time(microseconds=1)
        reviewer.approve_submission(first)

        items = reviewer.list_items("/review/history", limit=limit)

        assert get_ids(items) == get_ids([first, third, second])


class TestDetail:
    def test_sums_approved_minutes_inside_the_period(self, member, reviewer):
        reviewer.approve_submission(member.submit_week())
        reviewer.approve_submission(member.submit_week(**build_days({"2027-01-05": 30})))
        submission = member.submit_week(periodStart="2027-01-05", **build_days({"2027-01-05": 60}))

        assert list_approved_days(reviewer, submission) == [{"date": "2027-01-05", "minutes": 495}]

    def test_excludes_approved_minutes_of_other_members(self, member, reviewer):
        reviewer.approve_submission(reviewer.submit_week())

        assert list_approved_days(reviewer, member.submit_week()) == []

    def test_approved_submission_does_not_overlap_itself(self, member, reviewer):
        submission = member.submit_week()
        reviewer.approve_submission(submission)

        assert list_approved_days(reviewer, submission) == []


class TestApprovedHours:
    def test_sums_additional_hours_into_their_day(self, member, reviewer):
        reviewer.approve_submission(member.submit_week())
        additional_days = build_days({"2027-01-05": 30, "2027-01-06": 0})
        reviewer.approve_submission(member.submit_week(**additional_days))

        assert list_approved_hours(reviewer) == [
            {
                "userId": member.id,
                "memberName": "Alex Rivera",
                "memberEmail": member.email,
                **build_days({"2027-01-04": 480, "2027-01-05": 495}),
            }
        ]

    def test_excludes_pending_and_rejected_submissions(self, member, reviewer):
        reviewer.reject_submission(member.submit_week())
        member.submit_week()

        assert list_approved_hours(reviewer) == []

    def test_clips_periods_to_the_inclusive_range(self, member, reviewer):
        reviewer.approve_submission(member.submit_week(0))
        reviewer.approve_submission(member.submit_week(1))

        [item] = list_approved_hours(reviewer, "2027-01-05", "2027-01-11")

        assert item["days"] == build_days({"2027-01-05": 465, "2027-01-11": 480})["days"]

    def test_includes_former_members(self, member, reviewer):
        reviewer.approve_submission(member.submit_week())
        member.post("/org/leave")

        assert list_approved_hours(reviewer)[0]["totalMinutes"] == 945

    def test_pages_contain_each_member_once(self, builder, organization, reviewer):
        users = [builder.create_user(organization) for _ in range(5)]
        for user in users:
            reviewer.approve_submission(user.submit_week())

        items = list_approved_hours(reviewer, limit=2)

        expected = sorted((user.id, 945) for user in users)
        assert [(item["userId"], item["totalMinutes"]) for item in items] == expected

    @pytest.mark.parametrize("end", ["2027-01-03", "2028-01-05"])
    def test_refuses_a_reversed_or_oversized_range(self, reviewer, end):
        response = reviewer.get("/review/approved-hours", start="2027-01-04", end=end)

        assert_error(response, 422, "invalid_request")
