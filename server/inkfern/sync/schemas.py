from enum import StrEnum, auto
from typing import Annotated

from pydantic import BeforeValidator, Field

from inkfern.schemas import Schema

MAX_PAGE_RECORDS = 500
MAX_SAFE_INTEGER = 2**53 - 1


def escape_lone_surrogates(value: object) -> object:
    """In JSON text, the `\\uXXXX` escape of a lone surrogate denotes the same string."""
    return value.encode(errors="backslashreplace").decode() if isinstance(value, str) else value


AvatarId = Annotated[str, Field(pattern="^[0-9a-f]{64}$", description="SHA-256 of the image.")]
SafeInteger = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
JsonText = Annotated[str, BeforeValidator(escape_lone_surrogates)]


class RecordVersion(Schema):
    key: str = Field(pattern="^record/[!-~]+$", max_length=256)
    updated_at: SafeInteger = Field(description="Unix milliseconds.")
    schema_version: int = Field(ge=1, le=1_000_000)
    data: JsonText | None = Field(description="Opaque JSON text; null for a deletion.")
    avatar_id: AvatarId | None


class PushRequest(Schema):
    generation: SafeInteger
    since: SafeInteger = Field(description="The device's pull cursor.")
    records: list[RecordVersion] = Field(max_length=MAX_PAGE_RECORDS)


class PushOutcome(StrEnum):
    ACCEPTED = auto()
    SUPERSEDED = auto()
    AVATAR_MISSING = auto()
    RECORD_TOO_LARGE = auto()
    QUOTA_EXCEEDED = auto()


class PushResponse(Schema):
    outcomes: list[PushOutcome] = Field(description="One per record, in the request's order.")
    cursor: int = Field(description="`since`, or the new revision if the device lacks nothing.")
    revision: int
    server_time: int


class PullQuery(Schema):
    since: SafeInteger = Field(default=0, description="`cursor` of the previous response.")


class PullResponse(Schema):
    records: list[RecordVersion]
    cursor: int = Field(description="Equals `revision` on the last page.")
    revision: int
    purged_revision: int = Field(description="Tombstones up to this revision may be missing.")
    generation: int
    server_time: int


class CloudCopy(Schema):
    generation: int
    used_bytes: int
    quota_bytes: int
    server_time: int


class AvatarQuery(Schema):
    id: AvatarId


class AvatarContent(Schema):
    content: str = Field(description="The image in Base64.")


class AvatarUpload(Schema):
    generation: SafeInteger
    id: AvatarId
    content: str = Field(description="The image in Base64.")
