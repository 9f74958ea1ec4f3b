"""One log line a request, with a request id and nothing personal."""

import logging
import re
import time
import traceback
from typing import Any
from uuid import uuid4

from flask import Flask, Response, g, has_request_context, request

REQUEST_ID_HEADER = "X-Request-ID"
VALID_REQUEST_ID = re.compile(r"[\w-]{1,64}", re.ASCII)
# Query strings, client addresses and email addresses, which libraries put in their messages.
PERSONAL_TEXT = re.compile(r"\?\S+|\bip=\S+|\S+@\S+")
LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"

logger = logging.getLogger("kwispel.requests")


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        record.request_id = g.get("request_id", "-") if has_request_context() else "-"
        # Another handler may have cached a traceback that holds the exception's message.
        record.exc_text = None
        return PERSONAL_TEXT.sub("<redacted>", super().format(record))

    def formatException(self, exc_info: Any) -> str:  # noqa: N802
        return format_traceback(exc_info[1])


def format_traceback(error: BaseException) -> str:
    """Return the frames and the type, but not the message, which can quote a row or an input."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    cause = f"\nCaused by:\n{format_traceback(error.__cause__)}" if error.__cause__ else ""
    return f"{frames}{type(error).__module__}.{type(error).__qualname__}{cause}"


def configure_logging(level: str) -> None:
    """Send the worker's log to standard error: Kwispel's from `level`, libraries' from WARNING."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(LOG_FORMAT))
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("kwispel").setLevel(level)
    # These have handlers of their own, which would bypass the formatter.
    for name in ("kwispel", "gunicorn.error", "engineio.server", "socketio.server"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True


def start_request() -> None:
    supplied_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = supplied_id if VALID_REQUEST_ID.fullmatch(supplied_id) else uuid4().hex
    g.start_time = time.perf_counter()


def log_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    duration_ms = (time.perf_counter() - g.start_time) * 1000
    # The route and not the path, since a tile's address shows where its viewer is.
    route = request.url_rule or "-"
    logger.info("%s %s %d %.0f ms", request.method, route, response.status_code, duration_ms)
    return response


def register_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_request)
