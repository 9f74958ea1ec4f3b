from uuid import uuid4

import pytest

from kwispel.auth.models import Role
from kwispel.models import get_current_time
from tests.support.places import build_place_body, create_place
from tests.support.reports import create_report, get_queue, post_report
from tests.support.users import create_client, create_user


@pytest.fixture
def suspended_client(member, member_client, moderator_client):
    moderator_client.put(f"/users/{member.id}/suspension")
    return member_client


def test_suspended_member_cannot_write(suspended_client, moderator):
    responses = [
        suspended_client.post("/places", json=build_place_body()),
        post_report(suspended_client, create_place()),
        suspended_client.patch("/me", json={"displayName": "Nieuw"}),
        suspended_client.put(f"/me/blocks/{moderator.id}"),
    ]

    assert {response.json["code"] for response in responses} == {"suspended"}


def test_suspended_member_reads_that_they_are_suspended(suspended_client):
    assert suspended_client.get("/me").json["isSuspended"] is True


def test_suspended_member_can_delete_the_account(suspended_client):
    assert suspended_client.delete("/me").status_code == 204


@pytest.mark.usefixtures("suspended_client")
def test_list_names_the_member_and_the_moderator(moderator_client):
    (suspension,) = moderator_client.get("/moderation/suspensions").json["suspensions"]

    assert suspension["member"]["displayName"] == "Sanne"
    assert suspension["suspendedBy"]["displayName"] == "Maud"


@pytest.mark.usefixtures("suspended_client")
def test_repeated_suspension_keeps_the_first_time(member, moderator_client):
    expected = moderator_client.get("/moderation/suspensions").json

    moderator_client.put(f"/users/{member.id}/suspension")

    assert moderator_client.get("/moderation/suspensions").json == expected


@pytest.mark.usefixtures("suspended_client")
def test_queue_shows_that_an_author_is_suspended(member, moderator_client):
    create_report(create_place(member))

    assert get_queue(moderator_client)[0]["target"]["isAuthorSuspended"] is True


def test_lifting_a_suspension_allows_writes_again(member, suspended_client, moderator_client):
    moderator_client.delete(f"/users/{member.id}/suspension")

    assert suspended_client.post("/places", json=build_place_body()).status_code == 201


def test_moderator_cannot_be_suspended(moderator_client):
    other_moderator = create_user(role=Role.MODERATOR)

    assert moderator_client.put(f"/users/{other_moderator.id}/suspension").status_code == 403


def test_unknown_member_is_not_found(moderator_client):
    assert moderator_client.put(f"/users/{uuid4()}/suspension").status_code == 404


def test_suspended_moderator_cannot_read_the_queue():
    moderator = create_user(role=Role.MODERATOR, suspended_at=get_current_time())

    assert create_client(moderator).get("/reports").status_code == 403
