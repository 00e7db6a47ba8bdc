"""Keyset pagination. A cursor holds the sort key of the previous page's last item."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import cache
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, literal, tuple_
from sqlalchemy.orm import QueryableAttribute

from crewline.core.errors import InvalidFieldError
from crewline.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=Select[*tuple[Any, ...]])
SortColumn = ColumnElement[Any] | QueryableAttribute[Any]


class Page(Schema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def read_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageQuery = Annotated[PageRequest, Depends(read_page_request)]


def encode_cursor(sort_key: Sequence[object]) -> str:
    return urlsafe_b64encode(to_json(sort_key)).decode()


@cache
def get_sort_key_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    sort_key_type: Any = GenericAlias(tuple, value_types)
    return TypeAdapter(sort_key_type)


def decode_cursor(cursor: str, value_types: tuple[type, ...]) -> tuple[Any, ...]:
    try:
        return get_sort_key_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        message = "cursor is not a nextCursor value of this list"
        raise InvalidFieldError("cursor", "invalid_cursor", message) from error


def apply_keyset(
    statement: SelectT,
    sort_columns: Sequence[SortColumn],
    page: PageRequest,
    *,
    descending: bool = False,
) -> SelectT:
    """Order and limit `statement`. `sort_columns` must be non-null and unique together."""
    if page.cursor:
        value_types = tuple(column.type.python_type for column in sort_columns)
        sort_key, cursor_key = tuple_(*sort_columns), decode_cursor(page.cursor, value_types)
        statement = statement.where(sort_key < cursor_key if descending else sort_key > cursor_key)
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    # The extra row tells `build_page` that another page follows. The limit is written into the
    # SQL, because PostgreSQL plans a statement with a bound limit again on every execution.
    return statement.order_by(*ordering).limit(literal(page.limit + 1, literal_execute=True))


def build_page(
    items: Sequence[ItemT], page: PageRequest, get_sort_key: Callable[[ItemT], Sequence[object]]
) -> Page[ItemT]:
    page_items = list(items[: page.limit])
    has_next_page = len(items) > page.limit
    next_cursor = encode_cursor(get_sort_key(page_items[-1])) if has_next_page else None
    return Page(items=page_items, next_cursor=next_cursor)
