"""A connection pool that serves waiting requests in their order of arrival."""

import time
from threading import Lock, Semaphore
from typing import Any

from sqlalchemy import QueuePool
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.pool import ConnectionPoolEntry


class FairQueuePool(QueuePool):
    """Admits a request to QueuePool only with a permit, so that none ever waits there.

    In QueuePool itself, a new request can take the connection for which a waiter was woken. That
    waiter then goes to the back, so on a busy worker it can time out while later requests succeed.
    """

    def __init__(self, creator: Any, pool_size: int, max_overflow: int, **options: Any) -> None:
        super().__init__(creator, pool_size, max_overflow, **options)
        self.permits = Semaphore(pool_size + max_overflow)
        # Only its holder waits for a permit. The other waiters keep their order on this lock.
        self.first_waiter_lock = Lock()

    def acquire_permit(self) -> bool:
        deadline = time.monotonic() + self.timeout()
        if not self.first_waiter_lock.acquire(timeout=self.timeout()):
            return False
        try:
            return self.permits.acquire(timeout=max(0, deadline - time.monotonic()))
        finally:
            self.first_waiter_lock.release()

    def _do_get(self) -> ConnectionPoolEntry:
        if not self.acquire_permit():
            raise PoolTimeoutError(f"No connection became free within {self.timeout()} seconds.")
        try:
            return super()._do_get()
        except BaseException:
            self.permits.release()
            raise

    def _do_return_conn(self, record: ConnectionPoolEntry) -> None:
        try:
            super()._do_return_conn(record)
        finally:
            self.permits.release()
