import logging
import re
from collections import deque

from fastapi import status
from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from saltus.error_handlers import build_error_response
from saltus.errors import ErrorResponse, TooLargeError
from saltus.logs import describe_exception

logger = logging.getLogger(__name__)

BYTES_PER_MB = 1024 * 1024
MAX_BODY_MB = 2
MAX_UPLOAD_BODY_MB = 6
UPLOAD_PATH = re.compile(r"/reports/[^/]+/email$")


class BodyLimitMiddleware:
    """Returns 413 for an oversized body, whether or not it declares its Content-Length.

    Starlette's own middleware responds in plain text and does not name the limit.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_mb = MAX_UPLOAD_BODY_MB if UPLOAD_PATH.search(scope["path"]) else MAX_BODY_MB
        try:
            messages = await read_body_messages(scope, receive, limit_mb)
        except TooLargeError as error:
            await build_error_response(error.status_code, error.body)(scope, receive, send)
            return

        async def replay_message() -> Message:
            return messages.popleft() if messages else await receive()

        await self.app(scope, replay_message, send)


async def read_body_messages(scope: Scope, receive: Receive, limit_mb: int) -> deque[Message]:
    declared_bytes = int(Headers(scope=scope).get("content-length", 0))
    received_bytes = 0
    messages: deque[Message] = deque()
    while max(declared_bytes, received_bytes) <= limit_mb * BYTES_PER_MB:
        if messages and not messages[-1].get("more_body"):
            return messages
        messages.append(await receive())
        received_bytes += len(messages[-1].get("body", b""))
    raise TooLargeError(f"The request body exceeds the limit of {limit_mb} MB.")


class NoStoreMiddleware:
    """Keeps responses out of a phone's HTTP cache, where health data would outlive a sign-out."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message)["Cache-Control"] = "no-store"
            await send(message)

        await self.app(scope, receive, send_message)


class UnhandledErrorMiddleware:
    """Returns 500 for an unhandled exception.

    An exception handler would re-raise it, and uvicorn would log its message, which can quote
    athlete data.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        has_responded = False

        async def send_message(message: Message) -> None:
            nonlocal has_responded
            has_responded = True
            await send(message)

        try:
            await self.app(scope, receive, send_message)
        except Exception as error:
            logger.error("Unhandled %s", describe_exception(error))
            if scope["type"] == "http" and not has_responded:
                body = ErrorResponse(code="internal_error", message="Internal server error.")
                response = build_error_response(status.HTTP_500_INTERNAL_SERVER_ERROR, body)
                await response(scope, receive, send)
