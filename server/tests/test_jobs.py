import os

import pytest

from asterism.jobs.service import Job, create_scheduler, run_job
from tests.support.database import advance_time, count_rows
from tests.support.devices import (
    ASSET_KEY,
    PNG_BYTES,
    create_concurrent_edit,
    create_edit,
    create_record,
    list_payloads,
    request_code,
    sign_in,
)


@pytest.fixture
def run_jobs_after(app, client, connection):
    """Advances the time, then runs each job that the scheduler has."""

    def run_jobs(**duration):
        advance_time(connection, **duration)
        for job in create_scheduler(app.state.database, app.state.storage).get_jobs():
            job.func(*job.args)

    return run_jobs


@pytest.mark.parametrize(("days", "expected_payload"), [(29, "text"), (30, None)])
def test_purges_a_payload_30_days_after_storing_its_deletion(
    device, run_jobs_after, days, expected_payload
):
    deletion = create_record(payload="text", deletedAt=100)
    device.push_records(deletion)

    run_jobs_after(days=days)

    assert device.pull_records() == [{**deletion, "payload": expected_payload}]


def test_counts_the_30_days_from_the_deletion_of_an_old_record(device, run_jobs_after):
    record = create_record(payload="text")
    device.push_records(record)
    run_jobs_after(days=40)
    device.push_records(create_edit(record, payload="text", deletedAt=200))

    run_jobs_after(days=29)

    assert list_payloads(device.pull_records()) == ["text"]


@pytest.mark.parametrize(
    ("deleted_at", "expected_payloads"), [(200, [None, None]), (None, ["winner", "loser"])]
)
def test_purges_conflicts_only_with_their_deleted_record(
    device, run_jobs_after, deleted_at, expected_payloads
):
    winner = create_record(200, payload="winner", deletedAt=deleted_at)
    device.push_records(winner)
    device.push_records(create_concurrent_edit(winner, 100, payload="loser"))

    run_jobs_after(days=30)

    assert list_payloads(device.pull_records()) == expected_payloads


@pytest.mark.parametrize(("days", "expected_payload"), [(29, "loser"), (30, None)])
def test_retains_a_late_conflict_of_a_purged_record_for_30_days(
    device, run_jobs_after, days, expected_payload
):
    deletion = create_record(200, deletedAt=200)
    device.push_records(deletion)
    run_jobs_after(days=30)
    device.push_records(create_concurrent_edit(deletion, 100, payload="loser"))

    run_jobs_after(days=days)

    assert list_payloads(device.pull_records()) == [None, expected_payload]


def test_does_not_purge_a_conflict_for_the_deletion_of_another_user(
    device, other_user_device, run_jobs_after
):
    deletion = create_record(deletedAt=100)
    other_user_device.push_records(deletion)
    device.push_records(
        create_record(kind="conflict", sourceRecordId=deletion["id"], payload="text")
    )

    run_jobs_after(days=30)

    assert list_payloads(device.pull_records()) == ["text"]


def test_frees_the_quota_of_a_purged_record(device, settings, run_jobs_after):
    settings.storage_quota_bytes = 4
    device.push_records(create_record(payload="1234", deletedAt=100))

    run_jobs_after(days=30)

    assert device.push_records(create_record(payload="1234"))["rejectedRecords"] == []


@pytest.mark.parametrize(
    ("asset_keys", "days", "expected_count"), [([], 29, 1), ([], 30, 0), ([ASSET_KEY], 30, 1)]
)
def test_deletes_an_asset_that_no_record_has_used_for_30_days(
    device, connection, settings, run_jobs_after, asset_keys, days, expected_count
):
    device.push_records(create_record(assetKeys=asset_keys))
    device.upload_asset()
    run_jobs_after(days=1)

    run_jobs_after(days=days)

    assert count_rows(connection, "assets") == expected_count
    assert len(list(settings.media_directory.rglob(ASSET_KEY))) == expected_count


def test_frees_the_quota_of_a_deleted_asset(device, settings, run_jobs_after):
    settings.storage_quota_bytes = len(PNG_BYTES)
    device.upload_asset()
    run_jobs_after(days=1)

    run_jobs_after(days=30)

    assert device.push_records(create_record())["rejectedRecords"] == []


def test_retains_an_unused_asset_that_a_record_uses_again(device, run_jobs_after):
    device.upload_asset()
    run_jobs_after(days=1)
    device.push_records(create_record(assetKeys=[ASSET_KEY]))

    run_jobs_after(days=30)

    assert device.download_asset().status_code == 200


@pytest.mark.parametrize(("days", "expected_status"), [(29, 200), (30, 404)])
def test_deletes_the_asset_of_a_deleted_record_30_days_after_the_purge(
    device, run_jobs_after, days, expected_status
):
    device.push_records(create_record(assetKeys=[ASSET_KEY], deletedAt=100))
    device.upload_asset()
    run_jobs_after(days=1)
    run_jobs_after(days=29)

    run_jobs_after(days=days)

    assert device.download_asset().status_code == expected_status


@pytest.mark.parametrize(("hours", "expected_count"), [(22, 1), (24, 0)])
def test_deletes_a_sign_in_request_after_a_day(
    client, connection, run_jobs_after, hours, expected_count
):
    request_code(client)

    run_jobs_after(hours=hours)

    assert count_rows(connection, "sign_in_requests") == expected_count


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (90, 0)])
def test_deletes_a_session_after_90_days_without_use(
    device, connection, run_jobs_after, days, expected_count
):
    run_jobs_after(days=days)

    assert count_rows(connection, "user_sessions") == expected_count


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (90, 409)])
def test_resets_a_cursor_90_days_after_the_next_commit(
    device, client, mailer, run_jobs_after, days, expected_status
):
    cursor = device.push_records(create_record())["cursor"]
    run_jobs_after(days=60)
    device.push_records(create_record())

    run_jobs_after(days=days)

    assert sign_in(client, mailer).post_sync(cursor=cursor).status_code == expected_status


def test_retains_the_cursor_of_an_account_without_later_commits(
    device, client, mailer, other_user_device, run_jobs_after
):
    cursor = device.push_records(create_record())["cursor"]
    other_user_device.push_records(create_record(), create_record())

    run_jobs_after(days=200)

    assert sign_in(client, mailer).post_sync(cursor=cursor).status_code == 200


def test_deletes_only_stale_incomplete_uploads(settings, run_jobs_after):
    upload_directory = settings.media_directory / "uploads"
    (upload_directory / "recent").touch()
    (upload_directory / "stale").touch()
    os.utime(upload_directory / "stale", (0, 0))

    run_jobs_after(days=0)

    assert [path.name for path in upload_directory.iterdir()] == ["recent"]


@pytest.mark.parametrize(("running_name", "expected_run_count"), [("purge", 0), ("other", 1)])
def test_skips_a_job_only_while_another_replica_runs_it(client, running_name, expected_run_count):
    database = client.app.state.database
    runs = []
    job = Job("purge", "* * * * *", runs.append)

    run_job(database, Job(running_name, "* * * * *", lambda _session: run_job(database, job)))

    assert len(runs) == expected_run_count
