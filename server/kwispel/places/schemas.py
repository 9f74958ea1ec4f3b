"""Response bodies."""

from datetime import datetime
from uuid import UUID

from kwispel.auth.schemas import Member
from kwispel.geodata.coverage import Country
from kwispel.places.enums import (
    Category,
    GeometryType,
    LeashRule,
    PlaceStatus,
    ReportReason,
    VenueType,
)
from kwispel.places.fields import LeashPeriod, Position, Vertex
from kwispel.schemas import ResponseModel


class PlaceSummary(ResponseModel):
    id: UUID
    author_id: UUID | None
    category: Category
    geometry_type: GeometryType
    point: Position | None
    polygon: list[Vertex] | None
    centroid: Position
    area_m2: float | None
    title: str
    description: str
    venue_type: VenueType | None
    dogs_inside: bool | None
    seasonal: bool | None
    season_note: str | None
    leash_periods: list[LeashPeriod]
    default_leash_rule: LeashRule | None
    is_fenced: bool | None
    has_swimming_water: bool | None
    has_lighting: bool | None
    is_closed_in_winter: bool | None
    country: Country
    status: PlaceStatus
    hidden_reason: ReportReason | None
    confirm_count: int
    rating_sum: int
    rating_count: int
    rating_average: float | None
    thumbnail_media_id: UUID | None
    created_at: datetime
    updated_at: datetime


class Photo(ResponseModel):
    id: UUID
    place_id: UUID
    media_id: UUID
    width: int
    height: int
    created_at: datetime
    uploader: Member
    hidden: bool
    hidden_reason: ReportReason | None


class PlaceDetail(PlaceSummary):
    author: Member | None
    photos: list[Photo]
    own_rating: int | None
    has_confirmed: bool


class PlaceCluster(ResponseModel):
    lat: float
    lon: float
    count: int


class PlaceList(ResponseModel):
    places: list[PlaceSummary]


class ViewportContent(PlaceList):
    """Up to 300 places and no clusters, or clusters and no places."""

    clusters: list[PlaceCluster]
