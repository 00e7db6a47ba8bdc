"""The statements of a search. Each selects only rows that its `user_id` may see."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    FromClause,
    Integer,
    Select,
    any_,
    bindparam,
    case,
    cast,
    func,
    literal,
    or_,
    select,
    true,
    tuple_,
    union,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import QueryableAttribute

from crewline.authorization.conversations import CONVERSATION_ACCESS
from crewline.authorization.tasks import TASK_ACCESS
from crewline.authorization.wiki import PAGE_ACCESS
from crewline.conversations.columns import CHAT_TITLE, IS_VIEWER_MEMBER_ROW, OTHER_PERSON_ID
from crewline.core.pagination import SortColumn
from crewline.models.conversation import Conversation, ConversationKind, ConversationMember
from crewline.models.message import Message
from crewline.models.project import Project
from crewline.models.task import Task
from crewline.models.translation import SourceField, Translation
from crewline.models.wiki import WikiPage
from crewline.models.workspace import Membership

# Limits are written into the SQL. With a bound one, PostgreSQL plans every execution again, which
# takes longer than most searches do.
PAGE_LIMIT = bindparam("limit", type_=Integer, literal_execute=True)
RECENT_MESSAGE_LIMIT = literal(1000, literal_execute=True)

AnySelect = Select[*tuple[Any, ...]]

IS_SEARCHING_USER = Membership.user_id == bindparam("user_id")
IS_READERS_LANGUAGE = Translation.language == bindparam("language")

# Chat titles come from three tables and one user has few of them, so Python matches these.
CHATS_STATEMENT = (
    select(
        Conversation.id,
        Conversation.last_message_at.label("timestamp"),
        CHAT_TITLE.label("title"),
        Conversation.id.label("conversation_id"),
        Conversation.kind.label("conversation_kind"),
        case((Conversation.kind == ConversationKind.DIRECT, OTHER_PERSON_ID)).label("person_id"),
    )
    .join(Membership, CONVERSATION_ACCESS)
    .join(ConversationMember, IS_VIEWER_MEMBER_ROW)
    .outerjoin(Project, Project.id == Conversation.project_id)
    .where(IS_SEARCHING_USER, Conversation.task_id.is_(None))
    .order_by(Conversation.last_message_at.desc(), Conversation.id.desc())
)


def match_query(search_tokens: SortColumn) -> ColumnElement[bool]:
    return search_tokens.bool_op("@@")(cast(bindparam("text_query"), TSQUERY))


def select_newest(
    statement: AnySelect,
    timestamp: SortColumn,
    row_id: SortColumn,
    limit: BindParameter[int] = PAGE_LIMIT,
) -> AnySelect:
    """Order `statement` newest first, and continue below the cursor."""
    cursor_key = tuple_(bindparam("before_timestamp"), bindparam("before_id"))
    return (
        statement.where(tuple_(timestamp, row_id) < cursor_key)
        .order_by(timestamp.desc(), row_id.desc())
        .limit(limit)
    )


def select_indexed_matches(
    rows: AnySelect,
    model: type[Task | WikiPage | Message],
    translation_reference: QueryableAttribute[UUID | None],
) -> FromClause:
    """Filter `rows` by their own tokens or a translation's, each through its GIN index."""
    translated_ids = select(translation_reference).where(
        IS_READERS_LANGUAGE, match_query(Translation.search_tokens)
    )
    return union(
        rows.where(match_query(model.search_tokens)), rows.where(model.id.in_(translated_ids))
    ).subquery()


def build_task_statement() -> AnySelect:
    visible_tasks = (
        select(Task.id, Task.updated_at).join(Membership, TASK_ACCESS).where(IS_SEARCHING_USER)
    )
    matches = select_indexed_matches(
        select_newest(visible_tasks, Task.updated_at, Task.id), Task, Translation.task_id
    )
    results = (
        select(
            Task.id,
            Task.updated_at.label("timestamp"),
            Task.title,
            Task.description.label("text"),
            Task.id.label("task_id"),
            Task.status.label("task_status"),
            Project.name.label("project_name"),
        )
        .select_from(matches)
        .join(Task, Task.id == matches.c.id)
        .join(Project, Project.id == Task.project_id)
    )
    return select_newest(results, matches.c.updated_at, matches.c.id)


