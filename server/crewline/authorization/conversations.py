"""Who sees a conversation and its messages."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, or_, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import ACTORS_STATEMENT, Actor
from crewline.authorization.projects import IS_ACTIVE_MEMBER, IS_STAFF, match_project_member
from crewline.authorization.tasks import TASK_ACCESS
from crewline.core.errors import NotFoundError
from crewline.models.conversation import Conversation, ConversationKind, ConversationMember
from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.workspace import Membership

# Each viewer of a conversation, and whether they are a member; a task thread has other viewers too.
Viewers = Mapping[Actor, bool]

IS_CONVERSATION_MEMBER = (
    exists()
    .where(
        ConversationMember.conversation_id == Conversation.id,
        ConversationMember.user_id == Membership.user_id,
    )
    .correlate_except(ConversationMember)
)

# An owner can accept the invitation of a removed member, so rejoining must restore no private chat.
HAS_JOINED_BEFORE_CLOSING = or_(
    Conversation.closed_at.is_(None), Membership.joined_at < Conversation.closed_at
)

CONVERSATION_ACCESS = and_(
    Membership.workspace_id == Conversation.workspace_id,
    IS_ACTIVE_MEMBER,
    case(
        (
            Conversation.kind == ConversationKind.TASK,
            exists().where(Task.id == Conversation.task_id, TASK_ACCESS).correlate_except(Task),
        ),
        (
            Conversation.kind == ConversationKind.PROJECT,
            and_(IS_STAFF, match_project_member(Conversation.project_id)),
        ),
        else_=and_(IS_CONVERSATION_MEMBER, HAS_JOINED_BEFORE_CLOSING),
    ),
)

VISIBLE_CONVERSATION_STATEMENT = (
    select(Conversation)
    .join(Membership, CONVERSATION_ACCESS)
    .where(
        Membership.user_id == bindparam("user_id"), Conversation.id == bindparam("conversation_id")
    )
)
LOCKED_CONVERSATION_STATEMENT = VISIBLE_CONVERSATION_STATEMENT.with_for_update(
    of=Conversation, key_share=True
)
CONVERSATION_VIEWERS_STATEMENT = (
    ACTORS_STATEMENT.add_columns(IS_CONVERSATION_MEMBER)
    .join(Conversation, CONVERSATION_ACCESS)
    .where(Conversation.id == bindparam("conversation_id"))
)
VISIBLE_MESSAGE_STATEMENT = (
    select(Message, Conversation)
    .select_from(Message)
    .join(Conversation, Conversation.id == Message.conversation_id)
    .join(Membership, CONVERSATION_ACCESS)
    .where(Membership.user_id == bindparam("user_id"), Message.id == bindparam("message_id"))
)


def load_conversation(
    session: Session, actor: Actor, conversation_id: UUID, *, lock: bool = False
) -> Conversation:
    statement = LOCKED_CONVERSATION_STATEMENT if lock else VISIBLE_CONVERSATION_STATEMENT
    parameters = {"user_id": actor.user_id, "conversation_id": conversation_id}
    conversation = session.scalar(statement, parameters)
    if conversation is None:
        raise NotFoundError("Conversation")
    return conversation


def load_message(session: Session, actor: Actor, message_id: UUID) -> tuple[Message, Conversation]:
    parameters = {"user_id": actor.user_id, "message_id": message_id}
    row = session.execute(VISIBLE_MESSAGE_STATEMENT, parameters).one_or_none()
    if row is None:
        raise NotFoundError("Message")
    return row.Message, row.Conversation


def list_conversation_viewers(session: Session, conversation_id: UUID) -> dict[Actor, bool]:
    rows = session.execute(CONVERSATION_VIEWERS_STATEMENT, {"conversation_id": conversation_id})
    return {Actor(*actor_values): is_member for *actor_values, is_member in rows}


def can_manage_group(actor: Actor, kind: ConversationKind, creator_id: UUID | None) -> bool:
    """Whether `actor`, who sees the conversation, may rename it and change its members."""
    is_staff_creator = creator_id == actor.user_id and not actor.is_client
    return kind is ConversationKind.GROUP and (actor.is_owner_or_manager or is_staff_creator)
