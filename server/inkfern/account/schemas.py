from datetime import datetime
from uuid import UUID

from inkfern.account.models import Plan, User
from inkfern.schemas import Schema, UtcDatetime


class Account(Schema):
    id: UUID
    email: str
    plan: Plan
    pro_expires_at: UtcDatetime | None
    deletion_requested_at: UtcDatetime | None
    purge_at: UtcDatetime | None
    created_at: UtcDatetime


def describe_account(user: User, now: datetime) -> Account:
    return Account(
        id=user.id,
        email=user.email,
        plan=user.get_plan(now),
        pro_expires_at=user.pro_expires_at,
        deletion_requested_at=user.deletion_requested_at,
        purge_at=user.purge_at,
        created_at=user.created_at,
    )
