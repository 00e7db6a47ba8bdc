from collections.abc import Mapping
from typing import Any

from pydantic import create_model
from pydantic.json_schema import models_json_schema

from crewline.core.schemas import Schema
from crewline.realtime.event_types import client_events, server_events
from crewline.realtime.schemas import RoomRequest


def build_event_schemas() -> dict[str, Any]:
    """Describe `ServerEvents` and `ClientEvents`, which map event names to payload schemas."""
    server_payloads = {event.name: event.payload_schema for event in server_events}
    client_payloads = {event.name: event.payload_schema for event in client_events}
    client_payloads |= {"room.join": RoomRequest, "room.leave": RoomRequest}

    def build_fields(payloads: Mapping[str, type[Schema]]) -> dict[str, Any]:
        return dict(sorted(payloads.items()))

    _, document = models_json_schema(
        [
            (create_model("ServerEvents", **build_fields(server_payloads)), "serialization"),
            (create_model("ClientEvents", **build_fields(client_payloads)), "validation"),
        ],
        ref_template="#/components/schemas/{model}",
    )
    schemas: dict[str, Any] = document["$defs"]
    return schemas
