"""Reads and writes of pages of records. They bypass ORM instances, which cost more than the SQL."""

from collections.abc import Iterable
from operator import attrgetter
from typing import NamedTuple
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.orm import Session

from asterism.bulk import copy_rows, match_any
from asterism.sync.models import Record
from asterism.sync.schemas import MAX_PAGE_PAYLOAD_BYTES, MAX_PAGE_RECORD_COUNT, SyncRecord

FIELD_NAMES = list(SyncRecord.model_fields)
FIELD_COLUMNS = [Record.__table__.c[name] for name in FIELD_NAMES]
# PostgreSQL reads the length without loading the value.
PAYLOAD_BYTES = func.coalesce(func.octet_length(Record.payload), 0)

# Built once, because building these statements takes about as long as running them.
SELECT_PAYLOAD_SIZES = select(Record.id, PAYLOAD_BYTES).where(
    Record.user_id == bindparam("user_id"), match_any(Record.id, bindparam("ids"))
)
PAGE_CANDIDATES = (
    select(
        *FIELD_COLUMNS,
        Record.sequence,
        func.sum(PAYLOAD_BYTES).over(order_by=Record.sequence).label("cumulative_bytes"),
        func.lead(Record.sequence).over(order_by=Record.sequence).label("next_sequence"),
    )
    .where(
        Record.user_id == bindparam("user_id"),
        Record.sequence > bindparam("position"),
        Record.sequence <= bindparam("max_sequence"),
        ~match_any(Record.id, bindparam("excluded_ids")),
    )
    .order_by(Record.sequence)
    .limit(MAX_PAGE_RECORD_COUNT)
    .subquery()
)
SELECT_PAGE = (
    select(PAGE_CANDIDATES)
    .where(PAGE_CANDIDATES.c.cumulative_bytes <= MAX_PAGE_PAYLOAD_BYTES)
    .order_by(PAGE_CANDIDATES.c.sequence)
)

record_list_adapter = TypeAdapter(list[SyncRecord])


class Page(NamedTuple):
    records: list[SyncRecord]
    # The next page starts after this sequence number.
    position: int
    has_more: bool


def convert_rows(rows: Iterable[Iterable[object]]) -> list[SyncRecord]:
    """Each row starts with `FIELD_COLUMNS`. Further columns are ignored."""
    values = [dict(zip(FIELD_NAMES, row, strict=False)) for row in rows]
    return record_list_adapter.validate_python(values)


def get_payload_sizes(session: Session, user_id: UUID, ids: list[UUID]) -> dict[UUID, int]:
    """Return the payload size in bytes of each stored record among `ids`."""
    if not ids:
        return {}
    return dict(session.execute(SELECT_PAYLOAD_SIZES, {"user_id": user_id, "ids": ids}).all())


def get_records(session: Session, user_id: UUID, ids: list[UUID]) -> dict[UUID, SyncRecord]:
    if not ids:
        return {}
    rows = session.execute(
        select(*FIELD_COLUMNS).where(Record.user_id == user_id, match_any(Record.id, ids))
    ).all()
    return {record.id: record for record in convert_rows(rows)}


def read_page(
    session: Session,
    user_id: UUID,
    position: int,
    max_sequence: int,
    excluded_ids: list[UUID],
) -> Page:
    """Read the records after `position`, in sequence order, up to the limits of a page."""
    if position == max_sequence:
        return Page([], position, has_more=False)
    parameters = {
        "user_id": user_id,
        "position": position,
        "max_sequence": max_sequence,
        "excluded_ids": excluded_ids,
    }
    rows = session.execute(SELECT_PAGE, parameters).all()
    if rows and rows[-1].next_sequence is not None:
        return Page(convert_rows(rows), rows[-1].sequence, has_more=True)
    return Page(convert_rows(rows), max_sequence, has_more=False)


def delete_records(session: Session, user_id: UUID, ids: list[UUID]) -> None:
    if ids:
        session.execute(
            delete(Record).where(Record.user_id == user_id, match_any(Record.id, ids)),
            execution_options={"synchronize_session": False},
        )


def insert_records(
    session: Session, user_id: UUID, records: list[SyncRecord], first_sequence: int
) -> None:
    get_field_values = attrgetter(*FIELD_NAMES)
    rows = (
        (user_id, sequence, *get_field_values(record))
        for sequence, record in enumerate(records, first_sequence)
    )
    copy_rows(session, Record, ["user_id", "sequence", *FIELD_NAMES], rows)
