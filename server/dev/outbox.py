from datetime import timedelta

from inkfern.redis_client import create_redis_client
from inkfern.settings import Settings


class Outbox:
    """A `Mailer` that prints each code and keeps it in Redis, where every worker can read it."""

    def __init__(self, settings: Settings) -> None:
        self._redis = create_redis_client(settings.redis_url)
        self._key_prefix = f"{settings.redis_namespace}:outbox:"

    def send_code(self, email: str, code: str, lifetime: timedelta) -> None:
        self._redis.set(self._key_prefix + email, code, ex=lifetime)
        print(f"Sign-in code for {email}: {code}", flush=True)

    def find_code(self, email: str) -> str | None:
        code = self._redis.get(self._key_prefix + email)
        return code.decode() if isinstance(code, bytes) else None
