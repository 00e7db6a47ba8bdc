from datetime import UTC, datetime

import pytest
import time_machine
from fastapi import FastAPI
from pydantic import SecretStr

from crewline.core.celery_app import celery_app
from crewline.notifications.outbox import DISPATCH_JOB_NAME
from dev.loopback import serve_in_thread
from dev.stand_ins.telegram import FakeTelegramApi
from tests.notifications.steps import Recipient


@pytest.fixture(scope="session")
def telegram_server():
    telegram = FakeTelegramApi()
    app = FastAPI()
    app.include_router(telegram.router)
    with serve_in_thread(app) as url:
        yield telegram, url


@pytest.fixture
def telegram(telegram_server, override_settings):
    telegram, url = telegram_server
    telegram.sent_messages.clear()
    telegram.updates.clear()
    telegram.error = None
    override_settings(
        telegram_api_url=url,
        telegram_bot_token=SecretStr("1000:secret-bot-token"),
        telegram_bot_username="crewline_test_bot",
    )
    return telegram


@pytest.fixture
def clock():
    """Starts on 14 June 2027 at noon UTC. It has `move_to` and `shift`."""
    with time_machine.travel(datetime(2027, 6, 14, 12, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def run_deliveries(run_jobs):
    """Run the queued jobs, then the periodic job that picks up pending deliveries."""

    def run():
        run_jobs()
        celery_app.send_task(DISPATCH_JOB_NAME)
        run_jobs()

    return run


@pytest.fixture
def lena(team, smtp_server, telegram):
    """The executor, with Telegram connected."""
    recipient = Recipient(team.executor, smtp_server, telegram)
    recipient.connect_telegram()
    return recipient
