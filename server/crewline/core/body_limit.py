"""Refuses an oversize request body, by its declared length or while it streams."""

from collections.abc import Mapping
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

DEFAULT_BODY_LIMIT_BYTES = 3 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's own middleware answers in plain text, and API errors must be JSON."""

    def __init__(self, app: ASGIApp, limits_by_path: Mapping[str, int]) -> None:
        self.app = app
        self.limits_by_path = limits_by_path

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        limit_bytes = self.limits_by_path.get(scope["path"], DEFAULT_BODY_LIMIT_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        def check_size(size_bytes: int) -> None:
            if size_bytes > limit_bytes:
                detail = f"The request body exceeds {limit_bytes} bytes"
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, detail)

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
