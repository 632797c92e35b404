from contextlib import closing
from ssl import SSLSocket

from apiflask import APIBlueprint
from flask import Response, request

from inkfern.auth.guards import get_current_user, require_active_account
from inkfern.completion.billed_call import BilledCall, cancel_call
from inkfern.completion.catalog import CATALOG, MODELS
from inkfern.completion.character import build_character_prompt, parse_character
from inkfern.completion.reply import build_reply_prompt, stream_reply
from inkfern.completion.schemas import (
    CharacterDraft,
    CharacterRequest,
    CompletionRequest,
    ModelCatalog,
    RequestPath,
    StreamEvent,
    SummaryRequest,
    SummaryResponse,
)
from inkfern.completion.summary import build_summary_prompt, parse_summary
from inkfern.completion.upstream_request import Prompt
from inkfern.rate_limits import limit_per_user
from inkfern.services import get_services
from inkfern.wallet.charges import Charge
from inkfern.wallet.models import LedgerReason
from inkfern.wallet.schemas import Wallet
from inkfern.wallet.service import read_wallet

blueprint = APIBlueprint("completion", __name__)


def start_call(request_id: str, gem_cost: int, reason: LedgerReason, prompt: Prompt) -> BilledCall:
    model_name = MODELS[prompt.model_id].name
    charge = Charge(get_current_user().id, request_id, gem_cost, reason, model_name)
    client_socket = request.environ.get("gunicorn.socket")
    # A TLS socket cannot be peeked at; its disconnect shows at the next keep-alive instead.
    peekable_socket = None if isinstance(client_socket, SSLSocket) else client_socket
    return BilledCall(get_services(), charge, prompt, peekable_socket)


@blueprint.get("/models")
@require_active_account
@blueprint.output(ModelCatalog)
def list_models() -> ModelCatalog:
    """List the official models, with all prices and limits."""
    return CATALOG


@blueprint.post("/chat/complete")
@require_active_account
@blueprint.input(CompletionRequest, arg_name="body")
@blueprint.output(StreamEvent, content_type="text/event-stream")
@limit_per_user
def complete_chat(body: CompletionRequest) -> Response:
    """Stream a reply. A failure or cancellation before the first text refunds the gems."""
    prompt = build_reply_prompt(body)
    call = start_call(body.request_id, MODELS[body.model_id].gem_cost, LedgerReason.REPLY, prompt)
    response = Response(
        stream_reply(call),
        mimetype="text/event-stream",
        headers={"Cache-Control": "no-store, no-transform", "X-Accel-Buffering": "no"},
    )
    response.call_on_close(call.close)
    return response


@blueprint.post("/chat/summarize")
@require_active_account
@blueprint.input(SummaryRequest, arg_name="body")
@blueprint.output(SummaryResponse)
@limit_per_user
def summarize_chat(body: SummaryRequest) -> SummaryResponse:
    """Merge messages into the previous summary. Nothing is stored; a failure refunds the gems."""
    prompt = build_summary_prompt(body)
    call = start_call(body.request_id, CATALOG.summary_gem_cost, LedgerReason.SUMMARY, prompt)
    with closing(call):
        summary = parse_summary(call.read_text())
        call.settle()
    return summary


@blueprint.post("/generate/character")
@require_active_account
@blueprint.input(CharacterRequest, arg_name="body")
@blueprint.output(CharacterDraft)
@limit_per_user
def generate_character(body: CharacterRequest) -> CharacterDraft:
    """Draft a character from an idea. Unusable output refunds the gems."""
    prompt = build_character_prompt(body)
    call = start_call(body.request_id, CATALOG.character_gem_cost, LedgerReason.CHARACTER, prompt)
    with closing(call):
        draft = parse_character(call.read_text())
        call.settle()
    return draft


@blueprint.post("/requests/<requestId>/cancel")
@require_active_account
@blueprint.input(RequestPath, location="path", arg_name="path")
@blueprint.output(Wallet)
@limit_per_user
def cancel_request(path: RequestPath, **_raw_path: str) -> Wallet:
    """Stop a billed request and refund it unless it is settled. It may not have arrived yet."""
    services = get_services()
    user_id = get_current_user().id
    cancel_call(services, user_id, path.request_id)
    return read_wallet(services, user_id)
