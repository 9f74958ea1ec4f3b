from kwispel.errors import ApiError, ErrorCode


class UnauthorizedError(ApiError):
    status_code = 401
    code = ErrorCode.UNAUTHORIZED

    def __init__(self) -> None:
        super().__init__("The bearer token is malformed, expired or revoked.")


class DisplayNameRequiredError(ApiError):
    status_code = 403
    code = ErrorCode.DISPLAY_NAME_REQUIRED

    def __init__(self) -> None:
        super().__init__("Set displayName with PATCH /me before contributing.")


class SuspendedError(ApiError):
    status_code = 403
    code = ErrorCode.SUSPENDED

    def __init__(self) -> None:
        super().__init__("The account is suspended: it can read and delete itself, nothing else.")


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = ErrorCode.INVALID_CREDENTIALS


class WrongPasswordError(ApiError):
    """Not a 401, because the session itself remains valid."""

    status_code = 403
    code = ErrorCode.WRONG_PASSWORD

    def __init__(self) -> None:
        super().__init__("currentPassword is wrong, or is missing and the session is not recent.")


class MailUnavailableError(ApiError):
    status_code = 503
    code = ErrorCode.MAIL_UNAVAILABLE

    def __init__(self) -> None:
        super().__init__("The mail server did not accept the message; the request can be retried.")
