from sqlalchemy import ColumnElement, cast, false
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import QueryableAttribute

from crewline.core.search_tokens import build_search_tokens


def format_prefix_query(tokens: list[str]) -> str:
    """Return tsquery text. A token holds only letters and digits, so it needs no escaping."""
    return " & ".join(f"'{token}':*" for token in tokens)


def match_search_text(
    search_tokens: QueryableAttribute[list[str]], search_text: str
) -> ColumnElement[bool]:
    """Match rows in which every word of `search_text` is the prefix of a token."""
    words = build_search_tokens(search_text)
    if not words:
        return false()
    return search_tokens.bool_op("@@")(cast(format_prefix_query(words), TSQUERY))
