"""Writes the delivery rows of an event, in one statement whatever the number of recipients."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import (
    Boolean,
    Date,
    DateTime,
    Text,
    Uuid,
    and_,
    bindparam,
    case,
    func,
    select,
    true,
)
from sqlalchemy.dialects.postgresql import ARRAY, Insert, distinct_on, insert
from sqlalchemy.orm import Session

from crewline.core.celery_app import enqueue_job
from crewline.core.clock import get_current_time
from crewline.models.account import User
from crewline.models.conversation import Conversation
from crewline.models.notification import Delivery, NotificationChannel, NotificationTopic
from crewline.models.task import TaskStatus
from crewline.notifications.preferences import list_available_channels, match_enabled_delivery

DISPATCH_JOB_NAME = "notifications.dispatch_deliveries"
SEND_JOB_NAME = "notifications.send_deliveries"

# A new-message e-mail waits this long for further messages, and for the recipient to read them.
EMAIL_BATCH_DELAY = timedelta(minutes=5)


def build_insert_statement() -> Insert:
    recipients = (
        func.unnest(
            bindparam("recipient_ids", type_=ARRAY(Uuid)), bindparam("topics", type_=ARRAY(Text))
        )
        .table_valued("user_id", "topic")
        .render_derived("recipients")
    )
    channels = (
        func.unnest(bindparam("channels", type_=ARRAY(Text)))
        .table_valued("channel")
        .render_derived("channels")
    )
    topic, channel = recipients.c.topic, channels.c.channel
    current_time = bindparam("current_time", type_=DateTime(timezone=True))
    is_batched = and_(channel == NotificationChannel.EMAIL, topic == NotificationTopic.MESSAGE)
    values = {
        Delivery.id: func.gen_random_uuid(),
        Delivery.user_id: User.id,
        Delivery.channel: channel,
        Delivery.topic: topic,
        Delivery.conversation_id: Conversation.id,
        Delivery.message_id: bindparam("event_message_id", type_=Uuid),
        Delivery.actor_id: bindparam("event_actor_id", type_=Uuid),
        Delivery.is_client_task: bindparam("event_is_client_task", type_=Boolean),
        Delivery.task_status: bindparam("event_task_status", type_=Text),
        Delivery.due_date: bindparam("event_due_date", type_=Date),
        Delivery.created_at: current_time,
        Delivery.next_attempt_at: case(
            (is_batched, current_time + EMAIL_BATCH_DELAY), else_=current_time
        ),
    }
    rows = (
        select(*values.values())
        .select_from(recipients)
        .join(User, User.id == recipients.c.user_id)
        .join(Conversation, Conversation.id == bindparam("event_conversation_id"))
        .join(channels, true())
        .where(match_enabled_delivery(channel, topic))
        # One row per user and channel, in which a mention outranks a new message.
        .ext(distinct_on(User.id, channel))
        .order_by(User.id, channel, topic != NotificationTopic.MENTION)
    )
    return (
        insert(Delivery)
        .from_select(list(values), rows)
        .on_conflict_do_nothing()
        .execution_options(preserve_rowcount=True)
    )


INSERT_DELIVERIES_STATEMENT = build_insert_statement()


def add_deliveries(
    session: Session,
    recipients: Sequence[tuple[UUID, NotificationTopic]],
    conversation_id: UUID,
    *,
    actor_id: UUID | None = None,
    message_id: UUID | None = None,
    is_client_task: bool = False,
    task_status: TaskStatus | None = None,
    due_date: date | None = None,
) -> None:
    """Add a row for each channel that a recipient has enabled. `actor_id` gets none."""
    recipients = [(user_id, topic) for user_id, topic in recipients if user_id != actor_id]
    if not recipients:
        return
    parameters = {
        "recipient_ids": [user_id for user_id, _ in recipients],
        "topics": [topic for _, topic in recipients],
        "channels": list_available_channels(),
        "current_time": get_current_time(),
        "event_conversation_id": conversation_id,
        "event_message_id": message_id,
        "event_actor_id": actor_id,
        "event_is_client_task": is_client_task,
        "event_task_status": task_status,
        "event_due_date": due_date,
    }
    session.flush()
    if session.connection().execute(INSERT_DELIVERIES_STATEMENT, parameters).rowcount:
        enqueue_job(session, DISPATCH_JOB_NAME)
