import pytest

from tests.support.database import record_queries
from tests.support.places import create_confirmation, create_photo, create_place
from tests.support.reports import create_report
from tests.support.users import create_client, create_user


def test_profile_describes_the_caller(member, member_client):
    profile = member_client.get("/me").json

    assert (profile["id"], profile["email"]) == (str(member.id), member.email)


def test_new_member_chooses_a_display_name():
    client = create_client(create_user(display_name=None))

    client.patch("/me", json={"displayName": "  Sanne\n& Bo "})

    assert client.get("/me").json["displayName"] == "Sanne & Bo"


def test_changing_the_language_keeps_the_display_name(member_client):
    profile = member_client.patch("/me", json={"language": "fr", "displayName": None}).json

    assert (profile["language"], profile["displayName"]) == ("fr", "Sanne")


@pytest.mark.parametrize(
    "body", [{"displayName": "🐕"}, {"displayName": "x" * 31}, {"language": "de"}]
)
def test_invalid_change_is_refused(member_client, body):
    assert member_client.patch("/me", json=body).status_code == 422


def test_role_cannot_be_changed(member_client):
    assert member_client.patch("/me", json={"role": "moderator"}).json["role"] == "member"


def test_contributions_are_the_callers_own_newest_first(member, member_client):
    places = [create_place(member), create_place(member)]
    other_place = create_photo().place
    photos = [create_photo(other_place, member), create_photo(other_place, member)]
    create_confirmation(other_place, member)

    contributions = member_client.get("/me/contributions").json

    assert [place["id"] for place in contributions["places"]] == [str(p.id) for p in places[::-1]]
    assert [photo["id"] for photo in contributions["photos"]] == [str(p.id) for p in photos[::-1]]
    assert contributions["confirmationCount"] == 1


@pytest.mark.parametrize("path", ["/me/contributions", "/me/export", "/me/blocks"])
def test_query_count_does_not_grow_with_the_rows(member, member_client, path):
    def add_rows_and_count_queries():
        create_report(create_photo(create_place(member), member), reporter=member)
        member_client.put(f"/me/blocks/{create_user().id}")
        with record_queries() as statements:
            member_client.get(path)
        return len(statements)

    assert add_rows_and_count_queries() == add_rows_and_count_queries()
