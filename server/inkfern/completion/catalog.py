"""Prices and limits of the official models."""

import math
from collections.abc import Iterable

from inkfern.completion.schemas import ModelCatalog, ModelId, OfficialModel
from inkfern.errors import ApiError, ErrorCode

BYTES_PER_TOKEN = 3.35
MESSAGE_OVERHEAD_TOKENS = 4
# The app trims to the published limit before it adds separators between merged messages.
TOKEN_LIMIT_TOLERANCE = 1.05

CATALOG = ModelCatalog(
    models=[
        OfficialModel(
            id=ModelId.STANDARD,
            name="Standard",
            description="Quick, everyday scenes",
            gem_cost=1,
            context_tokens=16_384,
            max_output_tokens=2_048,
        ),
        OfficialModel(
            id=ModelId.LARGE,
            name="Large",
            description="Richer prose, longer memory",
            gem_cost=3,
            context_tokens=32_768,
            max_output_tokens=4_096,
        ),
    ],
    summary_gem_cost=1,
    character_gem_cost=5,
    summary_input_tokens=12_000,
)

MODELS = {model.id: model for model in CATALOG.models}


def check_token_limit(texts: Iterable[str], token_limit: int, message_count: int = 0) -> None:
    token_count = math.ceil(sum(len(text.encode()) for text in texts) / BYTES_PER_TOKEN)
    token_count += message_count * MESSAGE_OVERHEAD_TOKENS
    if token_count > token_limit * TOKEN_LIMIT_TOLERANCE:
        raise ApiError(
            ErrorCode.CONTEXT_TOO_LARGE,
            f"The input has about {token_count} tokens; the limit is {token_limit}.",
        )
