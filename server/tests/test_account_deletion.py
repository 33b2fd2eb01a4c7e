from concurrent.futures import ThreadPoolExecutor

from asterism.database import Base
from dev.server_process import wait_until
from tests.support.database import count_rows
from tests.support.devices import create_record, get_error, sign_in


def test_erases_every_row(device, connection):
    device.push_records(create_record())
    device.upload_asset().raise_for_status()
    device.push_message("inbox", "a").raise_for_status()

    response = device.send_request("DELETE", "/me")

    assert response.status_code == 204
    assert [table for table in Base.metadata.tables if count_rows(connection, table)] == []


def test_erases_a_record_that_commits_during_the_deletion(device, connection):
    with ThreadPoolExecutor() as executor, connection.transaction():
        connection.execute(
            """INSERT INTO records
                (user_id, id, sequence, kind, updated_at, revision_id, device_id, version_vector)
            SELECT id, id, 1, 'object', 1, id, id, '{}' FROM users FOR UPDATE"""
        )
        executor.submit(device.send_request, "DELETE", "/me")
        wait_until(lambda: connection.execute("SELECT FROM pg_locks WHERE NOT granted").rowcount)

    assert count_rows(connection, "records") == 0


def test_erases_every_file(device, settings):
    device.upload_asset().raise_for_status()

    device.send_request("DELETE", "/me")

    assert [path.name for path in settings.media_directory.rglob("*")] == ["uploads"]


def test_ends_the_sessions_of_other_devices(device, second_device):
    device.send_request("DELETE", "/me")

    assert get_error(second_device.post_sync([create_record()])) == (401, "unauthorized")


def test_creates_a_different_account_on_the_next_sign_in(client, mailer, device):
    deleted_user = device.send_request("GET", "/me").json()
    device.send_request("DELETE", "/me")

    new_user = sign_in(client, mailer).send_request("GET", "/me").json()

    assert new_user["id"] != deleted_user["id"]
