import pytest
from sqlalchemy import func, select

from kwispel.extensions import db
from kwispel.models import get_current_time
from kwispel.places.models import Place
from tests.support.places import (
    UTRECHT,
    build_place_body,
    build_rectangle,
    create_place,
    offset_position,
)
from tests.support.users import create_client, create_user

PARIS = {"lat": 48.8566, "lon": 2.3522}
SUMMER_BAN = {
    "rule": "prohibited",
    "startDate": "05-15",
    "endDate": "09-30",
    "startTime": "07:00",
    "endTime": "21:00",
}


def add_place(client, category="water_point", **fields):
    return client.post("/places", json=build_place_body(category, **fields))


def add_seasonal_beach(client, periods, **fields):
    schedule = {"seasonal": True, "leashPeriods": periods, "defaultLeashRule": "off_leash"}
    return add_place(client, "dog_beach", **(schedule | fields))


def add_places(client, count):
    return [add_place(client, allowDuplicate=True) for _ in range(count)]


def test_new_place_is_unverified(member_client):
    response = add_place(member_client)

    assert response.status_code == 201
    assert (response.json["status"], response.json["confirmCount"]) == ("unverified", 0)


def test_point_is_its_own_centroid(member_client):
    place = add_place(member_client).json

    assert (place["geometryType"], place["point"], place["centroid"]) == ("point", UTRECHT, UTRECHT)


def test_zone_keeps_its_vertices_without_the_closing_one(member_client):
    vertices = build_rectangle()

    zone = add_place(member_client, "offleash_zone", polygon=[*vertices, vertices[0]]).json

    assert (zone["geometryType"], zone["polygon"], zone["point"]) == ("polygon", vertices, None)


def test_country_follows_from_the_position(member_client):
    assert add_place(member_client, point={"lat": 51.05, "lon": 3.72}).json["country"] == "BE"


def test_point_outside_the_coverage_area_is_refused(member_client):
    response = add_place(member_client, point=PARIS)

    assert (response.status_code, response.json["code"]) == (422, "outside_coverage")


def test_beach_with_its_centroid_at_sea_is_accepted(member_client):
    off_zandvoort = build_rectangle({"lat": 52.374, "lon": 4.517})

    assert add_place(member_client, "dog_beach", polygon=off_zandvoort).status_code == 201


def test_guest_cannot_add(guest_client):
    assert add_place(guest_client).status_code == 401


def test_member_without_a_name_cannot_add():
    client = create_client(create_user(display_name=None))

    assert add_place(client).json["code"] == "display_name_required"


def test_suspended_member_cannot_add():
    client = create_client(create_user(suspended_at=get_current_time()))

    assert add_place(client).json["code"] == "suspended"


@pytest.mark.parametrize(
    ("category", "field"),
    [
        ("shop", "point"),
        ("hospitality", "venueType"),
        ("hospitality", "dogsInside"),
        ("dog_beach", "polygon"),
        ("offleash_zone", "seasonal"),
    ],
)
def test_category_requires_its_field(member_client, category, field):
    response = add_place(member_client, category, **{field: None})

    assert (response.status_code, list(response.json["details"]["fields"])) == (422, [field])


def test_fields_of_other_categories_are_dropped(member_client):
    shop = add_place(member_client, "shop", isFenced=True, venueType="cafe").json

    assert (shop["isFenced"], shop["venueType"]) == (None, None)


def test_features_are_yes_no_or_unknown(member_client):
    zone = add_place(member_client, "offleash_zone", isFenced=True, hasLighting=False).json

    assert (zone["isFenced"], zone["hasLighting"], zone["hasSwimmingWater"]) == (True, False, None)


def test_seasonal_zone_keeps_its_leash_periods(member_client):
    beach = add_seasonal_beach(member_client, [SUMMER_BAN]).json

    assert (beach["leashPeriods"], beach["defaultLeashRule"]) == ([SUMMER_BAN], "off_leash")


def test_all_year_zone_has_no_leash_periods(member_client):
    beach = add_seasonal_beach(member_client, [SUMMER_BAN], seasonal=False).json

    assert (beach["leashPeriods"], beach["defaultLeashRule"]) == ([], None)


def test_leash_periods_require_a_default_rule(member_client):
    response = add_seasonal_beach(member_client, [SUMMER_BAN], defaultLeashRule=None)

    assert list(response.json["details"]["fields"]) == ["defaultLeashRule"]


def test_leap_day_is_a_valid_date(member_client):
    assert add_seasonal_beach(member_client, [SUMMER_BAN | {"endDate": "02-29"}]).status_code == 201


@pytest.mark.parametrize(
    "change",
    [{"endDate": "02-30"}, {"endTime": "24:00"}, {"endTime": None}, {"endTime": "07:00"}],
    ids=str,
)
def test_invalid_leash_period_is_refused(member_client, change):
    response = add_seasonal_beach(member_client, [SUMMER_BAN | change])

    assert response.json["code"] == "validation_failed"


def test_seventh_leash_period_is_refused(member_client):
    assert add_seasonal_beach(member_client, [SUMMER_BAN] * 7).status_code == 422


def test_same_category_within_25_m_is_a_duplicate(member_client):
    existing = create_place()

    response = add_place(member_client, point=offset_position(existing, east_m=24))

    assert (response.status_code, response.json["code"]) == (409, "duplicate_place")
    assert response.json["details"] == {"placeId": str(existing.id), "distanceM": 24}


def test_same_category_at_26_m_is_no_duplicate(member_client):
    point = offset_position(create_place(), north_m=26)

    assert add_place(member_client, point=point).status_code == 201


def test_other_category_is_no_duplicate(member_client):
    create_place(category="shop")

    assert add_place(member_client).status_code == 201


def test_overlapping_zone_is_a_duplicate(member_client):
    create_place(category="dog_beach")
    shifted = build_rectangle(offset_position(UTRECHT, east_m=150))

    assert add_place(member_client, "dog_beach", polygon=shifted).json["code"] == "duplicate_place"


def test_member_can_insist_on_a_duplicate(member_client):
    create_place()

    assert add_place(member_client, allowDuplicate=True).status_code == 201


def test_repeated_id_returns_the_stored_place(member_client):
    first = add_place(member_client).json

    repeat = add_place(member_client, id=first["id"], title="Another title")

    assert (repeat.status_code, repeat.json) == (200, first)
    assert db.session.scalar(select(func.count(Place.id))) == 1


def test_id_of_another_member_is_a_conflict(member_client):
    response = add_place(member_client, id=str(create_place(hidden=True).id))

    assert (response.status_code, response.json["code"]) == (409, "id_conflict")


def test_21st_place_of_the_day_names_the_delay(member_client):
    *accepted, refused = add_places(member_client, 21)

    assert {response.status_code for response in accepted} == {201}
    assert (refused.status_code, refused.json["code"]) == (429, "rate_limited")
    assert int(refused.headers["Retry-After"]) == pytest.approx(24 * 3600, abs=600)


def test_repeats_and_refusals_are_free(member_client):
    first, *_others = add_places(member_client, 19)
    add_place(member_client, id=first.json["id"])
    add_place(member_client, point=PARIS)
    add_place(member_client)

    assert add_place(member_client, allowDuplicate=True).status_code == 201


def test_deleting_a_place_refunds_nothing(member_client):
    first, *_others = add_places(member_client, 20)

    member_client.delete(f"/places/{first.json['id']}")

    assert add_place(member_client, allowDuplicate=True).status_code == 429
