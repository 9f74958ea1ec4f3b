"""Loads street detail for the demo district: 5 km² of Maastricht."""

import logging
from collections.abc import Iterator
from pathlib import Path

import shapely
from shapely import affinity
from shapely.geometry.base import BaseGeometry

from kwispel.geodata.files import read_geojson
from kwispel.geodata.imports.datasets import compute_version, get_loaded_version
from kwispel.geodata.imports.detail import replace_street_detail
from kwispel.geodata.imports.records import FeatureRecord, NameRecord, Record
from kwispel.geodata.models import DatasetName, FeatureKind, GeocodeKind

logger = logging.getLogger(__name__)

DISTRICT_PATH = Path(__file__).parent / "data" / "maastricht.geojson.gz"
VERSION_PREFIX = "demo-"
# The source gives a label's position and direction as a short baseline. A label is shown from the
# zoom at which it fits along its line, so each baseline is extended to a typical street's length.
STREET_LENGTH_DEGREES = 0.003


def build_records(features: list[tuple[dict[str, str], BaseGeometry]]) -> Iterator[Record]:
    for index, (properties, geometry) in enumerate(features):
        if properties["kind"] == "street_label":
            factor = STREET_LENGTH_DEGREES / geometry.length
            line = affinity.scale(geometry, factor, factor)
            yield NameRecord(GeocodeKind.STREET, properties["name"], [], line.wkb_hex)
        elif properties["kind"] == "urban":
            yield FeatureRecord(index, FeatureKind.RESIDENTIAL, geometry.wkb_hex)
        else:
            yield FeatureRecord(index, FeatureKind(properties["kind"]), geometry.wkb_hex)


def load_demo_map() -> None:
    """Load the district, unless it or an OpenStreetMap import is loaded already."""
    version = VERSION_PREFIX + compute_version([DISTRICT_PATH])
    loaded_version = get_loaded_version(DatasetName.DETAIL) or VERSION_PREFIX
    if loaded_version == version or not loaded_version.startswith(VERSION_PREFIX):
        return
    features = list(read_geojson(DISTRICT_PATH))
    bounds = shapely.GeometryCollection([geometry for _, geometry in features]).bounds
    replace_street_detail(build_records(features), version, [bounds], logger.debug)
