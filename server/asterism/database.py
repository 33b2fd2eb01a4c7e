"""The connection pool, the per-request session and the base class of the models."""

from asyncio import Semaphore
from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine, MetaData, create_engine, make_url
from sqlalchemy.orm import DeclarativeBase, Session

POOL_SIZE = 20
CONNECT_TIMEOUT_SECONDS = 5


class Base(DeclarativeBase):
    # Deterministic constraint names let a later migration drop or alter a constraint.
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def create_database_engine(database_url: str) -> Engine:
    """Create an engine from a plain `postgresql://` URL. It connects on first use."""
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_size=POOL_SIZE,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Keeps users' data out of logged exceptions.
        hide_parameters=True,
    )


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(database_url)
        # Requests queue here, on the event loop. If they queued in the pool they could occupy
        # every worker thread, and the requests that hold a connection could never finish.
        self.session_semaphore = Semaphore(POOL_SIZE)


async def open_session(request: Request) -> AsyncIterator[Session]:
    """Provide a session for one request. Whatever the service did not commit is rolled back."""
    database: Database = request.app.state.database
    async with database.session_semaphore:
        session = Session(database.engine, expire_on_commit=False)
        try:
            yield session
        finally:
            await run_in_threadpool(session.close)


# The "function" scope releases the connection before the response is sent to a slow client.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
