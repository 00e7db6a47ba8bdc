from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.people import PERSON_ACCESS, Person
from crewline.core.pagination import Page, PageRequest, apply_keyset, build_page
from crewline.models.account import User
from crewline.models.workspace import Membership
from crewline.workspaces.schemas import Member


def build_member(viewer: Actor, user: User, membership: Membership) -> Member:
    return Member(
        id=user.id,
        display_name=user.display_name,
        role=membership.role,
        email=None if viewer.is_client else user.email,
        avatar_url=user.avatar_url,
        is_active=membership.removed_at is None,
    )


def list_members(
    session: Session, actor: Actor, page: PageRequest, *, include_inactive: bool
) -> Page[Member]:
    statement = (
        select(User, Person)
        .select_from(User)
        .join(Person, Person.user_id == User.id)
        .join(Membership, PERSON_ACCESS)
        .where(Membership.user_id == actor.user_id)
    )
    if not include_inactive:
        statement = statement.where(Person.removed_at.is_(None))
    rows = session.execute(apply_keyset(statement, (User.display_name, User.id), page))
    members = [build_member(actor, user, membership) for user, membership in rows]
    return build_page(members, page, lambda member: (member.display_name, member.id))
