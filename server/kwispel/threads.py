"""Keeps CPU-bound work off gevent's event loop."""

from collections.abc import Callable
from typing import ParamSpec, TypeVar

from gevent import get_hub

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


def run_in_thread(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Call `function` on a native thread, without the app context, and wait for its result."""

    def capture_outcome() -> Result | Exception:
        # The thread pool prints a traceback for every exception that escapes a task.
        try:
            return function(*args, **kwargs)
        except Exception as error:
            return error

    outcome = get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome
