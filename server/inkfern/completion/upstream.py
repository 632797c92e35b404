"""The client of the OpenAI-compatible upstream. Prompts and responses are never logged."""

from collections.abc import Iterator
from functools import partial
from http import HTTPStatus
from typing import Any

from geventhttpclient import URL, HTTPClient
from geventhttpclient.errors import HTTPConnectionClosed, HTTPParseError
from geventhttpclient.response import HTTPSocketResponse
from msgspec import json

from inkfern.completion.upstream_request import Prompt, build_request_body, revise_rejected_body
from inkfern.completion.upstream_stream import StreamItem, UpstreamError, parse_stream
from inkfern.settings import Settings

CONNECT_TIMEOUT_SECONDS = 10
# Above gunicorn's `worker_connections`, so that no request waits for a connection.
MAX_CONNECTIONS = 10_000
# Holds the chunks of the longest batch interval, so that a batch takes one system call.
RECEIVE_BUFFER_BYTES = 32 * 1024
PARAMETER_ERROR_STATUSES = {400, 422}


class UpstreamClient:
    def __init__(self, settings: Settings) -> None:
        self.open_stream_count = 0
        self._settings = settings
        self._url = URL(f"{settings.upstream_base_url.rstrip('/')}/chat/completions")
        # Its parser is native; urllib3 and httpx decode the HTTP chunk of each token in Python.
        self._client = HTTPClient.from_url(
            self._url,
            headers={
                "Authorization": f"Bearer {settings.upstream_api_key.get_secret_value()}",
                "Accept-Encoding": "identity",
                "Content-Type": "application/json",
            },
            concurrency=MAX_CONNECTIONS,
            block_size=RECEIVE_BUFFER_BYTES,
            connection_timeout=CONNECT_TIMEOUT_SECONDS,
            network_timeout=settings.upstream_timeout_seconds,
        )

    def stream_items(self, prompt: Prompt) -> Iterator[StreamItem]:
        """Yield the tokens, then one `FinishReason`, or raise `UpstreamError`."""
        self.open_stream_count += 1
        try:
            with self._open_stream(prompt) as response:
                if response.status_code != HTTPStatus.OK:
                    raise UpstreamError(f"The response status is {response.status_code}.")
                yield from parse_stream(iter(partial(response.readline, b"\n"), b""))
        except (OSError, HTTPParseError) as error:
            raise UpstreamError(f"The request failed with {type(error).__name__}.") from error
        finally:
            self.open_stream_count -= 1

    def _open_stream(self, prompt: Prompt) -> HTTPSocketResponse:
        """Retry once if the upstream rejects a parameter that the request can do without."""
        body = build_request_body(self._settings, prompt)
        response = self._send_request(body)
        if response.status_code not in PARAMETER_ERROR_STATUSES:
            return response
        revised_body = revise_rejected_body(body, response.read().decode(errors="replace"))
        return response if revised_body == body else self._send_request(revised_body)

    def _send_request(self, body: dict[str, Any]) -> HTTPSocketResponse:
        post_body = partial(self._client.post, self._url.request_uri, json.encode(body))
        try:
            return post_body()
        except HTTPConnectionClosed:
            # The upstream can close an idle connection just as a request reuses it.
            return post_body()
