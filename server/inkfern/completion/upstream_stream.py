"""The response stream of an OpenAI-compatible upstream.

This code runs for every token, so it uses msgspec, which parses a chunk several times faster than
pydantic.
"""

from collections.abc import Iterable, Iterator
from itertools import groupby
from typing import Any

from msgspec import DecodeError, Struct, json

from inkfern.completion.schemas import DoneEvent, FinishReason, ReasoningEvent, TextEvent

FAILED_FINISH_REASONS = {"error", "insufficient_system_resource"}
FINISH_REASONS = {
    "length": FinishReason.TRUNCATED,
    "model_length": FinishReason.TRUNCATED,
    "content_filter": FinishReason.FILTERED,
}


class UpstreamError(Exception):
    """The message describes the failure without any content of the request or response."""


class TextToken(Struct):
    text: str


class ReasoningToken(Struct):
    text: str


StreamItem = TextToken | ReasoningToken | FinishReason
UpstreamEvent = TextEvent | ReasoningEvent | DoneEvent


class ContentPart(Struct):
    text: str = ""


class Delta(Struct):
    content: str | list[ContentPart] | None = None
    reasoning: str | None = None
    reasoning_content: str | None = None
    refusal: str | None = None

    def get_text(self) -> str:
        if isinstance(self.content, list):
            return "".join(part.text for part in self.content)
        return self.content or ""


class Choice(Struct):
    delta: Delta | None = None
    finish_reason: str | None = None


class Chunk(Struct):
    choices: list[Choice] | None = None
    error: Any = None


CHUNK_DECODER = json.Decoder(Chunk)


def parse_choice(data: str) -> Choice:
    try:
        chunk = CHUNK_DECODER.decode(data)
    except DecodeError:
        raise UpstreamError("The stream contains a malformed chunk.") from None
    choice = chunk.choices[0] if chunk.choices else Choice()
    if chunk.error or choice.finish_reason in FAILED_FINISH_REASONS:
        raise UpstreamError("The stream reports an error.")
    return choice


def parse_stream(lines: Iterator[bytes]) -> Iterator[StreamItem]:
    """Yield the tokens, then one `FinishReason`. Providers write one `data` line per event."""
    finish_reason = None
    for line in lines:
        if not line.startswith(b"data:"):
            continue
        data = line.removeprefix(b"data:").strip().decode(errors="replace")
        if data == "[DONE]":
            finish_reason = finish_reason or FinishReason.COMPLETE
            break
        choice = parse_choice(data) if data else Choice()
        delta = choice.delta or Delta()
        if reasoning := delta.reasoning or delta.reasoning_content:
            yield ReasoningToken(reasoning)
        if text := delta.get_text():
            yield TextToken(text)
        if delta.refusal:
            finish_reason = FinishReason.FILTERED
        if choice.finish_reason and finish_reason is None:
            finish_reason = FINISH_REASONS.get(choice.finish_reason, FinishReason.COMPLETE)
    if finish_reason is None:
        raise UpstreamError("The stream ended without a finish reason.")
    yield finish_reason
    # Only a connection that is read to its end returns to the pool.
    for _ in lines:
        pass


def create_event(items: list[StreamItem]) -> UpstreamEvent:
    """`items` are all of one type."""
    if isinstance(items[0], FinishReason):
        return DoneEvent(type="done", finish_reason=items[0])
    text = "".join(item.text for item in items if not isinstance(item, FinishReason))
    if isinstance(items[0], ReasoningToken):
        return ReasoningEvent(type="reasoning", text=text)
    return TextEvent(type="text", text=text)


def merge_items(items: Iterable[StreamItem]) -> list[UpstreamEvent]:
    """Return one event for each run of text or reasoning tokens, and for the finish reason."""
    return [create_event(list(group)) for _, group in groupby(items, type)]
