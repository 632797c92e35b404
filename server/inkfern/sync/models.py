from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from inkfern.database import Base


class SyncAccount(Base):
    """One user's counters. Every change to the user's records or avatars locks this row."""

    __tablename__ = "sync_accounts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    # Incremented when the cloud copy is deleted.
    generation: Mapped[int] = mapped_column(default=1)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    # The highest revision of a tombstone that has been removed.
    purged_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    used_bytes: Mapped[int] = mapped_column(BigInteger, default=0)
    # Unix milliseconds; strictly increasing, and an upper bound of every `updated_at`.
    last_push_time: Mapped[int] = mapped_column(BigInteger, default=0)


class SyncRecord(Base):
    """The winning version of one key. A tombstone has `deleted_at` and no `data`."""

    __tablename__ = "sync_records"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "avatar_id", postgresql_where=text("avatar_id IS NOT NULL")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[int] = mapped_column(BigInteger)
    schema_version: Mapped[int]
    # UTF-8 bytes, because PostgreSQL's text and jsonb types cannot hold NUL.
    data: Mapped[bytes | None]
    digest: Mapped[bytes]
    byte_count: Mapped[int]
    avatar_id: Mapped[str | None]
    deleted_at: Mapped[datetime | None]


class SyncAvatar(Base):
    __tablename__ = "sync_avatars"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
    created_at: Mapped[datetime]
