"""The LibreTranslate client."""

from collections.abc import Iterator, Sequence
from functools import cached_property

import httpx

from crewline.core.schemas import Schema
from crewline.translation.engines.base import Detection, EngineError, LanguagePair, send_request
from crewline.translation.placeholders import convert_to_html

# A request must finish within TRANSLATION_TIMEOUT_SECONDS on an engine without a GPU.
MAX_REQUEST_SEGMENT_COUNT = 50
MAX_REQUEST_LENGTH = 3000


class InstalledLanguage(Schema):
    code: str
    targets: list[str]


class DetectedLanguage(Schema):
    language: str
    confidence: float


class TranslateResponse(Schema):
    translated_text: list[str]


def remove_subtags(code: str) -> str:
    """Convert a code such as `zh-Hans` or `pt-BR` to ISO 639-1."""
    return code.partition("-")[0]


def split_into_requests(segments: Sequence[str]) -> Iterator[list[str]]:
    batch: list[str] = []
    for segment in segments:
        is_too_long = sum(map(len, batch)) + len(segment) > MAX_REQUEST_LENGTH
        if batch and (is_too_long or len(batch) == MAX_REQUEST_SEGMENT_COUNT):
            yield batch
            batch = []
        batch.append(segment)
    if batch:
        yield batch


class LibreTranslateEngine:
    def __init__(self, client: httpx.Client, api_key: str | None) -> None:
        self.client = client
        self.credentials = {"api_key": api_key} if api_key else {}

    @cached_property
    def installed_pairs(self) -> list[LanguagePair]:
        """Sorted, so that `pt` is preferred to `pt-BR` and `zh-Hans` to `zh-Hant`."""
        languages = send_request(self.client, "GET", "/languages", list[InstalledLanguage])
        return sorted(
            LanguagePair(language.code, target)
            for language in languages
            for target in language.targets
        )

    def find_pair(self, pair: LanguagePair) -> LanguagePair | None:
        for installed_pair in self.installed_pairs:
            if tuple(map(remove_subtags, installed_pair)) == pair:
                return installed_pair
        return None

    def detect_language(self, text: str) -> Detection | None:
        # One text per request: for a list, LibreTranslate averages the results of all items.
        body = {"q": text, **self.credentials}
        candidates = send_request(self.client, "POST", "/detect", list[DetectedLanguage], json=body)
        if not candidates:
            return None
        return Detection(remove_subtags(candidates[0].language), candidates[0].confidence)

    def translate_segments(self, segments: Sequence[str], pair: LanguagePair) -> list[str]:
        return [
            text
            for batch in split_into_requests(segments)
            for text in self.translate_batch(batch, pair)
        ]

    def translate_batch(self, segments: list[str], pair: LanguagePair) -> list[str]:
        body = {
            "q": [convert_to_html(segment) for segment in segments],
            "source": pair.source,
            "target": pair.target,
            "format": "html",
            **self.credentials,
        }
        # LibreTranslate unescapes its HTML output itself.
        response = send_request(self.client, "POST", "/translate", TranslateResponse, json=body)
        if (text_count := len(response.translated_text)) != len(segments):
            raise EngineError(f"/translate returned {text_count} items for {len(segments)}")
        return response.translated_text
