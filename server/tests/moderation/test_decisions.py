from functools import partial

import pytest
from sqlalchemy import select

from kwispel.auth.models import Role
from kwispel.extensions import db
from kwispel.moderation.models import Decision
from tests.support.concurrency import run_concurrently
from tests.support.places import create_photo, create_place
from tests.support.reports import create_report, get_queue, hide_target, unhide_target
from tests.support.users import create_client, create_user


def list_decisions():
    query = select(Decision.kind, Decision.moderator_id).order_by(Decision.created_at)
    return db.session.execute(query).all()


@pytest.mark.parametrize(("action", "expected"), [("hide", "resolved"), ("dismiss", "dismissed")])
def test_decision_closes_every_report_on_the_target(moderator_client, action, expected):
    place = create_place()
    create_report(place)

    response = moderator_client.post(f"/reports/{create_report(place)}/{action}")

    assert response.json["state"] == expected
    assert get_queue(moderator_client) == []


def test_decision_on_a_place_leaves_reports_on_its_photo_open(moderator_client):
    photo = create_photo()
    photo_report_id = create_report(photo)

    moderator_client.post(f"/reports/{create_report(photo.place)}/dismiss")

    assert [report["id"] for report in get_queue(moderator_client)] == [photo_report_id]


def test_dismissed_target_stays_visible(moderator_client, guest_client):
    place = create_place()

    moderator_client.post(f"/reports/{create_report(place)}/dismiss")

    assert guest_client.get(f"/places/{place.id}").status_code == 200


def test_only_one_of_two_concurrent_decisions_applies(moderator_client):
    other_client = create_client(create_user(role=Role.MODERATOR))
    report_id = create_report(create_place())

    responses = run_concurrently(
        [
            partial(moderator_client.post, f"/reports/{report_id}/hide"),
            partial(other_client.post, f"/reports/{report_id}/dismiss"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 404]
    assert len(list_decisions()) == 1


def test_moderator_can_hide_the_photo_of_a_member_they_blocked(moderator_client, member):
    photo = create_photo(create_place(member), member)
    moderator_client.put(f"/me/blocks/{member.id}")

    assert hide_target(moderator_client, photo).status_code == 200


def test_hidden_list_names_the_reason_and_the_moderator_newest_first(moderator_client):
    place, photo = create_place(), create_photo()
    hide_target(moderator_client, place, "closed")
    hide_target(moderator_client, photo, "inappropriate")

    items = moderator_client.get("/moderation/hidden").json["items"]

    assert [(i["target"]["id"], i["reason"], i["hiddenBy"]["displayName"]) for i in items] == [
        (str(photo.id), "inappropriate", "Maud"),
        (str(place.id), "closed", "Maud"),
    ]


def test_hidden_list_names_the_moderator_of_the_latest_hide(moderator_client):
    place = create_place()
    hide_target(moderator_client, place)
    unhide_target(moderator_client, place)
    hide_target(create_client(create_user(display_name="Noor", role=Role.MODERATOR)), place)

    (item,) = moderator_client.get("/moderation/hidden").json["items"]

    assert item["hiddenBy"]["displayName"] == "Noor"


@pytest.mark.parametrize(("confirm_count", "expected"), [(0, "unverified"), (3, "verified")])
def test_unhide_restores_the_earlier_status(
    moderator_client, member_client, confirm_count, expected
):
    place = create_place(confirm_count=confirm_count)
    hide_target(moderator_client, place)

    unhide_target(moderator_client, place)

    assert member_client.get(f"/places/{place.id}").json["status"] == expected


def test_unhidden_photo_is_served_again(moderator_client, guest_client):
    photo = create_photo(hidden=True)

    unhide_target(moderator_client, photo)

    assert guest_client.get(f"/media/{photo.media_id}").status_code == 200


def test_repeated_unhide_records_nothing(moderator_client):
    response = unhide_target(moderator_client, create_place())

    assert (response.status_code, list_decisions()) == (204, [])


def test_every_decision_is_recorded_with_its_moderator(moderator, moderator_client, member):
    place = create_place()
    moderator_client.post(f"/reports/{create_report(place)}/dismiss")
    hide_target(moderator_client, place)
    unhide_target(moderator_client, place)
    moderator_client.put(f"/users/{member.id}/suspension")
    moderator_client.delete(f"/users/{member.id}/suspension")

    kinds = ["dismiss", "hide", "unhide", "suspend", "lift_suspension"]
    assert list_decisions() == [(kind, moderator.id) for kind in kinds]
