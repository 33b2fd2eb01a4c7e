import pytest

from asterism.settings import MEBIBYTE
from tests.support.devices import create_edit, create_record, create_records, get_error


def restore_backup(connection, sequence):
    """Discard what was stored after `sequence`."""
    connection.execute("DELETE FROM records WHERE sequence > %s", [sequence])
    connection.execute("DELETE FROM commits WHERE sequence > %s", [sequence])


def test_returns_the_records_after_the_cursor_of_an_empty_account(device, second_device):
    cursor = device.pull_page()["cursor"]
    record = create_record()
    second_device.push_records(record)

    assert device.pull_records(cursor) == [record]


def test_returns_only_what_changed_after_the_cursor(device, second_device):
    records = create_records(2)
    cursor = device.push_records(*records)["cursor"]
    edit = create_edit(records[0])
    second_device.push_records(edit)

    assert device.pull_records(cursor) == [edit]


@pytest.mark.parametrize(("extra_count", "expected_has_more"), [(0, False), (1, True)])
def test_limits_a_page_to_500_records(device, extra_count, expected_has_more):
    device.push_records(*create_records(500))
    device.push_records(*create_records(extra_count))

    page = device.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (500, expected_has_more)


def test_limits_a_page_to_4_mb_of_payload(device):
    device.push_records(*create_records(4, payload="é" * (MEBIBYTE // 2)))
    device.push_records(create_record())

    page = device.pull_page()

    assert (len(page["records"]), page["hasMore"]) == (4, True)


def test_skips_no_record_when_a_push_has_several_pages_to_pull(device, second_device):
    records = create_records(502)
    second_device.push_records(*records[:500])
    second_device.push_records(records[500])

    first_page = device.push_records(records[501])

    assert first_page["records"] + device.pull_records(first_page["cursor"]) == records


def test_returns_the_entitlement(device, connection):
    connection.execute("UPDATE users SET entitlement = 'full'")

    assert device.pull_page()["entitlement"] == "full"


def test_accepts_a_cursor_that_a_restored_backup_contains(device, connection):
    cursor = device.push_records(create_record())["cursor"]
    device.push_records(create_record())
    restore_backup(connection, sequence=1)

    assert device.post_sync(cursor=cursor).status_code == 200


@pytest.mark.parametrize("new_record_count", [0, 1, 2])
def test_resets_a_cursor_that_is_newer_than_a_restored_backup(
    device, second_device, connection, new_record_count
):
    device.push_records(create_record())
    cursor = device.push_records(create_record())["cursor"]
    restore_backup(connection, sequence=1)
    second_device.push_records(*create_records(new_record_count))

    assert get_error(device.post_sync(cursor=cursor)) == (409, "cursor_reset")


def test_resets_a_cursor_whose_push_was_lost_before_its_last_page(device, connection):
    device.push_records(*create_records(500))
    device.push_records(create_record())
    cursor = device.push_records(create_record())["cursor"]
    restore_backup(connection, sequence=501)

    assert get_error(device.post_sync(cursor=cursor)) == (409, "cursor_reset")


@pytest.mark.parametrize("cursor", ["", "unknown", "5.0.0", f"0.{'9' * 30}.a"])
def test_stores_nothing_for_a_cursor_that_it_did_not_issue(device, cursor):
    response = device.post_sync([create_record()], cursor)

    assert get_error(response) == (409, "cursor_reset")
    assert device.pull_records() == []
