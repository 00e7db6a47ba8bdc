from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import func, select

from crewline.core.database import get_engine
from crewline.models.base import SearchVector
from crewline.models.registry import load_metadata


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Keep generated migrations free of imports from the models, which change later."""
    if kind == "type" and isinstance(item, SearchVector):
        autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
        return "postgresql.TSVECTOR()"
    return False


with get_engine().begin() as connection:
    encoding = connection.scalar(select(func.current_setting("server_encoding")))
    if encoding != "UTF8":
        raise SystemExit(f"The database in DATABASE_URL has encoding {encoding}; UTF8 is required")
    context.configure(connection, target_metadata=load_metadata(), render_item=render_item)
    context.run_migrations()
