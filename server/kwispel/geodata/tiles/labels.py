"""Selects and draws a tile's labels.

A label is drawn unless a label of higher precedence conflicts with it, whether or not that one is
drawn. The outcome depends only on the label's surroundings, so all tiles that it crosses agree.
"""

import math
from functools import cache, lru_cache
from typing import NamedTuple

import shapely
from PIL import Image, ImageDraw, ImageFilter, ImageFont
from sqlalchemy import text

from kwispel.extensions import db
from kwispel.geodata.files import DATA_DIRECTORY
from kwispel.geodata.models import LabelKind
from kwispel.geodata.tiles.grid import TILE_SIZE_POINTS, Tile
from kwispel.geodata.tiles.style import LABEL_HALO, LABEL_STYLES

IMAGE_SCALE = 2
HALO_WIDTH_PIXELS = 3
HALO_OPACITY_BY_BLUR = [min(value * 12, 230) for value in range(256)]
# No label reaches further from its anchor, padding included. Longer text is not drawn.
MAX_REACH_POINTS = 96
# Accents, descenders and the halo extend past a label's box.
OVERHANG_POINTS = 4
MIN_REPEAT_DISTANCE_POINTS = 2 * MAX_REACH_POINTS
# Holds every label that touches the tile, and every label that can conflict with one of those.
MARGIN_POINTS = 3 * MAX_REACH_POINTS + OVERHANG_POINTS + 1


class Label(NamedTuple):
    kind: LabelKind
    text: str
    angle_degrees: int
    # In points from the tile's top left corner.
    x: float
    y: float


LABELS_QUERY = text("""
    SELECT kind, text, angle_degrees,
           round(ST_X(geometry) / :metres_per_point) - :offset_x AS x,
           round(-ST_Y(geometry) / :metres_per_point) - :offset_y AS y
    FROM map_labels
    WHERE geometry && ST_MakeEnvelope(:west, :south, :east, :north, 3857) AND min_zoom <= :zoom
    ORDER BY kind, min_zoom, priority DESC, id
""")


def fetch_labels(tile: Tile) -> list[Label]:
    """Return the candidate labels around `tile`, in order of precedence."""
    envelope = tile.get_envelope()
    parameters = tile.get_envelope(MARGIN_POINTS) | {
        "zoom": tile.zoom,
        "metres_per_point": tile.metres_per_point,
        "offset_x": round(envelope["west"] / tile.metres_per_point),
        "offset_y": round(-envelope["north"] / tile.metres_per_point),
    }
    return [Label(*row) for row in db.session.execute(LABELS_QUERY, parameters)]


@cache
def load_font(kind: LabelKind) -> ImageFont.FreeTypeFont:
    size = LABEL_STYLES[kind].size_points * IMAGE_SCALE
    return ImageFont.truetype(DATA_DIRECTORY / "Nunito-SemiBold.ttf", size)


@cache
def measure_character(kind: LabelKind, character: str) -> float:
    return load_font(kind).getlength(character) / IMAGE_SCALE


def measure_half_size(label: Label) -> tuple[float, float]:
    """Return half of the label's width and height in points, padding included."""
    style = LABEL_STYLES[label.kind]
    width = sum(measure_character(label.kind, character) for character in label.text)
    return width / 2 + style.padding_points, style.size_points / 2 + style.padding_points


def compute_corners(label: Label) -> list[tuple[float, float]]:
    half_width, half_height = measure_half_size(label)
    angle = math.radians(label.angle_degrees)
    cos, sin = math.cos(angle), math.sin(angle)
    return [
        (label.x + along * cos + across * sin, label.y - along * sin + across * cos)
        for along, across in (
            (-half_width, -half_height),
            (half_width, -half_height),
            (half_width, half_height),
            (-half_width, half_height),
        )
    ]


def is_repeat(label: Label, other: Label) -> bool:
    return (label.kind, label.text) == (other.kind, other.text) and math.hypot(
        label.x - other.x, label.y - other.y
    ) < MIN_REPEAT_DISTANCE_POINTS


def select_labels(candidates: list[Label]) -> list[Label]:
    """Return the `candidates` that touch the tile and conflict with no earlier candidate."""
    labels = [
        label for label in candidates if math.hypot(*measure_half_size(label)) < MAX_REACH_POINTS
    ]
    if not labels:
        return []
    boxes = shapely.STRtree(shapely.polygons([compute_corners(label) for label in labels]))
    tile_box = shapely.box(0, 0, TILE_SIZE_POINTS, TILE_SIZE_POINTS).buffer(OVERHANG_POINTS)
    return [
        labels[index]
        for index in sorted(boxes.query(tile_box, "intersects"))
        if boxes.query(boxes.geometries[index], "intersects").min() == index
        and not any(is_repeat(labels[index], other) for other in labels[:index])
    ]


@lru_cache(maxsize=1024)
def render_masks(kind: LabelKind, label_text: str) -> tuple[Image.Image, Image.Image]:
    """Return the masks of the halo and of the text. Blurring is quicker than FreeType's stroker."""
    font = load_font(kind)
    half_width = math.ceil(font.getlength(label_text) / 2) + HALO_WIDTH_PIXELS + 1
    half_height = math.ceil(font.size * 0.7) + HALO_WIDTH_PIXELS
    text_mask = Image.new("L", (2 * half_width, 2 * half_height))
    ImageDraw.Draw(text_mask).text((half_width, half_height), label_text, 255, font, anchor="mm")
    blurred_mask = text_mask.filter(ImageFilter.GaussianBlur(HALO_WIDTH_PIXELS / 2))
    return blurred_mask.point(HALO_OPACITY_BY_BLUR), text_mask


def draw_labels(image: Image.Image, candidates: list[Label]) -> None:
    for label in select_labels(candidates):
        halo_mask, text_mask = render_masks(label.kind, label.text)
        for color, mask, resampling in (
            (LABEL_HALO, halo_mask, Image.Resampling.NEAREST),
            (LABEL_STYLES[label.kind].color, text_mask, Image.Resampling.BICUBIC),
        ):
            rotated_mask = mask.rotate(label.angle_degrees, resampling, expand=True)
            left = int(label.x) * IMAGE_SCALE - rotated_mask.width // 2
            top = int(label.y) * IMAGE_SCALE - rotated_mask.height // 2
            image.paste(color, (left, top), rotated_mask)
