from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.tasks import load_task
from crewline.conversations.events import publish_conversation
from crewline.conversations.membership import add_members
from crewline.models.conversation import ConversationMember
from crewline.realtime.publisher import publish_event
from crewline.realtime.rooms import get_user_room
from crewline.tasks.events import TASK_UPDATED
from crewline.tasks.queries import get_task
from crewline.tasks.schemas import TaskRead
from crewline.tasks.writing import lock_thread


def set_following(session: Session, actor: Actor, task_id: UUID, *, is_following: bool) -> TaskRead:
    """Following changes only the actor's Inbox, so an archived project allows it."""
    thread, _ = lock_thread(session, load_task(session, actor, task_id, lock=True))
    if is_following:
        add_members(session, thread, [actor.user_id])
    else:
        session.execute(
            delete(ConversationMember).where(
                ConversationMember.conversation_id == thread.id,
                ConversationMember.user_id == actor.user_id,
            )
        )
    publish_conversation(session, thread.id, [actor.user_id])
    task = get_task(session, actor, task_id)
    publish_event(session, TASK_UPDATED, task, [get_user_room(actor.user_id)])
    return task
