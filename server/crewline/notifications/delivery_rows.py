"""A delivery with the rows that it refers to, as they are now."""

from typing import NamedTuple

from sqlalchemy import and_, any_, case, func, not_, or_, select
from sqlalchemy.orm import aliased

from crewline.authorization.conversations import CONVERSATION_ACCESS
from crewline.authorization.projects import IS_OWNER_OR_MANAGER
from crewline.models.account import User
from crewline.models.conversation import Conversation, ConversationMember
from crewline.models.message import Message
from crewline.models.notification import (
    Delivery,
    NotificationChannel,
    NotificationSettings,
    NotificationTopic,
)
from crewline.models.project import Project
from crewline.models.task import Task, TaskStatus
from crewline.models.workspace import Membership
from crewline.notifications.preferences import match_enabled_delivery


class DeliveryRow(NamedTuple):
    delivery: Delivery
    recipient: User
    settings: NotificationSettings | None
    conversation: Conversation
    message: Message | None
    task: Task | None
    project_name: str | None
    actor_name: str | None
    is_read: bool


ActingUser = aliased(User)

IS_READ = func.coalesce(
    ConversationMember.last_read_sequence_number >= Message.sequence_number, False
)

# Selects only the deliveries whose recipient sees the subject.
VISIBLE_DELIVERY_ROWS = (
    select(
        Delivery,
        User,
        NotificationSettings,
        Conversation,
        Message,
        Task,
        Project.name,
        ActingUser.display_name,
        IS_READ,
    )
    .select_from(Delivery)
    .join(User, User.id == Delivery.user_id)
    .join(Conversation, Conversation.id == Delivery.conversation_id)
    .join(Membership, and_(Membership.user_id == Delivery.user_id, CONVERSATION_ACCESS))
    .outerjoin(NotificationSettings, NotificationSettings.user_id == Delivery.user_id)
    .outerjoin(Message, Message.id == Delivery.message_id)
    .outerjoin(Task, Task.id == Conversation.task_id)
    .outerjoin(Project, Project.id == Conversation.project_id)
    .outerjoin(ActingUser, ActingUser.id == Delivery.actor_id)
    .outerjoin(
        ConversationMember,
        and_(
            ConversationMember.conversation_id == Delivery.conversation_id,
            ConversationMember.user_id == Delivery.user_id,
        ),
    )
    .where(Message.deleted_at.is_(None))
)

IS_ASSIGNEE = User.id == any_(Task.assignee_ids)

# A condition on `User`, `Task` and `Project`.
IS_DUE_SOON_RECIPIENT = and_(
    Task.status != TaskStatus.DONE,
    ~Project.archived,
    or_(IS_ASSIGNEE, and_(func.cardinality(Task.assignee_ids) == 0, User.id == Task.creator_id)),
)

# The event still concerns the recipient, who still has its channel and topic enabled.
IS_SENDABLE = and_(
    case(
        (Delivery.topic == NotificationTopic.MENTION, User.id == any_(Message.mentions)),
        (Delivery.is_client_task, IS_OWNER_OR_MANAGER),
        (Delivery.topic == NotificationTopic.ASSIGNMENT, IS_ASSIGNEE),
        (
            Delivery.topic == NotificationTopic.DUE_SOON,
            and_(Task.due_date == Delivery.due_date, IS_DUE_SOON_RECIPIENT),
        ),
        else_=ConversationMember.user_id.is_not(None),
    ),
    # For push the app decides, from `isRead`.
    not_(
        and_(
            Delivery.topic == NotificationTopic.MESSAGE,
            Delivery.channel != NotificationChannel.PUSH,
            IS_READ,
        )
    ),
    match_enabled_delivery(Delivery.channel, Delivery.topic),
)
