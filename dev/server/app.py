"""The product's app, opened to the browser preview and trusting the local identity issuer."""

import os

from apiflask import APIFlask
from flask_cors import CORS

from dev.server.identity_issuer import IdentityIssuer
from kwispel import create_app
from kwispel.config import Settings


def create_development_app() -> APIFlask:
    issuer = IdentityIssuer()
    app = create_app(Settings(**issuer.build_settings(os.environ["LOOPBACK_URL"])))
    app.register_blueprint(issuer.create_blueprint())
    # The preview has an origin of its own. A phone has none, so the product sends no CORS headers.
    CORS(app, expose_headers=["Retry-After"], max_age=3600)
    return app
