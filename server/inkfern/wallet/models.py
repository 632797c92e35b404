from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from inkfern.database import Base


class LedgerKind(StrEnum):
    DAILY = auto()
    PURCHASE = auto()
    SPEND = auto()
    REFUND = auto()


class LedgerReason(StrEnum):
    DAILY_CLAIM = auto()
    DAILY_EXPIRED = auto()
    REPLY = auto()
    SUMMARY = auto()
    CHARACTER = auto()
    REPLY_REFUND = auto()
    SUMMARY_REFUND = auto()
    CHARACTER_REFUND = auto()
    GEM_PACK = auto()
    GRANT = auto()


class RequestStatus(StrEnum):
    PENDING = auto()
    SETTLED = auto()
    REFUNDED = auto()
    # The cancellation arrived before the request, so nothing was debited.
    CANCELLED = auto()


class GemWallet(Base):
    __tablename__ = "wallets"
    __table_args__ = (
        CheckConstraint("daily_gems >= 0 AND purchased_gems >= 0", name="non_negative"),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    daily_gems: Mapped[int] = mapped_column(default=0)
    purchased_gems: Mapped[int] = mapped_column(BigInteger, default=0)
    last_claim_date: Mapped[date | None]


class GemLedgerEntry(Base):
    __tablename__ = "ledger_entries"
    __table_args__ = (
        CheckConstraint(
            "delta <> 0 AND (delta < 0) = (kind = 'spend' OR reason = 'daily_expired')",
            name="delta_sign",
        ),
        # One claim per date, one spend and refund per request, one credit per transaction.
        Index(None, "user_id", "ref", "reason", unique=True),
    )

    # The key order serves keyset pagination of one user's entries.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    delta: Mapped[int]
    kind: Mapped[LedgerKind]
    reason: Mapped[LedgerReason]
    ref: Mapped[str]
    model_name: Mapped[str | None]
    created_at: Mapped[datetime]


class BilledRequest(Base):
    """A used request id, and the balances that paid for it."""

    __tablename__ = "billed_requests"
    __table_args__ = (
        CheckConstraint("daily_gems >= 0 AND purchased_gems >= 0", name="non_negative"),
        Index(None, "created_at", postgresql_where=text("status = 'pending'")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    request_id: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[RequestStatus]
    daily_gems: Mapped[int] = mapped_column(default=0)
    purchased_gems: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
