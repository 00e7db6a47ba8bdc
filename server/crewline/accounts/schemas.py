from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, StringConstraints
from pydantic_core import PydanticCustomError

from crewline.core.schemas import InputSchema, LanguageCode, Schema
from crewline.models.workspace import Role

MAX_PASSWORD_LENGTH = 256
TIME_ZONE_NAMES = available_timezones()


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError("unknown_time_zone", "Value is not an IANA time zone name")
    return name


DisplayName = Annotated[str, StringConstraints(min_length=1, max_length=80)]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]


class SignInRequest(InputSchema):
    email: Annotated[str, StringConstraints(to_lower=True, max_length=320)]
    password: Password


class ProfileUpdate(InputSchema):
    display_name: DisplayName | None = None
    read_language: LanguageCode | None = None
    time_zone: TimeZoneName | None = None


class WorkspaceSummary(Schema):
    id: UUID
    name: str


class Permissions(Schema):
    can_manage_members: bool
    can_manage_projects: bool
    can_manage_project_members: bool
    can_assign_tasks: bool
    can_share_with_clients: bool
    can_create_groups: bool
    can_edit_wiki: bool


class CurrentUser(Schema):
    id: UUID
    email: str
    display_name: str
    read_language: str
    time_zone: str
    avatar_url: str | None
    role: Role | None
    workspace: WorkspaceSummary | None
    permissions: Permissions


class SignInResult(Schema):
    token: str
    user: CurrentUser
