from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewline.models.base import Base, PrimaryKey, Timestamp


class Role(StrEnum):
    OWNER = "owner"
    MANAGER = "manager"
    EXECUTOR = "executor"
    CLIENT = "client"


MANAGING_ROLES = (Role.OWNER, Role.MANAGER)


class Workspace(Base):
    __tablename__ = "workspaces"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[Timestamp]


class Membership(Base):
    """An account belongs to one workspace. A removed member keeps the row, with `removed_at`."""

    __tablename__ = "memberships"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    workspace_id: Mapped[UUID] = mapped_column(ForeignKey("workspaces.id"), index=True)
    role: Mapped[Role]
    joined_at: Mapped[Timestamp]
    removed_at: Mapped[datetime | None]
