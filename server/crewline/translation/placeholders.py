"""Replaces what an engine must not change with numbered placeholders, and restores it."""

import html
import re
from collections.abc import Sequence

from crewline.messages.mentions import MENTION_TOKEN_PATTERN
from crewline.wiki.task_links import TASK_LINK_PATTERN

PATTERN_FLAGS = re.VERBOSE | re.DOTALL | re.IGNORECASE
VERBATIM = rf"""
      (?<!`)(?P<backticks>`++).{{1,10000}}?(?<!`)(?P=backticks)(?!`)  # code
    | {MENTION_TOKEN_PATTERN.pattern}
    | {TASK_LINK_PATTERN.pattern}
    | </?[a-z][^<>\n]*+>                                            # HTML tag or autolink
    | (?:\b[a-z]{{2,10}}://|\bwww\.)[^\s<>]*[^\s<>.,;:!?)]          # URL
    | (?<![\w.+-])[\w.+-]++@[\w-]++(?:\.[\w-]++)+                   # e-mail address
    | [\u2139\u2600-\u27bf\U0001f000-\U0001faff]                    # emoji sequence
      [\u200d\ufe0f\u2600-\u27bf\U0001f000-\U0001faff\U000e0020-\U000e007f]*+
"""
EMPHASIS = r"(?:\*++|_++|~~)"
INLINE_MARKUP = rf"""
      \\\W                                                          # escaped character
    | \[[^\[\]\n]*+\](?![(\[])                                      # checkbox or reference
    | (?P<opening> !?\[ | (?<!\w){EMPHASIS}(?=\S) )
    | (?P<closing>
          \]\((?:[^()\n]|\([^()\n]*+\))*+\) | \]\[[^\[\]\n]*+\] | (?<=\S){EMPHASIS}(?!\w)
      )
"""
PLAIN_TEXT_PATTERN = re.compile(VERBATIM, PATTERN_FLAGS)
MARKDOWN_PATTERN = re.compile(f"{VERBATIM} | {INLINE_MARKUP}", PATTERN_FLAGS)
LETTER_PATTERN = re.compile(rf"{VERBATIM} | (?P<letter>[^\W\d_])", PATTERN_FLAGS)

# Both engines pass an empty HTML element through. It has no space, at which APy splits long text.
PLACEHOLDER_PATTERN = re.compile(r"<x(\d{1,6})></x\1>")


class InvalidTranslationError(Exception):
    """The engine answered, but its text cannot replace the original."""


def has_translatable_text(text: str) -> bool:
    return any(match["letter"] for match in LETTER_PATTERN.finditer(text))


def remove_verbatim_text(text: str) -> str:
    return " ".join(PLAIN_TEXT_PATTERN.sub(" ", text).split())


def format_placeholder(index: int) -> str:
    return f"<x{index}></x{index}>"


def convert_to_html(text: str) -> str:
    """Escape everything in `text` but its placeholders."""
    parts = PLACEHOLDER_PATTERN.split(text)
    parts[::2] = [html.escape(part, quote=False) for part in parts[::2]]
    parts[1::2] = [format_placeholder(int(index)) for index in parts[1::2]]
    return "".join(parts)


def restore_placeholders(text: str, matches: Sequence[re.Match[str]]) -> str:
    """Replace placeholder N with `matches[N]`. Each must occur once, in any order."""
    restored, *parts = PLACEHOLDER_PATTERN.split(text)
    indexes = [int(index) for index in parts[::2]]
    if sorted(indexes) != list(range(len(matches))):
        raise InvalidTranslationError(f"Expected {len(matches)} placeholders, got {indexes}")
    for index, following_text in zip(indexes, parts[1::2], strict=True):
        restored = join_around_match(restored, matches[index], following_text)
    return restored


def join_around_match(before: str, match: re.Match[str], after: str) -> str:
    """Undo an engine's spacing where it would break emphasis or extend a URL."""
    original_before = match.string[match.start() - 1 : match.start()]
    original_after = match.string[match.end() : match.end() + 1]
    if match.lastgroup == "closing":
        before = before if original_before.isspace() else before.rstrip()
    elif before[-1:].isalnum() and not original_before.isalnum():
        before += " "
    if match.lastgroup == "opening":
        after = after if original_after.isspace() else after.lstrip()
    elif after[:1].isalnum() and not original_after.isalnum():
        after = f" {after}"
    return before + match[0] + after
