"""The client of the OpenAI-compatible upstream. Prompts and responses are never logged."""

from collections.abc import Iterator
from contextlib import closing
from typing import Any

import httpx
from httpx_sse import EventSource
from pydantic import BaseModel, ValidationError

from inkfern.completion.schemas import DoneEvent, FinishReason, ReasoningEvent, TextEvent
from inkfern.completion.upstream_request import Prompt, build_request_body, revise_rejected_body
from inkfern.settings import Settings

CONNECT_TIMEOUT_SECONDS = 10
# Each stream occupies a connection; gunicorn's `worker_connections` bounds their number.
# httpx polls every idle connection under its pool lock, so only a few are kept.
POOL_LIMITS = httpx.Limits(max_connections=None, max_keepalive_connections=4)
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


def parse_stream(response: httpx.Response) -> Iterator[UpstreamEvent]:
    finish_reason = None
    messages = EventSource(response).iter_sse()
    for message in messages:
        if message.data == "[DONE]":
            finish_reason = finish_reason or FinishReason.COMPLETE
            break
        if not message.data:
            continue
        choice = parse_choice(message.data)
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
        self._client = httpx.Client(
            base_url=settings.upstream_base_url,
            headers={"Authorization": f"Bearer {settings.upstream_api_key.get_secret_value()}"},
            timeout=httpx.Timeout(
                settings.upstream_timeout_seconds, connect=CONNECT_TIMEOUT_SECONDS
            ),
            limits=POOL_LIMITS,
        )

    def stream_events(self, prompt: Prompt) -> Iterator[UpstreamEvent]:
        """Yield text and reasoning, then one `DoneEvent`, or raise `UpstreamError`."""
        self.open_stream_count += 1
        try:
            with closing(self._open_stream(prompt)) as response:
                if not response.is_success:
                    raise UpstreamError(f"The response status is {response.status_code}.")
                yield from parse_stream(response)
        except httpx.HTTPError as error:
            raise UpstreamError(f"The request failed with {type(error).__name__}.") from error
        finally:
            self.open_stream_count -= 1

    def _open_stream(self, prompt: Prompt) -> httpx.Response:
        """Retry once if the upstream rejects a parameter that the request can do without."""
        body = build_request_body(self._settings, prompt)
        response = self._send_request(body)
        if response.status_code not in PARAMETER_ERROR_STATUSES:
            return response
        with closing(response):
            response.read()
        revised_body = revise_rejected_body(body, response.text)
        return response if revised_body == body else self._send_request(revised_body)

    def _send_request(self, body: dict[str, Any]) -> httpx.Response:
        request = self._client.build_request("POST", "chat/completions", json=body)
        return self._client.send(request, stream=True)
