from typing import Literal

from kwispel.errors import ApiError, ErrorCode, ServiceUnavailableError

ImageFault = Literal["unknown_format", "corrupt", "too_many_pixels"]


class UnsupportedImageError(ApiError):
    status_code = 415
    code = ErrorCode.UNSUPPORTED_IMAGE

    def __init__(self, reason: ImageFault) -> None:
        super().__init__(
            f"file must be an intact JPEG or PNG of at most 50 megapixels: {reason}.", reason=reason
        )


class FileTooLargeError(ApiError):
    status_code = 413
    code = ErrorCode.PAYLOAD_TOO_LARGE

    def __init__(self, limit_bytes: int) -> None:
        super().__init__(f"file exceeds {limit_bytes} bytes.", limit_bytes=limit_bytes)


class StorageUnavailableError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("The media storage is unavailable.")
