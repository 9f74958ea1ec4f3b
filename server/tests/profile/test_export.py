import pytest

from tests.support.places import create_photo, create_place
from tests.support.reports import hide_target
from tests.support.users import create_client


def test_export_holds_every_kind_of_row(active_member):
    export = create_client(active_member).get("/me/export").json

    assert export["account"]["email"] == active_member.email
    assert {name: len(rows) for name, rows in export.items() if isinstance(rows, list)} == {
        "identities": 1,
        "sessions": 3,
        "places": 2,
        "photos": 1,
        "confirmations": 1,
        "ratings": 1,
        "reports": 1,
        "blocks": 1,
        "moderationDecisions": 3,
    }


@pytest.mark.usefixtures("active_member")
def test_export_holds_no_rows_of_others(member_client):
    export = member_client.get("/me/export").json

    assert [name for name, rows in export.items() if isinstance(rows, list) and rows] == [
        "sessions"
    ]


def test_export_holds_no_secret(active_member):
    assert "secret" not in create_client(active_member).get("/me/export").text


def test_export_does_not_name_the_moderator(member, member_client, moderator, moderator_client):
    hide_target(moderator_client, create_place(member))

    response = member_client.get("/me/export")

    assert [decision["kind"] for decision in response.json["moderationDecisions"]] == ["hide"]
    assert str(moderator.id) not in response.text


def test_exported_photo_links_to_its_image(member, member_client):
    create_photo(uploader=member)

    (photo,) = member_client.get("/me/export").json["photos"]

    assert member_client.get(photo["url"]).mimetype == "image/jpeg"
