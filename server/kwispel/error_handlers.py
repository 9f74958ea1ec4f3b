"""Turns every exception into the `{code, message, details}` shape."""

import logging

from apiflask import APIFlask, HTTPError
from flask import Response, make_response
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kwispel.errors import (
    ApiError,
    ErrorCode,
    ErrorResponse,
    ServiceUnavailableError,
    ValidationFailedError,
)

logger = logging.getLogger(__name__)

ERROR_CODE_BY_STATUS = {
    401: ErrorCode.UNAUTHORIZED,
    403: ErrorCode.FORBIDDEN,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
    500: ErrorCode.INTERNAL_ERROR,
}


def handle_api_error(error: ApiError) -> Response:
    return make_response(error.body.model_dump(mode="json"), error.status_code, error.headers)


def handle_http_error(error: HTTPError) -> Response:
    if error.status_code == ValidationFailedError.status_code:
        # APIFlask groups the field errors under their location, such as "json" or "query".
        (fields,) = error.detail.values()
        return handle_api_error(ValidationFailedError(fields))
    code = ERROR_CODE_BY_STATUS.get(error.status_code, ErrorCode.BAD_REQUEST)
    body = ErrorResponse(code=code, message=str(error.message), details={})
    return make_response(body.model_dump(mode="json"), error.status_code, error.headers)


def handle_recursion_error(_error: RecursionError) -> Response:
    return handle_http_error(HTTPError(400, "The JSON body is nested too deeply."))


def handle_database_outage(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", type(error.__cause__ or error).__name__)
    return handle_api_error(ServiceUnavailableError("The database is unavailable."))


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(handle_http_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(RecursionError, handle_recursion_error)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
