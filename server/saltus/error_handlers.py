"""Maps every exception to an `ErrorResponse`."""

import logging
from collections.abc import Mapping

from fastapi import FastAPI, Request, Response, status
from fastapi.exceptions import RequestValidationError
from psycopg.errors import ForeignKeyViolation
from sqlalchemy.exc import IntegrityError
from starlette.exceptions import HTTPException

from saltus.auth.tokens import InvalidTokenError
from saltus.database import OUTAGE_ERRORS
from saltus.errors import ApiError, ErrorCode, ErrorResponse, FieldError
from saltus.sync.rejections import list_invalid_changes

logger = logging.getLogger(__name__)

DATABASE_RETRY_AFTER_SECONDS = 5
MAX_FIELD_ERROR_COUNT = 50


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> Response:
    content = body.model_dump_json(exclude_defaults=True)
    return Response(content, status_code, headers, media_type="application/json")


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error.status_code, error.body, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        is_not_found = error.status_code == status.HTTP_404_NOT_FOUND
        code: ErrorCode = "not_found" if is_not_found else "bad_request"
        body = ErrorResponse(code=code, message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # Unlike the default handler, this one omits the input, which can be a password.
        fields = [FieldError.model_validate(details) for details in error.errors()]
        body = ErrorResponse(
            code="invalid_request",
            message=fields[0].describe_error(),
            fields=fields[:MAX_FIELD_ERROR_COUNT],
            rejections=list_invalid_changes(error.body, fields) or None,
        )
        return build_error_response(status.HTTP_422_UNPROCESSABLE_CONTENT, body)

    @app.exception_handler(IntegrityError)
    async def handle_integrity_error(_request: Request, error: IntegrityError) -> Response:
        # Every foreign key refers to an account, so the account was deleted during the request.
        if isinstance(error.orig, ForeignKeyViolation):
            token_error = InvalidTokenError()
            return build_error_response(token_error.status_code, token_error.body)
        raise error

    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.warning("Database unavailable: %s", type(error.__cause__ or error).__name__)
        return build_error_response(
            status.HTTP_503_SERVICE_UNAVAILABLE,
            ErrorResponse(code="unavailable", message="The database is unavailable or busy."),
            {"Retry-After": str(DATABASE_RETRY_AFTER_SECONDS)},
        )

    for error_type in OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)
