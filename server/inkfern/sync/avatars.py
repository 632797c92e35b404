"""Avatar images, stored once per user under their SHA-256."""

from base64 import b64decode, b64encode
from hashlib import sha256
from io import BytesIO
from uuid import UUID

from PIL import Image
from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.orm import Session

from inkfern.errors import ApiError, ErrorCode
from inkfern.services import Services
from inkfern.sync.cloud_copy import check_generation, lock_sync_account
from inkfern.sync.models import SyncAccount, SyncAvatar, SyncRecord
from inkfern.sync.schemas import AvatarContent, AvatarUpload

MAX_AVATAR_BYTES = 16 * 1024 * 1024
MAX_AVATAR_PIXELS = 50_000_000
AVATAR_FORMATS = ("PNG", "JPEG", "WEBP", "GIF")

IS_UNREFERENCED = ~exists().where(
    SyncRecord.user_id == SyncAvatar.user_id, SyncRecord.avatar_id == SyncAvatar.id
)


def decode_avatar(upload: AvatarUpload) -> bytes:
    """Check the image's structure and dimensions without decompressing its pixels."""
    try:
        content = b64decode(upload.content, validate=True)
    except ValueError as error:
        raise ApiError(ErrorCode.INVALID_REQUEST, "content is not Base64.") from error
    if len(content) > MAX_AVATAR_BYTES:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"content exceeds {MAX_AVATAR_BYTES} bytes.")
    if sha256(content).hexdigest() != upload.id:
        raise ApiError(ErrorCode.INVALID_IMAGE, "id is not the SHA-256 of content.")
    try:
        with Image.open(BytesIO(content), formats=AVATAR_FORMATS) as image:
            pixel_count = image.width * image.height
            image.verify()
    except Exception as error:  # Pillow's parsers raise many unrelated types on corrupt input.
        message = f"content is not a valid image in one of {AVATAR_FORMATS}."
        raise ApiError(ErrorCode.INVALID_IMAGE, message) from error
    if pixel_count > MAX_AVATAR_PIXELS:
        raise ApiError(ErrorCode.REQUEST_TOO_LARGE, f"content exceeds {MAX_AVATAR_PIXELS} pixels.")
    return content


def find_stored_avatar_ids(session: Session, user_id: UUID, avatar_ids: set[str]) -> set[str]:
    is_match = (SyncAvatar.user_id == user_id) & SyncAvatar.id.in_(avatar_ids)
    return set(session.scalars(select(SyncAvatar.id).where(is_match)))


def store_avatar(services: Services, user_id: UUID, upload: AvatarUpload) -> None:
    content = decode_avatar(upload)
    quota_bytes = services.settings.sync_quota_bytes
    with services.database.begin() as session:
        account = lock_sync_account(session, user_id)
        check_generation(account, upload.generation)
        if find_stored_avatar_ids(session, user_id, {upload.id}):
            return
        if account.used_bytes + len(content) > quota_bytes:
            raise ApiError(ErrorCode.QUOTA_EXCEEDED, f"The quota is {quota_bytes} bytes.")
        account.used_bytes += len(content)
        now = services.get_time()
        session.add(SyncAvatar(user_id=user_id, id=upload.id, content=content, created_at=now))


def read_avatar(services: Services, user_id: UUID, avatar_id: str) -> AvatarContent:
    with services.database() as session:
        avatar = session.get(SyncAvatar, (user_id, avatar_id))
    if avatar is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"No avatar has the id {avatar_id}.")
    return AvatarContent(content=b64encode(avatar.content).decode())


def delete_unreferenced_avatars(
    session: Session, account: SyncAccount, condition: ColumnElement[bool]
) -> None:
    """`account` must be locked in `session`."""
    byte_counts = session.scalars(
        delete(SyncAvatar)
        .where(SyncAvatar.user_id == account.user_id, condition, IS_UNREFERENCED)
        .returning(func.octet_length(SyncAvatar.content))
    )
    account.used_bytes -= sum(byte_counts)
