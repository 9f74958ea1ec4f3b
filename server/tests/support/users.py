"""Factories for users and their HTTP clients."""

from contextvars import Context
from uuid import uuid4

from flask import current_app
from flask.testing import FlaskClient

from kwispel.auth.models import User
from kwispel.auth.sessions import create_session_token
from kwispel.extensions import db


class IsolatedClient(FlaskClient):
    """Gives each request its own app context and database session, as a real server does."""

    def open(self, *args, **kwargs):
        return Context().run(super().open, *args, **{"buffered": True, **kwargs})


def create_user(**fields):
    user = User(**{"email": f"{uuid4().hex}@example.com", "display_name": "Sanne", **fields})
    db.session.add(user)
    db.session.commit()
    return user


def create_client(user=None):
    """Return an HTTP client that is signed in as `user`, or a guest's client."""
    client = IsolatedClient(current_app._get_current_object(), current_app.response_class)
    if user is not None:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_session_token(user)}"
        db.session.commit()
    return client


def create_auth_headers(user):
    """Return the headers of a new session of `user`, for a client other than Flask's."""
    return {"Authorization": create_client(user).environ_base["HTTP_AUTHORIZATION"]}
