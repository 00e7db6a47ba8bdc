"""Reads headings, task links and plain text from the syntax tree of a page body."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from itertools import pairwise
from uuid import UUID

from markdown_it import MarkdownIt
from markdown_it.token import Token

from crewline.wiki.schemas import MAX_HEADING_LENGTH, WikiHeading
from crewline.wiki.task_links import TASK_LINK_PATTERN, TASK_URL_PATTERN

EMPTY_HEADING_SLUG = "section"
# Stands for a task link in plain text, which viewers with different access share.
TASK_PLACEHOLDER = "…"
LINE_END_PATTERN = re.compile(r"\r\n?")

# The app's parser has the same preset, so both find the same headings. Raw HTML stays text.
MARKDOWN_PARSER = MarkdownIt("js-default")


@dataclass(frozen=True)
class ParsedBody:
    headings: list[WikiHeading]
    # In order of first appearance.
    task_ids: list[UUID]
    plain_text: str
    # True if a task link has a form whose label `mask_task_links` would miss.
    has_unmaskable_task_link: bool


def normalize_body(body: str) -> str:
    """Remove what pasted text brings along: a byte order mark and Windows line ends."""
    return LINE_END_PATTERN.sub("\n", body.removeprefix("\ufeff"))


def get_linked_task_id(token: Token) -> UUID | None:
    if token.type != "link_open":
        return None
    match = TASK_URL_PATTERN.match(str(token.attrs["href"]))
    return UUID(match["task_id"]) if match else None


def iterate_text_parts(tokens: Iterable[Token], task_placeholder: str) -> Iterator[str]:
    is_in_task_link = False
    for token in tokens:
        if is_in_task_link:
            is_in_task_link = token.type != "link_close"
        elif get_linked_task_id(token):
            is_in_task_link = True
            yield task_placeholder
        elif token.type == "image" and TASK_URL_PATTERN.match(str(token.attrs["src"])):
            yield task_placeholder
        elif token.type in ("softbreak", "hardbreak"):
            yield " "
        else:
            yield token.content


def extract_block_text(token: Token, task_placeholder: str = TASK_PLACEHOLDER) -> str:
    """Return the text of an inline or code token on one line, without task labels or ids."""
    text = "".join(iterate_text_parts(token.children or [token], task_placeholder))
    text = TASK_LINK_PATTERN.sub(task_placeholder, text)
    return " ".join(TASK_URL_PATTERN.sub(task_placeholder, text).split())


def build_headings(tokens: list[Token]) -> list[WikiHeading]:
    headings: dict[str, WikiHeading] = {}
    suffixes: Counter[str] = Counter()
    for opening, inline in pairwise(tokens):
        if opening.type != "heading_open":
            continue
        # Composed, so that a slug does not depend on how a keyboard encodes accents.
        text = unicodedata.normalize("NFC", extract_block_text(inline, ""))[:MAX_HEADING_LENGTH]
        slug = base_slug = text.lower().replace(" ", "-") or EMPTY_HEADING_SLUG
        while slug in headings:
            suffixes[base_slug] += 1
            slug = f"{base_slug}-{suffixes[base_slug]}"
        headings[slug] = WikiHeading(slug=slug, text=text, level=int(opening.tag[1]))
    return list(headings.values())


def build_plain_text(tokens: list[Token]) -> str:
    return "\n".join(extract_block_text(token) for token in tokens if token.content)


def list_task_links(inline: Token) -> list[tuple[UUID, Token]]:
    children = inline.children or []
    return [(task_id, child) for child in children if (task_id := get_linked_task_id(child))]


def has_unmaskable_task_link(inline: Token) -> bool:
    """An autolink has no label. Any other task link must also match the source pattern."""
    labelled_links = [link for _, link in list_task_links(inline) if link.markup != "autolink"]
    return len(labelled_links) > len(TASK_LINK_PATTERN.findall(inline.content))


def parse_body(body: str) -> ParsedBody:
    tokens = MARKDOWN_PARSER.parse(body)
    task_ids = [task_id for token in tokens for task_id, _ in list_task_links(token)]
    return ParsedBody(
        headings=build_headings(tokens),
        task_ids=list(dict.fromkeys(task_ids)),
        plain_text=build_plain_text(tokens),
        has_unmaskable_task_link=any(map(has_unmaskable_task_link, tokens)),
    )


def extract_plain_text(body: str) -> str:
    """Return the text that search may index and quote for any viewer of the page."""
    return build_plain_text(MARKDOWN_PARSER.parse(body))
