"""The `crewline` command for operators."""

import json
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from crewline.accounts.commands import commands as account_commands
from crewline.core.logging import configure_logging
from crewline.core.migrations import upgrade_database
from crewline.main import build_openapi_document
from crewline.models.registry import load_metadata
from crewline.notifications.commands import commands as notification_commands

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.add_typer(account_commands)
cli.add_typer(notification_commands)


@cli.callback()
def prepare_command() -> None:
    """Run and administer a Crewline server."""
    load_metadata()


@cli.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(envvar="API_HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="API_PORT")] = 8000,
    workers: Annotated[int, typer.Option(envvar="API_WORKERS", min=1)] = 1,
) -> None:
    """Serve the HTTP API and the sockets."""
    configure_logging()
    uvicorn.run(
        "crewline.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=None,
        access_log=False,
        # Compression costs memory per socket and time per recipient, and events are small.
        ws_per_message_deflate=False,
        timeout_graceful_shutdown=10,
    )


@cli.command("migrate")
def migrate_database() -> None:
    """Bring the database to this release's schema."""
    upgrade_database()


@cli.command("export-openapi")
def export_openapi(output_path: Annotated[Path, typer.Argument()] = Path("openapi.json")) -> None:
    """Write the OpenAPI file, from which the app's types are generated."""
    output_path.write_text(json.dumps(build_openapi_document(), indent=2) + "\n", encoding="utf-8")
