"""Request bodies and query parameters."""

from typing import Annotated, NamedTuple
from uuid import UUID, uuid4

from apiflask.fields import UploadFile
from pydantic import AfterValidator, BeforeValidator, ConfigDict, Field, WithJsonSchema

from kwispel.media.images import ImageSize
from kwispel.places.enums import Category, LeashRule, VenueType
from kwispel.places.fields import LeashPeriod, Position, Vertex
from kwispel.schemas import Latitude, Longitude, MultiLine, RequestModel, SearchText, SingleLine

Title = Annotated[str, Field(min_length=3, max_length=60), SingleLine]
Description = Annotated[str, Field(max_length=500), MultiLine]
SeasonNote = Annotated[str, Field(max_length=200), MultiLine]


class PlaceFields(RequestModel):
    """Fields that do not apply to the place's category are dropped."""

    point: Position | None = None
    polygon: list[Vertex] | None = None
    description: Description | None = None
    venue_type: VenueType | None = None
    dogs_inside: bool | None = None
    seasonal: bool | None = None
    season_note: SeasonNote | None = None
    leash_periods: Annotated[list[LeashPeriod], Field(max_length=6)] | None = None
    default_leash_rule: LeashRule | None = None
    is_fenced: bool | None = None
    has_swimming_water: bool | None = None
    has_lighting: bool | None = None
    is_closed_in_winter: bool | None = None


class NewPlace(PlaceFields):
    """A zone needs `polygon` and `seasonal`; any other place needs `point`.

    Hospitality needs `venueType` and `dogsInside`, and `leashPeriods` need `defaultLeashRule`.
    """

    id: UUID
    category: Category
    title: Title
    allow_duplicate: bool = False


class PlaceChanges(PlaceFields):
    """An omitted field keeps its value, and null clears it. The rules of NewPlace apply."""

    category: Category | None = None
    title: Title | None = None


class DevicePosition(Position):
    accuracy_m: Annotated[float, Field(ge=0)] | None = None


class NewRating(RequestModel):
    stars: int = Field(ge=1, le=5, strict=True)


class NewPhoto(RequestModel):
    file: UploadFile
    id: UUID = Field(default_factory=uuid4)


class MediaQuery(RequestModel):
    size: ImageSize = ImageSize.FULL


class Bounds(NamedTuple):
    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude


def split_at_commas(value: object) -> object:
    if not isinstance(value, str):
        return value
    return value.split(",") if value else []


def check_corner_order(bounds: Bounds) -> Bounds:
    if bounds.west > bounds.east or bounds.south > bounds.north:
        raise ValueError("west must not exceed east, and south must not exceed north")
    return bounds


CommaSeparated = BeforeValidator(split_at_commas)


class PlaceFilters(RequestModel):
    """Each filter that is set narrows the result."""

    model_config = ConfigDict(frozen=True)

    categories: Annotated[
        frozenset[Category],
        CommaSeparated,
        WithJsonSchema({"type": "string", "examples": ["dog_beach,water_point"]}),
    ] = Field(default_factory=frozenset)
    verified: bool = False
    fenced: bool = False
    swimming_water: bool = False
    dogs_inside: bool = False


class ViewportQuery(PlaceFilters):
    bbox: Annotated[
        Bounds,
        CommaSeparated,
        AfterValidator(check_corner_order),
        WithJsonSchema({"type": "string", "examples": ["5.05,52.05,5.2,52.15"]}),
    ] = Field(description="west,south,east,north")


class NearbyQuery(PlaceFilters):
    lat: Latitude
    lon: Longitude


class PlaceSearchQuery(RequestModel):
    q: SearchText
    lat: Latitude | None = None
    lon: Longitude | None = None
