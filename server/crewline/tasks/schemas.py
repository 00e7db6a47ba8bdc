import unicodedata
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from crewline.attachments.schemas import AttachmentIds, AttachmentRead
from crewline.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE
from crewline.core.schemas import InputSchema, Schema
from crewline.models.task import TaskPriority, TaskStatus
from crewline.models.translation import TranslationStatus
from crewline.wiki.schemas import WikiLinkInputs, WikiLinkRead

MAX_CHECKLIST_ITEM_COUNT = 100


def normalize_tag(tag: str) -> str:
    return " ".join(unicodedata.normalize("NFC", tag).lstrip("# ").lower().split())


def remove_duplicate_tags(tags: list[str]) -> list[str]:
    return list(dict.fromkeys(tag for tag in tags if tag))


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


Title = Annotated[str, StringConstraints(min_length=1, max_length=200)]
Description = Annotated[str, StringConstraints(max_length=10_000)]
DueDate = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2999, 12, 31))]
EstimateHours = Annotated[float, Field(ge=0, le=999, multiple_of=0.25, allow_inf_nan=False)]
Tag = Annotated[str, StringConstraints(max_length=40), AfterValidator(normalize_tag)]
Tags = Annotated[list[Tag], Field(max_length=20), AfterValidator(remove_duplicate_tags)]
AssigneeIds = Annotated[list[UUID], Field(max_length=50), AfterValidator(remove_duplicate_ids)]


class TaskCreate(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    title: Title
    description: Description = ""
    status: TaskStatus = TaskStatus.TODO
    priority: TaskPriority = TaskPriority.NORMAL
    due_date: DueDate | None = None
    estimate_hours: EstimateHours | None = None
    tags: Tags = Field(default_factory=list)
    assignee_ids: AssigneeIds = Field(default_factory=list)
    attachment_ids: AttachmentIds = Field(default_factory=list)
    wiki_links: WikiLinkInputs = Field(default_factory=list)
    source_message_id: UUID | None = None


class TaskUpdate(InputSchema):
    """Only the fields that are present change. Null clears `dueDate` and `estimateHours`."""

    # The defaults are never applied, so `default_factory` keeps them out of the OpenAPI file.
    title: Title = Field(default_factory=str)
    description: Description = Field(default_factory=str)
    status: TaskStatus = Field(default_factory=lambda: TaskStatus.TODO)
    priority: TaskPriority = Field(default_factory=lambda: TaskPriority.NORMAL)
    due_date: DueDate | None = None
    estimate_hours: EstimateHours | None = None
    tags: Tags = Field(default_factory=list)
    assignee_ids: AssigneeIds = Field(default_factory=list)
    attachment_ids: AttachmentIds = Field(default_factory=list)
    wiki_links: WikiLinkInputs = Field(default_factory=list)


class TaskFilters(InputSchema):
    project_id: UUID | None = None
    status: TaskStatus | None = None
    assignee_id: UUID | None = None
    tag: Tag | None = None
    priority: TaskPriority | None = None
    due_from: date | None = None
    due_to: date | None = None
    is_unassigned: bool = False
    is_undated: bool = False
    is_open: bool = Field(False, description="Not done, and in a project that is not archived")
    can_close: bool = Field(False, description="The caller may set the task to done")
    q: str = Field("", max_length=200, description="Word prefixes of title, description or tags")


class TaskListQuery(TaskFilters):
    sort: Literal["newest", "dueDate"] = "newest"
    cursor: str | None = Field(None, max_length=2000)
    limit: int = Field(DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ChecklistItem(Schema):
    id: UUID
    text: str
    is_done: bool


class ChecklistItemCreate(InputSchema):
    id: UUID = Field(default_factory=uuid4)
    text: Title


class ChecklistItemUpdate(InputSchema):
    text: Title | None = None
    is_done: bool | None = None


class SourceMessage(Schema):
    id: UUID
    conversation_id: UUID


class TaskRead(Schema):
    id: UUID
    project_id: UUID
    conversation_id: UUID
    title: str
    description: str
    display_title: str
    display_description: str
    translation_status: TranslationStatus
    status: TaskStatus
    priority: TaskPriority
    due_date: date | None
    estimate_hours: float | None
    tags: list[str]
    creator_id: UUID
    assignee_ids: list[UUID]
    closed_by: UUID | None
    checklist: list[ChecklistItem]
    attachment_ids: list[UUID]
    attachments: list[AttachmentRead]
    wiki_links: list[WikiLinkRead]
    # Null for a viewer who may not read the message.
    source_message: SourceMessage | None
    comment_count: int
    is_following: bool
    is_archived: bool
    allowed_statuses: list[TaskStatus]
    can_edit: bool
    can_assign: bool
    can_delete: bool
    created_at: datetime
    updated_at: datetime


class StatusTotal(Schema):
    status: TaskStatus
    task_count: int
    estimate_hours: float


class TaskTotals(Schema):
    items: list[StatusTotal]


class TaskTags(Schema):
    items: list[str]


class TaskRemoved(Schema):
    id: UUID
    conversation_id: UUID
    project_id: UUID


class TaskThreadUpdated(Schema):
    id: UUID
    comment_count: int
    is_following: bool
