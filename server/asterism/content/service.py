import json
from pathlib import Path
from typing import Any

from asterism.content.schemas import MEDIA_TYPES_BY_SUFFIX


def read_entries(directory: Path) -> list[dict[str, Any]]:
    """Return the content of each JSON file in `directory`, ordered by file name."""
    return [json.loads(path.read_bytes()) for path in sorted(directory.glob("*.json"))]


def find_media_file(directory: Path, file_name: str) -> Path | None:
    """Look `file_name` up in the directory's listing, so that it never becomes part of a path."""
    media_paths = (path for path in directory.glob("*") if path.suffix in MEDIA_TYPES_BY_SUFFIX)
    return next((path for path in media_paths if path.name == file_name), None)
