"""Map and geocoder tables. An import replaces a whole dataset, so they need no foreign keys."""

from enum import StrEnum, auto

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import REAL, BigInteger, Identity, Index, SmallInteger, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from kwispel.geodata.coverage import Country
from kwispel.models import Model

WEB_MERCATOR_SRID = 3857


class DatasetName(StrEnum):
    BUNDLED = auto()
    DETAIL = auto()


class FeatureKind(StrEnum):
    LAND_OUTSIDE = auto()
    LAND = auto()
    URBAN = auto()
    LAKE = auto()
    RIVER = auto()
    PROVINCE_BORDER = auto()
    COUNTRY_BORDER = auto()
    SEA = auto()
    GROUND = auto()
    RESIDENTIAL = auto()
    FARMLAND = auto()
    GRASS = auto()
    FOREST = auto()
    SAND = auto()
    WATER = auto()
    CANAL = auto()
    STREAM = auto()
    BUILDING = auto()
    ROAD_AREA = auto()
    PATH = auto()
    ROAD_SERVICE = auto()
    ROAD_MINOR = auto()
    ROAD_MAJOR = auto()
    MOTORWAY = auto()
    RAIL = auto()


class LabelKind(StrEnum):
    """In order of precedence when two labels overlap."""

    CITY = auto()
    TOWN = auto()
    VILLAGE = auto()
    STATION = auto()
    QUARTER = auto()
    PARK = auto()
    STREET = auto()


class GeocodeKind(StrEnum):
    LOCALITY = auto()
    MUNICIPALITY = auto()
    DISTRICT = auto()
    NEIGHBOURHOOD = auto()
    STATION = auto()
    PARK = auto()
    STREET = auto()
    POSTCODE = auto()
    ADDRESS = auto()


def build_zoom_indexes(table_name: str) -> tuple[Index, ...]:
    """Index the geometry per zoom range, so that a low-zoom tile never scans the buildings."""
    return tuple(
        Index(
            f"ix_{table_name}_geometry_to_zoom_{max_zoom}",
            "geometry",
            postgresql_using="gist",
            postgresql_where=text(f"min_zoom <= {max_zoom}"),
        )
        for max_zoom in (11, 14, 19)
    )


class Dataset(Model):
    __tablename__ = "datasets"

    name: Mapped[DatasetName] = mapped_column(primary_key=True)
    version: Mapped[str]
    # One [west, south, east, north] per area with street detail.
    bounds: Mapped[list[list[float]]] = mapped_column(JSONB)


class MapFeature(Model):
    __tablename__ = "map_features"
    __table_args__ = build_zoom_indexes(__tablename__)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    dataset: Mapped[DatasetName]
    kind: Mapped[FeatureKind]
    min_zoom: Mapped[int] = mapped_column(SmallInteger)
    max_zoom: Mapped[int] = mapped_column(SmallInteger)
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry(srid=WEB_MERCATOR_SRID, spatial_index=False, nullable=False)
    )


class MapLabel(Model):
    __tablename__ = "map_labels"
    __table_args__ = build_zoom_indexes(__tablename__)

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    dataset: Mapped[DatasetName]
    kind: Mapped[LabelKind]
    text: Mapped[str]
    min_zoom: Mapped[int] = mapped_column(SmallInteger)
    # Decides between overlapping labels of one kind: a population, an area or a length.
    priority: Mapped[float] = mapped_column(REAL)
    angle_degrees: Mapped[int] = mapped_column(SmallInteger)
    geometry: Mapped[WKBElement] = mapped_column(
        Geometry("POINT", srid=WEB_MERCATOR_SRID, spatial_index=False, nullable=False)
    )


class Toponym(Model):
    """Anything with a name that the geocoder finds."""

    __tablename__ = "toponyms"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    dataset: Mapped[DatasetName]
    kind: Mapped[GeocodeKind]
    name: Mapped[str]
    parent: Mapped[str | None]
    country: Mapped[Country]
    lon: Mapped[float]
    lat: Mapped[float]


class SearchKey(Model):
    """One spelling of a toponym. It repeats the position, so that ranking needs no join."""

    __tablename__ = "search_keys"
    __table_args__ = (Index(None, "cell", "key"),)

    # The C collation makes a prefix search a range scan.
    key: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    toponym_id: Mapped[int] = mapped_column(primary_key=True)
    dataset: Mapped[DatasetName]
    alternate_name: Mapped[str | None]
    weight: Mapped[float] = mapped_column(REAL)
    is_area: Mapped[bool]
    cell: Mapped[int]
    lon: Mapped[float]
    lat: Mapped[float]


class Address(Model):
    __tablename__ = "addresses"
    __table_args__ = (Index(None, "street_id", "number"), Index(None, "postcode", "number"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    street_id: Mapped[int]
    # For the house number "43-BS", `number` is 43 and `number_key` is "43 bs".
    house_number: Mapped[str]
    number: Mapped[int]
    number_key: Mapped[str]
    postcode: Mapped[str | None]
    town: Mapped[str | None]
    lon: Mapped[float]
    lat: Mapped[float]
