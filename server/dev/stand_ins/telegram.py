"""A Telegram Bot API with `sendMessage` and `getUpdates`, and routes that act as a chat's user.

POST /chats/<id>/messages {"text": "ABCD2345"}   sends the text to the bot
GET  /chats/<id>/messages                        lists what the bot has sent to the chat
"""

import asyncio
import time
from http import HTTPStatus
from itertools import count
from typing import Any

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import BaseModel, ConfigDict

MAX_TEXT_LENGTH = 4096
UPDATE_CHECK_INTERVAL_SECONDS = 0.05


class SentMessage(BaseModel):
    model_config = ConfigDict(extra="allow")

    chat_id: int
    text: str


class UpdateRequest(BaseModel):
    offset: int = 0
    timeout: int = 0


class UserMessage(BaseModel):
    text: str
    chat_type: str = "private"
    language_code: str = "en"


def build_error(status: HTTPStatus, **parameters: int) -> JSONResponse:
    body = {"ok": False, "error_code": status, "description": status.phrase}
    return JSONResponse(body | ({"parameters": parameters} if parameters else {}), status)


class FakeTelegramApi:
    def __init__(self) -> None:
        self.sent_messages: list[SentMessage] = []
        self.updates: list[dict[str, Any]] = []
        self.update_ids = count(1)
        # While set, `sendMessage` answers with this response.
        self.error: JSONResponse | None = None
        self.router = APIRouter()
        self.router.post("/bot{token}/sendMessage")(self.send_message)
        self.router.post("/bot{token}/getUpdates")(self.get_updates)
        self.router.post("/chats/{chat_id}/messages")(self.add_user_message)
        self.router.get("/chats/{chat_id}/messages")(self.list_messages)

    async def send_message(self, message: SentMessage) -> JSONResponse:
        if self.error:
            return self.error
        if not 0 < len(message.text.encode("utf-16-le")) // 2 <= MAX_TEXT_LENGTH:
            return build_error(HTTPStatus.BAD_REQUEST)
        self.sent_messages.append(message)
        print(f"Telegram to {message.chat_id}: {message.text.splitlines()[0]}", flush=True)
        return JSONResponse({"ok": True, "result": {"message_id": len(self.sent_messages)}})

    async def get_updates(self, request: UpdateRequest) -> JSONResponse:
        while self.updates and self.updates[0]["update_id"] < request.offset:
            self.updates.pop(0)
        deadline = time.monotonic() + request.timeout
        while not self.updates and time.monotonic() < deadline:
            await asyncio.sleep(UPDATE_CHECK_INTERVAL_SECONDS)
        return JSONResponse({"ok": True, "result": self.updates})

    def add_user_message(self, chat_id: int, message: UserMessage) -> None:
        chat_message = {
            "chat": {"id": chat_id, "type": message.chat_type},
            "from": {"id": chat_id, "is_bot": False, "language_code": message.language_code},
            "text": message.text,
        }
        self.updates.append({"update_id": next(self.update_ids), "message": chat_message})

    def list_messages(self, chat_id: int) -> list[SentMessage]:
        return [message for message in self.sent_messages if message.chat_id == chat_id]
