import json
from uuid import uuid4

import pytest

from inkfern.account.service import purge_expired_accounts
from inkfern.billing.verifier import UnavailablePurchaseVerifier
from tests.support.client import UserClient, get_error, run_concurrently

ALREADY_USED = (409, "receipt_already_used")


@pytest.fixture
def transaction_id():
    return str(uuid4())


def test_each_listed_pack_credits_its_gems(user):
    products = user.get("/billing/products").json()["products"]

    for product in products:
        user.buy_product(product["id"], str(uuid4()))

    assert user.get_ledger() == [("gem_pack", 100), ("gem_pack", 550), ("gem_pack", 1200)]
    assert user.get("/account").json()["plan"] == "pro"


def test_concurrent_replays_credit_once(user, transaction_id):
    responses = run_concurrently(lambda: user.buy_product("gems_100", transaction_id), 10)

    assert {response.json()["purchasedGems"] for response in responses} == {100}


def test_receipt_credits_one_account(api, user, transaction_id):
    user.buy_product("gems_100", transaction_id)
    other_user = UserClient(api.http)

    assert get_error(other_user.buy_product("gems_100", transaction_id)) == ALREADY_USED
    assert other_user.get_balances() == (0, 0)


def test_receipt_stays_used_after_a_purge(api, clock, user, transaction_id):
    user.buy_product("gems_100", transaction_id)
    user.post("/account/delete")
    clock.advance(days=30)
    purge_expired_accounts(api.services)

    response = UserClient(api.http, user.email).buy_product("gems_100", transaction_id)

    assert get_error(response) == ALREADY_USED


@pytest.mark.parametrize(
    "receipt", ["not json", json.dumps({"transactionId": "1", "productId": "gems_100"})]
)
def test_receipt_must_be_valid_for_the_product(user, receipt):
    response = user.post("/billing/purchases", {"productId": "gems_1200", "receipt": receipt})

    assert get_error(response) == (400, "invalid_receipt")
    assert user.get_balances() == (0, 0)


def test_each_pro_transaction_adds_thirty_days_once(clock, user, transaction_id):
    user.buy_product("pro_monthly", transaction_id)
    user.buy_product("pro_monthly", transaction_id)

    wallet = user.buy_product("pro_monthly", str(uuid4())).json()

    assert wallet["proExpiresAt"] == clock.format_time(days=60)


def test_older_receipt_does_not_shorten_pro(clock, user):
    user.buy_product("pro_monthly", str(uuid4()), expiresAt=clock.format_time(days=20))

    response = user.buy_product("pro_monthly", str(uuid4()), expiresAt=clock.format_time(days=-10))

    assert response.json()["proExpiresAt"] == clock.format_time(days=20)


def test_production_verifier_credits_nothing(create_api, transaction_id):
    user = UserClient(create_api(verifier=UnavailablePurchaseVerifier()).http)

    assert get_error(user.buy_product("gems_100", transaction_id)) == (503, "store_unavailable")
    assert user.get_balances() == (0, 0)
