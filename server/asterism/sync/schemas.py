from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator
from pydantic.json_schema import SkipJsonSchema

from asterism.schemas import ApiSchema, StorableText
from asterism.settings import MEBIBYTE
from asterism.users.models import Entitlement

MAX_PAGE_RECORD_COUNT = 500
MAX_PAGE_PAYLOAD_BYTES = 4 * MEBIBYTE
MAX_RECORD_PAYLOAD_BYTES = MEBIBYTE
# The quota counts only payloads, so a record's other collections need their own bounds.
MAX_VERSION_VECTOR_LENGTH = 1000
# More keys than fit in a payload of the maximum size.
MAX_ASSET_KEY_COUNT = 30_000
# The largest integer that JavaScript represents exactly.
MAX_SAFE_INTEGER = 2**53 - 1

RecordKind = Literal[
    "universe", "objectType", "object", "link", "automation", "savedQuery", "conflict"
]
RejectionCode = Literal["record_too_large", "quota_exceeded"]
Timestamp = Annotated[int, Field(strict=True, ge=0, le=MAX_SAFE_INTEGER)]
AssetKeys = Annotated[list[UUID], Field(max_length=MAX_ASSET_KEY_COUNT)]


def is_none(value: object) -> bool:
    return value is None


class SyncRecord(ApiSchema):
    """One revision of a record. Times are milliseconds since the epoch.

    `payload` is JSON text that the server never parses. It is null after a purge.
    """

    kind: RecordKind
    id: UUID
    updated_at: Timestamp
    deleted_at: Timestamp | None
    revision_id: UUID
    device_id: UUID
    version_vector: dict[UUID, Timestamp] = Field(max_length=MAX_VERSION_VECTOR_LENGTH)
    payload: StorableText | None
    asset_keys: AssetKeys | SkipJsonSchema[None] = Field(default=None, exclude_if=is_none)
    source_record_id: UUID | SkipJsonSchema[None] = Field(default=None, exclude_if=is_none)

    @property
    def payload_bytes(self) -> int:
        return len(self.payload.encode()) if self.payload else 0


class SyncRequest(ApiSchema):
    """`cursor` is null at first, and then the `cursor` of the previous response."""

    cursor: StorableText | None
    records: list[SyncRecord] = Field(max_length=MAX_PAGE_RECORD_COUNT, fail_fast=True)

    @field_validator("records")
    @classmethod
    def check_unique_ids(cls, records: list[SyncRecord]) -> list[SyncRecord]:
        if len({record.id for record in records}) < len(records):
            raise ValueError("a page must not contain the same id twice")
        return records

    @field_validator("records")
    @classmethod
    def check_page_size(cls, records: list[SyncRecord]) -> list[SyncRecord]:
        sizes = (record.payload_bytes for record in records)
        # An oversized record is rejected individually and must not fail its page.
        if sum(size for size in sizes if size <= MAX_RECORD_PAYLOAD_BYTES) > MAX_PAGE_PAYLOAD_BYTES:
            raise ValueError(f"a page must not exceed {MAX_PAGE_PAYLOAD_BYTES} bytes of payload")
        return records


class RejectedRecord(ApiSchema):
    kind: RecordKind
    id: UUID
    code: RejectionCode


class SyncResponse(ApiSchema):
    """`records` omits the revisions that the request itself pushed.

    `missingAssetKeys` lists every image that the account's records use and the server lacks.
    """

    cursor: str
    has_more: bool
    records: list[SyncRecord]
    rejected_records: list[RejectedRecord]
    missing_asset_keys: list[UUID]
    entitlement: Entitlement


class SubscribeMessage(ApiSchema):
    """The client's first message on the updates socket."""

    token: str
