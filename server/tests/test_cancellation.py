"""Stop, disconnect and worker termination, against gunicorn processes."""

from datetime import UTC, datetime

import gevent
import httpx
import pytest

from inkfern.wallet.charges import refund_stale_requests
from tests.support.client import UserClient, build_completion, get_error, wait_until
from tests.support.servers import kill_process_group, run_api_process

REFUNDED_LEDGER = [("daily_claim", 10), ("reply", -1), ("reply_refund", 1)]


@pytest.fixture
def user(workers):
    return UserClient(workers[0].http, dailyGems=10)


@pytest.fixture
def user_on_other_worker(workers, user):
    return UserClient(workers[1].http, user.email)


def wait_for_upstream(model, body, state):
    wait_until(lambda: model.get_states(body["requestId"]) == [state])


def test_stop_on_another_worker_refunds_a_silent_request(model, user, user_on_other_worker):
    body = build_completion("silent")
    with user.open_stream(body) as events:
        wait_for_upstream(model, body, "streaming")

        wallet = user_on_other_worker.cancel_request(body["requestId"]).json()

        assert wallet["dailyGems"] == 10
        assert list(events) == [{"type": "error", "code": "cancelled", "refunded": True}]
    wait_for_upstream(model, body, "aborted")
    assert user.get_ledger() == REFUNDED_LEDGER


def test_stop_after_the_first_text_keeps_the_charge(model, user, user_on_other_worker):
    body = build_completion("stalling chunks=1")
    with user.open_stream(body) as events:
        next(events)

        wallet = user_on_other_worker.cancel_request(body["requestId"]).json()

        assert wallet["dailyGems"] == 9
        assert list(events) == [{"type": "error", "code": "cancelled", "refunded": False}]
    wait_for_upstream(model, body, "aborted")


def test_stop_that_overtakes_its_request_prevents_it(model, user):
    body = build_completion()
    user.cancel_request(body["requestId"])

    assert get_error(user.post("/chat/complete", body)) == (409, "duplicate_request")
    assert user.get_ledger() == [("daily_claim", 10)]
    assert model.find_requests(body["requestId"]) == []


def test_another_user_cannot_stop_a_request(workers, user):
    body = build_completion("delay=0.5")
    other_user = UserClient(workers[0].http)
    with user.open_stream(body) as events:
        other_user.cancel_request(body["requestId"])

        assert list(events)[-1]["type"] == "done"
    assert (user.get_balances(), other_user.get_balances()) == ((9, 0), (0, 0))


def test_disconnect_refunds_even_if_text_precedes_the_next_keep_alive(model, user):
    body = build_completion("delay=3")
    with user.open_stream(body):
        wait_for_upstream(model, body, "streaming")

    wait_for_upstream(model, body, "aborted")
    wait_until(lambda: user.get_ledger() == REFUNDED_LEDGER)


def test_disconnect_after_the_first_text_closes_the_upstream(model, user):
    body = build_completion("stalling")
    with user.open_stream(body) as events:
        next(events)

    wait_for_upstream(model, body, "aborted")
    assert user.get_balances() == (9, 0)


def test_stop_refunds_a_character_in_progress(model, user, user_on_other_worker):
    request_id = build_completion()["requestId"]
    body = {"requestId": request_id, "modelId": "large", "idea": f"{request_id} [stand-in: slow]"}
    generation = gevent.spawn(user.post, "/generate/character", body)
    wait_for_upstream(model, body, "streaming")

    user_on_other_worker.cancel_request(request_id)

    assert get_error(generation.get()) == (409, "cancelled")
    assert user.get_ledger()[1:] == [("character", -5), ("character_refund", 5)]


def test_job_refunds_the_request_of_a_killed_worker_once(api, base_settings, clock):
    with run_api_process(base_settings) as worker:
        user = UserClient(worker.http, dailyGems=10)
        with user.open_stream(build_completion("silent")) as events:
            kill_process_group(worker.process)
            with pytest.raises(httpx.TransportError):
                list(events)
    clock.now = datetime.now(UTC)
    assert refund_stale_requests(api.services) == 0

    clock.advance(minutes=4)
    refund_counts = [refund_stale_requests(api.services) for _ in range(2)]

    assert refund_counts == [1, 0]
    assert UserClient(api.http, user.email).get_ledger() == REFUNDED_LEDGER
