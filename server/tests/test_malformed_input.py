import gc
import json
from uuid import UUID

import pytest

from asterism.settings import MEBIBYTE
from tests.support.devices import (
    ASSET_KEY,
    DEVICE_ID,
    create_edit,
    create_record,
    create_records,
    get_error,
)
from tests.support.streaming import FILE_PART_HEADER, StreamedBody, stream_request

JSON_HEADERS = {"Content-Type": "application/json"}
# No field accepts any of these.
INVALID_VALUES = ["\x00", "\ud800", -1, 2**53, 1.5, float("nan"), True, [[]], {"\ud800": 1}]


def post_json(device, path, body):
    """Unlike httpx's encoder, `json.dumps` can express lone surrogates and NaN."""
    return device.send_request("POST", path, JSON_HEADERS, content=json.dumps(body))


def post_record(device, **fields):
    return post_json(device, "/sync", {"cursor": None, "records": [create_record(**fields)]})


def put_asset(device, content_type, content):
    headers = {"Content-Type": content_type}
    return device.send_request("PUT", f"/media/{ASSET_KEY}", headers, content=content)


def assert_invalid(response, expected_message_part):
    assert get_error(response) == (422, "invalid_request")
    assert expected_message_part in response.json()["message"]


@pytest.mark.parametrize("field", [*create_record(), "assetKeys", "sourceRecordId"])
def test_names_the_invalid_field_of_a_record(device, field):
    for value in INVALID_VALUES:
        assert_invalid(post_record(device, **{field: value}), f"body.records.0.{field}")


@pytest.mark.parametrize(
    ("fields", "expected_message_part"),
    [
        ({"payload": "a\x00b"}, "NUL character"),
        ({"payload": "a\ud800b"}, "lone surrogate"),
        ({"updatedAt": "100"}, "valid integer"),
        ({"versionVector": {DEVICE_ID: 2**63}}, "less than or equal to"),
        ({"assetKeys": ["../image"]}, "valid UUID"),
    ],
)
def test_names_the_cause_of_an_invalid_record(device, fields, expected_message_part):
    assert_invalid(post_record(device, **fields), expected_message_part)


@pytest.mark.parametrize("cursor", ["\x00", "\ud800", 1])
def test_rejects_a_cursor_that_is_not_text(device, cursor):
    assert_invalid(post_json(device, "/sync", {"cursor": cursor, "records": []}), "body.cursor")


def test_rejects_a_page_with_the_same_id_twice(device):
    record = create_record()

    assert_invalid(device.post_sync([record, create_edit(record)]), "same id twice")


def test_rejects_a_page_of_501_records(device):
    assert_invalid(device.post_sync(create_records(501)), "at most 500 items")


def test_rejects_a_page_with_more_than_4_mb_of_payload(device):
    records = [*create_records(4, payload="x" * MEBIBYTE), create_record(payload="x")]

    assert_invalid(device.post_sync(records), "4194304 bytes of payload")


@pytest.mark.parametrize("path", ["/auth/request", "/auth/verify", "/sync"])
@pytest.mark.parametrize(
    "content",
    [
        b"",
        b"{",
        b"{}",
        b"null",
        b"[]",
        pytest.param(b'"\xff"', id="invalid UTF-8"),
        pytest.param(b"[" * 100_000, id="deep nesting"),
        pytest.param(b"9" * 5000, id="long integer"),
    ],
)
def test_rejects_a_body_that_is_not_the_expected_json(device, path, content):
    assert_invalid(device.send_request("POST", path, JSON_HEADERS, content=content), "body")


@pytest.mark.parametrize(
    "email",
    [
        "ada",
        "ada@example",
        "ada@example.com, bob@example.com",
        "ada@example.com\r\nBcc: bob@example.com",
        "Ada <ada@example.com>",
        "=?utf-8?q?bob?=@example.com",
        "ada\x00@example.com",
        "\ud800@example.com",
        pytest.param(f"{'a' * 250}@example.com", id="too long"),
    ],
)
def test_rejects_an_invalid_email_address(device, email):
    assert_invalid(post_json(device, "/auth/request", {"email": email}), "body.email")


@pytest.mark.parametrize(
    ("body", "expected_message_part"),
    [
        ({"requestId": "a"}, "exactly one of code and linkToken"),
        ({"requestId": "a", "code": "123456", "linkToken": "a"}, "exactly one of"),
        ({"requestId": "a", "code": "12345"}, "body.code"),
        ({"requestId": "a", "linkToken": "\ud800"}, "body.linkToken"),
        ({"requestId": "\ud800", "code": "123456"}, "body.requestId"),
    ],
)
def test_rejects_an_invalid_verification(device, body, expected_message_part):
    assert_invalid(post_json(device, "/auth/verify", body), expected_message_part)


@pytest.mark.parametrize("method", ["GET", "PUT"])
@pytest.mark.parametrize("asset_key", ["image.png", "%2E%2E", "%00"])
def test_rejects_an_asset_key_that_is_not_a_uuid(device, method, asset_key):
    assert_invalid(device.send_request(method, f"/media/{asset_key}"), "path.assetKey")


@pytest.mark.parametrize(
    ("content_type", "expected_message_part"),
    [
        ("image/png", "body.file"),
        ("multipart/form-data", "Missing boundary"),
        ("multipart/form-data; boundary=other", "Invalid multipart data"),
        ("multipart/form-data; boundary=b; charset=undefined", "Multipart data"),
    ],
)
def test_rejects_an_upload_that_is_not_valid_multipart_data(
    device, content_type, expected_message_part
):
    response = put_asset(device, content_type, FILE_PART_HEADER + b"GIF89a\r\n--b--\r\n")

    assert_invalid(response, expected_message_part)


# Starlette leaves the temporary file of an unfinished part to the garbage collector.
@pytest.mark.filterwarnings("ignore:Unclosed file <tempfile.SpooledTemporaryFile:ResourceWarning")
def test_rejects_a_truncated_upload(device):
    response = put_asset(device, "multipart/form-data; boundary=b", FILE_PART_HEADER + b"GIF89a")
    gc.collect()

    assert_invalid(response, "body.file")


def test_rejects_an_upload_whose_file_is_a_text_field(device):
    response = device.send_request("PUT", f"/media/{ASSET_KEY}", files={"file": (None, "GIF89a")})

    assert_invalid(response, "body.file")


def test_refuses_a_declared_json_body_over_16_mb_without_reading_it(device):
    body = StreamedBody()

    response = stream_request(device, "POST", "/sync", body, {"Content-Length": "16777217"})

    assert get_error(response) == (413, "content_too_large")
    assert body.read_bytes == 0


def test_stops_reading_a_chunked_json_body_after_16_mb(device):
    body = StreamedBody()

    response = stream_request(device, "POST", "/sync", body, JSON_HEADERS)

    assert get_error(response) == (413, "content_too_large")
    assert body.read_bytes // MEBIBYTE == 16


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("versionVector", {str(UUID(int=index)): 1 for index in range(1001)}),
        ("assetKeys", [ASSET_KEY] * 30_001),
    ],
)
def test_rejects_a_record_with_an_oversized_collection(device, name, value):
    assert_invalid(post_record(device, **{name: value}), f"body.records.0.{name}")
