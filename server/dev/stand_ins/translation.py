"""A LibreTranslate server that translates from a phrase table."""

import asyncio
import html
from http import HTTPStatus
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from crewline.core.schemas import Schema
from crewline.translation.placeholders import PLACEHOLDER_PATTERN
from dev.stand_ins.phrase_table import LANGUAGES, PhraseTable

Fault = Literal["down", "rate_limited", "server_error", "wrong_item_count", "lost_placeholders"]

FAULT_STATUSES: dict[Fault | None, HTTPStatus] = {
    "down": HTTPStatus.SERVICE_UNAVAILABLE,
    "rate_limited": HTTPStatus.TOO_MANY_REQUESTS,
    "server_error": HTTPStatus.INTERNAL_SERVER_ERROR,
}


class Behavior(Schema):
    delay_seconds: float = 0
    fault: Fault | None = None


class DetectRequest(BaseModel):
    q: str
    api_key: str | None = None


class TranslateRequest(BaseModel):
    q: list[str]
    source: str
    target: str
    format: Literal["html"]
    api_key: str | None = None


class FakeTranslationEngine:
    """`PUT /behavior` sets a delay or a fault, and `POST /phrases` extends the table."""

    def __init__(self) -> None:
        self.phrase_table = PhraseTable()
        self.behavior = Behavior()
        self.translate_requests: list[TranslateRequest] = []
        self.detect_requests: list[DetectRequest] = []
        # Cleared by a test to hold the answers to /translate until it is set again.
        self.is_answering = True
        self.router = APIRouter()
        self.router.add_api_route("/languages", self.list_languages)
        self.router.add_api_route("/detect", self.detect_language, methods=["POST"])
        self.router.add_api_route("/translate", self.translate_texts, methods=["POST"])
        self.router.add_api_route("/behavior", self.set_behavior, methods=["PUT"])
        self.router.add_api_route("/phrases", self.add_phrase, methods=["POST"])

    async def set_behavior(self, behavior: Behavior) -> None:
        self.behavior = behavior

    async def add_phrase(self, texts_by_language: dict[str, str]) -> None:
        self.phrase_table.add_phrase(texts_by_language)

    async def list_languages(self) -> JSONResponse:
        return JSONResponse([{"code": code, "targets": LANGUAGES} for code in LANGUAGES])

    async def detect_language(self, request: DetectRequest) -> JSONResponse:
        self.detect_requests.append(request)
        if error_response := await self.apply_behavior():
            return error_response
        language = self.phrase_table.find_language(request.q)
        return JSONResponse([{"language": language or "en", "confidence": 100 if language else 0}])

    async def translate_texts(self, request: TranslateRequest) -> JSONResponse:
        """Unknown text gets an empty item, which fails that text and not its whole batch."""
        self.translate_requests.append(request)
        while not self.is_answering:
            await asyncio.sleep(0.01)
        if error_response := await self.apply_behavior():
            return error_response
        texts = [
            self.phrase_table.find_translation(html.unescape(text), request.source, request.target)
            or ""
            for text in request.q
        ]
        if self.behavior.fault == "wrong_item_count":
            texts.pop()
        if self.behavior.fault == "lost_placeholders":
            texts = [PLACEHOLDER_PATTERN.sub("", text) for text in texts]
        return JSONResponse({"translatedText": texts})

    async def apply_behavior(self) -> JSONResponse | None:
        await asyncio.sleep(self.behavior.delay_seconds)
        status = FAULT_STATUSES.get(self.behavior.fault)
        return JSONResponse({"error": status.phrase}, status) if status else None
