"""Comparison of the stored assets with the keys that records use."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, bindparam, delete, func, literal_column, select, update
from sqlalchemy.orm import Session

from asterism.bulk import match_any
from asterism.media.models import Asset
from asterism.media.storage import MediaStorage
from asterism.sync.models import Record
from asterism.users.models import User
from asterism.users.service import iterate_locked_users

UNUSED_ASSET_RETENTION = timedelta(days=30)

# The partial index applies only if the empty array is a literal, not a parameter.
SELECT_USED_KEYS = select(func.unnest(Record.asset_keys, type_=Uuid())).where(
    Record.user_id == bindparam("owner_id"), Record.asset_keys != literal_column("'{}'")
)
SELECT_STORED_KEYS = select(Asset.key).where(Asset.user_id == bindparam("owner_id"))
SELECT_MISSING_KEYS = SELECT_USED_KEYS.except_(SELECT_STORED_KEYS)


def list_missing_asset_keys(session: Session, user_id: UUID) -> list[UUID]:
    return sorted(session.scalars(SELECT_MISSING_KEYS, {"owner_id": user_id}))


def mark_assets_used(session: Session, user_id: UUID, asset_keys: Collection[UUID]) -> None:
    session.execute(
        update(Asset)
        .where(
            Asset.user_id == user_id,
            match_any(Asset.key, list(asset_keys)),
            Asset.unused_since.is_not(None),
        )
        .values(unused_since=None)
    )


def mark_unused_assets(session: Session, user_id: UUID) -> None:
    unused_keys = SELECT_STORED_KEYS.except_(SELECT_USED_KEYS)
    session.execute(
        update(Asset)
        .where(Asset.user_id == user_id, Asset.key.in_(unused_keys), Asset.unused_since.is_(None))
        .values(unused_since=func.now()),
        {"owner_id": user_id},
    )


def delete_asset_rows(session: Session, user: User, *conditions: ColumnElement[bool]) -> list[UUID]:
    """Release the assets' storage and return their keys. The caller holds the user's lock."""
    rows = session.execute(
        delete(Asset)
        .where(Asset.user_id == user.id, *conditions)
        .returning(Asset.key, Asset.byte_count)
    ).all()
    user.storage_bytes -= sum(row.byte_count for row in rows)
    return [row.key for row in rows]


def delete_unused_assets(session: Session, storage: MediaStorage) -> None:
    is_expired = Asset.unused_since <= func.now() - UNUSED_ASSET_RETENTION
    for user in iterate_locked_users(session, select(Asset.user_id)):
        mark_unused_assets(session, user.id)
        for asset_key in delete_asset_rows(session, user, is_expired):
            storage.get_asset_path(user.id, asset_key).unlink(missing_ok=True)
