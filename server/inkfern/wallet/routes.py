from apiflask import APIBlueprint

from inkfern.auth.guards import get_current_user, require_active_account
from inkfern.services import get_services
from inkfern.wallet.ledger import read_ledger_page
from inkfern.wallet.schemas import LedgerPage, LedgerQuery, Wallet
from inkfern.wallet.service import claim_daily_gems, read_wallet

blueprint = APIBlueprint("wallet", __name__, url_prefix="/wallet")


@blueprint.get("")
@require_active_account
@blueprint.output(Wallet)
def get_wallet() -> Wallet:
    """Return the balances, the plan and the state of the daily claim."""
    return read_wallet(get_services(), get_current_user().id)


@blueprint.post("/claim")
@require_active_account
@blueprint.output(Wallet)
def claim_gems() -> Wallet:
    """Claim the daily gems, which replace any that remain from the previous claim."""
    return claim_daily_gems(get_services(), get_current_user().id)


@blueprint.get("/ledger")
@require_active_account
@blueprint.input(LedgerQuery, location="query", arg_name="query")
@blueprint.output(LedgerPage)
def get_ledger(query: LedgerQuery) -> LedgerPage:
    """Return one page of the ledger, newest entry first."""
    return read_ledger_page(get_services(), get_current_user().id, query)
