"""The Apertium APy client."""

import html
from collections.abc import Sequence
from functools import cached_property

import httpx

from crewline.core.schemas import Schema
from crewline.translation.engines.base import Detection, LanguagePair, send_request
from crewline.translation.placeholders import convert_to_html


class InstalledPair(Schema):
    source_language: str
    target_language: str


class ListPairsResponse(Schema):
    response_data: list[InstalledPair]


class TranslatedText(Schema):
    translated_text: str


class TranslateResponse(Schema):
    response_data: TranslatedText


class ApertiumEngine:
    def __init__(self, client: httpx.Client) -> None:
        self.client = client

    @cached_property
    def installed_pairs(self) -> set[LanguagePair]:
        # APy lists three-letter codes. This parameter adds the ISO 639-1 codes, which it accepts.
        parameters = {"include_deprecated_codes": "yes"}
        response = send_request(
            self.client, "GET", "/listPairs", ListPairsResponse, params=parameters
        )
        return {
            LanguagePair(pair.source_language, pair.target_language)
            for pair in response.response_data
        }

    def find_pair(self, pair: LanguagePair) -> LanguagePair | None:
        return pair if pair in self.installed_pairs else None

    def detect_language(self, text: str) -> Detection | None:
        """/identifyLang has no usable confidence: when unsure, it reports Norwegian at 100."""
        return None

    def translate_segments(self, segments: Sequence[str], pair: LanguagePair) -> list[str]:
        return [self.translate_segment(segment, pair) for segment in segments]

    def translate_segment(self, segment: str, pair: LanguagePair) -> str:
        form = {
            "q": convert_to_html(segment),
            "langpair": f"{pair.source}|{pair.target}",
            "format": "html",
            "markUnknown": "no",
        }
        response = send_request(self.client, "POST", "/translate", TranslateResponse, data=form)
        return html.unescape(response.response_data.translated_text)
