from pydantic import AwareDatetime, Field, ValidationError

from inkfern.billing.verifier import VerifiedPurchase
from inkfern.errors import ApiError, ErrorCode
from inkfern.schemas import Schema


class FakeReceipt(Schema):
    transaction_id: str = Field(pattern=r"^[ -~]{1,200}$")
    product_id: str
    expires_at: AwareDatetime | None = None


class FakePurchaseVerifier:
    """Accepts any receipt that is the JSON of a `FakeReceipt`."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase:
        try:
            parsed = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise ApiError(ErrorCode.INVALID_RECEIPT, "The receipt is malformed.") from error
        return VerifiedPurchase(parsed.transaction_id, parsed.product_id, parsed.expires_at)
