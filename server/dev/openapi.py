"""`python -m dev.openapi [--check]`: write `openapi.json`, or fail if it is out of date."""

import json

import click

from dev.app import create_app
from dev.database import SERVER_DIRECTORY

SPEC_PATH = SERVER_DIRECTORY / "openapi.json"


@click.command()
@click.option("--check", is_flag=True, help="Compare the file instead of writing it.")
def main(check: bool) -> None:
    spec_text = json.dumps(create_app().spec, indent=2, sort_keys=True) + "\n"
    if not check:
        SPEC_PATH.write_text(spec_text)
    elif SPEC_PATH.read_text() != spec_text:
        raise click.ClickException("openapi.json is out of date: run `python -m dev.openapi`.")


if __name__ == "__main__":
    main()
