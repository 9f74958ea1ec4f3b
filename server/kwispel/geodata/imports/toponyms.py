"""Stores toponyms with their search keys."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field

from kwispel.geodata.coverage import Country
from kwispel.geodata.geocoder.cells import NATIONWIDE_CELL, get_cell
from kwispel.geodata.geocoder.keys import (
    PARTICLES,
    build_unordered_key,
    build_whole_key,
    list_spellings,
    split_bilingual_name,
)
from kwispel.geodata.imports.datasets import copy_rows
from kwispel.geodata.models import DatasetName, GeocodeKind
from kwispel.geodata.text import fold_text

# Subtracted from a toponym's importance, for keys that are weaker evidence than its own name.
ALTERNATE_NAME_PENALTY = 1.5
PARTIAL_NAME_PENALTY = 2.0
REWORDED_NAME_PENALTY = 0.5
# Added for a name with its province, so that it outranks a larger namesake.
QUALIFIED_NAME_BONUS = 2.0

LOCAL_KINDS = {GeocodeKind.STREET, GeocodeKind.PARK, GeocodeKind.POSTCODE}
NON_AREA_KINDS = {GeocodeKind.STREET, GeocodeKind.PARK, GeocodeKind.STATION}
TOPONYM_COLUMNS = ("id", "dataset", "kind", "name", "parent", "country", "lon", "lat")
KEY_COLUMNS = (
    "key", "alternate_name", "weight", "toponym_id", "dataset", "is_area", "cell", "lon", "lat",
)  # fmt: skip


@dataclass
class NewToponym:
    id: int
    kind: GeocodeKind
    name: str
    alternate_names: list[str]
    parent: str | None
    country: Country
    lon: float
    lat: float
    # On the scale of log10 of a town's population.
    importance: float
    # The name followed by each spelling of its province: "Bergen NH".
    qualified_names: list[str] = field(default_factory=list)


def list_own_keys(name: str) -> Iterator[tuple[str, float]]:
    """Yield each key of `name` with its penalty. A search can start at any word."""
    yield fold_text(name).replace(" ", ""), 0
    for language in split_bilingual_name(name):
        for words in list_spellings(fold_text(language).split()):
            yield "".join(words), 0
            if len(words) > 1:
                yield build_unordered_key(words), REWORDED_NAME_PENALTY
            for start in range(1, len(words)):
                is_whole_name = PARTICLES.issuperset(words[:start])
                yield (
                    "".join(words[start:]),
                    REWORDED_NAME_PENALTY if is_whole_name else PARTIAL_NAME_PENALTY,
                )


def build_keys(toponym: NewToponym) -> dict[str, tuple[str | None, float]]:
    """Map each key to the alternate name that it comes from, if any, and its weight."""
    if toponym.kind == GeocodeKind.POSTCODE:
        return {fold_text(toponym.name).replace(" ", ""): (None, toponym.importance)}
    candidates: list[tuple[float, str, str | None]] = [
        (penalty, key, None) for key, penalty in list_own_keys(toponym.name)
    ]
    candidates += [
        (ALTERNATE_NAME_PENALTY, "".join(words), alternate_name)
        for alternate_name in toponym.alternate_names
        for words in list_spellings(fold_text(alternate_name).split())
    ]
    candidates += [
        (-QUALIFIED_NAME_BONUS, build_whole_key(fold_text(qualified_name).split()), None)
        for qualified_name in toponym.qualified_names
    ]
    keys: dict[str, tuple[str | None, float]] = {}
    for penalty, key, alternate_name in sorted(candidates, key=lambda candidate: candidate[0]):
        if key.strip("#"):
            keys.setdefault(key, (alternate_name, toponym.importance - penalty))
    return keys


def list_key_rows(dataset: DatasetName, toponym: NewToponym) -> Iterator[tuple[object, ...]]:
    position = (toponym.lon, toponym.lat)
    cell = get_cell(*position) if toponym.kind in LOCAL_KINDS else NATIONWIDE_CELL
    is_area = toponym.kind not in NON_AREA_KINDS
    for key, (alternate_name, weight) in build_keys(toponym).items():
        yield key, alternate_name, weight, toponym.id, dataset.value, is_area, cell, *position


def store_toponyms(dataset: DatasetName, toponyms: Sequence[NewToponym]) -> None:
    toponym_rows = (
        (t.id, dataset.value, t.kind.value, t.name, t.parent, t.country.value, t.lon, t.lat)
        for t in toponyms
    )
    copy_rows("toponyms", TOPONYM_COLUMNS, toponym_rows)
    key_rows = (row for toponym in toponyms for row in list_key_rows(dataset, toponym))
    copy_rows("search_keys", KEY_COLUMNS, key_rows)
