"""Runs requests at the same moment, and waits for conditions that other processes bring about."""

import time
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(calls):
    """Start every call at once, each on a thread of its own, and return their results in order."""
    barrier = Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition.__name__} is still false after {timeout_seconds} s.")
        time.sleep(0.05)
