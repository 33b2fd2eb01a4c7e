"""The media volume: `<user id>/<asset key>` for assets, and `uploads/` for incomplete files."""

import os
import shutil
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from pathlib import Path
from typing import Annotated
from uuid import UUID, uuid4

import aiofiles
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from starlette.datastructures import UploadFile

from asterism.settings import MEBIBYTE

STALE_UPLOAD_AGE_SECONDS = 24 * 60 * 60


def flush_to_disk(path: Path) -> None:
    """Make a file's content, or a directory's entries, survive a power failure."""
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class MediaStorage:
    def __init__(self, media_directory: Path) -> None:
        self._media_directory = media_directory
        self._upload_directory = media_directory / "uploads"

    def create_directories(self) -> None:
        self._upload_directory.mkdir(parents=True, exist_ok=True)

    def get_asset_path(self, user_id: UUID, asset_key: UUID) -> Path:
        return self._get_user_directory(user_id) / str(asset_key)

    @asynccontextmanager
    async def stage_upload(self, upload: UploadFile) -> AsyncIterator[Path]:
        """Yield a temporary copy on the media volume, from which a rename is atomic."""
        staged_path = self._upload_directory / str(uuid4())
        try:
            async with aiofiles.open(staged_path, "wb") as staged_file:
                while chunk := await upload.read(MEBIBYTE):
                    await staged_file.write(chunk)
            await run_in_threadpool(flush_to_disk, staged_path)
            yield staged_path
        finally:
            await run_in_threadpool(staged_path.unlink, missing_ok=True)

    def commit_upload(self, staged_path: Path, user_id: UUID, asset_key: UUID) -> None:
        asset_path = self.get_asset_path(user_id, asset_key)
        asset_path.parent.mkdir(exist_ok=True)
        staged_path.replace(asset_path)
        flush_to_disk(asset_path.parent)

    def delete_user_directory(self, user_id: UUID) -> None:
        user_directory = self._get_user_directory(user_id)
        if user_directory.exists():
            shutil.rmtree(user_directory)

    def delete_stale_uploads(self) -> None:
        """Delete the staged files that a killed process left."""
        for staged_path in self._upload_directory.iterdir():
            # An upload in progress can move its file at any time.
            with suppress(FileNotFoundError):
                if time.time() - staged_path.stat().st_mtime > STALE_UPLOAD_AGE_SECONDS:
                    staged_path.unlink()

    def _get_user_directory(self, user_id: UUID) -> Path:
        return self._media_directory / str(user_id)


async def get_storage(request: Request) -> MediaStorage:
    storage: MediaStorage = request.app.state.storage
    return storage


AppStorage = Annotated[MediaStorage, Depends(get_storage)]
