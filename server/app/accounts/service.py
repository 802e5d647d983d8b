from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from app.accounts.models import Account
from app.accounts.schemas import AccountUpdate
from app.auth.models import SignInCode
from app.errors import ApiError, ErrorCode


def lock_account(session: Session, account_id: UUID) -> Account:
    """Take the row lock that serializes changes to an account's membership and submissions."""
    account = session.get(Account, account_id, with_for_update=True, populate_existing=True)
    if account is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED)
    return account


def get_or_create_account(session: Session, email: str, now: datetime) -> Account:
    """Return the account for `email`, locked."""
    session.execute(
        insert(Account).values(email=email, created_at=now).on_duplicate_key_update(email=email)
    )
    return session.scalars(select(Account).where(Account.email == email).with_for_update()).one()


def update_account(session: Session, account_id: UUID, update: AccountUpdate) -> Account:
    account = lock_account(session, account_id)
    account.display_name = update.display_name or account.display_name
    account.language = update.language or account.language
    return account


def delete_account(session: Session, account: Account) -> None:
    """Delete `account`. Foreign keys cascade to its sessions, submissions and unsent email."""
    session.execute(delete(SignInCode).where(SignInCode.email == account.email))
    session.delete(account)
