from time import perf_counter

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = structlog.get_logger(__name__)


class RequestLogMiddleware:
    """Logs the route template, since a real URL can hold a link token or a search query."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        start_time = perf_counter()
        status = 500

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status,
                duration_ms=round((perf_counter() - start_time) * 1000, 1),
            )
