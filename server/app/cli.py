"""The operator's commands: `python -m app.cli --help`. They need only DATABASE_URL."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated, NoReturn
from uuid import UUID

import typer
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import Session

from app.accounts.models import Account, Role
from app.accounts.service import get_or_create_account
from app.clock import get_utc_now
from app.config import DatabaseSettings, load_settings
from app.database import create_database_engine, create_session_factory
from app.organizations import service
from app.organizations.models import Organization, PlanStatus
from app.schemas import EmailAddress, Name

cli = typer.Typer(
    help="Manage Jobsite Timesheet organizations.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)


def parse_argument(adapter: TypeAdapter[str], value: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"]) from None


def parse_email(value: str) -> str:
    return parse_argument(TypeAdapter(EmailAddress), value)


def parse_name(value: str) -> str:
    return parse_argument(TypeAdapter(Name), value)


EmailArgument = Annotated[str, typer.Argument(callback=parse_email)]
NameArgument = Annotated[str, typer.Argument(callback=parse_name)]


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def begin_transaction() -> Iterator[Session]:
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    try:
        with create_session_factory(engine).begin() as session:
            yield session
    except DBAPIError as error:
        exit_with_error(f"the database at DATABASE_URL failed: {error.orig}")
    finally:
        engine.dispose()


def get_organization(session: Session, organization_id: UUID) -> Organization:
    organization = session.get(Organization, organization_id)
    if organization is None:
        exit_with_error(f"no organization has the id {organization_id}; see list-organizations")
    return organization


def lock_member(session: Session, organization_id: UUID, email: str) -> Account:
    organization = get_organization(session, organization_id)
    account = session.scalar(select(Account).where(Account.email == email).with_for_update())
    if account is None or account.organization_id != organization.id:
        exit_with_error(f"{email} is not a member of {organization.name}")
    return account


@cli.command()
def create_organization(name: NameArgument, plan: PlanStatus = PlanStatus.ACTIVE) -> None:
    """Create an organization and print its id and join code."""
    with begin_transaction() as session:
        organization = service.create_organization(session, name, plan, get_utc_now())
    typer.echo(f"Organization id: {organization.id}")
    typer.echo(f"Join code: {organization.formatted_join_code}")


@cli.command()
def list_organizations() -> None:
    """Print each organization's id, plan, join code and name."""
    with begin_transaction() as session:
        for row in session.scalars(select(Organization).order_by(Organization.name)):
            typer.echo(f"{row.id}\t{row.plan_status}\t{row.formatted_join_code}\t{row.name}")


@cli.command()
def list_members(organization_id: UUID) -> None:
    """Print each member's email, role and name."""
    with begin_transaction() as session:
        query = select(Account).filter_by(organization=get_organization(session, organization_id))
        for account in session.scalars(query.order_by(Account.email)):
            typer.echo(f"{account.email}\t{account.role}\t{account.display_name}")


@cli.command()
def set_plan(organization_id: UUID, plan: PlanStatus) -> None:
    """Activate or deactivate an organization's plan."""
    with begin_transaction() as session:
        organization = get_organization(session, organization_id)
        organization.plan_status = plan
    typer.echo(f"The plan of {organization.name} is {plan}.")


@cli.command()
def rotate_join_code(organization_id: UUID) -> None:
    """Replace the join code. Existing members stay."""
    with begin_transaction() as session:
        organization = get_organization(session, organization_id)
        organization.join_code = service.generate_join_code(session)
    typer.echo(f"Join code: {organization.formatted_join_code}")


@cli.command()
def grant_reviewer(organization_id: UUID, email: EmailArgument) -> None:
    """Make EMAIL a reviewer, creating the account and membership if needed."""
    with begin_transaction() as session:
        organization = get_organization(session, organization_id)
        account = get_or_create_account(session, email, get_utc_now())
        if account.organization_id not in (None, organization.id):
            exit_with_error(f"{email} belongs to the organization {account.organization_id}")
        service.add_reviewer(organization, account)
    typer.echo(f"{email} is a reviewer of {organization.name}.")


@cli.command()
def revoke_reviewer(organization_id: UUID, email: EmailArgument) -> None:
    """Make a reviewer an ordinary member."""
    with begin_transaction() as session:
        lock_member(session, organization_id, email).role = Role.MEMBER
    typer.echo(f"{email} is a member without the reviewer role.")


@cli.command()
def remove_member(
    organization_id: UUID,
    email: EmailArgument,
    discard_pending: Annotated[
        bool, typer.Option("--discard-pending", help="Also remove unreviewed submissions.")
    ] = False,
) -> None:
    """End a membership. Approved and rejected submissions stay with the organization."""
    with begin_transaction() as session:
        removed = service.end_membership(session, lock_member(session, organization_id, email))
        # Pending hours may be wages owed, and a former member cannot submit them again.
        if removed and not discard_pending:
            exit_with_error(
                f"{email} has {len(removed)} pending submission(s); "
                "have them reviewed first, or pass --discard-pending"
            )
    typer.echo(f"Removed {email}. Run rotate-join-code to prevent rejoining.")


if __name__ == "__main__":
    cli()
