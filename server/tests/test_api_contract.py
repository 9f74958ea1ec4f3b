"""Schemathesis: no request gets a 5xx, and no response differs from the OpenAPI document."""

from contextvars import Context
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from kwispel.auth.models import Role
from kwispel.extensions import db
from kwispel.rate_limits import limiter
from tests.support.places import create_photo, create_place
from tests.support.reports import create_report
from tests.support.users import create_auth_headers, create_user

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

schema = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
schema.config.seed = 1
schema.config.phases.update(phases=["fuzzing"])


@pytest.fixture
def caller():
    return create_user(role=Role.MODERATOR)


@pytest.fixture
def auth_headers(caller):
    return create_auth_headers(caller)


@pytest.fixture
def stored_ids(caller, member):
    """Real ids for the path parameters, so that requests get past the 404."""
    photo = create_photo(create_place(caller, ratings=[4]), caller)
    return {
        "place_id": photo.place_id,
        "photo_id": photo.id,
        "media_id": photo.media_id,
        "user_id": member.id,
        "report_id": create_report(photo),
    }


@schema.parametrize()
@settings(max_examples=20, suppress_health_check=list(HealthCheck))
def test_operation_conforms(case, app, auth_headers, stored_ids):
    for name in case.path_parameters.keys() & stored_ids.keys():
        case.path_parameters[name] = str(stored_ids[name])
    if "bbox" in (case.query or {}):
        # A random string is hardly ever a valid bbox.
        case.query["bbox"] = "5,52,6,53"
    limiter.reset()
    db.session.commit()
    headers = auth_headers | {"Accept-Encoding": "identity"}

    Context().run(case.call_and_validate, app=app, headers=headers, checks=CHECKS)
