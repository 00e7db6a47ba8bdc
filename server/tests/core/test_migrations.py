from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from crewline.core.database import get_engine
from crewline.models.registry import load_metadata


def test_migrations_match_the_models():
    with get_engine().connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), load_metadata())

    assert differences == []
