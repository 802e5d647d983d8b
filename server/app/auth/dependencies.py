from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from app.accounts.models import Role
from app.auth.caller import Caller, Membership
from app.auth.tokens import authenticate_token
from app.context import Context
from app.errors import ApiError, ErrorCode

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def get_caller(credentials: Credentials, context: Context) -> Caller:
    caller = authenticate_token(context, credentials.credentials) if credentials else None
    if caller is None:
        raise ApiError(ErrorCode.UNAUTHENTICATED, headers={"WWW-Authenticate": "Bearer"})
    return caller


CurrentCaller = Annotated[Caller, Depends(get_caller)]


async def get_reviewer(caller: CurrentCaller) -> Membership:
    if caller.membership is None or caller.membership.role is not Role.REVIEWER:
        raise ApiError(ErrorCode.REVIEWER_REQUIRED)
    caller.membership.require_active_plan()
    return caller.membership


CurrentReviewer = Annotated[Membership, Depends(get_reviewer)]
REVIEWER_ERRORS = (ErrorCode.UNAUTHENTICATED, ErrorCode.REVIEWER_REQUIRED, ErrorCode.PLAN_INACTIVE)
