"""Removal of the content of deleted records. Their tombstones remain."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, exists, func, or_, select, update
from sqlalchemy.orm import Session, aliased

from asterism.sync.models import Record
from asterism.sync.repository import PAYLOAD_BYTES
from asterism.users.service import iterate_locked_users

DELETION_RETENTION = timedelta(days=30)


def match_purgeable_records() -> ColumnElement[bool]:
    """Match expired deletions, and their conflicts once those are as old."""
    cutoff = func.now() - DELETION_RETENTION
    source = aliased(Record)
    has_expired_source = exists().where(
        source.user_id == Record.user_id,
        source.id == Record.source_record_id,
        source.deleted_at.is_not(None),
        source.stored_at <= cutoff,
    )
    return and_(
        Record.payload.is_not(None),
        Record.stored_at <= cutoff,
        or_(
            Record.deleted_at.is_not(None),
            and_(Record.source_record_id.is_not(None), has_expired_source),
        ),
    )


def purge_deleted_records(session: Session) -> None:
    """Sequence numbers do not change, because each device purges its own copy."""
    is_purgeable = match_purgeable_records()
    for user in iterate_locked_users(session, select(Record.user_id).where(is_purgeable)):
        condition = and_(Record.user_id == user.id, is_purgeable)
        user.storage_bytes -= session.scalar(select(func.sum(PAYLOAD_BYTES)).where(condition)) or 0
        session.execute(update(Record).where(condition).values(payload=None, asset_keys=None))
