"""Helpers that report, hide and suspend through the API."""

from kwispel.places.models import Photo
from tests.support.users import create_client, create_user


def get_target_type(target):
    return "photo" if isinstance(target, Photo) else "place"


def post_report(client, target, reason="closed", **fields):
    body = {"targetType": get_target_type(target), "targetId": str(target.id), "reason": reason}
    return client.post("/reports", json=body | fields)


def create_report(target, reason="closed", reporter=None, **fields):
    """Report `target` as `reporter` or as a new member, and return the report's id."""
    return post_report(create_client(reporter or create_user()), target, reason, **fields).json[
        "id"
    ]


def hide_target(moderator_client, target, reason="inappropriate"):
    return moderator_client.post(f"/reports/{create_report(target, reason)}/hide")


def unhide_target(moderator_client, target):
    return moderator_client.post(f"/{get_target_type(target)}s/{target.id}/unhide")


def get_queue(moderator_client):
    return moderator_client.get("/reports").json["reports"]
