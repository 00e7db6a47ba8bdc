from collections import defaultdict
from collections.abc import Collection, Hashable
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import Viewers, list_conversation_viewers
from crewline.models.conversation import Conversation
from crewline.models.task import Task
from crewline.realtime.event_types import define_server_event
from crewline.realtime.publisher import publish_event, publish_personalized_event
from crewline.realtime.rooms import get_conversation_room, get_project_room, get_user_room
from crewline.tasks.builder import TaskBuilder, TaskRow
from crewline.tasks.queries import TASK_ROWS_STATEMENT
from crewline.tasks.schemas import TaskRead, TaskRemoved, TaskThreadUpdated

TASK_UPDATED = define_server_event("task.updated", TaskRead)
TASK_REMOVED = define_server_event("task.removed", TaskRemoved)
TASK_THREAD_UPDATED = define_server_event("task.thread_updated", TaskThreadUpdated)


def list_rooms(
    viewer: Actor, project_id: UUID, conversation_id: UUID, *, is_involved: bool
) -> list[str]:
    """An involved viewer has the task in My tasks or the Inbox, and so needs no joined room."""
    if is_involved or viewer.is_owner_or_manager:
        return [get_user_room(viewer.user_id)]
    return [
        get_project_room(project_id, viewer.user_id),
        get_conversation_room(conversation_id, viewer.user_id),
    ]


def publish_task_row(
    session: Session,
    row: TaskRow,
    viewers: Viewers,
    previous_assignee_ids: Collection[UUID] = (),
) -> dict[UUID, TaskRead]:
    """`viewers` maps each recipient to whether they follow. Return the payloads by user id."""
    task = row.task
    builder = TaskBuilder(session, [task], viewers)
    involved_ids = {task.creator_id, *task.assignee_ids, *previous_assignee_ids}
    groups: dict[Hashable, list[Actor]] = defaultdict(list)
    for viewer, is_following in viewers.items():
        groups[builder.get_view_key(task, viewer), is_following].append(viewer)

    payloads = {}
    deliveries = []
    for group in groups.values():
        payload = builder.build(row, group[0], is_following=viewers[group[0]])
        rooms = []
        for viewer in group:
            payloads[viewer.user_id] = payload
            is_involved = payload.is_following or viewer.user_id in involved_ids
            rooms += list_rooms(
                viewer, task.project_id, row.conversation_id, is_involved=is_involved
            )
        deliveries.append((payload, rooms))
    publish_personalized_event(session, TASK_UPDATED, deliveries)
    return payloads


def publish_task(
    session: Session, task_id: UUID, previous_assignee_ids: Collection[UUID] = ()
) -> None:
    """Do nothing for a task that has been deleted."""
    statement = TASK_ROWS_STATEMENT.where(Task.id == task_id, Task.deleted_at.is_(None))
    if columns := session.execute(statement).one_or_none():
        row = TaskRow(*columns)
        viewers = list_conversation_viewers(session, row.conversation_id)
        publish_task_row(session, row, viewers, previous_assignee_ids)


def publish_task_removal(
    session: Session, task: Task, conversation_id: UUID, user_ids: Collection[UUID]
) -> None:
    payload = TaskRemoved(id=task.id, conversation_id=conversation_id, project_id=task.project_id)
    publish_event(session, TASK_REMOVED, payload, [get_user_room(user_id) for user_id in user_ids])


def publish_comment_count(session: Session, conversation: Conversation, viewers: Viewers) -> None:
    """`viewers` maps each recipient to whether they follow, which a comment can change."""
    task_id, project_id = conversation.task_id, conversation.project_id
    if task_id is None or project_id is None:
        return
    deliveries = (
        (
            TaskThreadUpdated(
                id=task_id, comment_count=conversation.message_count, is_following=is_following
            ),
            list_rooms(viewer, project_id, conversation.id, is_involved=is_following),
        )
        for viewer, is_following in viewers.items()
    )
    publish_personalized_event(session, TASK_THREAD_UPDATED, deliveries)
