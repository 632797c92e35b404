"""`python -m dev`: prepare the database, then serve the API and its sockets with gunicorn."""

from dev.accounts import FREE_LOGIN, PRO_LOGIN, seed_test_logins
from dev.app import create_dev_services
from dev.database import prepare_database
from dev.gunicorn_runner import run_gunicorn
from dev.prerequisites import require_postgresql, require_redis
from dev.settings import DevSettings


def main() -> None:
    settings = DevSettings()
    require_postgresql(settings.database_url)
    require_redis(settings.redis_url)
    prepare_database(settings.database_url)
    seed_test_logins(create_dev_services(settings))

    address = f"{settings.api_host}:{settings.api_port}"
    print(f"API: http://{address}")
    print(f"Sign in as {FREE_LOGIN}, {PRO_LOGIN} or any address; the code appears here.")
    run_gunicorn("dev.app:create_app()", address, settings.web_concurrency)


if __name__ == "__main__":
    main()
