"""No request, however malformed, may cause a 500."""

import copy
import json
from uuid import uuid4

import pytest
import schemathesis
from hypothesis import given, settings
from schemathesis import GenerationMode
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.openapi import SPEC_PATH
from tests.support.client import UserClient, build_completion, create_email, get_error
from tests.support.sync import build_record

SPEC = json.loads(SPEC_PATH.read_text())
OPERATIONS = [(method, path) for path, methods in SPEC["paths"].items() for method in methods]
EXTREME_VALUES = ["\x00", "a\x00@inkfern.test", "\ud83d", "", 10**400, -1, float("nan"), None, [[]]]
VALID_BODIES = {
    "/auth/code": {"email": create_email()},
    "/auth/verify": {"email": create_email(), "code": "123456"},
    "/billing/purchases": {"productId": "gems_100", "receipt": "{}"},
    "/chat/complete": build_completion(),
    "/chat/summarize": {
        "requestId": "",
        "previousSummary": "",
        "messages": [{"name": "A", "text": "B"}],
    },
    "/generate/character": {"requestId": "", "modelId": "large", "idea": "A"},
    "/sync/avatar": {"generation": 1, "id": "0" * 64, "content": "AAAA"},
    "/sync/push": {"generation": 1, "since": 0, "records": [build_record("a")]},
}


@pytest.fixture
def pro_user(api, clock, model):
    model.http.post("/mode", json={"rate": 100_000})
    yield UserClient(api.http, purchasedGems=100_000, proExpiresAt=clock.format_time(days=1))
    model.http.post("/mode", json={})


def replace_each_value(value, replacement):
    """Yield copies of `value` in which one node, at any depth, is `replacement`."""
    yield replacement
    if isinstance(value, dict | list):
        for key in value if isinstance(value, dict) else range(len(value)):
            for child in replace_each_value(value[key], replacement):
                variant = copy.copy(value)
                variant[key] = child
                yield variant


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
def test_generated_request_gets_a_documented_response(api, pro_user, method, path):
    operation = schemathesis.openapi.from_wsgi("/openapi.json", api.app)[path][method]
    cases = operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE)

    @settings(max_examples=25)
    @given(cases)
    def check_response(case):
        response = case.call(headers=pro_user.headers)
        assert response.status_code != 500
        # Schemathesis expects a schema of the event envelope; StreamEvent describes its data.
        if "text/event-stream" not in response.headers["content-type"][0]:
            case.validate_response(response, checks=[response_schema_conformance])

    check_response()


@pytest.mark.parametrize("path", VALID_BODIES)
def test_extreme_value_in_any_field_causes_no_server_error(pro_user, path):
    for extreme_value in EXTREME_VALUES:
        for body in replace_each_value(VALID_BODIES[path], extreme_value):
            if isinstance(body, dict) and body.get("requestId") is not extreme_value:
                body["requestId"] = str(uuid4())

            assert pro_user.post(path, body).status_code < 500, body


@pytest.mark.parametrize(
    "content",
    [b"", b"{", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "binary", "nested", "long-integer"],
)
def test_malformed_json_is_an_invalid_request(api, content):
    assert get_error(api.http.post("/auth/code", content=content)) == (400, "invalid_request")


@pytest.mark.parametrize("query", [{"cursor": "9" * 19}, {"cursor": "\x00"}, {"limit": 10**30}])
def test_ledger_query_out_of_range_is_an_invalid_request(user, query):
    assert get_error(user.get("/wallet/ledger", **query)) == (400, "invalid_request")


def test_validation_error_names_the_field(user):
    error = user.complete_chat(temperature=3).json()["error"]

    assert list(error["details"]["fields"]) == ["temperature"]


def test_oversized_body_is_refused(user):
    response = user.complete_chat(messages=[{"role": "user", "content": "a" * 2**21}])

    assert get_error(response) == (413, "request_too_large")


def test_unknown_path_and_method_use_the_error_shape(api):
    assert get_error(api.http.get("/unknown")) == (404, "not_found")
    assert get_error(api.http.put("/wallet")) == (405, "invalid_request")
