from fastapi import APIRouter

from app.accounts import service
from app.accounts.models import Account
from app.accounts.schemas import AccountResponse, AccountUpdate
from app.auth.dependencies import CurrentCaller
from app.context import Context
from app.errors import ApiError, ErrorCode, describe_errors
from app.notifications.publisher import Publisher
from app.submissions.withdrawals import remove_pending_submissions

router = APIRouter(
    prefix="/me", tags=["account"], responses=describe_errors(ErrorCode.UNAUTHENTICATED)
)


@router.get("")
def get_account(caller: CurrentCaller, context: Context) -> AccountResponse:
    with context.session_factory() as session:
        account = session.get(Account, caller.account_id)
        if account is None:
            raise ApiError(ErrorCode.UNAUTHENTICATED)
        return AccountResponse.from_model(account)


@router.patch("")
def update_account(body: AccountUpdate, caller: CurrentCaller, context: Context) -> AccountResponse:
    with context.session_factory.begin() as session:
        return AccountResponse.from_model(service.update_account(session, caller.account_id, body))


@router.delete("", status_code=204)
def delete_account(caller: CurrentCaller, context: Context, publisher: Publisher) -> None:
    """Deletes the account with all its sessions and submissions, including approved ones."""
    with context.session_factory.begin() as session:
        account = service.lock_account(session, caller.account_id)
        removed_submissions = remove_pending_submissions(session, account)
        service.delete_account(session, account)
    publisher.publish_withdrawals(removed_submissions)
    publisher.publish_account_change(caller.account_id)
