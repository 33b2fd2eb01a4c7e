from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import FileResponse

from asterism.auth.dependencies import CurrentUser
from asterism.content import service
from asterism.content.schemas import (
    MEDIA_TYPES_BY_SUFFIX,
    TUTORIAL_FILE_RESPONSE,
    CatalogueResponse,
)
from asterism.errors import ApiError
from asterism.responses import ApiFileResponse
from asterism.settings import AppSettings

FILE_HEADERS = {"Cache-Control": "public, max-age=86400"}

router = APIRouter(tags=["content"])


@router.get("/templates")
def list_templates(_user: CurrentUser, settings: AppSettings) -> CatalogueResponse:
    """Return the templates in display order."""
    return CatalogueResponse(entries=service.read_entries(settings.content_directory / "templates"))


@router.get("/tutorials")
def list_tutorials(_user: CurrentUser, settings: AppSettings) -> CatalogueResponse:
    """Return the tutorials in display order."""
    return CatalogueResponse(entries=service.read_entries(settings.content_directory / "tutorials"))


@router.get(
    "/tutorials/{fileName}", response_class=FileResponse, responses={200: TUTORIAL_FILE_RESPONSE}
)
def download_tutorial_file(
    file_name: Annotated[str, Path(alias="fileName")], settings: AppSettings
) -> FileResponse:
    """Return a video or a thumbnail, or the part of it that `Range` names. It needs no token."""
    path = service.find_media_file(settings.content_directory / "tutorials", file_name)
    if path is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "not_found", f"File not found: fileName={file_name}")
    return ApiFileResponse(
        path, media_type=MEDIA_TYPES_BY_SUFFIX[path.suffix], headers=FILE_HEADERS
    )
