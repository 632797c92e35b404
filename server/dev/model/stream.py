"""The chunks of a streamed response."""

import json
import re
import time
from collections.abc import Iterator
from itertools import cycle, islice

from dev.model.behavior import Behavior, Mode
from dev.model.prose import REASONING

PARTIAL_CHUNK_COUNT = 8
SILENCE_SECONDS = 600
FINISH_REASONS = {Mode.TRUNCATED: "length", Mode.FILTERED: "content_filter"}
DONE_EVENT = "data: [DONE]\n\n"


def split_words(text: str) -> list[str]:
    return re.findall(r"\s*\S+", text)


def select_words(text: str, behavior: Behavior) -> list[str]:
    if behavior.deltas is not None:
        return behavior.deltas
    if behavior.mode is Mode.EMPTY:
        return []
    if behavior.mode in (Mode.STALLING, Mode.DROPPING, Mode.TRUNCATED):
        return split_words(text)[: behavior.chunks or PARTIAL_CHUNK_COUNT]
    words = split_words(text)
    if behavior.chunks is None:
        return words
    repeated = cycle(split_words(f"\n\n{text}"))
    return [words[0], *islice(repeated, 1, behavior.chunks)]


def format_chunk(delta: dict[str, str], finish_reason: str | None = None) -> str:
    choice = {"index": 0, "delta": delta, "finish_reason": finish_reason}
    return f"data: {json.dumps({'object': 'chat.completion.chunk', 'choices': [choice]})}\n\n"


def send_comments(duration_seconds: float) -> Iterator[str]:
    """Send no content. Writing a comment is how a WSGI server notices a disconnect."""
    deadline = time.monotonic() + duration_seconds
    while (remaining_seconds := deadline - time.monotonic()) > 0:
        time.sleep(min(remaining_seconds, 0.25))
        yield ": keep-alive\n\n"


def stream_chunks(text: str, behavior: Behavior) -> Iterator[str]:
    mode = behavior.mode
    yield format_chunk({"role": "assistant", "content": ""})
    yield from send_comments(SILENCE_SECONDS if mode is Mode.SILENT else behavior.delay)
    if mode is Mode.STREAM_ERROR:
        yield f"data: {json.dumps({'error': {'message': 'The stand-in failed mid-stream.'}})}\n\n"
        yield DONE_EVENT
        return

    reasoning_words = split_words(REASONING) if mode is Mode.REASONING else []
    deltas = [{"reasoning_content": word} for word in reasoning_words]
    deltas += [{"content": word} for word in select_words(text, behavior)]
    for delta in deltas:
        yield format_chunk(delta)
        time.sleep(behavior.get_chunk_interval())

    if mode is Mode.STALLING:
        yield from send_comments(SILENCE_SECONDS)
    if mode is not Mode.DROPPING:
        yield format_chunk({}, FINISH_REASONS.get(mode, "stop")) + DONE_EVENT
