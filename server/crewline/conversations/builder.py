"""Builds `ConversationRead` from the rows of `queries.CONVERSATION_ROWS`."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import Row
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.authorization.conversations import can_manage_group
from crewline.conversations.schemas import ConversationRead
from crewline.messages.previews import PreviewBuilder
from crewline.models.translation import SourceField, SourceKind, TranslationStatus
from crewline.translation.lookup import LocalizedText, combine_statuses, localize_texts
from crewline.translation.sources import SourceText

ConversationRow = Row[*tuple[Any, ...]]
ViewerRows = Sequence[tuple[Actor, ConversationRow]]


def needs_title_translation(viewer: Actor, row: ConversationRow) -> bool:
    """Names stay as they are written, and a task's creator sees the original title."""
    return row.task_id is not None and row.task_creator_id != viewer.user_id


def get_translation_status(title: LocalizedText, preview: LocalizedText) -> TranslationStatus:
    if TranslationStatus.PENDING in (title.status, preview.status):
        return TranslationStatus.PENDING
    return combine_statuses(title, preview)


class ConversationBuilder:
    """Looks up the translations of all rows at once, so that `build` runs no query."""

    def __init__(self, session: Session, viewer_rows: ViewerRows) -> None:
        viewers = {viewer for viewer, _ in viewer_rows}
        last_messages = {
            row.id: row.last_message for _, row in viewer_rows if row.last_message.id is not None
        }
        task_titles = {
            SourceText(
                SourceKind.TASK, row.task_id, SourceField.TITLE, row.title, row.task_language
            )
            for viewer, row in viewer_rows
            if needs_title_translation(viewer, row)
        }
        self.previews = PreviewBuilder(session, list(last_messages.values()), viewers)
        self.titles = localize_texts(
            session, task_titles, {viewer.read_language for viewer in viewers}
        )

    def get_title(self, viewer: Actor, row: ConversationRow) -> LocalizedText:
        if needs_title_translation(viewer, row):
            return self.titles[row.task_id, SourceField.TITLE, viewer.read_language]
        return LocalizedText(row.title, TranslationStatus.NONE)

    def build(self, viewer: Actor, row: ConversationRow) -> ConversationRead:
        is_member = row.last_read_sequence_number is not None
        title, message = self.get_title(viewer, row), row.last_message
        preview_text = self.previews.display_texts.get_text(message, viewer)
        return ConversationRead(
            id=row.id,
            kind=row.kind,
            title=title.text,
            name=row.name,
            task_id=row.task_id,
            task_status=row.task_status,
            project_id=row.project_id,
            project_name=row.project_name,
            member_ids=row.member_ids,
            last_message=self.previews.build(message, viewer) if message.id else None,
            translation_status=get_translation_status(title, preview_text),
            last_message_at=row.last_message_at,
            last_sequence_number=row.last_sequence_number,
            last_read_sequence_number=(
                row.last_read_sequence_number if is_member else row.last_sequence_number
            ),
            unread_count=row.unread_count,
            is_member=is_member,
            is_pinned=bool(row.is_pinned),
            is_muted=bool(row.is_muted),
            is_visible_to_client=row.is_visible_to_client,
            can_post=not row.is_archived and row.closed_at is None,
            can_manage=can_manage_group(viewer, row.kind, row.creator_id),
        )


def build_conversations(session: Session, viewer_rows: ViewerRows) -> list[ConversationRead]:
    builder = ConversationBuilder(session, viewer_rows)
    return [builder.build(viewer, row) for viewer, row in viewer_rows]
