from typing import Any

from asterism.schemas import ApiSchema

MEDIA_TYPES_BY_SUFFIX = {".mp4": "video/mp4", ".png": "image/png"}

TUTORIAL_FILE_RESPONSE: dict[str, Any] = {
    "content": {
        media_type: {"schema": {"type": "string", "format": "binary"}}
        for media_type in MEDIA_TYPES_BY_SUFFIX.values()
    }
}


class CatalogueResponse(ApiSchema):
    """The app validates each entry, and ignores one that its version cannot read."""

    entries: list[dict[str, Any]]
