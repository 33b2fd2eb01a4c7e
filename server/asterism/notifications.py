"""Notifications between server processes, over PostgreSQL's LISTEN and NOTIFY.

A notification has no content. Its subject is the id of the user or session that changed.
"""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated
from uuid import UUID

import psycopg
from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from asterism.database import CONNECT_TIMEOUT_SECONDS

CHANNEL = "asterism_updates"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


def notify_subscribers(session: Session, subject_id: UUID) -> None:
    """Queue a notification, which PostgreSQL delivers if the transaction commits."""
    session.execute(select(func.pg_notify(CHANNEL, str(subject_id))))


class NotificationListener:
    """Shares one listening connection between all subscribers of a process."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._events_by_subject: dict[str, set[asyncio.Event]] = {}
        self._is_listening = False

    @contextmanager
    def open_subscription(self, *subject_ids: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set on each notification about one of `subject_ids`.

        It is also set when delivery starts or resumes, because earlier notifications are lost.
        """
        event = asyncio.Event()
        if self._is_listening:
            event.set()
        subjects = {str(subject_id) for subject_id in subject_ids}
        for subject in subjects:
            self._events_by_subject.setdefault(subject, set()).add(event)
        try:
            yield event
        finally:
            for subject in subjects:
                self._events_by_subject[subject].remove(event)
                if not self._events_by_subject[subject]:
                    del self._events_by_subject[subject]

    async def listen_forever(self) -> None:
        while True:
            try:
                await self._listen_until_disconnected()
            except psycopg.Error as error:
                self._is_listening = False
                logger.warning("Notification connection failed: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._database_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            # This connection never writes, so only TCP keepalive detects a failed host.
            keepalives_idle=30,
            keepalives_interval=10,
            keepalives_count=3,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            self._is_listening = True
            for subject in self._events_by_subject:
                self._set_events(subject)
            async for notification in connection.notifies():
                self._set_events(notification.payload)

    def _set_events(self, subject: str) -> None:
        for event in self._events_by_subject.get(subject, ()):
            event.set()


async def get_listener(connection: HTTPConnection) -> NotificationListener:
    listener: NotificationListener = connection.app.state.listener
    return listener


AppListener = Annotated[NotificationListener, Depends(get_listener)]
