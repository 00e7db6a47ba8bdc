"""The password reset page, and the static files of all pages."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from fastapi.responses import HTMLResponse
from fastapi.staticfiles import StaticFiles
from pydantic import ValidationError

from crewline.accounts.links import UnusableLinkError, find_link, require_usable_link
from crewline.accounts.pages import (
    BrowserLanguage,
    get_field_errors,
    render_completion_page,
    render_page,
    render_refusal_page,
)
from crewline.accounts.reset_service import complete_password_reset
from crewline.accounts.schemas import NewPasswordForm
from crewline.accounts.texts import ACCOUNT_TEXTS
from crewline.core.database import begin_transaction
from crewline.core.passwords import hash_password
from crewline.models.account import User
from crewline.models.link import PasswordReset

router = APIRouter(include_in_schema=False)
static_files = StaticFiles(directory=Path(__file__).parent / "static")


def read_reset(token: str, browser_language: str) -> tuple[PasswordReset | None, str, str]:
    """Return the reset with the e-mail address and language of its account."""
    with begin_transaction() as session:
        reset = find_link(session, PasswordReset, token)
        if reset is None:
            return None, "", browser_language
        user = session.get_one(User, reset.user_id)
        return reset, user.email or "", user.read_language


def render_reset_form(email: str, language: str, errors: dict[str, str]) -> HTMLResponse:
    status = HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK
    return render_page(
        "accounts/templates/reset.html", language, status, email=email, errors=errors
    )


@router.get("/static/{file_name}")
async def get_static_file(file_name: str, request: Request) -> Response:
    return await static_files.get_response(file_name, request.scope)


@router.get("/reset/{token}")
def show_reset_page(token: str, browser_language: BrowserLanguage) -> HTMLResponse:
    reset, email, language = read_reset(token, browser_language)
    try:
        require_usable_link(reset)
    except UnusableLinkError as error:
        return render_refusal_page(error, ACCOUNT_TEXTS, language)
    return render_reset_form(email, language, errors={})


@router.post("/reset/{token}")
def submit_reset_page(
    token: str, browser_language: BrowserLanguage, password: Annotated[str, Form()] = ""
) -> HTMLResponse:
    reset, email, language = read_reset(token, browser_language)
    try:
        require_usable_link(reset)
        password_hash = hash_password(NewPasswordForm(password=password).password)
        with begin_transaction() as session:
            complete_password_reset(session, token, password_hash)
    except ValidationError as error:
        return render_reset_form(email, language, get_field_errors(error))
    except UnusableLinkError as error:
        return render_refusal_page(error, ACCOUNT_TEXTS, language)
    return render_completion_page(ACCOUNT_TEXTS.get_text(language, "reset.done"), email, language)
