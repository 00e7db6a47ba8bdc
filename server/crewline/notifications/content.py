"""Renders deliveries as plain text in the language of each recipient."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from uuid import UUID

from babel.dates import format_skeleton
from sqlalchemy.orm import Session

from crewline.accounts.queries import get_display_names
from crewline.core.i18n import get_catalogue_language
from crewline.messages.mentions import render_mentions
from crewline.models.conversation import ConversationKind
from crewline.models.notification import NotificationTopic
from crewline.models.translation import SourceField, TranslationStatus
from crewline.notifications.delivery_rows import DeliveryRow
from crewline.notifications.texts import NOTIFICATION_TEXTS
from crewline.translation.lookup import LocalizedText, localize_texts
from crewline.translation.scheduling import TranslationKey
from crewline.translation.sources import SourceText, list_source_texts

# With the title and the link, this stays under Telegram's 4,096 UTF-16 code units.
MAX_EXCERPT_LENGTH = 1000


@dataclass(frozen=True)
class Content:
    row: DeliveryRow
    title: str
    body: str
    is_translation_pending: bool


def list_sources(row: DeliveryRow) -> list[SourceText]:
    """The message's text and the task's title. A task's creator sees the original title."""
    sources = list_source_texts(row.message) if row.message else []
    if row.task and row.task.creator_id != row.recipient.id:
        sources += list_source_texts(row.task)
    return [source for source in sources if source.field is not SourceField.DESCRIPTION]


def load_translations(
    session: Session, rows: Sequence[DeliveryRow]
) -> dict[TranslationKey, LocalizedText]:
    sources_by_language: dict[str, set[SourceText]] = defaultdict(set)
    for row in rows:
        sources_by_language[row.recipient.read_language].update(list_sources(row))
    translations: dict[TranslationKey, LocalizedText] = {}
    for language, sources in sources_by_language.items():
        translations |= localize_texts(session, sources, [language])
    return translations


def build_excerpt(text: str) -> str:
    return text if len(text) <= MAX_EXCERPT_LENGTH else f"{text[: MAX_EXCERPT_LENGTH - 1]}…"


def describe_task_event(row: DeliveryRow) -> str:
    delivery, language = row.delivery, row.recipient.read_language
    get_text = partial(NOTIFICATION_TEXTS.get_text, language, actor=row.actor_name)
    if delivery.due_date:
        locale = get_catalogue_language(language)
        return get_text("due_soon", date=format_skeleton("MMMMd", delivery.due_date, locale=locale))
    if delivery.task_status:
        return get_text("status_change", status=get_text(f"status_{delivery.task_status}"))
    return get_text("client_task" if delivery.is_client_task else "assignment")


def describe_message(row: DeliveryRow, conversation_title: str, excerpt: str) -> tuple[str, str]:
    """Return the title and the body."""
    get_text = partial(
        NOTIFICATION_TEXTS.get_text, row.recipient.read_language, actor=row.actor_name
    )
    is_direct = row.conversation.kind is ConversationKind.DIRECT
    if row.delivery.topic is NotificationTopic.MENTION:
        key = "direct_mention" if is_direct else "mention"
        return get_text(key, conversation=conversation_title), excerpt
    return conversation_title, excerpt if is_direct else f"{row.actor_name}: {excerpt}"


def get_conversation_title(row: DeliveryRow) -> str:
    if row.task:
        return row.task.title
    return row.conversation.name or row.project_name or row.actor_name or ""


def build_content(
    row: DeliveryRow,
    translations: Mapping[TranslationKey, LocalizedText],
    mentioned_names: Mapping[UUID, str],
) -> Content:
    language = row.recipient.read_language
    texts = {
        source.field: translations[source.row_id, source.field, language]
        for source in list_sources(row)
    }
    is_pending = any(text.status is TranslationStatus.PENDING for text in texts.values())
    localized_title = texts.get(SourceField.TITLE)
    title = localized_title.text if localized_title else get_conversation_title(row)
    title = " ".join(title.split())
    if row.message is None:
        return Content(row, title, describe_task_event(row), is_pending)

    names = {user_id: mentioned_names[user_id] for user_id in row.message.mentions}
    excerpt = build_excerpt(render_mentions(texts[SourceField.TEXT].text, names))
    if not excerpt:
        excerpt = NOTIFICATION_TEXTS.get_text(
            language, "files", count=len(row.message.attachment_ids)
        )
    return Content(row, *describe_message(row, title, excerpt), is_pending)


def build_contents(session: Session, rows: Sequence[DeliveryRow]) -> list[Content]:
    translations = load_translations(session, rows)
    mentioned_ids = {user_id for row in rows if row.message for user_id in row.message.mentions}
    mentioned_names = get_display_names(session, mentioned_ids)
    return [build_content(row, translations, mentioned_names) for row in rows]
