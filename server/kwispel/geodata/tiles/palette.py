"""One palette for all tiles: a PNG is a third of the size, and colours match at the seams."""

import math
from functools import cache

from PIL import Image, ImageColor

from kwispel.geodata.tiles import style

Color = tuple[int, ...]

PALETTE_SIZE = 256
# Pillow maps colours in steps of 4, so a blend this near could displace a colour of the style.
MIN_BLEND_DISTANCE = 6


def list_blends(first: str, second: str, step_count: int) -> list[Color]:
    channels = list(zip(ImageColor.getrgb(first), ImageColor.getrgb(second), strict=True))
    return [
        tuple(round(start + (end - start) * step / step_count) for start, end in channels)
        for step in range(step_count)
    ]


@cache
def build_palette() -> Image.Image:
    """Return the style's colours, and the blends that antialiased edges need."""
    layers = style.BASE_LAYERS + style.GROUND_LAYERS + style.ROAD_LAYERS + style.OVERLAY_LAYERS
    colors = sorted(
        {color for each in layers for color in (each.color, each.casing_color) if color}
    )
    blends = [
        blend
        for label_style in style.LABEL_STYLES.values()
        for blend in list_blends(label_style.color, style.LABEL_HALO, 10)
    ]
    for background in (style.ROAD, style.LAND, style.WATER):
        blends += [blend for color in colors for blend in list_blends(color, background, 4)]

    palette: list[Color] = [ImageColor.getrgb(color) for color in colors]
    for blend in blends:
        if all(math.dist(blend, color) >= MIN_BLEND_DISTANCE for color in palette):
            palette.append(blend)
    image = Image.new("P", (1, 1))
    image.putpalette([channel for color in palette[:PALETTE_SIZE] for channel in color])
    return image
