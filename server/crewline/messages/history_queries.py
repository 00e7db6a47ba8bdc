"""Pages through a conversation or a reply thread, in both directions."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Integer, Select, bindparam, select
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import load_conversation, load_message
from crewline.core.pagination import PageRequest, decode_cursor, encode_cursor
from crewline.messages.previews import MessageRow
from crewline.messages.queries import MESSAGE_COLUMNS, build_messages
from crewline.messages.schemas import MAX_SEQUENCE_NUMBER, HistoryPage
from crewline.models.message import Message


class Timeline:
    """Reads the messages of one scope on either side of a sequence number, newest first."""

    def __init__(self, statement: Select[*tuple[Any, ...]]) -> None:
        sequence_number, boundary = Message.sequence_number, bindparam("boundary", type_=Integer)
        statement = statement.limit(bindparam("limit"))
        self.older_statement = statement.where(sequence_number <= boundary).order_by(
            sequence_number.desc()
        )
        self.newer_statement = statement.where(sequence_number > boundary).order_by(sequence_number)

    def read_older(
        self, session: Session, scope_id: UUID, boundary: int, limit: int
    ) -> tuple[Sequence[MessageRow], str | None]:
        """Return the messages up to and including `boundary`, and the cursor to older ones."""
        parameters = {"scope_id": scope_id, "boundary": boundary, "limit": limit + 1}
        rows = session.execute(self.older_statement, parameters).all()
        has_more = len(rows) > limit
        return rows[:limit], encode_older_cursor(rows[limit].sequence_number) if has_more else None

    def read_newer(
        self, session: Session, scope_id: UUID, boundary: int, limit: int
    ) -> tuple[Sequence[MessageRow], str | None]:
        """Return the messages after `boundary`, and the cursor to newer ones."""
        parameters = {"scope_id": scope_id, "boundary": boundary, "limit": limit + 1}
        rows = session.execute(self.newer_statement, parameters).all()
        has_more = len(rows) > limit
        cursor = encode_newer_cursor(rows[limit].sequence_number - 1) if has_more else None
        return rows[:limit][::-1], cursor


def encode_older_cursor(boundary: int) -> str:
    return encode_cursor([False, boundary])


def encode_newer_cursor(boundary: int) -> str:
    return encode_cursor([True, boundary])


CONVERSATION_TIMELINE = Timeline(
    select(*MESSAGE_COLUMNS).where(
        Message.conversation_id == bindparam("scope_id"), Message.parent_id.is_(None)
    )
)
REPLY_TIMELINE = Timeline(
    select(*MESSAGE_COLUMNS).where(Message.parent_id == bindparam("scope_id"))
)


def read_history(
    session: Session,
    actor: Actor,
    timeline: Timeline,
    scope_id: UUID,
    page: PageRequest,
    around: int | None,
) -> HistoryPage:
    if page.cursor:
        is_newer, boundary = decode_cursor(page.cursor, (bool, int))
        if is_newer:
            rows, previous_cursor = timeline.read_newer(session, scope_id, boundary, page.limit)
            next_cursor: str | None = encode_older_cursor(boundary)
        else:
            rows, next_cursor = timeline.read_older(session, scope_id, boundary, page.limit)
            previous_cursor = encode_newer_cursor(boundary)
    elif around is None:
        rows, next_cursor = timeline.read_older(session, scope_id, MAX_SEQUENCE_NUMBER, page.limit)
        previous_cursor = None
    else:
        newer, previous_cursor = timeline.read_newer(session, scope_id, around, page.limit // 2)
        older, next_cursor = timeline.read_older(session, scope_id, around, page.limit - len(newer))
        rows = [*newer, *older]
    return HistoryPage(
        items=build_messages(session, actor, rows),
        next_cursor=next_cursor,
        previous_cursor=previous_cursor,
    )


def list_messages(
    session: Session, actor: Actor, conversation_id: UUID, page: PageRequest, around: int | None
) -> HistoryPage:
    load_conversation(session, actor, conversation_id)
    return read_history(session, actor, CONVERSATION_TIMELINE, conversation_id, page, around)


def list_replies(
    session: Session, actor: Actor, message_id: UUID, page: PageRequest, around: int | None
) -> HistoryPage:
    load_message(session, actor, message_id)
    return read_history(session, actor, REPLY_TIMELINE, message_id, page, around)
