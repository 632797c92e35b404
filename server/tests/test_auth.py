from unittest.mock import Mock

import pytest
from sqlalchemy import select

from inkfern.auth.codes import delete_expired_codes
from inkfern.auth.models import SignInCode
from tests.support.client import UserClient, create_email, get_error, run_concurrently

INVALID_CODE = (400, "invalid_code")
UNAUTHORIZED = (401, "unauthorized")


def request_code(api, email):
    assert api.http.post("/auth/code", json={"email": email}).status_code == 202
    return api.http.get("/dev/outbox", params={"email": email}).json()["code"]


def verify_code(api, email, code):
    return api.http.post("/auth/verify", json={"email": email, "code": code})


def get_wrong_code(code):
    return "000001" if code == "000000" else "000000"


@pytest.fixture
def email():
    return create_email()


def test_first_sign_in_creates_a_free_account(api, email):
    session = verify_code(api, email, request_code(api, email)).json()

    response = api.http.get("/account", headers={"Authorization": f"Bearer {session['token']}"})
    assert response.json() == session["account"]
    assert (session["account"]["email"], session["account"]["plan"]) == (email, "free")


def test_addresses_ignore_case_and_surrounding_spaces(api, user):
    code = request_code(api, f" {user.email.upper()} ")

    assert verify_code(api, user.email, code).json()["account"]["id"] == user.account["id"]


def test_international_domain_is_stored_in_ascii(api):
    assert UserClient(api.http, "a@straße.test").account["email"] == "a@xn--strae-oqa.test"


def test_non_ascii_local_part_is_an_invalid_request(api):
    response = api.http.post("/auth/code", json={"email": "zoë@inkfern.test"})

    assert list(response.json()["error"]["details"]["fields"]) == ["email"]


def test_failed_delivery_keeps_the_previous_code(api, email, monkeypatch):
    code = request_code(api, email)
    monkeypatch.setattr(api.services.mailer, "send_code", Mock(side_effect=OSError))

    assert api.http.post("/auth/code", json={"email": email}).status_code == 503

    assert verify_code(api, email, code).status_code == 200


def test_code_response_does_not_reveal_an_account(api, user, email):
    known, unknown = (
        api.http.post("/auth/code", json={"email": address}) for address in (user.email, email)
    )

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


def test_code_is_stored_hashed(api, email):
    code = request_code(api, email)

    with api.services.database() as session:
        assert code not in session.get_one(SignInCode, email).code_hash


def test_code_works_once_under_concurrency(api, email):
    code = request_code(api, email)

    statuses = run_concurrently(lambda: verify_code(api, email, code).status_code, 5)

    assert sorted(statuses) == [200, 400, 400, 400, 400]


def test_code_expires_after_ten_minutes(api, clock, email):
    code = request_code(api, email)
    clock.advance(minutes=10)

    assert get_error(verify_code(api, email, code)) == INVALID_CODE


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(api, email, failure_count, expected_status):
    code = request_code(api, email)
    run_concurrently(lambda: verify_code(api, email, get_wrong_code(code)), failure_count)

    assert verify_code(api, email, code).status_code == expected_status


def test_code_is_bound_to_its_address(api, email):
    assert get_error(verify_code(api, create_email(), request_code(api, email))) == INVALID_CODE


def test_new_code_resets_the_attempts(api, email):
    wrong_code = get_wrong_code(request_code(api, email))
    run_concurrently(lambda: verify_code(api, email, wrong_code), 5)

    assert verify_code(api, email, request_code(api, email)).status_code == 200


def test_job_deletes_only_expired_codes(api, clock, email):
    request_code(api, create_email())
    clock.advance(minutes=10)
    request_code(api, email)

    delete_expired_codes(api.services)

    with api.services.database() as session:
        assert session.scalars(select(SignInCode.email)).all() == [email]


def test_sign_out_revokes_only_its_own_session(api, user):
    other_device = UserClient(api.http, user.email)

    assert user.post("/auth/sign-out").status_code == 204

    assert get_error(user.get("/wallet")) == UNAUTHORIZED
    assert other_device.get("/wallet").status_code == 200


def test_token_signed_with_another_key_is_refused(api, create_api):
    foreign_user = UserClient(create_api(secret_key="x" * 32).http)

    assert get_error(api.http.get("/wallet", headers=foreign_user.headers)) == UNAUTHORIZED


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer a.b.c", "Bearer a=b", "Basic YTpi"])
def test_malformed_authorization_is_refused(api, header):
    assert get_error(api.http.get("/wallet", headers={"Authorization": header})) == UNAUTHORIZED


def test_every_route_with_declared_security_requires_a_token(api):
    errors = {
        get_error(api.http.request(method, path.replace("{", "").replace("}", "")))
        for path, operations in api.app.spec["paths"].items()
        for method, operation in operations.items()
        if operation["security"]
    }

    assert errors == {UNAUTHORIZED}
