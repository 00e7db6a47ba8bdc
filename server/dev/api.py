from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from crewline.main import create_app


def create_development_app() -> ASGIApp:
    """Add CORS, which only the app's browser preview needs."""
    return CORSMiddleware(
        create_app(), allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
