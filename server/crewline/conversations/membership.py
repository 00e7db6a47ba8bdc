"""Keeps `ConversationMember` rows. Tasks, projects and messages all add members through here."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from crewline.authorization.conversations import CONVERSATION_ACCESS
from crewline.models.conversation import Conversation, ConversationKind, ConversationMember
from crewline.models.workspace import Membership

ADD_MEMBERS_STATEMENT = insert(ConversationMember).on_conflict_do_nothing()


def add_members(session: Session, conversation: Conversation, user_ids: Collection[UUID]) -> None:
    """A new member's read position starts at the current last message."""
    if not user_ids:
        return
    rows = [
        {
            "conversation_id": conversation.id,
            "user_id": user_id,
            "last_read_sequence_number": conversation.last_sequence_number,
        }
        for user_id in user_ids
    ]
    session.execute(ADD_MEMBERS_STATEMENT, rows)


def add_project_chat_members(session: Session, workspace_id: UUID) -> None:
    """Put each project chat in the Inbox of everyone who sees it."""
    viewers = (
        select(Conversation.id, Membership.user_id, Conversation.last_sequence_number)
        .join(Membership, CONVERSATION_ACCESS)
        .where(
            Conversation.workspace_id == workspace_id, Conversation.kind == ConversationKind.PROJECT
        )
    )
    column_names = ["conversation_id", "user_id", "last_read_sequence_number"]
    session.execute(ADD_MEMBERS_STATEMENT.from_select(column_names, viewers))


def remove_members_without_access(session: Session, scope: ColumnElement[bool]) -> None:
    """`scope` is a condition on `ConversationMember` that limits the rows to check."""
    has_access = (
        exists()
        .where(
            Conversation.id == ConversationMember.conversation_id,
            Membership.user_id == ConversationMember.user_id,
            CONVERSATION_ACCESS,
        )
        .correlate_except(Conversation, Membership)
    )
    session.execute(delete(ConversationMember).where(scope, ~has_access))
