"""Every route against every role. A new route fails here until it has an entry in ROUTES."""

import re
from typing import Any, NamedTuple
from uuid import uuid4

import pytest

from kwispel.auth.models import Role
from kwispel.models import get_current_time
from kwispel.moderation.reports import submit_report
from kwispel.moderation.schemas import NewReport
from tests.support.places import (
    UTRECHT,
    build_image_file,
    build_place_body,
    create_photo,
    create_place,
)
from tests.support.users import create_client, create_user

ROLES = ["guest", "member", "suspended", "author", "moderator"]

# The roles that each kind of route refuses, with the status of the refusal.
EVERYONE = {}
SIGNED_IN = {"guest": 401}
ACTIVE = SIGNED_IN | {"suspended": 403}
ALL_BUT_AUTHOR = ACTIVE | {"author": 403}
AUTHOR = ACTIVE | {"member": 403, "moderator": 403}
MODERATOR = ACTIVE | {"member": 403, "author": 403}


class Route(NamedTuple):
    refusals: dict[str, int]
    status: int = 200
    json: Any = None
    query: Any = None
    form: Any = None


EMAIL = {"email": "sanne@example.com"}
PASSWORD = {"password": "correct horse"}
IDENTITY = {"identityToken": "invalid", "nonce": "nonce"}

# A body that needs the stored rows, or is used up by a request, is a function of the path values.
ROUTES = {
    "GET /health": Route(EVERYONE),
    "GET /openapi.json": Route(EVERYONE),
    "GET /about": Route(EVERYONE),
    # A sign-in route treats every role alike: only its body counts.
    "GET /auth/providers": Route(EVERYONE),
    "POST /auth/register": Route(EVERYONE, 202, EMAIL | PASSWORD | {"displayName": "Sanne"}),
    "POST /auth/email": Route(EVERYONE, 202, EMAIL),
    "POST /auth/verify": Route(EVERYONE, 401, {"token": "unknown"}),
    "POST /auth/password": Route(EVERYONE, 401, EMAIL | PASSWORD),
    "POST /auth/apple": Route(EVERYONE, 401, IDENTITY),
    "POST /auth/google": Route(EVERYONE, 401, IDENTITY),
    "DELETE /auth/session": Route(SIGNED_IN, 204),
    "GET /me": Route(SIGNED_IN),
    "PATCH /me": Route(ACTIVE, json={"language": "fr"}),
    "DELETE /me": Route(SIGNED_IN, 204),
    "PUT /me/password": Route(ACTIVE, 204, PASSWORD),
    "GET /me/contributions": Route(SIGNED_IN),
    "GET /me/export": Route(SIGNED_IN),
    "GET /me/blocks": Route(SIGNED_IN),
    "PUT /me/blocks/{user_id}": Route(ACTIVE, 204),
    "DELETE /me/blocks/{user_id}": Route(ACTIVE, 204),
    "GET /places": Route(EVERYONE, query={"bbox": "5,52,6,53"}),
    "GET /places/nearby": Route(EVERYONE, query=UTRECHT),
    "GET /places/search": Route(EVERYONE, query={"q": "kraan"}),
    "GET /places/{place_id}": Route(EVERYONE),
    "POST /places": Route(ACTIVE, 201, build_place_body("shop")),
    "PATCH /places/{place_id}": Route(AUTHOR, json={"title": "Kraan bij de brug"}),
    "DELETE /places/{place_id}": Route(AUTHOR, 204),
    "POST /places/{place_id}/confirm": Route(ALL_BUT_AUTHOR, json=UTRECHT),
    "PUT /places/{place_id}/rating": Route(ACTIVE, json={"stars": 4}),
    "POST /places/{place_id}/photos": Route(
        ACTIVE, 201, form=lambda _values: {"file": (build_image_file(), "photo.jpg")}
    ),
    "DELETE /photos/{photo_id}": Route(AUTHOR, 204),
    "GET /media/{media_id}": Route(EVERYONE),
    "POST /reports": Route(ACTIVE, 201, lambda values: build_report_body(values["place_id"])),
    "GET /reports": Route(MODERATOR),
    "POST /reports/{report_id}/hide": Route(MODERATOR),
    "POST /reports/{report_id}/dismiss": Route(MODERATOR),
    "GET /moderation/hidden": Route(MODERATOR),
    "POST /places/{place_id}/unhide": Route(MODERATOR, 204),
    "POST /photos/{photo_id}/unhide": Route(MODERATOR, 204),
    "GET /moderation/suspensions": Route(MODERATOR),
    "PUT /users/{user_id}/suspension": Route(MODERATOR, 204),
    "DELETE /users/{user_id}/suspension": Route(MODERATOR, 204),
    "GET /geocode": Route(EVERYONE, query={"q": "utrecht"}),
    "GET /tiles/metadata": Route(EVERYONE),
    "GET /tiles/{z}/{x}/{y}.png": Route(EVERYONE),
    "GET /p/{place_id}": Route(EVERYONE),
    "GET /sign-in": Route(EVERYONE),
    "GET /privacy": Route(EVERYONE),
    "GET /terms": Route(EVERYONE),
    "GET /assets/{filename}": Route(EVERYONE),
    # The tests' settings name no app.
    "GET /.well-known/apple-app-site-association": Route(EVERYONE, 404),
    "GET /.well-known/assetlinks.json": Route(EVERYONE, 404),
    "GET /delete-account": Route(EVERYONE),
    "POST /delete-account": Route(EVERYONE, 303, form=EMAIL),
    "GET /delete-account/{challenge_id}": Route(EVERYONE),
    "POST /delete-account/{challenge_id}": Route(EVERYONE, 401, form={"code": "123456"}),
    "GET /delete-account/done": Route(EVERYONE),
}


def build_report_body(place_id):
    return {"targetType": "place", "targetId": str(place_id), "reason": "closed"}


def create_path_values(author):
    """Store a reported place of `author` with a photo, and return a value for each parameter."""
    place = create_place(author)
    photo = create_photo(place, author)
    reporter = create_user()
    report, _is_new = submit_report(NewReport(**build_report_body(place.id)), reporter)
    return {
        "place_id": place.id,
        "photo_id": photo.id,
        "media_id": photo.media_id,
        "report_id": report.id,
        "user_id": reporter.id,
        "challenge_id": uuid4(),
        "filename": "logo.svg",
        **dict.fromkeys("zxy", 0),
    }


def create_caller(role, author):
    match role:
        case "guest":
            return None
        case "member":
            return create_user()
        case "suspended":
            return create_user(suspended_at=get_current_time())
        case "author":
            return author
        case "moderator":
            return create_user(role=Role.MODERATOR)


def test_every_route_has_an_entry(app):
    route_names = {
        f"{method} " + re.sub(r"<(?:[^>]+:)?(\w+)>", r"{\1}", rule.rule)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert route_names == set(ROUTES)


@pytest.mark.parametrize("role", ROLES)
@pytest.mark.parametrize("route_name", ROUTES)
def test_route_admits_only_its_roles(route_name, role):
    route = ROUTES[route_name]
    method, path_template = route_name.split()
    author = create_user()
    values = create_path_values(author) if "{" in route_name or callable(route.json) else {}

    response = create_client(create_caller(role, author)).open(
        path_template.format(**values),
        method=method,
        query_string=route.query,
        json=route.json(values) if callable(route.json) else route.json,
        data=route.form(values) if callable(route.form) else route.form,
    )

    assert response.status_code == route.refusals.get(role, route.status)
