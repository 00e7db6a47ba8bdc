"""Builds `TaskRead` for responses and events alike."""

from collections.abc import Collection, Hashable, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.attachments.queries import get_attachments
from crewline.authorization.actor import Actor
from crewline.authorization.conversations import CONVERSATION_ACCESS
from crewline.authorization.tasks import (
    can_assign_task,
    can_delete_tasks,
    can_edit_task,
)
from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.translation import SourceField, TranslationStatus
from crewline.models.workspace import Membership
from crewline.tasks.schemas import SourceMessage, TaskRead
from crewline.tasks.transitions import list_allowed_statuses
from crewline.translation.lookup import combine_statuses, localize_texts
from crewline.translation.sources import list_source_texts
from crewline.wiki.queries import get_task_links


class TaskRow(NamedTuple):
    """A task with the columns of its thread and its project that `TaskRead` holds."""

    task: Task
    conversation_id: UUID
    comment_count: int
    is_archived: bool


def get_source_messages(
    session: Session, tasks: Collection[Task], viewers: Collection[Actor]
) -> dict[tuple[UUID | None, UUID], SourceMessage]:
    """Map `(message_id, user_id)` to the message, for each viewer who may read it."""
    message_ids = [task.source_message_id for task in tasks if task.source_message_id]
    if not message_ids:
        return {}
    rows = session.execute(
        select(Message.id, Message.conversation_id, Membership.user_id)
        .select_from(Message)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .join(Membership, CONVERSATION_ACCESS)
        .where(
            Message.id.in_(message_ids),
            Message.deleted_at.is_(None),
            Membership.user_id.in_([viewer.user_id for viewer in viewers]),
        )
    )
    return {(row.id, row.user_id): SourceMessage.model_validate(row) for row in rows}


class TaskBuilder:
    """Loads what `tasks` refer to once, so that `build` runs no query for any of `viewers`."""

    def __init__(self, session: Session, tasks: Sequence[Task], viewers: Collection[Actor]) -> None:
        languages = {viewer.read_language for viewer in viewers}
        sources = [source for task in tasks for source in list_source_texts(task)]
        attachment_ids = [attachment_id for task in tasks for attachment_id in task.attachment_ids]
        self.texts = localize_texts(session, sources, languages)
        self.attachments = get_attachments(session, attachment_ids)
        self.wiki_links = get_task_links(session, [task.id for task in tasks], languages)
        self.source_messages = get_source_messages(session, tasks, viewers)

    def get_view_key(self, task: Task, viewer: Actor) -> Hashable:
        """Return all that `build` reads from `viewer`. Equal keys give equal payloads."""
        return (
            viewer.role,
            viewer.read_language,
            viewer.user_id == task.creator_id,
            viewer.user_id in task.assignee_ids,
            (task.source_message_id, viewer.user_id) in self.source_messages,
        )

    def build(self, row: TaskRow, viewer: Actor, *, is_following: bool) -> TaskRead:
        task, is_writable = row.task, not row.is_archived
        display_title, display_description, translation_status = self.get_display_texts(
            task, viewer
        )
        return TaskRead(
            id=task.id,
            project_id=task.project_id,
            conversation_id=row.conversation_id,
            title=task.title,
            description=task.description,
            display_title=display_title,
            display_description=display_description,
            translation_status=translation_status,
            status=task.status,
            priority=task.priority,
            due_date=task.due_date,
            estimate_hours=task.estimate_hours,
            tags=task.tags,
            creator_id=task.creator_id,
            assignee_ids=task.assignee_ids,
            closed_by=task.closed_by,
            checklist=task.checklist,
            attachment_ids=task.attachment_ids,
            attachments=[
                self.attachments[attachment_id]
                for attachment_id in task.attachment_ids
                if attachment_id in self.attachments
            ],
            wiki_links=self.wiki_links[task.id, viewer.read_language],
            source_message=self.source_messages.get((task.source_message_id, viewer.user_id)),
            comment_count=row.comment_count,
            is_following=is_following,
            is_archived=row.is_archived,
            allowed_statuses=list_allowed_statuses(viewer, task) if is_writable else [],
            can_edit=is_writable and can_edit_task(viewer, task),
            can_assign=is_writable and can_assign_task(viewer, task),
            can_delete=is_writable and can_delete_tasks(viewer),
            created_at=task.created_at,
            updated_at=task.updated_at,
        )

    def get_display_texts(self, task: Task, viewer: Actor) -> tuple[str, str, TranslationStatus]:
        if viewer.user_id == task.creator_id:
            return task.title, task.description, TranslationStatus.NONE
        title = self.texts[task.id, SourceField.TITLE, viewer.read_language]
        description = self.texts[task.id, SourceField.DESCRIPTION, viewer.read_language]
        return title.text, description.text, combine_statuses(title, description)
