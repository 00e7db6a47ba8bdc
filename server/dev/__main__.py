"""The server's development entry: `python -m dev <command>`, run by the npm scripts."""

import shutil
from typing import Annotated

import psycopg
import typer
import uvicorn
from alembic import command
from alembic.config import Config
from redis import RedisError
from sqlalchemy import make_url

from crewline.cli import cli as operator_cli
from crewline.core.celery_app import celery_app
from crewline.core.migrations import ALEMBIC_CONFIG_PATH, upgrade_database
from crewline.core.redis import get_redis
from crewline.models.registry import load_metadata
from crewline.settings import get_settings
from dev import databases, environment
from dev.seed.demo import seed_empty_database
from dev.seed.workspace import read_demo_accounts
from dev.stand_ins.server import serve_stand_ins

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(operator_cli, name="crewline", help="Operator commands with development settings.")


@cli.callback()
def apply_settings() -> None:
    environment.apply_development_environment()
    load_metadata()


def check_services() -> None:
    try:
        databases.connect_to_cluster(environment.DATABASE_URL).close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        address = make_url(environment.DATABASE_URL)
        raise SystemExit(f"Cannot use PostgreSQL at {address} (DATABASE_URL): {reason}") from None
    try:
        get_redis().ping()
    except RedisError as error:
        address = make_url(environment.REDIS_URL)
        raise SystemExit(f"Cannot use Redis at {address} (REDIS_URL): {error}") from None


@cli.command("prepare")
def prepare_database(
    reset: Annotated[bool, typer.Option(help="Delete all data first.")] = False,
    seed: Annotated[bool, typer.Option(help="Add the demo workspace if there is no user.")] = True,
) -> None:
    """Create, migrate and seed the database, then print the address and the demo logins."""
    check_services()
    if reset:
        delete_data()
    databases.create_database_if_missing(environment.DATABASE_URL)
    upgrade_database()
    print(f"API: {get_settings().public_url}")
    if seed:
        seed_empty_database()
        for account in read_demo_accounts():
            print(f"{account.role:<9} {account.read_language}  {account.email}  {account.password}")


@cli.command("drop")
def delete_data() -> None:
    """Delete the database, its Redis keys and its files."""
    settings = get_settings()
    databases.drop_database(settings.database_url)
    databases.delete_redis_keys(settings.redis_url, settings.redis_key_prefix)
    shutil.rmtree(settings.storage_directory, ignore_errors=True)


@cli.command("revision")
def generate_migration(message: str) -> None:
    """Write a migration for the difference between the models and the migrated database."""
    upgrade_database()
    command.revision(Config(ALEMBIC_CONFIG_PATH), message, autogenerate=True)


@cli.command("api")
def serve_api(reload: bool = False) -> None:
    uvicorn.run(
        "dev.api:create_development_app",
        factory=True,
        host=environment.API_HOST,
        port=environment.API_PORT,
        reload=reload,
        reload_dirs=["crewline"] if reload else None,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


@cli.command("worker")
def run_worker() -> None:
    celery_app.loader.import_module("crewline.worker")
    celery_app.start(["--quiet", "worker", "--pool=threads", "--concurrency=8"])


@cli.command("beat")
def run_beat() -> None:
    celery_app.loader.import_module("crewline.worker")
    celery_app.start(["--quiet", "beat", "--scheduler=celery.beat:Scheduler"])


@cli.command("stand-ins")
def run_stand_ins() -> None:
    serve_stand_ins(environment.STAND_IN_HTTP_PORT, environment.STAND_IN_SMTP_PORT)


cli()
