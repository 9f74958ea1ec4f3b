"""The one error shape, and the errors that more than one package raises."""

from enum import StrEnum, auto
from typing import Any, ClassVar

from pydantic.alias_generators import to_camel

from kwispel.schemas import ResponseModel


class ErrorCode(StrEnum):
    """Every value of `code`. The app translates each one."""

    BAD_REQUEST = auto()
    VALIDATION_FAILED = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVICE_UNAVAILABLE = auto()

    UNAUTHORIZED = auto()
    FORBIDDEN = auto()
    INVALID_CREDENTIALS = auto()
    WRONG_PASSWORD = auto()
    DISPLAY_NAME_REQUIRED = auto()
    SUSPENDED = auto()
    MAIL_UNAVAILABLE = auto()

    DUPLICATE_PLACE = auto()
    ID_CONFLICT = auto()
    OUTSIDE_COVERAGE = auto()
    INVALID_POLYGON = auto()
    PLACE_HIDDEN = auto()
    OWN_PLACE = auto()
    ALREADY_CONFIRMED = auto()
    TOO_FAR = auto()
    LOCATION_IMPRECISE = auto()
    PHOTO_LIMIT_REACHED = auto()
    UNSUPPORTED_IMAGE = auto()


class ErrorResponse(ResponseModel):
    code: ErrorCode
    message: str
    details: dict[str, Any]


class ApiError(Exception):
    """Base class of the errors that reach the client. Keyword arguments become `details`."""

    status_code: ClassVar[int]
    code: ClassVar[ErrorCode]

    def __init__(self, message: str, **details: object) -> None:
        super().__init__(message)
        self.body = ErrorResponse(
            code=self.code,
            message=message,
            details={to_camel(name): value for name, value in details.items()},
        )
        self.headers: dict[str, str] = {}


class ValidationFailedError(ApiError):
    status_code = 422
    code = ErrorCode.VALIDATION_FAILED

    def __init__(self, fields: dict[str, list[str]]) -> None:
        super().__init__(f"Invalid value for {', '.join(fields)}.", fields=fields)


class ForbiddenError(ApiError):
    status_code = 403
    code = ErrorCode.FORBIDDEN


class NotFoundError(ApiError):
    status_code = 404
    code = ErrorCode.NOT_FOUND

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__(f"No {resource_name} with id {resource_id}.")


class RateLimitedError(ApiError):
    status_code = 429
    code = ErrorCode.RATE_LIMITED

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            f"Limit {limit_name} is exceeded; retry in {retry_after_seconds} s.",
            limit=limit_name,
            retry_after_seconds=retry_after_seconds,
        )
        self.headers["Retry-After"] = str(retry_after_seconds)


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.SERVICE_UNAVAILABLE
