"""The demo's groups and direct chats. The first person of each one creates it."""

from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.orm import Session

from crewline.conversations import chat_service
from crewline.core.clock import get_current_time
from crewline.models.conversation import Conversation
from dev.seed.workspace import DemoWorkspace

GROUPS = {"Design crew": ("nadia", "olena", "lucia", "tom", "jonas")}
DIRECT_CHATS = (("nadia", "olena"), ("nadia", "jonas"), ("nadia", "grace"))
CHAT_AGE = timedelta(days=21)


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
    # A chat without demo messages would otherwise be the newest row of the Inbox.
    session.execute(
        update(Conversation)
        .where(Conversation.id.in_(demo.conversation_ids.values()), Conversation.task_id.is_(None))
        .values(last_message_at=get_current_time() - CHAT_AGE)
    )
