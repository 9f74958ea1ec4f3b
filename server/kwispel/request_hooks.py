"""What happens before every request and after every response."""

from flask import Flask, Response, request

from kwispel.config import get_settings

DEFAULT_HEADERS = {
    # Most responses depend on the caller, or change when a moderator hides something.
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'none'; frame-ancestors 'none'",
    "X-Content-Type-Options": "nosniff",
}


def read_body() -> None:
    """Receive the body before the first query, so that a slow sender holds no connection."""
    if request.endpoint and request.method != "GET":
        request.get_data(parse_form_data=True)
        if request.content_length is None:
            # Werkzeug truncates a chunked body at the size limit, and raises 413 on the next read.
            request.stream.read(1)


def add_default_headers(response: Response) -> Response:
    for name, value in DEFAULT_HEADERS.items():
        response.headers.setdefault(name, value)
    if get_settings().public_url.startswith("https://"):
        response.headers["Strict-Transport-Security"] = "max-age=31536000"
    return response


def register_request_hooks(app: Flask) -> None:
    """Call this after the packages, whose own hooks can raise a route's body size limit."""
    app.before_request(read_body)
    app.after_request(add_default_headers)
