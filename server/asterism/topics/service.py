from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, func, select
from sqlalchemy.orm import Session

from asterism.errors import ApiError, ContentTooLargeError, QuotaExceededError
from asterism.settings import MEBIBYTE
from asterism.topics.models import TopicMessage
from asterism.topics.schemas import Message
from asterism.users.service import lock_user

MAX_TOPIC_COUNT = 100
MAX_MESSAGE_COUNT = 10_000
MAX_MESSAGE_BYTES = 64 * 1024
# A full topic holds 625 MiB, which neither this process nor a phone should load at once.
MAX_FETCH_BYTES = 16 * MEBIBYTE

VALUE_BYTES = func.octet_length(TopicMessage.value)


def match_topic(user_id: UUID, name: str) -> ColumnElement[bool]:
    return and_(TopicMessage.user_id == user_id, TopicMessage.topic_name == name)


def check_topic_count(session: Session, user_id: UUID) -> None:
    topic_count = session.execute(
        select(func.count(TopicMessage.topic_name.distinct())).filter_by(user_id=user_id)
    ).scalar_one()
    if topic_count >= MAX_TOPIC_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "too_many_topics",
            f"The account has the maximum number of topics: max_topic_count={MAX_TOPIC_COUNT}",
        )


def push_message(session: Session, user_id: UUID, name: str, value: str, quota_bytes: int) -> int:
    """Return the topic's message count, including the new message."""
    byte_count = len(value.encode())
    if byte_count > MAX_MESSAGE_BYTES:
        raise ContentTooLargeError(MAX_MESSAGE_BYTES)
    user = lock_user(session, user_id)
    if user.storage_bytes + byte_count > quota_bytes:
        raise QuotaExceededError(quota_bytes)

    message_count, last_sequence = session.execute(
        select(func.count(), func.coalesce(func.max(TopicMessage.sequence), 0)).where(
            match_topic(user_id, name)
        )
    ).one()
    if message_count == 0:
        check_topic_count(session, user_id)
    if message_count >= MAX_MESSAGE_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            "topic_full",
            f"The topic has the maximum number of messages: max_message_count={MAX_MESSAGE_COUNT}",
        )

    session.add(
        TopicMessage(user_id=user_id, topic_name=name, sequence=last_sequence + 1, value=value)
    )
    user.storage_bytes += byte_count
    session.commit()
    return int(message_count) + 1


def fetch_messages(session: Session, user_id: UUID, name: str, limit: int | None) -> list[Message]:
    """Return the newest `limit` messages, oldest first."""
    sizes = session.execute(
        select(TopicMessage.sequence, VALUE_BYTES.label("byte_count"))
        .where(match_topic(user_id, name))
        .order_by(TopicMessage.sequence.desc())
        .limit(None if limit is None else min(limit, MAX_MESSAGE_COUNT))
    ).all()
    if not sizes:
        return []
    if sum(row.byte_count for row in sizes) > MAX_FETCH_BYTES:
        raise ApiError(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            "response_too_large",
            f"The messages exceed the size limit; lower limit: max_bytes={MAX_FETCH_BYTES}",
        )

    rows = session.execute(
        select(TopicMessage.value, TopicMessage.created_at)
        .where(match_topic(user_id, name))
        .where(TopicMessage.sequence.between(sizes[-1].sequence, sizes[0].sequence))
        .order_by(TopicMessage.sequence)
    )
    return [Message(value=row.value, created_at=row.created_at) for row in rows]


def shrink_topic(session: Session, user_id: UUID, name: str, retain_count: int) -> int:
    """Return the number of deleted messages."""
    user = lock_user(session, user_id)
    newest_deleted_sequence = (
        select(TopicMessage.sequence)
        .where(match_topic(user_id, name))
        .order_by(TopicMessage.sequence.desc())
        .offset(min(retain_count, MAX_MESSAGE_COUNT))
        .limit(1)
        .scalar_subquery()
    )
    byte_counts = session.scalars(
        delete(TopicMessage)
        .where(match_topic(user_id, name), TopicMessage.sequence <= newest_deleted_sequence)
        .returning(VALUE_BYTES)
    ).all()
    user.storage_bytes -= sum(byte_counts)
    session.commit()
    return len(byte_counts)
