from unittest.mock import Mock

import gevent
import pytest
from sqlalchemy import make_url, text
from sqlalchemy.exc import OperationalError

from dev.database import connect_to_maintenance_database
from inkfern.completion import billed_call
from inkfern.database import PING_AFTER_IDLE_SECONDS
from inkfern.wallet.charges import settle_request
from tests.support.client import UserClient, build_completion, get_error, parse_events, wait_until
from tests.support.servers import reserve_closed_port

CONNECTION_ERROR = OperationalError(None, None, ConnectionResetError())


@pytest.fixture
def closed_port():
    with reserve_closed_port() as port:
        yield port


@pytest.fixture
def api_without_redis(create_api, closed_port):
    return create_api(redis_url=f"redis://127.0.0.1:{closed_port}/0")


def test_health_is_ok(api):
    assert api.http.get("/health").json() == {"status": "ok"}


def test_wallet_writes_succeed_without_redis(api_without_redis):
    user = UserClient(api_without_redis.http)

    assert user.post("/wallet/claim").status_code == 200
    assert parse_events(user.complete_chat())[-1]["type"] == "done"
    assert parse_events(user.complete_chat("failing"))[-1]["refunded"] is True
    assert user.get_balances() == (9, 0)
    assert user.get("/health").json() == {"status": "degraded"}


def test_stop_without_redis_gives_no_free_reply(api, api_without_redis, model):
    user = UserClient(api.http, dailyGems=10)
    user_without_redis = UserClient(api_without_redis.http, user.email)
    body = build_completion("delay=2")
    reply = gevent.spawn(user.post, "/chat/complete", body)
    wait_until(lambda: model.find_requests(body["requestId"]))

    user_without_redis.cancel_request(body["requestId"])

    assert parse_events(reply.get()) == [{"type": "error", "code": "cancelled", "refunded": True}]
    assert user.get_balances() == (10, 0)


def test_unreachable_database_gives_service_unavailable(create_api, closed_port, user):
    api = create_api(database_url=f"postgresql://127.0.0.1:{closed_port}/inkfern")

    for path in ("/health", "/wallet"):
        assert get_error(api.http.get(path, headers=user.headers)) == (503, "service_unavailable")


def test_server_recovers_from_terminated_database_connections(base_settings, funded_user):
    database_url = base_settings["database_url"]
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = :name"
            ),
            {"name": make_url(database_url).database},
        )
    gevent.sleep(PING_AFTER_IDLE_SECONDS)

    assert funded_user.get_balances() == (10, 0)


def test_reply_is_delivered_when_its_settlement_commits_without_confirmation(
    funded_user, monkeypatch
):
    def settle_and_lose_connection(*arguments):
        monkeypatch.undo()
        settle_request(*arguments)
        raise CONNECTION_ERROR

    monkeypatch.setattr(billed_call, "settle_request", settle_and_lose_connection)

    assert parse_events(funded_user.complete_chat())[-1]["type"] == "done"
    assert funded_user.get_balances() == (9, 0)


def test_reply_that_cannot_be_settled_is_withheld_and_refunded(funded_user, monkeypatch):
    monkeypatch.setattr(billed_call, "settle_request", Mock(side_effect=CONNECTION_ERROR))
    monkeypatch.setattr(billed_call, "SETTLEMENT_TIMEOUT_SECONDS", 0)

    events = parse_events(funded_user.complete_chat())

    assert events == [{"type": "error", "code": "service_unavailable", "refunded": True}]
