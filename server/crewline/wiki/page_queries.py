from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, bindparam, or_, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.tasks import TASK_ACCESS
from crewline.authorization.wiki import (
    IS_SHARED_WITH_CLIENT,
    PAGE_ACCESS,
    can_edit_pages,
    can_read_revisions,
    load_page,
)
from crewline.core.errors import NotFoundError
from crewline.core.pagination import Page, PageRequest, apply_keyset, build_page
from crewline.core.search_query import match_search_text
from crewline.models.task import Task
from crewline.models.translation import SourceField, Translation
from crewline.models.wiki import WikiPage, WikiRevision, WikiTaskLink
from crewline.models.workspace import Membership
from crewline.tasks.summary import (
    LocalizedTexts,
    TaskSummary,
    build_task_summary,
    localize_task_titles,
)
from crewline.translation.lookup import combine_statuses, localize_texts
from crewline.wiki.page_schemas import (
    WikiPageRead,
    WikiPageSummary,
    WikiRevisionRead,
    WikiRevisionSummary,
)
from crewline.wiki.queries import build_title_source
from crewline.wiki.schemas import WikiHeading
from crewline.wiki.task_links import find_task_ids, mask_task_links

PageRow = Row[*tuple[Any, ...]]

SUMMARIES_STATEMENT = select(
    WikiPage.id,
    WikiPage.title,
    WikiPage.original_language,
    WikiPage.revision_number,
    WikiPage.updated_by,
    WikiPage.updated_at,
    IS_SHARED_WITH_CLIENT,
)
VISIBLE_SUMMARIES_STATEMENT = SUMMARIES_STATEMENT.join(Membership, PAGE_ACCESS).where(
    Membership.user_id == bindparam("user_id")
)
PAGE_STATEMENT = VISIBLE_SUMMARIES_STATEMENT.add_columns(WikiPage.body, WikiPage.headings).where(
    WikiPage.id == bindparam("page_id")
)
RELATED_TASKS_STATEMENT = (
    select(Task)
    .join(WikiTaskLink, WikiTaskLink.task_id == Task.id)
    .join(Membership, TASK_ACCESS)
    .where(WikiTaskLink.page_id == bindparam("page_id"), Membership.user_id == bindparam("user_id"))
    .order_by(Task.created_at, Task.id)
)
VISIBLE_TASK_IDS_STATEMENT = (
    select(Task.id)
    .join(Membership, TASK_ACCESS)
    .where(
        Task.id.in_(bindparam("task_ids", expanding=True)),
        Membership.user_id == bindparam("user_id"),
    )
)


def localize_page_titles(
    session: Session, rows: Sequence[PageRow], languages: Collection[str]
) -> LocalizedTexts:
    sources = [build_title_source(row.id, row.title, row.original_language) for row in rows]
    return localize_texts(session, sources, languages)


def build_page_summary(row: PageRow, viewer: Actor, texts: LocalizedTexts) -> WikiPageSummary:
    return WikiPageSummary(
        id=row.id,
        title=row.title,
        display_title=texts[row.id, SourceField.TITLE, viewer.read_language].text,
        revision_number=row.revision_number,
        is_shared_with_client=row.is_shared and not viewer.is_client,
        updated_by=row.updated_by,
        updated_at=row.updated_at,
    )


def match_page_text(actor: Actor, search_text: str) -> ColumnElement[bool]:
    """Match the original, or a cached translation into the actor's language."""
    translated_page_ids = select(Translation.wiki_page_id).where(
        Translation.language == actor.read_language,
        match_search_text(Translation.search_tokens, search_text),
    )
    return or_(
        match_search_text(WikiPage.search_tokens, search_text), WikiPage.id.in_(translated_page_ids)
    )


def list_pages(
    session: Session, actor: Actor, page: PageRequest, search_text: str
) -> Page[WikiPageSummary]:
    statement = VISIBLE_SUMMARIES_STATEMENT
    if search_text.strip():
        statement = statement.where(match_page_text(actor, search_text))
    statement = apply_keyset(statement, [WikiPage.updated_at, WikiPage.id], page, descending=True)
    rows = session.execute(statement, {"user_id": actor.user_id}).all()
    texts = localize_page_titles(session, rows, [actor.read_language])
    summaries = [build_page_summary(row, actor, texts) for row in rows]
    return build_page(summaries, page, lambda summary: (summary.updated_at, summary.id))


