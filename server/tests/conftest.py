from contextlib import ExitStack
from uuid import uuid4

import psycopg
import pytest
from fastapi.testclient import TestClient

from asterism.main import create_app
from asterism.settings import Settings
from dev.databases import create_temporary_database
from dev.mailer import DevelopmentMailer
from dev.server_process import run_server_process
from dev.settings import DevelopmentSettings
from tests.support.devices import sign_in
from tests.support.smtp import run_smtp_server


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevelopmentSettings().database_url) as url:
        yield url


@pytest.fixture
def connection(database_url):
    """A direct connection to the database, which it empties first."""
    with psycopg.connect(database_url, autocommit=True) as database_connection:
        database_connection.execute(
            "DELETE FROM users; DELETE FROM records; DELETE FROM sign_in_requests"
        )
        yield database_connection


@pytest.fixture(scope="session")
def base_environment(database_url):
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": "test-secret-0123456789-0123456789",
        "SMTP_URL": "smtp://127.0.0.1",
        "MAIL_FROM": "Asterism <sign-in@example.com>",
        "PUBLIC_URL": "https://api.example.com",
    }


@pytest.fixture
def environment(base_environment, connection, tmp_path):
    """The required settings, for an empty database and an empty media directory."""
    return {**base_environment, "MEDIA_DIRECTORY": str(tmp_path / "media")}


@pytest.fixture
def settings(environment):
    return Settings(**{name.lower(): value for name, value in environment.items()})


@pytest.fixture
def mailer():
    return DevelopmentMailer()


@pytest.fixture
def app(settings, mailer):
    return create_app(settings, mailer)


@pytest.fixture
def client(app):
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def device(client, mailer):
    return sign_in(client, mailer, "ada@example.com")


@pytest.fixture
def second_device(client, mailer):
    """Another session of the account of `device`."""
    return sign_in(client, mailer, "ada@example.com")


@pytest.fixture
def other_user_device(client, mailer):
    return sign_in(client, mailer, "bob@example.com")


@pytest.fixture
def smtp_server():
    with run_smtp_server() as server:
        yield server


@pytest.fixture
def start_server(environment, smtp_server, tmp_path):
    """Starts a production server process that shares the database and the tokens of `client`."""
    with ExitStack() as stack:

        def start_process(**variables):
            all_variables = {**environment, "SMTP_URL": smtp_server.url, **variables}
            log_path = tmp_path / f"{uuid4()}.log"
            return stack.enter_context(run_server_process(all_variables, log_path))

        yield start_process
