"""Responses shared by every domain."""

from http import HTTPStatus

from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send

from asterism.errors import ApiError, InvalidRequestError


def check_range_status(message: Message) -> None:
    if message.get("status") == HTTPStatus.BAD_REQUEST:
        raise InvalidRequestError("header.range", "The header is malformed")
    if message.get("status") == HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE:
        raise ApiError(
            HTTPStatus.REQUESTED_RANGE_NOT_SATISFIABLE,
            "range_not_satisfiable",
            "header.range: The range is outside the file",
            {"Content-Range": Headers(raw=message["headers"])["content-range"]},
        )


class ApiFileResponse(FileResponse):
    """Refuses a `Range` header with an `ErrorResponse`, where Starlette sends plain text."""

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_checked_message(message: Message) -> None:
            check_range_status(message)
            await send(message)

        await super().__call__(scope, receive, send_checked_message)
