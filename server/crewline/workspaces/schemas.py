from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from crewline.accounts.schemas import DisplayName, EmailAddress, NewPassword, Password
from crewline.core.schemas import InputSchema, LanguageCode, Schema
from crewline.models.workspace import Role

# "delayed": an attempt failed and another follows. "unavailable": the server has no SMTP settings.
EmailStatus = Literal["queued", "delayed", "sent", "failed", "unavailable"]


class WorkspaceInput(InputSchema):
    name: Annotated[str, StringConstraints(min_length=1, max_length=80)]


class Member(Schema):
    id: UUID
    display_name: str
    role: Role
    # Null for a client viewer.
    email: str | None
    avatar_url: str | None
    is_active: bool


class MemberUpdate(InputSchema):
    role: Role


class AccountDeletion(InputSchema):
    current_password: Password


class InvitationCreate(InputSchema):
    email: EmailAddress
    role: Role
    project_ids: list[UUID] = Field(default_factory=list, max_length=500)
    # Of the e-mail and the page. Defaults to the inviter's reading language.
    language: LanguageCode | None = None


class InvitationRead(Schema):
    id: UUID
    email: str
    role: Role
    project_ids: list[UUID]
    accept_url: str
    created_at: datetime
    expires_at: datetime
    is_expired: bool
    email_status: EmailStatus


class InvitationRemoved(Schema):
    id: UUID


class AcceptanceForm(InputSchema):
    display_name: DisplayName
    password: NewPassword
    language: LanguageCode
