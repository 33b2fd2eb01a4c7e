"""Cursors, and the commits that they are checked against.

A cursor is `<position>.<sequence>.<tag>`: the last sequence number that the client has read, then
the user's newest commit when the cursor was issued. If the database lacks that commit, it has lost
data that the client considers stored.
"""

import re
import secrets
from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, delete, func, insert, select
from sqlalchemy.orm import Session

from asterism.errors import ApiError
from asterism.sync.models import Commit

# A cursor stays valid for at least this long after it was issued.
COMMIT_RETENTION = timedelta(days=90)
# 18 digits always fit in a BIGINT.
CURSOR_PATTERN = re.compile(r"(?P<position>[0-9]{1,18})\.(?P<sequence>[0-9]{1,18})\.(?P<tag>\w+)")


class Head(NamedTuple):
    """A user's newest commit."""

    sequence: int
    tag: str


INITIAL_HEAD = Head(sequence=0, tag="0")
SELECT_HEAD = (
    select(Commit.sequence, Commit.tag)
    .where(Commit.user_id == bindparam("user_id"))
    .order_by(Commit.sequence.desc())
    .limit(1)
)


def get_head(session: Session, user_id: UUID) -> Head:
    row = session.execute(SELECT_HEAD, {"user_id": user_id}).one_or_none()
    return Head(*row) if row else INITIAL_HEAD


def advance_head(session: Session, user_id: UUID, sequence: int) -> Head:
    tag = secrets.token_hex(8)
    session.execute(insert(Commit).values(user_id=user_id, sequence=sequence, tag=tag))
    return Head(sequence, tag)


def has_commit(session: Session, user_id: UUID, head: Head) -> bool:
    query = select(Commit.tag).where(Commit.user_id == user_id, Commit.sequence == head.sequence)
    return session.scalar(query) == head.tag


def delete_expired_commits(session: Session) -> None:
    """Keep each user's newest expired commit, which was still the head at the cutoff time."""
    oldest_heads = (
        select(Commit.user_id, func.max(Commit.sequence).label("sequence"))
        .where(Commit.created_at <= func.now() - COMMIT_RETENTION)
        .group_by(Commit.user_id)
        .subquery()
    )
    session.execute(
        delete(Commit).where(
            Commit.user_id == oldest_heads.c.user_id, Commit.sequence < oldest_heads.c.sequence
        ),
        execution_options={"synchronize_session": False},
    )
    session.commit()


def format_cursor(position: int, head: Head) -> str:
    return f"{position}.{head.sequence}.{head.tag}"


def resolve_position(session: Session, user_id: UUID, cursor: str | None, head: Head) -> int:
    if cursor is None:
        return 0
    if match := CURSOR_PATTERN.fullmatch(cursor):
        position = int(match["position"])
        cursor_head = Head(int(match["sequence"]), match["tag"])
        is_known = cursor_head in (head, INITIAL_HEAD) or has_commit(session, user_id, cursor_head)
        if is_known and position <= cursor_head.sequence:
            return position
    raise ApiError(
        HTTPStatus.CONFLICT,
        "cursor_reset",
        "cursor is unknown; push every record again and pull with a null cursor",
    )
