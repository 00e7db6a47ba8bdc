"""Schemas that other packages embed. `page_schemas.py` embeds theirs in turn."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from crewline.core.schemas import InputSchema, Schema

MAX_HEADING_LENGTH = 200
# Lowercasing can double a character, and a repeated heading gets a suffix.
MAX_SLUG_LENGTH = 2 * MAX_HEADING_LENGTH + 10
MAX_LINKS_PER_TASK = 20


class WikiHeading(Schema):
    slug: str
    text: str
    level: int


class WikiLinkInput(InputSchema):
    page_id: UUID
    heading_slug: Annotated[str, Field(min_length=1, max_length=MAX_SLUG_LENGTH)] | None = None


WikiLinkInputs = Annotated[list[WikiLinkInput], Field(max_length=MAX_LINKS_PER_TASK)]


class WikiLinkRead(Schema):
    page_id: UUID
    heading_slug: str | None
    # In the reader's language once translated.
    page_title: str
    # Null for a link to the whole page, and for a section that no longer exists.
    heading_text: str | None
