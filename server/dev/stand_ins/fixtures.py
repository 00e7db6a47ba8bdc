"""Gives each end-to-end test a workspace of its own."""

from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import text

from crewline.accounts.service import start_session
from crewline.core.database import begin_transaction
from crewline.core.schemas import Schema
from crewline.models.account import User
from dev.seed.bulk import insert_messages, insert_tasks
from dev.seed.demo import seed_demo_workspace
from dev.seed.workspace import read_demo_accounts, seed_workspace

router = APIRouter()


class FixtureAccount(Schema):
    id: UUID
    email: str
    password: str
    display_name: str
    token: str


class FixtureWorkspace(Schema):
    accounts: dict[str, FixtureAccount]
    project_ids: dict[str, UUID]
    task_ids: dict[str, UUID]
    conversation_ids: dict[str, UUID]


class BulkData(Schema):
    member_ids: list[UUID]
    project_id: UUID
    task_count: int
    conversation_id: UUID
    message_count: int


@router.post("/workspaces")
def create_workspace(has_demo_content: bool, read_language: str) -> FixtureWorkspace:
    email_tag = uuid4().hex[:6]
    with begin_transaction() as session:
        seed = seed_demo_workspace if has_demo_content else seed_workspace
        demo = seed(session, email_tag)
        accounts = {}
        for (name, actor), account in zip(demo.actors.items(), read_demo_accounts(), strict=True):
            user = session.get_one(User, actor.user_id)
            user.read_language = read_language
            accounts[name] = FixtureAccount(
                id=user.id,
                email=user.email,
                password=account.password,
                display_name=user.display_name,
                token=start_session(session, user),
            )
        return FixtureWorkspace(
            accounts=accounts,
            project_ids=demo.project_ids,
            task_ids=demo.task_ids,
            conversation_ids=demo.conversation_ids,
        )


@router.post("/bulk-data")
def insert_bulk_data(data: BulkData) -> None:
    with begin_transaction() as session:
        insert_tasks(session, data.project_id, data.member_ids, data.task_count)
        insert_messages(session, data.conversation_id, data.member_ids, data.message_count)
        session.execute(text("ANALYZE"))
