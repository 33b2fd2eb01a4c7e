import pytest
from fastapi.testclient import TestClient

from asterism.errors import ApiError


@pytest.fixture(autouse=True)
def add_example_routes(app):
    @app.post("/counts")
    def save_counts(counts: dict[str, int]):
        return counts

    @app.get("/expected-error")
    def raise_expected_error():
        raise ApiError(409, "name_taken", "Name already exists: name=A")

    @app.get("/unexpected-error")
    def raise_unexpected_error():
        raise RuntimeError("internal detail")


def test_returns_the_code_and_message_of_an_api_error(client):
    response = client.get("/expected-error")

    assert response.status_code == 409
    assert response.json() == {"code": "name_taken", "message": "Name already exists: name=A"}


def test_reports_an_unknown_route(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


def test_names_the_invalid_field(client):
    response = client.post("/counts", json={"tasks": None})

    assert response.status_code == 422
    assert response.json() == {
        "code": "invalid_request",
        "message": "body.tasks: Input should be a valid integer",
    }


@pytest.mark.parametrize("body", ["", "{", "[]", r'{"\ud800": null}'])
def test_rejects_a_malformed_body(client, body):
    response = client.post("/counts", content=body, headers={"Content-Type": "application/json"})

    assert response.status_code == 422
    assert response.json()["code"] == "invalid_request"


def test_hides_the_detail_of_an_unexpected_error(app):
    client = TestClient(app, raise_server_exceptions=False)

    response = client.get("/unexpected-error")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_server_error", "message": "Internal Server Error"}
