"""Who may be mentioned in a conversation, and where the actor has been mentioned."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import CONVERSATION_ACCESS, load_conversation
from crewline.authorization.people import filter_visible_people
from crewline.core.pagination import Page, PageRequest, apply_keyset, build_page, decode_cursor
from crewline.messages.queries import MESSAGE_COLUMNS, build_messages
from crewline.messages.schemas import MentionCandidate, MentionRead
from crewline.models.account import User
from crewline.models.conversation import Conversation, ConversationMember
from crewline.models.message import Message
from crewline.models.project import Project
from crewline.models.task import Task
from crewline.models.translation import SourceField, SourceKind
from crewline.models.workspace import Membership
from crewline.translation.lookup import localize_texts
from crewline.translation.sources import SourceText

VIEWER_NAMES_STATEMENT = (
    select(User.id, User.display_name)
    .join(Membership, Membership.user_id == User.id)
    .join(Conversation, CONVERSATION_ACCESS)
    .where(Conversation.id == bindparam("conversation_id"))
    .order_by(User.id)
)
MENTIONS_STATEMENT = (
    select(
        *MESSAGE_COLUMNS,
        Conversation.kind,
        Conversation.task_id,
        Task.creator_id.label("task_creator_id"),
        Task.original_language.label("task_language"),
        # A direct chat is named after the other person, who is the author.
        func.coalesce(Conversation.name, Task.title, Project.name, User.display_name).label(
            "title"
        ),
        func.coalesce(
            Message.sequence_number > ConversationMember.last_read_sequence_number, False
        ).label("is_unread"),
    )
    .select_from(Message)
    .join(Conversation, Conversation.id == Message.conversation_id)
    .join(Membership, CONVERSATION_ACCESS)
    .join(User, User.id == Message.author_id)
    .outerjoin(Task, Task.id == Conversation.task_id)
    .outerjoin(Project, Project.id == Conversation.project_id)
    .outerjoin(
        ConversationMember,
        and_(
            ConversationMember.conversation_id == Conversation.id,
            ConversationMember.user_id == Membership.user_id,
        ),
    )
)


def get_mentionable_names(session: Session, actor: Actor, conversation_id: UUID) -> dict[UUID, str]:
    """Return the conversation's viewers whom `actor` sees, ordered by id."""
    rows = session.execute(VIEWER_NAMES_STATEMENT, {"conversation_id": conversation_id})
    names = {row.id: row.display_name for row in rows}
    if not actor.is_client:
        return names
    visible_ids = filter_visible_people(session, actor, names.keys())
    return {user_id: name for user_id, name in names.items() if user_id in visible_ids}


def list_mention_candidates(
    session: Session, actor: Actor, conversation_id: UUID, page: PageRequest
) -> Page[MentionCandidate]:
    load_conversation(session, actor, conversation_id)
    last_id = decode_cursor(page.cursor, (UUID,))[0] if page.cursor else UUID(int=0)
    candidates = [
        MentionCandidate(id=user_id, display_name=display_name)
        for user_id, display_name in get_mentionable_names(session, actor, conversation_id).items()
        if user_id != actor.user_id and user_id > last_id
    ]
    return build_page(candidates, page, lambda candidate: [candidate.id])


def list_mentions(session: Session, actor: Actor, page: PageRequest) -> Page[MentionRead]:
    statement = MENTIONS_STATEMENT.where(
        Membership.user_id == actor.user_id,
        Message.mentions.contains([actor.user_id]),
        Message.author_id != actor.user_id,
    )
    statement = apply_keyset(statement, [Message.created_at, Message.id], page, descending=True)
    rows = session.execute(statement).all()
    title_sources = [
        SourceText(SourceKind.TASK, row.task_id, SourceField.TITLE, row.title, row.task_language)
        for row in rows
        if row.task_id and row.task_creator_id != actor.user_id
    ]
    localized_titles = localize_texts(session, title_sources, [actor.read_language])
    task_titles = {task_id: title.text for (task_id, _, _), title in localized_titles.items()}
    mentions = [
        MentionRead(
            **dict(message),
            conversation_kind=row.kind,
            conversation_title=task_titles.get(row.task_id, row.title),
            task_id=row.task_id,
            is_unread=row.is_unread,
        )
        for row, message in zip(rows, build_messages(session, actor, rows), strict=True)
    ]
    return build_page(mentions, page, lambda mention: [mention.created_at, mention.id])
