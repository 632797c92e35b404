from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field, RootModel

from inkfern.errors import ErrorCode
from inkfern.schemas import Schema, Text

MAX_MESSAGE_COUNT = 10_000

RequestId = Annotated[
    str,
    Field(pattern="^[A-Za-z0-9_-]{1,64}$", description="Client-generated, such as a UUID."),
]


class ModelId(StrEnum):
    STANDARD = auto()
    LARGE = auto()


class FinishReason(StrEnum):
    COMPLETE = auto()
    TRUNCATED = auto()
    FILTERED = auto()


class OfficialModel(Schema):
    id: ModelId
    name: str
    description: str
    gem_cost: int
    context_tokens: int = Field(description="The limit for the prompt and the reply together.")
    max_output_tokens: int


class ModelCatalog(Schema):
    models: list[OfficialModel]
    summary_gem_cost: int
    character_gem_cost: int
    summary_input_tokens: int


class RequestPath(Schema):
    request_id: RequestId


class PromptMessage(Schema):
    role: Literal["system", "user", "assistant"]
    content: Text


class CompletionRequest(Schema):
    request_id: RequestId
    model_id: ModelId
    messages: list[PromptMessage] = Field(min_length=1, max_length=MAX_MESSAGE_COUNT)
    temperature: float = Field(ge=0, le=2)
    top_p: float = Field(ge=0, le=1)
    max_tokens: int = Field(ge=1, le=8192, description="Reduced to the model's `maxOutputTokens`.")


class TextEvent(Schema):
    type: Literal["text"]
    text: str


class ReasoningEvent(Schema):
    type: Literal["reasoning"]
    text: str


class DoneEvent(Schema):
    type: Literal["done"]
    finish_reason: FinishReason


class ErrorEvent(Schema):
    type: Literal["error"]
    code: ErrorCode
    refunded: bool


class StreamEvent(RootModel[TextEvent | ReasoningEvent | DoneEvent | ErrorEvent]):
    """The JSON of one `data:` line. A stream ends with one `done` or `error` event."""


class TranscriptMessage(Schema):
    name: Text
    text: Text


class SummaryRequest(Schema):
    request_id: RequestId
    previous_summary: Text
    messages: list[TranscriptMessage] = Field(min_length=1, max_length=MAX_MESSAGE_COUNT)


class SummaryResponse(Schema):
    summary: str


class CharacterRequest(Schema):
    request_id: RequestId
    model_id: ModelId
    idea: str = Field(max_length=4000, pattern=r"\S")


class CharacterDraft(Schema):
    name: str
    description: str
    personality: str
    scenario: str
    first_message: str
    example_messages: str
    tags: list[str]
