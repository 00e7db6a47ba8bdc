from importlib import import_module
from pkgutil import iter_modules

from sqlalchemy import MetaData

from crewline import models
from crewline.models.base import Base


def load_metadata() -> MetaData:
    """Import every model module, so that each foreign key finds its table."""
    for module in iter_modules(models.__path__, f"{models.__name__}."):
        import_module(module.name)
    return Base.metadata
