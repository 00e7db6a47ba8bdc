"""The page on which an invitee accepts an invitation."""

from functools import partial
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form
from fastapi.responses import HTMLResponse
from pydantic import ValidationError

from crewline.accounts.links import UnusableLinkError, find_link, require_usable_link
from crewline.accounts.pages import (
    BrowserLanguage,
    get_field_errors,
    render_completion_page,
    render_page,
    render_refusal_page,
)
from crewline.core.database import begin_transaction
from crewline.core.i18n import CATALOGUE_LANGUAGES
from crewline.core.passwords import hash_password
from crewline.models.account import User
from crewline.models.link import Invitation
from crewline.models.workspace import Workspace
from crewline.workspaces.acceptance_service import accept_invitation, find_returning_user
from crewline.workspaces.languages import LANGUAGE_NAMES
from crewline.workspaces.schemas import AcceptanceForm
from crewline.workspaces.texts import WORKSPACE_TEXTS

router = APIRouter(include_in_schema=False)


def read_invitation(token: str) -> Invitation | None:
    with begin_transaction() as session:
        return find_link(session, Invitation, token)


def select_language(invitation: Invitation | None, chosen_language: str, fallback: str) -> str:
    if chosen_language in LANGUAGE_NAMES:
        return chosen_language
    return invitation.language if invitation else fallback


def render_join_form(
    invitation: Invitation, language: str, display_name: str | None, errors: dict[str, str]
) -> HTMLResponse:
    with begin_transaction() as session:
        returning_user = find_returning_user(session, invitation)
        inviter = session.get_one(User, invitation.inviter_id)
        workspace = session.get_one(Workspace, invitation.workspace_id)
    if display_name is None:
        display_name = returning_user.display_name if returning_user else ""
    return render_page(
        "workspaces/templates/join.html",
        language,
        HTTPStatus.UNPROCESSABLE_ENTITY if errors else HTTPStatus.OK,
        get_text=partial(
            WORKSPACE_TEXTS.get_text,
            language,
            inviter=inviter.display_name,
            workspace=workspace.name,
        ),
        invitation=invitation,
        display_name=display_name,
        selected_language=language,
        language_names=LANGUAGE_NAMES,
        page_languages=CATALOGUE_LANGUAGES,
        errors=errors,
    )


@router.get("/join/{token}")
def show_join_page(
    token: str, browser_language: BrowserLanguage, language: str = ""
) -> HTMLResponse:
    invitation = read_invitation(token)
    page_language = select_language(invitation, language, browser_language)
    try:
        return render_join_form(require_usable_link(invitation), page_language, None, errors={})
    except UnusableLinkError as error:
        return render_refusal_page(error, WORKSPACE_TEXTS, page_language)


def process_join_form(
    invitation: Invitation, fields: dict[str, str], language: str
) -> HTMLResponse:
    try:
        form = AcceptanceForm.model_validate(fields)
    except ValidationError as error:
        return render_join_form(
            invitation, language, fields["displayName"], get_field_errors(error)
        )
    password_hash = hash_password(form.password)
    with begin_transaction() as session:
        workspace = accept_invitation(session, invitation.id, form, password_hash)
    title = WORKSPACE_TEXTS.get_text(language, "join.done", workspace=workspace.name)
    return render_completion_page(title, invitation.email, language)


@router.post("/join/{token}")
def submit_join_page(
    token: str,
    browser_language: BrowserLanguage,
    display_name: Annotated[str, Form(alias="displayName")] = "",
    password: Annotated[str, Form()] = "",
    language: Annotated[str, Form()] = "",
) -> HTMLResponse:
    invitation = read_invitation(token)
    page_language = select_language(invitation, language, browser_language)
    fields = {"displayName": display_name, "password": password, "language": language}
    try:
        return process_join_form(require_usable_link(invitation), fields, page_language)
    except UnusableLinkError as error:
        return render_refusal_page(error, WORKSPACE_TEXTS, page_language)
