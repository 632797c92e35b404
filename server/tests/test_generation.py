"""Summaries and generated characters."""

import json
from uuid import uuid4

import pytest

from inkfern.completion.character import parse_character
from inkfern.errors import ApiError
from tests.support.client import get_error

UPSTREAM_FAILED = (502, "upstream_failed")
CHARACTER = {"name": "Wren", "description": "A {{char}} of {few} words.", "firstMessage": "Hi."}
CHARACTER_JSON = json.dumps(CHARACTER)


def summarize_chat(user, text="", behavior="", previous_summary=""):
    messages = [{"name": "Wren", "text": f"{text} [stand-in: rate=10000 {behavior}]"}]
    body = {"requestId": str(uuid4()), "previousSummary": previous_summary, "messages": messages}
    return user.post("/chat/summarize", body)


def generate_character(user, behavior=""):
    idea = f"A lighthouse keeper [stand-in: rate=10000 {behavior}]"
    body = {"requestId": str(uuid4()), "modelId": "large", "idea": idea}
    return user.post("/generate/character", body)


def test_summary_merges_the_previous_one_for_one_gem(model, funded_user):
    previous_summary = f"They met at {uuid4()}."

    response = summarize_chat(funded_user, "The gate is open.", previous_summary=previous_summary)

    (upstream_request,) = model.find_requests(previous_summary)
    assert "Wren: The gate is open." in upstream_request["body"]["messages"][-1]["content"]
    assert response.json() == {"summary": upstream_request["reply"]}
    assert funded_user.get_ledger()[1:] == [("summary", -1)]


@pytest.mark.parametrize("behavior", ["401", "failing", "empty", "dropping", "filtered"])
def test_incomplete_summary_is_refunded(funded_user, behavior):
    assert get_error(summarize_chat(funded_user, behavior=behavior)) == UPSTREAM_FAILED
    assert funded_user.get_ledger()[1:] == [("summary", -1), ("summary_refund", 1)]


def test_summary_input_over_the_published_limit_is_not_charged(funded_user):
    token_limit = funded_user.get("/models").json()["summaryInputTokens"]

    assert get_error(summarize_chat(funded_user, "word" * token_limit))[1] == "context_too_large"
    assert funded_user.get_balances() == (10, 0)


def test_character_costs_five_gems_on_any_model(funded_user):
    draft = generate_character(funded_user).json()

    assert "A lighthouse keeper" in draft["description"]
    assert all(draft.values())
    assert funded_user.get_ledger()[1:] == [("character", -5)]


@pytest.mark.parametrize("behavior", ["unusable", "truncated", "failing"])
def test_unusable_character_is_refunded(funded_user, behavior):
    assert get_error(generate_character(funded_user, behavior)) == UPSTREAM_FAILED
    assert funded_user.get_ledger()[1:] == [("character", -5), ("character_refund", 5)]


@pytest.mark.parametrize(
    "output",
    [
        CHARACTER_JSON,
        f"```json\n{CHARACTER_JSON}\n```",
        f'For {{{{user}}}}, unlike {{"name": "Other"}}: {CHARACTER_JSON} Enjoy {{this}}!',
        f'{{"character": {CHARACTER_JSON}}}',
        f"<think>{json.dumps(CHARACTER | {'name': 'Draft'})}</think>{CHARACTER_JSON}",
        CHARACTER_JSON.replace("Hi.", "Hi.\n"),
    ],
)
def test_character_is_found_in_surrounding_text(output):
    assert parse_character(output).model_dump().items() >= CHARACTER.items()


def test_loose_character_fields_are_normalized():
    loose_fields = {"name": "N" * 101, "scenario": None, "exampleMessages": ["a", "b"]}

    draft = parse_character(json.dumps(CHARACTER | loose_fields | {"tags": "sea, sea, ,fog"}))

    assert (len(draft.name), draft.scenario, draft.example_messages) == (100, "", "a\nb")
    assert draft.tags == ["sea", "fog"]


@pytest.mark.parametrize("fields", [{"name": " "}, {"description": 3}, {"firstMessage": None}])
def test_character_without_a_required_field_is_rejected(fields):
    with pytest.raises(ApiError):
        parse_character(json.dumps(CHARACTER | fields))
