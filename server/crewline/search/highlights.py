"""Finds the words of a search in stored text, with the same folding as the search tokens."""

import re
from bisect import bisect_right
from collections.abc import Sequence
from functools import lru_cache
from itertools import accumulate

from crewline.core.search_tokens import UNSPACED_SCRIPT_RANGES, fold_text
from crewline.search.schemas import TextSegment

MAX_SNIPPET_LENGTH = 160
# Short, so that the match is visible in the first line of a phone's row.
LEADING_CONTEXT_LENGTH = 30
SPACED_LETTER = rf"[^\W_{UNSPACED_SCRIPT_RANGES}]"

fold_character = lru_cache(maxsize=4096)(fold_text)


def build_token_pattern(token: str) -> str:
    if re.match(SPACED_LETTER, token):
        return rf"(?<!{SPACED_LETTER}){re.escape(token)}{SPACED_LETTER}*"
    return re.escape(token)


class Highlighter:
    def __init__(self, tokens: Sequence[str]) -> None:
        self.pattern = re.compile("|".join(map(build_token_pattern, tokens)))

    def has_match(self, text: str) -> bool:
        return self.pattern.search(fold_text(text)) is not None

    def find_ranges(self, text: str) -> list[tuple[int, int]]:
        """Return the start and end index in `text` of each matching word."""
        if text.isascii():
            return [match.span() for match in self.pattern.finditer(text.lower())]
        # Folding changes lengths ("ß" becomes "ss"), so folded offsets are mapped back.
        folded_characters = list(map(fold_character, text))
        offsets = [0, *accumulate(map(len, folded_characters))]
        return [
            (bisect_right(offsets, match.start()) - 1, bisect_right(offsets, match.end()) - 1)
            for match in self.pattern.finditer("".join(folded_characters))
        ]

    def split_segments(self, text: str) -> list[TextSegment]:
        segments = []
        index = 0
        for start, end in self.find_ranges(text):
            segments.append(TextSegment(text=text[index:start], is_match=False))
            segments.append(TextSegment(text=text[start:end], is_match=True))
            index = end
        segments.append(TextSegment(text=text[index:], is_match=False))
        return [segment for segment in segments if segment.text]

    def extract_snippet(self, text: str) -> str:
        """Return one line that starts shortly before the first match, or at the start of `text`."""
        line = next(filter(self.has_match, text.splitlines()), None)
        excerpt = " ".join((line or text[: 2 * MAX_SNIPPET_LENGTH]).split())
        match_start = self.find_ranges(excerpt)[0][0] if line else 0
        if match_start > LEADING_CONTEXT_LENGTH:
            context_start = match_start - LEADING_CONTEXT_LENGTH
            word_start = excerpt.find(" ", context_start, match_start) + 1
            excerpt = f"…{excerpt[word_start or context_start :]}"
        if len(excerpt) > MAX_SNIPPET_LENGTH:
            return f"{excerpt[:MAX_SNIPPET_LENGTH].rstrip()}…"
        return excerpt
