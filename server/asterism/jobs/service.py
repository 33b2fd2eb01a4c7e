"""Scheduled cleanup. Every replica schedules every job, and an advisory lock selects one.

Jobs must be idempotent: a replica whose clock is late can repeat a run that has just finished.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy.orm import Session

from asterism.auth.service import delete_expired_requests
from asterism.auth.sessions import delete_idle_sessions
from asterism.database import Database
from asterism.locks import LockNamespace, try_acquire_lock
from asterism.media.storage import MediaStorage
from asterism.media.usage import delete_unused_assets
from asterism.sync.cursors import delete_expired_commits
from asterism.sync.purge import purge_deleted_records


@dataclass(frozen=True)
class Job:
    name: str
    # A crontab expression, in UTC.
    schedule: str
    operation: Callable[[Session], None]


def list_jobs(storage: MediaStorage) -> list[Job]:
    return [
        Job("delete_expired_requests", "5 * * * *", delete_expired_requests),
        Job("purge_deleted_records", "15 * * * *", purge_deleted_records),
        Job("delete_idle_sessions", "25 3 * * *", delete_idle_sessions),
        Job(
            "delete_unused_assets",
            "35 3 * * *",
            lambda session: delete_unused_assets(session, storage),
        ),
        Job("delete_stale_uploads", "45 3 * * *", lambda _session: storage.delete_stale_uploads()),
        Job("delete_expired_commits", "55 3 * * *", delete_expired_commits),
    ]


def run_job(database: Database, job: Job) -> None:
    # The lock has its own transaction, because a job commits several times.
    with database.create_session() as lock_session, database.create_session() as job_session:
        if try_acquire_lock(lock_session, LockNamespace.JOB, job.name):
            job.operation(job_session)


def create_scheduler(database: Database, storage: MediaStorage) -> BackgroundScheduler:
    # By default APScheduler skips a run that is more than one second late.
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in list_jobs(storage):
        trigger = CronTrigger.from_crontab(job.schedule, UTC)
        scheduler.add_job(run_job, trigger, args=[database, job], id=job.name, name=job.name)
    return scheduler
