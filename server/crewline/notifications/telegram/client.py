"""The two methods of the Telegram Bot API that the server calls."""

from functools import cache
from http import HTTPStatus
from typing import Any

import httpx
from pydantic import BaseModel, Field, TypeAdapter, ValidationError

from crewline.settings import get_settings

REQUEST_TIMEOUT_SECONDS = 10


class TelegramError(Exception):
    """The message holds no URL, which contains the bot token, so it may be logged."""

    def __init__(
        self, reason: str, error_code: int | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(reason)
        self.retry_after_seconds = retry_after_seconds
        self.is_chat_blocked = error_code == HTTPStatus.FORBIDDEN
        self.is_permanent = error_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN)


class ResponseParameters(BaseModel):
    retry_after: int | None = None


class BotResponse(BaseModel):
    ok: bool
    result: Any = None
    error_code: int | None = None
    description: str = ""
    parameters: ResponseParameters = ResponseParameters()


class Chat(BaseModel):
    id: int
    type: str


class Sender(BaseModel):
    language_code: str = "en"


class ChatMessage(BaseModel):
    chat: Chat
    sender: Sender = Field(default=Sender(), alias="from")
    text: str = ""


class Update(BaseModel):
    update_id: int
    message: ChatMessage | None = None


UPDATE_LIST_ADAPTER = TypeAdapter(list[Update])


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client()


def call_method(name: str, parameters: dict[str, object], timeout_seconds: float) -> Any:
    settings = get_settings()
    if settings.telegram_bot_token is None:
        raise TelegramError("TELEGRAM_BOT_TOKEN is not set")
    url = f"{settings.telegram_api_url}/bot{settings.telegram_bot_token.get_secret_value()}/{name}"
    try:
        http_response = get_http_client().post(url, json=parameters, timeout=timeout_seconds)
        response = BotResponse.model_validate_json(http_response.content)
    except (httpx.HTTPError, ValidationError) as error:
        raise TelegramError(f"{name} failed with {type(error).__name__}") from None
    if not response.ok:
        reason = f"{name} returned {response.error_code}: {response.description}"
        raise TelegramError(reason, response.error_code, response.parameters.retry_after)
    return response.result


def send_message(chat_id: str, text: str) -> None:
    """There is no `parse_mode`, so no character of `text` is markup."""
    parameters: dict[str, object] = {
        "chat_id": int(chat_id),
        "text": text,
        "link_preview_options": {"is_disabled": True},
    }
    call_method("sendMessage", parameters, REQUEST_TIMEOUT_SECONDS)


def get_updates(offset: int | None, timeout_seconds: int) -> list[Update]:
    """Long-poll for messages. `offset` confirms every update with a lower id."""
    parameters: dict[str, object] = {"timeout": timeout_seconds, "allowed_updates": ["message"]}
    if offset is not None:
        parameters["offset"] = offset
    result = call_method("getUpdates", parameters, timeout_seconds + REQUEST_TIMEOUT_SECONDS)
    return UPDATE_LIST_ADAPTER.validate_python(result)
