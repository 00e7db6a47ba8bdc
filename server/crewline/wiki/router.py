from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.core.pagination import Page, PageQuery
from crewline.core.schemas import StorableText
from crewline.wiki import page_queries, page_service
from crewline.wiki.page_schemas import (
    MAX_REVISION_NUMBER,
    WikiPageCreate,
    WikiPageRead,
    WikiPageSummary,
    WikiPageUpdate,
    WikiRevisionRead,
    WikiRevisionRestore,
    WikiRevisionSummary,
)

router = APIRouter(tags=["wiki"])

RevisionNumberPath = Annotated[int, Path(ge=1, le=MAX_REVISION_NUMBER)]


@router.get("/wiki")
def list_wiki_pages(
    token: SessionToken,
    page: PageQuery,
    search_text: Annotated[StorableText, Query(alias="q", max_length=200)] = "",
) -> Page[WikiPageSummary]:
    with begin_member_transaction(token) as (session, actor):
        return page_queries.list_pages(session, actor, page, search_text)


@router.post("/wiki", status_code=HTTPStatus.CREATED)
def create_wiki_page(token: SessionToken, fields: WikiPageCreate) -> WikiPageRead:
    with begin_member_transaction(token) as (session, actor):
        page = page_service.create_page(session, actor, fields)
        return page_queries.get_page(session, actor, page.id)


@router.get("/wiki/{page_id}")
def get_wiki_page(token: SessionToken, page_id: UUID) -> WikiPageRead:
    with begin_member_transaction(token) as (session, actor):
        return page_queries.get_page(session, actor, page_id)


@router.patch("/wiki/{page_id}")
def update_wiki_page(token: SessionToken, page_id: UUID, changes: WikiPageUpdate) -> WikiPageRead:
    with begin_member_transaction(token) as (session, actor):
        page_service.update_page(session, actor, page_id, changes)
        return page_queries.get_page(session, actor, page_id)


@router.delete("/wiki/{page_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_wiki_page(token: SessionToken, page_id: UUID) -> None:
    with begin_member_transaction(token) as (session, actor):
        page_service.delete_page(session, actor, page_id)


@router.get("/wiki/{page_id}/revisions")
def list_wiki_revisions(
    token: SessionToken, page_id: UUID, page: PageQuery
) -> Page[WikiRevisionSummary]:
    with begin_member_transaction(token) as (session, actor):
        return page_queries.list_revisions(session, actor, page_id, page)


@router.get("/wiki/{page_id}/revisions/{revision_number}")
def get_wiki_revision(
    token: SessionToken, page_id: UUID, revision_number: RevisionNumberPath
) -> WikiRevisionRead:
    with begin_member_transaction(token) as (session, actor):
        return page_queries.get_revision(session, actor, page_id, revision_number)


@router.post("/wiki/{page_id}/revisions/{revision_number}/restore")
def restore_wiki_revision(
    token: SessionToken,
    page_id: UUID,
    revision_number: RevisionNumberPath,
    fields: WikiRevisionRestore,
) -> WikiPageRead:
    with begin_member_transaction(token) as (session, actor):
        page_service.restore_revision(
            session, actor, page_id, revision_number, fields.revision_number
        )
        return page_queries.get_page(session, actor, page_id)
