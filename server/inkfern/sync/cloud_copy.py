"""The per-user lock and counters, and the deletion of a user's cloud copy."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from inkfern.errors import ApiError, ErrorCode
from inkfern.events import SYNC_CHANGED
from inkfern.services import Services
from inkfern.sync.models import SyncAccount, SyncAvatar, SyncRecord
from inkfern.sync.schemas import CloudCopy


def lock_sync_account(session: Session, user_id: UUID, *, is_shared: bool = False) -> SyncAccount:
    """The lock lasts until commit, so revisions become visible in ascending order."""
    lock = {"read": is_shared}
    account = session.get(SyncAccount, user_id, with_for_update=lock)
    if account is None:
        session.execute(insert(SyncAccount).values(user_id=user_id).on_conflict_do_nothing())
        account = session.get_one(SyncAccount, user_id, with_for_update=lock)
    return account


def check_generation(account: SyncAccount, generation: int) -> None:
    if generation != account.generation:
        message = f"generation is {generation}; the cloud copy has {account.generation}."
        raise ApiError(ErrorCode.CLOUD_COPY_DELETED, message)


def get_server_time(services: Services, account: SyncAccount) -> int:
    """Return Unix milliseconds that no stored `updated_at` of `account` exceeds."""
    return max(int(services.get_time().timestamp() * 1000), account.last_push_time)


def describe_cloud_copy(services: Services, account: SyncAccount) -> CloudCopy:
    return CloudCopy(
        generation=account.generation,
        used_bytes=account.used_bytes,
        quota_bytes=services.settings.sync_quota_bytes,
        server_time=get_server_time(services, account),
    )


def read_cloud_copy(services: Services, user_id: UUID) -> CloudCopy:
    with services.database.begin() as session:
        return describe_cloud_copy(services, lock_sync_account(session, user_id, is_shared=True))


def erase_cloud_copy(services: Services, user_id: UUID) -> CloudCopy:
    with services.database.begin() as session:
        account = lock_sync_account(session, user_id)
        session.execute(delete(SyncRecord).where(SyncRecord.user_id == user_id))
        session.execute(delete(SyncAvatar).where(SyncAvatar.user_id == user_id))
        account.generation += 1
        account.revision = account.purged_revision = account.used_bytes = 0
    services.events.publish_to_user(user_id, SYNC_CHANGED)
    return describe_cloud_copy(services, account)
