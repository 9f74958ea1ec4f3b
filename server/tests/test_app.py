import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from click import ClickException
from geoalchemy2 import alembic_helpers

from kwispel import create_app
from kwispel.extensions import db


def test_health_answers_ok(guest_client):
    assert guest_client.get("/health").json == {"status": "ok"}


def test_unknown_route_has_the_error_shape(guest_client):
    response = guest_client.get("/unknown")

    assert response.status_code == 404
    assert response.json == {"code": "not_found", "message": "Not Found", "details": {}}


def test_unreachable_database_answers_503(settings):
    missing_database = settings.model_copy(update={"database_url": settings.database_url + "_x"})

    response = create_app(missing_database).test_client().get("/health")

    assert (response.status_code, response.json["code"]) == (503, "service_unavailable")


def test_secret_key_has_no_default(monkeypatch):
    monkeypatch.delenv("SECRET_KEY", raising=False)

    with pytest.raises(ClickException, match="SECRET_KEY: Field required"):
        create_app()


def test_migrations_match_the_models():
    options = {"include_object": alembic_helpers.include_object}
    context = MigrationContext.configure(db.session.connection(), opts=options)

    assert compare_metadata(context, db.metadata) == []
