"""The wire formats of OpenAI-compatible providers."""

import json
from contextlib import contextmanager

import pytest
from flask import Flask, Response, request
from gevent.server import StreamServer

from dev.settings import DevSettings
from inkfern.completion.schemas import ModelId
from inkfern.completion.upstream import UpstreamClient
from inkfern.completion.upstream_request import Prompt, build_request_body
from inkfern.completion.upstream_stream import UpstreamError, merge_items
from tests.support.servers import serve_application

PROMPT = Prompt(ModelId.STANDARD, messages=[], max_tokens=100, temperature=2, top_p=1)
DONE = "data: [DONE]\n\n"
TEXT_EVENT = {"type": "text", "text": "é🌿\u2028"}
DONE_EVENT = {"type": "done", "finishReason": "complete"}


def format_chunk(content, finish_reason=None):
    choice = {"delta": {"content": content}, "finish_reason": finish_reason}
    return f"data: {json.dumps({'choices': [choice]}, ensure_ascii=False)}\n\n"


@contextmanager
def connect_to_provider(complete_chat):
    provider = Flask(__name__)
    provider.post("/chat/completions")(complete_chat)
    with serve_application(provider) as base_url:
        yield UpstreamClient(DevSettings(_env_file=None, upstream_base_url=base_url))


def read_events(client):
    return [event.model_dump() for event in merge_items(client.stream_items(PROMPT))]


def parse_bytewise(stream_text):
    with connect_to_provider(lambda: (bytes([byte]) for byte in stream_text.encode())) as client:
        return read_events(client)


TEXT_CHUNK = format_chunk(TEXT_EVENT["text"])


@pytest.mark.parametrize(
    "stream_text",
    [
        TEXT_CHUNK + DONE,
        (TEXT_CHUNK + DONE).replace("\n", "\r\n").replace("data: ", "data:"),
        ": PROCESSING\n\n" + format_chunk(None) + TEXT_CHUNK + 'data: {"choices": []}\n\n' + DONE,
        format_chunk(TEXT_EVENT["text"], "tool_calls"),
        format_chunk([{"type": "thinking", "thinking": []}, TEXT_EVENT]) + DONE,
    ],
    ids=["plain", "crlf", "comments-and-usage", "finish-without-done", "content-parts"],
)
def test_stream_variants_give_the_same_events(stream_text):
    assert parse_bytewise(stream_text) == [TEXT_EVENT, DONE_EVENT]


@pytest.mark.parametrize(
    "stream_text",
    [
        TEXT_CHUNK,
        'data: {"error": {"message": "secret"}}\n\n' + DONE,
        format_chunk("", "error") + DONE,
        "data: <html>secret\n\n",
    ],
    ids=["interrupted", "error-object", "error-finish-reason", "malformed"],
)
def test_broken_stream_raises_without_its_content(stream_text):
    with pytest.raises(UpstreamError) as raised:
        parse_bytewise(stream_text)

    assert "secret" not in str(raised.value)


@pytest.mark.parametrize(
    ("base_url", "expected_options"),
    [
        ("https://api.openai.com/v1", {"max_completion_tokens": 100, "store": False}),
        (
            "https://openrouter.ai/api/v1",
            {"max_completion_tokens": 100, "provider": {"data_collection": "deny"}},
        ),
        ("https://api.mistral.ai/v1", {"max_tokens": 100, "temperature": 1.5}),
        ("https://models.example/v1", {"max_tokens": 100}),
    ],
)
def test_body_has_only_the_options_of_its_provider(base_url, expected_options):
    settings = DevSettings(_env_file=None, upstream_base_url=base_url)

    common = {"model": "stand-in-standard", "messages": [], "stream": True, "temperature": 2}
    assert build_request_body(settings, PROMPT) == common | expected_options


@pytest.mark.parametrize("rejected_name", ["temperature", "max_tokens"])
def test_rejected_parameter_is_retried_without_it(rejected_name):
    def complete_chat():
        if rejected_name in request.json:
            return {"error": {"message": f"Unsupported parameter: {rejected_name}"}}, 400
        assert request.json.keys() & {"max_tokens", "max_completion_tokens"}
        return Response(TEXT_CHUNK + DONE, mimetype="text/event-stream")

    with connect_to_provider(complete_chat) as client:
        assert read_events(client) == [TEXT_EVENT, DONE_EVENT]


def test_connection_is_reused_while_other_streams_are_open():
    client_ports = []

    def complete_chat():
        client_ports.append(request.environ["REMOTE_PORT"])
        return iter([TEXT_CHUNK, DONE])

    with connect_to_provider(complete_chat) as client:
        open_streams = [client.stream_items(PROMPT) for _ in range(10)]
        for stream in open_streams:
            next(stream)
        read_events(client)
        read_events(client)

    assert client_ports[-1] == client_ports[-2]


def test_consecutive_tokens_of_one_kind_merge_into_one_event():
    reasoning_chunk = 'data: {"choices": [{"delta": {"reasoning": "Hm. "}}]}\n\n'
    stream_text = reasoning_chunk * 2 + format_chunk("Good ") + format_chunk("day.") + DONE

    assert parse_bytewise(stream_text) == [
        {"type": "reasoning", "text": "Hm. Hm. "},
        {"type": "text", "text": "Good day."},
        DONE_EVENT,
    ]


def test_request_is_repeated_when_the_connection_closes_before_the_response():
    responses = ["", f"HTTP/1.1 200 OK\r\nConnection: close\r\n\r\n{TEXT_CHUNK}{DONE}"]

    def answer_request(connection, _address):
        connection.recv(65536)
        connection.sendall(responses.pop(0).encode())

    with StreamServer(("127.0.0.1", 0), answer_request) as server:
        server.start()
        base_url = f"http://127.0.0.1:{server.server_port}"
        client = UpstreamClient(DevSettings(_env_file=None, upstream_base_url=base_url))

        assert read_events(client) == [TEXT_EVENT, DONE_EVENT]
