import unicodedata
from datetime import datetime
from typing import Annotated

from fastapi import Path
from pydantic import AfterValidator, Field

from asterism.schemas import ApiSchema, StorableText

MAX_NAME_LENGTH = 100


def check_topic_name(name: str) -> str:
    if any(unicodedata.category(character) == "Cc" for character in name):
        raise ValueError("name must not contain a control character")
    # HTTP clients and proxies resolve dot segments, which would address a different topic.
    if any(segment in {".", ".."} for segment in name.split("/")):
        raise ValueError("name must not contain the path segment '.' or '..'")
    return name


TopicName = Annotated[
    str, Path(min_length=1, max_length=MAX_NAME_LENGTH), AfterValidator(check_topic_name)
]
MessageCount = Annotated[int, Field(strict=True, ge=0)]


class PushRequest(ApiSchema):
    value: StorableText


class PushResponse(ApiSchema):
    message_count: int


class FetchRequest(ApiSchema):
    limit: MessageCount | None = None


class Message(ApiSchema):
    value: str
    created_at: datetime


class FetchResponse(ApiSchema):
    messages: list[Message]


class ShrinkRequest(ApiSchema):
    retain_count: MessageCount


class ShrinkResponse(ApiSchema):
    deleted_count: int
