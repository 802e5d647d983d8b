"""Runs a server as a child process on loopback, for tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager

import httpx2
from sqlalchemy import URL

from app.config import SERVER_DIRECTORY

POLL_INTERVAL_SECONDS = 0.05


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until(predicate: Callable[[], object], timeout_seconds: float = 90) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate was still false after {timeout_seconds} s")
        time.sleep(POLL_INTERVAL_SECONDS)


@contextmanager
def run_module(
    arguments: list[str], database_url: URL, **variables: str
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments` until the context exits."""
    environment = {
        **os.environ,
        "DATABASE_URL": database_url.render_as_string(hide_password=False),
        "DATABASE_NAME": database_url.database or "",
        **variables,
    }
    with subprocess.Popen(  # noqa: S603
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=subprocess.DEVNULL,
    ) as process:
        try:
            yield process
        finally:
            process.terminate()


def is_healthy(process: subprocess.Popen[bytes], port: int) -> bool:
    if process.poll() is not None:
        raise RuntimeError(f"the server exited with status {process.returncode}")
    try:
        return httpx2.get(f"http://127.0.0.1:{port}/health", trust_env=False).is_success
    except httpx2.TransportError:
        return False


@contextmanager
def run_server(
    arguments: list[str], database_url: URL, port: int, **variables: str
) -> Iterator[subprocess.Popen[bytes]]:
    with run_module(
        arguments, database_url, SERVER_HOST="127.0.0.1", SERVER_PORT=str(port), **variables
    ) as process:
        wait_until(lambda: is_healthy(process, port))
        yield process
