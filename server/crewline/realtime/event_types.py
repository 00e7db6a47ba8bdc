"""The socket events and their payload schemas, which the OpenAPI file includes."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from sqlalchemy.orm import Session

from crewline.authorization.actor import Actor
from crewline.core.schemas import EmptyPayload, Schema

PayloadT = TypeVar("PayloadT", bound=Schema)
ClientEventHandler = Callable[[Session, Actor, PayloadT], None]


@dataclass(frozen=True)
class ServerEvent(Generic[PayloadT]):
    name: str
    payload_schema: type[PayloadT]


@dataclass(frozen=True)
class ClientEvent(Generic[PayloadT]):
    name: str
    payload_schema: type[PayloadT]
    handler: ClientEventHandler[PayloadT]


server_events: list[ServerEvent[Any]] = []
client_events: list[ClientEvent[Any]] = []


def define_server_event(name: str, payload_schema: type[PayloadT]) -> ServerEvent[PayloadT]:
    event = ServerEvent(name, payload_schema)
    server_events.append(event)
    return event


def define_client_event(
    name: str, payload_schema: type[PayloadT], handler: ClientEventHandler[PayloadT]
) -> None:
    """`handler` runs in a member transaction, like a route."""
    client_events.append(ClientEvent(name, payload_schema, handler))


SESSION_ENDED = define_server_event("session.ended", EmptyPayload)
RESYNC_REQUIRED = define_server_event("resync.required", EmptyPayload)
