"""The basemap's look. It stays quiet, so that the pins on it stand out."""

from dataclasses import dataclass

from kwispel.geodata.models import FeatureKind, LabelKind

# Part of the tile version: increase it with any change to the rendering, to bypass every cache.
STYLE_VERSION = 3

WATER = "#B9DCEB"
LAND = "#F4F4E4"
STREET_LEVEL_URBAN = "#F1ECE2"
ROAD = "#FFFFFF"
ROAD_CASING = "#E2DBCD"
LABEL = "#55524A"
LABEL_HALO = "#FFFFFF"
GRID = "#55524A0C"

# Where no street detail covers it, a faint grid shows that the map moves.
GRID_MIN_ZOOM = 12
GRID_SPACING_POINTS = 64
CASING_WIDTH_POINTS = 0.75


@dataclass(frozen=True)
class Layer:
    kind: FeatureKind
    color: str
    # Line widths in points by zoom. A layer without them fills polygons.
    widths: dict[int, float] | None = None
    casing_color: str | None = None
    casing_min_zoom: int = 14
    min_zoom: int = 0
    max_zoom: int = 99

    def get_width(self, zoom: int) -> float:
        """Interpolate between `widths` exponentially, as the map's scale grows."""
        if self.widths is None:
            return 0
        lower = max((stop for stop in self.widths if stop <= zoom), default=min(self.widths))
        upper = min((stop for stop in self.widths if stop >= zoom), default=lower)
        fraction = (zoom - lower) / (upper - lower) if upper > lower else 0
        return float(self.widths[lower] * (self.widths[upper] / self.widths[lower]) ** fraction)


# Each list is in drawing order.
BASE_LAYERS = [
    Layer(FeatureKind.LAND_OUTSIDE, "#E8E6E1"),
    Layer(FeatureKind.LAND, LAND),
    Layer(FeatureKind.URBAN, "#EBE1CF", max_zoom=12),
    Layer(FeatureKind.URBAN, "#EEE7D9", min_zoom=13, max_zoom=13),
    Layer(FeatureKind.URBAN, STREET_LEVEL_URBAN, min_zoom=14),
    Layer(FeatureKind.LAKE, WATER),
    Layer(FeatureKind.RIVER, WATER, {6: 0.6, 9: 1.6, 11: 3}),
]
GROUND_LAYERS = [
    Layer(FeatureKind.SEA, WATER),
    Layer(FeatureKind.GROUND, LAND),
    Layer(FeatureKind.FARMLAND, "#EFF1D8"),
    Layer(FeatureKind.RESIDENTIAL, "#EBE1CF", max_zoom=12),
    Layer(FeatureKind.RESIDENTIAL, "#EEE7D9", min_zoom=13, max_zoom=13),
    Layer(FeatureKind.RESIDENTIAL, STREET_LEVEL_URBAN, min_zoom=14),
    Layer(FeatureKind.GRASS, "#D9EBC2"),
    Layer(FeatureKind.FOREST, "#BEDBA6"),
    Layer(FeatureKind.SAND, "#F6ECCB"),
    Layer(FeatureKind.WATER, WATER),
    Layer(FeatureKind.STREAM, WATER, {14: 0.6, 18: 3}),
    Layer(FeatureKind.CANAL, WATER, {12: 1.2, 15: 3.5, 18: 12}),
    Layer(FeatureKind.BUILDING, "#E2D8C8"),
    Layer(FeatureKind.BUILDING, "#D6CAB7", {17: 0.5}, min_zoom=17),
]
ROAD_LAYERS = [
    Layer(FeatureKind.PATH, ROAD, {14: 0.6, 16: 1.5, 19: 5}, ROAD_CASING, casing_min_zoom=17),
    Layer(FeatureKind.ROAD_AREA, ROAD, None, ROAD_CASING),
    Layer(FeatureKind.ROAD_SERVICE, ROAD, {15: 1.5, 19: 12}, ROAD_CASING),
    Layer(FeatureKind.ROAD_MINOR, ROAD, {12: 0.6, 14: 2, 16: 5.5, 19: 26}, ROAD_CASING),
    Layer(FeatureKind.ROAD_MAJOR, ROAD, {8: 0.9, 12: 2, 14: 4, 16: 8, 19: 34}, ROAD_CASING, 10),
    Layer(FeatureKind.MOTORWAY, "#F0D29C", {6: 0.5, 9: 1.3, 12: 2.6, 16: 8, 19: 34}, "#E4C287"),
]
OVERLAY_LAYERS = [
    Layer(FeatureKind.RAIL, "#D3CDC1", {9: 0.5, 14: 0.8, 18: 1.6}),
    Layer(FeatureKind.PROVINCE_BORDER, "#D5CEC0", {7: 0.5, 11: 1}),
    Layer(FeatureKind.COUNTRY_BORDER, "#A99F92", {5: 0.6, 9: 1, 14: 1.6}),
]


@dataclass(frozen=True)
class LabelStyle:
    size_points: float
    color: str
    # The free space that the label keeps around itself.
    padding_points: float


LABEL_STYLES = {
    LabelKind.CITY: LabelStyle(12, "#45423B", 1),
    LabelKind.TOWN: LabelStyle(11, LABEL, 3.5),
    LabelKind.VILLAGE: LabelStyle(10, "#66625A", 3),
    LabelKind.STATION: LabelStyle(10, "#4A6785", 4),
    LabelKind.QUARTER: LabelStyle(10, "#736857", 5),
    LabelKind.PARK: LabelStyle(10, "#44703A", 3),
    LabelKind.STREET: LabelStyle(9.5, LABEL, 1),
}
