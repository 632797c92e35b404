"""One paid upstream call, from the debit to the settlement or refund."""

import logging
import socket
import time
from collections.abc import Iterator
from typing import Any
from uuid import UUID

import gevent
from gevent.event import Event
from gevent.socket import wait_read

from inkfern.completion.schemas import DoneEvent, FinishReason, TextEvent
from inkfern.completion.upstream_request import Prompt
from inkfern.completion.upstream_stream import (
    StreamItem,
    UpstreamError,
    UpstreamEvent,
    merge_items,
)
from inkfern.errors import DATABASE_OUTAGE_ERRORS, ApiError, ErrorCode
from inkfern.services import Services
from inkfern.wallet.charges import Charge, debit_request, refund_request, settle_request
from inkfern.wallet.models import RequestStatus

logger = logging.getLogger(__name__)

# Shared by all streams of a worker. System calls per batch dominate the cost of relaying, so this
# bound leaves CPU time for new requests. The first text of a reply is never delayed.
BATCHES_PER_SECOND = 500
# Each batch also wakes the app, which renders only every 100 ms.
MIN_BATCH_INTERVAL_SECONDS = 0.05
MAX_BATCH_INTERVAL_SECONDS = 0.5
# Longer than a restart of PostgreSQL.
SETTLEMENT_TIMEOUT_SECONDS = 15
SETTLEMENT_RETRY_INTERVAL_SECONDS = 0.5


def create_upstream_error(cause: str) -> ApiError:
    """Log `cause` for the operator, and return an error that tells the client nothing of it."""
    logger.warning("Upstream call failed: %s", cause)
    return ApiError(ErrorCode.UPSTREAM_FAILED, "The model returned no usable output.")


def create_cancelled_error() -> ApiError:
    return ApiError(ErrorCode.CANCELLED, "The request was cancelled.")


def get_cancellation_topic(user_id: UUID, request_id: str) -> str:
    return f"cancel:{user_id}:{request_id}"


def cancel_call(services: Services, user_id: UUID, request_id: str) -> None:
    """Refund the request unless it is settled, then stop it in whichever worker runs it."""
    refund_request(services, user_id, request_id)
    services.signals.publish(get_cancellation_topic(user_id, request_id))


