from fastapi.testclient import TestClient

from asterism.main import create_app
from dev.databases import generate_database_url


def test_reports_ok_when_the_database_answers(client):
    response = client.get("/health")

    assert response.status_code == 200
    assert response.json() == {"status": "ok"}


def test_reports_503_when_the_database_is_unavailable(settings):
    settings.database_url = generate_database_url(settings.database_url)
    client = TestClient(create_app(settings))

    response = client.get("/health")

    assert response.status_code == 503
    assert response.json() == {
        "code": "database_unavailable",
        "message": "The database is unavailable",
    }
