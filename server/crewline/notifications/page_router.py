from functools import partial
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from crewline.accounts.pages import BrowserLanguage, render_page
from crewline.core.database import begin_transaction
from crewline.notifications.links import APP_URL_PREFIX
from crewline.notifications.queries import find_app_url
from crewline.notifications.texts import NOTIFICATION_TEXTS

router = APIRouter(include_in_schema=False)


@router.get("/open/{delivery_id}")
def show_open_page(delivery_id: UUID, language: BrowserLanguage) -> HTMLResponse:
    """Needs no sign-in, so the page holds a link made of ids and no text of the notification."""
    with begin_transaction() as session:
        app_url = find_app_url(session, delivery_id)
    return render_page(
        "notifications/templates/open.html",
        language,
        get_text=partial(NOTIFICATION_TEXTS.get_text, language),
        app_url=app_url or APP_URL_PREFIX,
    )
