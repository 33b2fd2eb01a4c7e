"""PostgreSQL advisory locks. They apply across replicas and end with the transaction."""

from enum import IntEnum

from sqlalchemy import func, select
from sqlalchemy.orm import Session


class LockNamespace(IntEnum):
    """A transaction that takes several locks takes them in this order, to avoid deadlocks."""

    JOB = 1
    CLIENT_IP = 2
    EMAIL = 3


def acquire_lock(session: Session, namespace: LockNamespace, key: str) -> None:
    session.execute(select(func.pg_advisory_xact_lock(namespace.value, func.hashtext(key))))


def try_acquire_lock(session: Session, namespace: LockNamespace, key: str) -> bool:
    """Return False, without waiting, if another transaction holds the lock."""
    query = select(func.pg_try_advisory_xact_lock(namespace.value, func.hashtext(key)))
    return bool(session.scalar(query))
