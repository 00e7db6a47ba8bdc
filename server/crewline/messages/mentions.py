"""The `<@userId>` mention token, and its conversion from and to display names."""

import re
from collections import defaultdict
from collections.abc import Mapping
from uuid import UUID

MENTION_TOKEN_PATTERN = re.compile(r"<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>")
# Code and URLs, in which an `@` is never a mention.
VERBATIM_PATTERN = re.compile(r"(```.+?```|`[^`\n]+`|(?:https?://|www\.)[^\s<]+)", re.DOTALL)
UNKNOWN_NAME = "…"


def format_mention(user_id: UUID) -> str:
    return f"<@{user_id}>"


def render_mentions(text: str, display_names: Mapping[UUID, str]) -> str:
    """Replace each token with `@Name`. `display_names` holds the message's `mentions`."""
    return MENTION_TOKEN_PATTERN.sub(
        lambda match: f"@{display_names.get(UUID(match[1]), UNKNOWN_NAME)}", text
    )


def remove_mentions(text: str) -> str:
    return MENTION_TOKEN_PATTERN.sub(" ", text)


def find_mentioned_ids(text: str) -> list[UUID]:
    """Return the distinct user ids of the tokens outside code and URLs, in order."""
    prose = " ".join(VERBATIM_PATTERN.split(text)[::2])
    return list(dict.fromkeys(map(UUID, MENTION_TOKEN_PATTERN.findall(prose))))


def index_names(display_names: Mapping[UUID, str]) -> dict[str, set[UUID]]:
    """Map each lowercased full name and first name to the users who have it."""
    user_ids_by_name: dict[str, set[UUID]] = defaultdict(set)
    for user_id, display_name in display_names.items():
        user_ids_by_name[display_name.lower()].add(user_id)
        user_ids_by_name[display_name.partition(" ")[0].lower()].add(user_id)
    return user_ids_by_name


def tokenize_typed_mentions(text: str, display_names: Mapping[UUID, str]) -> str:
    """Replace each typed `@Full Name` or `@First` that names exactly one user with a token."""
    if not display_names:
        return text
    user_ids_by_name = index_names(display_names)
    longest_first = sorted(user_ids_by_name, key=len, reverse=True)
    names_pattern = "|".join(map(re.escape, longest_first))
    # The lookarounds exclude e-mail addresses, tokens and longer names such as `@Lena-Marie`.
    pattern = re.compile(rf"(?<![\w<])@({names_pattern})(?!-?\w)", re.IGNORECASE)

    def replace_name(match: re.Match[str]) -> str:
        user_ids = user_ids_by_name.get(match[1].lower(), set())
        return format_mention(*user_ids) if len(user_ids) == 1 else match[0]

    segments = VERBATIM_PATTERN.split(text)
    segments[::2] = [pattern.sub(replace_name, prose) for prose in segments[::2]]
    return "".join(segments)
