from typing import Annotated

from fastapi import APIRouter, Query

from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.core.pagination import Page, PageQuery
from crewline.workspaces import queries
from crewline.workspaces.schemas import Member

router = APIRouter(tags=["workspaces"])


@router.get("/members")
def list_members(
    token: SessionToken,
    page: PageQuery,
    include_inactive: Annotated[bool, Query(alias="includeInactive")] = False,
) -> Page[Member]:
    with begin_member_transaction(token) as (session, actor):
        return queries.list_members(session, actor, page, include_inactive=include_inactive)
