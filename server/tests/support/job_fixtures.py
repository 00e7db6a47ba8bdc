import pytest

from crewline.core.celery_app import celery_app, job_sender
from crewline.core.redis import build_redis_key, get_redis


def wait_for_job_sender():
    job_sender.submit(lambda: None).result()


def delete_queued_jobs():
    wait_for_job_sender()
    get_redis().delete(build_redis_key("jobs:celery"))


def count_jobs():
    wait_for_job_sender()
    return get_redis().llen(build_redis_key("jobs:celery"))


@pytest.fixture
def run_jobs(server_url):
    """Run the jobs queued in Redis in this process until none is left, and return their names.

    A job with a delay stays queued unless `include_delayed` is set; it then runs once.
    """

    celery_app.loader.import_module("crewline.worker")

    def run(*, include_delayed=False):
        job_names = []
        with (
            celery_app.connection_for_read() as connection,
            connection.SimpleQueue("celery") as queue,
        ):
            due_count = count_jobs() if include_delayed else 0
            delayed_messages = []
            while count_jobs():
                message = queue.get_nowait()
                due_count -= 1
                if message.headers["eta"] and due_count < 0:
                    delayed_messages.append(message)
                    continue
                message.ack()
                arguments, keyword_arguments, _ = message.decode()
                celery_app.tasks[message.headers["task"]](*arguments, **keyword_arguments)
                job_names.append(message.headers["task"])
            for message in delayed_messages:
                message.requeue()
        return job_names

    return run
