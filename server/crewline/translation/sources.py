"""The text fields that are translated, as they are stored."""

from collections.abc import Collection
from hashlib import blake2b
from typing import NamedTuple, cast
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.translation import SourceField, SourceKind
from crewline.models.wiki import WikiPage

SourceRow = Message | Task | WikiPage

SOURCE_MODELS: dict[SourceKind, type[SourceRow]] = {
    SourceKind.MESSAGE: Message,
    SourceKind.TASK: Task,
    SourceKind.WIKI_PAGE: WikiPage,
}


class SourceText(NamedTuple):
    """`text` and `language` are the row's stored values: not shortened, rendered or redacted."""

    kind: SourceKind
    row_id: UUID
    field: SourceField
    text: str
    language: str

    def compute_hash(self) -> str:
        return blake2b(f"{self.language}:{self.text}".encode(), digest_size=16).hexdigest()


def list_source_texts(row: SourceRow) -> list[SourceText]:
    match row:
        case Message():
            kind, texts = SourceKind.MESSAGE, {SourceField.TEXT: row.original_text}
        case Task():
            kind = SourceKind.TASK
            texts = {SourceField.TITLE: row.title, SourceField.DESCRIPTION: row.description}
        case WikiPage():
            kind = SourceKind.WIKI_PAGE
            texts = {SourceField.TITLE: row.title, SourceField.BODY: row.body}
    return [
        SourceText(kind, row.id, field, text, row.original_language)
        for field, text in texts.items()
    ]


def load_source_texts(
    session: Session, kind: SourceKind, row_ids: Collection[UUID]
) -> dict[tuple[UUID, SourceField], SourceText]:
    model = SOURCE_MODELS[kind]
    rows = session.scalars(select(model).where(model.id.in_(row_ids)))
    return {
        (source.row_id, source.field): source
        for row in rows
        for source in list_source_texts(cast(SourceRow, row))
    }


def lock_source_row(session: Session, source: SourceText) -> SourceRow | None:
    """Return the row of `source`, unless it was edited or deleted since `source` was read."""
    model = SOURCE_MODELS[source.kind]
    statement = select(model).where(model.id == source.row_id).with_for_update(key_share=True)
    row = cast(SourceRow | None, session.scalar(statement))
    return row if row and source in list_source_texts(row) else None
