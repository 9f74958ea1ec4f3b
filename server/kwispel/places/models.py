"""Triggers on `places` and `photos` announce each change and queue a deleted photo's files."""

from datetime import datetime
from typing import Any
from uuid import UUID

from geoalchemy2 import Geography, Geometry, WKBElement
from sqlalchemy import CheckConstraint, Computed, Double, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from kwispel.auth.models import User
from kwispel.geodata.coverage import Country
from kwispel.geodata.text import fold_text
from kwispel.models import CreationTime, Model, UuidPrimaryKey, get_current_time
from kwispel.places.enums import Category, LeashRule, ReportReason, VenueType

CELLS_PER_DEGREE = 1_000_000
VERIFICATION_THRESHOLD = 3


def build_title_key(title: str) -> str:
    """Fold `title` and drop its spaces, so that "annas" finds "Anna's"."""
    return fold_text(title).replace(" ", "")


class Hideable:
    """Content that a moderator can hide. Its other state is kept, so unhiding restores it."""

    hidden_at: Mapped[datetime | None]
    hidden_reason: Mapped[ReportReason | None]

    @property
    def hidden(self) -> bool:
        return self.hidden_at is not None

    def hide(self, reason: ReportReason) -> None:
        self.hidden_at = get_current_time()
        self.hidden_reason = reason

    def unhide(self) -> None:
        self.hidden_at = None
        self.hidden_reason = None


class Place(Hideable, Model):
    __tablename__ = "places"
    __table_args__ = (
        CheckConstraint("char_length(title) BETWEEN 3 AND 60", name="title_length"),
        CheckConstraint("char_length(description) <= 500", name="description_length"),
        CheckConstraint("char_length(season_note) <= 200", name="season_note_length"),
        CheckConstraint(
            "(category IN ('offleash_zone', 'dog_beach')) = (polygon IS NOT NULL)",
            name="zone_has_polygon",
        ),
        CheckConstraint("num_nulls(polygon, area_m2, seasonal) IN (0, 3)", name="zone_fields"),
        CheckConstraint("jsonb_array_length(polygon) BETWEEN 3 AND 100", name="vertex_count"),
        CheckConstraint("area_m2 BETWEEN 100 AND 5000000", name="area_range"),
        CheckConstraint("ST_IsValid(geometry)", name="valid_geometry"),
        CheckConstraint(
            "num_nulls(venue_type, dogs_inside) = "
            "CASE category WHEN 'hospitality' THEN 0 ELSE 2 END",
            name="venue_fields",
        ),
        CheckConstraint("jsonb_array_length(leash_periods) <= 6", name="leash_period_count"),
        CheckConstraint("confirm_count >= 0", name="confirm_count_range"),
        CheckConstraint("is_verified OR confirm_count < 3", name="verified_at_threshold"),
        CheckConstraint(
            "rating_sum BETWEEN rating_count AND 5 * rating_count", name="rating_sum_range"
        ),
        CheckConstraint("(hidden_at IS NULL) = (hidden_reason IS NULL)", name="hidden_has_reason"),
        # Holds every column that clustering, the filters and the visibility rule read.
        Index(
            "ix_places_cells",
            "cell_x",
            "cell_y",
            postgresql_include=[
                "hidden_at",
                "category",
                "is_verified",
                "is_fenced",
                "has_swimming_water",
                "dogs_inside",
                "author_id",
            ],
        ),
        Index(None, "hidden_at", postgresql_where="hidden_at IS NOT NULL"),
        Index("ix_places_geometry", "geometry", postgresql_using="gist"),
        Index("ix_places_centroid", "centroid", postgresql_using="gist"),
        Index(
            "ix_places_title_key",
            "title_key",
            postgresql_using="gin",
            postgresql_ops={"title_key": "gin_trgm_ops"},
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # None for a verified place whose author has deleted their account.
    author_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    category: Mapped[Category]
    title: Mapped[str]
    title_key: Mapped[str]
    description: Mapped[str] = mapped_column(default="")

    # `lat` and `lon` are the point, or the centroid of the polygon.
    lat: Mapped[float] = mapped_column(Double)
    lon: Mapped[float] = mapped_column(Double)
    # The vertices as the author drew them, which spares reads a conversion of `geometry`.
    polygon: Mapped[list[tuple[float, float]] | None] = mapped_column(JSONB(none_as_null=True))
    area_m2: Mapped[float | None] = mapped_column(Double)
    country: Mapped[Country]
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry(srid=4326, spatial_index=False), deferred=True
    )
    centroid: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
        deferred=True,
    )
    cell_x: Mapped[int] = mapped_column(
        Computed(f"round(lon * {CELLS_PER_DEGREE})", persisted=True)
    )
    cell_y: Mapped[int] = mapped_column(
        Computed(f"round(lat * {CELLS_PER_DEGREE})", persisted=True)
    )

    venue_type: Mapped[VenueType | None]
    dogs_inside: Mapped[bool | None]
    seasonal: Mapped[bool | None]
    season_note: Mapped[str | None]
    leash_periods: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    default_leash_rule: Mapped[LeashRule | None]
    is_fenced: Mapped[bool | None]
    has_swimming_water: Mapped[bool | None]
    has_lighting: Mapped[bool | None]
    is_closed_in_winter: Mapped[bool | None]

    # Stays true when a confirmer deletes their account, so `confirm_count` cannot derive it.
    is_verified: Mapped[bool] = mapped_column(default=False)
    confirm_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[int] = mapped_column(default=0)
    rating_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]
    updated_at: Mapped[CreationTime]

    author: Mapped[User | None] = relationship(foreign_keys=[author_id])

    @validates("title")
    def update_title_key(self, _attribute_name: str, title: str) -> str:
        self.title_key = build_title_key(title)
        return title


class Confirmation(Model):
    __tablename__ = "confirmations"
    __table_args__ = (CheckConstraint("distance_m BETWEEN 0 AND 1000", name="distance_range"),)

    place_id: Mapped[UUID] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE"), primary_key=True
    )
    # No cascade: deleting a user without `remove_contributions` would leave stale counters.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    distance_m: Mapped[int]
    created_at: Mapped[CreationTime]


class Rating(Model):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", name="stars_range"),)

    place_id: Mapped[UUID] = mapped_column(
        ForeignKey("places.id", ondelete="CASCADE"), primary_key=True
    )
    # No cascade, as for confirmations.
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    stars: Mapped[int]
    updated_at: Mapped[CreationTime]


class Photo(Hideable, Model):
    __tablename__ = "photos"
    __table_args__ = (
        CheckConstraint(
            "least(width, height) >= 1 AND greatest(width, height) <= 2048", name="dimensions"
        ),
        CheckConstraint("(hidden_at IS NULL) = (hidden_reason IS NULL)", name="hidden_has_reason"),
        Index(None, "place_id", "created_at"),
        Index(None, "hidden_at", postgresql_where="hidden_at IS NOT NULL"),
    )

    id: Mapped[UuidPrimaryKey]
    place_id: Mapped[UUID] = mapped_column(ForeignKey("places.id", ondelete="CASCADE"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    media_id: Mapped[UUID] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    created_at: Mapped[CreationTime]

    place: Mapped[Place] = relationship()
    uploader: Mapped[User] = relationship(foreign_keys=[user_id], lazy="joined", innerjoin=True)
