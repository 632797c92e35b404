"""Servers on loopback ports that the operating system assigns."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import httpx
from gevent.pywsgi import WSGIServer

from dev.database import SERVER_DIRECTORY


@contextmanager
def serve_application(application):
    server = WSGIServer(("127.0.0.1", 0), application, log=None)
    server.start()
    try:
        yield f"http://127.0.0.1:{server.server_port}"
    finally:
        server.stop(timeout=0)


@contextmanager
def reserve_closed_port():
    """Yield a port that refuses connections: it is bound but not listening."""
    with socket.socket() as reserved:
        reserved.bind(("127.0.0.1", 0))
        yield reserved.getsockname()[1]


def kill_process_group(process):
    with suppress(ProcessLookupError):
        os.killpg(process.pid, signal.SIGKILL)
    process.wait()


@contextmanager
def run_module(arguments, settings, **options):
    """Run `python -m` with `settings` as environment variables."""
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {name.upper(): str(value) for name, value in settings.items()},
        start_new_session=True,
        **options,
    )
    try:
        yield process
    finally:
        kill_process_group(process)


@dataclass
class ApiProcess:
    process: subprocess.Popen
    http: httpx.Client


@contextmanager
def run_api_process(settings):
    """Run one gunicorn worker with the production configuration and the development stand-ins."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        descriptor = listener.fileno()
        arguments = ["gunicorn", f"--bind=fd://{descriptor}", "--workers=1", "dev.app:create_app()"]
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        with (
            run_module(arguments, settings, pass_fds=[descriptor]) as process,
            httpx.Client(base_url=base_url, timeout=60) as http,
        ):
            http.get("/health").raise_for_status()
            yield ApiProcess(process, http)
