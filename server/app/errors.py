"""The API's error codes and their HTTP statuses."""

from enum import StrEnum, auto
from typing import Any

from app.schemas import ApiModel


class ErrorCode(StrEnum):
    INVALID_CODE = auto()
    CODE_EXPIRED = auto()
    UNAUTHENTICATED = auto()
    MEMBERSHIP_REQUIRED = auto()
    REVIEWER_REQUIRED = auto()
    PLAN_INACTIVE = auto()
    SELF_REVIEW_FORBIDDEN = auto()
    NOT_FOUND = auto()
    JOIN_CODE_NOT_FOUND = auto()
    SUBMISSION_NOT_FOUND = auto()
    LOGO_NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ALREADY_IN_ORGANIZATION = auto()
    ORGANIZATION_CHANGED = auto()
    SUBMISSION_ID_CONFLICT = auto()
    SUBMISSION_WITHDRAWN = auto()
    PERIOD_OVERLAP = auto()
    ALREADY_DECIDED = auto()
    BODY_TOO_LARGE = auto()
    INVALID_REQUEST = auto()
    INVALID_IMAGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()


HTTP_STATUSES = {
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.CODE_EXPIRED: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.MEMBERSHIP_REQUIRED: 403,
    ErrorCode.REVIEWER_REQUIRED: 403,
    ErrorCode.PLAN_INACTIVE: 403,
    ErrorCode.SELF_REVIEW_FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.JOIN_CODE_NOT_FOUND: 404,
    ErrorCode.SUBMISSION_NOT_FOUND: 404,
    ErrorCode.LOGO_NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.ALREADY_IN_ORGANIZATION: 409,
    ErrorCode.ORGANIZATION_CHANGED: 409,
    ErrorCode.SUBMISSION_ID_CONFLICT: 409,
    ErrorCode.SUBMISSION_WITHDRAWN: 409,
    ErrorCode.PERIOD_OVERLAP: 409,
    ErrorCode.ALREADY_DECIDED: 409,
    ErrorCode.BODY_TOO_LARGE: 413,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_IMAGE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(ApiModel):
    """`message` is for the user, in the request's `Accept-Language`; `detail` is for developers."""

    code: ErrorCode
    message: str
    detail: str | None


class ApiError(Exception):
    def __init__(
        self, code: ErrorCode, *, detail: str | None = None, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.detail = detail
        self.headers = headers


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Build a route's OpenAPI `responses` from the error codes that it can return."""
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if HTTP_STATUSES[code] == status),
        }
        for status in sorted({HTTP_STATUSES[code] for code in codes})
    }
