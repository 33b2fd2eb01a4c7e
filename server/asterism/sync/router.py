from fastapi import APIRouter, WebSocket

from asterism.auth.dependencies import CurrentUser
from asterism.database import AppDatabase, DatabaseSession
from asterism.notifications import AppListener
from asterism.settings import AppSettings
from asterism.sync import service
from asterism.sync.schemas import SyncRequest, SyncResponse
from asterism.sync.updates import serve_updates

router = APIRouter(tags=["sync"])


@router.post("/sync")
def sync_records(
    request: SyncRequest, user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> SyncResponse:
    """Store the pushed records, and return a page of the records that follow `cursor`."""
    return service.sync_records(session, user, request, settings.storage_quota_bytes)


@router.websocket("/sync/updates")
async def stream_updates(
    websocket: WebSocket, database: AppDatabase, listener: AppListener, settings: AppSettings
) -> None:
    """After the client's `{token}` message, send a message whenever it should sync."""
    await serve_updates(websocket, database, listener, settings.jwt_secret)
