"""`python -m dev.worker`: a Celery worker and the job schedule."""

from pathlib import Path
from tempfile import TemporaryDirectory

from dev.app import create_dev_services
from dev.prerequisites import require_postgresql, require_redis
from dev.settings import DevSettings
from inkfern.jobs import create_celery


def main() -> None:
    settings = DevSettings()
    require_postgresql(settings.database_url)
    require_redis(settings.redis_url)
    celery = create_celery(create_dev_services(settings))
    with TemporaryDirectory() as state_directory:
        schedule_path = Path(state_directory) / "schedule"
        celery.worker_main(
            ["--quiet", "worker", "--pool=solo", "--beat", f"--schedule={schedule_path}"]
        )


if __name__ == "__main__":
    main()
