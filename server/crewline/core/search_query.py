from sqlalchemy import ColumnElement, cast, false
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.orm import QueryableAttribute

from crewline.core.search_tokens import build_search_tokens


def match_search_text(
    search_tokens: QueryableAttribute[list[str]], search_text: str
) -> ColumnElement[bool]:
    """Match rows in which every word of `search_text` is the prefix of a token."""
    words = build_search_tokens(search_text)
    if not words:
        return false()
    # A token holds only letters and digits, so it needs no escaping.
    query = " & ".join(f"'{word}':*" for word in words)
    return search_tokens.bool_op("@@")(cast(query, TSQUERY))
