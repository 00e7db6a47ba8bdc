from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from email_validator import SPECIAL_USE_DOMAIN_NAMES
from pydantic import AfterValidator, EmailStr, StringConstraints
from pydantic_core import PydanticCustomError

from crewline.core.schemas import InputSchema, LanguageCode, Schema
from crewline.models.workspace import Role

MAX_DISPLAY_NAME_LENGTH = 80
MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 256
TIME_ZONE_NAMES = available_timezones()

# `EmailStr` refuses these by default, but intranets and staging servers use them.
SPECIAL_USE_DOMAIN_NAMES.remove("local")
SPECIAL_USE_DOMAIN_NAMES.remove("test")


def check_time_zone(name: str) -> str:
    if name not in TIME_ZONE_NAMES:
        raise PydanticCustomError("unknown_time_zone", "Value is not an IANA time zone name")
    return name


def check_password_length(password: str) -> str:
    if len(password) < MIN_PASSWORD_LENGTH:
        message = "Password has fewer than {min_length} characters"
        raise PydanticCustomError(
            "password_too_short", message, {"min_length": MIN_PASSWORD_LENGTH}
        )
    return password


DisplayName = Annotated[str, StringConstraints(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH)]
EmailAddress = Annotated[EmailStr, AfterValidator(str.lower)]
TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]
Password = Annotated[str, StringConstraints(strip_whitespace=False, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[Password, AfterValidator(check_password_length)]


class AccountCreate(InputSchema):
    email: EmailAddress
    display_name: DisplayName
    language: LanguageCode
    password: NewPassword


class SignInRequest(InputSchema):
    email: Annotated[str, StringConstraints(to_lower=True, max_length=320)]
    password: Password


class PasswordChange(InputSchema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(InputSchema):
    email: EmailAddress


class NewPasswordForm(InputSchema):
    password: NewPassword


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
