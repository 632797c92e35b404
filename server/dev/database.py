"""Creation, migration and removal of local databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, text

from inkfern.database import CONNECT_TIMEOUT_SECONDS, parse_database_url

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


def connect_to_maintenance_database(database_url: str) -> Connection:
    return create_engine(
        parse_database_url(database_url).set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=NullPool,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
    ).connect()


def create_alembic_config(database_url: str) -> Config:
    return Config(
        toml_file=SERVER_DIRECTORY / "pyproject.toml", attributes={"database_url": database_url}
    )


def prepare_database(database_url: str) -> None:
    """Create the database if it does not exist, and apply all migrations."""
    name = str(parse_database_url(database_url).database)
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(
                f"CREATE DATABASE {quoted_name} ENCODING 'UTF8' TEMPLATE template0"
            )
    command.upgrade(create_alembic_config(database_url), "head")


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a new, migrated database whose name extends the one in `database_url`."""
    url = parse_database_url(database_url)
    name = f"{url.database}_{uuid4().hex[:8]}"
    temporary_url = url.set(database=name).render_as_string(hide_password=False)
    prepare_database(temporary_url)
    try:
        yield temporary_url
    finally:
        with connect_to_maintenance_database(database_url) as connection:
            quoted_name = connection.dialect.identifier_preparer.quote(name)
            connection.exec_driver_sql(f"DROP DATABASE {quoted_name} WITH (FORCE)")
