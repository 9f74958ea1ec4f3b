import io

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import Image

from kwispel.geodata.models import LabelKind
from kwispel.geodata.tiles import labels, service, style
from kwispel.geodata.tiles.grid import MAX_ZOOM, TILE_SIZE_POINTS
from kwispel.geodata.tiles.labels import Label
from tests.geodata.extracts import BRUSSELS, UTRECHT, shift_position
from tests.geodata.pixels import get_color, get_tile_path
from tests.support.database import record_queries

pytestmark = pytest.mark.usefixtures("map_data")


@pytest.mark.parametrize("zoom", range(MAX_ZOOM + 1))
def test_tile_is_a_png_of_512_pixels(guest_client, zoom):
    image = Image.open(io.BytesIO(guest_client.get(get_tile_path(UTRECHT, zoom)).data))

    assert (image.format, image.size) == ("PNG", (512, 512))


def test_tile_without_any_data_is_served(guest_client):
    assert guest_client.get("/tiles/19/0/524287.png").status_code == 200


@pytest.mark.parametrize("address", ["2/4/0", "2/0/4", "20/0/0", "2/-1/0", "99999999999/0/0"])
def test_address_outside_the_grid_is_not_found(guest_client, address):
    assert guest_client.get(f"/tiles/{address}.png").status_code == 404


@pytest.mark.parametrize(
    ("position", "zoom", "expected"),
    [
        pytest.param((3.5, 52.5), 7, style.WATER, id="sea"),
        pytest.param((7.5, 51.5), 7, "#E8E6E1", id="abroad"),
        pytest.param(shift_position(UTRECHT, 20, 220), 16, "#D9EBC2", id="park"),
        pytest.param(shift_position(UTRECHT, 450, 250), 16, style.WATER, id="lake"),
        pytest.param(shift_position(UTRECHT, 550, 350), 16, style.LAND, id="island"),
        pytest.param(shift_position(UTRECHT, 10), 17, style.ROAD, id="street"),
        pytest.param(shift_position(BRUSSELS, 65, 15), 18, "#E2D8C8", id="building"),
    ],
)
def test_feature_has_its_color(position, zoom, expected):
    assert get_color(position, zoom) == expected


def test_cached_tile_costs_only_the_version_query(guest_client):
    guest_client.get(get_tile_path(UTRECHT, 15))

    with record_queries() as statements:
        guest_client.get(get_tile_path(UTRECHT, 15))

    assert len(statements) == 1


def test_only_the_current_version_is_immutable(guest_client):
    version = guest_client.get("/tiles/metadata").json["version"]

    responses = [guest_client.get(f"/tiles/0/0/0.png?v={each}") for each in (version, "old")]

    assert [response.cache_control.immutable for response in responses] == [True, False]


def test_metadata_tells_where_detail_exists(guest_client):
    (bounds,) = guest_client.get("/tiles/metadata").json["detailBounds"]

    assert (bounds["west"], bounds["south"]) == BRUSSELS


def test_long_render_queue_answers_503(guest_client, monkeypatch):
    monkeypatch.setattr(service, "RENDER_QUEUE_TIMEOUT_SECONDS", 0)

    with service.render_lock:
        assert guest_client.get("/tiles/10/1/1.png").status_code == 503


def test_cached_tile_does_not_wait_for_a_render(guest_client):
    guest_client.get("/tiles/10/2/2.png")

    with service.render_lock:
        assert guest_client.get("/tiles/10/2/2.png").status_code == 200


def test_overlapping_label_yields_to_the_earlier_one():
    city = Label(LabelKind.CITY, "Utrecht", 0, 100, 100)
    street = Label(LabelKind.STREET, "Oudegracht", 45, 110, 105)

    assert labels.select_labels([city, street]) == [city]


def draw_label_tile(candidates, left):
    """Draw the tile whose left edge is at `left`, from the candidates that its query would find."""
    reach = TILE_SIZE_POINTS / 2 + labels.MARGIN_POINTS
    shifted = [label._replace(x=label.x - left) for label in candidates]
    image = Image.new("RGB", (512, 512), style.LAND)
    labels.draw_labels(
        image, [each for each in shifted if abs(each.x - TILE_SIZE_POINTS / 2) <= reach]
    )
    return image


LABELS = st.builds(
    Label,
    st.sampled_from(LabelKind),
    st.sampled_from(["Wed", "Oudegracht", "Burgemeester Reigerstraat", "Ĳsselsteinseweg " * 2]),
    st.integers(-90, 90),
    st.integers(-400, 800),
    st.integers(80, 160),
)


@settings(max_examples=40)
@given(st.lists(LABELS, min_size=10, max_size=30))
def test_labels_continue_across_tile_edges(candidates):
    stitched = Image.new("RGB", (512, 512))
    stitched.paste(draw_label_tile(candidates, left=0), (-256, 0))
    stitched.paste(draw_label_tile(candidates, left=256), (256, 0))

    assert stitched == draw_label_tile(candidates, left=128)
