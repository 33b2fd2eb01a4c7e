import pytest
from fastapi.testclient import TestClient

from asterism.main import create_app
from asterism.settings import Settings
from dev.databases import create_temporary_database
from dev.settings import DevelopmentSettings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database(DevelopmentSettings().database_url) as url:
        yield url


@pytest.fixture
def app(database_url):
    return create_app(Settings(database_url=database_url))


@pytest.fixture
def client(app):
    with TestClient(app) as test_client:
        yield test_client
