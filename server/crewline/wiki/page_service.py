"""Creates, saves, restores and deletes pages."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.wiki import (
    IS_ATTACHED_LINK,
    can_edit_pages,
    list_page_viewers,
    load_page,
)
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, InvalidFieldError
from crewline.core.search_tokens import build_search_tokens
from crewline.models.task import Task
from crewline.models.wiki import WikiLinkSource, WikiPage, WikiRevision, WikiTaskLink
from crewline.tasks.events import publish_task
from crewline.translation.service import record_text_change
from crewline.wiki.events import list_attached_task_ids, publish_page, publish_page_removal
from crewline.wiki.markdown import ParsedBody, parse_body
from crewline.wiki.page_queries import load_revision
from crewline.wiki.page_schemas import WikiPageCreate, WikiPageUpdate


def replace_text_links(session: Session, page: WikiPage, task_ids: list[UUID]) -> None:
    session.execute(delete(WikiTaskLink).where(WikiTaskLink.page_id == page.id, ~IS_ATTACHED_LINK))
    if not task_ids:
        return
    # Deleted tasks are included, so that their links return when a deletion is undone.
    statement = select(Task.id).where(Task.workspace_id == page.workspace_id, Task.id.in_(task_ids))
    session.add_all(
        WikiTaskLink(task_id=task_id, page_id=page.id, source=WikiLinkSource.PAGE_TEXT)
        for task_id in session.scalars(statement).all()
    )


def update_section_links(session: Session, page: WikiPage, parsed_body: ParsedBody) -> None:
    heading_texts: dict[str | None, str] = {
        heading.slug: heading.text for heading in parsed_body.headings
    }
    statement = select(WikiTaskLink).where(WikiTaskLink.page_id == page.id, IS_ATTACHED_LINK)
    for link in session.scalars(statement):
        link.heading_text = heading_texts.get(link.heading_slug)


def save_revision(
    session: Session,
    actor: Actor,
    page: WikiPage,
    title: str,
    body: str,
    restored_revision_number: int | None = None,
) -> None:
    parsed_body = parse_body(body)
    if parsed_body.has_unmaskable_task_link:
        message = "body has a task link that is not written as [label](crewline://tasks/<id>)"
        raise InvalidFieldError("body", "wiki_task_link_invalid", message)

    page.title = title
    page.body = body
    page.headings = [heading.model_dump() for heading in parsed_body.headings]
    page.plain_text = parsed_body.plain_text
    page.search_tokens = build_search_tokens(title, parsed_body.plain_text)
    page.revision_number += 1
    page.updated_by = actor.user_id
    page.updated_at = get_current_time()
    session.add(page)
    session.flush()

    session.add(
        WikiRevision(
            page_id=page.id,
            revision_number=page.revision_number,
            title=title,
            body=body,
            author_id=actor.user_id,
            restored_revision_number=restored_revision_number,
            created_at=page.updated_at,
        )
    )
    replace_text_links(session, page, parsed_body.task_ids)
    update_section_links(session, page, parsed_body)
    record_text_change(session, page)
    publish_page(session, page.id)


def lock_editable_page(session: Session, actor: Actor, page_id: UUID) -> WikiPage:
    page = load_page(session, actor, page_id, lock=True)
    require_permission(can_edit_pages(actor))
    return page


def require_current_revision(page: WikiPage, revision_number: int) -> None:
    if revision_number != page.revision_number:
        message = f"revisionNumber is {revision_number}, but the page is at {page.revision_number}"
        raise ConflictError("stale_revision", message)


def create_page(session: Session, actor: Actor, fields: WikiPageCreate) -> WikiPage:
    require_permission(can_edit_pages(actor))
    page = WikiPage(
        workspace_id=actor.workspace_id, original_language=actor.read_language, revision_number=0
    )
    save_revision(session, actor, page, fields.title, fields.body)
    return page


def update_page(session: Session, actor: Actor, page_id: UUID, changes: WikiPageUpdate) -> None:
    page = lock_editable_page(session, actor, page_id)
    require_current_revision(page, changes.revision_number)
    body = page.body if changes.body is None else changes.body
    save_revision(session, actor, page, changes.title or page.title, body)


def restore_revision(
    session: Session, actor: Actor, page_id: UUID, restored_number: int, current_number: int
) -> None:
    page = lock_editable_page(session, actor, page_id)
    revision = load_revision(session, page_id, restored_number)
    require_current_revision(page, current_number)
    save_revision(session, actor, page, revision.title, revision.body, restored_number)


def delete_page(session: Session, actor: Actor, page_id: UUID) -> None:
    page = lock_editable_page(session, actor, page_id)
    publish_page_removal(session, page_id, list_page_viewers(session, page_id))
    task_ids = list_attached_task_ids(session, page_id)
    session.delete(page)
    session.flush()
    for task_id in task_ids:
        publish_task(session, task_id)
