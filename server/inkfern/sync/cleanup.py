"""Scheduled removal of expired tombstones and of avatars that no record refers to."""

from datetime import timedelta

from sqlalchemy import delete, func, select

from inkfern.services import Services
from inkfern.sync.avatars import IS_UNREFERENCED, delete_unreferenced_avatars
from inkfern.sync.cloud_copy import lock_sync_account
from inkfern.sync.models import SyncAvatar, SyncRecord

TOMBSTONE_RETENTION = timedelta(days=30)
# An avatar is uploaded before the record that refers to it.
AVATAR_GRACE_PERIOD = timedelta(days=1)


def purge_expired_tombstones(services: Services) -> None:
    is_expired = SyncRecord.deleted_at <= services.get_time() - TOMBSTONE_RETENTION
    with services.database() as session:
        user_ids = session.scalars(select(SyncRecord.user_id).where(is_expired).distinct()).all()
    for user_id in user_ids:
        with services.database.begin() as session:
            account = lock_sync_account(session, user_id)
            deleted = (
                delete(SyncRecord)
                .where(SyncRecord.user_id == user_id, is_expired)
                .returning(SyncRecord.revision, SyncRecord.byte_count)
                .cte()
            )
            last_revision, byte_count = session.execute(
                select(func.max(deleted.c.revision), func.sum(deleted.c.byte_count))
            ).one()
            account.purged_revision = max(account.purged_revision, last_revision or 0)
            account.used_bytes -= byte_count or 0


def purge_orphaned_avatars(services: Services) -> None:
    is_expired = SyncAvatar.created_at <= services.get_time() - AVATAR_GRACE_PERIOD
    with services.database() as session:
        query = select(SyncAvatar.user_id).where(is_expired, IS_UNREFERENCED).distinct()
        user_ids = session.scalars(query).all()
    for user_id in user_ids:
        with services.database.begin() as session:
            delete_unreferenced_avatars(session, lock_sync_account(session, user_id), is_expired)
