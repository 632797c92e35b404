"""The body of an OpenAI-compatible chat request."""

from dataclasses import dataclass, field
from typing import Any
from urllib.parse import urlsplit

from inkfern.completion.schemas import ModelId, PromptMessage
from inkfern.settings import Settings

# Options that opt out of storage and training. Other providers reject unknown fields.
PRIVACY_OPTIONS_BY_HOST: dict[str | None, dict[str, Any]] = {
    "api.openai.com": {"store": False},
    "openrouter.ai": {"provider": {"data_collection": "deny"}},
}
MAX_COMPLETION_TOKENS_HOSTS = {"api.openai.com", "openrouter.ai"}
MAX_TEMPERATURE_BY_HOST: dict[str | None, float] = {"api.mistral.ai": 1.5}
ALTERNATIVE_LIMIT_NAMES = {
    "max_tokens": "max_completion_tokens",
    "max_completion_tokens": "max_tokens",
}
SAMPLING_NAMES = ("temperature", "top_p")


@dataclass(frozen=True)
class Prompt:
    model_id: ModelId
    # gevent logs the arguments of a greenlet that fails.
    messages: list[PromptMessage] = field(repr=False)
    max_tokens: int
    temperature: float
    top_p: float = 1


def build_request_body(settings: Settings, prompt: Prompt) -> dict[str, Any]:
    host = urlsplit(settings.upstream_base_url).hostname
    model_names = {
        ModelId.STANDARD: settings.upstream_standard_model,
        ModelId.LARGE: settings.upstream_large_model,
    }
    limit_name = "max_completion_tokens" if host in MAX_COMPLETION_TOKENS_HOSTS else "max_tokens"
    body = {
        "model": model_names[prompt.model_id],
        "messages": [message.model_dump() for message in prompt.messages],
        "stream": True,
        limit_name: prompt.max_tokens,
        "temperature": min(prompt.temperature, MAX_TEMPERATURE_BY_HOST.get(host, 2)),
        **PRIVACY_OPTIONS_BY_HOST.get(host, {}),
    }
    if 0 < prompt.top_p < 1:
        body["top_p"] = prompt.top_p
    return body


def revise_rejected_body(body: dict[str, Any], error_text: str) -> dict[str, Any]:
    """Drop the sampling parameters or rename the output limit, if `error_text` names them."""
    revised = dict(body)
    if any(name in error_text for name in SAMPLING_NAMES):
        revised = {name: value for name, value in body.items() if name not in SAMPLING_NAMES}
    for name, alternative in ALTERNATIVE_LIMIT_NAMES.items():
        if name in body and name in error_text:
            revised[alternative] = revised.pop(name)
    return revised
