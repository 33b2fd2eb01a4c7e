"""Application of the conflict rule and the size limits to a pushed page."""

from collections.abc import Iterator, Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from asterism.media.usage import mark_assets_used
from asterism.settings import MEBIBYTE
from asterism.sync import repository
from asterism.sync.conflicts import resolve_conflict
from asterism.sync.schemas import (
    MAX_PAGE_PAYLOAD_BYTES,
    MAX_RECORD_PAYLOAD_BYTES,
    RejectedRecord,
    RejectionCode,
    SyncRecord,
)
from asterism.users.models import User

# How far deletions may exceed the quota. A deleted record keeps its payload until the purge, so
# without this bound an account could store any amount as deleted records.
DELETION_ALLOWANCE_BYTES = 256 * MEBIBYTE


def split_into_batches(
    records: list[SyncRecord], stored_sizes: Mapping[UUID, int]
) -> Iterator[list[SyncRecord]]:
    """Bound the stored payload that is in memory at once: a small page can replace 500 MB."""
    batch: list[SyncRecord] = []
    batch_bytes = 0
    for record in records:
        if batch_bytes > MAX_PAGE_PAYLOAD_BYTES:
            yield batch
            batch, batch_bytes = [], 0
        batch.append(record)
        batch_bytes += stored_sizes.get(record.id, 0)
    yield batch


class PageWriter:
    """Stores one pushed page. The caller holds the lock on the user's row, and commits."""

    def __init__(self, session: Session, user: User, last_sequence: int, quota_bytes: int) -> None:
        self._session = session
        self._user = user
        self._quota_bytes = quota_bytes
        # Copied because each access to an ORM attribute is tracked, which is slow for each record.
        self._storage_bytes = user.storage_bytes
        self.last_sequence = last_sequence
        self.rejected_records: list[RejectedRecord] = []
        # The records whose current revision is the pushed one.
        self.current_ids: list[UUID] = []
        self.has_conflicts = False

    def write_page(self, records: list[SyncRecord]) -> None:
        # Pushed conflicts go first, because resolving another record can derive the same conflict.
        self._write_records([record for record in records if record.kind == "conflict"])
        self._write_records([record for record in records if record.kind != "conflict"])
        self._user.storage_bytes = self._storage_bytes

    def _write_records(self, records: list[SyncRecord]) -> None:
        stored_sizes = self._get_stored_sizes(records)
        for batch in split_into_batches(records, stored_sizes):
            stored_ids = [record.id for record in batch if record.id in stored_sizes]
            stored_records = repository.get_records(self._session, self._user.id, stored_ids)
            if changes := self._plan_changes(batch, stored_records):
                replaced_ids = [record.id for record in changes if record.id in stored_records]
                self._save_changes(changes, replaced_ids)

    def _get_stored_sizes(self, records: list[SyncRecord]) -> dict[UUID, int]:
        ids = [record.id for record in records]
        return repository.get_payload_sizes(self._session, self._user.id, ids)

    def _plan_changes(
        self, records: list[SyncRecord], stored_records: Mapping[UUID, SyncRecord]
    ) -> list[SyncRecord]:
        """Return the rows to write. A winner and its conflict are accepted or rejected together."""
        resolutions = [
            resolve_conflict(stored_records.get(record.id), record) for record in records
        ]
        conflicts = [conflict for _, conflict in resolutions if conflict]
        self.has_conflicts |= bool(conflicts)
        used_ids = {*self._get_stored_sizes(conflicts), *(record.id for record in records)}

        changes: list[SyncRecord] = []
        for record, (winner, conflict) in zip(records, resolutions, strict=True):
            stored = stored_records.get(record.id)
            record_changes = [record] if winner is record else []
            added_bytes = winner.payload_bytes - (stored.payload_bytes if stored else 0)
            if conflict and conflict.id not in used_ids:
                used_ids.add(conflict.id)
                record_changes.append(conflict)
                added_bytes += conflict.payload_bytes

            if code := self._find_rejection(record, added_bytes):
                self.rejected_records.append(
                    RejectedRecord(kind=record.kind, id=record.id, code=code)
                )
                continue
            changes.extend(record_changes)
            self._storage_bytes += added_bytes
            if winner.revision_id == record.revision_id:
                self.current_ids.append(record.id)
        return changes

    def _find_rejection(self, record: SyncRecord, added_bytes: int) -> RejectionCode | None:
        if record.payload_bytes > MAX_RECORD_PAYLOAD_BYTES:
            return "record_too_large"
        allowance_bytes = 0 if record.deleted_at is None else DELETION_ALLOWANCE_BYTES
        is_over_quota = self._storage_bytes + added_bytes > self._quota_bytes + allowance_bytes
        if is_over_quota and added_bytes > 0:
            return "quota_exceeded"
        return None

    def _save_changes(self, changes: list[SyncRecord], replaced_ids: list[UUID]) -> None:
        # COPY inserts twice as fast as an upsert, but it cannot replace a row.
        repository.delete_records(self._session, self._user.id, replaced_ids)
        repository.insert_records(self._session, self._user.id, changes, self.last_sequence + 1)
        self.last_sequence += len(changes)
        if asset_keys := {key for record in changes for key in record.asset_keys or ()}:
            mark_assets_used(self._session, self._user.id, asset_keys)
