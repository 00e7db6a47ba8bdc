"""The boundary to a translation engine."""

from collections.abc import Sequence
from typing import Any, NamedTuple, Protocol, TypeVar

import httpx
from pydantic import TypeAdapter, ValidationError

ResponseT = TypeVar("ResponseT")

OVERLOAD_STATUSES = (
    httpx.codes.TOO_MANY_REQUESTS,
    httpx.codes.BAD_GATEWAY,
    httpx.codes.SERVICE_UNAVAILABLE,
    httpx.codes.GATEWAY_TIMEOUT,
)


class EngineError(Exception):
    """A request failed as a whole. The message never holds text that users wrote."""


class EngineUnavailableError(EngineError):
    """The engine is down, slow or rate-limited, whatever the request holds."""


class LanguagePair(NamedTuple):
    source: str
    target: str


class Detection(NamedTuple):
    language: str
    confidence_percent: float


class TranslationEngine(Protocol):
    def find_pair(self, pair: LanguagePair) -> LanguagePair | None:
        """Convert ISO 639-1 codes to the engine's own. None if it lacks the pair."""

    def detect_language(self, text: str) -> Detection | None: ...

    def translate_segments(self, segments: Sequence[str], pair: LanguagePair) -> list[str]:
        """Return plain text with placeholders, in order. `pair` comes from `find_pair`."""


def send_request(
    client: httpx.Client, method: str, path: str, response_type: type[ResponseT], **options: Any
) -> ResponseT:
    try:
        response = client.request(method, path, **options)
    except httpx.RequestError as error:
        raise EngineUnavailableError(f"{path} failed with {type(error).__name__}") from error
    if response.status_code in OVERLOAD_STATUSES:
        raise EngineUnavailableError(f"{path} returned status {response.status_code}")
    if not response.is_success:
        raise EngineError(f"{path} returned status {response.status_code}")
    try:
        return TypeAdapter(response_type).validate_json(response.content)
    except ValidationError:
        raise EngineError(f"{path} returned an unexpected body") from None
