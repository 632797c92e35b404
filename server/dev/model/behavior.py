"""How the stand-in responds: set for all requests, or by a directive in one request."""

import re
from enum import StrEnum, auto

from pydantic import Field

from inkfern.schemas import Schema

DIRECTIVE_PATTERN = re.compile(r"\[stand-in:\s*([^\]]*)\]")
DEFAULT_CHUNKS_PER_SECOND = 60
SLOW_CHUNKS_PER_SECOND = 4


class Mode(StrEnum):
    NORMAL = auto()
    SLOW = auto()
    SILENT = auto()  # Sends the headers and then nothing.
    STALLING = auto()  # Sends some text and then nothing.
    DROPPING = auto()  # Sends some text and ends without a finish reason.
    EMPTY = auto()
    REASONING = auto()
    TRUNCATED = auto()
    FILTERED = auto()
    UNUSABLE = auto()  # Answers a character prompt with prose.
    STREAM_ERROR = "stream-error"  # Sends an error inside a 200 response.
    FAILING = auto()  # Status 500.
    UNAUTHORIZED = "401"
    RATE_LIMITED = "429"


class Behavior(Schema):
    mode: Mode = Mode.NORMAL
    chunks: int | None = Field(default=None, ge=1, le=100_000, description="Words in the reply.")
    deltas: list[str] | None = Field(default=None, description="The reply's exact chunks.")
    rate: float | None = Field(default=None, gt=0, description="Chunks per second.")
    delay: float = Field(default=0, ge=0, le=600, description="Seconds before the first chunk.")

    def get_chunk_interval(self) -> float:
        default = SLOW_CHUNKS_PER_SECOND if self.mode is Mode.SLOW else DEFAULT_CHUNKS_PER_SECOND
        return 1 / (self.rate or default)


def parse_directive(message: str) -> Behavior | None:
    """Parse the last directive, such as `[stand-in: slow]` or `[stand-in: chunks=9 rate=20]`."""
    directives = DIRECTIVE_PATTERN.findall(message)
    if not directives:
        return None
    words = (word.rpartition("=") for word in directives[-1].split())
    return Behavior.model_validate({name or "mode": value for name, _, value in words})
