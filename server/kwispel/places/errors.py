from typing import Literal
from uuid import UUID

from kwispel.errors import ApiError, ErrorCode

PolygonFault = Literal[
    "too_few_vertices", "too_many_vertices", "self_intersection", "too_small", "too_large"
]


class DuplicatePlaceError(ApiError):
    status_code = 409
    code = ErrorCode.DUPLICATE_PLACE

    def __init__(self, place_id: UUID, distance_m: int) -> None:
        super().__init__(
            f"Place {place_id} of the same category is {distance_m} m away; "
            "set allowDuplicate to add this one too.",
            place_id=place_id,
            distance_m=distance_m,
        )


class IdConflictError(ApiError):
    status_code = 409
    code = ErrorCode.ID_CONFLICT

    def __init__(self, resource_id: UUID) -> None:
        super().__init__(f"id {resource_id} is already in use.")


class OutsideCoverageError(ApiError):
    status_code = 422
    code = ErrorCode.OUTSIDE_COVERAGE

    def __init__(self) -> None:
        super().__init__("The point or the polygon's centroid is outside NL and BE.")


class InvalidPolygonError(ApiError):
    status_code = 422
    code = ErrorCode.INVALID_POLYGON

    def __init__(self, reason: PolygonFault) -> None:
        super().__init__(f"polygon is invalid: {reason}.", reason=reason)


class PlaceHiddenError(ApiError):
    status_code = 409
    code = ErrorCode.PLACE_HIDDEN

    def __init__(self, place_id: UUID) -> None:
        super().__init__(f"Place {place_id} is hidden: it takes no confirmation, rating or photo.")


class OwnPlaceError(ApiError):
    status_code = 403
    code = ErrorCode.OWN_PLACE

    def __init__(self, place_id: UUID) -> None:
        super().__init__(f"The author of place {place_id} cannot confirm it.")


class AlreadyConfirmedError(ApiError):
    status_code = 409
    code = ErrorCode.ALREADY_CONFIRMED

    def __init__(self, place_id: UUID) -> None:
        super().__init__(f"The caller has already confirmed place {place_id}.")


class TooFarError(ApiError):
    status_code = 422
    code = ErrorCode.TOO_FAR

    def __init__(self, distance_m: int, limit_m: int) -> None:
        super().__init__(
            f"The position is {distance_m} m from the place; the limit is {limit_m} m.",
            distance_m=distance_m,
            limit_m=limit_m,
        )


class LocationImpreciseError(ApiError):
    status_code = 422
    code = ErrorCode.LOCATION_IMPRECISE

    def __init__(self, accuracy_m: float, limit_m: int) -> None:
        super().__init__(
            f"accuracyM is {accuracy_m}; the limit is {limit_m}.",
            accuracy_m=accuracy_m,
            limit_m=limit_m,
        )


class PhotoLimitReachedError(ApiError):
    status_code = 409
    code = ErrorCode.PHOTO_LIMIT_REACHED

    def __init__(self, place_id: UUID, limit: int) -> None:
        super().__init__(f"Place {place_id} already has {limit} photos.", limit=limit)
