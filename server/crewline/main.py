"""The API process: `uvicorn --factory crewline.main:create_app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any

import socketio
from anyio.to_thread import current_default_thread_limiter
from fastapi import FastAPI
from starlette.types import ASGIApp, Lifespan

from crewline.accounts.router import router as accounts_router
from crewline.attachments.limits import UPLOAD_BODY_LIMITS
from crewline.attachments.router import router as attachments_router
from crewline.conversations.router import router as conversations_router
from crewline.core.body_limit import BodyLimitMiddleware
from crewline.core.error_handlers import ErrorResponse, register_error_handlers
from crewline.core.logging import configure_logging
from crewline.core.request_log import RequestLogMiddleware
from crewline.health.router import router as health_router
from crewline.messages.router import router as messages_router
from crewline.models.registry import load_metadata
from crewline.notifications.router import router as notifications_router
from crewline.projects.router import router as projects_router
from crewline.realtime.openapi import build_event_schemas
from crewline.realtime.server import SocketServer
from crewline.search.router import router as search_router
from crewline.tasks.router import router as tasks_router
from crewline.wiki.router import router as wiki_router
from crewline.workspaces.router import router as workspaces_router

# Route threads compete with the event loop for the interpreter lock. With AnyIO's default of 40,
# requests under load starve the loop, and socket events queue up behind them.
ROUTE_THREAD_COUNT = 4

# Routes are matched in order, so the most requested ones come first.
ROUTERS = (
    messages_router,
    conversations_router,
    tasks_router,
    search_router,
    projects_router,
    wiki_router,
    attachments_router,
    notifications_router,
    accounts_router,
    workspaces_router,
    health_router,
)


def create_api(lifespan: Lifespan[FastAPI] | None = None) -> FastAPI:
    load_metadata()
    api = FastAPI(
        title="Crewline",
        version=version("crewline"),
        lifespan=lifespan,
        # The interactive page loads its scripts from a third-party host.
        docs=None,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}},
    )
    api.add_middleware(BodyLimitMiddleware, limits_by_path=UPLOAD_BODY_LIMITS)
    api.add_middleware(RequestLogMiddleware)
    register_error_handlers(api)
    for router in ROUTERS:
        api.include_router(router)
    return api


def build_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    components = document["components"]
    components["schemas"] = dict(sorted((build_event_schemas() | components["schemas"]).items()))
    return document


def create_app() -> ASGIApp:
    configure_logging()
    socket_server = SocketServer()

    @asynccontextmanager
    async def run_socket_server(api: FastAPI) -> AsyncIterator[None]:
        # Full garbage collections would otherwise scan every imported module, pausing requests.
        gc.freeze()
        current_default_thread_limiter().total_tokens = ROUTE_THREAD_COUNT
        socket_server.start_listening()
        yield
        await socket_server.server.shutdown()

    app: ASGIApp = socketio.ASGIApp(socket_server.server, create_api(run_socket_server))
    return app
