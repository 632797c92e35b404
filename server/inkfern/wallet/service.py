"""Reading a wallet, and the daily claim."""

from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from inkfern.account.models import Plan, User
from inkfern.errors import ApiError, ErrorCode
from inkfern.events import WALLET_CHANGED
from inkfern.services import Services
from inkfern.wallet.models import GemWallet, LedgerKind, LedgerReason
from inkfern.wallet.schemas import Wallet
from inkfern.wallet.transaction import load_wallet, lock_wallet

DAILY_GRANT_BY_PLAN = {Plan.FREE: 10, Plan.PRO: 30}


def describe_wallet(user: User, wallet: GemWallet, now: datetime) -> Wallet:
    plan = user.get_plan(now)
    return Wallet(
        daily_gems=wallet.daily_gems,
        purchased_gems=wallet.purchased_gems,
        plan=plan,
        pro_expires_at=user.pro_expires_at,
        can_claim=wallet.last_claim_date is None or wallet.last_claim_date < now.date(),
        daily_grant=DAILY_GRANT_BY_PLAN[plan],
        next_claim_at=datetime.combine(now.date() + timedelta(days=1), time.min, UTC),
    )


def read_wallet(services: Services, user_id: UUID) -> Wallet:
    with services.autocommit_database() as session:
        user, wallet = load_wallet(session, user_id)
    return describe_wallet(user, wallet, services.get_time())


def claim_daily_gems(services: Services, user_id: UUID) -> Wallet:
    """Replace the remaining daily gems with the plan's grant, once per UTC date."""
    with lock_wallet(services, user_id) as transaction:
        before = describe_wallet(transaction.user, transaction.wallet, transaction.now)
        today = transaction.now.date()
        if not before.can_claim:
            raise ApiError(ErrorCode.ALREADY_CLAIMED, f"The gems for {today} are already claimed.")
        if before.daily_gems:
            transaction.record_entry(
                LedgerKind.DAILY,
                LedgerReason.DAILY_EXPIRED,
                today.isoformat(),
                daily_delta=-before.daily_gems,
            )
        transaction.record_entry(
            LedgerKind.DAILY,
            LedgerReason.DAILY_CLAIM,
            today.isoformat(),
            daily_delta=before.daily_grant,
        )
        transaction.wallet.last_claim_date = today
    return describe_wallet(transaction.user, transaction.wallet, transaction.now)


def notify_daily_reset(services: Services) -> None:
    """Tell connected clients that `canClaim` changed. Eligibility does not depend on this job."""
    services.events.publish_to_all(WALLET_CHANGED)
