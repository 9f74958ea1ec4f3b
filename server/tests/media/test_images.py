from contextlib import suppress
from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from kwispel.media.errors import UnsupportedImageError
from kwispel.media.images import ImageSize, process_image
from tests.support.places import build_image_file


def open_result(file):
    return Image.open(BytesIO(process_image(file.read()).jpeg_by_size[ImageSize.FULL]))


def get_corner_color(file):
    return pytest.approx(open_result(file).getpixel((0, 0)), abs=4)


def get_refusal_reason(content):
    with pytest.raises(UnsupportedImageError) as raised:
        process_image(content)
    return raised.value.body.details["reason"]


def build_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSAreaInformation] = b"secret"
    return exif


def test_image_is_turned_upright():
    assert open_result(build_image_file((400, 300), exif=build_exif())).size == (300, 400)


def test_large_image_is_reduced_to_2048_px():
    image = process_image(build_image_file((4096, 1024)).read())

    assert (image.width, image.height) == (2048, 512)


def test_very_narrow_image_keeps_one_row():
    assert open_result(build_image_file((9000, 1))).size == (2048, 1)


def test_no_metadata_survives():
    content = build_image_file(exif=build_exif(), comment="secret", xmp=b"secret").read()
    assert content.count(b"secret") == 3

    for jpeg in process_image(content).jpeg_by_size.values():
        assert b"secret" not in jpeg
        assert b"Exif" not in jpeg


def test_transparency_becomes_white():
    file = build_image_file(mode="RGBA", color=(0, 0, 0, 0), image_format="PNG")

    assert get_corner_color(file) == (255, 255, 255)


def test_palette_transparency_becomes_white():
    file = build_image_file(mode="P", color=0, image_format="PNG", transparency=0)

    assert get_corner_color(file) == (255, 255, 255)


def test_cmyk_keeps_its_colour():
    assert get_corner_color(build_image_file(mode="CMYK", color=(0, 255, 255, 0))) == (255, 0, 0)


def test_16_bit_grey_keeps_its_shade():
    file = build_image_file((5000, 4), mode="I;16", color=0x8000, image_format="PNG")

    assert get_corner_color(file) == (128, 128, 128)


@pytest.mark.parametrize(
    "icc_profile",
    [ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes(), b"damaged"],
    ids=["srgb", "damaged"],
)
def test_image_with_a_colour_profile_keeps_its_colour(icc_profile):
    assert get_corner_color(build_image_file(icc_profile=icc_profile)) == (255, 0, 0)


def test_text_is_an_unknown_format():
    assert get_refusal_reason(b"plain text") == "unknown_format"


def test_gif_is_an_unknown_format():
    assert get_refusal_reason(build_image_file(image_format="GIF").read()) == "unknown_format"


def test_truncated_file_is_corrupt():
    assert get_refusal_reason(build_image_file((400, 300)).read()[:-500]) == "corrupt"


def test_51_megapixels_are_too_many():
    file = build_image_file((10_000, 5100), mode="1", color=0, image_format="PNG")

    assert get_refusal_reason(file.read()) == "too_many_pixels"


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
@given(replacements=st.lists(st.tuples(st.integers(0, 999), st.integers(0, 255)), max_size=4))
def test_damaged_file_is_processed_or_refused(image_format, replacements):
    content = bytearray(build_image_file(image_format=image_format, exif=build_exif()).read())
    for index, value in replacements:
        content[index % len(content)] = value

    with suppress(UnsupportedImageError):
        assert process_image(bytes(content)).width > 0
