import jwt
import pytest

from tests.support.database import advance_time
from tests.support.devices import ASSET_KEY, Device, get_error

PUBLIC_ROUTES = [
    "GET /auth/link",
    "GET /health",
    "GET /tutorials/{fileName}",
    "POST /auth/request",
    "POST /auth/verify",
]


def list_accessible_routes(app, send_request):
    return sorted(
        f"{method.upper()} {path}"
        for path, operations in app.openapi()["paths"].items()
        for method in operations
        if send_request(method, path.replace("{assetKey}", ASSET_KEY)).status_code != 401
    )


def read_claims(device):
    return jwt.decode(device.token, options={"verify_signature": False})


def test_serves_only_the_public_routes_without_a_token(app, client):
    assert list_accessible_routes(app, client.request) == PUBLIC_ROUTES


def test_serves_only_the_public_routes_after_sign_out(app, device):
    response = device.send_request("POST", "/auth/logout")

    assert response.status_code == 204
    assert list_accessible_routes(app, device.send_request) == PUBLIC_ROUTES


def test_retains_the_other_sessions_of_the_account_on_sign_out(device, second_device):
    device.send_request("POST", "/auth/logout").raise_for_status()

    assert second_device.send_request("GET", "/me").status_code == 200


@pytest.mark.parametrize("header", [b"Bearer", b"Bearer a.b.c", b"Basic YTpi", b"Bearer \xff"])
def test_rejects_a_malformed_authorization_header(client, header):
    assert get_error(client.get("/me", headers={"Authorization": header})) == (401, "unauthorized")


@pytest.mark.parametrize(("key", "algorithm"), [("x" * 32, "HS256"), (None, "none")])
def test_rejects_a_token_that_the_server_did_not_sign(client, device, key, algorithm):
    token = jwt.encode(read_claims(device), key, algorithm)

    assert get_error(Device(client, token).send_request("GET", "/me")) == (401, "unauthorized")


def test_rejects_a_token_whose_session_belongs_to_another_user(
    client, settings, device, other_user_device
):
    claims = {**read_claims(other_user_device), "sub": read_claims(device)["sub"]}
    token = jwt.encode(claims, settings.jwt_secret)

    assert get_error(Device(client, token).send_request("GET", "/me")) == (401, "unauthorized")


def test_ends_a_session_after_90_days_without_use(device, connection):
    advance_time(connection, days=90)

    assert get_error(device.send_request("GET", "/me")) == (401, "unauthorized")


def test_extends_a_session_on_use(device, connection):
    advance_time(connection, days=89)
    device.send_request("GET", "/me")
    advance_time(connection, days=89)

    assert device.send_request("GET", "/me").status_code == 200
