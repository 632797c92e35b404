"""Rate limits, counted in Redis and, during a Redis outage, in each worker's memory."""

import math
import time

from flask import Flask, Response
from flask_limiter import Limiter, RateLimitExceeded
from flask_limiter.util import get_remote_address

from inkfern.auth.guards import get_current_user
from inkfern.errors import ApiError, ErrorCode, ErrorDetails, render_api_error
from inkfern.services import Services, get_services

# When Redis fails, only the first request falls back to memory. Without `swallow_errors`, the
# concurrent ones and a deduction after the response would raise.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True, swallow_errors=True)

# Counts per route. Apply it below the decorator that authenticates the request.
limit_per_user = limiter.limit(
    lambda: get_services().settings.request_limit_per_user,
    key_func=lambda: str(get_current_user().id),
)


def render_rate_limit_error(error: RateLimitExceeded) -> Response:
    breached_limit = limiter.current_limit
    reset_time = breached_limit.window[0] if breached_limit else 0
    details = ErrorDetails(retry_after_seconds=max(1, math.ceil(reset_time - time.time())))
    message = f"The rate limit of {error.description} is exceeded."
    return render_api_error(ApiError(ErrorCode.RATE_LIMITED, message, details))


def register_rate_limits(app: Flask, services: Services) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=services.settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "connection_pool": services.redis.connection_pool,
            "key_prefix": f"{services.settings.redis_namespace}:limits",
        },
    )
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, render_rate_limit_error)
