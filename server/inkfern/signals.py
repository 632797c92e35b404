"""Signals between API workers, over one Redis subscription per process."""

import logging
from collections.abc import Callable

import gevent
from redis import Redis, RedisError

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
POLL_TIMEOUT_SECONDS = 30

Callback = Callable[[], object]


class SignalBus:
    """Runs the callbacks subscribed to a topic, in whichever worker they were registered.

    During a Redis outage a signal reaches only the publishing worker, so callers must stay
    correct without it.
    """

    def __init__(self, redis: Redis, namespace: str) -> None:
        self._redis = redis
        self._channel = f"{namespace}:signals"
        self._callbacks: dict[str, set[Callback]] = {}
        self._is_listening = False

    def subscribe(self, topic: str, callback: Callback) -> None:
        self._callbacks.setdefault(topic, set()).add(callback)
        if not self._is_listening:
            self._is_listening = True
            gevent.spawn(self._receive_signals)

    def unsubscribe(self, topic: str, callback: Callback) -> None:
        callbacks = self._callbacks.get(topic, set())
        callbacks.discard(callback)
        if not callbacks:
            self._callbacks.pop(topic, None)

    def publish(self, topic: str) -> None:
        """Run each callback of `topic` once, then drop its subscription."""
        self._run_callbacks(topic)
        try:
            self._redis.publish(self._channel, topic)
        except RedisError as error:
            logger.warning("Cannot publish a signal to Redis: %s", error)

    def _run_callbacks(self, topic: str) -> None:
        for callback in self._callbacks.pop(topic, ()):
            gevent.spawn(callback)

    def _receive_signals(self) -> None:
        while True:
            try:
                with self._redis.pubsub(ignore_subscribe_messages=True) as subscription:
                    subscription.subscribe(self._channel)
                    while True:
                        if message := subscription.get_message(timeout=POLL_TIMEOUT_SECONDS):
                            self._run_callbacks(message["data"].decode())
            except RedisError as error:
                logger.warning("Cannot receive signals from Redis: %s", error)
                gevent.sleep(RECONNECT_DELAY_SECONDS)
