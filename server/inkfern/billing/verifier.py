"""The boundary to an app store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from inkfern.errors import ApiError, ErrorCode


@dataclass(frozen=True)
class VerifiedPurchase:
    """What the store confirms. Each subscription renewal has its own `transaction_id`."""

    transaction_id: str
    product_id: str
    expires_at: datetime | None = None


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        """Raise `ApiError` with `invalid_receipt` or `store_unavailable` unless confirmed."""


class UnavailablePurchaseVerifier:
    """For a deployment without a store: no receipt is ever credited."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "No store is configured to verify receipts.")
