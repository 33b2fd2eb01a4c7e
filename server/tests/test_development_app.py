import pytest
from fastapi.testclient import TestClient

from dev.main import create_development_app
from tests.support.devices import request_code, verify_code


@pytest.fixture
def development_client(settings):
    with TestClient(create_development_app(settings)) as test_client:
        yield test_client


def test_serves_the_latest_code_of_an_address(development_client):
    request_code(development_client, "ada@example.com")
    request_id = request_code(development_client, "ada@example.com").json()["requestId"]
    request_code(development_client, "bob@example.com")

    mail = development_client.get("/dev/mail/latest?email=Ada@example.com").json()

    assert verify_code(development_client, request_id, mail["code"]).status_code == 200


def test_prints_the_code(development_client, capsys):
    request_code(development_client)

    code = development_client.get("/dev/mail/latest").json()["code"]

    assert f"Sign-in code for ada@example.com: {code}" in capsys.readouterr().out


@pytest.mark.parametrize(
    ("origin", "expected_header"),
    [("http://127.0.0.1:5173", "http://127.0.0.1:5173"), ("http://localhost.example.com", None)],
)
def test_allows_only_loopback_origins(development_client, origin, expected_header):
    response = development_client.get("/health", headers={"Origin": origin})

    assert response.headers.get("Access-Control-Allow-Origin") == expected_header


def test_production_has_no_mail_route(client):
    request_code(client)

    assert client.get("/dev/mail/latest").status_code == 404
