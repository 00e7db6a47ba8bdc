from uuid import UUID

from crewline.core.schemas import Schema
from crewline.models.workspace import Role


class Member(Schema):
    id: UUID
    display_name: str
    role: Role
    # Null for a client viewer.
    email: str | None
    avatar_url: str | None
    is_active: bool
