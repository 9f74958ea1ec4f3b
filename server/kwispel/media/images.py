"""Turns an uploaded file into upright sRGB JPEG images without metadata."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum, auto
from io import BytesIO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError

from kwispel.media.errors import UnsupportedImageError

MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 82
SRGB_PROFILE = ImageCms.createProfile("sRGB")


class ImageSize(StrEnum):
    FULL = auto()
    THUMBNAIL = auto()


MAX_SIDE_PX = {ImageSize.FULL: 2048, ImageSize.THUMBNAIL: 480}


@dataclass(frozen=True)
class ProcessedImage:
    width: int
    height: int
    jpeg_by_size: dict[ImageSize, bytes]


def process_image(content: bytes) -> ProcessedImage:
    image = convert_to_srgb(decode_image(content))
    jpeg_by_size = {size: encode_jpeg(image, MAX_SIDE_PX[size]) for size in ImageSize}
    return ProcessedImage(image.width, image.height, jpeg_by_size)


def fit_size(image: Image.Image, max_side_px: int) -> tuple[int, int]:
    """Pillow's `thumbnail` can round the short side of a very narrow image down to 0."""
    scale = min(1, max_side_px / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def decode_image(content: bytes) -> Image.Image:
    """Return the image upright, and reduced to the full size."""
    try:
        image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise UnsupportedImageError("too_many_pixels")
        size = fit_size(image, MAX_SIDE_PX[ImageSize.FULL])
        # Makes a JPEG decode at a reduced scale, which saves time and memory.
        image.draft(None, size)
        return ImageOps.exif_transpose(image.resize(size))
    except UnidentifiedImageError as error:
        raise UnsupportedImageError("unknown_format") from error
    except Image.DecompressionBombError as error:
        raise UnsupportedImageError("too_many_pixels") from error
    except (OSError, SyntaxError, ValueError, TypeError, struct.error) as error:
        raise UnsupportedImageError("corrupt") from error


def convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.mode == "I;16":
        # `convert` would clip 16-bit grey values to white.
        image = image.point(lambda value: value / 256).convert("L")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")
    if icc_profile:
        # A profile that is damaged, or meant for another colour mode, is ignored.
        with suppress(ImageCms.PyCMSError):
            source_profile = BytesIO(icc_profile)
            converted = ImageCms.profileToProfile(
                image, source_profile, SRGB_PROFILE, outputMode="RGB"
            )
            image = converted or image
    return image.convert("RGB")


def encode_jpeg(image: Image.Image, max_side_px: int) -> bytes:
    resized = image.resize(fit_size(image, max_side_px))
    # Pillow would write some of `info`, such as the comment, into the new file.
    resized.info.clear()
    output = BytesIO()
    resized.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
