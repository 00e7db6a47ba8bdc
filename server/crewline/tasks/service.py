from collections.abc import Collection
from contextlib import suppress
from typing import Any
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from crewline.attachments.service import set_task_attachments
from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.conversations import list_conversation_viewers, load_message
from crewline.authorization.projects import (
    list_project_viewers,
    load_project,
    require_active_project,
)
from crewline.authorization.tasks import (
    can_assign_clients,
    can_assign_task,
    can_edit_task,
    can_set_task_status,
    list_task_viewers,
    load_task,
)
from crewline.conversations.events import publish_conversation
from crewline.conversations.membership import add_members, remove_members_without_access
from crewline.conversations.service import create_task_thread
from crewline.core.clock import get_current_time
from crewline.core.errors import ConflictError, InvalidFieldError, NotFoundError
from crewline.core.search_tokens import build_search_tokens
from crewline.messages.activity_schemas import AssigneesActivity, DueDateActivity, StatusActivity
from crewline.messages.service import add_activity_entry
from crewline.models.conversation import Conversation, ConversationMember
from crewline.models.task import Task, TaskStatus
from crewline.models.translation import SourceKind
from crewline.notifications.service import (
    notify_assignment,
    notify_client_task,
    notify_status_change,
)
from crewline.tasks.events import publish_task, publish_task_removal
from crewline.tasks.queries import get_task
from crewline.tasks.schemas import TaskCreate, TaskRead, TaskUpdate
from crewline.tasks.transitions import STATUS_TRANSITIONS
from crewline.tasks.writing import lock_thread, lock_writable_thread, publish_change
from crewline.translation.service import queue_text_change, record_text_change
from crewline.wiki.events import publish_task_access_change
from crewline.wiki.service import set_task_links

INSERT_TASK_STATEMENT = insert(Task).on_conflict_do_nothing().returning(Task)
SEARCHED_FIELD_NAMES = {"title", "description", "tags"}
STAFF_FIELD_NAMES = {"assignee_ids", "wiki_links"}


def create_task(session: Session, actor: Actor, body: TaskCreate) -> TaskRead:
    project = load_project(session, actor, body.project_id)
    require_permission(not (actor.is_client and (body.assignee_ids or body.wiki_links)))
    task = insert_task(session, actor, body)
    if task is None:
        return get_repeated_task(session, actor, body.id)

    require_active_project(project)
    check_new_assignees(session, actor, task, task.assignee_ids)
    if body.source_message_id:
        check_source_message(session, actor, body.source_message_id)
    set_task_attachments(session, actor, task, [], body.attachment_ids)
    if body.wiki_links:
        set_task_links(session, actor, task, body.wiki_links)

    thread = create_task_thread(session, task)
    follower_ids = {actor.user_id, *task.assignee_ids}
    add_members(session, thread, follower_ids)
    queue_text_change(session, SourceKind.TASK, task.id)
    viewers = list_conversation_viewers(session, thread.id)
    response = publish_change(session, actor, task, thread, viewers)
    publish_conversation(session, thread.id, follower_ids)
    if actor.is_client:
        notify_client_task(session, actor, thread.id, viewers)
    else:
        notify_assignment(session, actor, thread.id, task.assignee_ids)
    return response


def insert_task(session: Session, actor: Actor, body: TaskCreate) -> Task | None:
    """Return None if `body.id` is taken, after any concurrent insert of it has committed."""
    current_time = get_current_time()
    values = body.model_dump(by_alias=False, exclude={"wiki_links"}) | {
        "workspace_id": actor.workspace_id,
        "creator_id": actor.user_id,
        "original_language": actor.read_language,
        "closed_by": actor.user_id if body.status is TaskStatus.DONE else None,
        "search_tokens": build_search_tokens(body.title, body.description, *body.tags),
        "created_at": current_time,
        "updated_at": current_time,
    }
    return session.scalar(INSERT_TASK_STATEMENT, values)


def get_repeated_task(session: Session, actor: Actor, task_id: UUID) -> TaskRead:
    with suppress(NotFoundError):
        task = get_task(session, actor, task_id)
        if task.creator_id == actor.user_id:
            return task
    raise ConflictError("id_conflict", f"id {task_id} is already in use")


def check_source_message(session: Session, actor: Actor, message_id: UUID) -> None:
    try:
        load_message(session, actor, message_id)
    except NotFoundError as error:
        message = f"sourceMessageId {message_id} is not a message that the caller may read"
        raise InvalidFieldError("sourceMessageId", "source_message_unavailable", message) from error


def check_new_assignees(
    session: Session, actor: Actor, task: Task, user_ids: Collection[UUID]
) -> None:
    if not user_ids:
        return
    members = {member.user_id: member for member in list_project_viewers(session, task.project_id)}
    for user_id in user_ids:
        if user_id not in members:
            message = f"assigneeIds holds {user_id}, who is not a member of the project"
            raise InvalidFieldError("assigneeIds", "assignee_not_in_project", message)
        require_permission(not members[user_id].is_client or can_assign_clients(actor))


