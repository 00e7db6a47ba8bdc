"""The real server on a loopback port, with a database that the run creates and drops."""

import os
from contextlib import contextmanager

import httpx
import pytest
from sqlalchemy import event

from crewline.core.database import get_engine
from crewline.core.migrations import upgrade_database
from crewline.main import create_app
from crewline.models.registry import load_metadata
from crewline.settings import Settings, get_settings
from dev import environment
from dev.databases import delete_redis_keys, generate_database_url, use_temporary_database
from dev.loopback import find_free_port, serve_in_thread
from dev.stand_ins.smtp import FakeSmtpServer
from tests.support.job_fixtures import wait_for_job_sender


def pytest_configure():
    """Set the environment before collection, since importing a job module reads the settings."""
    for field_name in Settings.model_fields:
        os.environ.pop(field_name.upper(), None)
    database_url = generate_database_url(environment.DATABASE_URL, "crewline_test")
    os.environ.update(environment.build_core_environment(database_url, environment.API_PORT))
    os.environ.update(PASSWORD_HASH_ROUNDS="4", LOG_LEVEL="WARNING")


@pytest.fixture(scope="session")
def server_url():
    with use_temporary_database(get_settings().database_url, environment.REDIS_URL):
        upgrade_database()
        with serve_in_thread(create_app()) as url:
            get_settings().public_url = url
            yield url
        get_engine().dispose()


@pytest.fixture(autouse=True)
def reset_server_state(server_url, override_settings, tmp_path):
    override_settings(storage_directory=tmp_path / "storage")
    yield
    wait_for_job_sender()
    with get_engine().begin() as connection:
        for table in reversed(load_metadata().sorted_tables):
            connection.execute(table.delete())
    delete_redis_keys(get_settings().redis_url, get_settings().redis_key_prefix)


@pytest.fixture
def override_settings(server_url, monkeypatch):
    def override(**values):
        for name, value in values.items():
            monkeypatch.setattr(get_settings(), name, value)

    return override


@pytest.fixture(scope="session")
def api(server_url):
    """An HTTP client without a token."""
    with httpx.Client(base_url=server_url, timeout=60, trust_env=False) as client:
        yield client


@pytest.fixture
def record_queries():
    """`with record_queries() as statements:` collects the SQL that the server executes."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *arguments):
            statements.append(statement)

        event.listen(get_engine(), "before_cursor_execute", append_statement)
        yield statements
        event.remove(get_engine(), "before_cursor_execute", append_statement)

    return record


@pytest.fixture
def smtp_server(override_settings):
    with FakeSmtpServer(find_free_port()) as server:
        override_settings(
            smtp_host="127.0.0.1",
            smtp_port=server.port,
            smtp_security="none",
            smtp_sender="Crewline <crewline@example.com>",
        )
        yield server
