"""The base class and field types of request and response schemas."""

from datetime import UTC, datetime
from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, EmailStr
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def replace_lone_surrogates(value: object) -> object:
    """JSON can carry half of a surrogate pair, which UTF-8 cannot encode."""
    return value.encode(errors="replace").decode() if isinstance(value, str) else value


def normalize_email(value: str) -> str:
    """Return the lowercase ASCII form, so that the account's address is the one SMTP receives."""
    address = validate_email(value, allow_smtputf8=False, check_deliverability=False)
    return str(address.ascii_email).lower()


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


Text = Annotated[str, BeforeValidator(replace_lone_surrogates)]
EmailAddress = Annotated[EmailStr, AfterValidator(normalize_email)]
UtcDatetime = Annotated[datetime, AfterValidator(convert_to_utc)]
