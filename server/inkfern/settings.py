"""Configuration from environment variables; `.env.example` documents each one."""

from typing import Annotated

from pydantic import Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: str


class Settings(DatabaseSettings):
    """Secrets and addresses have no default, so a server without them refuses to start."""

    secret_key: SecretStr = Field(min_length=32)
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str
    redis_namespace: str = "inkfern"
    web_origins: Annotated[list[str], NoDecode] = []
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

    code_limit_per_address: str = "1 per 30 seconds;6 per hour;20 per day"
    code_limit_per_client: str = "30 per hour"
    verify_limit_per_client: str = "60 per hour"
    request_limit_per_user: str = "120 per minute"

    @field_validator("web_origins", mode="before")
    @classmethod
    def split_origins(cls, value: object) -> object:
        if isinstance(value, str):
            return [origin.strip().rstrip("/") for origin in value.split(",") if origin.strip()]
        return value
