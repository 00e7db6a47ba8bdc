from typing import Literal
from uuid import UUID

from crewline.core.schemas import InputSchema


class Handshake(InputSchema):
    token: str


class RoomRequest(InputSchema):
    kind: Literal["project", "conversation"]
    id: UUID
