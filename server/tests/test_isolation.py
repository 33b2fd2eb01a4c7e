"""No route reaches another user's data. The socket's test is in `sync/test_updates.py`."""

from tests.support.devices import ASSET_KEY, PNG_BYTES, create_edit, create_record, get_error


def test_get_me_returns_the_user_of_the_token(device, other_user_device):
    assert other_user_device.send_request("GET", "/me").json()["email"] == "bob@example.com"


def test_delete_me_retains_the_data_of_other_users(device, other_user_device):
    record = create_record()
    device.push_records(record)
    device.upload_asset()
    other_user_device.push_records(record)
    other_user_device.upload_asset()

    other_user_device.send_request("DELETE", "/me").raise_for_status()

    assert device.pull_records() == [record]
    assert device.download_asset().content == PNG_BYTES


def test_logout_retains_the_sessions_of_other_users(device, other_user_device):
    other_user_device.send_request("POST", "/auth/logout").raise_for_status()

    assert device.send_request("GET", "/me").status_code == 200


def test_sync_returns_no_records_of_other_users(device, other_user_device):
    device.push_records(create_record())
    own_record = create_record()
    other_user_device.push_records(own_record)

    assert other_user_device.pull_records() == [own_record]


def test_sync_treats_the_record_id_of_another_user_as_new(device, other_user_device):
    record = create_record(payload="Bob's")
    newer_record = create_edit(record, payload="Ada's")
    device.push_records(newer_record)

    other_user_device.push_records(record)

    assert device.pull_records() == [newer_record]
    assert other_user_device.pull_records() == [record]


def test_sync_rejects_the_cursor_of_another_user(device, other_user_device):
    cursor = device.push_records(create_record())["cursor"]
    other_user_device.push_records(create_record())

    assert get_error(other_user_device.post_sync(cursor=cursor)) == (409, "cursor_reset")


def test_sync_reports_the_asset_of_another_user_as_missing(device, other_user_device):
    device.upload_asset().raise_for_status()

    response = other_user_device.push_records(create_record(assetKeys=[ASSET_KEY]))

    assert response["missingAssetKeys"] == [ASSET_KEY]


def test_sync_omits_the_missing_assets_of_other_users(device, other_user_device):
    device.push_records(create_record(assetKeys=[ASSET_KEY]))

    assert other_user_device.pull_page()["missingAssetKeys"] == []


def test_get_media_does_not_find_the_asset_of_another_user(device, other_user_device):
    device.upload_asset().raise_for_status()

    assert get_error(other_user_device.download_asset()) == (404, "not_found")


def test_put_media_treats_the_asset_key_of_another_user_as_new(device, other_user_device):
    device.upload_asset(PNG_BYTES)

    other_user_device.upload_asset(b"GIF89a")

    assert device.download_asset().content == PNG_BYTES
    assert other_user_device.download_asset().content == b"GIF89a"


def test_put_media_does_not_count_the_assets_of_other_users(device, other_user_device, settings):
    settings.storage_quota_bytes = len(PNG_BYTES)
    device.upload_asset().raise_for_status()

    assert other_user_device.upload_asset().status_code == 204


def test_fetch_returns_no_topic_messages_of_other_users(device, other_user_device):
    device.push_message("inbox", "Ada's")
    other_user_device.push_message("inbox", "Bob's")

    assert other_user_device.fetch_values("inbox") == ["Bob's"]


def test_shrink_retains_the_topic_messages_of_other_users(device, other_user_device):
    device.push_message("inbox", "Ada's")
    other_user_device.push_message("inbox", "Bob's")

    other_user_device.shrink_topic("inbox", 0).raise_for_status()

    assert device.fetch_values("inbox") == ["Ada's"]
