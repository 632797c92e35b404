"""The only way to change a wallet: under its row lock, together with a ledger entry."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from inkfern.account.models import User
from inkfern.auth.sessions import create_unauthorized_error
from inkfern.events import WALLET_CHANGED
from inkfern.services import Services
from inkfern.wallet.models import GemLedgerEntry, GemWallet, LedgerKind, LedgerReason

SELECT_WALLET = select(User, GemWallet).join(GemWallet).where(User.id == bindparam("user_id"))
LOCK_WALLET = SELECT_WALLET.with_for_update(key_share=True)


@dataclass
class WalletTransaction:
    session: Session
    user: User
    wallet: GemWallet
    now: datetime
    has_changes: bool = False

    def record_entry(
        self,
        kind: LedgerKind,
        reason: LedgerReason,
        ref: str,
        *,
        daily_delta: int = 0,
        purchased_delta: int = 0,
        model_name: str | None = None,
    ) -> None:
        self.wallet.daily_gems += daily_delta
        self.wallet.purchased_gems += purchased_delta
        self.session.add(
            GemLedgerEntry(
                user_id=self.user.id,
                delta=daily_delta + purchased_delta,
                kind=kind,
                reason=reason,
                ref=ref,
                model_name=model_name,
                created_at=self.now,
            )
        )
        self.has_changes = True

    def extend_pro_until(self, expires_at: datetime) -> None:
        """An `expires_at` before the current expiry changes nothing."""
        self.user.pro_expires_at = max(expires_at, self.user.pro_expires_at or expires_at)
        self.has_changes = True

    def extend_pro_by(self, duration: timedelta) -> None:
        self.extend_pro_until(max(self.now, self.user.pro_expires_at or self.now) + duration)


def load_wallet(session: Session, user_id: UUID, *, lock: bool = False) -> tuple[User, GemWallet]:
    statement = LOCK_WALLET if lock else SELECT_WALLET
    row = session.execute(statement, {"user_id": user_id}).one_or_none()
    if row is None:
        raise create_unauthorized_error()
    user, wallet = row
    return user, wallet


@contextmanager
def lock_wallet(services: Services, user_id: UUID) -> Iterator[WalletTransaction]:
    """Commit on exit, then tell the user's devices about any change. An exception rolls back."""
    with services.database.begin() as session:
        user, wallet = load_wallet(session, user_id, lock=True)
        transaction = WalletTransaction(session, user, wallet, services.get_time())
        yield transaction
    if transaction.has_changes:
        services.events.publish_to_user(user_id, WALLET_CHANGED)
