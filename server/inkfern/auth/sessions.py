"""Revocable sessions and their bearer tokens."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from inkfern.account.models import User
from inkfern.auth.models import AuthSession
from inkfern.errors import ApiError, ErrorCode
from inkfern.services import Services

TOKEN_CACHE_SIZE = 10_000
SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("id"))


@dataclass(frozen=True)
class Identity:
    """`user` is a detached snapshot: no database connection stays checked out for it."""

    session_id: UUID
    user: User


def create_unauthorized_error() -> ApiError:
    return ApiError(ErrorCode.UNAUTHORIZED, "The session token is missing, invalid or revoked.")


def create_session_token(services: Services, session: Session, user: User) -> str:
    auth_session = AuthSession(user_id=user.id, created_at=services.get_time())
    session.add(auth_session)
    session.flush()
    token: str = create_access_token(str(auth_session.id))
    return token


@lru_cache(TOKEN_CACHE_SIZE)
def decode_session_id(token: str, _secret_key: SecretStr) -> UUID:
    """Tokens do not expire, so the result depends only on `token` and the key that signed it."""
    return UUID(decode_token(token)["sub"])


def authenticate_token(services: Services, token: str) -> Identity:
    try:
        session_id = decode_session_id(token, services.settings.secret_key)
    except (JWTExtendedException, PyJWTError, ValueError) as error:
        raise create_unauthorized_error() from error
    with services.autocommit_database() as session:
        user = session.scalar(SELECT_SESSION_USER, {"id": session_id})
    if user is None or user.is_purge_due(services.get_time()):
        raise create_unauthorized_error()
    return Identity(session_id, user)


def get_revocation_topic(session_id: UUID) -> str:
    return f"revoke:{session_id}"


def disconnect_sessions(services: Services, session_ids: Iterable[UUID]) -> None:
    for session_id in session_ids:
        services.signals.publish(get_revocation_topic(session_id))


def revoke_session(services: Services, session_id: UUID) -> None:
    with services.database.begin() as session:
        session.execute(delete(AuthSession).where(AuthSession.id == session_id))
    disconnect_sessions(services, [session_id])
