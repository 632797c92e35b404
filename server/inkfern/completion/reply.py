"""A streamed chat reply, as server-sent events."""

from collections.abc import Iterator, Sequence

from inkfern.completion.billed_call import BilledCall, create_upstream_error
from inkfern.completion.catalog import MODELS, check_token_limit
from inkfern.completion.schemas import CompletionRequest, ErrorEvent, TextEvent
from inkfern.completion.upstream_request import Prompt
from inkfern.completion.upstream_stream import UpstreamEvent
from inkfern.errors import DATABASE_OUTAGE_ERRORS, ApiError, ErrorCode
from inkfern.wallet.models import RequestStatus

KEEP_ALIVE_COMMENT = ": keep-alive\n\n"


def build_reply_prompt(request: CompletionRequest) -> Prompt:
    model = MODELS[request.model_id]
    max_tokens = min(request.max_tokens, model.max_output_tokens)
    texts = [message.content for message in request.messages]
    check_token_limit(texts, model.context_tokens - max_tokens, message_count=len(texts))
    return Prompt(model.id, request.messages, max_tokens, request.temperature, request.top_p)


def format_events(events: Sequence[UpstreamEvent | ErrorEvent]) -> str:
    return "".join(f"data: {event.model_dump_json()}\n\n" for event in events) or KEEP_ALIVE_COMMENT


def relay_events(call: BilledCall) -> Iterator[str]:
    """Withhold all output until the first visible text has settled the charge."""
    batches = call.read_batches()
    withheld: list[UpstreamEvent] = []
    for batch in batches:
        withheld += batch
        if any(isinstance(event, TextEvent) and event.text.strip() for event in batch):
            break
        yield KEEP_ALIVE_COMMENT
    else:
        raise create_upstream_error("The reply has no text.")
    call.settle()
    yield format_events(withheld)
    yield from map(format_events, batches)


def stream_reply(call: BilledCall) -> Iterator[str]:
    # WSGI sends the response headers with the first chunk.
    yield KEEP_ALIVE_COMMENT
    try:
        yield from relay_events(call)
    except ApiError as error:
        yield report_failure(call, error.code)
    except DATABASE_OUTAGE_ERRORS:
        yield report_failure(call, ErrorCode.SERVICE_UNAVAILABLE)


def report_failure(call: BilledCall, code: ErrorCode) -> str:
    call.close()
    is_refunded = call.status is RequestStatus.REFUNDED
    return format_events([ErrorEvent(type="error", code=code, refunded=is_refunded)])
