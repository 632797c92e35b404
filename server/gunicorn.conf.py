"""Gunicorn settings. `WEB_CONCURRENCY` and `PORT` select the worker count and the port."""

import gc
import os

worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY", "2"))
# Each streamed reply and each socket occupies one connection.
worker_connections = 4000
# Longer than the 60-second idle timeout of common load balancers.
keepalive = 75
# Lets replies in progress finish during a restart.
graceful_timeout = 60
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exempt the loaded modules from garbage collection, which pauses every stream of a worker."""
    gc.freeze()
