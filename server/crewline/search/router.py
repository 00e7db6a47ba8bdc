from typing import Annotated

from fastapi import APIRouter, Query

from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.core.pagination import MAX_PAGE_SIZE, Page, PageQuery
from crewline.search import queries
from crewline.search.schemas import SearchKind, SearchResult

MAX_QUERY_LENGTH = 200

router = APIRouter(tags=["search"])


@router.get("/search")
def search_workspace(
    token: SessionToken,
    page: PageQuery,
    text: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)],
    kind: SearchKind | None = None,
    limit_per_kind: Annotated[
        int | None, Query(alias="limitPerKind", ge=1, le=MAX_PAGE_SIZE)
    ] = None,
) -> Page[SearchResult]:
    """Conversations, tasks, wiki pages and messages, in that order and newest first."""
    with begin_member_transaction(token) as (session, actor):
        return queries.search_workspace(
            session, actor, text, page, only_kind=kind, limit_per_kind=limit_per_kind
        )
