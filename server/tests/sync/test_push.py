import pytest

from asterism.settings import MEBIBYTE
from tests.support.devices import (
    ASSET_KEY,
    create_concurrent_edit,
    create_edit,
    create_record,
    create_records,
    list_payloads,
)


@pytest.mark.parametrize(
    "fields",
    [
        {"payload": '{ "b": 1.0, "a": "\\u0000 \\ud800 \\" é 😀 \u2028" }\r\n'},
        {"payload": "not JSON"},
        {"payload": ""},
        {"payload": None, "deletedAt": 100},
        {"updatedAt": 2**53 - 1},
        {"assetKeys": []},
        {"assetKeys": [ASSET_KEY]},
        {"kind": "conflict", "sourceRecordId": "00000000-0000-4000-8000-000000000001"},
    ],
)
def test_delivers_a_record_unchanged_to_another_device(device, second_device, fields):
    record = create_record(**fields)

    device.push_records(record)

    assert second_device.pull_records() == [record]


def test_does_not_return_a_revision_to_the_request_that_pushed_it(device):
    assert device.push_records(create_record())["records"] == []


def test_stores_nothing_for_a_retry(device):
    record = create_record()
    cursor = device.push_records(record)["cursor"]

    device.push_records(record)

    assert device.pull_records(cursor) == []


def test_creates_no_conflict_for_a_sequential_edit(device):
    record = create_record(payload="first")
    device.push_records(record)

    device.push_records(create_edit(record, payload="second"))

    assert list_payloads(device.pull_records()) == ["second"]


def convert_to_conflict(record):
    return {
        **record,
        "kind": "conflict",
        "id": record["revisionId"],
        "sourceRecordId": record["id"],
    }


def test_returns_the_replaced_concurrent_revision_as_a_conflict(device):
    stored = create_record(100, payload="older")
    device.push_records(stored)

    response = device.push_records(create_concurrent_edit(stored, 200, payload="newer"))

    assert response["records"] == [convert_to_conflict(stored)]


def test_returns_the_winner_and_the_conflict_to_a_losing_push(device):
    stored = create_record(200, payload="newer")
    device.push_records(stored)
    loser = create_concurrent_edit(stored, 100, payload="older")

    response = device.push_records(loser)

    assert response["records"] == [stored, convert_to_conflict(loser)]


def test_stores_nothing_for_the_retry_of_a_losing_push(device):
    stored = create_record(200, payload="newer")
    device.push_records(stored)
    loser = create_concurrent_edit(stored, 100, payload="older")
    cursor = device.push_records(loser)["cursor"]

    device.push_records(loser)

    assert device.pull_records(cursor) == []


def test_stores_a_conflict_once_when_the_page_also_contains_it(device, connection):
    stored = create_record(100, payload="older")
    device.push_records(stored)

    device.push_records(
        create_concurrent_edit(stored, 200, payload="newer"), convert_to_conflict(stored)
    )

    assert list_payloads(device.pull_records()) == ["older", "newer"]
    assert connection.execute("SELECT storage_bytes FROM users").fetchone() == (10,)


def test_saves_every_loser_when_a_small_page_replaces_large_records(device):
    records = create_records(8, payload="x" * MEBIBYTE)
    device.push_records(*records[:4])
    device.push_records(*records[4:])

    device.push_records(*(create_concurrent_edit(record, 200) for record in records))

    kinds = sorted(record["kind"] for record in device.pull_records())
    assert kinds == ["conflict"] * 8 + ["object"] * 8


@pytest.mark.parametrize("character_count", [MEBIBYTE // 2 + 1, 3 * MEBIBYTE])
def test_rejects_an_oversized_record_and_stores_the_rest(device, character_count):
    oversized = create_record(payload="é" * character_count)

    response = device.push_records(oversized, create_record(payload="small"))

    assert response["rejectedRecords"] == [
        {"kind": "object", "id": oversized["id"], "code": "record_too_large"}
    ]
    assert list_payloads(device.pull_records()) == ["small"]


def test_rejects_a_record_over_the_quota_and_stores_the_rest(device, settings):
    settings.storage_quota_bytes = 10
    records = [create_record(payload=payload) for payload in ["123456", "12345", "1234"]]

    response = device.push_records(*records)

    assert response["rejectedRecords"] == [
        {"kind": "object", "id": records[1]["id"], "code": "quota_exceeded"}
    ]
    assert list_payloads(device.pull_records()) == ["123456", "1234"]


def test_retains_the_stored_revision_when_its_conflict_exceeds_the_quota(device, settings):
    settings.storage_quota_bytes = 9
    stored = create_record(100, payload="older")
    device.push_records(stored)

    device.push_records(create_concurrent_edit(stored, 200, payload="newer"))

    assert device.pull_records() == [stored]


@pytest.mark.parametrize("fields", [{"payload": "1234567", "deletedAt": 200}, {"payload": "12345"}])
def test_accepts_a_deletion_or_a_smaller_revision_over_the_quota(device, settings, fields):
    record = create_record(payload="123456")
    device.push_records(record)
    settings.storage_quota_bytes = 1
    edit = create_edit(record, **fields)

    device.push_records(edit)

    assert device.pull_records() == [edit]


def test_rejects_a_new_deleted_record_256_mb_over_the_quota(device, settings, connection):
    used_bytes = settings.storage_quota_bytes + 256 * MEBIBYTE
    connection.execute("UPDATE users SET storage_bytes = %s", [used_bytes])

    response = device.push_records(create_record(deletedAt=100))

    assert response["rejectedRecords"][0]["code"] == "quota_exceeded"


def test_counts_images_in_the_quota_of_a_record(device, settings):
    settings.storage_quota_bytes = 10
    device.upload_asset(b"GIF89a")

    response = device.push_records(create_record(payload="12345"))

    assert response["rejectedRecords"][0]["code"] == "quota_exceeded"


def test_does_not_enforce_the_free_limits(device):
    device.push_records(*create_records(4, kind="universe"))

    assert len(device.pull_records()) == 4
