"""A connection pool that serves waiting requests in their order of arrival."""

from threading import Lock
from typing import Any

from sqlalchemy import QueuePool
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.pool import ConnectionPoolEntry


class FairQueuePool(QueuePool):
    """Lets only the first waiter wait in QueuePool; the others keep their order on a lock.

    In QueuePool itself, a new request can take the connection for which a waiter was woken. That
    waiter then goes to the back, so on a busy worker it can time out while later requests succeed.
    """

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.checkout_lock = Lock()

    def _do_get(self) -> ConnectionPoolEntry:
        if not self.checkout_lock.acquire(timeout=self.timeout()):
            raise PoolTimeoutError(f"No connection became free within {self.timeout()} seconds.")
        try:
            return super()._do_get()
        finally:
            self.checkout_lock.release()
