from uuid import UUID

from sqlalchemy import update

from inkfern.wallet.models import GemWallet
from tests.support.client import UserClient


def run_command(api, *arguments):
    return api.app.test_cli_runner().invoke(args=arguments)


def set_purchased_gems_without_entry(api, user, gem_count):
    with api.services.database.begin() as session:
        wallet_update = update(GemWallet).filter_by(user_id=UUID(user.account["id"]))
        session.execute(wallet_update.values(purchased_gems=gem_count))


def test_grant_pro_sets_the_expiry(api, clock, user):
    run_command(api, "grant-pro", user.email.upper(), "--days", "7")

    assert user.get("/account").json()["proExpiresAt"] == clock.format_time(days=7)


def test_grant_accepts_an_international_domain_as_the_user_writes_it(api):
    user = UserClient(api.http, "a@straße.test")

    run_command(api, "grant-gems", user.email, "25")

    assert user.get_balances() == (0, 25)


def test_grant_gems_writes_a_ledger_entry(api, user):
    run_command(api, "grant-gems", user.email, "25")

    assert user.get_balances() == (0, 25)
    assert user.get_ledger() == [("grant", 25)]


def test_grant_to_an_unknown_address_fails(api):
    result = run_command(api, "grant-gems", "nobody@inkfern.test", "25")

    assert result.exit_code == 1
    assert "nobody@inkfern.test" in result.output


def test_audit_fails_only_while_a_wallet_differs_from_its_ledger(api, user):
    set_purchased_gems_without_entry(api, user, 5)
    failed_audit = run_command(api, "audit-wallets")
    set_purchased_gems_without_entry(api, user, 0)

    assert failed_audit.exit_code == 1
    assert f"{user.account['id']}: balance 5, ledger 0" in failed_audit.output
    assert run_command(api, "audit-wallets").exit_code == 0
