"""Conversion of every failure into an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from asterism.schemas import ErrorResponse

logger = logging.getLogger(__name__)


class ApiError(HTTPException):
    """An expected failure with a `code` that is more specific than its HTTP status."""

    def __init__(
        self, status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


class InvalidRequestError(ApiError):
    def __init__(self, location: str, reason: str) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", f"{location}: {reason}"
        )


class UnauthorizedError(ApiError):
    def __init__(self, message: str, code: str = "unauthorized") -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, code, message, {"WWW-Authenticate": "Bearer"})


class ContentTooLargeError(ApiError):
    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "content_too_large",
            f"Content exceeds the size limit: max_bytes={max_bytes}",
        )


class QuotaExceededError(ApiError):
    def __init__(self, quota_bytes: int) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "quota_exceeded",
            f"Content exceeds the account's storage quota: quota_bytes={quota_bytes}",
        )


def create_error_response(
    status_code: int, code: str, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # The framework raises 400 for a body that it cannot decode.
        if error.status_code == HTTPStatus.BAD_REQUEST:
            return await handle_api_error(request, InvalidRequestError("body", error.detail))
        code = HTTPStatus(error.status_code).name.lower()
        return create_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        location = ".".join(str(segment) for segment in first_error["loc"])
        return await handle_api_error(request, InvalidRequestError(location, first_error["msg"]))

    @app.exception_handler(OperationalError)
    async def handle_database_error(_request: Request, error: OperationalError) -> JSONResponse:
        logger.error("Database operation failed: %s", error.orig)
        return create_error_response(
            HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", "The database is unavailable"
        )

    # Starlette raises the exception again after this response, so uvicorn logs the traceback.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        return create_error_response(
            HTTPStatus.INTERNAL_SERVER_ERROR, "internal_server_error", "Internal Server Error"
        )
