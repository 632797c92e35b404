import os
import subprocess
import sys

import pytest
from pydantic import ValidationError

from dev.accounts import FREE_LOGIN, PRO_LOGIN, seed_test_logins
from dev.database import SERVER_DIRECTORY
from dev.settings import DevSettings
from inkfern.settings import Settings
from tests.support.client import UserClient
from tests.support.servers import reserve_closed_port

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdef" * 4,
    "DATABASE_URL": "postgresql://database.invalid/inkfern",
    "REDIS_URL": "redis://redis.invalid",
    "SMTP_HOST": "smtp.invalid",
    "SMTP_SENDER": "sign-in@example.com",
    "UPSTREAM_BASE_URL": "https://models.invalid/v1",
    "UPSTREAM_API_KEY": "upstream-key",
    "UPSTREAM_STANDARD_MODEL": "small",
    "UPSTREAM_LARGE_MODEL": "large",
    "WEB_ORIGINS": "https://app.example.com/, https://beta.example.com",
}


@pytest.fixture
def run_python(tmp_path):
    """Run outside the server directory, so that a developer's `.env` is not read."""

    def run(arguments, environment):
        return subprocess.run(
            [sys.executable, *arguments],
            cwd=tmp_path,
            env=os.environ | environment | {"PYTHONPATH": str(SERVER_DIRECTORY)},
            capture_output=True,
            text=True,
        )

    return run


def test_production_refuses_to_start_without_its_secret(run_python):
    result = run_python(["-c", "import inkfern.wsgi"], PRODUCTION_ENVIRONMENT | {"SECRET_KEY": ""})

    assert result.returncode == 1
    assert "secret_key" in result.stderr
    assert "upstream-key" not in result.stderr


def test_production_loads_no_development_code(run_python):
    script = (
        "import sys, inkfern.worker, inkfern.wsgi;"
        "print('dev' in sys.modules, '/dev/' in str(inkfern.wsgi.app.url_map))"
    )

    assert run_python(["-c", script], PRODUCTION_ENVIRONMENT).stdout == "False False\n"


def load_production_settings(monkeypatch, **overrides):
    for name, value in (PRODUCTION_ENVIRONMENT | overrides).items():
        monkeypatch.setenv(name, value)
    return Settings(_env_file=None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"SECRET_KEY": "s" * 64},
        {"SECRET_KEY": DevSettings.model_fields["secret_key"].default.get_secret_value()},
        {"DATABASE_URL": "database.invalid/inkfern"},
        {"WEB_ORIGINS": "*"},
        {"WEB_ORIGINS": "app.example.com"},
        {"VERIFY_LIMIT_PER_CLIENT": "60 an hour"},
        {"SMTP_USERNAME": "inkfern"},
        {"SMTP_PASSWORD": "password", "SMTP_USERNAME": "inkfern", "SMTP_USE_TLS": "false"},
    ],
)
def test_production_refuses_a_weak_or_malformed_setting(monkeypatch, overrides):
    with pytest.raises(ValidationError, match=f"(?i){next(iter(overrides))}"):
        load_production_settings(monkeypatch, **overrides)


def test_web_origins_are_a_comma_separated_list(monkeypatch):
    origins = load_production_settings(monkeypatch).web_origins

    assert origins == ["https://app.example.com", "https://beta.example.com"]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [
        ("https://app.example.com", True),
        ("http://localhost:5173", True),
        ("https://app.example.com.other.example", False),
        ("http://localhost.other.example", False),
    ],
)
def test_cors_covers_errors_for_configured_origins_only(create_api, origin, is_allowed):
    api = create_api(web_origins=["https://app.example.com"])

    response = api.http.get("/wallet", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) == is_allowed


@pytest.mark.parametrize(
    ("variable", "scheme"), [("DATABASE_URL", "postgresql"), ("REDIS_URL", "redis")]
)
def test_missing_service_is_explained_in_one_line(run_python, base_settings, variable, scheme):
    with reserve_closed_port() as port:
        environment = {"DATABASE_URL": base_settings["database_url"]}
        environment[variable] = f"{scheme}://127.0.0.1:{port}/0"

        result = run_python(["-m", "dev"], environment)

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert variable in line


def test_seeding_creates_a_free_and_a_pro_login(api):
    seed_test_logins(api.services)

    plans = [UserClient(api.http, email).account["plan"] for email in (FREE_LOGIN, PRO_LOGIN)]
    assert plans == ["free", "pro"]


def test_clearing_the_claim_date_allows_another_claim(user):
    user.post("/wallet/claim")

    user.set_state(lastClaimDate=None)

    assert user.post("/wallet/claim").status_code == 200
