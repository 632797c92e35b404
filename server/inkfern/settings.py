"""Configuration from environment variables; `.env.example` documents each one."""

from typing import Annotated, Self

from limits import parse_many
from pydantic import AfterValidator, Field, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

IMPLICIT_TLS_PORT = 465
MIN_SECRET_LENGTH = 64
MIN_SECRET_DISTINCT_CHARACTERS = 10


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
        raise ValueError(f"Expected {MIN_SECRET_LENGTH} random characters: openssl rand -hex 32")
    return secret


def check_rate_limit(limit: str) -> str:
    """Flask-Limiter would parse `limit` only during a request."""
    parse_many(limit)
    return limit


RateLimit = Annotated[str, AfterValidator(check_rate_limit)]
Origin = Annotated[str, Field(pattern=r"^https?://[\w.-]+(:\d+)?$")]


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class Settings(DatabaseSettings):
    """Secrets and addresses have no default, so a server without them refuses to start."""

    secret_key: Annotated[SecretStr, AfterValidator(check_secret_strength)]
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_namespace: str = "inkfern"
    web_origins: Annotated[list[Origin], NoDecode] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    max_request_bytes: int = Field(default=1024 * 1024, ge=1)
    sync_quota_bytes: int = Field(default=2 * 1024**3, ge=1)

    smtp_host: str
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_use_tls: bool = True
    smtp_sender: str

    upstream_base_url: str = Field(pattern=r"^https?://")
    upstream_api_key: SecretStr
    upstream_standard_model: str
    upstream_large_model: str
    upstream_timeout_seconds: float = Field(default=120, gt=0)
    keep_alive_seconds: float = Field(default=5, gt=0)

    code_request_limit_per_address: RateLimit = "1 per 30 seconds"
    code_limit_per_address: RateLimit = "6 per hour;20 per day"
    code_limit_per_client: RateLimit = "30 per hour"
    verify_limit_per_client: RateLimit = "60 per hour"
    request_limit_per_user: RateLimit = "120 per minute"

    @field_validator("web_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip().rstrip("/") for origin in value.split(",") if origin.strip()]
        return value

    @model_validator(mode="after")
    def check_smtp_credentials(self) -> Self:
        if (self.smtp_username is None) != (self.smtp_password is None):
            raise ValueError("SMTP_USERNAME and SMTP_PASSWORD must be set together.")
        if self.smtp_password and not (self.smtp_use_tls or self.uses_implicit_smtp_tls):
            raise ValueError("SMTP_PASSWORD would be sent unencrypted with SMTP_USE_TLS=false.")
        return self

    @property
    def uses_implicit_smtp_tls(self) -> bool:
        return self.smtp_port == IMPLICIT_TLS_PORT
