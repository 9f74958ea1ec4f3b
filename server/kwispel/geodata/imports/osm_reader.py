"""Streams the records of one OpenStreetMap file."""

from collections.abc import Iterator
from itertools import groupby
from pathlib import Path
from tempfile import TemporaryDirectory

import osmium
import shapely
from osmium.filter import EntityFilter, KeyFilter, TagFilter
from osmium.osm import Area, Node, TagList, Way

from kwispel.geodata.imports import osm_tags
from kwispel.geodata.imports.detail import Bounds
from kwispel.geodata.imports.records import AddressRecord, FeatureRecord, NameRecord, Record
from kwispel.geodata.models import GeocodeKind

AREA_KEYS = ("building", "addr:housenumber", "highway", *osm_tags.AREA_KINDS)


def read_bounds(path: Path) -> Bounds | None:
    """Return the bounds in the file's header, else those of its nodes, else None."""
    processor = osmium.FileProcessor(path, osmium.osm.NODE)
    box = processor.header.box()
    if not box.valid():
        for node in processor:
            if isinstance(node, Node):
                box.extend(node.location)
    if not box.valid():
        return None
    return box.bottom_left.lon, box.bottom_left.lat, box.top_right.lon, box.top_right.lat


def read_associated_streets(path: Path) -> dict[tuple[str, int], str]:
    """Map each house to its street, where a relation gives it instead of an addr:street tag."""
    relations = osmium.FileProcessor(path, osmium.osm.RELATION).with_filter(
        TagFilter(("type", "associatedStreet"))
    )
    return {
        (member.type, member.ref): name
        for relation in relations
        if isinstance(relation, osmium.osm.Relation)
        and (name := osm_tags.get_name(relation.tags, "name"))
        for member in relation.members
        if member.role == "house"
    }


def create_key_filter(entity_type: osmium.osm.osm_entity_bits, *keys: str) -> KeyFilter:
    """Drop the objects of `entity_type` that have none of `keys`, and pass all other types."""
    key_filter = KeyFilter(*keys)
    key_filter.enable_for(entity_type)
    return key_filter


def build_partial_line(way: Way) -> str | None:
    """Return the stretches of `way` whose nodes are in the file, or None if there are none."""
    runs = [
        [(node.lon, node.lat) for node in nodes]
        for is_present, nodes in groupby(way.nodes, lambda node: node.location.valid())
        if is_present
    ]
    lines = [run for run in runs if len(set(run)) > 1]
    return shapely.MultiLineString(lines).wkb_hex if lines else None


def build_name_record(kind: GeocodeKind, tags: TagList, geometry: str) -> Iterator[NameRecord]:
    if name := osm_tags.get_name(tags, "name"):
        yield NameRecord(kind, name, osm_tags.list_alternate_names(tags, name), geometry)


class OsmReader:
    def __init__(self, path: Path) -> None:
        self.path = path
        self.wkb_factory = osmium.geom.WKBFactory()
        self.associated_streets = read_associated_streets(path)
        # Complete once `read_records` is exhausted.
        self.coastlines: list[shapely.Geometry] = []

    def read_records(self) -> Iterator[Record]:
        with TemporaryDirectory() as index_directory:
            for entity in self.create_processor(Path(index_directory) / "nodes"):
                if isinstance(entity, Node):
                    yield from self.read_node(entity)
                elif isinstance(entity, Way):
                    yield from self.read_way(entity)
                elif isinstance(entity, Area):
                    yield from self.read_area(entity)

    def create_processor(self, node_index_path: Path) -> osmium.FileProcessor:
        """Filter in C++, since most objects are of no use and each costs microseconds in Python."""
        return (
            osmium.FileProcessor(self.path)
            .with_locations(f"sparse_file_array,{node_index_path}")
            .with_areas(KeyFilter(*AREA_KEYS), TagFilter(("type", "multipolygon")))
            .with_filter(EntityFilter(osmium.osm.NODE | osmium.osm.WAY | osmium.osm.AREA))
            .with_filter(create_key_filter(osmium.osm.NODE, "addr:housenumber"))
            .with_filter(create_key_filter(osmium.osm.WAY, "natural", *osm_tags.LINE_KINDS))
            .with_filter(create_key_filter(osmium.osm.AREA, *AREA_KEYS))
        )

    def read_node(self, node: Node) -> Iterator[Record]:
        if node.location.valid():
            geometry = self.wkb_factory.create_point(node)
            yield from self.read_addresses(("n", node.id), node.tags, geometry)

    def read_way(self, way: Way) -> Iterator[Record]:
        kind = osm_tags.find_kind(way.tags, osm_tags.LINE_KINDS)
        is_coastline = way.tags.get("natural") == "coastline"
        if not (kind or is_coastline) or not (geometry := self.build_line(way)):
            return
        if is_coastline:
            self.coastlines.append(shapely.from_wkb(geometry))
        if kind and osm_tags.is_drawn_as_line(way.tags):
            yield FeatureRecord(way.id, kind, geometry)
        if kind and "highway" in way.tags:
            yield from build_name_record(GeocodeKind.STREET, way.tags, geometry)

    def read_area(self, area: Area) -> Iterator[Record]:
        # An area has no rings when its outline is incomplete or crosses itself.
        if area.num_rings()[0] == 0:
            return
        geometry = self.wkb_factory.create_multipolygon(area)
        if kind := osm_tags.find_area_kind(area.tags):
            yield FeatureRecord(area.id, kind, geometry)
        if "name" in area.tags and osm_tags.is_park(area.tags):
            yield from build_name_record(GeocodeKind.PARK, area.tags, geometry)
        if "addr:housenumber" in area.tags:
            reference = ("w" if area.from_way() else "r", area.orig_id())
            yield from self.read_addresses(reference, area.tags, geometry)

    def read_addresses(
        self, reference: tuple[str, int], tags: TagList, geometry: str
    ) -> Iterator[AddressRecord]:
        street = osm_tags.get_name(tags, "addr:street") or self.associated_streets.get(reference)
        if street is None:
            return
        postcode, town = osm_tags.get_postcode(tags), osm_tags.get_name(tags, "addr:city")
        for house_number in osm_tags.list_house_numbers(tags):
            yield AddressRecord(street, house_number, postcode, town, geometry)

    def build_line(self, way: Way) -> str | None:
        try:
            return self.wkb_factory.create_linestring(way)
        except (osmium.InvalidLocationError, RuntimeError):
            return build_partial_line(way)
