from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from app.context import Context
from app.errors import ErrorCode, describe_errors
from app.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@router.get("/health", responses=describe_errors(ErrorCode.SERVICE_UNAVAILABLE))
def get_health(context: Context) -> HealthResponse:
    """Succeeds while this process can query the database."""
    with context.session_factory() as session:
        session.execute(select(1))
    return HealthResponse()
