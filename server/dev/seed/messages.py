from sqlalchemy.orm import Session

from dev.seed.workspace import DemoWorkspace


def seed_messages(session: Session, demo: DemoWorkspace) -> None:
    return
