"""Starts the production processes of the server, for the benchmarks and the fault tests."""

import os
import signal
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

from dev.loopback import wait_until

SCRIPT_DIRECTORY = Path(sys.executable).parent
API_COMMAND = (str(SCRIPT_DIRECTORY / "crewline"), "serve")
CELERY_COMMAND = (str(SCRIPT_DIRECTORY / "celery"), "--quiet", "--app=crewline.worker")
WORKER_COMMAND = (*CELERY_COMMAND, "worker", "--pool=threads", "--concurrency=8")
BEAT_COMMAND = (*CELERY_COMMAND, "beat", "--scheduler=celery.beat:Scheduler")


@contextmanager
def run_process(
    command: Sequence[str], environment: Mapping[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    with log_path.open("ab") as log_file:
        process = subprocess.Popen(
            command,
            env={**os.environ, **environment},
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        if process.poll() is None:
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


def wait_until_healthy(server_url: str) -> None:
    def is_healthy() -> bool:
        with suppress(httpx.TransportError):
            return client.get("/health").is_success
        return False

    with httpx.Client(base_url=server_url, trust_env=False) as client:
        wait_until(is_healthy, timeout_seconds=120)
