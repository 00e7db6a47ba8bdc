from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewline.accounts.credentials import verify_current_password
from crewline.accounts.schemas import CurrentUser, WorkspaceSummary
from crewline.authorization.actor import (
    SessionToken,
    begin_account_transaction,
    begin_member_transaction,
)
from crewline.core.database import begin_transaction
from crewline.core.pagination import Page, PageQuery
from crewline.workspaces import invitation_service, page_router, queries, service
from crewline.workspaces.schemas import (
    AccountDeletion,
    InvitationCreate,
    InvitationRead,
    Member,
    MemberUpdate,
    WorkspaceInput,
)

router = APIRouter(tags=["workspaces"])
router.include_router(page_router.router)


@router.post("/workspaces", status_code=HTTPStatus.CREATED)
def create_workspace(token: SessionToken, request: WorkspaceInput) -> CurrentUser:
    with begin_account_transaction(token) as (session, user):
        return service.create_workspace(session, user.id, request)


@router.patch("/workspaces/current")
def rename_workspace(token: SessionToken, request: WorkspaceInput) -> WorkspaceSummary:
    with begin_member_transaction(token) as (session, actor):
        return service.rename_workspace(session, actor, request)


@router.get("/members")
def list_members(
    token: SessionToken,
    page: PageQuery,
    include_inactive: Annotated[bool, Query(alias="includeInactive")] = False,
) -> Page[Member]:
    with begin_member_transaction(token) as (session, actor):
        return queries.list_members(session, actor, page, include_inactive=include_inactive)


@router.patch("/members/{user_id}")
def change_role(token: SessionToken, user_id: UUID, update: MemberUpdate) -> Member:
    with begin_member_transaction(token) as (session, actor):
        return service.change_role(session, actor, user_id, update.role)


@router.delete("/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_member(token: SessionToken, user_id: UUID) -> None:
    with begin_member_transaction(token) as (session, actor):
        service.remove_member(session, actor, user_id)


@router.post("/me/deletion", status_code=HTTPStatus.NO_CONTENT)
def delete_account(token: SessionToken, request: AccountDeletion) -> None:
    account = verify_current_password(token, request.current_password)
    with begin_transaction() as session:
        service.delete_account(session, account)


@router.get("/invitations")
def list_invitations(token: SessionToken, page: PageQuery) -> Page[InvitationRead]:
    with begin_member_transaction(token) as (session, actor):
        return queries.list_invitations(session, actor, page)


@router.post("/invitations", status_code=HTTPStatus.CREATED)
def create_invitation(token: SessionToken, request: InvitationCreate) -> InvitationRead:
    with begin_member_transaction(token) as (session, actor):
        return invitation_service.create_invitation(session, actor, request)


@router.post("/invitations/{invitation_id}/resend")
def resend_invitation(token: SessionToken, invitation_id: UUID) -> InvitationRead:
    with begin_member_transaction(token) as (session, actor):
        return invitation_service.resend_invitation(session, actor, invitation_id)


@router.delete("/invitations/{invitation_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invitation(token: SessionToken, invitation_id: UUID) -> None:
    with begin_member_transaction(token) as (session, actor):
        invitation_service.revoke_invitation(session, actor, invitation_id)
