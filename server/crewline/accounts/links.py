"""The life cycle that invitation links and password reset links share."""

from collections.abc import Sequence
from typing import Literal

from sqlalchemy import ColumnElement, and_, update
from sqlalchemy.orm import Session

from crewline.core.clock import get_current_time
from crewline.core.link_tokens import decode_link_token, encode_link_token
from crewline.models.link import EmailedLink, LinkT
from crewline.settings import get_settings

RefusalReason = Literal["unknown", "used", "revoked", "expired", "account_exists"]


class UnusableLinkError(Exception):
    def __init__(self, reason: RefusalReason) -> None:
        super().__init__(f"The link is unusable: {reason}")
        self.reason = reason


def build_link_url(path_prefix: str, link: EmailedLink) -> str:
    return f"{get_settings().public_url}/{path_prefix}/{encode_link_token(link.id)}"


def match_unused_links(model: type[EmailedLink]) -> ColumnElement[bool]:
    """Match the links that are neither used nor revoked, expired ones included."""
    return and_(model.used_at.is_(None), model.revoked_at.is_(None))


def find_link(session: Session, model: type[LinkT], token: str) -> LinkT | None:
    link_id = decode_link_token(token)
    return session.get(model, link_id) if link_id else None


def require_usable_link(link: LinkT | None) -> LinkT:
    if link is None:
        raise UnusableLinkError("unknown")
    if link.used_at is not None:
        raise UnusableLinkError("used")
    if link.revoked_at is not None:
        raise UnusableLinkError("revoked")
    if link.expires_at <= get_current_time():
        raise UnusableLinkError("expired")
    return link


def consume_link(session: Session, link: EmailedLink) -> None:
    """Of several concurrent uses, all but the first raise `UnusableLinkError`."""
    session.refresh(link, with_for_update=True)
    require_usable_link(link)
    link.used_at = get_current_time()
    link.email_due_at = None


def revoke_unused_links(
    session: Session, model: type[LinkT], condition: ColumnElement[bool]
) -> Sequence[LinkT]:
    statement = (
        update(model)
        .where(condition, match_unused_links(model))
        .values(revoked_at=get_current_time(), email_due_at=None)
        .returning(model)
    )
    return session.scalars(statement).all()
