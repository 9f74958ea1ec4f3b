from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest
from sqlalchemy import create_engine, event
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kwispel.connection_pool import FairQueuePool
from kwispel.extensions import db
from tests.support.concurrency import wait_until


def create_fair_engine(pool_size=1, **options):
    return create_engine(
        db.engine.url, poolclass=FairQueuePool, pool_size=pool_size, max_overflow=0, **options
    )


def test_waiter_is_served_before_a_later_request():
    engine, served_names = create_fair_engine(), []

    def use_connection(name):
        with engine.connect():
            served_names.append(name)

    with ThreadPoolExecutor(1) as executor:
        with engine.connect():
            executor.submit(use_connection, "waiter")
            wait_until(engine.pool.first_waiter_lock.locked)
        use_connection("later request")

    assert served_names == ["waiter", "later request"]


def test_request_behind_a_waiter_times_out():
    engine = create_fair_engine(pool_timeout=0.01)

    with engine.pool.first_waiter_lock, pytest.raises(PoolTimeoutError):
        engine.connect()


def test_timeout_leaves_the_pool_usable():
    engine = create_fair_engine(pool_timeout=0.01)
    with engine.connect(), pytest.raises(PoolTimeoutError):
        engine.connect()

    with engine.connect() as connection:
        assert connection.exec_driver_sql("SELECT 1").scalar() == 1


def test_failed_connect_leaves_the_pool_usable():
    engine = create_fair_engine(pool_timeout=0.01)

    @event.listens_for(engine, "do_connect", once=True)
    def refuse_connection(*_arguments):
        raise ConnectionRefusedError

    with pytest.raises(ConnectionRefusedError):
        engine.connect()

    with engine.connect() as connection:
        assert connection.exec_driver_sql("SELECT 1").scalar() == 1


def test_idle_connection_is_served_while_another_is_being_opened():
    engine = create_fair_engine(pool_size=2, pool_timeout=1)
    first_connection, is_connecting, may_connect = engine.connect(), Event(), Event()

    @event.listens_for(engine, "do_connect")
    def block_connect(*_arguments):
        is_connecting.set()
        may_connect.wait(timeout=5)

    with ThreadPoolExecutor(1) as executor:
        executor.submit(lambda: engine.connect().close())
        is_connecting.wait(timeout=5)
        first_connection.close()
        with engine.connect() as connection:
            assert connection.exec_driver_sql("SELECT 1").scalar() == 1
        may_connect.set()
