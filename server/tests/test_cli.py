import re
from uuid import uuid4

import pytest
from typer.testing import CliRunner

from app.cli import cli
from dev.processes import find_free_port
from tests.helpers import assert_error, sign_in


@pytest.fixture(autouse=True)
def set_database_url(database_url, monkeypatch):
    monkeypatch.setenv("DATABASE_URL", database_url.render_as_string(hide_password=False))


def run_command(*arguments, expected_exit_code=0):
    result = CliRunner().invoke(cli, list(map(str, arguments)), catch_exceptions=False)
    assert result.exit_code == expected_exit_code, result.output
    return result.output


def extract_join_code(output):
    return re.search(r"Join code: (\S+)", output)[1]


def test_create_organization_prints_a_valid_join_code(builder):
    output = run_command("create-organization", "Peña & Sons")

    account = builder.create_user().join_organization(extract_join_code(output)).json()

    assert account["orgName"] == "Peña & Sons"
    assert account["orgId"] in output


def test_list_organizations_prints_one_row_each(organization):
    expected = [str(organization.id), "active", organization.formatted_join_code, organization.name]

    assert run_command("list-organizations").strip().split("\t") == expected


def test_list_members_prints_only_that_organization(
    builder, organization, other_organization, member
):
    builder.create_user(other_organization)

    assert run_command("list-members", organization.id) == f"{member.email}\tmember\tAlex Rivera\n"


def test_set_plan_changes_the_plan_status(organization, member):
    run_command("set-plan", organization.id, "inactive")

    assert member.get("/me").json()["planStatus"] == "inactive"


def test_rotate_join_code_invalidates_the_old_code(builder, organization):
    output = run_command("rotate-join-code", organization.id)

    user = builder.create_user()
    assert_error(user.join_organization(organization.join_code), 404, "join_code_not_found")
    assert user.join_organization(extract_join_code(output)).status_code == 200


def test_grant_reviewer_applies_to_existing_tokens(organization, member):
    run_command("grant-reviewer", organization.id, member.email.upper())

    assert member.get("/review/queue").status_code == 200


def test_grant_reviewer_works_before_the_first_sign_in(client, mailer, organization):
    run_command("grant-reviewer", organization.id, "owner@example.com")

    assert sign_in(client, mailer, "owner@example.com")["account"]["role"] == "reviewer"


def test_revoke_reviewer_applies_to_existing_tokens(organization, reviewer):
    run_command("revoke-reviewer", organization.id, reviewer.email)

    assert_error(reviewer.get("/review/queue"), 403, "reviewer_required")


def test_remove_member_ends_the_membership(organization, member):
    run_command("remove-member", organization.id, member.email)

    assert member.get("/me").json()["orgId"] is None


def test_remove_member_refuses_to_discard_pending_hours_by_default(organization, member):
    submission = member.submit_week()

    output = run_command("remove-member", organization.id, member.email, expected_exit_code=1)

    assert "1 pending submission" in output
    assert member.look_up_statuses(submission) == ["pending"]
    assert member.get("/me").json()["role"] == "member"


def test_remove_member_discards_pending_hours_on_request(organization, member):
    submission = member.submit_week()

    run_command("remove-member", organization.id, member.email, "--discard-pending")

    assert member.look_up_statuses(submission) == ["removed"]


@pytest.mark.parametrize("command", ["grant-reviewer", "revoke-reviewer", "remove-member"])
def test_member_of_another_organization_is_unchanged(other_organization, reviewer, command):
    expected = reviewer.get("/me").json()

    run_command(command, other_organization.id, reviewer.email, expected_exit_code=1)

    assert reviewer.get("/me").json() == expected


def test_unknown_organization_is_reported():
    assert "no organization has the id" in run_command(
        "list-members", uuid4(), expected_exit_code=1
    )


@pytest.mark.parametrize(
    "arguments", [("create-organization", " "), ("grant-reviewer", uuid4(), "not-an-email")]
)
def test_invalid_argument_is_a_usage_error(arguments):
    assert "Invalid value" in run_command(*arguments, expected_exit_code=2)


def test_unreachable_database_is_reported(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", f"mysql://root@127.0.0.1:{find_free_port()}/jobsite")

    assert "Can't connect" in run_command("list-organizations", expected_exit_code=1)
