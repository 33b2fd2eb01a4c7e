"""The WebSocket that prompts a user's devices to sync."""

from contextlib import suppress

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from asterism.auth.sessions import TokenClaims, authenticate_user, decode_token
from asterism.database import Database
from asterism.errors import UnauthorizedError
from asterism.notifications import RECONNECT_DELAY_SECONDS, NotificationListener
from asterism.sync.schemas import SubscribeMessage

TOKEN_TIMEOUT_SECONDS = 5


async def receive_text(websocket: WebSocket) -> str:
    """Return "" for a binary frame, on which `WebSocket.receive_text` raises a KeyError."""
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""


async def receive_token(websocket: WebSocket) -> str:
    try:
        with anyio.fail_after(TOKEN_TIMEOUT_SECONDS):
            return SubscribeMessage.model_validate_json(await receive_text(websocket)).token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError("No message with a token was received") from None


async def discard_messages(websocket: WebSocket) -> None:
    """Keep reading, because a disconnect is only detected by a read."""
    while True:
        await receive_text(websocket)


async def send_prompts(
    websocket: WebSocket, claims: TokenClaims, database: Database, listener: NotificationListener
) -> None:
    """Send a prompt once subscribed and after each notification, until the session ends."""
    with listener.open_subscription(claims.user_id, claims.session_id) as notification_event:
        while True:
            await notification_event.wait()
            notification_event.clear()
            try:
                await database.run_in_session(authenticate_user, claims)
            except OperationalError:
                await anyio.sleep(RECONNECT_DELAY_SECONDS)
                notification_event.set()
            else:
                await websocket.send_json({"type": "sync"})


async def serve_updates(
    websocket: WebSocket, database: Database, listener: NotificationListener, jwt_secret: str
) -> None:
    await websocket.accept()
    try:
        claims = decode_token(await receive_token(websocket), jwt_secret)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(discard_messages, websocket)
            await send_prompts(websocket, claims, database, listener)
    except* WebSocketDisconnect:
        pass
    except* UnauthorizedError:
        with suppress(WebSocketDisconnect):
            await websocket.close(status.WS_1008_POLICY_VIOLATION, "unauthorized")
