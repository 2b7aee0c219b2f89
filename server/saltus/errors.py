"""Domain errors, and the one body with which the API reports them."""

from typing import Any, Literal

from fastapi import status
from pydantic import Field

from saltus.schemas import ApiModel, Id

ErrorCode = Literal[
    "bad_request",
    "body_too_large",
    "email_not_verified",
    "email_taken",
    "epoch_mismatch",
    "forbidden",
    "internal_error",
    "invalid_code",
    "invalid_credentials",
    "invalid_request",
    "invalid_token",
    "not_found",
    "rate_limited",
    "share_exists",
    "unavailable",
]

RejectionReason = Literal[
    "forbidden", "invalid", "unknown_parent", "parent_changed", "self_share", "duplicate"
]


class FieldError(ApiModel):
    type: str
    loc: list[str | int]
    msg: str

    def describe_error(self) -> str:
        return f"{'.'.join(map(str, self.loc))}: {self.msg}"


class Rejection(ApiModel):
    """A pushed change that the server refuses."""

    index: int = Field(description="The position of the change in the request.")
    type: str | None = Field(description="Null when the change has no known type.")
    id: Id | None = Field(description="Null when the change has no valid id.")
    reason: RejectionReason
    message: str


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    fields: list[FieldError] | None = Field(None, description="Set when validation failed.")
    rejections: list[Rejection] | None = Field(None, description="Set when changes are refused.")
    epoch: Id | None = Field(None, description="The current epoch, with `epoch_mismatch`.")


class ApiError(Exception):
    def __init__(
        self, status_code: int, body: ErrorResponse, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(body.message)
        self.status_code = status_code
        self.body = body
        self.headers = headers


class BadRequestError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(status.HTTP_400_BAD_REQUEST, ErrorResponse(code=code, message=message))


class UnauthorizedError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        body = ErrorResponse(code=code, message=message)
        super().__init__(status.HTTP_401_UNAUTHORIZED, body, {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(status.HTTP_403_FORBIDDEN, ErrorResponse(code=code, message=message))


class NotFoundError(ApiError):
    def __init__(self, message: str) -> None:
        body = ErrorResponse(code="not_found", message=message)
        super().__init__(status.HTTP_404_NOT_FOUND, body)


class ConflictError(ApiError):
    def __init__(self, code: ErrorCode, message: str, epoch: Id | None = None) -> None:
        body = ErrorResponse(code=code, message=message, epoch=epoch)
        super().__init__(status.HTTP_409_CONFLICT, body)


class TooLargeError(ApiError):
    def __init__(self, message: str) -> None:
        body = ErrorResponse(code="body_too_large", message=message)
        super().__init__(status.HTTP_413_CONTENT_TOO_LARGE, body)


class InvalidRequestError(ApiError):
    def __init__(self, message: str) -> None:
        body = ErrorResponse(code="invalid_request", message=message)
        super().__init__(status.HTTP_422_UNPROCESSABLE_CONTENT, body)


class RateLimitError(ApiError):
    def __init__(self, retry_after_seconds: int) -> None:
        message = f"Rate limit exceeded; retry in {retry_after_seconds} seconds."
        super().__init__(
            status.HTTP_429_TOO_MANY_REQUESTS,
            ErrorResponse(code="rate_limited", message=message),
            {"Retry-After": str(retry_after_seconds)},
        )


def describe_errors(*status_codes: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument that declares `status_codes` in OpenAPI."""
    return {status_code: {"model": ErrorResponse} for status_code in status_codes}
