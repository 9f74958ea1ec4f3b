"""Periodic jobs. Every worker schedules each job, and an advisory lock lets one at a time run it.

A job must be safe to repeat. It runs in an app context, and commits its own changes.
"""

import zlib
from collections.abc import Callable
from datetime import UTC, timedelta

from apscheduler.schedulers.gevent import GeventScheduler
from flask import Flask
from sqlalchemy import func, select

from kwispel.extensions import db
from kwispel.models import get_current_time

Job = Callable[[], object]

# A job with a long interval must also run on a server that restarts often.
FIRST_RUN_DELAY = timedelta(seconds=30)


def get_scheduler(app: Flask) -> GeventScheduler:
    if "scheduler" not in app.extensions:
        app.extensions["scheduler"] = GeventScheduler(timezone=UTC)
    return app.extensions["scheduler"]


def register_job(app: Flask, job: Job, interval: timedelta) -> None:
    get_scheduler(app).add_job(
        run_exclusively,
        "interval",
        args=(app, job),
        name=job.__name__,
        seconds=interval.total_seconds(),
        next_run_time=get_current_time() + FIRST_RUN_DELAY,
        misfire_grace_time=None,
    )


def run_exclusively(app: Flask, job: Job) -> None:
    """Run `job`, unless another worker or instance is running it."""
    lock_id = zlib.crc32(f"{job.__module__}.{job.__name__}".encode())
    # The lock has a transaction of its own, because the job's commits would release it.
    with app.app_context(), db.engine.begin() as lock_connection:
        if lock_connection.scalar(select(func.pg_try_advisory_xact_lock(lock_id))):
            job()
