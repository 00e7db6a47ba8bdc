from crewline.core.celery_app import celery_app, enqueue_job
from crewline.core.database import begin_transaction


@celery_app.task(name="tests.return_value")
def return_value(value):
    return value


def test_job_is_sent_only_after_the_commit(run_jobs):
    with begin_transaction() as session:
        enqueue_job(session, "tests.return_value", 1)
        jobs_before_commit = run_jobs()

    assert (jobs_before_commit, run_jobs()) == ([], ["tests.return_value"])


def test_job_with_a_delay_is_not_due_at_once(run_jobs):
    with begin_transaction() as session:
        enqueue_job(session, "tests.return_value", 1, delay_seconds=5)

    assert (run_jobs(), run_jobs(include_delayed=True)) == ([], ["tests.return_value"])