def build_page_statement() -> AnySelect:
    visible_pages = (
        select(WikiPage.id, WikiPage.updated_at)
        .join(Membership, PAGE_ACCESS)
        .where(IS_SEARCHING_USER)
    )
    matches = select_indexed_matches(visible_pages, WikiPage, Translation.wiki_page_id)
    results = select(
        WikiPage.id,
        WikiPage.updated_at.label("timestamp"),
        WikiPage.title,
        WikiPage.plain_text.label("text"),
    ).join(matches, matches.c.id == WikiPage.id)
    return select_newest(results, matches.c.updated_at, matches.c.id)


def build_message_statement(candidates: FromClause) -> AnySelect:
    """`candidates` has the `id`, `created_at` and `conversation_id` of messages, visible or not."""
    newest_first = (candidates.c.created_at.desc(), candidates.c.id.desc())
    matches = select(candidates).order_by(*newest_first).subquery()
    # With a plain join, PostgreSQL checks access to every conversation before it reads a message.
    # A lateral subquery with a limit checks only as many as it takes to fill the page.
    visible_conversation = (
        select(Conversation.id)
        .join(Membership, CONVERSATION_ACCESS)
        .where(IS_SEARCHING_USER, Conversation.id == matches.c.conversation_id)
        .correlate(matches)
        .limit(literal(1, literal_execute=True))
        .lateral()
    )
    visible_matches = (
        select(matches.c.id, matches.c.created_at)
        .select_from(matches)
        .join(visible_conversation, true())
    )
    page = select_newest(visible_matches, matches.c.created_at, matches.c.id).subquery()
    return (
        select(
            Message.id,
            Message.created_at.label("timestamp"),
            func.coalesce(Task.title, CHAT_TITLE).label("title"),
            Message.original_text.label("text"),
            Message.mentions,
            Message.author_id.label("person_id"),
            Message.conversation_id,
            Conversation.kind.label("conversation_kind"),
            Conversation.task_id,
            Task.status.label("task_status"),
        )
        .select_from(page)
        .join(Message, Message.id == page.c.id)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .join(Membership, IS_SEARCHING_USER)
        .outerjoin(Task, Task.id == Conversation.task_id)
        .outerjoin(Project, Project.id == Conversation.project_id)
        .order_by(page.c.created_at.desc(), page.c.id.desc())
    )


MESSAGE_KEYS = select(Message.id, Message.created_at, Message.conversation_id).where(
    Message.deleted_at.is_(None)
)


def select_recent_matches() -> FromClause:
    """Match the newest messages one by one, without the GIN index."""
    recent = select_newest(
        MESSAGE_KEYS.add_columns(Message.search_tokens),
        Message.created_at,
        Message.id,
        RECENT_MESSAGE_LIMIT,
    ).subquery()
    is_translation_match = (
        select(match_query(Translation.search_tokens))
        .where(
            Translation.row_id == recent.c.id,
            Translation.field == SourceField.TEXT,
            IS_READERS_LANGUAGE,
        )
        .scalar_subquery()
    )
    return (
        select(recent.c.id, recent.c.created_at, recent.c.conversation_id)
        .where(or_(match_query(recent.c.search_tokens), is_translation_match))
        .subquery()
    )


TASKS_STATEMENT = build_task_statement()
PAGES_STATEMENT = build_page_statement()
RECENT_MESSAGES_STATEMENT = build_message_statement(select_recent_matches())
ALL_MESSAGES_STATEMENT = build_message_statement(
    select_indexed_matches(MESSAGE_KEYS, Message, Translation.message_id)
)

# A client sees so few messages that checking every match of a common word would take seconds.
# This only narrows the candidates; the statement still checks access.
CLIENT_CONVERSATION_IDS = union(
    select(ConversationMember.conversation_id).where(
        ConversationMember.user_id == bindparam("user_id")
    ),
    select(Conversation.id)
    .join(Task, Task.id == Conversation.task_id)
    .join(Membership, TASK_ACCESS)
    .where(IS_SEARCHING_USER),
).cte()
CLIENT_MESSAGE_KEYS = MESSAGE_KEYS.where(
    Message.conversation_id == any_(func.array(select(CLIENT_CONVERSATION_IDS).scalar_subquery()))
)
CLIENT_MESSAGES_STATEMENT = build_message_statement(
    select_indexed_matches(CLIENT_MESSAGE_KEYS, Message, Translation.message_id)
)
