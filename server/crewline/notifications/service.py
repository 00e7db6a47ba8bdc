"""Records who is to be notified of an event, in the transaction that causes it.

Call these functions after publishing the event's socket payloads: after-commit callbacks run in
order, so the sockets then do not wait for the job to be enqueued.
"""

from collections.abc import Collection, Iterable
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import Viewers
from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.notification import NotificationTopic
from crewline.models.task import TaskStatus
from crewline.notifications.outbox import add_deliveries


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
    session: Session, actor: Actor, thread_id: UUID, user_ids: Collection[UUID]
) -> None:
    """`user_ids` are the assignees that were added."""
    recipients = [(user_id, NotificationTopic.ASSIGNMENT) for user_id in user_ids]
    add_deliveries(session, recipients, thread_id, actor_id=actor.user_id)


def notify_client_task(session: Session, actor: Actor, thread_id: UUID, viewers: Viewers) -> None:
    """Tell the owners and managers that a client created the task."""
    recipients = [
        (viewer.user_id, NotificationTopic.ASSIGNMENT)
        for viewer in viewers
        if viewer.is_owner_or_manager
    ]
    add_deliveries(session, recipients, thread_id, actor_id=actor.user_id, is_client_task=True)


def notify_status_change(
    session: Session, actor: Actor, thread_id: UUID, viewers: Viewers, status: TaskStatus
) -> None:
    recipients = [
        (viewer.user_id, NotificationTopic.STATUS)
        for viewer, is_following in viewers.items()
        if is_following
    ]
    add_deliveries(session, recipients, thread_id, actor_id=actor.user_id, task_status=status)
