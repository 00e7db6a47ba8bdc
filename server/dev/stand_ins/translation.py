from fastapi import APIRouter


class FakeTranslationEngine:
    def __init__(self) -> None:
        self.router = APIRouter()
