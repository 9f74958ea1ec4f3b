"""Builds the geocoder's streets, parks, postcodes and addresses from the staged records."""

from functools import cache
from typing import Any

import shapely
from sqlalchemy import Row, text

from kwispel.extensions import db
from kwispel.geodata.coverage import find_country
from kwispel.geodata.distance import HasPosition, estimate_distance_km
from kwispel.geodata.geocoder.keys import split_bilingual_name
from kwispel.geodata.imports.place_names import PlaceName, read_place_names
from kwispel.geodata.imports.staging import NAME_SEPARATOR
from kwispel.geodata.imports.toponyms import NewToponym, store_toponyms
from kwispel.geodata.models import DatasetName, GeocodeKind
from kwispel.geodata.text import fold_text

# Lower ids belong to the bundled names.
FIRST_TOPONYM_ID = 1_000_000
BATCH_SIZE = 10_000
# Parts with the same name form one street while they lie in cells at most two apart (400 to 700 m).
CELL_DEGREES = 0.003
# A town that only addresses name is trusted from this many on: fewer are often a misspelling.
MIN_TOWN_ADDRESS_COUNT = 20
TOWN_SEARCH_RADIUS_DEGREES = 0.1
IMPORTANCE_BY_KIND = {
    GeocodeKind.LOCALITY: 2.5,
    GeocodeKind.PARK: 2.4,
    GeocodeKind.STREET: 2.1,
    GeocodeKind.POSTCODE: 5.0,
}

CREATE_NAME_CELLS = text(f"""
    CREATE TEMP TABLE name_cells ON COMMIT DROP AS
    WITH point AS (
        SELECT kind, name_key, name, alternate_names, NULL AS town,
               (ST_DumpPoints(CASE kind WHEN 'park' THEN ST_PointOnSurface(geometry)
                              ELSE ST_Segmentize(geometry, {CELL_DEGREES} / 4) END)).geom
        FROM staged_names
        UNION ALL
        SELECT 'street', name_key, street, NULL, town, ST_Centroid(geometry) FROM staged_addresses
    )
    SELECT kind, name_key, cell, max(alternate_names) AS alternate_names,
           mode() WITHIN GROUP (ORDER BY name) AS name, mode() WITHIN GROUP (ORDER BY town) AS town,
           ST_ClosestPoint(ST_Collect(geom), ST_Centroid(ST_Collect(geom))) AS point,
           ST_ClusterDBSCAN(cell, 2.3 * {CELL_DEGREES}, 1)
               OVER (PARTITION BY kind, name_key) AS cluster
    FROM point, ST_SnapToGrid(geom, {CELL_DEGREES}) AS cell
    GROUP BY kind, name_key, cell
""")

CREATE_STAGED_TOPONYMS = text(f"""
    CREATE TEMP TABLE staged_toponyms ON COMMIT DROP AS
    SELECT {FIRST_TOPONYM_ID} + row_number() OVER () AS id, *
    FROM (
        SELECT kind, name_key, cluster, mode() WITHIN GROUP (ORDER BY name) AS name,
               max(alternate_names) AS alternate_names, mode() WITHIN GROUP (ORDER BY town) AS town,
               ST_ClosestPoint(ST_Collect(point), ST_Centroid(ST_Collect(point))) AS point
        FROM name_cells GROUP BY kind, name_key, cluster
        UNION ALL
        SELECT 'postcode', NULL, NULL, postcode, NULL, mode() WITHIN GROUP (ORDER BY town),
               ST_GeometricMedian(ST_Collect(ST_Centroid(geometry)))
        FROM staged_addresses WHERE postcode IS NOT NULL GROUP BY postcode
        UNION ALL
        SELECT 'locality', NULL, NULL, town, NULL, NULL,
               ST_Point(avg(ST_XMin(geometry)), avg(ST_YMin(geometry)), 4326)
        FROM staged_addresses WHERE town IS NOT NULL
        GROUP BY town HAVING count(*) >= {MIN_TOWN_ADDRESS_COUNT}
    ) AS toponym
""")

SELECT_STAGED_TOPONYMS = text("""
    SELECT id, kind, name, alternate_names, town, ST_X(point) AS lon, ST_Y(point) AS lat
    FROM staged_toponyms ORDER BY name
""")

# A building and the shops in it repeat one address; the most complete copy is kept.
INSERT_ADDRESSES = text(f"""
    INSERT INTO addresses (street_id, house_number, number, number_key, postcode, town, lon, lat)
    SELECT DISTINCT ON (street.id, number, number_key, cell)
           street.id, house_number, number, number_key, postcode, address.town,
           ST_X(centre), ST_Y(centre)
    FROM staged_addresses AS address
    CROSS JOIN ST_Centroid(geometry) AS centre
    JOIN name_cells ON (name_cells.kind, name_cells.name_key, cell)
                     = ('street', address.name_key, ST_SnapToGrid(centre, {CELL_DEGREES}))
    JOIN staged_toponyms AS street ON (street.kind, street.name_key, street.cluster)
                                    = ('street', name_cells.name_key, name_cells.cluster)
    WHERE number IS NOT NULL
    ORDER BY street.id, number, number_key, cell, postcode, address.town
""")


@cache
def load_towns() -> tuple[list[PlaceName], shapely.STRtree]:
    towns = [place for place in read_place_names() if place.kind == GeocodeKind.LOCALITY]
    return towns, shapely.STRtree([shapely.Point(town.lon, town.lat) for town in towns])


@cache
def load_bundled_names() -> frozenset[str]:
    places = read_place_names()
    return frozenset(fold_text(name) for p in places for name in (p.name, *p.alternate_names))


def guess_town(position: HasPosition) -> str | None:
    """Return the nearest town, with the distance weighted by size: a city reaches further."""
    towns, tree = load_towns()
    point = shapely.Point(position.lon, position.lat)
    indexes = tree.query(point, "dwithin", TOWN_SEARCH_RADIUS_DEGREES)
    nearby: list[PlaceName] = [towns[index] for index in indexes]
    if not nearby:
        return None
    return min(nearby, key=lambda t: estimate_distance_km(position, t) / t.population**0.3).name


def is_bundled_town(row: Row[Any]) -> bool:
    return row.kind == GeocodeKind.LOCALITY and any(
        fold_text(name) in load_bundled_names() for name in split_bilingual_name(row.name)
    )


def build_toponym(row: Row[Any]) -> NewToponym | None:
    """Return None for a name that lies abroad or that the bundled data holds already."""
    country = find_country(row.lon, row.lat)
    if country is None or is_bundled_town(row):
        return None
    return NewToponym(
        id=row.id,
        kind=GeocodeKind(row.kind),
        name=row.name,
        alternate_names=row.alternate_names.split(NAME_SEPARATOR) if row.alternate_names else [],
        parent=None if row.kind == GeocodeKind.LOCALITY else row.town or guess_town(row),
        country=country,
        lon=row.lon,
        lat=row.lat,
        importance=IMPORTANCE_BY_KIND[row.kind],
    )


def store_detail_toponyms() -> None:
    db.session.execute(CREATE_NAME_CELLS)
    db.session.execute(CREATE_STAGED_TOPONYMS)
    db.session.execute(text("ANALYZE name_cells, staged_toponyms"))
    rows = db.session.execute(SELECT_STAGED_TOPONYMS, execution_options={"stream_results": True})
    for batch in rows.partitions(BATCH_SIZE):
        store_toponyms(DatasetName.DETAIL, list(filter(None, map(build_toponym, batch))))


def store_addresses() -> None:
    db.session.execute(INSERT_ADDRESSES)
