"""Publishes socket events through Redis after the commit, from API and worker processes alike."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from functools import cache

import socketio
from sqlalchemy.orm import Session

from crewline.core.database import run_after_commit
from crewline.core.redis import REDIS_TIMEOUT_OPTIONS, build_redis_key
from crewline.core.schemas import EmptyPayload
from crewline.realtime.event_types import SESSION_ENDED, PayloadT, ServerEvent
from crewline.settings import get_settings

EVENT_CHANNEL_NAME = "events"


@cache
def get_emitter() -> socketio.Server:
    manager = socketio.RedisManager(
        get_settings().redis_url,
        channel=build_redis_key(EVENT_CHANNEL_NAME),
        write_only=True,
        redis_options=REDIS_TIMEOUT_OPTIONS,
    )
    return socketio.Server(client_manager=manager, async_mode="threading")


def publish_event(
    session: Session, event: ServerEvent[PayloadT], payload: PayloadT, rooms: Collection[str]
) -> None:
    """A socket that is in several of `rooms` receives the event once."""
    # Socket.IO treats an empty list of rooms as a broadcast to every socket.
    if not rooms:
        return
    data = payload.model_dump(mode="json")
    run_after_commit(session, lambda: get_emitter().emit(event.name, data, to=list(rooms)))


def publish_personalized_event(
    session: Session,
    event: ServerEvent[PayloadT],
    deliveries: Iterable[tuple[PayloadT, Collection[str]]],
) -> None:
    """Publish one payload per recipient, as one Redis message per distinct payload."""
    payloads: dict[str, PayloadT] = {}
    rooms_by_payload: dict[str, list[str]] = defaultdict(list)
    for payload, rooms in deliveries:
        payload_json = payload.model_dump_json()
        payloads[payload_json] = payload
        rooms_by_payload[payload_json].extend(rooms)
    for payload_json, payload in payloads.items():
        publish_event(session, event, payload, rooms_by_payload[payload_json])


def close_sockets(session: Session, socket_ids: Collection[str]) -> None:
    def disconnect_sockets() -> None:
        for socket_id in socket_ids:
            get_emitter().disconnect(socket_id)

    publish_event(session, SESSION_ENDED, EmptyPayload(), socket_ids)
    run_after_commit(session, disconnect_sockets)
