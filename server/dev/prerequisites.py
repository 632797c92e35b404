"""One-line explanations for a missing PostgreSQL or Redis."""

import sys

from redis import RedisError
from sqlalchemy import make_url
from sqlalchemy.exc import OperationalError

from dev.database import connect_to_maintenance_database
from dev.settings import DevSettings
from inkfern.redis_client import create_redis_client


def require_postgresql(database_url: str) -> None:
    try:
        connect_to_maintenance_database(database_url).close()
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0].rpartition(": ")[2].strip()
        sys.exit(
            f"Cannot connect to PostgreSQL at {make_url(database_url)} ({cause}): "
            "start it, or set DATABASE_URL to a role that may create databases."
        )


def require_redis(redis_url: str) -> None:
    try:
        create_redis_client(redis_url).ping()
    except RedisError:
        sys.exit(f"Cannot connect to Redis at {make_url(redis_url)}: start it, or set REDIS_URL.")


if __name__ == "__main__":
    settings = DevSettings()
    require_postgresql(settings.database_url)
    require_redis(settings.redis_url)
