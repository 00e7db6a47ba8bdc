from collections.abc import Collection
from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, and_, any_, bindparam, func, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import CONVERSATION_ACCESS
from crewline.conversations import columns
from crewline.conversations.builder import build_conversations
from crewline.conversations.schemas import ConversationRead, InboxFilter, UnreadConversations
from crewline.core.errors import NotFoundError
from crewline.core.pagination import Page, PageRequest, apply_keyset, build_page
from crewline.messages.previews import PREVIEW_BUNDLE
from crewline.models.account import User
from crewline.models.conversation import Conversation, ConversationKind, ConversationMember
from crewline.models.message import Message
from crewline.models.project import Project
from crewline.models.task import Task
from crewline.models.workspace import Membership

IS_LAST_MESSAGE = and_(
    Message.conversation_id == Conversation.id,
    Message.sequence_number == Conversation.last_sequence_number,
)

# One row per conversation and viewer. Filtered by user it is an Inbox; filtered by conversation
# it gives each recipient of an event their own row.
CONVERSATION_ROWS = (
    select(
        Conversation.id,
        Conversation.kind,
        Conversation.name,
        Conversation.creator_id,
        Conversation.task_id,
        Conversation.project_id,
        Conversation.closed_at,
        Conversation.last_message_at,
        Conversation.last_sequence_number,
        ConversationMember.last_read_sequence_number,
        ConversationMember.is_pinned,
        ConversationMember.is_muted,
        Task.status.label("task_status"),
        Task.creator_id.label("task_creator_id"),
        Task.original_language.label("task_language"),
        Project.name.label("project_name"),
        Project.archived.label("is_archived"),
        func.coalesce(Task.title, columns.CHAT_TITLE).label("title"),
        columns.MEMBER_IDS.label("member_ids"),
        columns.UNREAD_COUNT.label("unread_count"),
        columns.IS_VISIBLE_TO_CLIENT.label("is_visible_to_client"),
        PREVIEW_BUNDLE,
    )
    .select_from(Conversation)
    .join(Membership, CONVERSATION_ACCESS)
    .outerjoin(ConversationMember, columns.IS_VIEWER_MEMBER_ROW)
    .outerjoin(Task, Task.id == Conversation.task_id)
    .outerjoin(Project, Project.id == Conversation.project_id)
    .outerjoin(Message, IS_LAST_MESSAGE)
)
CONVERSATION_STATEMENT = CONVERSATION_ROWS.where(
    Membership.user_id == bindparam("user_id"), Conversation.id == bindparam("conversation_id")
)
VIEWER_ROWS_STATEMENT = (
    CONVERSATION_ROWS.add_columns(
        Membership.user_id, Membership.workspace_id, Membership.role, User.read_language
    )
    .join(User, User.id == Membership.user_id)
    .where(Conversation.id == bindparam("conversation_id"))
)
CHOSEN_VIEWER_ROWS_STATEMENT = VIEWER_ROWS_STATEMENT.where(
    Membership.user_id == any_(bindparam("user_ids"))
)

# Narrows an Inbox to one page before its rows are built. `CONVERSATION_ROWS` still checks access.
INBOX_IDS = (
    select(Conversation.id)
    .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
    .outerjoin(Task, Task.id == Conversation.task_id)
    .where(ConversationMember.user_id == bindparam("user_id"), Task.deleted_at.is_(None))
    .correlate(None)
)
INBOX_ID_STATEMENTS = {
    InboxFilter.ALL: INBOX_IDS,
    InboxFilter.TASKS: INBOX_IDS.where(Conversation.kind == ConversationKind.TASK),
    InboxFilter.CHATS: INBOX_IDS.where(Conversation.kind != ConversationKind.TASK),
}
INBOX_SORT_COLUMNS = (ConversationMember.is_pinned, Conversation.last_message_at, Conversation.id)

UNREAD_CONVERSATIONS_STATEMENT = (
    select(Conversation.id)
    .join(Membership, CONVERSATION_ACCESS)
    .join(ConversationMember, columns.IS_VIEWER_MEMBER_ROW)
    .where(
        ConversationMember.user_id == bindparam("user_id"),
        ~ConversationMember.is_muted,
        columns.HAS_NEW_ENTRIES,
        columns.UNREAD_MESSAGES.exists(),
    )
)


@lru_cache
def build_inbox_statement(inbox_filter: InboxFilter, page: PageRequest) -> Select[*tuple[Any, ...]]:
    """Cached, because SQLAlchemy takes a millisecond to identify a new statement of this size."""
    page_ids = apply_keyset(
        INBOX_ID_STATEMENTS[inbox_filter], INBOX_SORT_COLUMNS, page, descending=True
    )
    return CONVERSATION_ROWS.where(
        Membership.user_id == bindparam("user_id"),
        Conversation.id == any_(func.array(page_ids.scalar_subquery())),
    ).order_by(*(column.desc() for column in INBOX_SORT_COLUMNS))


def list_conversations(
    session: Session, actor: Actor, inbox_filter: InboxFilter, page: PageRequest
) -> Page[ConversationRead]:
    rows = session.execute(build_inbox_statement(inbox_filter, page), {"user_id": actor.user_id})
    conversations = build_conversations(session, [(actor, row) for row in rows])
    return build_page(conversations, page, lambda row: (row.is_pinned, row.last_message_at, row.id))


def get_conversation(session: Session, actor: Actor, conversation_id: UUID) -> ConversationRead:
    parameters = {"user_id": actor.user_id, "conversation_id": conversation_id}
    row = session.execute(CONVERSATION_STATEMENT, parameters).one_or_none()
    if row is None:
        raise NotFoundError("Conversation")
    return build_conversations(session, [(actor, row)])[0]


def get_conversation_by_viewer(
    session: Session, conversation_id: UUID, user_ids: Collection[UUID] | None
) -> dict[UUID, ConversationRead]:
    """Map user ids to that user's row. `user_ids=None` selects every viewer."""
    statement = VIEWER_ROWS_STATEMENT if user_ids is None else CHOSEN_VIEWER_ROWS_STATEMENT
    parameters = {"conversation_id": conversation_id, "user_ids": list(user_ids or ())}
    rows = session.execute(statement, parameters).all()
    viewer_rows = [
        (Actor(row.user_id, row.workspace_id, row.role, row.read_language), row) for row in rows
    ]
    conversations = build_conversations(session, viewer_rows)
    return dict(zip((row.user_id for row in rows), conversations, strict=True))


def list_unread_conversations(session: Session, actor: Actor) -> UnreadConversations:
    conversation_ids = session.scalars(UNREAD_CONVERSATIONS_STATEMENT, {"user_id": actor.user_id})
    return UnreadConversations(conversation_ids=list(conversation_ids))
