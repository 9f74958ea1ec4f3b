from functools import partial
from uuid import uuid4

import pytest

from kwispel.places.models import Place
from tests.support.concurrency import run_concurrently
from tests.support.places import create_photo, create_place
from tests.support.reports import create_report, get_queue, post_report
from tests.support.users import create_client, create_user


@pytest.mark.parametrize("create_target", [create_place, create_photo])
def test_report_is_stored_as_open(member_client, create_target):
    target = create_target()

    response = post_report(member_client, target, "unsafe", note="  Glas in het gras ")

    assert response.status_code == 201
    expected = {"targetId": str(target.id), "note": "Glas in het gras", "state": "open"}
    assert expected.items() <= response.json.items()


def test_repeat_replaces_the_open_report(member_client, moderator_client):
    place = create_place()
    post_report(member_client, place, "closed")

    response = post_report(member_client, place, "unsafe")

    assert response.status_code == 200
    assert [report["reason"] for report in get_queue(moderator_client)] == ["unsafe"]


def test_concurrent_repeats_store_one_report(member_client):
    place = create_place()

    responses = run_concurrently([partial(post_report, member_client, place)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 200, 200, 201]


def test_place_and_its_photo_are_separate_targets(member_client):
    photo = create_photo()
    post_report(member_client, photo.place)

    assert post_report(member_client, photo).status_code == 201


def test_member_can_report_again_after_a_dismissal(member, member_client, moderator_client):
    place = create_place()
    moderator_client.post(f"/reports/{create_report(place, reporter=member)}/dismiss")

    assert post_report(member_client, place).status_code == 201


def test_daily_limit_is_exact_under_concurrency(member_client):
    requests = [partial(post_report, member_client, create_place()) for _ in range(12)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201] * 10 + [429] * 2


def test_daily_limit_lasts_24_hours(member_client):
    *_accepted, refused = [post_report(member_client, create_place()) for _ in range(11)]

    assert int(refused.headers["Retry-After"]) == pytest.approx(24 * 3600, abs=600)


def test_repeat_is_free_at_the_daily_limit(member_client):
    places = [create_place() for _ in range(10)]
    for place in places:
        post_report(member_client, place)

    assert post_report(member_client, places[0]).status_code == 200


@pytest.mark.parametrize("target_type", ["place", "photo"])
def test_unknown_target_is_not_found(member_client, target_type):
    response = post_report(member_client, Place(id=uuid4()), targetType=target_type)

    assert response.status_code == 404


@pytest.mark.parametrize("create_target", [create_place, create_photo])
def test_hidden_target_cannot_be_reported(moderator_client, create_target):
    assert post_report(moderator_client, create_target(hidden=True)).status_code == 404


def test_photo_of_a_hidden_place_cannot_be_reported(member_client):
    photo = create_photo(create_place(hidden=True))

    assert post_report(member_client, photo).status_code == 404


def test_member_can_report_after_blocking_the_author(member_client):
    place = create_place()
    member_client.put(f"/me/blocks/{place.author_id}")

    assert post_report(member_client, place).status_code == 201


@pytest.mark.parametrize("fields", [{"reason": "boring"}, {"note": "x" * 501}, {"targetId": "1"}])
def test_invalid_report_is_refused(member_client, fields):
    response = post_report(member_client, create_place(), **fields)

    assert response.json["details"]["fields"].keys() == fields.keys()


def test_note_length_counts_code_points(member_client):
    assert post_report(member_client, create_place(), note="🐕" * 500).status_code == 201


def test_reporting_needs_a_display_name():
    client = create_client(create_user(display_name=None))

    assert post_report(client, create_place()).json["code"] == "display_name_required"
