"""Unauthenticated routes for browser tests. Only the development entry point registers them."""

from apiflask import APIBlueprint

from dev.accounts import AccountState, set_account_state
from dev.outbox import Outbox
from inkfern.account.schemas import Account, describe_account
from inkfern.auth.schemas import CodeRequest, SignInResponse
from inkfern.auth.service import sign_in_user
from inkfern.errors import ApiError, ErrorCode
from inkfern.services import get_services

blueprint = APIBlueprint("dev", __name__, url_prefix="/dev", enable_openapi=False)


@blueprint.get("/outbox")
@blueprint.input(CodeRequest, location="query", arg_name="query")
def get_latest_code(query: CodeRequest) -> dict[str, str]:
    outbox = get_services().mailer
    code = outbox.find_code(query.email) if isinstance(outbox, Outbox) else None
    if code is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"The outbox has no code for {query.email}.")
    return {"code": code}


@blueprint.post("/sessions")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(SignInResponse)
def create_session(body: CodeRequest) -> SignInResponse:
    return sign_in_user(get_services(), body.email)


@blueprint.post("/accounts")
@blueprint.input(AccountState, arg_name="body")
@blueprint.output(Account)
def update_account(body: AccountState) -> Account:
    services = get_services()
    return describe_account(set_account_state(services, body), services.get_time())