def filter_visible_tasks(session: Session, actor: Actor, task_ids: Collection[UUID]) -> set[UUID]:
    if not task_ids:
        return set()
    parameters = {"user_id": actor.user_id, "task_ids": list(task_ids)}
    return set(session.scalars(VISIBLE_TASK_IDS_STATEMENT, parameters))


def get_unmasked_task_ids(session: Session, actor: Actor, body: str) -> set[UUID]:
    """An editor keeps even a link to a deleted task, since a save would store its mask."""
    task_ids = find_task_ids(body)
    return task_ids if can_edit_pages(actor) else filter_visible_tasks(session, actor, task_ids)


def list_related_tasks(session: Session, actor: Actor, page_id: UUID) -> list[TaskSummary]:
    parameters = {"user_id": actor.user_id, "page_id": page_id}
    tasks = session.scalars(RELATED_TASKS_STATEMENT, parameters).unique().all()
    texts = localize_task_titles(session, tasks, [actor.read_language])
    return [build_task_summary(task, actor, texts) for task in tasks]


def get_page(session: Session, actor: Actor, page_id: UUID) -> WikiPageRead:
    parameters = {"user_id": actor.user_id, "page_id": page_id}
    row = session.execute(PAGE_STATEMENT, parameters).one_or_none()
    if row is None:
        raise NotFoundError("Wiki page")
    title_source = build_title_source(page_id, row.title, row.original_language)
    body_source = title_source._replace(field=SourceField.BODY, text=row.body)
    texts = localize_texts(session, [title_source, body_source], [actor.read_language])
    title = texts[page_id, SourceField.TITLE, actor.read_language]
    body = texts[page_id, SourceField.BODY, actor.read_language]
    unmasked_task_ids = get_unmasked_task_ids(session, actor, row.body)
    return WikiPageRead(
        **dict(build_page_summary(row, actor, texts)),
        workspace_id=actor.workspace_id,
        body=mask_task_links(row.body, unmasked_task_ids),
        display_body=mask_task_links(body.text, unmasked_task_ids),
        translation_status=combine_statuses(title, body),
        headings=[WikiHeading.model_validate(heading) for heading in row.headings],
        related_tasks=list_related_tasks(session, actor, page_id),
        can_edit=can_edit_pages(actor),
        can_read_revisions=can_read_revisions(actor),
    )


def authorize_revisions(session: Session, actor: Actor, page_id: UUID) -> None:
    load_page(session, actor, page_id)
    require_permission(can_read_revisions(actor))


def list_revisions(
    session: Session, actor: Actor, page_id: UUID, page: PageRequest
) -> Page[WikiRevisionSummary]:
    authorize_revisions(session, actor, page_id)
    statement = select(
        WikiRevision.revision_number,
        WikiRevision.title,
        WikiRevision.author_id,
        WikiRevision.restored_revision_number,
        WikiRevision.created_at,
    ).where(WikiRevision.page_id == page_id)
    statement = apply_keyset(statement, [WikiRevision.revision_number], page, descending=True)
    revisions = [WikiRevisionSummary.model_validate(row) for row in session.execute(statement)]
    return build_page(revisions, page, lambda revision: (revision.revision_number,))


def load_revision(session: Session, page_id: UUID, revision_number: int) -> WikiRevision:
    revision = session.get(WikiRevision, (page_id, revision_number))
    if revision is None:
        raise NotFoundError("Wiki revision")
    return revision


def get_revision(
    session: Session, actor: Actor, page_id: UUID, revision_number: int
) -> WikiRevisionRead:
    authorize_revisions(session, actor, page_id)
    revision = WikiRevisionRead.model_validate(load_revision(session, page_id, revision_number))
    unmasked_task_ids = get_unmasked_task_ids(session, actor, revision.body)
    revision.body = mask_task_links(revision.body, unmasked_task_ids)
    return revision
