"""A hidden place or photo is absent from every read route, except for its author and moderators."""

import pytest

from kwispel.places import viewport
from tests.support.places import UTRECHT, build_place_body, create_photo, create_place
from tests.support.reports import hide_target

VIEWPORT_PATH = "/places?bbox=5,52,5.3,52.2"
QUERY_STRING = "bbox=5,52,5.3,52.2&lat=52.09&lon=5.12&q=kraan"


def find_revealing_routes(app, client, photo, secret):
    """Call every GET route that `photo` or its place can fill in; return those with `secret`."""
    path_values = {"place_id": photo.place_id, "media_id": photo.media_id}
    revealing_routes = set()
    for rule in app.url_map.iter_rules():
        if "GET" in rule.methods and rule.arguments <= path_values.keys():
            _, path = rule.build({name: path_values[name] for name in rule.arguments})
            response = client.get(f"{path}?{QUERY_STRING}")
            has_secret = response.mimetype == "image/jpeg" or str(secret) in response.text
            if response.status_code == 200 and has_secret:
                revealing_routes.add(rule.endpoint)
    return revealing_routes


PUBLIC_ROUTES = {
    "places.get_viewport",
    "places.get_nearby_places",
    "places.search_places",
    "places.get_place",
    "photos.get_media",
    "pages.show_place",
}


@pytest.fixture(params=["guest_client", "member_client"])
def other_client(request):
    return request.getfixturevalue(request.param)


def test_hidden_place_is_absent_from_every_read_route(app, other_client, moderator_client):
    photo = create_photo()
    assert find_revealing_routes(app, other_client, photo, photo.place.title) == PUBLIC_ROUTES

    hide_target(moderator_client, photo.place)

    assert find_revealing_routes(app, other_client, photo, photo.place.title) == set()


def test_hidden_photo_is_absent_from_every_read_route(app, other_client, moderator_client):
    photo = create_photo()
    assert find_revealing_routes(app, other_client, photo, photo.media_id) == PUBLIC_ROUTES

    hide_target(moderator_client, photo)

    assert find_revealing_routes(app, other_client, photo, photo.media_id) == set()


def test_hidden_place_is_absent_from_cluster_counts(other_client, moderator_client, monkeypatch):
    monkeypatch.setattr(viewport, "MAX_PLACE_COUNT", 1)
    places = [create_place() for _ in range(3)]

    hide_target(moderator_client, places[0])

    assert [cluster["count"] for cluster in other_client.get(VIEWPORT_PATH).json["clusters"]] == [2]


def test_hidden_place_is_no_duplicate(member_client, moderator_client):
    hide_target(moderator_client, create_place(point=UTRECHT))

    assert member_client.post("/places", json=build_place_body(point=UTRECHT)).status_code == 201


def test_author_sees_why_their_place_is_hidden(member, member_client, moderator_client):
    hide_target(moderator_client, create_place(member), "closed")

    (place,) = member_client.get("/me/contributions").json["places"]

    assert (place["status"], place["hiddenReason"]) == ("hidden", "closed")


def test_uploader_sees_why_their_photo_is_hidden(member, member_client, moderator_client):
    hide_target(moderator_client, create_photo(uploader=member), "wrong")

    (photo,) = member_client.get("/me/contributions").json["photos"]

    assert (photo["hidden"], photo["hiddenReason"]) == (True, "wrong")


def test_moderator_sees_a_hidden_photo(moderator_client):
    photo = create_photo(create_place(hidden=True), hidden=True)

    assert moderator_client.get(f"/media/{photo.media_id}").status_code == 200


def test_editing_does_not_unhide_a_place(member, member_client, moderator_client):
    place = create_place(member)
    hide_target(moderator_client, place)

    response = member_client.patch(f"/places/{place.id}", json={"category": "shop"})

    assert response.json["status"] == "hidden"
