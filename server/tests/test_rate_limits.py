from unittest.mock import Mock
from uuid import uuid4

import pytest

from tests.support.client import UserClient, create_email, get_error, run_concurrently


@pytest.fixture
def create_limited_api(create_api, base_settings):
    namespace = f"{base_settings['redis_namespace']}:{uuid4().hex}"
    return lambda **settings: create_api(redis_namespace=namespace, **settings)


def request_code(api, email=None, forwarded_for="192.0.2.1"):
    return api.http.post(
        "/auth/code",
        json={"email": email or create_email()},
        headers={"X-Forwarded-For": forwarded_for},
    )


def test_code_limit_per_address_ignores_case_and_reports_the_delay(create_limited_api):
    api = create_limited_api(code_limit_per_address="1 per hour")
    email = create_email()
    request_code(api, email)

    response = request_code(api, email.upper())

    assert get_error(response) == (429, "rate_limited")
    retry_after_seconds = response.json()["error"]["details"]["retryAfterSeconds"]
    assert 3500 < retry_after_seconds <= 3601
    assert response.headers["Retry-After"] == str(retry_after_seconds)
    assert request_code(api).status_code == 202


def test_failed_delivery_does_not_count_as_a_sent_code(create_limited_api):
    mailer = Mock(send_code=Mock(side_effect=[OSError, None]))
    api = create_limited_api(mailer=mailer, code_limit_per_address="1 per hour")
    email = create_email()

    assert [request_code(api, email).status_code for _ in range(3)] == [503, 202, 429]


def test_concurrent_requests_send_one_code(create_limited_api):
    api = create_limited_api(code_request_limit_per_address="1 per 30 seconds")
    email = create_email()

    statuses = run_concurrently(lambda: request_code(api, email).status_code, 3)

    assert sorted(statuses) == [202, 429, 429]


@pytest.mark.parametrize(("proxy_count", "expected_status"), [(0, 429), (1, 202)])
def test_client_address_is_read_only_from_trusted_proxies(
    create_limited_api, proxy_count, expected_status
):
    api = create_limited_api(code_limit_per_client="1 per hour", trusted_proxy_count=proxy_count)
    request_code(api, forwarded_for="192.0.2.1")

    assert request_code(api, forwarded_for="192.0.2.2").status_code == expected_status


def test_verification_is_limited_per_client(create_limited_api):
    api = create_limited_api(verify_limit_per_client="2 per hour")

    responses = [
        api.http.post("/auth/verify", json={"email": create_email(), "code": "123456"})
        for _ in range(3)
    ]

    assert [response.status_code for response in responses] == [400, 400, 429]


def test_limited_reply_costs_nothing_and_spares_other_users(create_limited_api):
    api = create_limited_api(request_limit_per_user="1 per hour")
    user, other_user = (UserClient(api.http, dailyGems=10) for _ in range(2))
    user.complete_chat()

    assert get_error(user.complete_chat()) == (429, "rate_limited")
    assert user.get_balances() == (9, 0)
    assert other_user.complete_chat().status_code == 200
