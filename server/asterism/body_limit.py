"""A limit on the size of request bodies, enforced while they arrive."""

from fastapi import Request
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from asterism.errors import ContentTooLargeError
from asterism.settings import MEBIBYTE

DEFAULT_MAX_BODY_BYTES = 16 * MEBIBYTE


def get_content_length(request: Request) -> int:
    """Return 0 for a chunked body. The HTTP parser has already validated the header."""
    return int(request.headers.get("content-length", 0))


def set_body_limit(request: Request, max_bytes: int) -> None:
    """Set the limit of one request. Call it before reading the body."""
    request.state.max_body_bytes = max_bytes


class BodyLimitMiddleware:
    """Used instead of Starlette's middleware, whose 413 response is not an `ErrorResponse`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request = Request(scope)
        set_body_limit(request, DEFAULT_MAX_BODY_BYTES)
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > request.state.max_body_bytes:
                raise ContentTooLargeError(request.state.max_body_bytes)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(get_content_length(request))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
