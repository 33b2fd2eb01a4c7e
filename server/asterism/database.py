"""The connection pool, the per-request session and the base class of the models."""

from asyncio import Semaphore
from collections.abc import AsyncIterator, Callable
from datetime import datetime
from typing import Annotated, Concatenate, ParamSpec, TypeVar

import psycopg
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from pydantic_core import from_json, to_json
from sqlalchemy import (
    DateTime,
    Engine,
    MetaData,
    Text,
    create_engine,
    event,
    make_url,
)
from sqlalchemy.orm import DeclarativeBase, Session, registry

from asterism.log_redaction import redact_database_error

POOL_SIZE = 20
CONNECT_TIMEOUT_SECONDS = 5
LOCK_TIMEOUT = "15s"

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class Base(DeclarativeBase):
    registry = registry(type_annotation_map={str: Text, datetime: DateTime(timezone=True)})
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


def set_lock_timeout(connection: psycopg.Connection, _pool_entry: object) -> None:
    """Otherwise the retries that wait for a hung replica's lock would occupy every connection."""
    connection.execute("SELECT set_config('lock_timeout', %s, false)", [LOCK_TIMEOUT])
    connection.commit()


def create_database_engine(database_url: str) -> Engine:
    """Create an engine from a plain `postgresql://` URL. It connects on first use."""
    engine = create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        # Unlike `json.dumps`, it accepts UUID keys.
        json_serializer=to_json,
        json_deserializer=from_json,
        pool_size=POOL_SIZE,
        # Replaces the connections that a PostgreSQL restart closed.
        pool_pre_ping=True,
        # Keeps users' data out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine, "connect", set_lock_timeout)
    event.listen(engine, "handle_error", redact_database_error)
    return engine


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_database_engine(database_url)
        # Requests queue here, on the event loop. If they queued in the pool they could occupy
        # every worker thread, and the requests that hold a connection could never finish.
        self.session_semaphore = Semaphore(POOL_SIZE)

    def create_session(self) -> Session:
        return Session(self.engine, expire_on_commit=False)

    async def run_in_session(
        self,
        operation: Callable[Concatenate[Session, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        """Hold a connection only during `operation`, for routes that also wait on the network."""

        def run_operation() -> Result:
            with self.create_session() as session:
                return operation(session, *args, **kwargs)

        async with self.session_semaphore:
            return await run_in_threadpool(run_operation)


async def get_database(connection: HTTPConnection) -> Database:
    database: Database = connection.app.state.database
    return database


AppDatabase = Annotated[Database, Depends(get_database)]


async def open_session(database: AppDatabase) -> AsyncIterator[Session]:
    """Provide a session for one request. Whatever the service did not commit is rolled back."""
    async with database.session_semaphore:
        session = database.create_session()
        try:
            yield session
        finally:
            await run_in_threadpool(session.close)


# The "function" scope releases the connection before the response is sent to a slow client.
DatabaseSession = Annotated[Session, Depends(open_session, scope="function")]
