from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.conversations import chat_service, queries, service
from crewline.conversations.schemas import (
    ConversationCreate,
    ConversationRead,
    ConversationSettingsUpdate,
    GroupMembersAddition,
    GroupUpdate,
    InboxFilter,
    ReadStateUpdate,
    UnreadConversations,
)
from crewline.core.pagination import Page, PageQuery

router = APIRouter(prefix="/conversations", tags=["conversations"])


@router.get("")
def list_conversations(
    token: SessionToken,
    page: PageQuery,
    inbox_filter: Annotated[InboxFilter, Query(alias="filter")] = InboxFilter.ALL,
) -> Page[ConversationRead]:
    """The caller's Inbox: pinned conversations first, then by last activity."""
    with begin_member_transaction(token) as (session, actor):
        return queries.list_conversations(session, actor, inbox_filter, page)


@router.post("", status_code=HTTPStatus.CREATED)
def create_conversation(token: SessionToken, request: ConversationCreate) -> ConversationRead:
    """For a pair that already has a direct chat, the response is that chat."""
    with begin_member_transaction(token) as (session, actor):
        return chat_service.create_chat(session, actor, request)


@router.get("/unread")
def list_unread_conversations(token: SessionToken) -> UnreadConversations:
    """The conversations that have unread messages and are not muted."""
    with begin_member_transaction(token) as (session, actor):
        return queries.list_unread_conversations(session, actor)


@router.get("/{conversation_id}")
def get_conversation(token: SessionToken, conversation_id: UUID) -> ConversationRead:
    with begin_member_transaction(token) as (session, actor):
        return queries.get_conversation(session, actor, conversation_id)


@router.patch("/{conversation_id}")
def rename_group(
    token: SessionToken, conversation_id: UUID, update: GroupUpdate
) -> ConversationRead:
    with begin_member_transaction(token) as (session, actor):
        return chat_service.rename_group(session, actor, conversation_id, update.name)


@router.post("/{conversation_id}/members")
def add_group_members(
    token: SessionToken, conversation_id: UUID, addition: GroupMembersAddition
) -> ConversationRead:
    with begin_member_transaction(token) as (session, actor):
        user_ids = set(addition.member_ids)
        return chat_service.add_group_members(session, actor, conversation_id, user_ids)


@router.delete("/{conversation_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_group_member(token: SessionToken, conversation_id: UUID, user_id: UUID) -> None:
    with begin_member_transaction(token) as (session, actor):
        chat_service.remove_group_member(session, actor, conversation_id, user_id)


@router.put("/{conversation_id}/read-state")
def mark_conversation_read(
    token: SessionToken, conversation_id: UUID, update: ReadStateUpdate
) -> ConversationRead:
    with begin_member_transaction(token) as (session, actor):
        return service.mark_read(session, actor, conversation_id, update.sequence_number)


@router.patch("/{conversation_id}/settings")
def update_conversation_settings(
    token: SessionToken, conversation_id: UUID, update: ConversationSettingsUpdate
) -> ConversationRead:
    """Pin or mute the conversation for the caller only."""
    with begin_member_transaction(token) as (session, actor):
        return service.update_settings(session, actor, conversation_id, update)