class BilledCall:
    """Construction debits the charge and starts the call; the owner must call `close`.

    A greenlet reads the upstream into a buffer, so the owner can send keep-alives and notice a
    cancellation while the upstream is silent. No database connection is held in between.
    """

    def __init__(
        self,
        services: Services,
        charge: Charge,
        prompt: Prompt,
        client_socket: socket.socket | None,
    ) -> None:
        self._services = services
        self._charge = charge
        self._unread_items: list[StreamItem] = []
        self._error: ApiError | None = None
        self._has_update = Event()
        self._topic = get_cancellation_topic(charge.user_id, charge.request_id)
        self._is_cancelled = False
        self.status = RequestStatus.PENDING

        # Subscribing first covers a cancellation that arrives right after the debit commits.
        services.signals.subscribe(self._topic, self._cancel)
        try:
            debit_request(services, charge)
        except Exception:
            services.signals.unsubscribe(self._topic, self._cancel)
            raise
        self._reset_deadline()
        self._greenlets: list[gevent.Greenlet[Any, None]] = [
            gevent.spawn(self._read_upstream, prompt)
        ]
        if client_socket is not None:
            self._greenlets.append(gevent.spawn(self._wait_for_disconnect, client_socket))

    def read_batches(self) -> Iterator[list[UpstreamEvent]]:
        """Yield the buffered events until the `DoneEvent`, and `[]` after each idle interval.

        Raises `ApiError` on cancellation, upstream failure or timeout.
        """
        while (remaining_seconds := self._deadline - time.monotonic()) > 0:
            batch = self._take_batch(
                min(remaining_seconds, self._services.settings.keep_alive_seconds)
            )
            yield batch
            if batch and isinstance(batch[-1], DoneEvent):
                return
            # Until settlement the deadline is fixed, which `refund_stale_requests` relies on.
            if batch and self.status is RequestStatus.SETTLED:
                self._reset_deadline()
        raise create_upstream_error("The call exceeded upstream_timeout_seconds.")

    def read_text(self) -> str:
        """Return the whole output. Output that the provider's filter cut short is unusable."""
        events = [event for batch in self.read_batches() for event in batch]
        if DoneEvent(type="done", finish_reason=FinishReason.FILTERED) in events:
            raise create_upstream_error("The output was filtered.")
        return "".join(event.text for event in events if isinstance(event, TextEvent))

    def settle(self) -> None:
        """Make the charge final. No output may reach the client unless this returns."""
        if not self._settle_with_retries():
            raise create_cancelled_error()
        self.status = RequestStatus.SETTLED

    def close(self) -> None:
        """Abort the upstream request and refund an unsettled charge. Idempotent."""
        self._services.signals.unsubscribe(self._topic, self._cancel)
        gevent.killall(self._greenlets)
        if self.status is not RequestStatus.PENDING:
            return
        try:
            self.status = refund_request(
                self._services, self._charge.user_id, self._charge.request_id
            )
        except DATABASE_OUTAGE_ERRORS as error:
            logger.error("Refund deferred to refund_stale_requests: %s", error)

    def _settle_with_retries(self) -> bool:
        """An attempt that lost its connection may have committed; only a retry can tell."""
        deadline = time.monotonic() + SETTLEMENT_TIMEOUT_SECONDS
        while not self._is_cancelled:
            try:
                return settle_request(self._services, self._charge.user_id, self._charge.request_id)
            except DATABASE_OUTAGE_ERRORS:
                if time.monotonic() > deadline:
                    raise
                gevent.sleep(SETTLEMENT_RETRY_INTERVAL_SECONDS)
        return False

    def _take_batch(self, timeout_seconds: float) -> list[UpstreamEvent]:
        """Events that preceded an error are returned before the error is raised."""
        if self._error is None:
            self._has_update.wait(timeout_seconds)
            self._has_update.clear()
        batch, self._unread_items = merge_items(self._unread_items), []
        if self._error and not batch:
            raise self._error
        return batch

    def _fail(self, error: ApiError) -> None:
        self._error = self._error or error
        self._has_update.set()

    def _reset_deadline(self) -> None:
        self._deadline = time.monotonic() + self._services.settings.upstream_timeout_seconds

    def _cancel(self) -> None:
        self._is_cancelled = True
        self._unread_items.clear()
        self._fail(create_cancelled_error())

    def _get_batch_interval(self) -> float:
        """Let events accumulate in the socket for longer the more streams this worker relays."""
        interval = self._services.upstream.open_stream_count / BATCHES_PER_SECOND
        return min(max(interval, MIN_BATCH_INTERVAL_SECONDS), MAX_BATCH_INTERVAL_SECONDS)

    def _read_upstream(self, prompt: Prompt) -> None:
        try:
            for item in self._services.upstream.stream_items(prompt):
                if self.status is RequestStatus.SETTLED and not self._unread_items:
                    gevent.sleep(self._get_batch_interval())
                if self._is_cancelled:
                    return
                self._unread_items.append(item)
                self._has_update.set()
        except UpstreamError as error:
            self._fail(create_upstream_error(str(error)))
        except Exception as error:
            self._fail(create_upstream_error(f"Unexpected {type(error).__name__}."))
            raise

    def _wait_for_disconnect(self, client_socket: socket.socket) -> None:
        """WSGI reports a disconnect only at a later write, which could follow the settlement."""
        wait_read(client_socket.fileno())
        try:
            is_connected = bool(client_socket.recv(1, socket.MSG_PEEK))
        except OSError:
            is_connected = False
        if not is_connected:
            self._cancel()
