import pytest
from sqlalchemy import func, select

from kwispel.extensions import db
from kwispel.places.models import Confirmation, Photo, Rating
from tests.support.places import (
    UTRECHT,
    build_rectangle,
    create_photo,
    create_place,
    offset_position,
)
from tests.support.users import create_client


def edit_place(place, **changes):
    return create_client(place.author).patch(f"/places/{place.id}", json=changes)


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def test_text_edit_keeps_the_verification():
    edited = edit_place(create_place(confirm_count=3), title="Pomp", description="Bij het hek").json

    assert (edited["title"], edited["status"], edited["confirmCount"]) == ("Pomp", "verified", 3)


def test_text_edit_of_a_zone_keeps_the_verification():
    zone = create_place(category="dog_beach", confirm_count=3)

    assert edit_place(zone, title="Noordstrand").json["status"] == "verified"


@pytest.mark.parametrize(
    ("category", "changes"),
    [
        ("water_point", {"point": offset_position(UTRECHT, north_m=5)}),
        ("water_point", {"category": "shop"}),
        ("dog_beach", {"polygon": build_rectangle(width_m=300)}),
        ("dog_beach", {"category": "offleash_zone"}),
    ],
)
def test_new_geometry_or_category_resets_the_verification(category, changes):
    edited = edit_place(create_place(category=category, confirm_count=3), **changes).json

    assert (edited["status"], edited["confirmCount"]) == ("unverified", 0)
    assert count_rows(Confirmation) == 0


def test_new_outline_with_the_same_centroid_resets_the_verification():
    # Multiples of a power of two, so that both centroids are exactly equal.
    def build_square(half_side):
        corners = [(-1, -1), (1, -1), (1, 1), (-1, 1)]
        return [[5.125 + x * half_side, 52.125 + y * half_side] for x, y in corners]

    place = create_place(category="offleash_zone", polygon=build_square(2**-10), confirm_count=3)

    assert edit_place(place, polygon=build_square(2**-9)).json["status"] == "unverified"


@pytest.mark.parametrize(
    ("category", "geometry"),
    [("shop", {"point": UTRECHT}), ("dog_beach", {"polygon": build_rectangle()})],
)
def test_repeated_geometry_and_category_keep_the_confirmations(category, geometry):
    place = create_place(category=category, confirm_count=2)

    assert edit_place(place, category=category, **geometry).json["confirmCount"] == 2


def test_server_owned_fields_are_never_applied():
    edited = edit_place(create_place(), status="verified", confirmCount=3, role="moderator").json

    assert (edited["status"], edited["confirmCount"]) == ("unverified", 0)


def test_omitted_field_keeps_its_value():
    zone = create_place(category="offleash_zone", is_fenced=True)

    assert edit_place(zone, hasLighting=True).json["isFenced"] is True


def test_null_clears_a_field():
    zone = create_place(category="offleash_zone", is_fenced=True)

    assert edit_place(zone, isFenced=None).json["isFenced"] is None


@pytest.mark.parametrize("field", ["title", "category", "point"])
def test_required_field_cannot_be_cleared(field):
    assert list(edit_place(create_place(), **{field: None}).json["details"]["fields"]) == [field]


def test_zone_can_become_a_point():
    zone = create_place(category="offleash_zone", is_fenced=True)

    shop = edit_place(zone, category="shop", point=UTRECHT).json

    assert (shop["polygon"], shop["areaM2"], shop["isFenced"]) == (None, None, None)


def test_place_cannot_leave_the_coverage_area():
    response = edit_place(create_place(), point={"lat": 48.86, "lon": 2.35})

    assert response.json["code"] == "outside_coverage"


def test_new_title_is_searchable(guest_client):
    edit_place(create_place(), title="Dorpspomp")

    assert len(guest_client.get("/places/search?q=dorpspomp").json["places"]) == 1


def test_edit_does_not_unhide():
    assert edit_place(create_place(hidden=True), category="shop").json["status"] == "hidden"


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_author_changes_a_place(moderator_client, method):
    response = moderator_client.open(f"/places/{create_place().id}", method=method, json={})

    assert (response.status_code, response.json["code"]) == (403, "forbidden")


def test_deleted_place_is_gone(member, member_client):
    url = f"/places/{create_place(member).id}"

    assert member_client.delete(url).status_code == 204
    assert member_client.get(url).status_code == 404


def test_deletion_takes_photos_confirmations_and_ratings(member, member_client):
    place = create_place(member, confirm_count=1, ratings=[4])
    create_photo(place)

    member_client.delete(f"/places/{place.id}")

    assert [count_rows(model) for model in (Photo, Confirmation, Rating)] == [0, 0, 0]
