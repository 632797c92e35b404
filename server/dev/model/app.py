"""The HTTP interface of the stand-in model."""

import json
import time
from collections import deque
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any, Literal

from flask import Blueprint, Flask, Response, current_app, jsonify, request
from flask_cors import CORS
from pydantic import BaseModel, ValidationError

from dev.model.behavior import DIRECTIVE_PATTERN, Behavior, Mode, parse_directive
from dev.model.prose import write_reply, write_roleplay
from dev.model.stream import select_words, stream_chunks

RECORDED_REQUEST_COUNT = 500
MODEL_NAMES = ("stand-in-standard", "stand-in-large")
ERRORS = {
    Mode.FAILING: (500, "The stand-in model had an internal error."),
    Mode.UNAUTHORIZED: (401, "Incorrect API key provided."),
    Mode.RATE_LIMITED: (429, "Rate limit reached. Please try again in 20s."),
}

blueprint = Blueprint("model", __name__)


class ChatMessage(BaseModel):
    role: str
    content: str


class ChatRequest(BaseModel):
    messages: list[ChatMessage]
    stream: bool = False

    def find_last_text(self, role: str) -> str:
        return next((item.content for item in reversed(self.messages) if item.role == role), "")


@dataclass
class RecordedRequest:
    body: Any
    authorization: str | None
    mode: Mode
    reply: str = ""
    state: Literal["streaming", "completed", "aborted"] = "completed"
    received_at: float = field(default_factory=time.time)


@dataclass
class ModelState:
    behavior: Behavior = field(default_factory=Behavior)
    requests: deque[RecordedRequest] = field(
        default_factory=lambda: deque(maxlen=RECORDED_REQUEST_COUNT)
    )


def get_state() -> ModelState:
    state: ModelState = current_app.extensions["model"]
    return state


def render_error(status: int, message: str) -> tuple[Response, int]:
    return jsonify(error={"message": message, "type": "stand_in_error", "code": status}), status


def track_stream(record: RecordedRequest, chunks: Iterator[str]) -> Iterator[str]:
    record.state = "streaming"
    try:
        yield from chunks
    except GeneratorExit:
        record.state = "aborted"
        raise
    record.state = "completed"


@blueprint.errorhandler(ValidationError)
def render_validation_error(error: ValidationError) -> tuple[Response, int]:
    return render_error(400, str(error))


@blueprint.post("/v1/chat/completions")
def complete_chat() -> Response | tuple[Response, int]:
    chat = ChatRequest.model_validate(request.json)
    user_text = chat.find_last_text("user")
    behavior = parse_directive(user_text) or get_state().behavior
    record = RecordedRequest(request.json, request.headers.get("Authorization"), behavior.mode)
    get_state().requests.append(record)
    if behavior.mode in ERRORS:
        return render_error(*ERRORS[behavior.mode])

    if behavior.mode is Mode.UNUSABLE:
        text = write_roleplay()
    else:
        text = write_reply(chat.find_last_text("system"), DIRECTIVE_PATTERN.sub("", user_text))
    record.reply = "".join(select_words(text, behavior))
    if chat.stream:
        chunks = track_stream(record, stream_chunks(text, behavior))
        return Response(chunks, mimetype="text/event-stream")
    message = {"role": "assistant", "content": record.reply}
    return jsonify(choices=[{"index": 0, "message": message, "finish_reason": "stop"}])


@blueprint.get("/v1/models")
def list_models() -> Response:
    return jsonify(object="list", data=[{"id": name, "object": "model"} for name in MODEL_NAMES])


@blueprint.post("/mode")
def set_mode() -> Response:
    get_state().behavior = Behavior.model_validate(request.json)
    return jsonify(get_state().behavior.model_dump())


@blueprint.get("/requests")
def list_requests() -> Response:
    """List recent requests, oldest first; `?contains=` keeps those whose body has that text."""
    search_text = json.dumps(request.args.get("contains", ""))[1:-1]
    records = [record for record in get_state().requests if search_text in json.dumps(record.body)]
    return jsonify(requests=records)


def create_model_app() -> Flask:
    app = Flask(__name__)
    app.extensions["model"] = ModelState()
    app.register_blueprint(blueprint)
    CORS(app)
    return app
