"""The declarative base and the column types that tables share.

Models declare no relationships: a query names its joins, and a service flushes a parent row
before it adds the rows that refer to it.
"""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    DateTime,
    Enum,
    MetaData,
    Text,
    TypeDecorator,
    Uuid,
    func,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import DeclarativeBase, mapped_column

from crewline.core.clock import get_current_time


class SearchVector(TypeDecorator[list[str]]):
    """A tsvector that is written as a list of tokens from `build_search_tokens`."""

    impl = TSVECTOR
    cache_ok = True

    def bind_expression(self, bindparam: BindParameter[list[str]]) -> ColumnElement[Any]:
        return func.array_to_tsvector(type_coerce(bindparam, ARRAY(Text)))


PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]
Timestamp = Annotated[datetime, mapped_column(default=get_current_time)]
SearchTokens = Annotated[list[str], mapped_column(SearchVector, default=list, deferred=True)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012 (SQLAlchemy declares this attribute)
        str: Text,
        datetime: DateTime(timezone=True),
        list[str]: ARRAY(Text),
        list[UUID]: ARRAY(Uuid),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
