"""The client of the OpenAI-compatible upstream. Prompts and responses are never logged."""

import ssl
from collections.abc import Iterator
from contextlib import closing
from http import HTTPStatus
from io import TextIOWrapper
from typing import IO, Any, cast

from pydantic import BaseModel, ValidationError
from urllib3 import BaseHTTPResponse, PoolManager, Retry, Timeout
from urllib3.exceptions import HTTPError, MaxRetryError

from inkfern.completion.schemas import DoneEvent, FinishReason, ReasoningEvent, TextEvent
from inkfern.completion.upstream_request import Prompt, build_request_body, revise_rejected_body
from inkfern.settings import Settings

CONNECT_TIMEOUT_SECONDS = 10
# The pool does not limit open streams; gunicorn's `worker_connections` does.
MAX_IDLE_CONNECTIONS = 1000
# The upstream can close an idle connection just as a request reuses it.
STALE_CONNECTION_RETRY = Retry(total=1, allowed_methods=None, respect_retry_after_header=False)
PARAMETER_ERROR_STATUSES = {400, 422}
FAILED_FINISH_REASONS = {"error", "insufficient_system_resource"}
FINISH_REASONS = {
    "length": FinishReason.TRUNCATED,
    "model_length": FinishReason.TRUNCATED,
    "content_filter": FinishReason.FILTERED,
}

UpstreamEvent = TextEvent | ReasoningEvent | DoneEvent


class UpstreamError(Exception):
    """The message describes the failure without any content of the request or response."""


class ContentPart(BaseModel):
    text: str = ""


class Delta(BaseModel):
    content: str | list[ContentPart] | None = None
    reasoning: str | None = None
    reasoning_content: str | None = None
    refusal: str | None = None

    def get_text(self) -> str:
        if isinstance(self.content, list):
            return "".join(part.text for part in self.content)
        return self.content or ""


class Choice(BaseModel):
    delta: Delta | None = None
    finish_reason: str | None = None


class Chunk(BaseModel):
    choices: list[Choice] | None = None
    error: Any = None


def parse_choice(data: str) -> Choice:
    try:
        chunk = Chunk.model_validate_json(data)
    except ValidationError:
        raise UpstreamError("The stream contains a malformed chunk.") from None
    choice = chunk.choices[0] if chunk.choices else Choice()
    if chunk.error or choice.finish_reason in FAILED_FINISH_REASONS:
        raise UpstreamError("The stream reports an error.")
    return choice


def read_data_fields(response: BaseHTTPResponse) -> Iterator[str]:
    """Yield the `data` lines of an event stream. Providers write one per event."""
    response.auto_close = False  # type: ignore[attr-defined]  # As urllib3 requires for `io`.
    for line in TextIOWrapper(cast(IO[bytes], response), encoding="utf-8", errors="replace"):
        if line.startswith("data:") and (data := line.removeprefix("data:").strip()):
            yield data


def parse_stream(messages: Iterator[str]) -> Iterator[UpstreamEvent]:
    finish_reason = None
    for message in messages:
        if message == "[DONE]":
            finish_reason = finish_reason or FinishReason.COMPLETE
            break
        choice = parse_choice(message)
        delta = choice.delta or Delta()
        if reasoning := delta.reasoning or delta.reasoning_content:
            yield ReasoningEvent(type="reasoning", text=reasoning)
        if text := delta.get_text():
            yield TextEvent(type="text", text=text)
        if delta.refusal:
            finish_reason = FinishReason.FILTERED
        if choice.finish_reason and finish_reason is None:
            finish_reason = FINISH_REASONS.get(choice.finish_reason, FinishReason.COMPLETE)
    if finish_reason is None:
        raise UpstreamError("The stream ended without a finish reason.")
    yield DoneEvent(type="done", finish_reason=finish_reason)
    # Only a connection that is read to its end returns to the pool.
    for _ in messages:
        pass


class UpstreamClient:
    def __init__(self, settings: Settings) -> None:
        self.open_stream_count = 0
        self._settings = settings
        self._url = f"{settings.upstream_base_url.rstrip('/')}/chat/completions"
        self._pool = PoolManager(
            maxsize=MAX_IDLE_CONNECTIONS,
            headers={"Authorization": f"Bearer {settings.upstream_api_key.get_secret_value()}"},
            timeout=Timeout(
                connect=CONNECT_TIMEOUT_SECONDS, read=settings.upstream_timeout_seconds
            ),
            retries=STALE_CONNECTION_RETRY,
            # Without a shared context, each connection would load the CA certificates again.
            ssl_context=ssl.create_default_context(),
        )

    def stream_events(self, prompt: Prompt) -> Iterator[UpstreamEvent]:
        """Yield text and reasoning, then one `DoneEvent`, or raise `UpstreamError`."""
        self.open_stream_count += 1
        try:
            with closing(self._open_stream(prompt)) as response:
                if response.status != HTTPStatus.OK:
                    raise UpstreamError(f"The response status is {response.status}.")
                yield from parse_stream(read_data_fields(response))
        except HTTPError as error:
            cause = error.reason if isinstance(error, MaxRetryError) else error
            raise UpstreamError(f"The request failed with {type(cause).__name__}.") from error
        finally:
            self.open_stream_count -= 1

    def _open_stream(self, prompt: Prompt) -> BaseHTTPResponse:
        """Retry once if the upstream rejects a parameter that the request can do without."""
        body = build_request_body(self._settings, prompt)
        response = self._send_request(body)
        if response.status not in PARAMETER_ERROR_STATUSES:
            return response
        revised_body = revise_rejected_body(body, response.data.decode(errors="replace"))
        return response if revised_body == body else self._send_request(revised_body)

    def _send_request(self, body: dict[str, Any]) -> BaseHTTPResponse:
        return self._pool.request(
            "POST", self._url, json=body, redirect=False, preload_content=False
        )
