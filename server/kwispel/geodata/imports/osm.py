"""Imports OpenStreetMap extracts as the street detail."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path

import osmium
import shapely

from kwispel.geodata.coverage import load_country_areas
from kwispel.geodata.imports.datasets import compute_version
from kwispel.geodata.imports.detail import Bounds, replace_street_detail
from kwispel.geodata.imports.ground import split_land_and_sea
from kwispel.geodata.imports.osm_reader import OsmReader, read_bounds
from kwispel.geodata.imports.records import FeatureRecord, Record


class InvalidExtractError(Exception):
    def __init__(self, path: Path, reason: str) -> None:
        super().__init__(f"{path} {reason}; the map data is unchanged.")


@contextmanager
def translate_read_errors(path: Path) -> Iterator[None]:
    try:
        yield
    except (RuntimeError, ValueError, osmium.InvalidLocationError) as error:
        reason = f"is not a readable OpenStreetMap file ({str(error).rstrip('.')})"
        raise InvalidExtractError(path, reason) from error


def read_covered_bounds(path: Path) -> Bounds:
    with translate_read_errors(path):
        bounds = read_bounds(path)
    areas = load_country_areas().values()
    if bounds is None or not any(area.intersects(shapely.box(*bounds)) for area in areas):
        raise InvalidExtractError(path, "holds nothing in the Netherlands or Belgium")
    return bounds


def read_extracts(
    paths: Sequence[Path], bounds: Sequence[Bounds], report_progress: Callable[[str], None]
) -> Iterator[Record]:
    coastlines = []
    for path in paths:
        report_progress(f"Reading {path.name}")
        with translate_read_errors(path):
            reader = OsmReader(path)
            records = reader.read_records()
            if (first_record := next(records, None)) is None:
                raise InvalidExtractError(path, "holds no roads, areas or addresses")
            yield first_record
            yield from records
        coastlines += reader.coastlines

    extent = shapely.union_all([shapely.box(*file_bounds) for file_bounds in bounds])
    for index, (kind, area) in enumerate(split_land_and_sea(extent, coastlines)):
        yield FeatureRecord(index, kind, area.wkb_hex)


def import_osm_files(paths: Sequence[Path], report_progress: Callable[[str], None]) -> None:
    """Replace all street detail with the content of `paths`, or raise InvalidExtractError."""
    bounds = [read_covered_bounds(path) for path in paths]
    records = read_extracts(paths, bounds, report_progress)
    replace_street_detail(records, compute_version(paths), bounds, report_progress)
