"""Renders the web pages that invitation and reset links open."""

from functools import partial
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import Depends, Header
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from crewline.accounts.links import UnusableLinkError
from crewline.accounts.schemas import (
    MAX_DISPLAY_NAME_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
)
from crewline.accounts.texts import ACCOUNT_TEXTS
from crewline.core.i18n import (
    CATALOGUE_LANGUAGES,
    FALLBACK_LANGUAGE,
    Catalogue,
    get_catalogue_language,
)
from crewline.core.templates import render_template
from crewline.settings import get_settings

# The URL of a page holds its link token, which must reach no cache and no other site.
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
    "X-Robots-Tag": "noindex",
}
REFUSAL_STATUSES = {"unknown": HTTPStatus.NOT_FOUND, "account_exists": HTTPStatus.CONFLICT}
FIELD_LIMITS = {
    "max_name_length": MAX_DISPLAY_NAME_LENGTH,
    "min_password_length": MIN_PASSWORD_LENGTH,
    "max_password_length": MAX_PASSWORD_LENGTH,
}


async def read_browser_language(accept_language: Annotated[str, Header()] = "") -> str:
    languages = (entry.strip()[:2].lower() for entry in accept_language.split(","))
    return next((code for code in languages if code in CATALOGUE_LANGUAGES), FALLBACK_LANGUAGE)


BrowserLanguage = Annotated[str, Depends(read_browser_language)]


def get_field_errors(error: ValidationError) -> dict[str, str]:
    """Map each invalid form field to the catalogue key of its message."""
    return {
        str(detail["loc"][0]): (
            "error.password_too_short"
            if detail["type"] == "password_too_short"
            else f"error.{detail['loc'][0]}"
        )
        for detail in error.errors()
    }


def build_sign_in_url(email: str | None = None) -> str:
    parameters = {"serverUrl": get_settings().public_url} | ({"email": email} if email else {})
    return f"crewline://sign-in?{urlencode(parameters)}"


def render_page(
    template_path: str, language: str, status: HTTPStatus = HTTPStatus.OK, /, **context: object
) -> HTMLResponse:
    html = render_template(
        template_path,
        page_language=get_catalogue_language(language),
        get_account_text=partial(ACCOUNT_TEXTS.get_text, language, **FIELD_LIMITS),
        **FIELD_LIMITS,
        **context,
    )
    return HTMLResponse(html, status, PAGE_HEADERS)


def render_refusal_page(
    error: UnusableLinkError, catalogue: Catalogue, language: str
) -> HTMLResponse:
    return render_page(
        "accounts/templates/refusal.html",
        language,
        REFUSAL_STATUSES.get(error.reason, HTTPStatus.GONE),
        title=catalogue.get_text(language, f"refusal.{error.reason}.title"),
        message=catalogue.get_text(language, f"refusal.{error.reason}.message"),
        app_url=build_sign_in_url(),
    )


def render_completion_page(title: str, email: str, language: str) -> HTMLResponse:
    return render_page(
        "accounts/templates/completion.html",
        language,
        title=title,
        email=email,
        server_url=get_settings().public_url,
        app_url=build_sign_in_url(email),
    )
