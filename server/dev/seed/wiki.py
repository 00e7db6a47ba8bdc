from sqlalchemy.orm import Session

from dev.seed.workspace import DemoWorkspace


def seed_wiki(session: Session, demo: DemoWorkspace) -> None:
    return
