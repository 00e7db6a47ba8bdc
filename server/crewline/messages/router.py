from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from crewline.authorization.actor import SessionToken, begin_member_transaction
from crewline.core.pagination import Page, PageQuery
from crewline.messages import history_queries, mention_queries, queries, reaction_service, service
from crewline.messages.schemas import (
    MAX_SEQUENCE_NUMBER,
    Emoji,
    HistoryPage,
    MentionCandidate,
    MentionRead,
    MessageCreate,
    MessageRead,
    MessageUpdate,
)

router = APIRouter(tags=["messages"])

AroundQuery = Annotated[
    int | None,
    Query(ge=0, le=MAX_SEQUENCE_NUMBER, description="Centre the page on this sequence number"),
]


@router.get("/conversations/{conversation_id}/messages")
def list_messages(
    token: SessionToken, conversation_id: UUID, page: PageQuery, around: AroundQuery = None
) -> HistoryPage:
    with begin_member_transaction(token) as (session, actor):
        return history_queries.list_messages(session, actor, conversation_id, page, around)


@router.post("/conversations/{conversation_id}/messages", status_code=HTTPStatus.CREATED)
def send_message(token: SessionToken, conversation_id: UUID, body: MessageCreate) -> MessageRead:
    with begin_member_transaction(token) as (session, actor):
        return service.send_message(session, actor, conversation_id, body)


@router.get("/conversations/{conversation_id}/mention-candidates")
def list_mention_candidates(
    token: SessionToken, conversation_id: UUID, page: PageQuery
) -> Page[MentionCandidate]:
    with begin_member_transaction(token) as (session, actor):
        return mention_queries.list_mention_candidates(session, actor, conversation_id, page)


@router.get("/mentions")
def list_mentions(token: SessionToken, page: PageQuery) -> Page[MentionRead]:
    with begin_member_transaction(token) as (session, actor):
        return mention_queries.list_mentions(session, actor, page)


@router.get("/messages/{message_id}")
def get_message(token: SessionToken, message_id: UUID) -> MessageRead:
    with begin_member_transaction(token) as (session, actor):
        return queries.get_message(session, actor, message_id)


@router.patch("/messages/{message_id}")
def edit_message(token: SessionToken, message_id: UUID, body: MessageUpdate) -> MessageRead:
    with begin_member_transaction(token) as (session, actor):
        return service.edit_message(session, actor, message_id, body)


@router.delete("/messages/{message_id}")
def delete_message(token: SessionToken, message_id: UUID) -> MessageRead:
    with begin_member_transaction(token) as (session, actor):
        return service.delete_message(session, actor, message_id)


@router.get("/messages/{message_id}/replies")
def list_replies(
    token: SessionToken, message_id: UUID, page: PageQuery, around: AroundQuery = None
) -> HistoryPage:
    with begin_member_transaction(token) as (session, actor):
        return history_queries.list_replies(session, actor, message_id, page, around)


@router.put("/messages/{message_id}/reactions/{emoji}")
def add_reaction(token: SessionToken, message_id: UUID, emoji: Emoji) -> MessageRead:
    with begin_member_transaction(token) as (session, actor):
        return reaction_service.add_reaction(session, actor, message_id, emoji)


@router.delete("/messages/{message_id}/reactions/{emoji}")
def remove_reaction(token: SessionToken, message_id: UUID, emoji: Emoji) -> MessageRead:
    with begin_member_transaction(token) as (session, actor):
        return reaction_service.remove_reaction(session, actor, message_id, emoji)
