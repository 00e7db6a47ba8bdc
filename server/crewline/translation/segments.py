"""Splits a text into the segments that an engine translates, and assembles the result."""

import re
from collections.abc import Iterator, Mapping
from dataclasses import dataclass
from itertools import count, islice

from crewline.core.schemas import UNSTORABLE_CHARACTER_PATTERN
from crewline.models.translation import SourceField
from crewline.translation.placeholders import (
    MARKDOWN_PATTERN,
    PLAIN_TEXT_PATTERN,
    InvalidTranslationError,
    format_placeholder,
    restore_placeholders,
)
from crewline.translation.sources import SourceText
from crewline.wiki.markdown import MARKDOWN_PARSER

MAX_SEGMENT_LENGTH = 1000
# Stands for a placeholder until it is numbered. Stored text never holds NUL.
MARKER = "\0"

LINE_PREFIX = r"^[^\S\n]*+(?:(?:>|(?:[-+*]|\#{1,6}|\d{1,9}[.)])(?=\s))[^\S\n]*+)*+"
# Line ends, list, quote and heading markers, and table cell borders.
SEPARATOR_PATTERN = re.compile(rf"({LINE_PREFIX}|[\r\n|])", re.MULTILINE)
# A run of text that ends at the end of the line, else at a sentence, else at a word.
CHUNK = rf".{{1,{MAX_SEGMENT_LENGTH}}}"
CHUNK_PATTERN = re.compile(rf"{CHUNK}\Z|{CHUNK}(?<=[.!?])(?=\s)|{CHUNK}(?=\s)|{CHUNK}")
# What would turn a translated paragraph into another block, such as the German date "1. Juni".
BLOCK_MARKER_PATTERN = re.compile(r"^(\d{1,9}(?=[.)]\s)|(?=(?:[-+*]|#+)\s|>))")
LINE_PATTERN = re.compile(r"[^\r\n]*(?:\r\n?|\n|\Z)")


@dataclass(frozen=True)
class Segment:
    """One line or table cell, in which placeholder N stands for `matches[N]`."""

    text: str
    matches: list[re.Match[str]]

    def restore(self, translated_text: str) -> str:
        if not translated_text.strip() or UNSTORABLE_CHARACTER_PATTERN.search(translated_text):
            raise InvalidTranslationError("The translated segment is empty or not storable")
        return restore_placeholders(" ".join(translated_text.split()), self.matches)


class SegmentedText:
    def __init__(self, source: SourceText) -> None:
        self.original_text = source.text
        self.is_markdown = source.field is SourceField.BODY
        # A string part is copied to the translation as it is.
        self.parts: list[Segment | str] = list(
            split_markdown(source.text)
            if self.is_markdown
            else split_prose(source.text, PLAIN_TEXT_PATTERN)
        )

    def list_segment_texts(self) -> list[str]:
        return [part.text for part in self.parts if isinstance(part, Segment)]

    def assemble(self, translations: Mapping[str, str]) -> str:
        """`translations` maps each segment's text to the engine's answer."""
        text = "".join(self.translate_part(part, translations) for part in self.parts)
        if self.is_markdown and describe_structure(text) != describe_structure(self.original_text):
            raise InvalidTranslationError("The translation changes the Markdown structure")
        return text

    def translate_part(self, part: Segment | str, translations: Mapping[str, str]) -> str:
        if isinstance(part, str):
            return part
        text = part.restore(translations[part.text])
        if self.is_markdown and not BLOCK_MARKER_PATTERN.match(part.text):
            return BLOCK_MARKER_PATTERN.sub(r"\1\\", text)
        return text


def split_markdown(text: str) -> Iterator[Segment | str]:
    """Only paragraphs, headings and table rows hold prose; code blocks and definitions do not."""
    lines = LINE_PATTERN.findall(text)
    tokens = MARKDOWN_PARSER.parse(text)
    line_ranges = {
        tuple(token.map) for token in tokens if token.map and token.type in ("inline", "tr_open")
    }
    line_index = 0
    for start, end in sorted(line_ranges):
        yield "".join(lines[line_index:start])
        yield from split_prose("".join(lines[start:end]), MARKDOWN_PATTERN)
        line_index = end
    yield "".join(lines[line_index:])


def split_prose(text: str, verbatim_pattern: re.Pattern[str]) -> Iterator[Segment | str]:
    matches = verbatim_pattern.finditer(text)
    for index, piece in enumerate(SEPARATOR_PATTERN.split(verbatim_pattern.sub(MARKER, text))):
        is_separator = index % 2 == 1
        if is_separator:
            yield piece
            continue
        for chunk in CHUNK_PATTERN.findall(piece):
            yield from split_chunk(chunk, list(islice(matches, chunk.count(MARKER))))


def split_chunk(chunk: str, matches: list[re.Match[str]]) -> Iterator[Segment | str]:
    if not any(character.isalpha() for character in chunk):
        originals = (match[0] for match in matches)
        yield re.sub(MARKER, lambda _: next(originals), chunk)
        return
    leading_space, prose, trailing_space = chunk.partition(chunk.strip())
    indexes = count()
    yield leading_space
    yield Segment(re.sub(MARKER, lambda _: format_placeholder(next(indexes)), prose), matches)
    yield trailing_space


def describe_structure(markdown: str) -> list[tuple[str, str, list[str]]]:
    """Return the blocks in order. Inline elements are sorted, since word order may change."""
    return [
        (
            token.type,
            token.tag,
            sorted(
                f"{child.type} {child.attrGet('href')}"
                for child in token.children or []
                if child.type != "text"
            ),
        )
        for token in MARKDOWN_PARSER.parse(markdown)
    ]
