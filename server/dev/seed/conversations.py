"""The demo's groups and direct chats. The first person of each one creates it."""

from sqlalchemy.orm import Session

from crewline.conversations import chat_service
from dev.seed.workspace import DemoWorkspace

GROUPS = {"Design crew": ("nadia", "olena", "lucia", "tom", "jonas")}
DIRECT_CHATS = (("nadia", "olena"), ("nadia", "jonas"), ("nadia", "grace"))


def seed_conversations(session: Session, demo: DemoWorkspace) -> None:
    for group_name, (creator, *others) in GROUPS.items():
        other_ids = {demo.actors[other].user_id for other in others}
        demo.conversation_ids[group_name] = chat_service.create_group(
            session, demo.actors[creator], group_name, other_ids
        )
    for creator, other in DIRECT_CHATS:
        demo.conversation_ids[f"{creator}+{other}"] = chat_service.open_direct_chat(
            session, demo.actors[creator], {demo.actors[other].user_id}
        )
