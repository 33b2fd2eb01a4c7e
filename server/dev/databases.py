"""Creation, migration and removal of development and test databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg.sql import SQL, Identifier
from sqlalchemy import make_url

from asterism.database import CONNECT_TIMEOUT_SECONDS
from dev.settings import SERVER_DIRECTORY


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL has no database name")
    return database_name


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        cursor = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if cursor.fetchone() is None:
            connection.execute(SQL("CREATE DATABASE {}").format(Identifier(database_name)))


def drop_database(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(SQL("DROP DATABASE {} WITH (FORCE)").format(Identifier(database_name)))


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def generate_database_url(base_url: str) -> str:
    """Return the URL of a database that does not exist, on the server of `base_url`."""
    url = make_url(base_url).set(database=f"asterism_test_{uuid4().hex}")
    return url.render_as_string(hide_password=False)


@contextmanager
def create_temporary_database(base_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database on the server of `base_url`, then drop it."""
    database_url = generate_database_url(base_url)
    create_database_if_missing(database_url)
    try:
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)
