from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from crewline.core.database import begin_transaction
from crewline.models.account import User
from dev.seed.attachments import seed_attachments
from dev.seed.conversations import seed_conversations
from dev.seed.messages import seed_messages
from dev.seed.notifications import cancel_seeded_deliveries
from dev.seed.tasks import seed_tasks
from dev.seed.translations import seed_translations
from dev.seed.wiki import seed_wiki
from dev.seed.workspace import DemoWorkspace, seed_workspace


def seed_demo_workspace(session: Session, email_tag: str | None = None) -> DemoWorkspace:
    demo = seed_workspace(session, email_tag)
    seed_tasks(session, demo)
    seed_conversations(session, demo)
    seed_messages(session, demo)
    seed_wiki(session, demo)
    seed_attachments(session, demo)
    seed_translations(session, demo)
    cancel_seeded_deliveries(session, demo)
    return demo


def seed_empty_database() -> None:
    with begin_transaction() as session:
        if not session.scalar(select(exists().select_from(User))):
            seed_demo_workspace(session)
