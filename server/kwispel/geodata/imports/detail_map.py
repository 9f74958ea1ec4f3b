"""Builds the map's features and labels from the staged records."""

from sqlalchemy import text

from kwispel.extensions import db
from kwispel.geodata.imports.staging import DETAIL_MIN_ZOOM, NAME_SEPARATOR
from kwispel.geodata.tiles.grid import MAX_ZOOM, METRES_PER_POINT_AT_ZOOM_0

# The first zoom at which `size_m` Web Mercator metres span `size_points` on the screen.
CREATE_ZOOM_FUNCTION = text(f"""
    CREATE OR REPLACE FUNCTION pg_temp.get_fitting_zoom(size_m float, size_points float)
    RETURNS int LANGUAGE sql IMMUTABLE
    RETURN ceil(ln({METRES_PER_POINT_AT_ZOOM_0} * size_points / greatest(size_m, 0.1)) / ln(2))
""")

# A polygon appears once it is 2 points across. Large geometries are cut up, so that a tile reads
# only its own part, and rows are stored in spatial order, so that a tile reads few pages.
INSERT_FEATURES = text(f"""
    INSERT INTO map_features (dataset, kind, min_zoom, max_zoom, geometry)
    SELECT 'detail', kind, least(greatest(min_zoom, zoom), {MAX_ZOOM}), {MAX_ZOOM}, part
    FROM (SELECT DISTINCT ON (source_id, kind) kind, min_zoom, ST_Transform(geometry, 3857) AS whole
          FROM staged_features
          ORDER BY source_id, kind, ST_NPoints(geometry) DESC) AS feature,
         LATERAL (SELECT CASE WHEN ST_Dimension(whole) = 2
                         THEN pg_temp.get_fitting_zoom(sqrt(ST_Area(whole)), 2) END) AS _(zoom),
         ST_Subdivide(CASE WHEN ST_NPoints(whole) > 256 THEN ST_MakeValid(whole, 'method=structure')
                      ELSE whole END, 256) AS part
    ORDER BY part
""")

# Each nearly straight stretch of a street gets a label, from the zoom at which the text fits along
# it at 5 points a character. The stretches of a bilingual street alternate between its languages.
INSERT_STREET_LABELS = text(f"""
    WITH line AS (
        SELECT string_to_array(languages, '{NAME_SEPARATOR}') AS languages,
               (ST_Dump(ST_LineMerge(ST_Collect(DISTINCT ST_Transform(geometry, 3857))))).geom
        FROM staged_names WHERE kind = 'street' GROUP BY languages
    ), stretch AS (
        SELECT languages[1 + segment.path[1] % cardinality(languages)] AS text,
               ST_Length(segment.geom) AS length_m,
               degrees(ST_Azimuth(ST_PointN(segment.geom, 1), ST_PointN(segment.geom, 2)))
                   AS azimuth,
               ST_ClosestPoint(line.geom, ST_Centroid(segment.geom)) AS anchor
        FROM line, ST_DumpSegments(ST_Segmentize(ST_Simplify(line.geom, 9), 700)) AS segment
    )
    INSERT INTO map_labels (dataset, kind, text, min_zoom, priority, angle_degrees, geometry)
    SELECT 'detail', 'street', text, greatest(zoom, 15), length_m, 90 - azimuth::int % 180, anchor
    FROM stretch, pg_temp.get_fitting_zoom(length_m, 5 * length(text)) AS zoom
    WHERE zoom <= {MAX_ZOOM} AND azimuth IS NOT NULL
    ORDER BY anchor
""")

INSERT_PARK_LABELS = text(f"""
    INSERT INTO map_labels (dataset, kind, text, min_zoom, priority, angle_degrees, geometry)
    SELECT DISTINCT 'detail'::datasetname, 'park'::labelkind,
           split_part(languages, '{NAME_SEPARATOR}', 1), greatest(zoom, {DETAIL_MIN_ZOOM}),
           ST_Area(area), 0, ST_PointOnSurface(area)
    FROM staged_names, ST_Transform(geometry, 3857) AS area,
         pg_temp.get_fitting_zoom(sqrt(ST_Area(area)), 40) AS zoom
    WHERE kind = 'park' AND zoom <= {MAX_ZOOM}
""")


def store_detail_map() -> None:
    for statement in (
        CREATE_ZOOM_FUNCTION,
        INSERT_FEATURES,
        INSERT_STREET_LABELS,
        INSERT_PARK_LABELS,
    ):
        db.session.execute(statement)
