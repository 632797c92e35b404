import os
from contextlib import ExitStack
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest
from flask import Flask
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import delete

from dev.app import create_app
from dev.database import create_temporary_database
from dev.model.app import create_model_app
from dev.outbox import Outbox
from dev.prerequisites import require_postgresql, require_redis
from dev.settings import DevSettings
from dev.verifier import FakePurchaseVerifier
from inkfern.account.models import User
from inkfern.redis_client import create_redis_client
from inkfern.services import Services, create_services
from inkfern.wallet.ledger import find_wallet_mismatches
from tests.support.client import UserClient
from tests.support.servers import run_api_process, serve_application

DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://127.0.0.1:5432/inkfern_test")
REDIS_URL = os.environ.get("REDIS_URL", "redis://127.0.0.1:6379/0")

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


class Clock:
    def __init__(self):
        self.now = datetime.now(UTC).replace(hour=12, minute=0, second=0, microsecond=0)

    def get_time(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)

    def format_time(self, **offset):
        return (self.now + timedelta(**offset)).isoformat().replace("+00:00", "Z")


@dataclass
class Api:
    app: Flask
    services: Services
    http: httpx.Client


class StandInModel:
    def __init__(self, base_url):
        self.http = httpx.Client(base_url=base_url)

    def find_requests(self, text):
        return self.http.get("/requests", params={"contains": text}).json()["requests"]

    def get_states(self, text):
        return [request["state"] for request in self.find_requests(text)]


def pytest_sessionstart():
    require_postgresql(DATABASE_URL)
    require_redis(REDIS_URL)


@pytest.fixture(scope="session")
def model():
    with serve_application(create_model_app()) as base_url:
        yield StandInModel(base_url)


@pytest.fixture(scope="session")
def base_settings(model):
    """The settings of a database and a Redis namespace that exist for this test run only."""
    namespace = f"inkfern_test_{uuid4().hex}"
    with create_temporary_database(DATABASE_URL) as database_url:
        yield {
            "database_url": database_url,
            "redis_url": REDIS_URL,
            "redis_namespace": namespace,
            "upstream_base_url": str(model.http.base_url.join("/v1")),
        }
    redis = create_redis_client(REDIS_URL)
    for key in redis.scan_iter(f"{namespace}*"):
        redis.delete(key)


@pytest.fixture
def clock():
    return Clock()


@pytest.fixture
def create_api(base_settings, clock):
    """Return a factory of in-process applications; keyword arguments override settings."""
    with ExitStack() as stack:

        def create(*, mailer=None, verifier=None, **overrides):
            settings = DevSettings(_env_file=None, **(base_settings | overrides))
            services = create_services(
                settings,
                mailer or Outbox(settings),
                verifier or FakePurchaseVerifier(),
                clock.get_time,
            )
            stack.callback(services.database.kw["bind"].dispose)
            app = create_app(services)
            transport = httpx.WSGITransport(app)
            return Api(app, services, httpx.Client(transport=transport, base_url="http://api"))

        yield create


@pytest.fixture
def api(create_api):
    """The default application. Every test that uses it ends with the wallet audit."""
    api = create_api()
    yield api
    mismatches = find_wallet_mismatches(api.services)
    with api.services.database.begin() as session:
        session.execute(delete(User))
    assert mismatches == []


@pytest.fixture
def user(api):
    return UserClient(api.http)


@pytest.fixture
def funded_user(api):
    return UserClient(api.http, dailyGems=10)


@pytest.fixture(scope="session")
def workers(base_settings):
    """Two gunicorn workers on separate ports, so a test can choose the one it talks to."""
    with run_api_process(base_settings) as first, run_api_process(base_settings) as second:
        yield first, second
