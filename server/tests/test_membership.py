import pytest

from app.accounts.models import Role
from app.organizations.service import generate_join_code
from tests.builders import build_submission
from tests.helpers import assert_error, get_ids


@pytest.mark.parametrize("template", ["{}{}", "{}-{}", " {} {}\n", "{}\u2013{}", "{}\u00a0{}"])
def test_join_code_ignores_case_spaces_and_dashes(builder, organization, template):
    code = template.format(organization.join_code[:4].lower(), organization.join_code[4:])

    account = builder.create_user().join_organization(code).json()

    assert (account["orgName"], account["role"]) == ("Northside Builders", "member")


def test_join_codes_have_eight_characters_without_look_alikes(session_factory):
    with session_factory() as session:
        codes = {generate_join_code(session) for _ in range(50)}

    assert [len(code) for code in codes] == [8] * 50
    assert set("".join(codes)).isdisjoint("0O1IL2Z5S8BUV")


def test_unknown_join_code_is_not_found(builder, organization):
    response = builder.create_user().join_organization("0000-0000")

    assert_error(response, 404, "join_code_not_found")
    assert response.json()["message"] == "Code not found"


def test_joining_again_keeps_the_reviewer_role(reviewer, organization):
    assert reviewer.join_organization(organization.join_code).json()["role"] == "reviewer"


def test_joining_a_second_organization_is_a_conflict(member, other_organization):
    response = member.join_organization(other_organization.join_code)

    assert_error(response, 409, "already_in_organization")


def test_leaving_is_idempotent(member):
    first, second = member.post("/org/leave").json(), member.post("/org/leave").json()

    assert first == second == member.get("/me").json()
    assert (first["orgId"], first["role"]) == (None, None)


def test_reviewer_role_does_not_transfer_to_the_next_organization(reviewer, other_organization):
    reviewer.post("/org/leave")

    assert reviewer.join_organization(other_organization.join_code).json()["role"] == "member"


def test_leaving_removes_pending_submissions(member, reviewer):
    submission = member.submit_week()

    member.post("/org/leave")

    assert member.look_up_statuses(submission) == ["removed"]
    assert reviewer.list_items("/review/queue") == []


def test_leaving_keeps_decided_submissions_for_both_sides(member, reviewer):
    submission = member.submit_week()
    reviewer.approve_submission(submission)

    member.post("/org/leave")

    assert get_ids(member.list_items("/submissions")) == [submission["id"]]
    assert get_ids(reviewer.list_items("/review/history")) == [submission["id"]]


def test_retry_after_rejoining_does_not_restore_a_removed_submission(member, organization):
    body = build_submission()
    member.post("/submissions", body)
    member.post("/org/leave")
    member.join_organization(organization.join_code)

    assert_error(member.post("/submissions", body), 409, "submission_withdrawn")


class TestAfterChangingOrganization:
    @pytest.fixture(autouse=True)
    def change_organization(self, member, reviewer, other_organization):
        reviewer.approve_submission(member.submit_week())
        member.post("/org/leave")
        member.join_organization(other_organization.join_code)

    def test_new_reviewer_sees_no_earlier_submissions(self, builder, other_organization):
        new_reviewer = builder.create_user(other_organization, Role.REVIEWER)

        assert new_reviewer.list_items("/review/history") == []

    def test_history_names_the_earlier_organization(self, member):
        assert member.list_items("/submissions")[0]["orgName"] == "Northside Builders"

    def test_submission_queued_for_the_earlier_organization_is_refused(self, member, organization):
        response = member.post("/submissions", build_submission(1, orgId=str(organization.id)))

        assert_error(response, 409, "organization_changed")

    def test_same_period_is_not_additional(self, member):
        assert member.submit_week()["isAdditional"] is False


class TestInactivePlan:
    @pytest.fixture(autouse=True)
    def stored_body(self, builder, organization, member):
        body = build_submission()
        member.post("/submissions", body)
        builder.deactivate_plan(organization)
        return body

    def test_joining_is_forbidden(self, builder, organization):
        response = builder.create_user().join_organization(organization.join_code)

        assert_error(response, 403, "plan_inactive")

    def test_submitting_is_forbidden(self, member):
        assert_error(member.post("/submissions", build_submission(1)), 403, "plan_inactive")

    def test_replay_returns_the_stored_submission(self, member, stored_body):
        assert member.post("/submissions", stored_body).status_code == 200

    def test_member_can_read_their_history(self, member, stored_body):
        assert get_ids(member.list_items("/submissions")) == [stored_body["id"]]

    def test_member_can_withdraw(self, member, stored_body):
        assert member.withdraw_submission(stored_body).status_code == 204

    def test_member_can_leave(self, member):
        assert member.post("/org/leave").json()["orgId"] is None

    def test_member_can_delete_their_account(self, member):
        assert member.delete("/me").status_code == 204
