from collections import Counter
from functools import partial
from uuid import uuid4

from sqlalchemy import func, select

from kwispel.extensions import db
from kwispel.places.models import Photo
from tests.support.concurrency import run_concurrently
from tests.support.places import (
    UTRECHT,
    build_place_body,
    create_photo,
    create_place,
    create_rating,
    upload_photo,
)
from tests.support.users import create_client, create_user


def count_status_codes(calls):
    return Counter(response.status_code for response in run_concurrently(calls))


def create_member_clients(count):
    return [create_client(create_user()) for _ in range(count)]


def test_five_confirmations_at_once_are_all_counted():
    place = create_place()
    url = f"/places/{place.id}/confirm"

    run_concurrently([partial(each.post, url, json=UTRECHT) for each in create_member_clients(5)])

    db.session.refresh(place)
    assert (place.confirm_count, place.is_verified) == (5, True)


def test_five_ratings_at_once_are_all_counted():
    place = create_place()
    url = f"/places/{place.id}/rating"

    run_concurrently(
        [partial(each.put, url, json={"stars": 3}) for each in create_member_clients(5)]
    )

    db.session.refresh(place)
    assert (place.rating_count, place.rating_sum) == (5, 15)


def test_save_pressed_twice_stores_one_place(member):
    body = build_place_body()
    calls = [partial(create_client(member).post, "/places", json=body) for _ in range(2)]

    assert count_status_codes(calls) == {201: 1, 200: 1}


def test_one_id_from_several_members_stores_one_place():
    body = build_place_body(allowDuplicate=True)
    calls = [partial(client.post, "/places", json=body) for client in create_member_clients(4)]

    assert count_status_codes(calls) == {201: 1, 409: 3}


def test_daily_place_limit_is_exact(member):
    calls = [
        partial(create_client(member).post, "/places", json=build_place_body(allowDuplicate=True))
        for _ in range(24)
    ]

    assert count_status_codes(calls) == {201: 20, 429: 4}


def test_photo_limit_is_exact(member):
    place = create_place()
    for _ in range(28):
        create_photo(place, member)

    calls = [partial(upload_photo, client, place) for client in create_member_clients(5)]

    assert count_status_codes(calls) == {201: 2, 409: 3}


def test_one_photo_sent_twice_at_once_is_stored_once(member):
    place, photo_id = create_place(), uuid4()

    run_concurrently([partial(upload_photo, create_client(member), place, id=photo_id)] * 2)

    assert db.session.scalar(select(func.count(Photo.id))) == 1


def test_members_who_rated_each_other_can_leave_at_once():
    members = [create_user() for _ in range(5)]
    for author in members:
        place = create_place(author)
        for member in members:
            create_rating(place, member, 3)

    calls = [partial(create_client(member).delete, "/me") for member in members]

    assert count_status_codes(calls) == {204: 5}
