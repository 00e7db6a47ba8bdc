from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.conversations import list_conversation_viewers
from crewline.authorization.tasks import (
    can_delete_tasks,
    list_task_viewers,
    load_restorable_task,
    load_task,
)
from crewline.conversations.events import publish_conversation
from crewline.conversations.membership import remove_members_without_access
from crewline.core.clock import get_current_time
from crewline.models.conversation import ConversationMember
from crewline.models.task import Task
from crewline.tasks.events import publish_task_removal
from crewline.tasks.schemas import TaskRead
from crewline.tasks.writing import lock_writable_thread, publish_change
from crewline.wiki.events import publish_task_access_change

RESTORE_PERIOD = timedelta(days=7)


def delete_task(session: Session, actor: Actor, task_id: UUID) -> None:
    task = load_task(session, actor, task_id, lock=True)
    require_permission(can_delete_tasks(actor))
    thread = lock_writable_thread(session, task)
    viewer_ids = [viewer.user_id for viewer in list_task_viewers(session, task_id)]
    task.deleted_at = task.updated_at = get_current_time()
    session.flush()
    publish_task_removal(session, task, thread.id, viewer_ids)
    publish_task_access_change(session, task)


def restore_task(session: Session, actor: Actor, task_id: UUID) -> TaskRead:
    task = load_restorable_task(session, actor, task_id)
    require_permission(can_delete_tasks(actor))
    thread = lock_writable_thread(session, task)
    task.deleted_at = None
    task.updated_at = get_current_time()
    session.flush()
    remove_members_without_access(session, ConversationMember.conversation_id == thread.id)
    publish_conversation(session, thread.id)
    publish_task_access_change(session, task)
    viewers = list_conversation_viewers(session, thread.id)
    return publish_change(session, actor, task, thread, viewers)


def purge_deleted_tasks(session: Session) -> None:
    """Threads and translations cascade. The tasks' files become unattached uploads and expire."""
    cutoff_time = get_current_time() - RESTORE_PERIOD
    session.execute(delete(Task).where(Task.deleted_at < cutoff_time))
