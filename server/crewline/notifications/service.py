"""Records who is to be notified of an event, in the transaction that causes it.

Call these functions after publishing the event's socket payloads: after-commit callbacks run in
order, so the sockets then do not wait for the job to be enqueued.
"""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.projects import IS_ACTIVE_MEMBER, IS_OWNER_OR_MANAGER
from crewline.models.conversation import Conversation, ConversationMember
from crewline.models.message import Message
from crewline.models.notification import NotificationTopic
from crewline.models.task import Task
from crewline.models.workspace import Membership
from crewline.notifications.outbox import add_deliveries

THREAD_ID_STATEMENT = select(Conversation.id).where(Conversation.task_id == bindparam("task_id"))
FOLLOWER_IDS_STATEMENT = select(ConversationMember.user_id).where(
    ConversationMember.conversation_id == bindparam("conversation_id")
)


def get_thread_id(session: Session, task: Task) -> UUID:
    return session.scalars(THREAD_ID_STATEMENT, {"task_id": task.id}).one()


def notify_message(
    session: Session,
    actor: Actor,
    message: Message,
    conversation: Conversation,
    members: Iterable[Actor],
    mentioned_ids: Collection[UUID],
) -> None:
    recipients = [(user_id, NotificationTopic.MENTION) for user_id in mentioned_ids]
    recipients += [(member.user_id, NotificationTopic.MESSAGE) for member in members]
    add_deliveries(
        session, recipients, conversation.id, actor_id=actor.user_id, message_id=message.id
    )


def notify_new_mentions(
    session: Session, actor: Actor, message: Message, user_ids: Collection[UUID]
) -> None:
    """`user_ids` are the mentions that an edit added."""
    recipients = [(user_id, NotificationTopic.MENTION) for user_id in user_ids]
    add_deliveries(
        session, recipients, message.conversation_id, actor_id=actor.user_id, message_id=message.id
    )


def notify_assignment(
    session: Session, actor: Actor, task: Task, user_ids: Collection[UUID]
) -> None:
    """`user_ids` are the assignees that were added. The task's thread must exist."""
    if not user_ids:
        return
    recipients = [(user_id, NotificationTopic.ASSIGNMENT) for user_id in user_ids]
    add_deliveries(session, recipients, get_thread_id(session, task), actor_id=actor.user_id)


def notify_client_task(session: Session, actor: Actor, task: Task) -> None:
    """Tell the owners and managers that a client created `task`. Its thread must exist."""
    user_ids = session.scalars(
        select(Membership.user_id).where(
            Membership.workspace_id == task.workspace_id, IS_ACTIVE_MEMBER, IS_OWNER_OR_MANAGER
        )
    )
    recipients = [(user_id, NotificationTopic.ASSIGNMENT) for user_id in user_ids]
    thread_id = get_thread_id(session, task)
    add_deliveries(session, recipients, thread_id, actor_id=actor.user_id, is_client_task=True)


def notify_status_change(
    session: Session, actor: Actor, task: Task, conversation: Conversation
) -> None:
    """Tell the followers of `task` its current status."""
    user_ids = session.scalars(FOLLOWER_IDS_STATEMENT, {"conversation_id": conversation.id})
    recipients = [(user_id, NotificationTopic.STATUS) for user_id in user_ids]
    add_deliveries(
        session, recipients, conversation.id, actor_id=actor.user_id, task_status=task.status
    )
