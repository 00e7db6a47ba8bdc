"""A whole deployment on loopback, with its own PostgreSQL and Redis, that a test can break."""

import os
import shutil
import signal
import subprocess
from contextlib import suppress
from pathlib import Path

from redis import Redis, RedisError

from dev import environment, processes
from dev.loopback import find_free_port, wait_until

# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def find_postgres_program(name):
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return shutil.which(name) or debian_paths[-1]


def kill_process(process):
    os.killpg(process.pid, signal.SIGKILL)
    process.wait()


class Cluster:
    def __init__(self, directory, exit_stack, smtp_port):
        self.directory = directory
        self.exit_stack = exit_stack
        self.postgres_port = find_free_port()
        self.redis_port = find_free_port()
        self.api_port = find_free_port()
        self.api_url = f"http://127.0.0.1:{self.api_port}"
        self.database_url = f"postgresql://crewline@127.0.0.1:{self.postgres_port}/postgres"
        self.redis_url = f"redis://127.0.0.1:{self.redis_port}/0"
        self.environment = {
            **environment.build_core_environment(self.database_url, self.api_port),
            "REDIS_URL": self.redis_url,
            "REDIS_KEY_PREFIX": os.environ["REDIS_KEY_PREFIX"],
            "STORAGE_DIRECTORY": str(directory / "storage"),
            "REQUESTS_PER_MINUTE": "1000000",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(smtp_port),
            "SMTP_SECURITY": "none",
            "SMTP_SENDER": "crewline@example.com",
        }

    def run_postgres_program(self, name, *arguments):
        command = [find_postgres_program(name), "--pgdata", "data", *arguments]
        subprocess.run(
            command, cwd=self.directory, user=POSTGRES_USER, check=True, stdout=subprocess.DEVNULL
        )

    def create_postgres(self):
        if POSTGRES_USER:
            shutil.chown(self.directory, POSTGRES_USER)
        self.run_postgres_program(
            "initdb", "--username=crewline", "--auth=trust", "--encoding=UTF8", "--no-sync"
        )
        self.start_postgres()
        self.exit_stack.callback(self.crash_postgres)

    def start_postgres(self):
        options = f"-h 127.0.0.1 -p {self.postgres_port} -k ''"
        self.run_postgres_program("pg_ctl", "start", "--log=postgres.log", "--options", options)

    def crash_postgres(self):
        self.run_postgres_program("pg_ctl", "stop", "--mode=immediate")

    def start_process(self, command, **overrides):
        log_path = self.directory / "server.log"
        process = processes.run_process(command, self.environment | overrides, log_path)
        return self.exit_stack.enter_context(process)

    def start_redis(self):
        def is_ready():
            with suppress(RedisError), Redis.from_url(self.redis_url) as redis:
                return redis.ping()

        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self.redis_port)]
        self.redis = self.start_process([*command, "--save", ""])
        wait_until(is_ready)

    def start_api(self, port=None):
        port = port or self.api_port
        process = self.start_process(processes.API_COMMAND, API_PORT=str(port))
        processes.wait_until_healthy(f"http://127.0.0.1:{port}")
        return process

    def start_worker(self):
        return self.start_process(processes.WORKER_COMMAND)

    def start_beat(self):
        return self.start_process(processes.BEAT_COMMAND)
