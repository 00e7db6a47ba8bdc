"""The stand-ins for SMTP, Telegram and the translation engine, served on loopback."""

import uvicorn
from fastapi import FastAPI

from dev.stand_ins import fixtures
from dev.stand_ins.smtp import FakeSmtpServer
from dev.stand_ins.telegram import FakeTelegramApi
from dev.stand_ins.translation import FakeTranslationEngine


class StandIns:
    def __init__(self, smtp_port: int) -> None:
        self.smtp = FakeSmtpServer(smtp_port)
        self.telegram = FakeTelegramApi()
        self.translation = FakeTranslationEngine()
        self.app = FastAPI()
        self.app.include_router(self.smtp.router, prefix="/mail")
        self.app.include_router(self.telegram.router, prefix="/telegram")
        self.app.include_router(self.translation.router, prefix="/translation")
        self.app.include_router(fixtures.router, prefix="/fixtures")


def serve_stand_ins(http_port: int, smtp_port: int) -> None:
    stand_ins = StandIns(smtp_port)
    with stand_ins.smtp:
        uvicorn.run(stand_ins.app, port=http_port, log_level="warning", timeout_graceful_shutdown=1)
