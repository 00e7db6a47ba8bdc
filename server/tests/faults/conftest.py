from contextlib import ExitStack
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import pytest

from crewline.core.database import get_engine
from crewline.core.migrations import upgrade_database
from crewline.realtime.publisher import get_emitter
from crewline.settings import get_settings
from tests.faults.cluster import Cluster
from tests.support.team_fixtures import Team


def reset_connections():
    get_engine().dispose()
    get_engine.cache_clear()
    get_emitter.cache_clear()


@pytest.fixture
def cluster(smtp_server, monkeypatch):
    """Runs PostgreSQL, Redis and one API process. The test process also connects to these."""
    with ExitStack() as stack:
        directory = Path(stack.enter_context(TemporaryDirectory()))
        cluster = Cluster(directory, stack, smtp_server.port)
        cluster.create_postgres()
        cluster.start_redis()
        stack.callback(reset_connections)
        patch = stack.enter_context(monkeypatch.context())
        patch.setattr(get_settings(), "database_url", cluster.database_url)
        patch.setattr(get_settings(), "redis_url", cluster.redis_url)
        reset_connections()
        upgrade_database()
        cluster.api = cluster.start_api()
        yield cluster


@pytest.fixture
def team(cluster, connect_socket):
    with httpx.Client(base_url=cluster.api_url, timeout=60, trust_env=False) as api:
        yield Team(api, partial(connect_socket, url=cluster.api_url))
