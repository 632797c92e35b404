from pydantic import Field

from inkfern.account.models import Plan
from inkfern.schemas import Schema, UtcDatetime
from inkfern.wallet.models import LedgerKind, LedgerReason


class Wallet(Schema):
    daily_gems: int
    purchased_gems: int
    plan: Plan
    pro_expires_at: UtcDatetime | None
    can_claim: bool
    daily_grant: int
    next_claim_at: UtcDatetime = Field(description="The next midnight in UTC.")


class LedgerQuery(Schema):
    cursor: str = Field(
        default="", pattern="^[0-9]{0,18}$", description="`nextCursor` of the previous page."
    )
    limit: int = Field(default=30, ge=1, le=100)


class LedgerEntry(Schema):
    id: str = Field(coerce_numbers_to_str=True)
    delta: int
    kind: LedgerKind
    ref: str
    reason: LedgerReason
    model_name: str | None
    created_at: UtcDatetime


class LedgerPage(Schema):
    entries: list[LedgerEntry]
    next_cursor: str | None
