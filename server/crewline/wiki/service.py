"""Attaches pages and sections to tasks."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.tasks import list_task_viewers
from crewline.authorization.wiki import IS_ATTACHED_LINK, PAGE_ACCESS
from crewline.core.errors import InvalidFieldError
from crewline.models.task import Task
from crewline.models.wiki import WikiLinkSource, WikiPage, WikiTaskLink
from crewline.models.workspace import Membership
from crewline.wiki.events import publish_page_removal, publish_page_summary
from crewline.wiki.schemas import WikiLinkInput

# A page id and a heading slug.
LinkTarget = tuple[UUID, str | None]


def lock_link_targets(
    session: Session, actor: Actor, page_ids: Collection[UUID]
) -> dict[LinkTarget, str | None]:
    """Return the heading text of each valid target, and block saves of these pages."""
    statement = (
        select(WikiPage.id, WikiPage.headings)
        .join(Membership, PAGE_ACCESS)
        .where(Membership.user_id == actor.user_id, WikiPage.id.in_(page_ids))
        .with_for_update(of=WikiPage, read=True)
    )
    heading_texts: dict[LinkTarget, str | None] = {}
    for page_id, headings in session.execute(statement):
        heading_texts[page_id, None] = None
        heading_texts |= {(page_id, heading["slug"]): heading["text"] for heading in headings}
    return heading_texts


def check_added_target(target: LinkTarget, valid_targets: Collection[LinkTarget]) -> None:
    page_id, heading_slug = target
    if (page_id, None) not in valid_targets:
        raise InvalidFieldError("wikiLinks", "wiki_page_missing", f"Wiki page {page_id} not found")
    if target not in valid_targets:
        message = f"Wiki page {page_id} has no heading with the slug {heading_slug!r}"
        raise InvalidFieldError("wikiLinks", "wiki_section_missing", message)


def set_task_links(
    session: Session, actor: Actor, task: Task, links: Sequence[WikiLinkInput]
) -> None:
    """Replace the links attached to `task`. One whose section no longer exists may stay."""
    require_permission(not actor.is_client)
    is_link_of_task = (WikiTaskLink.task_id == task.id) & IS_ATTACHED_LINK
    previous_statement = select(WikiTaskLink.page_id, WikiTaskLink.heading_slug)
    previous_targets = {
        (page_id, heading_slug)
        for page_id, heading_slug in session.execute(previous_statement.where(is_link_of_task))
    }
    targets = list(dict.fromkeys((link.page_id, link.heading_slug) for link in links))
    if not targets and not previous_targets:
        return

    added_targets = set(targets) - previous_targets
    clients = [viewer for viewer in list_task_viewers(session, task.id) if viewer.is_client]
    require_permission(actor.is_owner_or_manager or not (added_targets and clients))

    page_ids = {page_id for page_id, _ in targets}
    previous_page_ids = {page_id for page_id, _ in previous_targets}
    heading_texts = lock_link_targets(session, actor, page_ids | previous_page_ids)
    for target in added_targets:
        check_added_target(target, heading_texts)

    session.execute(delete(WikiTaskLink).where(is_link_of_task))
    session.add_all(
        WikiTaskLink(
            task_id=task.id,
            page_id=page_id,
            source=WikiLinkSource.TASK_ATTACH,
            position=position,
            heading_slug=heading_slug,
            heading_text=heading_texts.get((page_id, heading_slug)),
        )
        for position, (page_id, heading_slug) in enumerate(targets)
        # A page can be deleted between the first query and the lock.
        if (page_id, None) in heading_texts
    )
    session.flush()

    for page_id in page_ids ^ previous_page_ids:
        viewers = publish_page_summary(session, page_id)
        publish_page_removal(session, page_id, set(clients) - set(viewers))
