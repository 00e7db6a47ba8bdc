"""Search tokens. PostgreSQL's own parser depends on the database locale, so Python builds them."""

import re
import unicodedata
from bisect import bisect_right
from itertools import accumulate

MAX_TOKEN_LENGTH = 64
# A tsvector holds 1 MB, including 4 bytes per token. Later tokens of a larger text are dropped.
MAX_VECTOR_BYTES = 900_000
TOKEN_OVERHEAD_BYTES = 4
UNDECOMPOSED_LETTERS = str.maketrans({"ł": "l", "ø": "o", "đ": "d", "ı": "i"})
UNSPACED_SCRIPT_RANGES = "\u3040-\u30ff\u3400-\u4dbf\u4e00-\u9fff"
WORD_PATTERN = re.compile(rf"([{UNSPACED_SCRIPT_RANGES}]+)|([^\W_{UNSPACED_SCRIPT_RANGES}]+)")


def fold_text(text: str) -> str:
    """Remove letter case and accents in every script."""
    decomposed = unicodedata.normalize("NFKD", text).casefold()
    if decomposed.isascii():
        return decomposed
    letters = (letter for letter in decomposed if not unicodedata.category(letter).startswith("M"))
    return "".join(letters).translate(UNDECOMPOSED_LETTERS)


def build_search_tokens(*texts: str) -> list[str]:
    """Return the distinct folded words. Chinese and Japanese text yields character bigrams."""
    tokens: list[str] = []
    for unspaced_run, word in WORD_PATTERN.findall(fold_text(" ".join(texts))):
        if word:
            tokens.append(word[:MAX_TOKEN_LENGTH])
        else:
            tokens.extend(unspaced_run[index : index + 2] for index in range(len(unspaced_run)))
    distinct_tokens = list(dict.fromkeys(tokens))
    vector_sizes = accumulate(
        len(token.encode()) + TOKEN_OVERHEAD_BYTES for token in distinct_tokens
    )
    return distinct_tokens[: bisect_right(list(vector_sizes), MAX_VECTOR_BYTES)]
