"""Replaces what an engine must not change with numbered placeholders, and restores it."""

import re

PROTECTED_PATTERN = re.compile(
    r"""
      (?<!`)(?P<backticks>`++).+?(?<!`)(?P=backticks)(?!`)  # code
    | <@[0-9a-f-]{36}>                                      # mention
    | (?:\b[a-z]{2,10}://|\bwww\.)[^\s<>]*[^\s<>.,;:!?)]    # URL
    | (?<![\w.+-])[\w.+-]++@[\w-]++(?:\.[\w-]++)+           # e-mail address
    """,
    re.VERBOSE | re.DOTALL | re.IGNORECASE,
)
LETTER_PATTERN = re.compile(r"[^\W\d_]")


def has_translatable_text(text: str) -> bool:
    return LETTER_PATTERN.search(PROTECTED_PATTERN.sub("", text)) is not None
