"""Who sees a person. A client sees owners, managers and the people in their own conversations."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import and_, any_, exists, or_, select
from sqlalchemy.orm import Session, aliased

from crewline.authorization.actor import ACTORS_STATEMENT, Actor
from crewline.authorization.conversations import CONVERSATION_ACCESS
from crewline.authorization.projects import IS_ACTIVE_MEMBER, IS_STAFF
from crewline.authorization.tasks import TASK_ACCESS
from crewline.models.conversation import Conversation, ConversationMember
from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.workspace import MANAGING_ROLES, Membership

# The membership of the person who is seen; `Membership` is the viewer's.
Person = aliased(Membership, name="person")

IS_ON_VISIBLE_TASK = (
    exists()
    .where(
        TASK_ACCESS,
        or_(Task.creator_id == Person.user_id, Person.user_id == any_(Task.assignee_ids)),
    )
    .correlate_except(Task)
)
IS_IN_VISIBLE_CONVERSATION = (
    exists()
    .where(
        CONVERSATION_ACCESS,
        ConversationMember.conversation_id == Conversation.id,
        ConversationMember.user_id == Person.user_id,
    )
    .correlate_except(Conversation, ConversationMember)
)
IS_AUTHOR_OF_VISIBLE_MESSAGE = (
    exists()
    .where(
        CONVERSATION_ACCESS,
        Message.conversation_id == Conversation.id,
        Message.author_id == Person.user_id,
    )
    .correlate_except(Conversation, Message)
)

PERSON_ACCESS = and_(
    Membership.workspace_id == Person.workspace_id,
    IS_ACTIVE_MEMBER,
    or_(
        IS_STAFF,
        Person.user_id == Membership.user_id,
        Person.role.in_(MANAGING_ROLES),
        IS_ON_VISIBLE_TASK,
        IS_IN_VISIBLE_CONVERSATION,
        IS_AUTHOR_OF_VISIBLE_MESSAGE,
    ),
)


def filter_visible_people(session: Session, actor: Actor, user_ids: Collection[UUID]) -> set[UUID]:
    statement = (
        select(Person.user_id)
        .join(Membership, PERSON_ACCESS)
        .where(Membership.user_id == actor.user_id, Person.user_id.in_(user_ids))
    )
    return set(session.scalars(statement))


def get_people_visible_to_clients(
    session: Session, viewers: Collection[Actor]
) -> dict[UUID, set[UUID]]:
    """Map the user id of each client among `viewers` to the people whom that client sees."""
    people_by_client: dict[UUID, set[UUID]] = {
        viewer.user_id: set() for viewer in viewers if viewer.is_client
    }
    if people_by_client:
        statement = (
            select(Membership.user_id, Person.user_id)
            .join_from(Membership, Person, PERSON_ACCESS)
            .where(Membership.user_id.in_(list(people_by_client)))
        )
        for client_id, person_id in session.execute(statement):
            people_by_client[client_id].add(person_id)
    return people_by_client


def list_person_viewers(session: Session, user_id: UUID) -> list[Actor]:
    statement = ACTORS_STATEMENT.join(Person, PERSON_ACCESS).where(Person.user_id == user_id)
    return [Actor(*row) for row in session.execute(statement)]
