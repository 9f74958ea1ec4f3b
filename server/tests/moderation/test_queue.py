import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from kwispel.auth.models import Role
from kwispel.extensions import db
from kwispel.places.enums import ReportReason
from tests.support.database import delete_user_data, record_queries
from tests.support.places import create_photo, create_place
from tests.support.reports import create_report, get_queue
from tests.support.users import create_client, create_user


def test_queue_previews_a_place_and_names_the_reporter(moderator_client):
    author = create_user(display_name="Joris")
    place = create_place(author, category="hospitality", title="De Brug", description="Terras")
    create_report(place, reporter=create_user(display_name="Lotte"))

    (report,) = get_queue(moderator_client)

    assert report["reporter"]["displayName"] == "Lotte"
    assert report["target"] == {
        "type": "place",
        "id": str(place.id),
        "placeId": str(place.id),
        "title": "De Brug",
        "description": "Terras",
        "category": "hospitality",
        "mediaId": None,
        "author": {"id": str(author.id), "displayName": "Joris"},
        "isAuthorSuspended": False,
    }


def test_queue_previews_a_photo_with_its_uploader(moderator_client):
    photo = create_photo(uploader=create_user(display_name="Amir"))
    create_report(photo)

    target = get_queue(moderator_client)[0]["target"]

    assert (target["mediaId"], target["author"]["displayName"]) == (str(photo.media_id), "Amir")


@pytest.mark.parametrize(
    ("reasons", "expected"),
    [
        (["closed", "wrong", "closed"], True),
        (["closed", "wrong"], False),
        (["closed", "wrong", "unsafe", "other"], False),
    ],
)
def test_three_closed_or_wrong_reports_flag_a_place(moderator_client, reasons, expected):
    place = create_place()
    for reason in reasons:
        create_report(place, reason)

    assert {report["flagged"] for report in get_queue(moderator_client)} == {expected}


def test_reports_on_photos_flag_nothing(moderator_client):
    photo = create_photo()
    for target in (photo.place, photo, photo, photo):
        create_report(target, "wrong")

    assert not any(report["flagged"] for report in get_queue(moderator_client))


def test_flagged_place_stays_visible(guest_client):
    place = create_place()
    for _ in range(3):
        create_report(place)

    assert guest_client.get(f"/places/{place.id}").json["status"] == "unverified"


@settings(max_examples=10)
@given(
    st.lists(st.tuples(st.integers(0, 2), st.sampled_from(ReportReason)), min_size=5, max_size=9)
)
def test_queue_groups_by_target_with_flagged_first_then_oldest(submissions):
    delete_user_data()
    db.session.expunge_all()
    places = [create_place() for _ in range(3)]
    reasons_by_id = {}
    for index, reason in submissions:
        create_report(places[index], reason)
        reasons_by_id.setdefault(str(places[index].id), []).append(reason)

    queue = get_queue(create_client(create_user(role=Role.MODERATOR)))

    def is_unflagged(place_id):
        return sum(reason in ("closed", "wrong") for reason in reasons_by_id[place_id]) < 3

    assert [report["targetId"] for report in queue] == [
        place_id
        for place_id in sorted(reasons_by_id, key=is_unflagged)
        for _ in reasons_by_id[place_id]
    ]


def test_deleting_a_target_removes_its_reports(member, member_client, moderator_client):
    photo = create_photo(uploader=member)
    create_report(photo)

    member_client.delete(f"/photos/{photo.id}")

    assert get_queue(moderator_client) == []


@pytest.mark.parametrize("path", ["/reports", "/moderation/hidden"])
def test_query_count_does_not_grow_with_the_rows(moderator_client, path):
    def add_rows_and_count_queries():
        for create_target in (create_place, create_photo):
            create_report(create_target())
            create_target(hidden=True)
        with record_queries() as statements:
            moderator_client.get(path)
        return len(statements)

    assert add_rows_and_count_queries() == add_rows_and_count_queries()
