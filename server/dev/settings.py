"""Local defaults for every setting. Environment variables and `.env` override them."""

from typing import Self

from pydantic import SecretStr, model_validator

from inkfern.database import parse_database_url
from inkfern.settings import Settings

LOCALHOST_ORIGIN_PATTERN = r"^https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$"
RAISED_LIMIT = "100000 per minute"


class DevSettings(Settings):
    api_host: str = "127.0.0.1"
    api_port: int = 5050
    model_port: int = 5051
    web_concurrency: int = 1
    web_origin: str | None = None

    secret_key: SecretStr = SecretStr("inkfern-development-secret-not-for-production")
    database_url: str = "postgresql://127.0.0.1:5432/inkfern_dev"
    database_pool_size: int = 5
    redis_url: str = "redis://127.0.0.1:6379/0"
    redis_namespace: str = ""
    smtp_host: str = "127.0.0.1"
    smtp_sender: str = "Inkfern <sign-in@inkfern.test>"

    upstream_base_url: str = ""
    upstream_api_key: SecretStr = SecretStr("stand-in")
    upstream_standard_model: str = "stand-in-standard"
    upstream_large_model: str = "stand-in-large"

    code_request_limit_per_address: str = RAISED_LIMIT
    code_limit_per_address: str = RAISED_LIMIT
    code_limit_per_client: str = RAISED_LIMIT
    verify_limit_per_client: str = RAISED_LIMIT
    request_limit_per_user: str = RAISED_LIMIT

    @model_validator(mode="after")
    def derive_defaults(self) -> Self:
        database_name = parse_database_url(self.database_url).database
        self.redis_namespace = self.redis_namespace or str(database_name)
        self.upstream_base_url = self.upstream_base_url or f"http://127.0.0.1:{self.model_port}/v1"
        self.web_origins = [*self.web_origins, LOCALHOST_ORIGIN_PATTERN]
        if self.web_origin:
            self.web_origins.append(self.web_origin)
        return self
