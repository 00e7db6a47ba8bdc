"""The database engine and the transaction that wraps every request and job."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache

from sqlalchemy import URL, Engine, create_engine, make_url
from sqlalchemy.orm import Session

from crewline.settings import get_settings

AFTER_COMMIT_KEY = "after_commit_callbacks"
# JIT compilation takes longer than any query here takes to execute. The default page cost assumes
# a spinning disk, and makes the planner read all conversations of a large workspace for one Inbox.
CONNECTION_OPTIONS = "-c timezone=UTC -c jit=off -c random_page_cost=1.1"


def parse_database_url(database_url: str) -> URL:
    """Select the psycopg 3 driver, so that a plain `postgresql://` URL works."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


@cache
def get_engine() -> Engine:
    return create_engine(
        parse_database_url(get_settings().database_url),
        pool_size=10,
        max_overflow=10,
        pool_pre_ping=True,
        # Prepared statements belong to a connection, so reuse the most recent one.
        pool_use_lifo=True,
        # Statement parameters hold message text, which must not reach the logs.
        hide_parameters=True,
        connect_args={"connect_timeout": 5, "options": CONNECTION_OPTIONS},
    )


@contextmanager
def begin_transaction() -> Iterator[Session]:
    """Commit on exit, then run the after-commit callbacks. A rollback discards them.

    Open the transaction inside the route function. A connection held across FastAPI
    dependencies waits for a second worker thread and exhausts the pool under load.
    """
    callbacks: list[Callable[[], object]] = []
    session = Session(get_engine(), expire_on_commit=False, info={AFTER_COMMIT_KEY: callbacks})
    with session, session.begin():
        yield session
    for callback in callbacks:
        callback()


def run_after_commit(session: Session, callback: Callable[[], object]) -> None:
    session.info[AFTER_COMMIT_KEY].append(callback)
