"""The demo workspace's texts in four languages. `{0}` stands for a mention, a URL or markup."""

import json
import re
from collections.abc import Mapping
from pathlib import Path

from crewline.translation.placeholders import PLACEHOLDER_PATTERN, format_placeholder

PHRASES_PATH = Path(__file__).with_name("phrases.json")
LANGUAGES = ("de", "en", "es", "uk")
TABLE_PLACEHOLDER_PATTERN = re.compile(r"\{(\d+)\}")


class PhraseTable:
    def __init__(self) -> None:
        self.phrases: dict[tuple[str, str], dict[str, str]] = {}
        self.languages_by_prose: dict[str, str] = {}
        for phrase in json.loads(PHRASES_PATH.read_text(encoding="utf-8")):
            self.add_phrase(phrase)

    def add_phrase(self, texts_by_language: Mapping[str, str]) -> None:
        phrase = {
            language: TABLE_PLACEHOLDER_PATTERN.sub(
                lambda match: format_placeholder(int(match[1])), text
            )
            for language, text in texts_by_language.items()
        }
        for language, text in phrase.items():
            self.phrases[language, text] = phrase
            self.languages_by_prose[" ".join(PLACEHOLDER_PATTERN.sub(" ", text).split())] = language

    def find_translation(self, segment: str, source: str, target: str) -> str | None:
        return self.phrases.get((source, segment), {}).get(target)

    def find_language(self, prose: str) -> str | None:
        return self.languages_by_prose.get(prose)
