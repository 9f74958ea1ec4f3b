from uuid import uuid4

import pytest

from tests.support.places import create_photo, create_place
from tests.support.users import create_user


@pytest.fixture
def blocked_member(member_client):
    blocked_member = create_user(display_name="Joris")
    member_client.put(f"/me/blocks/{blocked_member.id}")
    return blocked_member


def test_repeated_block_is_listed_once(member_client, blocked_member):
    member_client.put(f"/me/blocks/{blocked_member.id}")

    expected = [{"id": str(blocked_member.id), "displayName": "Joris"}]
    assert member_client.get("/me/blocks").json["members"] == expected


def test_block_removes_unverified_places_but_not_verified_ones(member_client, blocked_member):
    create_place(blocked_member)
    verified_place = create_place(blocked_member, confirm_count=3)

    places = member_client.get("/places/search?q=kraan").json["places"]

    assert [place["id"] for place in places] == [str(verified_place.id)]


def test_block_removes_photos(member_client, blocked_member):
    photo = create_photo(uploader=blocked_member)

    assert member_client.get(f"/places/{photo.place_id}").json["photos"] == []


def test_block_does_not_affect_others(guest_client, blocked_member):
    assert guest_client.get(f"/places/{create_place(blocked_member).id}").status_code == 200


def test_unblocking_shows_the_places_again(member_client, blocked_member):
    place = create_place(blocked_member)

    member_client.delete(f"/me/blocks/{blocked_member.id}")

    assert member_client.get(f"/places/{place.id}").status_code == 200


def test_member_cannot_block_themselves(member, member_client):
    assert member_client.put(f"/me/blocks/{member.id}").status_code == 403


def test_unknown_member_is_not_found(member_client):
    assert member_client.put(f"/me/blocks/{uuid4()}").status_code == 404
