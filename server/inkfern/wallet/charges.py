"""The charge of a billed request: debited first, then settled or refunded exactly once."""

from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import Row, bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from inkfern.errors import ApiError, ErrorCode, ErrorDetails
from inkfern.services import Services
from inkfern.wallet.models import (
    BilledRequest,
    GemLedgerEntry,
    LedgerKind,
    LedgerReason,
    RequestStatus,
)
from inkfern.wallet.transaction import WalletTransaction, lock_wallet

# Added to the upstream timeout, so that the job never refunds a request of a live worker.
STALE_REQUEST_MARGIN = timedelta(seconds=60)

REFUND_REASONS = {
    LedgerReason.REPLY: LedgerReason.REPLY_REFUND,
    LedgerReason.SUMMARY: LedgerReason.SUMMARY_REFUND,
    LedgerReason.CHARACTER: LedgerReason.CHARACTER_REFUND,
}

# Built once, because every reply runs them.
INSERT_REQUEST = insert(BilledRequest).on_conflict_do_nothing().returning(BilledRequest.request_id)
UPDATE_PENDING_REQUEST = (
    update(BilledRequest)
    .filter_by(
        user_id=bindparam("owner_id"),
        request_id=bindparam("pending_id"),
        status=RequestStatus.PENDING,
    )
    .returning(BilledRequest.daily_gems, BilledRequest.purchased_gems)
)


@dataclass(frozen=True)
class Charge:
    user_id: UUID
    request_id: str
    gem_cost: int
    reason: LedgerReason
    model_name: str | None = None


def insert_request(
    transaction: WalletTransaction,
    request_id: str,
    status: RequestStatus,
    daily_gems: int = 0,
    purchased_gems: int = 0,
) -> bool:
    """Return false if the user has already used `request_id`."""
    values = {
        "user_id": transaction.user.id,
        "request_id": request_id,
        "status": status,
        "daily_gems": daily_gems,
        "purchased_gems": purchased_gems,
        "created_at": transaction.now,
    }
    return transaction.session.connection().scalar(INSERT_REQUEST, values) is not None


def finish_pending_request(
    session: Session, user_id: UUID, request_id: str, status: RequestStatus
) -> Row[int, int] | None:
    """Return the debited `daily_gems` and `purchased_gems` to only one of concurrent callers."""
    parameters = {"owner_id": user_id, "pending_id": request_id, "status": status}
    return session.connection().execute(UPDATE_PENDING_REQUEST, parameters).one_or_none()


def debit_request(services: Services, charge: Charge) -> None:
    """Take daily gems first, then purchased gems. A refused charge leaves its id unused."""
    with lock_wallet(services, charge.user_id) as transaction:
        daily_gems = min(charge.gem_cost, transaction.wallet.daily_gems)
        purchased_gems = charge.gem_cost - daily_gems
        if not insert_request(
            transaction, charge.request_id, RequestStatus.PENDING, daily_gems, purchased_gems
        ):
            raise ApiError(
                ErrorCode.DUPLICATE_REQUEST, f"requestId {charge.request_id} is already used."
            )
        missing_gems = purchased_gems - transaction.wallet.purchased_gems
        if missing_gems > 0:
            raise ApiError(
                ErrorCode.INSUFFICIENT_GEMS,
                f"The balance is {missing_gems} below the gem cost of {charge.gem_cost}.",
                ErrorDetails(missing_gems=missing_gems),
            )
        transaction.record_entry(
            LedgerKind.SPEND,
            charge.reason,
            charge.request_id,
            daily_delta=-daily_gems,
            purchased_delta=-purchased_gems,
            model_name=charge.model_name,
        )


def settle_request(services: Services, user_id: UUID, request_id: str) -> bool:
    """Make the charge final. Return false if it was refunded or cancelled. Idempotent."""
    with services.autocommit_database() as session:
        if finish_pending_request(session, user_id, request_id, RequestStatus.SETTLED) is not None:
            return True
        billed = session.get(BilledRequest, (user_id, request_id))
    return billed is not None and billed.status is RequestStatus.SETTLED


def refund_request(services: Services, user_id: UUID, request_id: str) -> RequestStatus:
    """Refund a pending request to the balances that paid, and return its final status.

    An unknown `request_id` is recorded as cancelled, so a request that arrives later is refused.
    """
    with lock_wallet(services, user_id) as transaction:
        session = transaction.session
        billed = finish_pending_request(session, user_id, request_id, RequestStatus.REFUNDED)
        if billed is None:
            insert_request(transaction, request_id, RequestStatus.CANCELLED)
            return session.get_one(BilledRequest, (user_id, request_id)).status
        spend = session.scalars(
            select(GemLedgerEntry).filter_by(user_id=user_id, ref=request_id, kind=LedgerKind.SPEND)
        ).one()
        transaction.record_entry(
            LedgerKind.REFUND,
            REFUND_REASONS[spend.reason],
            request_id,
            daily_delta=billed.daily_gems,
            purchased_delta=billed.purchased_gems,
            model_name=spend.model_name,
        )
    return RequestStatus.REFUNDED


def refund_stale_requests(services: Services) -> int:
    """Refund the requests that a terminated worker left pending."""
    max_age = timedelta(seconds=services.settings.upstream_timeout_seconds) + STALE_REQUEST_MARGIN
    with services.database() as session:
        stale_requests = session.scalars(
            select(BilledRequest).where(
                BilledRequest.status == RequestStatus.PENDING,
                BilledRequest.created_at < services.get_time() - max_age,
            )
        ).all()
    for billed in stale_requests:
        refund_request(services, billed.user_id, billed.request_id)
    return len(stale_requests)
