"""Reads the gzipped GeoJSON and CSV files in which map data is bundled."""

import csv
import gzip
import json
from collections.abc import Iterator
from pathlib import Path

from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

DATA_DIRECTORY = Path(__file__).parent / "data"


def read_geojson(path: Path) -> Iterator[tuple[dict[str, str], BaseGeometry]]:
    """Yield the properties and the geometry of each feature."""
    for feature in json.loads(gzip.decompress(path.read_bytes()))["features"]:
        yield feature["properties"], shape(feature["geometry"])


def read_csv(path: Path) -> Iterator[dict[str, str]]:
    with gzip.open(path, "rt", encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file)
