"""Each write changes one item under the task's row lock, so concurrent writes all survive."""

from collections.abc import Callable
from uuid import UUID

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.conversations import list_conversation_viewers
from crewline.authorization.tasks import can_edit_task, load_task
from crewline.core.clock import get_current_time
from crewline.core.errors import InvalidFieldError, NotFoundError
from crewline.tasks.schemas import (
    MAX_CHECKLIST_ITEM_COUNT,
    ChecklistItem,
    ChecklistItemCreate,
    ChecklistItemUpdate,
    TaskRead,
)
from crewline.tasks.writing import lock_writable_thread, publish_change

ItemsById = dict[UUID, ChecklistItem]


def edit_checklist(
    session: Session, actor: Actor, task_id: UUID, edit_items: Callable[[ItemsById], object]
) -> TaskRead:
    task = load_task(session, actor, task_id, lock=True)
    require_permission(can_edit_task(actor, task))
    thread = lock_writable_thread(session, task)
    items = {item.id: item for item in map(ChecklistItem.model_validate, task.checklist)}
    edit_items(items)
    task.checklist = [item.model_dump(mode="json") for item in items.values()]
    task.updated_at = get_current_time()
    viewers = list_conversation_viewers(session, thread.id)
    return publish_change(session, actor, task, thread, viewers)


def add_item(session: Session, actor: Actor, task_id: UUID, body: ChecklistItemCreate) -> TaskRead:
    def append_item(items: ItemsById) -> None:
        items.setdefault(body.id, ChecklistItem(id=body.id, text=body.text, is_done=False))
        if len(items) > MAX_CHECKLIST_ITEM_COUNT:
            message = f"A checklist holds at most {MAX_CHECKLIST_ITEM_COUNT} items"
            raise InvalidFieldError("text", "checklist_full", message)

    return edit_checklist(session, actor, task_id, append_item)


def update_item(
    session: Session, actor: Actor, task_id: UUID, item_id: UUID, body: ChecklistItemUpdate
) -> TaskRead:
    def replace_item(items: ItemsById) -> None:
        if item_id not in items:
            raise NotFoundError("Checklist item")
        changes = body.model_dump(by_alias=False, exclude_none=True)
        items[item_id] = items[item_id].model_copy(update=changes)

    return edit_checklist(session, actor, task_id, replace_item)


def delete_item(session: Session, actor: Actor, task_id: UUID, item_id: UUID) -> TaskRead:
    return edit_checklist(session, actor, task_id, lambda items: items.pop(item_id, None))
