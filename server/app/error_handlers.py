"""Converts every failure, including the framework's own, into an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from app.error_messages import ERROR_MESSAGES
from app.errors import HTTP_STATUSES, ApiError, ErrorCode, ErrorResponse
from app.language import parse_accept_language

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 5
FRAMEWORK_ERROR_CODES = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.BODY_TOO_LARGE,
}


def create_error_response(request: Request, error: ApiError) -> JSONResponse:
    language = parse_accept_language(request.headers.get("accept-language", ""))
    body = ErrorResponse(
        code=error.code, message=ERROR_MESSAGES[language][error.code], detail=error.detail
    )
    return JSONResponse(body.model_dump(), HTTP_STATUSES[error.code], error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(request, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_FIELDS]
        )
        return create_error_response(request, ApiError(ErrorCode.INVALID_REQUEST, detail=detail))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERROR_CODES.get(error.status_code, ErrorCode.INVALID_REQUEST)
        headers = dict(error.headers or {})
        return create_error_response(request, ApiError(code, detail=error.detail, headers=headers))

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", error.orig)
        return create_error_response(request, ApiError(ErrorCode.SERVICE_UNAVAILABLE))

    # Starlette re-raises the exception after this handler, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return create_error_response(request, ApiError(ErrorCode.INTERNAL_ERROR))
