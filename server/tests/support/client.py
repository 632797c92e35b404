"""A signed-in API client, for an in-process application or a gunicorn process."""

import json
import time
from contextlib import contextmanager
from uuid import uuid4

import gevent
from httpx_sse import connect_sse


def create_email():
    return f"{uuid4().hex}@inkfern.test"


def wait_until(condition, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, "The condition was not met before the timeout."
        time.sleep(0.02)


def run_concurrently(function, count):
    greenlets = [gevent.spawn(function) for _ in range(count)]
    gevent.joinall(greenlets, raise_error=True)
    return [greenlet.value for greenlet in greenlets]


def get_error(response):
    return response.status_code, response.json()["error"]["code"]


def parse_events(response):
    assert response.status_code == 200, response.text
    lines = response.text.split("\n")
    return [json.loads(line.removeprefix("data:")) for line in lines if line.startswith("data:")]


def join_text(events):
    return "".join(event["text"] for event in events if event["type"] == "text")


def build_completion(behavior="", **overrides):
    """The request id is also in the prompt, so a test can find the upstream request."""
    request_id = overrides.pop("requestId", str(uuid4()))
    content = f"Hello {request_id} [stand-in: rate=10000 {behavior}]"
    return {
        "requestId": request_id,
        "modelId": "standard",
        "messages": [{"role": "user", "content": content}],
        "temperature": 0.8,
        "topP": 0.9,
        "maxTokens": 300,
        **overrides,
    }


class UserClient:
    def __init__(self, http, email=None, **account_state):
        self.http = http
        self.email = email or create_email()
        if account_state:
            self.set_state(**account_state)
        session = http.post("/dev/sessions", json={"email": self.email}).json()
        self.token = session["token"]
        self.account = session["account"]
        self.headers = {"Authorization": f"Bearer {self.token}"}

    def set_state(self, **state):
        self.http.post("/dev/accounts", json={"email": self.email, **state}).raise_for_status()

    def get(self, path, **params):
        return self.http.get(path, params=params, headers=self.headers)

    def post(self, path, body=None):
        # httpx's own encoder cannot send the lone surrogates that some tests need.
        return self.http.post(path, content=json.dumps(body), headers=self.headers)

    def get_balances(self):
        wallet = self.get("/wallet").json()
        return wallet["dailyGems"], wallet["purchasedGems"]

    def get_ledger(self):
        """Return `(reason, delta)` pairs, oldest first."""
        entries = self.get("/wallet/ledger", limit=100).json()["entries"]
        return [(entry["reason"], entry["delta"]) for entry in reversed(entries)]

    def complete_chat(self, behavior="", **overrides):
        return self.post("/chat/complete", build_completion(behavior, **overrides))

    def cancel_request(self, request_id):
        return self.post(f"/requests/{request_id}/cancel")

    def buy_product(self, product_id, transaction_id, **receipt_fields):
        receipt = {"transactionId": transaction_id, "productId": product_id, **receipt_fields}
        return self.post(
            "/billing/purchases", {"productId": product_id, "receipt": json.dumps(receipt)}
        )

    @contextmanager
    def open_stream(self, body):
        with connect_sse(
            self.http, "POST", "/chat/complete", json=body, headers=dict(self.headers)
        ) as source:
            yield (message.json() for message in source.iter_sse())
