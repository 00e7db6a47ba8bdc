"""The text fields that are translated, as they are stored."""

from hashlib import blake2b
from typing import NamedTuple
from uuid import UUID

from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.translation import SourceField, SourceKind
from crewline.models.wiki import WikiPage

SourceRow = Message | Task | WikiPage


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
