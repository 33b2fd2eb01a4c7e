"""The production server as a child process, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

import httpx2

from dev.settings import LOOPBACK_HOST, SERVER_DIRECTORY

TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    process: subprocess.Popen[bytes]
    client: httpx2.Client
    log_path: Path

    def is_ready(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"The server exited:\n{self.log_path.read_text()}")
        try:
            return self.client.get("/health").is_success
        except httpx2.ConnectError:
            return False


def wait_until(is_satisfied: Callable[[], object]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was not met: timeout_seconds={TIMEOUT_SECONDS}")
        time.sleep(POLL_INTERVAL_SECONDS)


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as server_socket:
        return int(server_socket.getsockname()[1])


@contextmanager
def run_server_process(
    environment: Mapping[str, str], log_path: Path, port: int | None = None
) -> Iterator[ServerProcess]:
    """Yield the server once it is ready, and kill it afterwards."""
    port = port or find_free_port()
    command = [sys.executable, "-m", "uvicorn", "--factory", "asterism.main:create_app"]
    with (
        log_path.open("wb") as log_file,
        httpx2.Client(
            base_url=f"http://{LOOPBACK_HOST}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        ) as client,
        subprocess.Popen(
            [*command, "--host", LOOPBACK_HOST, "--port", str(port)],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            server = ServerProcess(process, client, log_path)
            wait_until(server.is_ready)
            yield server
        finally:
            process.kill()
