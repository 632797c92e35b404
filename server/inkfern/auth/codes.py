"""Single-use e-mail sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from inkfern.auth.models import SignInCode
from inkfern.errors import ApiError, ErrorCode
from inkfern.services import Services

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5


def hash_code(services: Services, email: str, code: str) -> str:
    """The hash is keyed because six digits are too few to resist a search of a database dump."""
    key = services.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


def issue_code(services: Services, email: str) -> None:
    """Store the code after sending it, so that a failed delivery keeps the previous one valid."""
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    try:
        services.mailer.send_code(email, code, CODE_LIFETIME)
    except OSError as error:
        logger.error("Cannot send a sign-in code: %s", type(error).__name__)
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "The code could not be sent.") from error
    values = {
        "code_hash": hash_code(services, email, code),
        "failed_attempt_count": 0,
        "expires_at": services.get_time() + CODE_LIFETIME,
    }
    with services.database.begin() as session:
        session.execute(
            insert(SignInCode)
            .values(email=email, **values)
            .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
        )


def redeem_code(services: Services, email: str, code: str) -> None:
    """Consume the code of `email`, or count a failed attempt and raise `invalid_code`."""
    with services.database.begin() as session:
        stored = session.get(SignInCode, email, with_for_update=True)
        if (
            stored is not None
            and stored.expires_at > services.get_time()
            and stored.failed_attempt_count < MAX_ATTEMPTS
        ):
            if hmac.compare_digest(stored.code_hash, hash_code(services, email, code)):
                session.delete(stored)
                return
            stored.failed_attempt_count += 1
    raise ApiError(ErrorCode.INVALID_CODE, "The code is incorrect or has expired.")


def delete_expired_codes(services: Services) -> None:
    with services.database.begin() as session:
        session.execute(delete(SignInCode).where(SignInCode.expires_at <= services.get_time()))
