"""The life cycle of an account: creation, deletion request, restoration and purge."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from inkfern.account.models import DELETION_GRACE_PERIOD, User
from inkfern.auth.models import AuthSession
from inkfern.auth.sessions import create_unauthorized_error, disconnect_sessions
from inkfern.services import Services
from inkfern.wallet.models import GemWallet


def build_purge_condition(now: datetime) -> ColumnElement[bool]:
    return User.deletion_requested_at <= now - DELETION_GRACE_PERIOD


def find_user(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def find_or_create_user(session: Session, email: str, now: datetime) -> User:
    # Purging here keeps a late purge job from extending the grace period.
    session.execute(delete(User).where(User.email == email, build_purge_condition(now)))
    new_user_id = session.scalar(
        insert(User).values(email=email, created_at=now).on_conflict_do_nothing().returning(User.id)
    )
    if new_user_id:
        session.add(GemWallet(user_id=new_user_id))
    return session.scalars(select(User).where(User.email == email)).one()


def lock_user(session: Session, user_id: UUID, now: datetime) -> User:
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None or user.is_purge_due(now):
        raise create_unauthorized_error()
    return user


def request_deletion(services: Services, user_id: UUID) -> User:
    """Start the grace period and revoke every session, including the caller's."""
    now = services.get_time()
    with services.database.begin() as session:
        user = lock_user(session, user_id, now)
        user.deletion_requested_at = user.deletion_requested_at or now
        session_ids = session.scalars(
            delete(AuthSession).where(AuthSession.user_id == user_id).returning(AuthSession.id)
        ).all()
    disconnect_sessions(services, session_ids)
    return user


def cancel_deletion(services: Services, user_id: UUID) -> User:
    with services.database.begin() as session:
        user = lock_user(session, user_id, services.get_time())
        user.deletion_requested_at = None
    return user


def purge_expired_accounts(services: Services) -> int:
    """Delete users past the grace period, one transaction each; foreign keys cascade."""
    is_due = build_purge_condition(services.get_time())
    with services.database() as session:
        user_ids = session.scalars(select(User.id).where(is_due)).all()
    for user_id in user_ids:
        with services.database.begin() as session:
            session.execute(delete(User).where(User.id == user_id, is_due))
    return len(user_ids)
