import traceback
from concurrent.futures import ThreadPoolExecutor

import psycopg
import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import text
from sqlalchemy.exc import DataError

from asterism.database import Base, DatabaseSession
from tests.support.devices import create_record, get_error


def test_migrations_match_the_models(client):
    with client.app.state.database.engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), Base.metadata)

    assert differences == []


def test_rolls_back_what_a_route_did_not_commit(app, client, database_url):
    @app.post("/tables")
    def create_table(session: DatabaseSession):
        session.execute(text("CREATE TABLE uncommitted (id integer)"))

    client.post("/tables").raise_for_status()

    with psycopg.connect(database_url) as connection:
        assert connection.execute("SELECT to_regclass('uncommitted')").fetchone() == (None,)


def test_reconnects_after_postgresql_closes_the_connections(client, database_url):
    client.get("/health")
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )

    response = client.get("/health")

    assert response.status_code == 200


def test_serves_more_concurrent_requests_than_connections_and_threads(app, client):
    @app.get("/slow-query")
    def run_slow_query(session: DatabaseSession) -> int:
        return session.scalar(text("SELECT 1 FROM pg_sleep(0.1)"))

    with ThreadPoolExecutor(max_workers=200) as executor:
        responses = list(executor.map(client.get, ["/slow-query"] * 200))

    assert {response.status_code for response in responses} == {200}


def test_responds_with_503_when_a_lock_is_not_released(app, device, connection, monkeypatch):
    monkeypatch.setattr("asterism.database.LOCK_TIMEOUT", "1ms")
    app.state.database.engine.dispose()

    with connection.transaction():
        connection.execute("SELECT 1 FROM users FOR UPDATE")
        response = device.post_sync([create_record()])

    assert get_error(response) == (503, "database_unavailable")


def test_serves_a_pull_while_a_push_holds_the_lock(device, connection):
    record = create_record()
    device.push_records(record)

    with connection.transaction():
        connection.execute("SELECT 1 FROM users FOR UPDATE")
        records = device.pull_records()

    assert records == [record]


def test_omits_parameter_values_from_a_database_error(client):
    parameters = {"value": "private text"}

    with (
        client.app.state.database.create_session() as session,
        pytest.raises(DataError) as error_info,
    ):
        session.execute(text("SELECT CAST(:value AS integer)"), parameters)

    assert "private text" not in "".join(traceback.format_exception(error_info.value))
