from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from crewline.core.schemas import InputSchema, LanguageCode, Schema

ProjectName = Annotated[str, StringConstraints(min_length=1, max_length=80)]


class ProjectCreate(InputSchema):
    name: ProjectName
    language: LanguageCode


class ProjectUpdate(InputSchema):
    name: ProjectName | None = None
    language: LanguageCode | None = None
    archived: bool | None = None


class ProjectRead(Schema):
    id: UUID
    name: str
    language: str
    archived: bool
    created_at: datetime
    # The project chat. Null for a client viewer.
    conversation_id: UUID | None
    # The members whom the viewer may see, owners and managers included, ordered by name.
    member_ids: list[UUID]
    can_edit: bool
    can_archive: bool
    can_manage_members: bool
    can_create_tasks: bool


class ProjectRemoved(Schema):
    id: UUID


class ProjectTaskCounts(Schema):
    """Counts of the tasks that the viewer may see."""

    project_id: UUID
    open_count: int
    done_count: int
