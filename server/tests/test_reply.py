from collections import Counter
from uuid import uuid4

import pytest

from tests.support.client import (
    UserClient,
    build_completion,
    get_error,
    join_text,
    parse_events,
    run_concurrently,
)
from tests.support.servers import reserve_closed_port

REFUNDED_FAILURE = {"type": "error", "code": "upstream_failed", "refunded": True}
REFUNDED_LEDGER = [("daily_claim", 10), ("reply", -1), ("reply_refund", 1)]


@pytest.fixture
def request_id():
    return str(uuid4())


def test_reply_relays_the_upstream_text_for_one_gem(model, funded_user, request_id):
    events = parse_events(funded_user.complete_chat(requestId=request_id))

    assert join_text(events) == model.find_requests(request_id)[0]["reply"]
    assert events[-1] == {"type": "done", "finishReason": "complete"}
    entry = funded_user.get("/wallet/ledger").json()["entries"][0]
    assert (entry["kind"], entry["delta"], entry["ref"]) == ("spend", -1, request_id)
    assert entry["modelName"] == "Standard"


def test_upstream_receives_the_messages_with_the_server_key_and_limit(model, funded_user):
    body = build_completion(modelId="large", maxTokens=8192)

    funded_user.post("/chat/complete", body)

    (upstream_request,) = model.find_requests(body["requestId"])
    assert upstream_request["authorization"] == "Bearer stand-in"
    assert upstream_request["body"] == {
        "model": "stand-in-large",
        "messages": body["messages"],
        "stream": True,
        "max_tokens": 4096,
        "temperature": 0.8,
        "top_p": 0.9,
    }


def test_daily_gems_are_spent_before_purchased_gems(api):
    user = UserClient(api.http, dailyGems=2, purchasedGems=5)

    user.complete_chat(modelId="large")

    assert user.get_balances() == (0, 4)


def test_refund_returns_to_the_balances_that_paid(api):
    user = UserClient(api.http, dailyGems=2, purchasedGems=5)

    user.complete_chat("failing", modelId="large")

    assert user.get_balances() == (2, 5)


def test_low_balance_makes_no_upstream_call_and_leaves_the_id_unused(api, model, request_id):
    user = UserClient(api.http, dailyGems=2)

    response = user.complete_chat(modelId="large", requestId=request_id)

    assert get_error(response) == (402, "insufficient_gems")
    assert response.json()["error"]["details"] == {"missingGems": 1}
    assert model.find_requests(request_id) == []
    assert user.complete_chat(requestId=request_id).status_code == 200


def test_fifty_concurrent_requests_against_ten_gems_serve_ten(funded_user):
    statuses = run_concurrently(lambda: funded_user.complete_chat("chunks=3").status_code, 50)

    assert Counter(statuses) == {200: 10, 402: 40}
    assert funded_user.get_balances() == (0, 0)


@pytest.mark.parametrize(("behavior", "expected_gems"), [("normal", 9), ("failing", 10)])
def test_used_request_id_gets_no_charge_and_no_reply(
    model, funded_user, request_id, behavior, expected_gems
):
    funded_user.complete_chat(behavior, requestId=request_id)

    response = funded_user.complete_chat(requestId=request_id)

    assert get_error(response) == (409, "duplicate_request")
    assert funded_user.get_balances() == (expected_gems, 0)
    assert len(model.find_requests(request_id)) == 1


def test_concurrent_duplicates_do_not_disturb_the_original(funded_user, request_id):
    responses = run_concurrently(lambda: funded_user.complete_chat(requestId=request_id), 5)

    (accepted,) = (response for response in responses if response.status_code == 200)
    assert parse_events(accepted)[-1]["type"] == "done"
    assert funded_user.get_balances() == (9, 0)


@pytest.mark.parametrize("behavior", ["401", "429", "failing", "stream-error", "empty"])
def test_upstream_failure_refunds_once_and_reveals_nothing(funded_user, request_id, behavior):
    events = parse_events(funded_user.complete_chat(behavior, requestId=request_id))
    funded_user.cancel_request(request_id)

    assert events == [REFUNDED_FAILURE]
    assert funded_user.get_ledger() == REFUNDED_LEDGER


def test_unreachable_upstream_refunds(create_api):
    with reserve_closed_port() as port:
        api = create_api(upstream_base_url=f"http://127.0.0.1:{port}/v1")
        user = UserClient(api.http, dailyGems=10)

        assert parse_events(user.complete_chat()) == [REFUNDED_FAILURE]
    assert user.get_ledger() == REFUNDED_LEDGER


def test_silent_upstream_gets_keep_alives_and_then_a_refund(create_api):
    api = create_api(upstream_timeout_seconds=1, keep_alive_seconds=0.05)
    user = UserClient(api.http, dailyGems=10)

    response = user.complete_chat("silent")

    assert response.text.count(": keep-alive") > 1
    assert parse_events(response) == [REFUNDED_FAILURE]
    assert user.get_ledger() == REFUNDED_LEDGER


def test_reasoning_without_text_is_withheld_and_refunded(create_api):
    user = UserClient(create_api(upstream_timeout_seconds=1).http, dailyGems=10)

    assert parse_events(user.complete_chat("reasoning rate=5")) == [REFUNDED_FAILURE]


def test_reasoning_precedes_the_text(funded_user):
    events = parse_events(funded_user.complete_chat("reasoning"))

    assert list(dict.fromkeys(event["type"] for event in events)) == ["reasoning", "text", "done"]


def test_failure_after_the_first_text_keeps_the_charge(funded_user):
    events = parse_events(funded_user.complete_chat("dropping"))

    assert join_text(events)
    assert events[-1] == {"type": "error", "code": "upstream_failed", "refunded": False}
    assert funded_user.get_balances() == (9, 0)


@pytest.mark.parametrize("reason", ["truncated", "filtered"])
def test_finish_reason_is_relayed(funded_user, reason):
    assert parse_events(funded_user.complete_chat(reason))[-1]["finishReason"] == reason


def test_stream_holds_no_database_connection(create_api):
    user = UserClient(create_api(database_pool_size=1).http, dailyGems=10)

    with user.open_stream(build_completion("stalling")) as events:
        next(events)
        assert user.get_balances() == (9, 0)


@pytest.mark.parametrize(("fill_ratio", "expected_status"), [(1.01, 200), (1.1, 400)])
def test_context_limit_has_a_small_margin(funded_user, fill_ratio, expected_status):
    context_tokens = funded_user.get("/models").json()["models"][0]["contextTokens"]
    body = build_completion(maxTokens=1000)
    byte_count = int((context_tokens - 1000) * 3.35 * fill_ratio)
    body["messages"].insert(0, {"role": "system", "content": "é" * (byte_count // 2)})

    assert funded_user.post("/chat/complete", body).status_code == expected_status


def test_lone_surrogate_and_nul_in_a_message_are_relayed(model, funded_user):
    body = build_completion()
    body["messages"].insert(0, {"role": "system", "content": "a\ud83d\x00b"})

    funded_user.post("/chat/complete", body)

    (upstream_request,) = model.find_requests(body["requestId"])
    assert upstream_request["body"]["messages"][0]["content"] == "a?\x00b"


def test_empty_messages_count_toward_the_context_limit(funded_user):
    response = funded_user.complete_chat(messages=[{"role": "user", "content": ""}] * 5000)

    assert get_error(response) == (400, "context_too_large")
