"""Flask CLI commands for the operator."""

from datetime import timedelta
from uuid import UUID

import click
from apiflask import APIBlueprint

from inkfern.account.service import find_user
from inkfern.billing.service import grant_gems, grant_pro
from inkfern.schemas import normalize_email
from inkfern.services import get_services
from inkfern.wallet.ledger import find_wallet_mismatches

blueprint = APIBlueprint("commands", __name__, cli_group=None, enable_openapi=False)


def get_user_id(email: str) -> UUID:
    try:
        address = normalize_email(email.strip())
    except ValueError as error:
        raise click.BadParameter(str(error), param_hint="EMAIL") from error
    with get_services().database() as session:
        user = find_user(session, address)
    if user is None:
        raise click.ClickException(f"No account has the address {email!r}.")
    return user.id


@blueprint.cli.command("grant-pro")
@click.argument("email")
@click.option("--days", type=click.IntRange(1, 3660), default=30, show_default=True)
def run_grant_pro(email: str, days: int) -> None:
    """Start or extend the Pro plan of EMAIL."""
    wallet = grant_pro(get_services(), get_user_id(email), timedelta(days=days))
    click.echo(f"{email} has Pro until {wallet.pro_expires_at:%Y-%m-%d %H:%M} UTC.")


@blueprint.cli.command("grant-gems")
@click.argument("email")
@click.argument("gem_count", type=click.IntRange(1, 1_000_000))
def run_grant_gems(email: str, gem_count: int) -> None:
    """Add GEM_COUNT purchased gems to the wallet of EMAIL, with a ledger entry."""
    wallet = grant_gems(get_services(), get_user_id(email), gem_count)
    click.echo(f"{email} has {wallet.purchased_gems} purchased gems.")


@blueprint.cli.command("audit-wallets")
def run_audit_wallets() -> None:
    """Compare every wallet with the sum of its ledger; exit with status 1 on a mismatch."""
    mismatches = find_wallet_mismatches(get_services())
    for mismatch in mismatches:
        click.echo(f"{mismatch.user_id}: balance {mismatch.balance}, ledger {mismatch.ledger_sum}")
    if mismatches:
        raise click.ClickException(f"Wallets that differ from their ledger: {len(mismatches)}.")
    click.echo("Every wallet matches its ledger.")
