"""The prompt and the output of the character generator."""

import json
import re
from collections.abc import Iterator
from typing import Annotated

from pydantic import AfterValidator, ValidationError, field_validator

from inkfern.completion.billed_call import create_upstream_error
from inkfern.completion.catalog import MODELS
from inkfern.completion.model_output import remove_reasoning
from inkfern.completion.schemas import CharacterDraft, CharacterRequest, PromptMessage
from inkfern.completion.upstream_request import Prompt
from inkfern.schemas import Schema, Text

TEMPERATURE = 0.9
MAX_NAME_LENGTH = 100
MAX_TAG_COUNT = 12
OBJECT_START = re.compile(r'\{\s*"')

INSTRUCTIONS = """\
Create an original roleplay character from the user's idea, in the language of the idea.
Answer with one JSON object that has these keys and nothing else:
"name": the character's name.
"description": appearance, background and motives, in two short paragraphs.
"personality": temperament and manner of speaking, in one or two sentences.
"scenario": the situation in which the character meets {{user}}.
"firstMessage": the opening message, with *actions* in asterisks and dialogue in quotation marks.
"exampleMessages": one string with two short exchanges. Each starts with the line <START>, and \
each turn starts with {{user}}: or {{char}}:.
"tags": an array of three to six lowercase tags.
Write {{user}} for the user, and never decide what {{user}} says or does in the opening message."""


def require_text(text: str) -> str:
    if not text.strip():
        raise ValueError("The text is blank.")
    return text.strip()


RequiredText = Annotated[Text, AfterValidator(require_text)]


class GeneratedCharacter(Schema):
    """What a model may return: looser than `CharacterDraft` in its optional fields."""

    name: RequiredText
    description: RequiredText
    first_message: RequiredText
    personality: Text = ""
    scenario: Text = ""
    example_messages: Text = ""
    tags: tuple[Text, ...] = ()

    @field_validator("personality", "scenario", "example_messages", mode="before")
    @classmethod
    def join_lines(cls, value: object) -> object:
        if isinstance(value, list) and all(isinstance(line, str) for line in value):
            return "\n".join(value)
        return value or ""

    @field_validator("tags", mode="before")
    @classmethod
    def split_tags(cls, value: object) -> object:
        return value.split(",") if isinstance(value, str) else value or ()


def build_character_prompt(request: CharacterRequest) -> Prompt:
    messages = [
        PromptMessage(role="system", content=INSTRUCTIONS),
        PromptMessage(role="user", content=request.idea),
    ]
    return Prompt(
        request.model_id, messages, MODELS[request.model_id].max_output_tokens, TEMPERATURE
    )


def find_json_objects(text: str) -> Iterator[object]:
    """Yield each JSON object in `text`, which may surround it with prose or code fences."""
    # Models often write raw line breaks inside strings, which strict mode rejects.
    decoder = json.JSONDecoder(strict=False)
    for match in OBJECT_START.finditer(text):
        try:
            yield decoder.raw_decode(text, match.start())[0]
        except (ValueError, RecursionError):
            continue


def parse_character(output: str) -> CharacterDraft:
    for candidate in find_json_objects(remove_reasoning(output)):
        try:
            character = GeneratedCharacter.model_validate(candidate)
        except ValidationError:
            continue
        tags = dict.fromkeys(tag.strip() for tag in character.tags if tag.strip())
        return CharacterDraft(
            **character.model_dump(exclude={"name", "tags"}),
            name=character.name[:MAX_NAME_LENGTH],
            tags=list(tags)[:MAX_TAG_COUNT],
        )
    raise create_upstream_error("The output contains no valid character.")
