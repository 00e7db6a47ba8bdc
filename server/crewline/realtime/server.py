"""The Socket.IO server of one API process."""

from dataclasses import dataclass
from functools import partial
from typing import Any
from uuid import UUID

import socketio
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from crewline.core.errors import ApiError, UnauthorizedError
from crewline.core.rate_limits import count_request
from crewline.core.tokens import TokenClaims, decode_session_token
from crewline.realtime import connections
from crewline.realtime.event_types import RESYNC_REQUIRED, SESSION_ENDED, ClientEvent, client_events
from crewline.realtime.manager import ResubscribingRedisManager
from crewline.realtime.rooms import get_conversation_room, get_project_room, get_user_room
from crewline.realtime.schemas import Handshake, RoomRequest

MAX_CLIENT_EVENT_BYTES = 16 * 1024

Acknowledgement = dict[str, bool]


@dataclass(frozen=True)
class SocketOwner:
    token: TokenClaims
    user_id: UUID


def get_requested_room(request: RoomRequest, user_id: UUID) -> str:
    if request.kind == "project":
        return get_project_room(request.id, user_id)
    return get_conversation_room(request.id, user_id)


class SocketServer:
    def __init__(self) -> None:
        self.owners: dict[str, SocketOwner] = {}
        self.server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=ResubscribingRedisManager(
                lambda: self.server.start_background_task(self.resync_sockets)
            ),
            # Long polling would need every request of a client to reach the same process.
            transports=["websocket"],
            # The handshake carries a token and no cookie, so its origin grants nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_CLIENT_EVENT_BYTES,
            # A leave must not overtake the join that precedes it.
            async_handlers=False,
        )
        self.server.on("connect", self.accept_socket)
        self.server.on("disconnect", self.release_socket)
        self.server.on("room.join", self.join_room)
        self.server.on("room.leave", self.leave_room)
        for event in client_events:
            self.server.on(event.name, partial(self.handle_client_event, event))

    def start_listening(self) -> None:
        """Subscribe at start-up; by default the first socket would connect before that."""
        self.server.manager_initialized = True
        self.server.manager.initialize()

    async def accept_socket(self, socket_id: str, environ: object, auth: object = None) -> None:
        try:
            token = decode_session_token(Handshake.model_validate(auth).token)
            user_id = await run_in_threadpool(connections.register_socket, token, socket_id)
        except (ValidationError, UnauthorizedError) as error:
            raise socketio.exceptions.ConnectionRefusedError("unauthorized") from error
        except OperationalError as error:
            raise socketio.exceptions.ConnectionRefusedError("service_unavailable") from error
        self.owners[socket_id] = SocketOwner(token, user_id)
        await self.server.enter_room(socket_id, get_user_room(user_id))

    async def release_socket(self, socket_id: str, reason: str) -> None:
        if owner := self.owners.pop(socket_id, None):
            await run_in_threadpool(connections.unregister_socket, owner.token, socket_id)

    async def join_room(self, socket_id: str, data: object = None) -> Acknowledgement:
        owner = self.owners[socket_id]
        try:
            await count_request(owner.token.auth_id)
            request = RoomRequest.model_validate(data)
            await run_in_threadpool(connections.authorize_room, owner.token, request)
        except (ValidationError, ApiError, OperationalError):
            return {"ok": False}
        await self.server.enter_room(socket_id, get_requested_room(request, owner.user_id))
        return {"ok": True}

    async def leave_room(self, socket_id: str, data: object = None) -> Acknowledgement:
        try:
            request = RoomRequest.model_validate(data)
        except ValidationError:
            return {"ok": False}
        room = get_requested_room(request, self.owners[socket_id].user_id)
        await self.server.leave_room(socket_id, room)
        return {"ok": True}

    async def handle_client_event(
        self, event: ClientEvent[Any], socket_id: str, data: object = None
    ) -> Acknowledgement:
        token = self.owners[socket_id].token
        try:
            await count_request(token.auth_id)
            await run_in_threadpool(connections.run_client_event, token, event, data)
        except (ValidationError, ApiError, OperationalError):
            return {"ok": False}
        return {"ok": True}

    async def resync_sockets(self) -> None:
        """Make up for what was published while this process had no Redis subscription."""
        session_ids = {
            socket_id: owner.token.auth_session_id for socket_id, owner in self.owners.items()
        }
        if not session_ids:
            return
        await self.server.emit(RESYNC_REQUIRED.name, {}, to=list(session_ids), ignore_queue=True)
        active_ids = await run_in_threadpool(
            connections.filter_active_sessions, set(session_ids.values())
        )
        for socket_id, auth_session_id in session_ids.items():
            if auth_session_id not in active_ids:
                await self.server.emit(SESSION_ENDED.name, {}, to=socket_id, ignore_queue=True)
                await self.server.disconnect(socket_id, ignore_queue=True)
