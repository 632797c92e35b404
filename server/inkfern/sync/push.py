"""Last-write-wins merging of one device's changes."""

from dataclasses import asdict, dataclass
from hashlib import sha256
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Text, func, literal, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from inkfern.database import require_index_order
from inkfern.errors import ApiError, ErrorCode
from inkfern.events import SYNC_CHANGED
from inkfern.services import Services
from inkfern.sync.avatars import delete_unreferenced_avatars, find_stored_avatar_ids
from inkfern.sync.cloud_copy import check_generation, get_server_time, lock_sync_account
from inkfern.sync.models import SyncAccount, SyncAvatar, SyncRecord
from inkfern.sync.schemas import PushOutcome, PushRequest, PushResponse, RecordVersion

MAX_RECORD_BYTES = 10 * 1024 * 1024
# The approximate size of a row without its key and data, which counts toward the quota.
ROW_OVERHEAD_BYTES = 128


@dataclass(frozen=True)
class Version:
    updated_at: int
    # SHA-256 of the data; empty for a tombstone.
    digest: bytes
    avatar_id: str | None
    byte_count: int

    @property
    def rank(self) -> tuple[int, bytes, str]:
        """Breaks a tie in `updated_at` by content, so the order of arrival is irrelevant."""
        return self.updated_at, self.digest, self.avatar_id or ""


def read_versions(session: Session, user_id: UUID, keys: set[str]) -> dict[str, Version]:
    """Descend the primary key once per key; `key IN (...)` can read all of the user's rows."""
    require_index_order(session)
    requested = func.unnest(literal(list(keys), ARRAY(Text))).table_valued("key").render_derived()
    next_record = (
        select(
            SyncRecord.key,
            SyncRecord.updated_at,
            SyncRecord.digest,
            SyncRecord.avatar_id,
            SyncRecord.byte_count,
        )
        .where(SyncRecord.user_id == user_id, SyncRecord.key >= requested.c.key)
        .order_by(SyncRecord.key)
        .limit(1)
        .lateral()
    )
    rows = session.execute(
        select(next_record).join_from(requested, next_record, next_record.c.key == requested.c.key)
    )
    return {
        row.key: Version(row.updated_at, row.digest, row.avatar_id, row.byte_count) for row in rows
    }


class RecordMerger:
    """Collects the writes of one push. `account` must be locked in `session`."""

    def __init__(
        self,
        services: Services,
        session: Session,
        account: SyncAccount,
        records: list[RecordVersion],
    ) -> None:
        self._session = session
        self._account = account
        self._now = services.get_time()
        self._quota_bytes = services.settings.sync_quota_bytes
        self._versions = read_versions(session, account.user_id, {each.key for each in records})
        self._stored_avatar_ids = find_stored_avatar_ids(
            session, account.user_id, {each.avatar_id for each in records if each.avatar_id}
        )
        self._upserts: list[dict[str, Any]] = []
        self._revision_updates: list[dict[str, Any]] = []
        self._released_avatar_ids: set[str] = set()

    def merge_record(self, record: RecordVersion) -> PushOutcome:
        data = None if record.data is None else record.data.encode()
        if data and len(data) > MAX_RECORD_BYTES:
            return PushOutcome.RECORD_TOO_LARGE
        pushed = Version(
            updated_at=min(record.updated_at, self._account.last_push_time),
            digest=b"" if data is None else sha256(data).digest(),
            avatar_id=None if data is None else record.avatar_id,
            byte_count=ROW_OVERHEAD_BYTES + len(record.key) + len(data or b""),
        )
        stored = self._versions.get(record.key)
        if stored and pushed.rank <= stored.rank:
            if pushed.digest == stored.digest:
                return PushOutcome.ACCEPTED
            # A new revision delivers the winner to the losing device in its next pull.
            self._revision_updates.append(self._assign_revision(record.key))
            return PushOutcome.SUPERSEDED

        added_bytes = pushed.byte_count - (stored.byte_count if stored else 0)
        if added_bytes > 0 and self._account.used_bytes + added_bytes > self._quota_bytes:
            # This tombstone's key is not stored, so dropping it leaves nothing undeleted.
            return PushOutcome.ACCEPTED if data is None else PushOutcome.QUOTA_EXCEEDED
        if pushed.avatar_id and pushed.avatar_id not in self._stored_avatar_ids:
            return PushOutcome.AVATAR_MISSING

        self._account.used_bytes += added_bytes
        if stored and stored.avatar_id:
            self._released_avatar_ids.add(stored.avatar_id)
        self._upserts.append(
            self._assign_revision(record.key)
            | asdict(pushed)
            | {
                "schema_version": record.schema_version,
                "data": data,
                "deleted_at": self._now if data is None else None,
            }
        )
        return PushOutcome.ACCEPTED

    def write_changes(self) -> None:
        if self._upserts:
            statement = insert(SyncRecord)
            self._session.connection().execute(
                statement.on_conflict_do_update(
                    index_elements=[SyncRecord.user_id, SyncRecord.key], set_=statement.excluded
                ),
                self._upserts,
            )
        if self._revision_updates:
            self._session.execute(update(SyncRecord), self._revision_updates)
        if self._released_avatar_ids:
            is_released = SyncAvatar.id.in_(self._released_avatar_ids)
            delete_unreferenced_avatars(self._session, self._account, is_released)

    def _assign_revision(self, key: str) -> dict[str, Any]:
        self._account.revision += 1
        return {"user_id": self._account.user_id, "key": key, "revision": self._account.revision}


def merge_records(services: Services, user_id: UUID, push: PushRequest) -> PushResponse:
    if len({record.key for record in push.records}) < len(push.records):
        raise ApiError(ErrorCode.INVALID_REQUEST, "records contains a key more than once.")

    with services.database.begin() as session:
        account = lock_sync_account(session, user_id)
        check_generation(account, push.generation)
        previous_revision = account.revision
        account.last_push_time = max(get_server_time(services, account), account.last_push_time + 1)
        merger = RecordMerger(services, session, account, push.records)
        outcomes = [merger.merge_record(record) for record in push.records]
        merger.write_changes()

    if account.revision > previous_revision:
        services.events.publish_to_user(user_id, SYNC_CHANGED)
    is_current = push.since == previous_revision and PushOutcome.SUPERSEDED not in outcomes
    return PushResponse(
        outcomes=outcomes,
        cursor=account.revision if is_current else push.since,
        revision=account.revision,
        server_time=account.last_push_time,
    )
