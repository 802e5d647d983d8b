import pytest

from app.accounts.models import Role
from tests.builders import User, build_image
from tests.helpers import assert_error
from tests.routes import ALL_ROUTES, PROTECTED_ROUTES, REVIEWER_ROUTES, SUBMISSION_ID, call_route


@pytest.fixture
def submission(member):
    return member.submit_week(id=SUBMISSION_ID)


@pytest.fixture
def foreign_reviewer(builder, other_organization):
    return builder.create_user(other_organization, Role.REVIEWER)


def test_route_table_lists_every_operation(app):
    operations = {
        f"{method.upper()} {path}"
        for path, methods in app.openapi()["paths"].items()
        for method in methods
    }

    assert set(ALL_ROUTES) == operations


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_requires_a_valid_token(client, route):
    assert_error(call_route(client, route), 401, "unauthenticated")
    assert_error(call_route(User(client, "not.a.token"), route), 401, "unauthenticated")


@pytest.mark.parametrize("route", ALL_ROUTES)
def test_response_is_not_cacheable(reviewer, route):
    assert call_route(reviewer, route).headers["Cache-Control"] == "no-store"


@pytest.mark.parametrize("route", REVIEWER_ROUTES)
@pytest.mark.usefixtures("submission")
class TestReviewerRoute:
    def test_accepts_a_reviewer(self, reviewer, route):
        assert call_route(reviewer, route).is_success

    def test_refuses_a_member(self, member, route):
        assert_error(call_route(member, route), 403, "reviewer_required")

    def test_refuses_an_account_without_an_organization(self, builder, route):
        assert_error(call_route(builder.create_user(), route), 403, "reviewer_required")

    def test_requires_an_active_plan(self, builder, organization, reviewer, route):
        builder.deactivate_plan(organization)

        assert_error(call_route(reviewer, route), 403, "plan_inactive")


@pytest.mark.parametrize("route", PROTECTED_ROUTES)
def test_route_isolates_organizations(member, reviewer, foreign_reviewer, submission, route):
    reviewer.approve_submission(member.submit_week(1))
    reviewer.upload_logo(build_image(size=(8, 8)))
    paths = ["/me", "/org/logo", "/review/queue", "/review/history"]
    expected_state = [reviewer.get(path).content for path in paths]

    response = call_route(foreign_reviewer, route)

    assert response.status_code < 500
    for private_value in (member.id, submission["orgId"], '"pending"', "PNG"):
        assert private_value not in response.text
    assert [reviewer.get(path).content for path in paths] == expected_state
    assert member.look_up_statuses(submission) == ["pending"]


@pytest.mark.parametrize(
    "route", ["GET /submissions/{id}", "GET /review/{id}", "POST /review/{id}/decision"]
)
def test_submission_of_another_organization_is_not_found(foreign_reviewer, submission, route):
    assert_error(call_route(foreign_reviewer, route), 404, "submission_not_found")


def test_queue_totals_exclude_other_organizations(foreign_reviewer, submission):
    assert foreign_reviewer.get("/review/queue").json()["totals"]["pendingCount"] == 0


def test_member_cannot_read_the_submission_of_another_member(builder, organization, submission):
    other_member = builder.create_user(organization)

    assert_error(call_route(other_member, "GET /submissions/{id}"), 404, "submission_not_found")
    assert other_member.list_items("/submissions") == []
    assert other_member.look_up_statuses(submission) == ["unknown"]


def test_reviewer_cannot_withdraw_the_submission_of_a_member(member, reviewer, submission):
    reviewer.withdraw_submission(submission)

    assert member.look_up_statuses(submission) == ["pending"]
