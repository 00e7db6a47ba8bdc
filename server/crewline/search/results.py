"""Turns matching rows into results, in the language in which the reader's words were found."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import RowMapping, any_, bindparam, select
from sqlalchemy.orm import Session

from crewline.accounts.queries import get_display_names
from crewline.messages.mentions import remove_mentions, render_mentions
from crewline.models.translation import SourceField, Translation, TranslationStatus
from crewline.search.highlights import Highlighter
from crewline.search.schemas import SearchKind, SearchResult, TextSegment
from crewline.wiki.markdown import extract_plain_text

TEXT_FIELDS = {
    SearchKind.TASK: SourceField.DESCRIPTION,
    SearchKind.WIKI_PAGE: SourceField.BODY,
    SearchKind.MESSAGE: SourceField.TEXT,
}
TRANSLATIONS_STATEMENT = select(Translation.row_id, Translation.field, Translation.text).where(
    Translation.row_id == any_(bindparam("row_ids")),
    Translation.language == bindparam("language"),
    Translation.status == TranslationStatus.TRANSLATED,
)

Translations = dict[tuple[UUID, SourceField], str]


class Match(NamedTuple):
    kind: SearchKind
    # Has `text`, `mentions` or neither, beside columns that are named like the result's fields.
    row: RowMapping

    @property
    def title_row_id(self) -> Any:
        """A message in a task thread has the task's title."""
        return self.row.get("task_id") or self.row["id"]


def load_translations(session: Session, matches: Sequence[Match], language: str) -> Translations:
    """Read only what is cached: a search starts no translation."""
    row_ids = {row_id for match in matches for row_id in (match.row["id"], match.title_row_id)}
    if not row_ids:
        return {}
    rows = session.execute(TRANSLATIONS_STATEMENT, {"row_ids": list(row_ids), "language": language})
    return {(row_id, field): text for row_id, field, text in rows}


def load_mentioned_names(session: Session, matches: Sequence[Match]) -> dict[UUID, str]:
    user_ids = {user_id for match in matches for user_id in match.row.get("mentions", ())}
    return get_display_names(session, user_ids)


def select_version(highlighter: Highlighter, original: str, translation: str | None) -> str:
    """Prefer the translation, unless only the original holds a word of the search."""
    if translation is None:
        return original
    is_translation_match = highlighter.has_match(remove_mentions(translation))
    is_original_match = highlighter.has_match(remove_mentions(original))
    return original if is_original_match and not is_translation_match else translation


def select_text(highlighter: Highlighter, match: Match, translations: Translations) -> str:
    if match.kind is SearchKind.CONVERSATION:
        return ""
    translation = translations.get((match.row["id"], TEXT_FIELDS[match.kind]))
    if translation is not None and match.kind is SearchKind.WIKI_PAGE:
        # A translated body is Markdown, and its task links may be private.
        translation = extract_plain_text(translation)
    return select_version(highlighter, match.row["text"], translation)


def build_result(
    highlighter: Highlighter, match: Match, translations: Translations, names: dict[UUID, str]
) -> SearchResult:
    translated_title = translations.get((match.title_row_id, SourceField.TITLE))
    text = select_text(highlighter, match, translations)
    if match.kind is SearchKind.MESSAGE:
        mentioned_names = {user_id: names[user_id] for user_id in match.row["mentions"]}
        text = render_mentions(text, mentioned_names).replace("`", "")
        title = translated_title or match.row["title"]
        title_segments = [TextSegment(text=title, is_match=False)]
    else:
        title = select_version(highlighter, match.row["title"], translated_title)
        title_segments = highlighter.split_segments(title)
    snippet = highlighter.extract_snippet(text)
    return SearchResult.model_validate(
        {
            **match.row,
            "kind": match.kind,
            "title": title,
            "title_segments": title_segments,
            "snippet": snippet,
            "snippet_segments": highlighter.split_segments(snippet),
        }
    )
