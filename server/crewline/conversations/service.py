"""Conversations that follow from tasks and projects, and each member's own state in one."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, delete, select, update
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import load_conversation
from crewline.conversations import events, membership, queries
from crewline.conversations.schemas import ConversationRead, ConversationSettingsUpdate
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError
from crewline.models.conversation import Conversation, ConversationKind, ConversationMember
from crewline.models.project import Project
from crewline.models.task import Task

ADVANCE_READ_POSITION_STATEMENT = (
    update(ConversationMember)
    .where(
        ConversationMember.conversation_id == bindparam("read_conversation_id"),
        ConversationMember.user_id == bindparam("reader_id"),
        ConversationMember.last_read_sequence_number < bindparam("sequence_number"),
    )
    .values(
        last_read_sequence_number=bindparam("sequence_number"), last_read_at=bindparam("read_at")
    )
    .returning(ConversationMember.user_id)
    .execution_options(synchronize_session=False)
)


def create_task_thread(session: Session, task: Task) -> Conversation:
    """`task` must be flushed. The caller adds the followers and publishes the thread."""
    thread = Conversation(
        workspace_id=task.workspace_id,
        kind=ConversationKind.TASK,
        task_id=task.id,
        project_id=task.project_id,
    )
    session.add(thread)
    session.flush()
    return thread


def create_project_chat(session: Session, project: Project) -> Conversation:
    """`project` and its members must be flushed."""
    chat = Conversation(
        workspace_id=project.workspace_id, kind=ConversationKind.PROJECT, project_id=project.id
    )
    session.add(chat)
    session.flush()
    membership.add_project_chat_members(session, project.workspace_id)
    events.publish_conversation(session, chat.id)
    return chat


def list_chat_ids(session: Session, user_id: UUID) -> set[UUID]:
    """Return the user's groups and project chats."""
    statement = (
        select(Conversation.id)
        .join(ConversationMember, ConversationMember.conversation_id == Conversation.id)
        .where(
            ConversationMember.user_id == user_id,
            Conversation.kind.in_((ConversationKind.GROUP, ConversationKind.PROJECT)),
        )
    )
    return set(session.scalars(statement))


def match_memberships(user_id: UUID, *kinds: ConversationKind) -> ColumnElement[bool]:
    conversation_ids = select(Conversation.id).where(Conversation.kind.in_(kinds))
    return and_(
        ConversationMember.user_id == user_id,
        ConversationMember.conversation_id.in_(conversation_ids),
    )


def synchronize_user_conversations(
    session: Session, workspace_id: UUID, user_id: UUID, *, leave_groups: bool = False
) -> None:
    """Match the user's Inbox to their current role, projects and tasks.

    Pass `leave_groups` when the user is demoted to client. Direct chats keep a removed member,
    so that the other person still sees whom the chat was with.
    """
    previous_chat_ids = list_chat_ids(session, user_id)
    if leave_groups:
        group_memberships = match_memberships(user_id, ConversationKind.GROUP)
        session.execute(delete(ConversationMember).where(group_memberships))
    revocable_kinds = (ConversationKind.TASK, ConversationKind.PROJECT, ConversationKind.GROUP)
    membership.remove_members_without_access(session, match_memberships(user_id, *revocable_kinds))
    membership.add_project_chat_members(session, workspace_id)
    for chat_id in previous_chat_ids ^ list_chat_ids(session, user_id):
        events.publish_conversation(session, chat_id)


def close_direct_chats(session: Session, user_id: UUID) -> None:
    """Make the chats of a removed member read-only. If they rejoin, each pair starts a new one."""
    chat_ids = select(ConversationMember.conversation_id).filter_by(user_id=user_id)
    session.execute(
        update(Conversation)
        .where(Conversation.id.in_(chat_ids), Conversation.direct_key.is_not(None))
        .values(closed_at=get_current_time(), direct_key=None)
    )


def mark_read(
    session: Session, actor: Actor, conversation_id: UUID, sequence_number: int
) -> ConversationRead:
    """The position only moves forward. A viewer who is not a member has none."""
    conversation = load_conversation(session, actor, conversation_id)
    parameters = {
        "read_conversation_id": conversation_id,
        "reader_id": actor.user_id,
        "sequence_number": min(sequence_number, conversation.last_sequence_number),
        "read_at": get_current_time(),
    }
    has_advanced = session.scalar(ADVANCE_READ_POSITION_STATEMENT, parameters) is not None
    result = queries.get_conversation(session, actor, conversation_id)
    if has_advanced:
        events.publish_own_conversation(session, actor.user_id, result)
    return result


def update_settings(
    session: Session, actor: Actor, conversation_id: UUID, settings: ConversationSettingsUpdate
) -> ConversationRead:
    load_conversation(session, actor, conversation_id)
    member = session.get(ConversationMember, (conversation_id, actor.user_id), with_for_update=True)
    if member is None:
        raise ConflictError("not_following", "Only a follower can pin or mute a task thread")
    if settings.is_pinned is not None:
        member.is_pinned = settings.is_pinned
    if settings.is_muted is not None:
        member.is_muted = settings.is_muted
    result = queries.get_conversation(session, actor, conversation_id)
    events.publish_own_conversation(session, actor.user_id, result)
    return result
