"""Live updates, with the socket on one gunicorn worker and the change on another."""

from datetime import UTC, datetime
from uuid import UUID, uuid4

import pytest

from inkfern.jobs import SCHEDULE, create_celery
from inkfern.wallet.charges import Charge, debit_request
from inkfern.wallet.models import LedgerReason
from tests.support.client import UserClient
from tests.support.servers import run_module
from tests.support.sockets import CONNECT_ERROR, DISCONNECT, EVENT, connect_user, open_socket

WALLET_CHANGED = (EVENT, ["wallet_changed", {}])
MARKER = (EVENT, ["marker", {}])


@pytest.fixture
def user(workers):
    return UserClient(workers[0].http, dailyGems=5)


@pytest.fixture
def socket(workers, user):
    with connect_user(workers[1].http, user) as client:
        yield client


def publish_marker(api, user):
    """Events arrive in order, so receiving the marker proves that none preceded it."""
    api.services.events.publish_to_user(UUID(user.account["id"]), "marker")


@pytest.mark.parametrize(
    "change_wallet",
    [
        lambda user: user.post("/wallet/claim"),
        lambda user: user.complete_chat(),
        lambda user: user.buy_product("gems_100", str(uuid4())),
        lambda user: user.buy_product("pro_monthly", str(uuid4())),
    ],
    ids=["claim", "spend", "gem-pack", "plan"],
)
def test_wallet_change_reaches_the_socket(user, socket, change_wallet):
    change_wallet(user)

    assert socket.receive_packet() == WALLET_CHANGED


def test_socket_gets_no_event_of_another_user_or_of_a_rollback(api, user, socket):
    UserClient(api.http).post("/wallet/claim")
    user.cancel_request("used")
    assert user.complete_chat(requestId="used").status_code == 409
    publish_marker(api, user)

    assert socket.receive_packet() == MARKER


@pytest.mark.parametrize("auth", [{}, {"token": "invalid"}, {"token": 5}, {"token": "\ud83d"}])
def test_socket_without_a_valid_token_is_refused(workers, auth):
    with open_socket(workers[0].http, auth) as client:
        assert client.receive_packet() == (CONNECT_ERROR, {"message": "unauthorized"})


def test_socket_of_an_account_pending_deletion_is_refused(workers, clock):
    user = UserClient(workers[0].http, deletionRequestedAt=clock.format_time(days=-1))

    with open_socket(workers[0].http, {"token": user.token}) as client:
        assert client.receive_packet() == (CONNECT_ERROR, {"message": "deletion_pending"})


@pytest.mark.parametrize("path", ["/auth/sign-out", "/account/delete"])
def test_revoked_session_is_disconnected(user, socket, path):
    user.post(path)

    assert socket.receive_packet() == (DISCONNECT, None)


def test_sign_out_of_another_session_keeps_the_socket(api, user, socket):
    UserClient(user.http, user.email).post("/auth/sign-out")
    publish_marker(api, user)

    assert socket.receive_packet() == MARKER


def test_midnight_job_notifies_connected_clients(api, socket):
    create_celery(api.services).tasks["notify_daily_reset"].apply(throw=True)

    assert socket.receive_packet() == WALLET_CHANGED


@pytest.mark.parametrize("job", SCHEDULE, ids=lambda job: job.__name__)
def test_scheduled_job_runs_as_a_task(api, job):
    celery = create_celery(api.services)
    task_name = celery.conf.beat_schedule[job.__name__]["task"]

    assert celery.tasks[task_name].apply().successful()


def test_celery_worker_refunds_a_stale_request_and_notifies(api, base_settings, clock, user):
    clock.now = datetime.now(UTC)
    clock.advance(hours=-1)
    debit_request(api.services, Charge(UUID(user.account["id"]), "stale", 3, LedgerReason.REPLY))

    with run_module(["dev.worker"], base_settings), connect_user(user.http, user) as socket:
        create_celery(api.services).send_task("refund_stale_requests")

        assert socket.receive_packet() == WALLET_CHANGED
    assert user.get_balances() == (5, 0)
