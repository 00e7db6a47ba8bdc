from fastapi import APIRouter


class FakeTelegramApi:
    def __init__(self) -> None:
        self.router = APIRouter()
