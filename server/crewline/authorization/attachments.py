"""Who reads a file: the viewers of its task, message or person, or its uploader until then."""

from uuid import UUID

from sqlalchemy import and_, bindparam, case, exists, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import CONVERSATION_ACCESS
from crewline.authorization.people import PERSON_ACCESS, Person
from crewline.authorization.tasks import TASK_ACCESS
from crewline.core.errors import NotFoundError
from crewline.models.attachment import Attachment
from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.workspace import Membership

IS_UNATTACHED = and_(
    Attachment.task_id.is_(None), Attachment.message_id.is_(None), ~Attachment.is_avatar
)

ATTACHMENT_ACCESS = case(
    (
        Attachment.task_id.is_not(None),
        exists().where(Task.id == Attachment.task_id, TASK_ACCESS).correlate_except(Task),
    ),
    (
        Attachment.message_id.is_not(None),
        exists()
        .where(
            Message.id == Attachment.message_id,
            Conversation.id == Message.conversation_id,
            CONVERSATION_ACCESS,
        )
        .correlate_except(Message, Conversation),
    ),
    (
        Attachment.is_avatar,
        exists()
        .where(Person.user_id == Attachment.owner_id, PERSON_ACCESS)
        .correlate_except(Person),
    ),
    else_=Attachment.owner_id == Membership.user_id,
)

VISIBLE_ATTACHMENT_STATEMENT = (
    select(Attachment)
    .join(Membership, ATTACHMENT_ACCESS)
    .where(Membership.user_id == bindparam("user_id"), Attachment.id == bindparam("attachment_id"))
)


def load_attachment(session: Session, actor: Actor, attachment_id: UUID) -> Attachment:
    parameters = {"user_id": actor.user_id, "attachment_id": attachment_id}
    attachment = session.scalar(VISIBLE_ATTACHMENT_STATEMENT, parameters)
    if attachment is None:
        raise NotFoundError("Attachment")
    return attachment
