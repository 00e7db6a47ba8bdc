"""Creates and drops the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from redis import Redis
from sqlalchemy import make_url


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    cluster_url = make_url(database_url).set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        cluster_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise SystemExit("DATABASE_URL names no database")
    return database_name


def create_database_if_missing(database_url: str) -> None:
    database_name = get_database_name(database_url)
    with connect_to_cluster(database_url) as connection:
        rows = connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [database_name])
        if rows.fetchone() is None:
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(database_name)))


def drop_database(database_url: str) -> None:
    statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
    with connect_to_cluster(database_url) as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name(database_url))))


def delete_redis_keys(redis_url: str, key_prefix: str) -> None:
    with Redis.from_url(redis_url) as redis:
        for key in redis.scan_iter(f"{key_prefix}:*", count=1000):
            redis.delete(key)


def generate_database_url(cluster_url: str, name_prefix: str) -> str:
    database_name = f"{name_prefix}_{uuid4().hex[:8]}"
    return make_url(cluster_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def use_temporary_database(database_url: str, redis_url: str) -> Iterator[None]:
    """Create the database; on exit drop it, with the Redis keys that its name prefixes."""
    create_database_if_missing(database_url)
    try:
        yield
    finally:
        drop_database(database_url)
        delete_redis_keys(redis_url, get_database_name(database_url))
