"""`python -m dev.migrations check|create MESSAGE`: compare the models with the migrations."""

from collections.abc import Iterator
from contextlib import contextmanager

import click
from alembic import command
from alembic.config import Config
from alembic.util import CommandError

from dev.database import create_alembic_config, create_temporary_database
from dev.prerequisites import require_postgresql
from dev.settings import DevSettings


@contextmanager
def open_migrated_database() -> Iterator[Config]:
    database_url = DevSettings().database_url
    require_postgresql(database_url)
    with create_temporary_database(database_url) as temporary_url:
        try:
            yield create_alembic_config(temporary_url)
        except CommandError as error:
            raise click.ClickException(str(error)) from error


@click.group()
def main() -> None:
    """Both commands work on a temporary database."""


@main.command("check")
def check_migrations() -> None:
    """Fail if the models differ from the migrated schema."""
    with open_migrated_database() as config:
        command.check(config)


@main.command("create")
@click.argument("message")
def create_migration(message: str) -> None:
    """Write a migration for the difference."""
    with open_migrated_database() as config:
        command.revision(config, message, autogenerate=True)


if __name__ == "__main__":
    main()
