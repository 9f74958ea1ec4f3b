from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import create_engine
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kwispel.connection_pool import FairQueuePool
from kwispel.extensions import db
from tests.support.concurrency import wait_until


def create_single_connection_engine(**options):
    return create_engine(
        db.engine.url, poolclass=FairQueuePool, pool_size=1, max_overflow=0, **options
    )


def test_waiter_is_served_before_a_later_request():
    engine, served_names = create_single_connection_engine(), []

    def use_connection(name):
        with engine.connect():
            served_names.append(name)

    with ThreadPoolExecutor(1) as executor:
        with engine.connect():
            executor.submit(use_connection, "waiter")
            wait_until(engine.pool.checkout_lock.locked)
        use_connection("later request")

    assert served_names == ["waiter", "later request"]


def test_request_behind_a_waiter_times_out():
    engine = create_single_connection_engine(pool_timeout=0.01)

    with engine.pool.checkout_lock, pytest.raises(PoolTimeoutError):
        engine.connect()


def test_timeout_leaves_the_pool_usable():
    engine = create_single_connection_engine(pool_timeout=0.01)
    with engine.connect(), pytest.raises(PoolTimeoutError):
        engine.connect()

    with engine.connect() as connection:
        assert connection.exec_driver_sql("SELECT 1").scalar() == 1
