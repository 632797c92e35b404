"""Accounts in a chosen state: the test logins, and fixtures for browser tests."""

from datetime import date, timedelta
from uuid import uuid4

from pydantic import AwareDatetime, Field
from sqlalchemy import update

from inkfern.account.models import User
from inkfern.account.service import find_or_create_user, find_user
from inkfern.schemas import EmailAddress, Schema
from inkfern.services import Services
from inkfern.wallet.models import GemLedgerEntry, LedgerKind, LedgerReason
from inkfern.wallet.transaction import WalletTransaction, lock_wallet

FREE_LOGIN = "free@inkfern.test"
PRO_LOGIN = "pro@inkfern.test"
MAX_GEMS = 1_000_000_000


class AccountState(Schema):
    """An omitted field keeps its value; `null` clears a date."""

    email: EmailAddress
    daily_gems: int | None = Field(default=None, ge=0, le=MAX_GEMS)
    purchased_gems: int | None = Field(default=None, ge=0, le=MAX_GEMS)
    pro_expires_at: AwareDatetime | None = None
    last_claim_date: date | None = None
    deletion_requested_at: AwareDatetime | None = None


def set_balances(transaction: WalletTransaction, state: AccountState) -> None:
    """Record each difference in the ledger, so that the wallet audit still passes."""
    wallet = transaction.wallet
    if state.daily_gems is not None and (delta := state.daily_gems - wallet.daily_gems):
        reason = LedgerReason.DAILY_CLAIM if delta > 0 else LedgerReason.DAILY_EXPIRED
        transaction.record_entry(LedgerKind.DAILY, reason, str(uuid4()), daily_delta=delta)
    if state.purchased_gems is not None and (delta := state.purchased_gems - wallet.purchased_gems):
        kind = LedgerKind.PURCHASE if delta > 0 else LedgerKind.SPEND
        transaction.record_entry(kind, LedgerReason.GRANT, str(uuid4()), purchased_delta=delta)


def set_last_claim_date(transaction: WalletTransaction, claim_date: date | None) -> None:
    """Rename the refs of today's claim, whose unique index would refuse a second claim."""
    transaction.wallet.last_claim_date = claim_date
    transaction.session.execute(
        update(GemLedgerEntry)
        .filter_by(user_id=transaction.user.id, ref=transaction.now.date().isoformat())
        .values(ref=str(uuid4()))
    )


def set_account_state(services: Services, state: AccountState) -> User:
    with services.database.begin() as session:
        user_id = find_or_create_user(session, state.email, services.get_time()).id
    with lock_wallet(services, user_id) as transaction:
        set_balances(transaction, state)
        if "pro_expires_at" in state.model_fields_set:
            transaction.user.pro_expires_at = state.pro_expires_at
        if "deletion_requested_at" in state.model_fields_set:
            transaction.user.deletion_requested_at = state.deletion_requested_at
        if "last_claim_date" in state.model_fields_set:
            set_last_claim_date(transaction, state.last_claim_date)
        transaction.has_changes = True
    return transaction.user


def seed_test_logins(services: Services) -> None:
    pro_expires_at = services.get_time() + timedelta(days=365)
    for state in (
        AccountState(email=FREE_LOGIN),
        AccountState(email=PRO_LOGIN, pro_expires_at=pro_expires_at),
    ):
        with services.database() as session:
            exists = find_user(session, state.email) is not None
        if not exists:
            set_account_state(services, state)
