from collections import Counter

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.support.client import UserClient, get_error, run_concurrently


def test_new_wallet_is_empty_and_claimable(clock, user):
    assert user.get("/wallet").json() == {
        "dailyGems": 0,
        "purchasedGems": 0,
        "plan": "free",
        "proExpiresAt": None,
        "canClaim": True,
        "dailyGrant": 10,
        "nextClaimAt": clock.format_time(hours=12),
    }


def test_claim_is_refused_until_midnight_in_utc(clock, user):
    assert user.post("/wallet/claim").json()["canClaim"] is False

    clock.advance(hours=12, seconds=-1)
    assert get_error(user.post("/wallet/claim")) == (409, "already_claimed")
    clock.advance(seconds=1)
    assert user.post("/wallet/claim").status_code == 200


def test_fifty_concurrent_claims_grant_once(user):
    statuses = run_concurrently(lambda: user.post("/wallet/claim").status_code, 50)

    assert Counter(statuses) == {200: 1, 409: 49}
    assert user.get_ledger() == [("daily_claim", 10)]


def test_claim_replaces_the_remaining_daily_gems(api):
    user = UserClient(api.http, dailyGems=3, purchasedGems=7)

    user.post("/wallet/claim")

    assert user.get_balances() == (10, 7)
    assert user.get_ledger()[-2:] == [("daily_expired", -3), ("daily_claim", 10)]


def test_pro_lapse_lowers_the_grant_and_keeps_purchased_gems(api, clock):
    user = UserClient(api.http, purchasedGems=50, proExpiresAt=clock.format_time(days=1))
    assert user.post("/wallet/claim").json()["dailyGems"] == 30

    clock.advance(days=1)
    wallet = user.post("/wallet/claim").json()

    assert (wallet["plan"], wallet["dailyGems"], wallet["purchasedGems"]) == ("free", 10, 50)


def test_ledger_pages_are_stable_while_entries_are_added(user):
    for balance in (1, 3, 6, 10):
        user.set_state(purchasedGems=balance)

    first_page = user.get("/wallet/ledger", limit=2).json()
    user.set_state(purchasedGems=100)
    last_page = user.get("/wallet/ledger", limit=2, cursor=first_page["nextCursor"]).json()

    entries = first_page["entries"] + last_page["entries"]
    assert [entry["delta"] for entry in entries] == [4, 3, 2, 1]
    assert last_page["nextCursor"] is None


def test_cursor_reads_nothing_of_another_user(user, funded_user):
    entry_id = int(funded_user.get("/wallet/ledger").json()["entries"][0]["id"])

    assert user.get("/wallet/ledger", cursor=entry_id + 1).json()["entries"] == []


@pytest.mark.parametrize(
    "statement",
    [
        "UPDATE wallets SET daily_gems = -1",
        "UPDATE wallets SET purchased_gems = -1",
        "UPDATE ledger_entries SET delta = -delta",
        "INSERT INTO ledger_entries (user_id, delta, kind, reason, ref, created_at)"
        " SELECT user_id, delta, kind, reason, ref, created_at FROM ledger_entries",
    ],
)
def test_database_rejects_a_broken_invariant(api, funded_user, statement):
    with pytest.raises(IntegrityError), api.services.database.begin() as session:
        session.execute(text(statement))
