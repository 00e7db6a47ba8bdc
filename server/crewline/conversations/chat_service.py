"""Direct chats and groups, which members create and manage themselves."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor, require_permission
from crewline.authorization.conversations import can_manage_group, load_conversation
from crewline.authorization.people import PERSON_ACCESS, Person
from crewline.conversations import events, membership, queries
from crewline.conversations.schemas import ConversationCreate, ConversationRead
from crewline.core.errors import InvalidFieldError
from crewline.models.conversation import Conversation, ConversationKind, ConversationMember
from crewline.models.workspace import Membership, Role


def load_member_roles(session: Session, actor: Actor, user_ids: set[UUID]) -> Collection[Role]:
    """A person whom the actor cannot see gives the same error as an unknown id."""
    roles = session.scalars(
        select(Person.role)
        .join(Membership, PERSON_ACCESS)
        .where(
            Membership.user_id == actor.user_id,
            Person.user_id.in_(user_ids),
            Person.removed_at.is_(None),
        )
    ).all()
    if len(roles) != len(user_ids):
        message = "memberIds holds an id that is not an active member of the workspace"
        raise InvalidFieldError("memberIds", "unknown_chat_member", message)
    return roles


def check_new_group_members(session: Session, actor: Actor, user_ids: set[UUID]) -> None:
    roles = load_member_roles(session, actor, user_ids)
    require_permission(actor.is_owner_or_manager or Role.CLIENT not in roles)


def open_direct_chat(session: Session, actor: Actor, other_ids: set[UUID]) -> UUID:
    """Return the id of the pair's chat, which is created on the first request."""
    if len(other_ids) != 1:
        message = "memberIds of a direct chat must hold exactly one other member"
        raise InvalidFieldError("memberIds", "one_member_required", message)
    roles = load_member_roles(session, actor, other_ids)
    require_permission(not (actor.is_client and Role.CLIENT in roles))

    member_ids = sorted({actor.user_id, *other_ids})
    direct_key = ":".join(map(str, member_ids))
    new_chat = session.scalar(
        insert(Conversation)
        .values(
            workspace_id=actor.workspace_id,
            kind=ConversationKind.DIRECT,
            creator_id=actor.user_id,
            direct_key=direct_key,
        )
        .on_conflict_do_nothing(index_elements=[Conversation.direct_key])
        .returning(Conversation)
    )
    if new_chat is None:
        statement = select(Conversation.id).where(Conversation.direct_key == direct_key)
        return session.scalars(statement).one()
    membership.add_members(session, new_chat, member_ids)
    events.publish_conversation(session, new_chat.id)
    return new_chat.id


def create_group(session: Session, actor: Actor, name: str | None, other_ids: set[UUID]) -> UUID:
    require_permission(not actor.is_client)
    if name is None:
        raise InvalidFieldError("name", "missing", "name is required for a group")
    if not other_ids:
        message = "memberIds of a group must hold at least one other member"
        raise InvalidFieldError("memberIds", "one_member_required", message)
    check_new_group_members(session, actor, other_ids)

    group = Conversation(
        workspace_id=actor.workspace_id,
        kind=ConversationKind.GROUP,
        name=name,
        creator_id=actor.user_id,
    )
    session.add(group)
    session.flush()
    membership.add_members(session, group, {actor.user_id, *other_ids})
    events.publish_conversation(session, group.id)
    return group.id


def create_chat(session: Session, actor: Actor, request: ConversationCreate) -> ConversationRead:
    other_ids = set(request.member_ids) - {actor.user_id}
    if request.kind == "direct":
        conversation_id = open_direct_chat(session, actor, other_ids)
    else:
        conversation_id = create_group(session, actor, request.name, other_ids)
    return queries.get_conversation(session, actor, conversation_id)


def load_managed_group(session: Session, actor: Actor, conversation_id: UUID) -> Conversation:
    group = load_conversation(session, actor, conversation_id, lock=True)
    require_permission(can_manage_group(actor, group.kind, group.creator_id))
    return group


def rename_group(
    session: Session, actor: Actor, conversation_id: UUID, name: str
) -> ConversationRead:
    load_managed_group(session, actor, conversation_id).name = name
    events.publish_conversation(session, conversation_id)
    return queries.get_conversation(session, actor, conversation_id)


def add_group_members(
    session: Session, actor: Actor, conversation_id: UUID, user_ids: set[UUID]
) -> ConversationRead:
    group = load_managed_group(session, actor, conversation_id)
    check_new_group_members(session, actor, user_ids)
    membership.add_members(session, group, user_ids)
    events.publish_conversation(session, conversation_id)
    return queries.get_conversation(session, actor, conversation_id)


def remove_group_member(
    session: Session, actor: Actor, conversation_id: UUID, user_id: UUID
) -> None:
    """Any member may pass their own id, which leaves the group."""
    group = load_conversation(session, actor, conversation_id, lock=True)
    is_leaving = group.kind is ConversationKind.GROUP and user_id == actor.user_id
    require_permission(is_leaving or can_manage_group(actor, group.kind, group.creator_id))
    removed_id = session.scalar(
        delete(ConversationMember)
        .where(
            ConversationMember.conversation_id == conversation_id,
            ConversationMember.user_id == user_id,
        )
        .returning(ConversationMember.user_id)
    )
    if removed_id is not None:
        events.publish_conversation_removal(session, conversation_id, user_id)
        events.publish_conversation(session, conversation_id)
