"""Operator commands. Each prompts for the options that are missing."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from pydantic import ValidationError

from crewline.accounts import reset_service, service
from crewline.accounts.queries import find_active_user
from crewline.accounts.schemas import AccountCreate, NewPasswordForm
from crewline.core.database import begin_transaction
from crewline.core.errors import ApiError, NotFoundError
from crewline.core.passwords import hash_password

commands = typer.Typer()

EmailOption = Annotated[str, typer.Option(prompt="E-mail")]
PasswordOption = Annotated[
    str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)
]


@contextmanager
def report_refusals() -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        for detail in error.errors():
            typer.echo(f"Invalid {detail['loc'][0]}: {detail['msg']}", err=True)
        raise typer.Exit(1) from error
    except ApiError as error:
        typer.echo(error.message, err=True)
        raise typer.Exit(1) from error


@commands.command("create-account")
def create_account(
    email: EmailOption,
    name: Annotated[str, typer.Option(prompt=True)],
    password: PasswordOption,
    language: Annotated[str, typer.Option(prompt="Reading language (ISO 639-1)")] = "en",
) -> None:
    """Create an account that can sign in and create a workspace."""
    with report_refusals():
        account = AccountCreate(
            email=email, display_name=name, language=language, password=password
        )
        password_hash = hash_password(account.password)
        with begin_transaction() as session:
            service.create_account(
                session,
                email=account.email,
                password_hash=password_hash,
                display_name=account.display_name,
                language=account.language,
            )
    typer.echo(f"Created {account.email}. Sign in with the app to create the workspace.")


@commands.command("reset-password")
def reset_password(email: EmailOption, password: PasswordOption) -> None:
    """Set an account's password and end its sessions."""
    with report_refusals():
        password_hash = hash_password(NewPasswordForm(password=password).password)
        with begin_transaction() as session:
            user = find_active_user(session, email.strip().lower())
            if user is None:
                raise NotFoundError(f"Active account {email}")
            reset_service.reset_password(session, user, password_hash)
    typer.echo(f"Changed the password of {user.email} and ended its sessions.")
