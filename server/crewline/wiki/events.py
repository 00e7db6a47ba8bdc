from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.wiki import IS_ATTACHED_LINK, list_page_viewers
from crewline.models.task import Task
from crewline.models.wiki import WikiPage, WikiTaskLink
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_event, publish_personalized_event
from crewline.realtime.rooms import get_user_room
from crewline.tasks.events import publish_task
from crewline.wiki.page_queries import SUMMARIES_STATEMENT, build_page_summary, localize_page_titles
from crewline.wiki.page_schemas import WikiPageRemoved, WikiPageSummary

# The payload is the list row: a body can be large, and only an open page needs it.
PAGE_UPDATED = define_server_event("wiki_page.updated", WikiPageSummary)
PAGE_REMOVED = define_server_event("wiki_page.removed", WikiPageRemoved)


def list_attached_task_ids(session: Session, page_id: UUID) -> set[UUID]:
    statement = (
        select(Task.id)
        .join(WikiTaskLink, WikiTaskLink.task_id == Task.id)
        .where(WikiTaskLink.page_id == page_id, IS_ATTACHED_LINK, Task.deleted_at.is_(None))
    )
    return set(session.scalars(statement))


def publish_page_summary(session: Session, page_id: UUID) -> list[Actor]:
    """Return the recipients. A deleted page has none."""
    rows = session.execute(SUMMARIES_STATEMENT.where(WikiPage.id == page_id)).all()
    viewers = list_page_viewers(session, page_id)
    languages = {viewer.read_language for viewer in viewers}
    texts = localize_page_titles(session, rows, languages)
    deliveries = (
        (build_page_summary(row, viewer, texts), [get_user_room(viewer.user_id)])
        for row in rows
        for viewer in viewers
    )
    publish_personalized_event(session, PAGE_UPDATED, deliveries)
    return viewers


def publish_page(session: Session, page_id: UUID) -> None:
    """Publish the page, and the tasks that show its title and headings in their links."""
    publish_page_summary(session, page_id)
    for task_id in list_attached_task_ids(session, page_id):
        publish_task(session, task_id)


def publish_page_removal(session: Session, page_id: UUID, recipients: Collection[Actor]) -> None:
    rooms = [get_user_room(recipient.user_id) for recipient in recipients]
    publish_event(session, PAGE_REMOVED, WikiPageRemoved(id=page_id), rooms)


def publish_task_access_change(session: Session, task: Task) -> None:
    """Publish the linked pages, whose sharing, masking and related tasks follow `task`.

    A client who lost `task` receives only `task.removed`, on which the app refetches the wiki.
    """
    statement = select(WikiTaskLink.page_id).where(WikiTaskLink.task_id == task.id).distinct()
    for page_id in session.scalars(statement).all():
        publish_page_summary(session, page_id)
