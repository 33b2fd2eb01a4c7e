"""The updates socket, on a real server process. The commits come from another process."""

import json

import pytest

from dev.server_process import run_server_process
from tests.support.database import simulate_outage
from tests.support.devices import create_record
from tests.support.sockets import (
    open_socket,
    receive_close_code,
    receive_message,
    subscribe_to_updates,
)

POLICY_VIOLATION = 1008


@pytest.fixture(scope="module")
def server(base_environment, tmp_path_factory):
    directory = tmp_path_factory.mktemp("updates")
    environment = {**base_environment, "MEDIA_DIRECTORY": str(directory)}
    with run_server_process(environment, directory / "server.log") as server_process:
        yield server_process


def test_prompts_a_sync_once_subscribed(server, device):
    with open_socket(server) as websocket:
        websocket.send(json.dumps({"token": device.token}))

        assert receive_message(websocket) == {"type": "sync"}


def test_prompts_a_sync_after_a_commit(server, device, second_device):
    with subscribe_to_updates(server, device.token) as websocket:
        second_device.push_records(create_record())

        assert receive_message(websocket) == {"type": "sync"}


def test_prompts_a_sync_after_an_upload(server, device, second_device):
    with subscribe_to_updates(server, device.token) as websocket:
        second_device.upload_asset()

        assert receive_message(websocket) == {"type": "sync"}


def test_does_not_prompt_after_the_commit_of_another_user(server, device, other_user_device):
    with (
        subscribe_to_updates(server, device.token) as websocket,
        subscribe_to_updates(server, other_user_device.token) as other_websocket,
    ):
        other_user_device.push_records(create_record())
        receive_message(other_websocket)
        device.send_request("POST", "/auth/logout")

        assert receive_close_code(websocket) == POLICY_VIOLATION


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/me")])
def test_closes_when_the_session_ends(server, device, method, path):
    with subscribe_to_updates(server, device.token) as websocket:
        device.send_request(method, path)

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_stays_open_when_another_session_signs_out(server, device, second_device):
    with subscribe_to_updates(server, device.token) as websocket:
        second_device.send_request("POST", "/auth/logout")
        device.push_records(create_record())

        assert receive_message(websocket) == {"type": "sync"}


def test_refuses_the_token_of_an_ended_session(server, device):
    device.send_request("POST", "/auth/logout")

    with open_socket(server) as websocket:
        websocket.send(json.dumps({"token": device.token}))

        assert receive_close_code(websocket) == POLICY_VIOLATION


@pytest.mark.parametrize(
    "message",
    ["", "{", "[]", '{"token": 1}', '{"token": "a.b.c"}', r'{"token": "\ud800"}', b"\xff"],
)
def test_closes_after_an_invalid_first_message(server, message):
    with open_socket(server) as websocket:
        websocket.send(message)

        assert receive_close_code(websocket) == POLICY_VIOLATION


def test_closes_when_no_token_arrives_in_time(client, monkeypatch):
    monkeypatch.setattr("asterism.sync.updates.TOKEN_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/sync/updates") as websocket:
        assert websocket.receive()["code"] == POLICY_VIOLATION


def test_logs_no_error_when_a_client_disconnects(server, device):
    with subscribe_to_updates(server, device.token) as websocket:
        websocket.close_socket()
    device.push_records(create_record())

    with subscribe_to_updates(server, device.token):
        assert "Traceback" not in server.log_path.read_text()


def test_prompts_after_a_database_outage_and_after_later_commits(server, device, database_url):
    with subscribe_to_updates(server, device.token) as websocket:
        with simulate_outage(database_url):
            assert server.client.get("/health").status_code == 503
        assert receive_message(websocket) == {"type": "sync"}

        device.push_records(create_record())

        assert receive_message(websocket) == {"type": "sync"}
