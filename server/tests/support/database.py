"""Manipulation of the test database's time and availability."""

from contextlib import contextmanager
from datetime import timedelta

from dev.databases import connect_to_maintenance_database, get_database_name

TIME_COLUMNS_BY_TABLE = {
    "assets": "unused_since",
    "commits": "created_at",
    "records": "stored_at",
    "sign_in_requests": "created_at",
    "user_sessions": "last_used_at",
}


def advance_time(connection, **duration):
    """The server uses PostgreSQL's clock, so this moves the stored times back instead."""
    for table, column in TIME_COLUMNS_BY_TABLE.items():
        connection.execute(f"UPDATE {table} SET {column} = {column} - %s", [timedelta(**duration)])


def count_rows(connection, table):
    return connection.execute(f"SELECT count(*) FROM {table}").fetchone()[0]


@contextmanager
def simulate_outage(database_url):
    """Close every connection to the database and refuse new ones, as a restart does."""
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [name],
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
