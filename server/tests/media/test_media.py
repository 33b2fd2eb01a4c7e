import tracemalloc
from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest

from asterism.settings import MEBIBYTE
from tests.support.devices import ASSET_KEY, PNG_BYTES, create_record, get_error
from tests.support.streaming import FILE_PART_HEADER, StreamedBody, stream_request


def stream_upload(device, headers=()):
    """Offer a 100 MB image. Return the response and the number of bytes that the server read."""
    body = StreamedBody(FILE_PART_HEADER + PNG_BYTES)
    all_headers = {"Content-Type": "multipart/form-data; boundary=b", **dict(headers)}
    response = stream_request(device, "PUT", f"/media/{ASSET_KEY}", body, all_headers)
    return response, body.read_bytes


def test_delivers_an_image_of_20_mb_to_another_device(device, second_device):
    content = PNG_BYTES.ljust(20 * MEBIBYTE, b"x")

    response = device.upload_asset(content)

    assert response.status_code == 204
    assert second_device.download_asset().content == content


@pytest.mark.parametrize(
    ("content", "expected_media_type"),
    [
        (PNG_BYTES, "image/png"),
        (b"\xff\xd8\xff\xe0", "image/jpeg"),
        (b"GIF89a", "image/gif"),
        (b"BM\x00\x00", "image/bmp"),
        (b"RIFF\n\x00\x00\x00WEBP", "image/webp"),
        (b"\x00\x00\x00\x18ftypheic", "image/heic"),
        (b"\x00\x00\x00\x18ftypmif1", "image/heif"),
        (b"\x00\x00\x00\x18ftypavif", "image/avif"),
    ],
)
def test_serves_the_media_type_of_the_content(device, content, expected_media_type):
    device.upload_asset(content)

    assert device.download_asset().headers["Content-Type"] == expected_media_type


def test_disables_content_sniffing(device):
    device.upload_asset()

    assert device.download_asset().headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize("content", [b"", b"<svg></svg>", b"<!doctype html>", b"%PDF-1.7"])
def test_rejects_a_file_that_is_not_a_raster_image(device, content):
    assert get_error(device.upload_asset(content)) == (415, "unsupported_media_type")


@pytest.mark.parametrize(
    ("byte_range", "expected_error"),
    [("bytes=x", (422, "invalid_request")), ("bytes=99-", (416, "range_not_satisfiable"))],
)
def test_rejects_an_invalid_range(device, byte_range, expected_error):
    device.upload_asset()

    response = device.send_request("GET", f"/media/{ASSET_KEY}", {"Range": byte_range})

    assert get_error(response) == expected_error


def test_retains_the_first_upload_of_a_key(device):
    device.upload_asset(PNG_BYTES)

    response = device.upload_asset(b"GIF89a")

    assert response.status_code == 204
    assert device.download_asset().content == PNG_BYTES


def test_reports_an_asset_whose_file_is_lost_as_not_found(device, settings):
    device.upload_asset()
    next(settings.media_directory.rglob(ASSET_KEY)).unlink()

    assert get_error(device.download_asset()) == (404, "not_found")


def test_reports_a_missing_asset_in_every_sync(device):
    cursor = device.push_records(create_record(assetKeys=[ASSET_KEY]))["cursor"]

    assert device.pull_page(cursor)["missingAssetKeys"] == [ASSET_KEY]


def test_stops_reporting_an_asset_as_missing_after_its_upload(device):
    device.push_records(create_record(assetKeys=[ASSET_KEY]))

    device.upload_asset()

    assert device.pull_page()["missingAssetKeys"] == []


def test_rejects_an_image_one_byte_over_20_mb(device):
    response = device.upload_asset(PNG_BYTES.ljust(20 * MEBIBYTE + 1))

    assert get_error(response) == (413, "content_too_large")


def test_refuses_a_declared_oversized_upload_without_reading_it(device):
    response, read_bytes = stream_upload(device, {"Content-Length": "22000000"})

    assert (get_error(response), read_bytes) == ((413, "content_too_large"), 0)


def test_refuses_a_declared_upload_over_the_quota_without_reading_it(device, settings):
    settings.storage_quota_bytes = 1_000_000

    response, read_bytes = stream_upload(device, {"Content-Length": "2000000"})

    assert (get_error(response), read_bytes) == ((413, "quota_exceeded"), 0)


def test_refuses_an_upload_after_sign_out_without_reading_it(device):
    device.send_request("POST", "/auth/logout")

    response, read_bytes = stream_upload(device)

    assert (get_error(response), read_bytes) == ((401, "unauthorized"), 0)


def test_stops_reading_a_chunked_upload_after_20_mb(device):
    response, read_bytes = stream_upload(device)

    assert (get_error(response), read_bytes // MEBIBYTE) == ((413, "content_too_large"), 20)


def test_does_not_hold_an_oversized_upload_in_memory(device):
    tracemalloc.start()
    response, _ = stream_upload(device)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 413
    assert peak_bytes < 5 * MEBIBYTE


def test_enforces_the_quota_on_concurrent_uploads(device, settings):
    settings.storage_quota_bytes = 3 * len(PNG_BYTES)

    with ThreadPoolExecutor(8) as executor:
        responses = executor.map(lambda _: device.upload_asset(asset_key=uuid4()), range(8))

    assert Counter(response.status_code for response in responses) == {204: 3, 413: 5}


def test_counts_records_in_the_quota_of_an_upload(device, settings):
    settings.storage_quota_bytes = 10
    device.push_records(create_record(payload="12345"))

    assert get_error(device.upload_asset(b"GIF89a")) == (413, "quota_exceeded")


def test_accepts_a_retry_of_the_upload_that_filled_the_quota(device, settings):
    settings.storage_quota_bytes = len(PNG_BYTES)
    device.upload_asset()

    assert device.upload_asset().status_code == 204


def test_leaves_no_file_after_a_rejected_upload(device, settings):
    settings.storage_quota_bytes = 1

    response = device.upload_asset()

    assert get_error(response) == (413, "quota_exceeded")
    assert [path.name for path in settings.media_directory.rglob("*")] == ["uploads"]
