from apiflask import APIBlueprint

from inkfern.account.schemas import Account, describe_account
from inkfern.account.service import cancel_deletion, request_deletion
from inkfern.auth.guards import get_current_user, require_active_account, require_session
from inkfern.services import get_services

blueprint = APIBlueprint("account", __name__, url_prefix="/account")


@blueprint.get("")
@require_session
@blueprint.output(Account)
def get_account() -> Account:
    """Return the signed-in account, also while its deletion is pending."""
    return describe_account(get_current_user(), get_services().get_time())


@blueprint.post("/delete")
@require_active_account
@blueprint.output(Account)
def delete_account() -> Account:
    """Schedule the purge for 30 days from now and revoke every session."""
    services = get_services()
    return describe_account(request_deletion(services, get_current_user().id), services.get_time())


@blueprint.post("/restore")
@require_session
@blueprint.output(Account)
def restore_account() -> Account:
    """Cancel a pending deletion."""
    services = get_services()
    return describe_account(cancel_deletion(services, get_current_user().id), services.get_time())
