"""Random operation sequences, compared with a plain model of the wallet after each step."""

from datetime import timedelta
from uuid import UUID, uuid4

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    Bundle,
    RuleBasedStateMachine,
    invariant,
    multiple,
    rule,
    run_state_machine_as_test,
)

from inkfern.errors import ApiError
from inkfern.wallet.charges import (
    Charge,
    debit_request,
    refund_request,
    refund_stale_requests,
    settle_request,
)
from inkfern.wallet.ledger import find_wallet_mismatches
from inkfern.wallet.models import LedgerReason
from tests.support.client import UserClient


class WalletMachine(RuleBasedStateMachine):
    request_ids = Bundle("request_ids")
    transaction_ids = Bundle("transaction_ids")

    def __init__(self, api, clock):
        super().__init__()
        self.services = api.services
        self.clock = clock
        self.user = UserClient(api.http)
        self.user_id = UUID(self.user.account["id"])
        self.daily_gems = 0
        self.purchased_gems = 0
        self.last_claim_date = None
        self.pro_expires_at = clock.now
        self.pending_charges = {}
        self.settled_ids = set()

    def debit_gems(self, request_id, cost):
        debit_request(self.services, Charge(self.user_id, request_id, cost, LedgerReason.REPLY))

    def refund_in_model(self, request_id):
        daily_gems, purchased_gems = self.pending_charges.pop(request_id, (0, 0))
        self.daily_gems += daily_gems
        self.purchased_gems += purchased_gems

    @rule()
    def claim_gems(self):
        can_claim = self.last_claim_date != self.clock.now.date()
        assert self.user.post("/wallet/claim").status_code == (200 if can_claim else 409)
        if can_claim:
            self.daily_gems = 30 if self.pro_expires_at > self.clock.now else 10
            self.last_claim_date = self.clock.now.date()

    @rule(target=request_ids, cost=st.sampled_from([1, 3, 5, 40]))
    def spend_gems(self, cost):
        request_id = str(uuid4())
        if cost > self.daily_gems + self.purchased_gems:
            with pytest.raises(ApiError, match="below the gem cost"):
                self.debit_gems(request_id, cost)
            return multiple()
        self.debit_gems(request_id, cost)
        daily_gems = min(cost, self.daily_gems)
        self.pending_charges[request_id] = (daily_gems, cost - daily_gems)
        self.daily_gems -= daily_gems
        self.purchased_gems -= cost - daily_gems
        return request_id

    @rule(request_id=request_ids)
    def reuse_request_id(self, request_id):
        with pytest.raises(ApiError, match="already used"):
            self.debit_gems(request_id, 1)

    @rule(request_id=request_ids)
    def settle_charge(self, request_id):
        if self.pending_charges.pop(request_id, None):
            self.settled_ids.add(request_id)
        is_settled = settle_request(self.services, self.user_id, request_id)
        assert is_settled == (request_id in self.settled_ids)

    @rule(request_id=request_ids)
    def refund_charge(self, request_id):
        refund_request(self.services, self.user_id, request_id)
        self.refund_in_model(request_id)

    @rule()
    def refund_stale_charges(self):
        self.clock.advance(minutes=5)
        refund_stale_requests(self.services)
        for request_id in list(self.pending_charges):
            self.refund_in_model(request_id)

    @rule(target=transaction_ids)
    def buy_gems(self):
        transaction_id = str(uuid4())
        self.user.buy_product("gems_100", transaction_id)
        self.purchased_gems += 100
        return transaction_id

    @rule(transaction_id=transaction_ids)
    def replay_receipt(self, transaction_id):
        assert self.user.buy_product("gems_100", transaction_id).status_code == 200

    @rule()
    def buy_pro(self):
        self.user.buy_product("pro_monthly", str(uuid4()))
        self.pro_expires_at = max(self.pro_expires_at, self.clock.now) + timedelta(days=30)

    @rule(hours=st.sampled_from([1, 13, 24, 24 * 31]))
    def advance_time(self, hours):
        self.clock.advance(hours=hours)

    @invariant()
    def check_wallet(self):
        assert self.user.get_balances() == (self.daily_gems, self.purchased_gems)
        assert find_wallet_mismatches(self.services) == []


def test_wallet_matches_its_model_and_its_ledger(api, clock):
    run_state_machine_as_test(
        lambda: WalletMachine(api, clock),
        settings=settings(max_examples=15, stateful_step_count=40),
    )
