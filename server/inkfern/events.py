"""Socket.IO events for clients, published from any API worker, Celery job or CLI command."""

import logging
from collections.abc import Mapping
from uuid import UUID

from socketio import RedisManager

from inkfern.redis_client import FAIL_FAST_OPTIONS
from inkfern.settings import Settings

logger = logging.getLogger(__name__)

SYNC_CHANGED = "sync_changed"
WALLET_CHANGED = "wallet_changed"


def get_socket_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}:sockets"


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


class EventPublisher:
    """Delivery is best effort: `RedisManager` logs a Redis failure and does not raise."""

    def __init__(self, settings: Settings) -> None:
        self._manager = RedisManager(
            settings.redis_url,
            channel=get_socket_channel(settings),
            write_only=True,
            logger=logger,
            redis_options=FAIL_FAST_OPTIONS,
        )

    def publish_to_user(
        self, user_id: UUID, event: str, payload: Mapping[str, object] | None = None
    ) -> None:
        """Send `event` to every socket of `user_id`. Call it after the transaction commits."""
        self._manager.emit(event, dict(payload or {}), room=get_user_room(user_id))

    def publish_to_all(self, event: str) -> None:
        self._manager.emit(event, {})
