from http import HTTPStatus

from apiflask import APIBlueprint, EmptySchema
from flask import request

from inkfern.auth.codes import issue_code, redeem_code
from inkfern.auth.guards import get_current_identity, require_session
from inkfern.auth.schemas import CodeRequest, CodeResponse, SignInResponse, VerifyRequest
from inkfern.auth.service import sign_in_user
from inkfern.auth.sessions import revoke_session
from inkfern.rate_limits import limiter
from inkfern.services import get_services

RESEND_AFTER_SECONDS = 30

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth")


def get_requested_email() -> str:
    return CodeRequest.model_validate(request.get_json(force=True)).email


@blueprint.post("/code")
@blueprint.input(CodeRequest, arg_name="body")
@blueprint.output(CodeResponse, status_code=202)
@limiter.limit(lambda: get_services().settings.code_limit_per_client)
@limiter.limit(
    lambda: get_services().settings.code_request_limit_per_address, key_func=get_requested_email
)
@limiter.limit(
    lambda: get_services().settings.code_limit_per_address,
    key_func=get_requested_email,
    # Retries during an SMTP outage must not lock the address out afterwards.
    deduct_when=lambda response: response.status_code == HTTPStatus.ACCEPTED,
)
def request_code(body: CodeRequest) -> CodeResponse:
    """E-mail a sign-in code. The response is the same whether or not the account exists."""
    issue_code(get_services(), body.email)
    return CodeResponse(resend_after_seconds=RESEND_AFTER_SECONDS)


@blueprint.post("/verify")
@blueprint.input(VerifyRequest, arg_name="body")
@blueprint.output(SignInResponse)
@limiter.limit(lambda: get_services().settings.verify_limit_per_client)
def verify_code(body: VerifyRequest) -> SignInResponse:
    """Exchange a code for a session token."""
    services = get_services()
    redeem_code(services, body.email, body.code)
    return sign_in_user(services, body.email)


@blueprint.post("/sign-out")
@require_session
@blueprint.output(EmptySchema, status_code=204)
def sign_out() -> str:
    """Revoke the current session and disconnect its sockets."""
    revoke_session(get_services(), get_current_identity().session_id)
    return ""
