"""`python -m dev.model`: serve the stand-in model on `MODEL_PORT`."""

from dev.gunicorn_runner import run_gunicorn
from dev.settings import DevSettings


def main() -> None:
    address = f"127.0.0.1:{DevSettings().model_port}"
    print(f"Stand-in model: http://{address}/v1")
    # The mode and the recorded requests are in memory, so there is exactly one worker.
    run_gunicorn("dev.model.app:create_model_app()", address, worker_count=1)


if __name__ == "__main__":
    main()
