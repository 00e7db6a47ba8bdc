"""What other services call when they write or delete text."""

from uuid import UUID, uuid4

from sqlalchemy import delete, insert
from sqlalchemy.orm import Session

from crewline.models.conversation import Conversation
from crewline.models.message import Message
from crewline.models.task import Task
from crewline.models.translation import SourceKind, TextChange, Translation
from crewline.models.wiki import WikiPage
from crewline.settings import get_settings
from crewline.translation.detection import build_detection_sample
from crewline.translation.scheduling import enqueue_translation
from crewline.translation.sources import list_source_texts

INSERT_TEXT_CHANGE_STATEMENT = insert(TextChange)


def translate_new_message(session: Session, message: Message, conversation: Conversation) -> None:
    """Call after a send or an edit. A job detects the language and writes `stored_text`."""
    if message.edited_at:
        delete_translations(session, message.id)
    if conversation.project_id or build_detection_sample(message.original_text):
        queue_text_change(session, SourceKind.MESSAGE, message.id)


def record_text_change(session: Session, row: Task | WikiPage) -> None:
    """Call after `row` is created or its text is edited. Unchanged fields keep their cache."""
    sources = list_source_texts(row)
    current_hashes = [source.compute_hash() for source in sources]
    session.execute(
        delete(Translation).where(
            Translation.row_id == row.id, Translation.source_hash.not_in(current_hashes)
        )
    )
    queue_text_change(session, sources[0].kind, row.id)


def delete_translations(session: Session, row_id: UUID) -> None:
    """For a row that is marked as deleted. Deleting a row itself cascades."""
    session.execute(delete(Translation).where(Translation.row_id == row_id))


def queue_text_change(session: Session, kind: SourceKind, row_id: UUID) -> None:
    if get_settings().translation_url is None:
        return
    session.execute(INSERT_TEXT_CHANGE_STATEMENT, {"id": uuid4(), "kind": kind, "row_id": row_id})
    enqueue_translation(session, kind)
