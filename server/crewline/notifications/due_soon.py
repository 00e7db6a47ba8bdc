"""Finds the tasks whose due-soon notice is to go out."""

from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from crewline.authorization.tasks import TASK_ACCESS
from crewline.core.clock import get_current_time
from crewline.models.account import User
from crewline.models.conversation import Conversation
from crewline.models.notification import Delivery, NotificationTopic
from crewline.models.project import Project
from crewline.models.task import Task
from crewline.models.workspace import Membership
from crewline.notifications.delivery_rows import IS_DUE_SOON_RECIPIENT
from crewline.notifications.outbox import add_deliveries

DUE_TIME = time(9)

HAS_NOTICE = exists().where(
    Delivery.conversation_id == Conversation.id,
    Delivery.user_id == User.id,
    Delivery.due_date == Task.due_date,
)
UNNOTIFIED_RECIPIENTS = (
    select(Conversation.id, Task.due_date, User.id, User.time_zone)
    .select_from(Task)
    .join(Project, Project.id == Task.project_id)
    .join(Conversation, Conversation.task_id == Task.id)
    .join(Membership, TASK_ACCESS)
    .join(User, User.id == Membership.user_id)
    .where(IS_DUE_SOON_RECIPIENT, ~HAS_NOTICE)
    # Concurrent scans insert in one order, and so cannot deadlock.
    .order_by(Task.id, User.id)
)


def get_next_due_date(time_zone: str, current_time: datetime) -> date:
    """The date whose `DUE_TIME` comes next in `time_zone`."""
    local_datetime = current_time.astimezone(ZoneInfo(time_zone))
    has_passed_today = local_datetime.time() >= DUE_TIME
    return local_datetime.date() + timedelta(days=1 if has_passed_today else 0)


def add_due_soon_deliveries(session: Session, workspace_id: UUID | None = None) -> None:
    """Safe to run concurrently: a unique index admits one notice per due date and channel."""
    current_time = get_current_time()
    # In every time zone, the next due date lies in this range.
    first_date, last_date = current_time.date(), current_time.date() + timedelta(days=2)
    statement = UNNOTIFIED_RECIPIENTS.where(Task.due_date.between(first_date, last_date))
    if workspace_id:
        statement = statement.where(Task.workspace_id == workspace_id)
    for thread_id, due_date, user_id, time_zone in session.execute(statement).all():
        if due_date == get_next_due_date(time_zone, current_time):
            recipients = [(user_id, NotificationTopic.DUE_SOON)]
            add_deliveries(session, recipients, thread_id, due_date=due_date)
