"""Celery jobs and their schedule."""

from collections.abc import Callable
from datetime import timedelta
from functools import partial

from celery import Celery
from celery.schedules import crontab

from inkfern.account.service import purge_expired_accounts
from inkfern.auth.codes import delete_expired_codes
from inkfern.services import Services
from inkfern.sync.cleanup import purge_expired_tombstones, purge_orphaned_avatars
from inkfern.wallet.charges import refund_stale_requests
from inkfern.wallet.service import notify_daily_reset

Job = Callable[[Services], object]

SCHEDULE: dict[Job, timedelta | crontab] = {
    refund_stale_requests: timedelta(minutes=1),
    purge_expired_accounts: crontab(minute=10),
    delete_expired_codes: crontab(minute=20),
    purge_expired_tombstones: crontab(hour=3, minute=30),
    purge_orphaned_avatars: crontab(hour=3, minute=40),
    notify_daily_reset: crontab(hour=0, minute=0),
}


def create_celery(services: Services) -> Celery:
    """Register each job of `SCHEDULE` as a task named after its function."""
    settings = services.settings
    celery = Celery("inkfern", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        timezone="UTC",
        task_ignore_result=True,
        broker_connection_max_retries=None,
        broker_transport_options={"global_keyprefix": f"{settings.redis_namespace}:celery:"},
        worker_enable_remote_control=False,
        beat_schedule={
            job.__name__: {"task": job.__name__, "schedule": schedule}
            for job, schedule in SCHEDULE.items()
        },
    )
    for job in SCHEDULE:
        register_job(celery, job.__name__, partial(job, services))
    return celery


def register_job(celery: Celery, name: str, run: Callable[[], object]) -> None:
    @celery.task(name=name, shared=False)
    def run_job() -> object:
        return run()
