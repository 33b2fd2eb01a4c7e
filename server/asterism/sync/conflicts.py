"""The conflict rule. The app has the same rule, and `conflict_cases.json` tests both."""

from typing import NamedTuple

from asterism.sync.schemas import SyncRecord


class Resolution(NamedTuple):
    winner: SyncRecord
    conflict: SyncRecord | None


def resolve_conflict(stored: SyncRecord | None, incoming: SyncRecord) -> Resolution:
    if stored is None:
        return Resolution(incoming, None)
    if stored.revision_id == incoming.revision_id:
        return Resolution(stored, None)
    loser, winner = sorted(
        [stored, incoming], key=lambda record: (record.updated_at, record.revision_id)
    )
    if can_drop_loser(winner, loser):
        return Resolution(winner, None)
    return Resolution(winner, create_conflict_record(loser))


def can_drop_loser(winner: SyncRecord, loser: SyncRecord) -> bool:
    last_seen_at = winner.version_vector.get(loser.device_id)
    return (
        (last_seen_at is not None and last_seen_at >= loser.updated_at)
        or loser.payload in (None, winner.payload)
        or loser.kind in ("link", "conflict")
    )


def create_conflict_record(loser: SyncRecord) -> SyncRecord:
    return loser.model_copy(
        update={
            "kind": "conflict",
            "id": loser.revision_id,
            "source_record_id": loser.id,
            "deleted_at": None,
        }
    )
