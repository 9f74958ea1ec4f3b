import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.places import (
    UTRECHT,
    build_rectangle,
    create_photo,
    create_place,
    create_scattered_places,
    offset_position,
)
from tests.support.users import create_client, create_user

COUNTRY_BBOX = "2.5,49.4,7.3,53.7"


def format_bbox(south_west, north_east):
    return f"{south_west['lon']},{south_west['lat']},{north_east['lon']},{north_east['lat']}"


def get_viewport(client, bbox=COUNTRY_BBOX, **filters):
    return client.get("/places", query_string={"bbox": bbox, **filters}).json


def count_clustered(viewport):
    return sum(cluster["count"] for cluster in viewport["clusters"])


@pytest.fixture
def always_cluster(monkeypatch):
    monkeypatch.setattr("kwispel.places.viewport.MAX_PLACE_COUNT", 0)


def test_viewport_holds_only_the_places_inside_it(guest_client):
    inside = create_place()
    create_place(point=offset_position(UTRECHT, 2000))

    viewport = get_viewport(guest_client, "5.12,52.09,5.13,52.1")

    assert [place["id"] for place in viewport["places"]] == [str(inside.id)]


def test_zone_with_only_a_corner_inside_is_listed(guest_client):
    create_place(category="offleash_zone")
    bbox = format_bbox(offset_position(UTRECHT, -100, -100), offset_position(UTRECHT, 5, 5))

    assert len(get_viewport(guest_client, bbox)["places"]) == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"category": "hospitality", "description": 'Een "bak" \\ 🐕\nwater', "ratings": [5, 4, 4]},
        {"category": "water_point", "is_closed_in_winter": True, "confirm_count": 3},
        {
            "category": "dog_beach",
            "seasonal": True,
            "leash_periods": [{"rule": "leashed", "startDate": "03-15", "endDate": "07-15"}],
            "default_leash_rule": "off_leash",
        },
    ],
    ids=lambda fields: fields["category"],
)
def test_json_that_postgresql_renders_equals_that_of_the_schema(guest_client, fields):
    create_photo(create_place(title="Kwispelplek", **fields))

    serialized = guest_client.get("/places/search?q=Kwispelplek").json

    assert get_viewport(guest_client)["places"] == serialized["places"]


def test_cached_statement_serves_each_member_their_own_places(member, member_client):
    create_place(member, hidden=True)
    other_client = create_client(create_user())

    viewports = [get_viewport(client) for client in (member_client, other_client)]

    assert [len(viewport["places"]) for viewport in viewports] == [1, 0]


def test_places_of_one_author_are_ordered_by_id(guest_client, member):
    expected_ids = sorted(str(create_place(member).id) for _ in range(10))

    assert [place["id"] for place in get_viewport(guest_client)["places"]] == expected_ids


def test_300_places_are_listed(guest_client, member):
    create_scattered_places(300, member)

    viewport = get_viewport(guest_client)

    assert (len(viewport["places"]), viewport["clusters"]) == (300, [])


def test_301_places_are_clustered(guest_client, member):
    create_scattered_places(301, member, spacing_m=2000)

    viewport = get_viewport(guest_client)

    assert (viewport["places"], count_clustered(viewport)) == ([], 301)


@pytest.mark.usefixtures("always_cluster")
def test_cluster_is_at_the_mean_position_of_its_members(guest_client):
    for lat in (52.0, 52.001, 52.005):
        create_place(point={"lat": lat, "lon": 5.1})

    assert get_viewport(guest_client)["clusters"] == [{"lat": 52.002, "lon": 5.1, "count": 3}]


def test_clusters_count_exactly_the_places_that_a_list_would_hold(guest_client, member):
    create_scattered_places(60, member, spacing_m=50)
    for offset_m in (0, 300, 600):
        polygon = build_rectangle(offset_position(UTRECHT, offset_m, offset_m), 400, 200)
        create_place(member, category="offleash_zone", polygon=polygon)

    @settings(max_examples=40)
    @given(*[st.integers(-100, 900)] * 2, *[st.integers(0, 1000)] * 2)
    def check_viewport(north_m, east_m, height_m, width_m):
        south_west = offset_position(UTRECHT, north_m, east_m)
        bbox = format_bbox(south_west, offset_position(south_west, height_m, width_m))
        listed_count = len(get_viewport(guest_client, bbox)["places"])
        with pytest.MonkeyPatch.context() as monkeypatch:
            monkeypatch.setattr("kwispel.places.viewport.MAX_PLACE_COUNT", 0)
            assert count_clustered(get_viewport(guest_client, bbox)) == listed_count

    check_viewport()


FILTER_CASES = [
    ({"categories": "shop,dog_beach"}, {"category": "shop"}),
    ({"verified": "true"}, {"confirm_count": 3}),
    ({"fenced": "true"}, {"category": "offleash_zone", "is_fenced": True}),
    ({"swimmingWater": "true"}, {"category": "dog_beach", "has_swimming_water": True}),
    ({"dogsInside": "true"}, {"category": "hospitality", "dogs_inside": True}),
]


def create_unmatched_places():
    create_place(category="offleash_zone", is_fenced=False)
    create_place(category="hospitality", dogs_inside=False)


@pytest.mark.parametrize("path", ["/places", "/places/nearby"])
@pytest.mark.parametrize(("filters", "fields"), FILTER_CASES)
def test_filter_narrows_the_list(guest_client, path, filters, fields):
    create_unmatched_places()
    expected = create_place(**fields)

    response = guest_client.get(path, query_string={"bbox": COUNTRY_BBOX, **UTRECHT, **filters})

    assert [place["id"] for place in response.json["places"]] == [str(expected.id)]


@pytest.mark.usefixtures("always_cluster")
@pytest.mark.parametrize(("filters", "fields"), FILTER_CASES)
def test_filter_narrows_the_cluster_counts(guest_client, filters, fields):
    create_unmatched_places()
    create_place(**fields)

    assert count_clustered(get_viewport(guest_client, **filters)) == 1


def test_false_and_empty_filters_narrow_nothing(guest_client):
    create_place(confirm_count=3)

    assert len(get_viewport(guest_client, verified="false", categories="")["places"]) == 1


@pytest.mark.parametrize(
    "bbox", ["", "1,2,3", "1,2,3,4,5", "a,b,c,d", "6,52,5,53", "5,52,6,91", "nan,52,6,53"]
)
def test_malformed_bbox_is_refused(guest_client, bbox):
    assert get_viewport(guest_client, bbox)["code"] == "validation_failed"


@pytest.mark.usefixtures("always_cluster")
def test_whole_world_is_a_valid_viewport(guest_client):
    create_place()

    assert count_clustered(get_viewport(guest_client, "-180,-90,180,90")) == 1
