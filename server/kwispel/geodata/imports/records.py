"""The records from which street detail is built. Every `geometry` is hexadecimal WKB in WGS 84."""

from typing import NamedTuple

from kwispel.geodata.models import FeatureKind, GeocodeKind


class FeatureRecord(NamedTuple):
    # Overlapping extracts repeat an object. Records with the same id and kind are stored once.
    source_id: int
    kind: FeatureKind
    geometry: str


class NameRecord(NamedTuple):
    """A line along a named street, or the area of a named park."""

    kind: GeocodeKind
    name: str
    alternate_names: list[str]
    geometry: str


class AddressRecord(NamedTuple):
    street: str
    house_number: str
    postcode: str | None
    town: str | None
    geometry: str


Record = FeatureRecord | NameRecord | AddressRecord
