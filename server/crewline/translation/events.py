"""Tells readers about a translation, through the event of the row that it belongs to."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.messages.events import publish_messages_updated
from crewline.models.translation import SourceKind
from crewline.tasks.events import publish_task
from crewline.wiki.events import publish_page


def publish_rows(
    session: Session, kind: SourceKind, row_ids: Collection[UUID], language: str | None = None
) -> None:
    """With `language`, a message event goes only to the readers of that language."""
    if kind is SourceKind.MESSAGE:
        publish_messages_updated(session, row_ids, language)
        return
    publish_row = publish_task if kind is SourceKind.TASK else publish_page
    for row_id in row_ids:
        publish_row(session, row_id)
