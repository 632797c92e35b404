"""Pages of a user's records in revision order."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from inkfern.database import require_index_order
from inkfern.services import Services
from inkfern.sync.cloud_copy import get_server_time, lock_sync_account
from inkfern.sync.models import SyncAccount, SyncRecord
from inkfern.sync.schemas import MAX_PAGE_RECORDS, PullResponse, RecordVersion

# A page ends with the record that reaches this size.
TARGET_PAGE_BYTES = 1024 * 1024


def find_page_end(session: Session, account: SyncAccount, since: int) -> int:
    """Return the last revision of the page after `since`, without loading any record's data."""
    rows = session.execute(
        select(SyncRecord.revision, SyncRecord.byte_count)
        .where(SyncRecord.user_id == account.user_id, SyncRecord.revision > since)
        .order_by(SyncRecord.revision)
        .limit(MAX_PAGE_RECORDS)
    )
    page_bytes = 0
    for record_count, (revision, byte_count) in enumerate(rows, start=1):
        page_bytes += byte_count
        if page_bytes >= TARGET_PAGE_BYTES or record_count == MAX_PAGE_RECORDS:
            return int(revision)
    return account.revision


def read_record_page(services: Services, user_id: UUID, since: int) -> PullResponse:
    with services.database.begin() as session:
        account = lock_sync_account(session, user_id, is_shared=True)
        require_index_order(session)
        cursor = find_page_end(session, account, since)
        records = session.scalars(
            select(SyncRecord)
            .where(SyncRecord.user_id == user_id, SyncRecord.revision.between(since + 1, cursor))
            .order_by(SyncRecord.revision)
        ).all()
    return PullResponse(
        records=[RecordVersion.model_validate(record) for record in records],
        cursor=cursor,
        revision=account.revision,
        purged_revision=account.purged_revision,
        generation=account.generation,
        server_time=get_server_time(services, account),
    )
