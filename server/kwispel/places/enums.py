from enum import StrEnum, auto


class Category(StrEnum):
    OFFLEASH_ZONE = auto()
    DOG_BEACH = auto()
    HOSPITALITY = auto()
    WATER_POINT = auto()
    WASH_AREA = auto()
    SHOP = auto()

    @property
    def is_zone(self) -> bool:
        return self in (Category.OFFLEASH_ZONE, Category.DOG_BEACH)


class GeometryType(StrEnum):
    POINT = auto()
    POLYGON = auto()


class PlaceStatus(StrEnum):
    UNVERIFIED = auto()
    VERIFIED = auto()
    HIDDEN = auto()


class VenueType(StrEnum):
    CAFE = auto()
    RESTAURANT = auto()
    HOTEL = auto()
    OTHER = auto()


class LeashRule(StrEnum):
    LEASHED = auto()
    PROHIBITED = auto()
    OFF_LEASH = auto()


class ReportReason(StrEnum):
    WRONG = auto()
    CLOSED = auto()
    UNSAFE = auto()
    INAPPROPRIATE = auto()
    OTHER = auto()
