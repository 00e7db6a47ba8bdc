"""Who sees a wiki page. A client sees it only while it is attached to one of their tasks."""

from uuid import UUID

from sqlalchemy import and_, bindparam, exists, or_, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import ACTORS_STATEMENT, Actor
from crewline.authorization.projects import IS_ACTIVE_MEMBER, IS_STAFF
from crewline.authorization.tasks import TASK_ACCESS
from crewline.core.errors import NotFoundError
from crewline.models.task import Task
from crewline.models.wiki import WikiLinkSource, WikiPage, WikiTaskLink
from crewline.models.workspace import Membership

IS_ATTACHED_LINK = WikiTaskLink.source == WikiLinkSource.TASK_ATTACH

IS_ATTACHED_TO_VISIBLE_TASK = (
    exists()
    .where(
        WikiTaskLink.page_id == WikiPage.id,
        IS_ATTACHED_LINK,
        Task.id == WikiTaskLink.task_id,
        TASK_ACCESS,
    )
    .correlate_except(WikiTaskLink, Task)
)

PAGE_ACCESS = and_(
    Membership.workspace_id == WikiPage.workspace_id,
    IS_ACTIVE_MEMBER,
    or_(IS_STAFF, IS_ATTACHED_TO_VISIBLE_TASK),
)

IS_SHARED_WITH_CLIENT = (
    exists().where(~IS_STAFF, PAGE_ACCESS).correlate_except(Membership).label("is_shared")
)

VISIBLE_PAGE_STATEMENT = (
    select(WikiPage)
    .join(Membership, PAGE_ACCESS)
    .where(Membership.user_id == bindparam("user_id"), WikiPage.id == bindparam("page_id"))
)
LOCKED_PAGE_STATEMENT = VISIBLE_PAGE_STATEMENT.with_for_update(of=WikiPage, key_share=True)
PAGE_VIEWERS_STATEMENT = ACTORS_STATEMENT.join(WikiPage, PAGE_ACCESS).where(
    WikiPage.id == bindparam("page_id")
)


def load_page(session: Session, actor: Actor, page_id: UUID, *, lock: bool = False) -> WikiPage:
    statement = LOCKED_PAGE_STATEMENT if lock else VISIBLE_PAGE_STATEMENT
    page = session.scalar(statement, {"user_id": actor.user_id, "page_id": page_id})
    if page is None:
        raise NotFoundError("Wiki page")
    return page


def list_page_viewers(session: Session, page_id: UUID) -> list[Actor]:
    return [Actor(*row) for row in session.execute(PAGE_VIEWERS_STATEMENT, {"page_id": page_id})]


def can_edit_pages(actor: Actor) -> bool:
    return actor.is_owner_or_manager


def can_read_revisions(actor: Actor) -> bool:
    return not actor.is_client
