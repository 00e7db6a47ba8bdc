"""Computed columns of a conversation, for statements that join the viewer's `Membership`."""

from sqlalchemy import Text, and_, any_, case, cast, exists, func, select
from sqlalchemy.orm import aliased

from crewline.models.account import User
from crewline.models.conversation import Conversation, ConversationKind, ConversationMember
from crewline.models.message import Message
from crewline.models.project import Project, ProjectMember
from crewline.models.task import Task
from crewline.models.workspace import Membership, Role

MAX_UNREAD_COUNT = 100

# `ConversationMember` and `Membership` are the viewer's rows; these aliases are everyone else's.
OtherMember = aliased(ConversationMember, name="other_member")
OtherMembership = aliased(Membership, name="other_membership")

IS_VIEWER_MEMBER_ROW = and_(
    ConversationMember.conversation_id == Conversation.id,
    ConversationMember.user_id == Membership.user_id,
)

UNREAD_MESSAGES = (
    select(Message.sequence_number)
    .where(
        Message.conversation_id == ConversationMember.conversation_id,
        Message.sequence_number > ConversationMember.last_read_sequence_number,
        Message.author_id != ConversationMember.user_id,
        Message.deleted_at.is_(None),
        Message.activity.is_(None),
    )
    .correlate(ConversationMember)
)
HAS_NEW_ENTRIES = Conversation.last_sequence_number > ConversationMember.last_read_sequence_number
UNREAD_COUNT = case(
    (
        HAS_NEW_ENTRIES,
        select(func.count())
        .select_from(UNREAD_MESSAGES.limit(MAX_UNREAD_COUNT).subquery())
        .scalar_subquery(),
    ),
    else_=0,
)

# As text: parsing and serializing 2,000 UUID objects took a quarter of an Inbox request.
MEMBER_IDS = func.array(
    select(cast(OtherMember.user_id, Text))
    .where(OtherMember.conversation_id == Conversation.id)
    .correlate(Conversation)
    .scalar_subquery()
)

# These two apply only to a direct chat.
OTHER_PERSON_ID = (
    select(OtherMember.user_id)
    .where(
        OtherMember.conversation_id == Conversation.id, OtherMember.user_id != Membership.user_id
    )
    .correlate(Conversation, Membership)
    .scalar_subquery()
)
OTHER_PERSON_NAME = (
    select(User.display_name)
    .where(User.id == OTHER_PERSON_ID)
    .correlate_except(User)
    .scalar_subquery()
)
# Needs `Project` joined. A task thread takes its title from the task instead.
CHAT_TITLE = case(
    (Conversation.kind == ConversationKind.DIRECT, OTHER_PERSON_NAME),
    else_=func.coalesce(Conversation.name, Project.name),
)

IS_ACTIVE_CLIENT = and_(
    OtherMembership.workspace_id == Membership.workspace_id,
    OtherMembership.role == Role.CLIENT,
    OtherMembership.removed_at.is_(None),
)
TASK_HAS_CLIENT = (
    exists()
    .where(
        IS_ACTIVE_CLIENT,
        OtherMembership.user_id == any_(func.array_append(Task.assignee_ids, Task.creator_id)),
        ProjectMember.user_id == OtherMembership.user_id,
        ProjectMember.project_id == Task.project_id,
    )
    .correlate(Task, Membership)
)
GROUP_HAS_CLIENT = (
    exists()
    .where(
        IS_ACTIVE_CLIENT,
        OtherMember.user_id == OtherMembership.user_id,
        OtherMember.conversation_id == Conversation.id,
    )
    .correlate(Conversation, Membership)
)
# Needs `Task` joined.
IS_VISIBLE_TO_CLIENT = case(
    (Membership.role == Role.CLIENT, False),
    (Conversation.kind == ConversationKind.TASK, TASK_HAS_CLIENT),
    (Conversation.kind == ConversationKind.GROUP, GROUP_HAS_CLIENT),
    else_=False,
)
