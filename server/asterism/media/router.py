from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request
from fastapi.responses import FileResponse

from asterism.auth.dependencies import CurrentUser, DetachedUser
from asterism.database import AppDatabase, DatabaseSession
from asterism.errors import ApiError
from asterism.media import service
from asterism.media.schemas import IMAGE_RESPONSE, UPLOAD_REQUEST_BODY
from asterism.media.storage import AppStorage
from asterism.media.uploads import get_minimum_file_size, receive_image
from asterism.responses import ApiFileResponse
from asterism.settings import AppSettings

# The app stores the file itself. A copy in the phone's HTTP cache would outlive a sign-out.
DOWNLOAD_HEADERS = {"Cache-Control": "no-store", "X-Content-Type-Options": "nosniff"}

AssetKey = Annotated[UUID, Path(alias="assetKey")]

router = APIRouter(prefix="/media/{assetKey}", tags=["media"])


# FastAPI would read an `UploadFile` parameter before it checks the token.
@router.put(
    "", status_code=HTTPStatus.NO_CONTENT, openapi_extra={"requestBody": UPLOAD_REQUEST_BODY}
)
async def upload_asset(
    asset_key: AssetKey,
    request: Request,
    user: DetachedUser,
    database: AppDatabase,
    storage: AppStorage,
    settings: AppSettings,
) -> None:
    """Store a raster image of at most 20 MB. The first upload of a key is final."""
    quota_bytes = settings.storage_quota_bytes
    await database.run_in_session(
        service.check_quota, user, asset_key, get_minimum_file_size(request), quota_bytes
    )
    async with receive_image(request, storage) as image:
        await database.run_in_session(
            service.save_asset, storage, user.id, asset_key, image, quota_bytes
        )


@router.get("", response_class=FileResponse, responses={200: IMAGE_RESPONSE})
def download_asset(
    asset_key: AssetKey, user: CurrentUser, session: DatabaseSession, storage: AppStorage
) -> FileResponse:
    """Return the bytes of one of the user's images."""
    asset = service.find_asset(session, user.id, asset_key)
    path = storage.get_asset_path(user.id, asset_key)
    if asset is None or not path.is_file():
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"Asset not found: assetKey={asset_key}")
    return ApiFileResponse(path, media_type=asset.media_type, headers=DOWNLOAD_HEADERS)