def update_task(session: Session, actor: Actor, task_id: UUID, body: TaskUpdate) -> TaskRead:
    task = load_task(session, actor, task_id, lock=True)
    authorize_update(actor, task, body)
    thread = lock_writable_thread(session, task)
    values = body.model_dump(by_alias=False, exclude_unset=True, exclude={"wiki_links"})
    changes = {name: value for name, value in values.items() if value != getattr(task, name)}
    has_wiki_links = "wiki_links" in body.model_fields_set
    if not changes and not has_wiki_links:
        return get_task(session, actor, task_id)

    previous_assignee_ids, previous_attachment_ids = task.assignee_ids, task.attachment_ids
    if "status" in changes:
        check_transition(task.status, body.status)
    added_assignee_ids = set(body.assignee_ids) - set(previous_assignee_ids)
    check_new_assignees(session, actor, task, added_assignee_ids)
    apply_changes(actor, task, changes)
    session.flush()

    if "attachment_ids" in changes:
        set_task_attachments(session, actor, task, previous_attachment_ids, task.attachment_ids)
    if has_wiki_links:
        set_task_links(session, actor, task, body.wiki_links)
    if "title" in changes or "description" in changes:
        record_text_change(session, task)
    if set(task.assignee_ids) != set(previous_assignee_ids):
        record_reassignment(session, actor, task, thread, previous_assignee_ids)
    viewers = list_conversation_viewers(session, thread.id)
    if "due_date" in changes:
        add_activity_entry(session, actor, thread, viewers, DueDateActivity(due_date=task.due_date))
    if "status" in changes:
        add_activity_entry(session, actor, thread, viewers, StatusActivity(status=task.status))

    response = publish_change(session, actor, task, thread, viewers, previous_assignee_ids)
    notify_assignment(session, actor, thread.id, added_assignee_ids)
    if "status" in changes:
        notify_status_change(session, actor, thread.id, viewers, task.status)
    return response


def authorize_update(actor: Actor, task: Task, body: TaskUpdate) -> None:
    require_permission(can_edit_task(actor, task))
    if "status" in body.model_fields_set:
        require_permission(can_set_task_status(actor, task, body.status))
    if STAFF_FIELD_NAMES & body.model_fields_set:
        require_permission(can_assign_task(actor, task))


def check_transition(status: TaskStatus, target_status: TaskStatus) -> None:
    if target_status not in STATUS_TRANSITIONS[status]:
        message = f"status cannot change from {status} to {target_status}"
        raise ConflictError("invalid_transition", message)


def apply_changes(actor: Actor, task: Task, changes: dict[str, Any]) -> None:
    for field_name, value in changes.items():
        setattr(task, field_name, value)
    if "status" in changes:
        task.closed_by = actor.user_id if task.status is TaskStatus.DONE else None
    if SEARCHED_FIELD_NAMES & changes.keys():
        task.search_tokens = build_search_tokens(task.title, task.description, *task.tags)
    task.updated_at = get_current_time()


def record_reassignment(
    session: Session, actor: Actor, task: Task, thread: Conversation, previous_ids: list[UUID]
) -> None:
    """Update followers and access after `task.assignee_ids` changed and was flushed."""
    added_ids = [user_id for user_id in task.assignee_ids if user_id not in previous_ids]
    removed_ids = [user_id for user_id in previous_ids if user_id not in task.assignee_ids]
    if removed_ids:
        viewer_ids = {viewer.user_id for viewer in list_task_viewers(session, task.id)}
        remove_members_without_access(session, ConversationMember.conversation_id == thread.id)
        publish_task_removal(session, task, thread.id, set(removed_ids) - viewer_ids)
    add_members(session, thread, added_ids)
    activity = AssigneesActivity(added_ids=added_ids, removed_ids=removed_ids)
    viewers = list_conversation_viewers(session, thread.id)
    add_activity_entry(session, actor, thread, viewers, activity)
    publish_conversation(session, thread.id)
    publish_task_access_change(session, task)


def clear_assignments(session: Session, actor: Actor, user_id: UUID, project_id: UUID) -> None:
    """Unassign `user_id` in one project. The caller has revoked the user's access."""
    statement = select(Task).where(
        Task.project_id == project_id, Task.assignee_ids.contains([user_id])
    )
    for task in session.scalars(statement.order_by(Task.id).with_for_update(key_share=True)).all():
        task.assignee_ids = [other_id for other_id in task.assignee_ids if other_id != user_id]
        task.updated_at = get_current_time()
        if task.deleted_at:
            continue
        # An entry in each finished task would lift all of their threads to the top of the Inbox.
        if task.status is not TaskStatus.DONE:
            thread, _ = lock_thread(session, task)
            activity = AssigneesActivity(added_ids=[], removed_ids=[user_id])
            viewers = list_conversation_viewers(session, thread.id)
            add_activity_entry(session, actor, thread, viewers, activity)
        publish_task(session, task.id)
