from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from crewline.core.schemas import InputSchema, Schema
from crewline.messages.schemas import MAX_SEQUENCE_NUMBER, MessagePreview
from crewline.models.conversation import ConversationKind
from crewline.models.task import TaskStatus
from crewline.models.translation import TranslationStatus

MAX_MEMBERS_PER_REQUEST = 500

GroupName = Annotated[str, StringConstraints(min_length=1, max_length=60)]
MemberIds = Annotated[list[UUID], Field(min_length=1, max_length=MAX_MEMBERS_PER_REQUEST)]


class InboxFilter(StrEnum):
    ALL = "all"
    TASKS = "tasks"
    CHATS = "chats"


class ConversationCreate(InputSchema):
    kind: Literal["direct", "group"]
    # The other members; the caller is always added.
    member_ids: MemberIds
    name: GroupName | None = None


class GroupUpdate(InputSchema):
    name: GroupName


class GroupMembersAddition(InputSchema):
    member_ids: MemberIds


class ConversationSettingsUpdate(InputSchema):
    is_pinned: bool | None = None
    is_muted: bool | None = None


class ReadStateUpdate(InputSchema):
    sequence_number: Annotated[int, Field(ge=0, le=MAX_SEQUENCE_NUMBER)]


class ConversationRead(Schema):
    """A conversation as one viewer sees it."""

    id: UUID
    kind: ConversationKind
    # The task's title in the viewer's language, or the name of the group, project or other person.
    title: str
    name: str | None
    task_id: UUID | None
    task_status: TaskStatus | None
    project_id: UUID | None
    project_name: str | None
    member_ids: list[str]
    last_message: MessagePreview | None
    # Of the title and the preview together; "pending" while either one is.
    translation_status: TranslationStatus
    last_message_at: datetime
    last_sequence_number: int
    last_read_sequence_number: int
    # Counted up to 100.
    unread_count: int
    # False for a task thread that the viewer does not follow, which is not in their Inbox.
    is_member: bool
    is_pinned: bool
    is_muted: bool
    # True if a client other than the viewer reads this task thread or group. False for clients.
    is_visible_to_client: bool
    can_post: bool
    can_manage: bool


class ConversationRemoval(Schema):
    id: UUID


class UnreadConversations(Schema):
    conversation_ids: list[UUID]
