"""The changes of a task that its thread records."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from crewline.core.schemas import Schema
from crewline.models.task import TaskStatus


class StatusActivity(Schema):
    kind: Literal["status"] = "status"
    status: TaskStatus


class AssigneesActivity(Schema):
    kind: Literal["assignees"] = "assignees"
    added_ids: list[UUID]
    removed_ids: list[UUID]


class DueDateActivity(Schema):
    kind: Literal["due_date"] = "due_date"
    due_date: date | None


Activity = Annotated[
    StatusActivity | AssigneesActivity | DueDateActivity, Field(discriminator="kind")
]
