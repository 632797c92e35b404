import os
import sys
from pathlib import Path
from typing import NoReturn

CONFIG_PATH = Path(__file__).resolve().parent.parent / "gunicorn.conf.py"


def run_gunicorn(application: str, address: str, worker_count: int) -> NoReturn:
    """Replace this process with the production server, set to stop within a second."""
    options = [
        f"--config={CONFIG_PATH}",
        f"--bind={address}",
        f"--workers={worker_count}",
        "--graceful-timeout=1",
        "--log-level=warning",
    ]
    sys.stdout.flush()
    os.execv(sys.executable, [sys.executable, "-m", "gunicorn", *options, application])
