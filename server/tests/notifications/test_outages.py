from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from http import HTTPStatus

from crewline.core.database import begin_transaction
from crewline.models.notification import NotificationChannel
from crewline.notifications import jobs, sending
from dev.stand_ins.telegram import build_error
from tests.notifications.steps import ONE_PER_CHANNEL, list_pushes, send_mention
from tests.support.job_fixtures import delete_queued_jobs


def test_other_channels_deliver_while_smtp_is_down(team, lena, smtp_server, run_deliveries):
    smtp_server.stop()

    send_mention(team, lena)
    run_deliveries()
    smtp_server.start()

    assert lena.count_deliveries() == ONE_PER_CHANNEL | {"email": 0}


def test_email_arrives_after_smtp_recovers(team, lena, smtp_server, clock, run_deliveries):
    smtp_server.stop()
    send_mention(team, lena)
    run_deliveries()

    smtp_server.start()
    clock.shift(timedelta(seconds=15))
    run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL


def test_other_channels_deliver_while_telegram_is_down(team, lena, telegram, run_deliveries):
    telegram.error = build_error(HTTPStatus.BAD_GATEWAY)

    send_mention(team, lena)
    run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL | {"telegram": 0}


def test_retry_delay_grows_with_each_failure(team, lena, telegram, clock, run_deliveries):
    telegram.error = build_error(HTTPStatus.BAD_GATEWAY)
    send_mention(team, lena)
    for _ in range(5):
        clock.shift(timedelta(minutes=15))
        run_deliveries()
    telegram.error = None

    clock.shift(timedelta(minutes=3))
    run_deliveries()
    count_before = len(lena.list_telegram_texts())
    clock.shift(timedelta(minutes=1))
    run_deliveries()

    assert (count_before, len(lena.list_telegram_texts())) == (0, 1)


def test_permanently_refused_message_is_not_retried(team, lena, telegram, clock, run_deliveries):
    telegram.error = build_error(HTTPStatus.BAD_REQUEST)
    send_mention(team, lena)
    run_deliveries()

    telegram.error = None
    clock.shift(timedelta(hours=1))
    run_deliveries()

    assert lena.list_telegram_texts() == []


def test_periodic_job_delivers_after_the_queue_is_lost(team, lena, run_deliveries):
    send_mention(team, lena)

    delete_queued_jobs()
    run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL


def test_concurrent_workers_send_each_delivery_once(team, lena):
    for _ in range(3):
        send_mention(team, lena)

    with ThreadPoolExecutor(6) as workers:
        list(workers.map(jobs.send_deliveries, 2 * list(NotificationChannel)))

    assert lena.count_deliveries() == {"push": 3, "email": 3, "telegram": 3}


def test_busy_channel_does_not_block_a_worker(team, lena, run_deliveries):
    send_mention(team, lena)

    with begin_transaction() as session:
        sending.try_lock_channel(session, NotificationChannel.EMAIL)
        run_deliveries()

    assert lena.count_deliveries() == ONE_PER_CHANNEL | {"email": 0}


def test_deliveries_are_deleted_after_the_retention_period(team, clock, run_deliveries):
    send_mention(team, team.executor, "old")
    clock.shift(timedelta(days=29))
    send_mention(team, team.executor, "recent")
    run_deliveries()

    clock.shift(timedelta(days=2))
    jobs.delete_expired_deliveries()

    assert [push["body"] for push in list_pushes(team.executor)] == ["@Lena Lang recent"]
