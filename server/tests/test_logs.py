"""What a real server process writes to stdout and stderr at the debug level."""

import re

import pytest

from dev.server_process import wait_until
from tests.support.devices import Device, create_record, request_code, verify_code
from tests.support.sockets import subscribe_to_updates


@pytest.fixture
def server(start_server):
    return start_server(UVICORN_LOG_LEVEL="debug")


@pytest.fixture
def failing_constraint(connection):
    connection.execute("ALTER TABLE records ADD CONSTRAINT always_fails CHECK (false)")
    yield
    connection.execute("ALTER TABLE records DROP CONSTRAINT always_fails")


def find_logged_values(server, values):
    log = server.log_path.read_text()
    return [value for value in values if value in log]


def test_logs_no_credential_or_content_from_sign_in_to_sync(server, smtp_server):
    request_id = request_code(server.client).json()["requestId"]
    mail_text = smtp_server.deliveries[0].message.get_body(["plain"]).get_content()
    code = re.search(r"\d{6}", mail_text)[0]
    link_token = re.search(r"token=(\S+)", mail_text)[1]
    server.client.get("/auth/link", params={"token": link_token})
    token = verify_code(server.client, request_id, code).json()["token"]
    device = Device(server.client, token)

    with subscribe_to_updates(server, token):
        device.push_records(create_record(payload="private text"))
        device.post_sync([create_record(payload="private text\x00")])

    assert '"GET /auth/link HTTP/1.1" 200' in server.log_path.read_text()
    # The WebSocket library abbreviates a long frame to its start and end.
    private_values = [request_id, code, link_token, token[:20], "ada@example.com", "private text"]
    assert find_logged_values(server, private_values) == []


def test_logs_a_failed_statement_without_its_values(server, device, failing_constraint):
    response = Device(server.client, device.token).post_sync(
        [create_record(payload="private text")]
    )
    wait_until(lambda: "constraint=always_fails" in server.log_path.read_text())

    assert response.status_code == 500
    assert find_logged_values(server, ["private text"]) == []


def test_logs_a_refused_mail_without_its_recipient(server, smtp_server):
    smtp_server.is_refusing = True

    request_code(server.client)

    assert find_logged_values(server, ["SMTPRecipientsRefused", "ada@example.com"]) == [
        "SMTPRecipientsRefused"
    ]


def test_logs_a_topic_request_without_its_name_or_value(server, device):
    server_device = Device(server.client, device.token)

    server_device.push_message("private/name", "private text").raise_for_status()
    server_device.send_request("POST", "/topics/private")

    assert '"POST /topics/{name}/push HTTP/1.1" 200' in server.log_path.read_text()
    assert find_logged_values(server, ["private"]) == []
