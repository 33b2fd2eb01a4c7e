"""Reception and validation of a multipart image upload."""

import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from asterism.body_limit import get_content_length, set_body_limit
from asterism.errors import ApiError, ContentTooLargeError, InvalidRequestError
from asterism.media.storage import MediaStorage
from asterism.settings import MEBIBYTE

MAX_IMAGE_BYTES = 20 * MEBIBYTE
# An allowance for the boundaries and headers around the file.
MULTIPART_OVERHEAD_BYTES = 16 * 1024

SIGNATURE_LENGTH = 12
# Only raster formats, because an SVG file can hold scripts.
SIGNATURES_BY_MEDIA_TYPE = {
    "image/png": rb"\x89PNG",
    "image/jpeg": rb"\xff\xd8\xff",
    "image/gif": rb"GIF8",
    "image/bmp": rb"BM",
    "image/webp": rb"RIFF.{4}WEBP",
    "image/heic": rb".{4}ftyphei",
    "image/heif": rb".{4}ftypmif1",
    "image/avif": rb".{4}ftypavi",
}


@dataclass(frozen=True)
class StagedImage:
    path: Path
    media_type: str
    byte_count: int


def get_minimum_file_size(request: Request) -> int:
    """Return a lower bound of the file's size in bytes, without reading the body."""
    return max(1, get_content_length(request) - MULTIPART_OVERHEAD_BYTES)


def detect_media_type(signature: bytes) -> str:
    for media_type, pattern in SIGNATURES_BY_MEDIA_TYPE.items():
        if re.match(pattern, signature, re.DOTALL):
            return media_type
    raise ApiError(
        HTTPStatus.UNSUPPORTED_MEDIA_TYPE, "unsupported_media_type", "file is not a raster image"
    )


async def parse_form(request: Request) -> FormData:
    """The parser holds at most 1 MB of the file in memory and spools the rest to disk."""
    set_body_limit(request, MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES)
    try:
        return await request.form(max_files=1, max_fields=1)
    except (ClientDisconnect, ValueError):
        raise InvalidRequestError("body", "Multipart data is incomplete or invalid") from None


@asynccontextmanager
async def receive_image(request: Request, storage: MediaStorage) -> AsyncIterator[StagedImage]:
    form = await parse_form(request)
    try:
        upload = form.get("file")
        if not isinstance(upload, UploadFile):
            raise InvalidRequestError("body.file", "A multipart file is required")
        byte_count = upload.size or 0
        if byte_count > MAX_IMAGE_BYTES:
            raise ContentTooLargeError(MAX_IMAGE_BYTES)
        media_type = detect_media_type(await upload.read(SIGNATURE_LENGTH))
        await upload.seek(0)
        async with storage.stage_upload(upload) as staged_path:
            yield StagedImage(staged_path, media_type, byte_count)
    finally:
        await form.close()
