"""Redis connections that fail quickly, so an outage delays a request only briefly."""

from typing import Any

from redis import BlockingConnectionPool, Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

POOL_SIZE = 32
TIMEOUT_SECONDS = 1

FAIL_FAST_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": TIMEOUT_SECONDS,
    "socket_timeout": TIMEOUT_SECONDS,
    "retry": Retry(NoBackoff(), retries=0),
}


def create_redis_client(redis_url: str) -> Redis:
    pool = BlockingConnectionPool.from_url(
        redis_url, max_connections=POOL_SIZE, timeout=TIMEOUT_SECONDS, **FAIL_FAST_OPTIONS
    )
    return Redis(connection_pool=pool)
