from collections.abc import Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from pydantic import AwareDatetime
from sqlalchemy import RowMapping
from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.core.pagination import Page, PageRequest, build_page, decode_cursor
from crewline.core.search_query import format_prefix_query
from crewline.core.search_tokens import build_search_tokens
from crewline.search import results, statements
from crewline.search.highlights import Highlighter
from crewline.search.schemas import SearchKind, SearchResult

MAX_TOKEN_COUNT = 10

# The timestamp and id of a row. Within a kind, results are in descending order of it.
SortKey = tuple[datetime, UUID]
MAX_SORT_KEY: SortKey = (datetime.max.replace(tzinfo=UTC), UUID(int=0))


@dataclass(frozen=True)
class Search:
    """One request's words, each of which must be the prefix of a word in the row."""

    session: Session
    actor: Actor
    tokens: list[str]

    def is_title_match(self, title: str) -> bool:
        words = build_search_tokens(title)
        return all(any(word.startswith(token) for word in words) for token in self.tokens)

    def find_chats(self, before: SortKey, limit: int) -> Sequence[RowMapping]:
        chats = self.session.execute(statements.CHATS_STATEMENT, {"user_id": self.actor.user_id})
        return [
            chat
            for chat in chats.mappings()
            if (chat["timestamp"], chat["id"]) < before and self.is_title_match(chat["title"])
        ][:limit]

    def fetch_rows(
        self, statement: statements.AnySelect, before: SortKey, limit: int
    ) -> Sequence[RowMapping]:
        parameters = {
            "user_id": self.actor.user_id,
            "language": self.actor.read_language,
            "text_query": format_prefix_query(self.tokens),
            "before_timestamp": before[0],
            "before_id": before[1],
            "limit": limit,
        }
        return self.session.execute(statement, parameters).mappings().all()

    def find_messages(self, before: SortKey, limit: int) -> Sequence[RowMapping]:
        """A common word fills the page from recent messages; a rare one has few index entries.

        PostgreSQL cannot be left to choose: it overestimates a rare prefix and reads every message.
        """
        recent_rows = self.fetch_rows(statements.RECENT_MESSAGES_STATEMENT, before, limit)
        if len(recent_rows) == limit:
            return recent_rows
        if self.actor.is_client:
            return self.fetch_rows(statements.CLIENT_MESSAGES_STATEMENT, before, limit)
        return self.fetch_rows(statements.ALL_MESSAGES_STATEMENT, before, limit)

    def find_rows(self, kind: SearchKind, before: SortKey, limit: int) -> Sequence[RowMapping]:
        match kind:
            case SearchKind.CONVERSATION:
                return self.find_chats(before, limit)
            case SearchKind.TASK:
                return self.fetch_rows(statements.TASKS_STATEMENT, before, limit)
            case SearchKind.WIKI_PAGE:
                return self.fetch_rows(statements.PAGES_STATEMENT, before, limit)
            case SearchKind.MESSAGE:
                return self.find_messages(before, limit)

    def build_results(self, matches: Sequence[results.Match]) -> list[SearchResult]:
        translations = results.load_translations(self.session, matches, self.actor.read_language)
        names = results.load_mentioned_names(self.session, matches)
        highlighter = Highlighter(self.tokens)
        return [results.build_result(highlighter, match, translations, names) for match in matches]


def list_remaining_kinds(cursor: str | None) -> dict[SearchKind, SortKey]:
    """Map the cursor's kind and each later one to the sort key below which its results continue."""
    if not cursor:
        return dict.fromkeys(SearchKind, MAX_SORT_KEY)
    cursor_kind, timestamp, row_id = decode_cursor(cursor, (SearchKind, AwareDatetime, UUID))
    kinds = list(SearchKind)
    later_kinds = kinds[kinds.index(cursor_kind) + 1 :]
    return {cursor_kind: (timestamp, row_id), **dict.fromkeys(later_kinds, MAX_SORT_KEY)}


def search_workspace(
    session: Session,
    actor: Actor,
    text: str,
    page: PageRequest,
    *,
    only_kind: SearchKind | None,
    limit_per_kind: int | None,
) -> Page[SearchResult]:
    tokens = build_search_tokens(text)[:MAX_TOKEN_COUNT]
    if not tokens:
        return Page(items=[], next_cursor=None)
    search = Search(session, actor, tokens)

    # The extra row tells `build_page` that another page follows.
    row_count = page.limit + 1
    matches: list[results.Match] = []
    for kind, before in list_remaining_kinds(page.cursor).items():
        if len(matches) < row_count and only_kind in (None, kind):
            rows = search.find_rows(kind, before, limit_per_kind or row_count)
            matches.extend(results.Match(kind, row) for row in rows)
    items = search.build_results(matches[:row_count])
    return build_page(items, page, lambda item: (item.kind, item.timestamp, item.id))
