"""The demo agency: its members, from `dev/accounts.json`, and its projects."""

from dataclasses import dataclass, field
from pathlib import Path
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.core.schemas import Schema
from crewline.models.workspace import Role
from dev.workspace_rows import insert_membership, insert_project, insert_user, insert_workspace

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"

PROJECTS = (
    ("Website relaunch", "en", ("olena", "lucia", "tom", "grace", "felix")),
    ("Harbour Coffee brand", "en", ("olena", "lucia", "grace")),
    ("Velo Verde App", "de", ("olena", "tom", "felix")),
)


class DemoAccount(Schema):
    email: str
    password: str
    role: Role
    display_name: str
    read_language: str


@dataclass
class DemoWorkspace:
    """What the seed steps have created so far. People are keyed by their e-mail's local part."""

    actors: dict[str, Actor] = field(default_factory=dict)
    project_ids: dict[str, UUID] = field(default_factory=dict)
    task_ids: dict[str, UUID] = field(default_factory=dict)
    # By project name, task title, group name, or "<person>+<person>" for a direct chat.
    conversation_ids: dict[str, UUID] = field(default_factory=dict)


def read_demo_accounts() -> list[DemoAccount]:
    return TypeAdapter(list[DemoAccount]).validate_json(ACCOUNTS_PATH.read_bytes())


def seed_workspace(session: Session, email_tag: str | None = None) -> DemoWorkspace:
    """`email_tag` makes the addresses unique, so that one database can hold several copies."""
    demo = DemoWorkspace()
    accounts = read_demo_accounts()
    separator = f"+{email_tag}@" if email_tag else "@"
    users = [
        insert_user(
            session,
            account.email.replace("@", separator),
            account.password,
            account.display_name,
            account.read_language,
        )
        for account in accounts
    ]
    workspace = insert_workspace(session, "Northlight Studio", owner=users[0])
    for account, user in zip(accounts, users, strict=True):
        local_part = account.email.partition("@")[0]
        demo.actors[local_part] = insert_membership(session, workspace.id, user, account.role)
    for name, language, member_names in PROJECTS:
        member_ids = [demo.actors[member_name].user_id for member_name in member_names]
        project, chat = insert_project(session, workspace.id, name, language, member_ids)
        demo.project_ids[name] = project.id
        demo.conversation_ids[name] = chat.id
    return demo
