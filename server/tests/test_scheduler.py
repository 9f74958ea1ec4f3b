import pytest

from kwispel.scheduler import get_scheduler, run_exclusively


def test_running_job_is_not_started_again(app):
    runs = []

    def start_itself():
        runs.append("run")
        run_exclusively(app, start_itself)

    run_exclusively(app, start_itself)

    assert runs == ["run"]


def test_failed_job_releases_its_lock(app):
    def fail_job():
        raise RuntimeError("The job failed.")

    for _ in range(2):
        with pytest.raises(RuntimeError):
            run_exclusively(app, fail_job)


def test_every_registered_job_runs(app):
    jobs = get_scheduler(app).get_jobs()

    for job in jobs:
        job.func(*job.args)

    assert {"delete_due_media", "delete_expired_counters"} <= {job.name for job in jobs}
