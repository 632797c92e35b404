from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from inkfern.database import Base

DELETION_GRACE_PERIOD = timedelta(days=30)


class Plan(StrEnum):
    FREE = auto()
    PRO = auto()


class User(Base):
    __tablename__ = "users"
    __table_args__ = (
        Index(
            None,
            "deletion_requested_at",
            postgresql_where=text("deletion_requested_at IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    pro_expires_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def purge_at(self) -> datetime | None:
        if self.deletion_requested_at is None:
            return None
        return self.deletion_requested_at + DELETION_GRACE_PERIOD

    def get_plan(self, now: datetime) -> Plan:
        return Plan.PRO if self.pro_expires_at and self.pro_expires_at > now else Plan.FREE

    def is_purge_due(self, now: datetime) -> bool:
        return self.purge_at is not None and self.purge_at <= now
