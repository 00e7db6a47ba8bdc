from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from crewline.core.schemas import InputSchema, Schema
from crewline.models.translation import TranslationStatus
from crewline.tasks.summary import TaskSummary
from crewline.wiki.markdown import normalize_body
from crewline.wiki.schemas import WikiHeading

MAX_TITLE_LENGTH = 200
MAX_BODY_LENGTH = 200_000
MAX_REVISION_NUMBER = 2**31 - 1

PageTitle = Annotated[str, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
PageBody = Annotated[
    str,
    # Leading spaces are Markdown syntax.
    StringConstraints(strip_whitespace=False, max_length=MAX_BODY_LENGTH),
    BeforeValidator(lambda value: normalize_body(value) if isinstance(value, str) else value),
]
RevisionNumber = Annotated[int, Field(ge=1, le=MAX_REVISION_NUMBER)]


class WikiPageCreate(InputSchema):
    title: PageTitle
    body: PageBody = ""


class WikiPageUpdate(InputSchema):
    title: PageTitle | None = None
    body: PageBody | None = None
    # The revision that the editor started from.
    revision_number: RevisionNumber


class WikiRevisionRestore(InputSchema):
    # The page's current revision, as the caller knows it.
    revision_number: RevisionNumber


class WikiPageSummary(Schema):
    id: UUID
    title: str
    display_title: str
    revision_number: int
    # Always false for a client.
    is_shared_with_client: bool
    updated_by: UUID
    updated_at: datetime


class WikiPageRead(WikiPageSummary):
    workspace_id: UUID
    body: str
    display_body: str
    translation_status: TranslationStatus
    # Those of `body`. The headings of `display_body` have the same order and slugs.
    headings: list[WikiHeading]
    related_tasks: list[TaskSummary]
    can_edit: bool
    can_read_revisions: bool


class WikiPageRemoved(Schema):
    id: UUID


class WikiRevisionSummary(Schema):
    revision_number: int
    title: str
    author_id: UUID
    restored_revision_number: int | None
    created_at: datetime


class WikiRevisionRead(WikiRevisionSummary):
    body: str
