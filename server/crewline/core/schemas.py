"""Base classes and field types that all request and response schemas share."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


def check_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER_PATTERN.search(text):
        raise PydanticCustomError("invalid_characters", "Text holds NUL or a lone surrogate")
    return text


# For query, path and form parameters. `InputSchema` checks its own fields.
StorableText = Annotated[str, AfterValidator(check_storable_text)]

LanguageCode = Annotated[str, StringConstraints(pattern="^[a-z]{2}$")]


class Schema(BaseModel):
    """A response or event payload, in camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )


class InputSchema(Schema):
    """A request body. Its text is trimmed, and refused if PostgreSQL cannot store it."""

    model_config = ConfigDict(str_strip_whitespace=True, from_attributes=False)

    @field_validator("*")
    @classmethod
    def check_text_fields(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str):
                check_storable_text(item)
        return value


class EmptyPayload(Schema):
    pass
